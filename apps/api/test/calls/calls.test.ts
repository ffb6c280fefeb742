import { createHmac } from 'node:crypto';
import { callAnswered, callEnded, callInvited, callRequests } from '@kosher/types/calls';
import { notificationRoutes } from '@kosher/types/notifications';
import { peopleRoutes } from '@kosher/types/people';
import { sabbathRoutes } from '@kosher/types/sabbath';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { WEEKDAY } from '../support/clock';
import { makeFriends, newMember, refusalOf } from '../support/members';
import { bootServer } from '../support/server';
import { until } from '../support/until';

const TURN_SECRET = 'a secret that coturn shares';
let server;
let members = [];
beforeAll(async () => void (server = await bootServer({ TURN_URL: 'turn:127.0.0.1:3478', TURN_SECRET })));
beforeEach(() => {
  server.clock.set(WEEKDAY);
  return () => {
    for (const member of members) member.client.realtime.stop();
    members = [];
  };
});
afterAll(() => server.stop());

async function caller(profile = {}) {
  const member = await newMember(server, profile);
  const realtime = await member.connect();
  members.push(member);
  return {
    ...member,
    rings: member.collect(callInvited),
    answers: member.collect(callAnswered),
    endings: member.collect(callEnded),
    ask: (event, input = {}) => realtime.request(event, input),
    dial: async (other, video = false) => (await realtime.request(callRequests.invite, { calleeId: other.id, video })).call,
    bell: async () => (await member.call(notificationRoutes.list, {})).items.map(({ kind, read }) => [kind, read]),
  };
}

async function inCall(calleeProfile = {}) {
  const [a, b] = await Promise.all([caller(), caller(calleeProfile)]);
  const { id } = await a.dial(b);
  await b.ask(callRequests.answer, { id });
  return { a, b, id };
}

test('a call rings, is answered once, and ends for both; a third person finds it busy and cannot touch it', async () => {
  const [a, b, c] = await Promise.all([caller(), caller(), caller()]);
  const { id, state } = await a.dial(b, true);
  expect(state).toBe('ringing');
  expect(await until(() => b.rings[0])).toMatchObject({ call: { id, video: true }, from: { id: a.id } });
  expect(await b.ask(callRequests.ringing)).toMatchObject({ call: { id } });
  expect(await b.bell()).toEqual([['call', false]]);

  for (const event of [callRequests.answer, callRequests.end, callRequests.rejoin]) {
    expect(await refusalOf(c.ask(event, { id }))).toBe('NOT_FOUND');
  }
  expect(await refusalOf(a.ask(callRequests.answer, { id }))).toBe('CALL_NOT_RINGING');

  const { call, iceServers } = await b.ask(callRequests.answer, { id });
  expect(call.state).toBe('active');
  await until(() => a.answers.length === 1);
  expect(await refusalOf(b.ask(callRequests.answer, { id }))).toBe('CALL_NOT_RINGING');

  const [{ urls, username, credential }] = iceServers;
  expect(urls).toEqual(['turn:127.0.0.1:3478']);
  expect(credential).toBe(createHmac('sha1', TURN_SECRET).update(username).digest('base64'));
  expect(parseInt(username) - Date.parse(call.answeredAt) / 1_000).toBeCloseTo(3_600, -2);

  expect(await c.dial(b)).toMatchObject({ state: 'missed', cause: 'busy' });
  expect(await refusalOf(a.dial(c))).toBe('ALREADY_IN_CALL');

  await a.ask(callRequests.end, { id });
  for (const side of [a, b]) expect(await until(() => side.endings[0])).toMatchObject({ id, state: 'ended' });
  expect(await b.ask(callRequests.rejoin, { id })).toMatchObject({ call: { state: 'ended' }, iceServers: [] });
  expect(await b.bell()).toEqual([['missedCall', false], ['call', true]]);
  expect(b.rings).toHaveLength(1);
});

test('a call is declined, cancelled or rings out', async () => {
  const [a, b] = await Promise.all([caller(), caller()]);
  expect(await b.ask(callRequests.end, await a.dial(b))).toMatchObject({ state: 'declined' });
  expect(await a.ask(callRequests.end, await a.dial(b))).toMatchObject({ state: 'missed' });

  const { id } = await a.dial(b);
  await b.ask(callRequests.rejoin, { id });
  await server.travel(46_000);
  expect(await until(() => a.endings[2])).toMatchObject({ id, state: 'missed', cause: null });
  expect(await refusalOf(b.ask(callRequests.answer, { id }))).toBe('CALL_NOT_RINGING');
  expect(await b.bell()).toEqual([['missedCall', false], ['missedCall', false], ['call', true]]);
});

test('friends-only and blocking stop a call, and a block ends one', async () => {
  const [a, b] = await Promise.all([caller(), caller({ isPrivate: true })]);
  expect(await refusalOf(a.dial(a))).toBe('NOT_YOURSELF');
  expect(await refusalOf(a.dial(b))).toBe('CALLS_FROM_FRIENDS_ONLY');
  await makeFriends(a, b);
  await b.ask(callRequests.answer, await a.dial(b));
  await b.call(peopleRoutes.block, { id: a.id });
  expect(await until(() => a.endings[0])).toMatchObject({ state: 'ended', cause: null });
  expect(await refusalOf(a.dial(b))).toBe('NOT_FOUND');
  expect(await refusalOf(b.dial(a))).toBe('FORBIDDEN');
  expect(b.rings).toHaveLength(1);
});

test('a call lasts while both are connected, survives a restart, and ends after one has gone', async () => {
  const { a, b, id } = await inCall();
  await server.travel(600_000);
  await server.halt();
  await until(() => [a, b].every(({ client }) => client.realtime.link.get() === 'offline'));
  await server.resume();
  await Promise.all([a.connect(), b.connect()]);
  for (const side of [a, b]) expect((await side.ask(callRequests.rejoin, { id })).call.state).toBe('active');

  b.client.realtime.stop();
  await until(async () => {
    await server.travel(31_000);
    return a.endings[0];
  });
  expect(a.endings).toMatchObject([{ id, state: 'ended' }]);
});

test('a call ends when the Sabbath begins for either side, and gives no reason', async () => {
  const { a, b } = await inCall({ sabbathObserving: true });
  const [{ start }] = (await b.call(sabbathRoutes.windows, {})).windows;
  await server.travel(new Date(Date.parse(start) - 600_000));
  expect(a.endings).toEqual([]);
  await server.travel(start);
  expect(await until(() => a.endings[0])).toMatchObject({ state: 'ended', cause: null });
});
