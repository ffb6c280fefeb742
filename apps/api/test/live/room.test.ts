import { randomUUID } from 'node:crypto';
import { createClient, memoryTokenStore } from '@kosher/sdk/client';
import { liveRoutes } from '@kosher/types/live';
import { liveEvents, liveFrame } from '@kosher/types/live-room';
import { moderationRoutes } from '@kosher/types/moderation';
import { notificationRoutes } from '@kosher/types/notifications';
import { peopleRoutes } from '@kosher/types/people';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { windowsBetween } from '../../src/policies/sabbath';
import { SABBATH, WEEKDAY } from '../support/clock';
import { makeFriends, newMember, newModerator, refusalOf, type Member } from '../support/members';
import { bootServer, type TestServer } from '../support/server';
import { enter, goLive, newFriend } from './stage';

let server: TestServer;
let moderator: Member;
const UNFIT = 'זרזירון';
const MINUTE = 60_000;

beforeAll(async () => {
  server = await bootServer();
  moderator = await newModerator(server);
  await moderator.call(moderationRoutes.addWord, { term: UNFIT, kind: 'blocked' });
});
beforeEach(() => server.clock.set(WEEKDAY));
afterAll(() => server.stop());

const soon = (read: () => unknown) => expect.poll(read, { timeout: 30_000, interval: 20 });
const bellOf = async (member: Member) =>
  (await member.call(notificationRoutes.list, {})).items
    .filter(({ targetType }) => targetType === 'live')
    .map(({ kind }) => kind);

async function decide(targetId: string, decision: 'approve' | 'remove') {
  const { items } = await moderator.call(moderationRoutes.queue, {});
  const id = items.find((item) => item.targetId === targetId)?.id ?? '';
  await moderator.call(moderationRoutes.decide, { id, decision, reason: 'a reason' });
}

async function withViewers() {
  const owner = await newMember(server);
  const friends = [await newFriend(server, owner), await newFriend(server, owner)] as const;
  const { id, host } = await goLive(owner);
  return { id, host, a: await enter(friends[0], id), b: await enter(friends[1], id) };
}

test('friends are rung, counted once each, and see one exact total of hearts and a summary', async () => {
  const { id, host, a, b } = await withViewers();
  expect(await bellOf(a)).toEqual(['liveStarted']);
  expect(await refusalOf(host.client.realtime.request(liveEvents.start, { title: 'again' }))).toBe(
    'LIVE_ALREADY_RUNNING',
  );
  expect(await refusalOf(a.client.realtime.request(liveEvents.start, { title: `ה${UNFIT}` }))).toBe('LIVE_UNFIT_TEXT');
  await soon(() => host.seated().viewers).toBe(2);
  expect((await host.call(liveRoutes.audience, { id })).items).toHaveLength(2);
  expect(await refusalOf(a.call(liveRoutes.audience, { id }))).toBe('NOT_FOUND');

  let floated = 0;
  b.room.hearts.onOthers((count) => (floated += count));
  for (let tap = 0; tap < 7; tap++) a.room.hearts.tap();
  expect(a.room.hearts.shown.get()).toBe(7);
  b.room.hearts.tap();
  await soon(() => [host, a, b].map(({ room }) => room.hearts.shown.get())).toEqual([8, 8, 8]);
  expect(floated).toBe(7);

  const batch = { id, tallyId: randomUUID(), upTo: 5, count: 5 };
  const send = (taps: typeof batch) => b.client.realtime.request(liveEvents.heart, taps);
  await Promise.all([send(batch), send(batch)]);
  expect(await send(batch)).toEqual({ hearts: 13 });
  expect(await send({ ...batch, upTo: 1_000_000, count: 2 })).toEqual({ hearts: 15 });

  await a.say('יישר כוח');
  b.room.close();
  await soon(() => host.seated().viewers).toBe(1);
  expect(await refusalOf(a.call(liveRoutes.end, { id }))).toBe('NOT_FOUND');
  await host.call(liveRoutes.end, { id });
  await soon(() => a.room.state.get()).toMatchObject({
    phase: 'ended',
    summary: { reason: 'host', peakViewers: 2, hearts: 15, comments: 1, shares: 0 },
  });
});

