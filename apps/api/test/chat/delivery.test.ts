import { randomUUID } from 'node:crypto';
import { placeMessage } from '@kosher/sdk/chat/history-changes';
import { Ledger } from '@kosher/sdk/chat/ledger';
import { blankMessage } from '@kosher/sdk/chat/records';
import { Shelf } from '@kosher/sdk/chat/shelf';
import { memoryStore } from '@kosher/sdk/storage/memory';
import type { Store } from '@kosher/sdk/storage/store';
import { chatEvents, chatRoutes, messageNew } from '@kosher/types/chat';
import { CodedError } from '@kosher/types/errors';
import { mediaRoutes } from '@kosher/types/media';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lanes, messages } from '../../src/db/schema/chat';
import { DAY, HOUR } from '../../src/lib/clock';
import { newChatter, startMessenger, twoFriends } from '../support/chatters';
import { SABBATH, WEEKDAY } from '../support/clock';
import { filesHolding } from '../support/data-folder';
import { makeFriends, newMember, refusalOf } from '../support/members';
import type { TestServer } from '../support/server';
import { unreliableChatter } from '../support/unreliable';
import { until } from '../support/until';
import { envelopeCount, useServer } from './chat-server';

let server: TestServer;
useServer((started) => (server = started));

async function unreliableFriends() {
  const [first, second] = await Promise.all([unreliableChatter(server), unreliableChatter(server)]);
  await makeFriends(first.member, second.member);
  return [first.device, second.device] as const;
}

test('text and a photo arrive and are marked, and neither the server nor a third account can read them', async () => {
  const [a, b] = await twoFriends(server);
  const text = 'שלום marker-7f3a';
  const queued = await a.queue(b, text);
  expect(queued).toMatchObject({ status: 'queued', seq: null, own: true });
  expect(await b.sees(a, queued)).toMatchObject({ own: false, seq: 1, content: { text }, cover: null });
  await a.sees(b, queued, ({ status }) => status === 'delivered');
  await until(() => b.chatWith(a)?.peer);
  expect(b.chatWith(a)).toMatchObject({ unread: 1, request: false, peer: { username: a.username } });
  expect(b.changes).toContainEqual(expect.objectContaining({ type: 'messages', arrived: [queued.id] }));

  await b.actions.markRead(a.id);
  expect(b.chatWith(a)?.unread).toBe(0);
  await a.sees(b, queued, ({ status }) => status === 'read');

  const photo = await b.queuePhoto(a);
  await a.sees(b, photo);
  expect(await a.transfers.readAll(photo.attachment)).toEqual(await b.transfers.readAll(photo.attachment));
  await until(async () => (await envelopeCount(server, a.id, 'device')) === 0);
  expect(await envelopeCount(server, a.id, 'vault')).toBe(2);
  expect(await filesHolding(server.dataDir, ['marker-7f3a', photo.attachment.fileKey])).toEqual([]);

  const outsider = await newMember(server);
  const [lane] = await server.ctx.db.select().from(lanes).where(eq(lanes.deviceId, b.deviceId()));
  const vault = (await a.identity.recipientsOf(a.id)).devices.find((device) => device.vault);
  const { id: conversationId } = await a.call(chatRoutes.standing, { id: b.id });
  const refusals = await Promise.all([
    refusalOf(outsider.call(mediaRoutes.link, { key: photo.attachment.mediaId })),
    refusalOf(outsider.call(chatRoutes.lane, { id: lane?.id ?? '' })),
    refusalOf(outsider.call(chatRoutes.vault, { id: vault?.id ?? '' })),
    refusalOf(outsider.call(chatRoutes.gone, { id: conversationId ?? '' })),
  ]);
  expect(refusals).toEqual(['MEDIA_GONE', 'NOT_FOUND', 'NOT_FOUND', 'NOT_FOUND']);
  expect(await (await outsider.connect()).request(chatEvents.fetch, {})).toEqual({ items: [] });
});

