import { randomUUID } from 'node:crypto';
import { createTransfers } from '@kosher/sdk/media/transfers';
import type { Attachment } from '@kosher/types/attachments';
import { chatEvents, chatRoutes } from '@kosher/types/chat';
import { moderationRoutes, wordListChanged } from '@kosher/types/moderation';
import { peopleRoutes } from '@kosher/types/people';
import { profileRoutes } from '@kosher/types/profile';
import { beforeAll, expect, test } from 'vitest';
import { pictureRules } from '../../src/db/schema/chat';
import { MINUTE } from '../../src/lib/clock';
import { UNANSWERED_LIMIT } from '../../src/policies/sending';
import { mayContact } from '../../src/services/chat/contact';
import { newChatter, restoreDevice, twoFriends, withMessenger, type Chatter } from '../support/chatters';
import { folderFileStore } from '../support/file-store';
import { newBusiness, newMember, newModerator, refusalOf, type Member } from '../support/members';
import type { TestServer } from '../support/server';
import { until } from '../support/until';
import { envelopeCount, useServer } from './chat-server';

let server: TestServer;
let moderator: Member;
useServer((started) => (server = started));
beforeAll(async () => void (moderator = await newModerator(server)));

const queue = async () => (await moderator.call(moderationRoutes.queue, {})).items;
const caseOn = ({ id }: { id: string }) => until(async () => (await queue()).find(({ targetId }) => targetId === id));
const decide = async (message: { id: string }, decision: 'approve' | 'remove') =>
  moderator.call(moderationRoutes.decide, { id: (await caseOn(message)).id, decision, reason: 'A reason' });

test('a report shows one message, refuses altered text, and a removal clears both sides and the vault', async () => {
  const [a, b] = await twoFriends(server);
  await a.say(b, 'private');
  const rude = await a.say(b, 'rude \u0000');
  await b.sees(a, rude);

  const { call } = b.client.api;
  b.client.api.call = (route, input) => {
    const altered = JSON.stringify(input).replace('rude', 'much worse');
    return call(route, JSON.parse(altered));
  };
  expect(await refusalOf(b.actions.report(a.id, [rude.id], 'Forged'))).toBe('FORGED_REPORT');
  b.client.api.call = call;
  expect(await refusalOf(a.actions.report(b.id, [rude.id], 'My own'))).toBe('NOT_FOUND');
  expect(await queue()).toEqual([]);

  const restored = await restoreDevice(b);
  await restored.actions.report(a.id, [rude.id], 'Rude');
  expect(await queue()).toMatchObject([{ targetType: 'message', text: 'rude \uFFFD', author: { id: a.id } }]);
  a.goOffline();
  await decide(rude, 'remove');
  await a.goOnline();
  for (const [device, peer] of [
    [a, b],
    [b, a],
    [restored, a],
  ] as const) {
    const seen = await device.sees(peer, rude, ({ content }) => content.kind === 'gone');
    expect(seen.content).toEqual({ kind: 'gone', why: 'removed' });
  }
  expect(await (await restoreDevice(a)).texts(b)).toEqual(['private']);
});

test('a listed word is stopped before sending and covered on arrival', async () => {
  const [a, b] = await twoFriends(server);
  const clean = await a.say(b, 'clean');
  a.goOffline();
  const changes = b.collect(wordListChanged);
  await moderator.call(moderationRoutes.addWord, { term: 'zorblat', kind: 'blocked' });
  const slipped = await a.queue(b, 'a zorblat from an outdated list');
  await until(() => changes.length);
  await a.goOnline();

  await b.sees(a, slipped, ({ cover }) => cover === 'words');
  await expect(b.queue(a, 'ZORBLAT')).rejects.toMatchObject({ code: 'UNFIT_WORDS', details: { words: ['zorblat'] } });
  await until(async () => (await refusalOf(a.actions.edit(b.id, clean.id, 'zorblat'))) === 'UNFIT_WORDS');
  expect(await refusalOf(b.actions.forward(a.id, slipped.id, moderator.id))).toBe('FORBIDDEN');
});