test('comments keep one order and no gaps, and a removed one vanishes for current, returning and late viewers', async () => {
  const { id, host, a, b } = await withViewers();
  const [first, second] = await Promise.all([a.say('one'), b.say('two'), host.say('three')]);
  await soon(() => [a, b].map((viewer) => viewer.bodies().length)).toEqual([3, 3]);
  expect(a.bodies()).toEqual(b.bodies());

  b.client.realtime.stop();
  const clientId = randomUUID();
  const reply = await a.room.comment(clientId, 'a reply', second.id);
  expect((await a.room.comment(clientId, 'a reply', second.id)).id).toBe(reply.id);
  expect(await refusalOf(a.room.removeComment(second.id))).toBe('NOT_FOUND');
  await host.room.removeComment(first.id);
  await host.room.control({ pinnedId: second.id });
  await a.room.markWise(second.id, true);
  await a.room.markWise(second.id, true);
  await b.connect();

  const late = await enter(await newFriend(server, host), id);
  for (const viewer of [a, b, late]) {
    await soon(() => viewer.bodies().toSorted()).toEqual(['a reply', 'three', 'two']);
    await soon(() => viewer.seated().comments.find(({ body }) => body === 'two')?.wiseCount).toBe(1);
    await soon(() => viewer.seated().stage.pinnedId).toBe(second.id);
  }
  await b.room.removeComment(second.id);
  await soon(() => late.seated().stage.pinnedId).toBeNull();

  await late.call(peopleRoutes.block, { id: a.id });
  await soon(() => late.bodies()).toEqual(['three']);
  await a.say('unseen');
  await host.say('seen');
  await soon(() => late.bodies()).toEqual(['three', 'seen']);
});

test('a flagged comment is for its author alone until a moderator decides', async () => {
  const { host, a, b } = await withViewers();
  const [kept, dropped] = [await a.say(`${UNFIT} 1`), await a.say(`${UNFIT} 2`)];
  await host.say('clean');
  await soon(() => b.bodies()).toEqual(['clean']);
  await soon(() => a.seated().comments.map(({ position }) => position === null)).toEqual([false, true, true]);
  await decide(kept.id, 'approve');
  await decide(dropped.id, 'remove');
  for (const viewer of [a, b]) await soon(() => viewer.bodies()).toEqual(['clean', `${UNFIT} 1`]);
});

test('one viewer who floods is slowed alone; the host can slow, mute, close comments and ban', async () => {
  const { host, a, b } = await withViewers();
  const flood = await Promise.allSettled(Array.from({ length: 100 }, (_, at) => a.say(`flood ${at}`)));
  const refused = flood.flatMap((sent) => (sent.status === 'rejected' ? [sent.reason] : []));
  expect(refused).toHaveLength(92);
  expect(refused[0]).toMatchObject({ code: 'RATE_LIMITED', details: { retryAfterSeconds: expect.any(Number) } });
  await b.say('a question');
  expect(await refusalOf(b.room.restrict(a.id, 'banned'))).toBe('NOT_FOUND');
  await host.room.restrict(a.id, 'banned');
  await soon(() => [a.outcome(), b.bodies()]).toEqual(['LIVE_BANNED', ['a question']]);

  await host.room.control({ slowSeconds: 60 });
  expect(await refusalOf(b.say('too soon'))).toBe('LIVE_SLOW_MODE');
  await host.room.control({ slowSeconds: 0, commentsOn: false });
  expect(await refusalOf(b.say('closed'))).toBe('LIVE_COMMENTS_OFF');
  await host.say('the host still may');
  await host.room.control({ commentsOn: true });
  await host.room.restrict(b.id, 'muted');
  await soon(() => b.seated().muted).toBe(true);
  expect(await refusalOf(b.say('muted'))).toBe('LIVE_MUTED');
  await host.room.restrict(b.id, null);
  expect(await refusalOf(b.say('back'))).toBe('allowed');
});

test('a viewer banned or unfriended while offline gets nothing on return', async () => {
  const { id, host, a, b } = await withViewers();
  for (const { client } of [a, b]) client.realtime.stop();
  await host.room.restrict(a.id, 'banned');
  await host.call(peopleRoutes.unfriend, { id: b.id });
  const frames = [a.collect(liveFrame), b.collect(liveFrame)];
  for (const [viewer, code] of [
    [a, 'LIVE_BANNED'],
    [b, 'NOT_FOUND'],
  ] as const) {
    const socket = await viewer.connect();
    await soon(() => viewer.outcome()).toBe(code);
    expect(await refusalOf(viewer.say('hello'))).toBe(code);
    expect(await refusalOf(socket.request(liveEvents.heart, { id, tallyId: id, upTo: 1, count: 1 }))).toBe(code);
  }
  await host.say('for friends');
  await soon(() => host.bodies()).toEqual(['for friends']);
  expect([frames.flat(), host.room.hearts.shown.get(), await bellOf(b)]).toEqual([[], 0, []]);
});

test('sharing offers and reaches only friends of both the sharer and the host', async () => {
  const { id, host, a, b } = await withViewers();
  const [onlyMine] = [await newFriend(server, a), await newFriend(server, host)];
  await makeFriends(a, b);
  expect((await a.call(liveRoutes.invitees, { id })).items.map((person) => person.id)).toEqual([b.id]);
  expect(await refusalOf(a.call(liveRoutes.share, { id, userIds: [b.id, onlyMine.id] }))).toBe('LIVE_NOT_SHAREABLE');
  expect(await refusalOf(onlyMine.call(liveRoutes.invitees, { id }))).toBe('NOT_FOUND');
  await a.call(liveRoutes.share, { id, userIds: [b.id] });
  await a.call(liveRoutes.share, { id, userIds: [b.id] });
  expect([await bellOf(b), await bellOf(onlyMine)]).toEqual([['liveShared', 'liveStarted'], []]);
});