test('a lost answer and a server restart leave one message, and its clock clears', async () => {
  const [a, b] = await unreliableFriends();
  a.faults.lostAnswers = Infinity;
  const queued = await a.queue(b, 'once');
  await b.sees(a, queued);
  await server.halt();
  expect(await a.history(b)).toMatchObject([{ status: 'queued' }]);
  a.faults.lostAnswers = 0;
  await server.resume();

  await a.sees(b, queued, ({ status }) => status === 'delivered');
  expect(await a.texts(b)).toEqual(['once']);
  expect(await b.texts(a)).toEqual(['once']);
  expect(await server.ctx.db.$count(messages, eq(messages.id, queued.id))).toBe(1);
});

test.each(['has', 'lacks'])('a sealed message can be edited while the server %s it', async (fate) => {
  const [a, b] = await unreliableFriends();
  await a.say(b, 'first');
  const { realtime } = a.client;
  const { request } = realtime;
  let tried = false;
  realtime.request = async (event, input) => {
    if (event.name !== chatEvents.send.name) return request(event, input);
    if (fate === 'has') await request(event, input);
    tried = true;
    throw new CodedError('OFFLINE');
  };
  const queued = await a.queue(b, 'tpyo');
  await until(() => tried);
  for (const text of ['typo', 'mended']) await a.actions.edit(b.id, queued.id, text);
  expect(await a.find(b, queued.id)).toMatchObject({ status: 'queued', content: { text: 'mended' } });

  realtime.request = request;
  await b.sees(a, await a.say(b, 'last'));
  for (const texts of [await a.texts(b), await b.texts(a)]) expect(texts).toEqual(['first', 'mended', 'last']);
});

test('120 messages wait for an offline device, one more comes during catch-up, and all appear in order', async () => {
  const [a, b] = await twoFriends(server);
  const texts = Array.from({ length: 121 }, (_, count) => `number ${count}`);
  b.goOffline();
  for (const text of texts.slice(0, -1)) await a.queue(b, text);
  await a.flushed();
  await b.goOnline();
  await b.sees(a, await a.queue(b, 'number 120'));

  expect(await b.texts(a)).toEqual(texts);
  expect(b.chatWith(a)?.unread).toBe(121);
  const first = await b.actions.messages(a.id, { limit: 100 });
  const rest = await b.actions.messages(a.id, { cursor: first.nextCursor ?? '' });
  expect([first.items.length, rest.items.length, rest.nextCursor]).toEqual([100, 21, null]);
});

test('a queue survives a restart, and its texts overtake its photo', async () => {
  const [a, b] = await twoFriends(server);
  a.goOffline();
  const photo = await a.queuePhoto(b, 'photo');
  await a.queue(b, 'one');
  const last = await a.queue(b, 'two');
  await a.stop();

  let release = () => {};
  const slowLine = new Promise<void>((resolve) => (release = resolve));
  const { api } = a.client;
  const client = { ...a.client, api: { ...api, send: (request: object) => slowLine.then(() => api.send(request)) } };
  const reopened = await startMessenger(a.id, client, a.store, a.files);
  await b.sees(a, last);
  await until(() => reopened.messenger.state.get().unsent === 1);
  release();
  await b.sees(a, photo);
  expect(await b.texts(a)).toEqual(['one', 'two', 'photo']);
});

test('a lost push, a replay and a damaged envelope each heal', async () => {
  const [a, b] = await unreliableFriends();
  await b.sees(a, await a.say(b, 'first'));
  b.faults.lostPushes = 1;
  await a.say(b, 'not pushed');
  await b.sees(a, await a.say(b, 'shows the gap'));

  b.faults.lostAcknowledgements = 1;
  await b.sees(a, await a.say(b, 'comes twice'));
  await until(() => b.faults.lostAcknowledgements === 0);
  b.goOffline();
  await b.goOnline();
  await until(async () => (await envelopeCount(server, b.id, 'device')) === 0);
  b.goOffline();
  const damaged = await a.say(b, 'damaged');
  a.goOffline();
  b.faults.damagedEnvelopes = 1;
  await b.goOnline();
  await b.sees(a, damaged, ({ content }) => content.kind === 'waiting');
  const lanesToB = () => server.ctx.db.$count(lanes, eq(lanes.deviceId, b.deviceId()));
  expect(await lanesToB()).toBe(1);

  await a.goOnline();
  await b.sees(a, damaged, ({ content }) => content.kind === 'text');
  expect(await lanesToB()).toBe(2);
  expect(await b.texts(a)).toEqual(['first', 'not pushed', 'shows the gap', 'comes twice', 'damaged']);
  expect(await refusalOf(b.actions.report(a.id, [damaged.id], 'The resend can be proved too'))).toBe('allowed');
});

