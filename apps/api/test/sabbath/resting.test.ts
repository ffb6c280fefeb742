import { callRequests } from '@kosher/types/calls';
import { consentRoutes } from '@kosher/types/consents';
import { notificationRoutes } from '@kosher/types/notifications';
import { peopleRoutes } from '@kosher/types/people';
import { profileRoutes } from '@kosher/types/profile';
import { sabbathRoutes } from '@kosher/types/sabbath';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { stopChatters, twoFriends } from '../support/chatters';
import { AFTER_SABBATH, SABBATH, WEEKDAY } from '../support/clock';
import { newMember, refusalOf } from '../support/members';
import { bootServer } from '../support/server';
import { until } from '../support/until';

const OBSERVING = { sabbathObserving: true, cityId: 'safed' };
let server;
beforeAll(async () => void (server = await bootServer()));
beforeEach(() => server.clock.set(WEEKDAY));
afterAll(async () => {
  await stopChatters();
  await server.stop();
});

/** Every packet as it came off the wire, before the sdk drops the fields that it does not know. */
function wireOf({ client }) {
  const packets = [];
  client.realtime.socket.io.on('packet', ({ data }) => packets.push(data));
  return packets;
}

const reaches = (member, link) => until(() => member.client.realtime.link.get() === link);

test('nothing reaches a resting user, others learn nothing of it, and all arrives after an outage at Havdalah', async () => {
  const [[friend, observer], stranger] = await Promise.all([twoFriends(server, OBSERVING), newMember(server)]);
  await observer.sees(friend, await friend.say(observer, 'ערב שבת'));
  await observer.flushed();
  const ofFriend = wireOf(friend);
  await server.travel(SABBATH);
  await reaches(observer, 'resting');
  const ofObserver = wireOf(observer);

  const queued = await observer.queue(friend, 'ממתינה בתור');
  for (const text of ['א', 'ב', 'ג']) expect((await friend.say(observer, text)).status).toBe('sent');
  await friend.actions.typing(observer.id);
  const { call } = await friend.client.realtime.request(callRequests.invite, { calleeId: observer.id, video: true });
  expect(call).toMatchObject({ state: 'declined', cause: null });
  await stranger.call(peopleRoutes.befriend, { id: observer.id });

  const paths = [`/users/${observer.id}`, `/users?q=${observer.username}`, '/friends', '/notifications', '/wall'];
  const replies = await Promise.all(paths.map(async (url) => (await friend.client.api.send({ url })).data));
  expect(JSON.stringify(replies)).toContain(observer.id);
  const withoutCiphertext = (_key, value) => (typeof value === 'string' && value.length > 40 ? '' : value);
  expect(JSON.stringify([ofFriend, replies], withoutCiphertext)).not.toMatch(/sabbath|rabbeinu|city|safed|held|deliverAfter|"resting":true/i);

  // A socket keeps its order, so anything sent to it earlier would have come before this refusal.
  expect(await refusalOf(observer.client.realtime.request(callRequests.ringing, {}))).toBe('RESTING');
  expect(ofObserver.filter((packet) => packet.at(-1).error?.code !== 'RESTING')).toEqual([]);
  expect(await friend.find(observer, queued.id)).toBeUndefined();

  await server.halt();
  server.clock.set(AFTER_SABBATH);
  await server.resume();
  await friend.sees(observer, queued);
  await until(async () => (await observer.texts(friend)).length === 5);
  expect((await observer.history(friend)).filter(({ own }) => !own).map(({ content }) => content.text)).toEqual(['ערב שבת', 'א', 'ב', 'ג']);
  const { items } = await observer.call(notificationRoutes.list, {});
  expect(items.slice(0, 2).map(({ kind }) => kind)).toEqual(['friendRequest', 'missedCall']);
});

test('the mode needs a city and consent, and nothing shortens a running window', async () => {
  const member = await newMember(server, { cityId: null });
  const change = (settings) => refusalOf(member.call(profileRoutes.update, settings));
  expect((await member.call(sabbathRoutes.windows, {})).windows).toEqual([]);
  expect(await change({ ...OBSERVING })).toBe('CONSENT_REQUIRED');
  await member.call(consentRoutes.set, { kind: 'sabbath', granted: true });
  expect(await change({ sabbathObserving: true })).toBe('CITY_REQUIRED');
  expect(await change({ ...OBSERVING, rabbeinuTam: true })).toBe('allowed');

  await server.travel(SABBATH);
  const { windows } = await member.call(sabbathRoutes.windows, {});
  expect(windows.length).toBeGreaterThanOrEqual(12);
  expect(windows[0].start < SABBATH && SABBATH < windows[0].end).toBe(true);
  for (const settings of [{ sabbathObserving: false }, { cityId: 'eilat' }, { rabbeinuTam: false }]) {
    expect(await change(settings)).toBe('RESTING');
  }
  expect(await refusalOf(member.call(consentRoutes.set, { kind: 'sabbath', granted: false }))).toBe('RESTING');
  await server.travel(windows[0].end);
  expect(await change({ sabbathObserving: false })).toBe('allowed');
});