test('a reviewed picture shows moderators the file alone, and opens or goes as they decide', async () => {
  const [a, b] = await twoFriends(server);
  const earlier = await a.queuePhoto(b);
  await b.sees(a, earlier);
  await server.travel(MINUTE);
  await b.call(chatRoutes.standing, { id: a.id });
  await b.actions.setPictures({ rule: 'reviewed' });
  await b.flushed();
  await a.actions.open(b.id);
  await until(() => a.chatWith(b)?.peerPictures === 'reviewed');

  const [good, bad] = [await a.queuePhoto(b, 'a private caption'), await a.queuePhoto(b)];
  expect((await b.sees(a, good)).cover).toBe('review');
  const item = await caseOn(good);
  expect(item).toMatchObject({ targetType: 'chatMedia', text: '', reportCount: 0 });
  const transfers = createTransfers(moderator.client, folderFileStore(`${b.files}/moderator`));
  expect(await transfers.readAll(item.details.attachment as Attachment)).toEqual(
    await a.transfers.readAll(good.attachment),
  );

  await decide(good, 'approve');
  await decide(bad, 'remove');
  await b.sees(a, good, ({ cover }) => cover === null);
  await b.sees(a, bad, ({ content }) => content.kind === 'gone');
  expect((await b.find(a, earlier.id))?.cover).toBeNull();
  await (await restoreDevice(b)).sees(a, good, ({ cover }) => cover === null);
  expect(await queue()).toEqual([]);

  const otherPreview = { ...good.attachment, preview: 'AAAA' };
  expect(await b.call(chatRoutes.review, { id: good.id, attachment: otherPreview })).toEqual({ approved: false });
  expect(await refusalOf(a.call(chatRoutes.review, { id: good.id, attachment: good.attachment }))).toBe('NOT_FOUND');
});

test('a PIN locks "never" on every device, and the server cannot loosen it', async () => {
  const [a, b] = await twoFriends(server);
  await b.actions.setPictures({ rule: 'never', newPin: '4321' });
  await b.flushed();
  expect((await a.actions.open(b.id)).peerPictures).toBe('never');
  expect(await refusalOf(a.queuePhoto(b))).toBe('PICTURES_REFUSED');

  await server.ctx.db.delete(pictureRules);
  const laptop = await restoreDevice(b);
  expect(laptop.messenger.state.get().settings).toMatchObject({ pictures: 'never', picturesLocked: true });
  await a.say(b, 'hello');
  await a.actions.open(b.id);
  await until(() => a.chatWith(b)?.peerPictures === 'open');
  expect((await laptop.sees(a, await a.queuePhoto(b))).cover).toBe('never');

  const guesses = [];
  for (let count = 0; count < 6; count++)
    guesses.push(await refusalOf(laptop.actions.setPictures({ rule: 'friends', pin: '0000' })));
  expect(guesses).toEqual([...Array(5).fill('WRONG_PIN'), 'RATE_LIMITED']);
  await b.actions.setPictures({ rule: 'friends', pin: '4321', newPin: null });
  await until(() => !laptop.messenger.state.get().settings.picturesLocked);
});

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
  expect(await a.call(chatRoutes.standing, { id: b.id })).toMatchObject({ undelivered: [] });
  const after = await a.say(b, 'after');
  await b.sees(a, after);
  expect(await b.texts(a)).toEqual(['before', 'after']);

  const marksOn = async (device: Pick<Chatter, 'history'>) => (await device.history(b)).map(({ status }) => status);
  await a.sees(b, after, ({ status }) => status === 'delivered');
  expect(await marksOn(a)).toEqual(['delivered', 'sent', 'delivered']);
  expect(await marksOn(await restoreDevice(a))).toEqual(['delivered', 'sent', 'delivered']);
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

test('refused reactions and edits are all taken back', async () => {
  const [a, b] = await twoFriends(server);
  const message = await a.say(b, 'original');
  a.goOffline();
  for (const on of [true, false, true]) await a.actions.setWise(b.id, message.id, on);
  for (const text of ['second', 'third']) await a.actions.edit(b.id, message.id, text);
  await a.call(peopleRoutes.block, { id: b.id });
  await a.goOnline();
  await a.flushed();
  await a.sees(b, message, ({ edited }) => !edited);
  expect(await a.history(b)).toMatchObject([{ content: { text: 'original' }, wise: { mine: false } }]);
});

test('a switch flipped on a device that is behind leaves a newer picture lock in place', async () => {
  const [, phone] = await twoFriends(server);
  const laptop = await restoreDevice(phone);
  laptop.goOffline();
  await phone.actions.setPictures({ rule: 'never', newPin: '4321' });
  await phone.flushed();
  await laptop.actions.setMarks({ readMarks: false });
  await laptop.goOnline();
  for (const { messenger } of [phone, laptop]) {
    await until(() => !messenger.state.get().settings.readMarks && messenger.state.get().settings.picturesLocked);
    expect(messenger.state.get().settings.pictures).toBe('never');
  }
});