test('a signal reaches a connected device in order with the messages around it, and is never stored', async () => {
  const [a, b] = await twoFriends(server);
  await Promise.all([a.actions.signal(b.id, { sdp: 'offer' }), a.queue(b, 'after')]);
  const signal = await until(() => b.changes.find(({ type }) => type === 'signal'));
  expect(signal).toEqual({ type: 'signal', peerId: a.id, deviceId: a.deviceId(), data: { sdp: 'offer' } });
  await a.flushed();
  await a.actions.typing(b.id);
  await until(() => b.chatWith(a)?.typing);

  await until(async () => (await envelopeCount(server, b.id, 'device')) === 0);
  b.goOffline();
  await a.actions.signal(b.id, 'missed');
  expect(await envelopeCount(server, b.id, 'device')).toBe(0);
  expect(await refusalOf(b.actions.signal(a.id, 'offline'))).toBe('OFFLINE');
  await b.goOnline();
  await b.sees(a, await a.say(b, 'still opens'));
  expect(b.chatWith(a)?.typing).toBe(false);
});

test("one account's queue is not sent under the next account's session", async () => {
  const [a, b] = await twoFriends(server);
  const next = await newMember(server);
  a.goOffline();
  await a.queue(b, 'left behind');
  expect(a.messenger.state.get().unsent).toBe(1);
  await a.client.auth.signOut();
  await a.client.auth.signIn({ username: next.username, password: next.password });
  const successor = await startMessenger(next.id, a.client);

  await b.sees(next, await successor.say(b, 'from the next account'));
  expect(b.messenger.state.get().chats.map(({ peerId }) => peerId)).toEqual([next.id]);
  expect(a.messenger.state.get().unsent).toBe(1);
});

test('mail is held through the Sabbath, shown as sent, and arrives after the token has expired', async () => {
  const [a, b] = await twoFriends(server, { sabbathObserving: true });
  const pushes = b.collect(messageNew);
  // No sweep has run yet, so only the check at send time holds it back.
  server.clock.set(SABBATH);
  const held = await a.say(b, 'gut voch');
  await server.runDueWork();
  await until(() => b.client.realtime.link.get() === 'resting');
  const waiting = await b.queue(a, 'written too late');

  expect(await server.ctx.db.select().from(messages).where(eq(messages.id, held.id))).toMatchObject([
    { status: 'held' },
  ]);
  expect(await refusalOf(b.client.realtime.request(chatEvents.fetch, {}))).toBe('RESTING');
  expect(await a.history(b)).toMatchObject([{ status: 'sent' }]);
  expect(await b.history(a)).toMatchObject([{ status: 'queued' }]);
  expect(pushes).toEqual([]);

  await server.travel(26 * HOUR);
  await b.sees(a, held);
  await a.sees(b, waiting);
  await a.sees(b, held, ({ status }) => status === 'delivered');
  server.clock.set(WEEKDAY);
});

test('a lane is replaced after a week', async () => {
  const [a, b] = await Promise.all([newChatter(server), newChatter(server)]);
  await b.sees(a, await a.say(b, 'old lane'));
  server.clock.advance(8 * DAY);
  await a.call(chatRoutes.standing, { id: b.id });
  await b.sees(a, await a.say(b, 'new lane'));
  expect(await server.ctx.db.$count(lanes, eq(lanes.deviceId, b.deviceId()))).toBe(2);
});

test('a lane is replaced after 500 envelopes, and mail on both sides of the change opens in order', async () => {
  const [a, b] = await twoFriends(server);
  const lanesToB = () => server.ctx.db.$count(lanes, eq(lanes.deviceId, b.deviceId()));
  await b.sees(a, await a.say(b, '1'));
  b.goOffline();
  // Signals use up the lane as messages do, and are quicker.
  for (let count = 2; count < 500; count++) await a.actions.signal(b.id, count);
  await a.say(b, '500');
  expect(await lanesToB()).toBe(1);
  const next = await a.say(b, '501');
  expect(await lanesToB()).toBe(2);

  a.goOffline();
  await b.goOnline();
  await b.sees(a, next);
  expect(await b.texts(a)).toEqual(['1', '500', '501']);
});