test('a webinar is listed, reminds once, starts, and is cancelled if it never does', async () => {
  const host = await newMember(server, { sabbathObserving: true });
  const friend = await newFriend(server, host);
  const book = (scheduledFor: string) =>
    host.call(liveRoutes.schedule, { title: 'וובינר', description: 'חינם', scheduledFor });
  const inMinutes = (minutes: number) => new Date(Date.parse(WEEKDAY) + minutes * MINUTE).toISOString();
  expect(await refusalOf(book(inMinutes(-1)))).toBe('LIVE_BAD_TIME');
  expect(await refusalOf(book(SABBATH))).toBe('LIVE_DURING_REST');
  const [webinar, forgotten] = [await book(inMinutes(60)), await book(inMinutes(90))];
  expect((await friend.call(liveRoutes.list, {})).items.map(({ id }) => id)).toEqual([webinar.id, forgotten.id]);

  await server.travel(inMinutes(51));
  await server.runDueWork();
  expect([await bellOf(friend), await bellOf(host)]).toEqual([['liveReminder'], ['liveReminder']]);
  await (await host.connect()).request(liveEvents.start, { id: webinar.id, title: webinar.title });
  expect((await enter(friend, webinar.id)).seated().live.description).toBe('חינם');
  await server.travel(inMinutes(211));
  expect((await friend.call(liveRoutes.read, { id: forgotten.id })).summary?.reason).toBe('cancelled');
});

test("the host's Sabbath ends the broadcast, and a viewer's ends their part", async () => {
  const host = await newMember(server, { sabbathObserving: true, cityId: 'jerusalem' });
  const other = await newMember(server);
  const observer = await newFriend(server, other, { sabbathObserving: true });
  const guest = await newFriend(server, host);
  const { start } = windowsBetween(
    { cityId: 'jerusalem', rabbeinuTam: false },
    new Date(WEEKDAY),
    new Date(SABBATH),
  )[0] as { start: Date };
  server.clock.set(new Date(start.getTime() - 40_000));
  const [resting, working] = [await goLive(host), await goLive(other)];
  const [watching] = [await enter(guest, resting.id), await enter(observer, working.id)];
  await soon(() => working.host.seated().viewers).toBe(1);
  await server.travel(start);
  await soon(() => watching.room.state.get()).toMatchObject({ phase: 'ended', summary: { reason: 'hostGone' } });
  await soon(() => working.host.seated().viewers).toBe(0);
});

test('a moderator joins only a reported broadcast, visibly, and can stop it; three reports hide it', async () => {
  const { id, host, a, b } = await withViewers();
  const report = (member: Member) =>
    member.call(moderationRoutes.report, { targetType: 'live', targetId: id, reason: 'unfit' });
  expect((await enter(moderator, id, true)).outcome()).toBe('NOT_FOUND');
  expect(await refusalOf(report(await newMember(server)))).toBe('NOT_FOUND');
  for (const member of [a, b, await newFriend(server, host)]) await report(member);
  await soon(() => [a.outcome(), host.seated().stage.underReview]).toEqual(['LIVE_UNDER_REVIEW', true]);
  expect(await refusalOf(host.call(liveRoutes.share, { id, userIds: [a.id] }))).toBe('LIVE_UNDER_REVIEW');
  await decide(id, 'approve');

  const back = await enter(a, id);
  await report(await newFriend(server, host));
  expect((await enter(b, id, true)).outcome()).toBe('FORBIDDEN');
  await enter(moderator, id, true);
  await soon(() => [back.seated().stage.moderatorPresent, back.seated().viewers]).toEqual([true, 1]);
  await moderator.client.realtime.request(liveEvents.stop, { id });
  await soon(() => host.room.state.get()).toMatchObject({ phase: 'ended', summary: { reason: 'moderator' } });
});

test("a host's second device takes over, and a viewer on two devices counts once", async () => {
  const { id, host, a } = await withViewers();
  async function secondDevice({ username, password, ...member }: Member) {
    const client = createClient(server.url, memoryTokenStore());
    await client.auth.signIn({ username, password });
    client.realtime.start();
    return enter({ ...member, username, password, client }, id);
  }
  expect((await secondDevice(a)).seated().viewers).toBe(2);
  expect((await secondDevice(host)).seated()).toMatchObject({ role: 'host', stage: { hostAway: false } });
  await soon(() => [host.outcome(), a.outcome()]).toEqual(['displaced', 'seated']);
  expect(await refusalOf(host.client.realtime.request(liveEvents.pulse, { id }))).toBe('LIVE_NOT_JOINED');
});
