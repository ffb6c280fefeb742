import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { LiveRoom } from '@kosher/sdk/live/room';
import { liveRoutes } from '@kosher/types/live';
import { liveEvents } from '@kosher/types/live-room';
import { expect, onTestFinished, test } from 'vitest';
import { TestClock } from '../support/clock';
import { newDataFolder } from '../support/data-folder';
import { newMember, refusalOf } from '../support/members';
import { bootServer } from '../support/server';
import { spawnServer } from '../support/server-process';
import { until } from '../support/until';
import { clientFor, seedFriends } from './crowd';
import { enter, goLive, newFriend } from './stage';

test('across a crash, a host gone for 45 seconds resumes with the same hearts, and one gone for 61 has ended', async () => {
  const DATA_DIR = await newDataFolder();
  const crashing = await spawnServer({ DATA_DIR });
  const [returning, absent] = [await newMember(crashing), await newMember(crashing)];
  const friend = await newFriend(crashing, returning);
  const before = Date.now();
  const [resumed, abandoned] = [await goLive(returning), await goLive(absent)];
  const viewer = await enter(friend, resumed.id);
  for (let tap = 0; tap < 5; tap++) viewer.room.hearts.tap();
  await until(() => resumed.host.room.hearts.shown.get() === 5);

  await crashing.stop('SIGKILL');
  const crashedAt = Date.now();
  for (const { client } of [returning, absent]) client.realtime.stop();
  for (let tap = 0; tap < 3; tap++) viewer.room.hearts.tap();
  const server = await bootServer({ DATA_DIR, PORT: new URL(crashing.url).port }, new TestClock(new Date(before)));
  onTestFinished(async () => {
    await server.stop();
    await rm(DATA_DIR, { recursive: true });
  });

  await server.travel(new Date(crashedAt + 20_000));
  await until(() => viewer.seated().connected && viewer.seated().stage.hostAway);
  await server.travel(new Date(before + 45_000));
  await returning.connect();
  await until(() => resumed.host.room.hearts.shown.get() === 8 && !viewer.seated().stage.hostAway);
  expect([viewer.room.hearts.shown.get(), viewer.seated().viewers]).toEqual([8, 1]);

  await server.travel(new Date(crashedAt + 61_000));
  expect((await absent.call(liveRoutes.read, { id: abandoned.id })).summary?.reason).toBe('hostGone');
  expect((await friend.call(liveRoutes.read, { id: resumed.id })).status).toBe('live');
  expect(await refusalOf((await absent.connect()).request(liveEvents.start, { title: 'again' }))).toBe('allowed');

  returning.client.realtime.stop();
  await until(() => viewer.seated().stage.hostAway);
  await server.travel(61_000);
  await until(() => viewer.outcome() === 'ended');
});

test('500 viewers send ten hearts each, everyone ends at 5,000, and a question gets through', async () => {
  const server = await bootServer();
  const { id, host } = await goLive(await newMember(server));
  const grants = await seedFriends(server.ctx, host.id, 500);
  const clients = await Promise.all(grants.map((grant) => clientFor(server.url, grant)));
  onTestFinished(async () => {
    for (const { realtime } of clients) realtime.stop();
    await server.stop();
  });
  const rooms: LiveRoom[] = [];
  for (const { realtime } of clients) {
    rooms.push(new LiveRoom(realtime, id));
    realtime.start();
    if (rooms.length % 50 === 0) await until(() => rooms.every(({ state }) => state.get().phase === 'seated'));
  }

  for (const { hearts } of rooms) for (let tap = 0; tap < 10; tap++) hearts.tap();
  await rooms[0]?.comment(randomUUID(), 'a question');
  await until(() => host.bodies().includes('a question'));
  await until(() => [host.room, ...rooms].every(({ hearts }) => hearts.unsent === 0 && hearts.shown.get() === 5_000));
  expect(await host.call(liveRoutes.read, { id })).toMatchObject({ heartCount: 5_000, viewerCount: 500 });
});