const step = fc.record({
  action: fc.constantFrom('send', 'send', 'send', 'edit', 'delete', 'offline', 'online', 'restart', 'loseAnswer'),
  which: fc.nat(),
});

test('whatever is written, changed and interrupted, both sides end with the same messages in the order written', async () => {
  const [{ member, device }, b] = await Promise.all([unreliableChatter(server), newChatter(server)]);
  await makeFriends(member, b);
  let a = device;
  const model = new Map<string, string>();
  const written = async (texts: Promise<string[]>) => (await texts).filter((text) => text !== '(gone)');

  const property = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 12 }), async (steps) => {
    for (const { action, which } of steps) {
      const text = randomUUID();
      const id = [...model.keys()].reverse()[which % 3];
      if (action === 'send') model.set((await a.queue(b, text)).id, text);
      if (action === 'edit' && id) await a.actions.edit(b.id, id, text).then(() => model.set(id, text));
      if (action === 'delete' && id && model.delete(id)) await a.actions.deleteForBoth(b.id, id);
      if (action === 'offline') a.goOffline();
      if (action === 'online') await a.goOnline();
      if (action === 'restart') a = await a.restart();
      if (action === 'loseAnswer') a.faults.lostAnswers = 1;
    }
    await a.goOnline();
    const last = await a.say(b, 'last');
    model.set(last.id, 'last');
    await b.sees(a, last);
    expect(await written(a.texts(b))).toEqual([...model.values()]);
    expect(await written(b.texts(a))).toEqual([...model.values()]);
  });
  await fc.assert(property, { seed: 613, numRuns: 12, endOnFailure: true });
});

test('20,000 messages open with a few reads, and a full store gives up old history but never the outbox', async () => {
  const [a, b] = await twoFriends(server);
  await a.say(b, 'first');
  await Promise.all([a.stop(), b.stop()]);
  const disk = new Map<string, string>();
  for (const key of await a.store.keys('')) disk.set(key, JSON.stringify(await a.store.get(key)));
  const memory = memoryStore(disk);

  const ledger = new Ledger(new Shelf(memory), Date.now);
  await ledger.load();
  await ledger.change(async (edit) => {
    for (let seq = 2; seq <= 20_000; seq++) {
      const content = { kind: 'text' as const, text: `old ${seq}` };
      await placeMessage(edit.chat(b.id), { ...blankMessage(randomUUID(), seq), own: true, content });
    }
  });
  await server.ctx.sql.query('update conversations set last_seq = 20000 where $1 in (first_id, second_id)', [a.id]);

  const sizeOf = (values: Map<string, string>) => [...values.values()].reduce((sum, value) => sum + value.length, 0);
  let room = sizeOf(disk) + 200_000;
  let pagesRead = 0;
  const store: Store = {
    keys: memory.keys,
    get: (key) => ((pagesRead += Number(key.includes('/page/'))), memory.get(key)),
    async commit(changes) {
      const after = new Map(disk);
      await memoryStore(after).commit(changes);
      const oversized = Object.keys(changes).some((key) => (after.get(key)?.length ?? 0) > 2_000_000);
      if (oversized || sizeOf(after) > Math.max(room, sizeOf(disk))) throw new CodedError('DEVICE_FULL');
      await memory.commit(changes);
    },
  };
  const cramped = await startMessenger(a.id, a.client, store);
  cramped.goOffline();
  expect((await cramped.actions.messages(b.id)).items[0]).toMatchObject({ seq: 20_000 });
  expect(pagesRead).toBeLessThan(6);

  const queued = Array.from({ length: 100 }, (_, count) => `${count} ${'א'.repeat(3_900)}`);
  for (const text of queued) await cramped.queue(b, text);
  await cramped.stop();
  const reopened = await startMessenger(a.id, a.client, store);
  reopened.goOffline();
  const texts = await reopened.texts(b);
  expect(texts.slice(-101)).toEqual(['old 20000', ...queued]);
  expect(texts.length).toBeGreaterThan(10_000);
  expect(texts).not.toContain('first');

  room = 0;
  await until(async () => (await refusalOf(reopened.queue(b, 'no room'))) === 'DEVICE_FULL');
  expect((await reopened.texts(b)).slice(-150)).toEqual(texts.slice(-150));
});
