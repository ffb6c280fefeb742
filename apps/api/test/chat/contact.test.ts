import { randomUUID } from 'node:crypto';
import { chatEvents, chatRoutes } from '@kosher/types/chat';
import { peopleRoutes } from '@kosher/types/people';
import { profileRoutes } from '@kosher/types/profile';
import { expect, test } from 'vitest';
import { UNANSWERED_LIMIT } from '../../src/policies/sending';
import { mayContact } from '../../src/services/chat/contact';
import { newChatter, restoreDevice, twoFriends, withMessenger, type Chatter } from '../support/chatters';
import { newBusiness, newMember, refusalOf } from '../support/members';
import type { TestServer } from '../support/server';
import { until } from '../support/until';
import { envelopeCount, useServer } from './chat-server';

let server: TestServer;
useServer((started) => (server = started));

/** A send with made-up ciphertext, which the server cannot tell from a real one. */
async function rawSend(from: Chatter, to: string, overrides: object = {}) {
  const [own, peer] = await Promise.all([from.id, to].map((id) => from.identity.recipientsOf(id).catch(() => null)));
  const devices = [...(own?.devices ?? []), ...(peer?.devices ?? [])].filter(({ id }) => id !== from.deviceId());
  return from.client.realtime.request(chatEvents.send, {
    id: randomUUID(),
    to,
    purpose: 'message',
    commitment: Buffer.alloc(32).toString('base64'),
    lists: { own: own?.listVersion ?? 0, peer: peer?.listVersion ?? 0 },
    envelopes: devices.map(({ id }) => ({ deviceId: id, laneId: randomUUID(), index: 0, body: 'AAAA' })),
    ...overrides,
  });
}

test("a stranger's messages are a request, limited until it is accepted", async () => {
  const [a, b] = await Promise.all([newChatter(server), newChatter(server)]);
  const photo = await a.queuePhoto(b);
  expect((await b.sees(a, photo)).cover).toBe('request');
  expect(b.chatWith(a)?.request).toBe(true);
  await b.actions.markRead(a.id);
  for (let count = 1; count < UNANSWERED_LIMIT; count++) await a.queue(b, 'hello');
  const refused = await a.say(b, 'one too many');
  expect(refused).toMatchObject({ status: 'failed', error: 'REQUEST_UNANSWERED' });

  await b.actions.acceptRequest(a.id);
  await b.flushed();
  await a.actions.retry(b.id, refused.id);
  await b.sees(a, refused);
  expect(b.chatWith(a)?.request).toBe(false);
  expect((await b.find(a, photo.id))?.cover).toBe('review');
  expect((await a.find(b, photo.id))?.status).toBe('delivered');
});

test('friends-only refuses strangers, and lets replies pass', async () => {
  const [a, b] = await Promise.all([newChatter(server), newChatter(server)]);
  await b.call(profileRoutes.update, { friendsOnly: true });
  expect(await a.say(b, 'hello')).toMatchObject({ status: 'failed', error: 'FRIENDS_ONLY' });
  expect(await mayContact(server.ctx, a.id, b.id)).toBe(false);
  await a.sees(b, await b.say(a, 'I write first'));
  await b.sees(a, await a.say(b, 'reply'));
  expect(await mayContact(server.ctx, a.id, b.id)).toBe(true);
});

test('a blocked person is not told, and what they wrote meanwhile never arrives', async () => {
  const [a, b] = await twoFriends(server);
  const before = await a.say(b, 'before');
  await b.sees(a, before);
  await b.call(peopleRoutes.block, { id: a.id });
  expect(await a.say(b, 'meanwhile')).toMatchObject({ status: 'sent', error: null });
  await a.actions.edit(b.id, before.id, 'edited meanwhile');
  await a.flushed();
  expect(await a.call(chatRoutes.standing, { id: b.id })).toMatchObject({ peer: { id: b.id }, blocked: false });
  await until(() => b.chatWith(a)?.blocked);
  expect(await refusalOf(b.queue(a, 'no'))).toBe('PEER_BLOCKED');
  expect(await refusalOf(rawSend(b, a.id))).toBe('PEER_BLOCKED');
  expect(await (await restoreDevice(b)).texts(a)).toEqual(['before']);

  await b.call(peopleRoutes.unblock, { id: a.id });
  await b.sees(a, await a.say(b, 'after'));
  expect(await b.texts(a)).toEqual(['before', 'after']);
});

test('a business may begin ten chats with strangers a day', async () => {
  const [shop, ...strangers] = await Promise.all([
    newBusiness(server).then(withMessenger),
    ...Array.from({ length: 11 }, () => newMember(server)),
  ]);
  const outcomes = [];
  for (const { id } of strangers) {
    await server.ctx.sql.query(`insert into identities (user_id, list_version, history) values ($1, 0, '{}')`, [id]);
    outcomes.push(await refusalOf(rawSend(shop, id)));
  }
  expect(outcomes).toEqual([...Array(10).fill('allowed'), 'TOO_MANY_NEW_CHATS']);
});

test('the server refuses what is stale, incomplete or not the sender’s to do, and stores a repeat once', async () => {
  const [a, b] = await twoFriends(server);
  const theirs = await b.say(a, 'theirs');
  b.goOffline();
  const stray = { deviceId: randomUUID(), laneId: randomUUID(), index: 0, body: 'AAAA' };
  const refusals = await Promise.all(
    [
      { lists: { own: 1, peer: 7 } },
      { envelopes: [] },
      { purpose: 'ask', envelopes: [stray] },
      { commitment: undefined },
      { id: theirs.id },
      { mediaId: randomUUID() },
      { purpose: 'edit', targetId: theirs.id },
      { purpose: 'reaction', targetId: randomUUID() },
      { to: randomUUID() },
      { to: a.id },
    ].map((overrides) => refusalOf(rawSend(a, b.id, overrides))),
  );
  expect(refusals).toEqual([
    ...['RECIPIENTS_MOVED', 'INVALID_INPUT', 'INVALID_INPUT', 'INVALID_INPUT', 'CONFLICT', 'MEDIA_NOT_UPLOADED'],
    ...['TOO_LATE_TO_AMEND', 'NOT_FOUND', 'CHAT_CLOSED', 'NOT_YOURSELF'],
  ]);

  const ids = Array.from({ length: 20 }, () => randomUUID());
  const placed = await Promise.all(ids.map((id) => rawSend(a, b.id, { id })));
  expect(placed.map(({ seq }) => seq)).toEqual(ids.map((_, count) => count + 2));
  expect(await rawSend(a, b.id, { id: ids[0] })).toEqual(placed[0]);
  expect(await envelopeCount(server, b.id, 'device')).toBe(20);
});

test('a message to someone who has no keys yet says why it waits, and leaves once they have', async () => {
  const [a, newcomer] = await Promise.all([newChatter(server), newMember(server)]);
  const waiting = await a.queue(newcomer, 'welcome');
  await a.sees(newcomer, waiting, ({ status, error }) => status === 'queued' && error === 'NO_KEYS_YET');
  await (await withMessenger(newcomer)).sees(a, waiting);
});
