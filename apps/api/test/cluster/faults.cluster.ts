import { rm, writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { MEGABYTE } from '@kosher/types/media-limits';
import { profileRoutes } from '@kosher/types/profile';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { enter, goLive, newFriend } from '../live/stage';
import { stopChatters } from '../support/chatters';
import { scratchFolder } from '../support/data-folder';
import { newMember, refusalOf } from '../support/members';
import { freePort, spawnServer } from '../support/server-process';
import { until } from '../support/until';
import { friendsApart, queueDocument, receivesWhole } from './apart';
import { kept, startShared, stopAll } from './engines';

const PATIENCE_MS = 120_000;
const MOST_ROUNDS = 1_500;
const SMALL_DISK_MB = 80;

let shared;
const servers = [];
const ports = [];
// The faults fill the log with errors, and that is as it should be.
const settings = () => ({ ...shared.settings, RATE_LIMIT_FACTOR: '100', LOG_LEVEL: 'silent' });
async function launch(side) {
  ports[side] ??= await freePort();
  servers[side] = await kept(spawnServer({ ...settings(), PORT: `${ports[side]}` }));
}
const healthOf = async ({ url }) => (await fetch(`${url}/health`)).json();

beforeAll(async () => {
  shared = await startShared();
  await Promise.all([0, 1].map(launch));
});
afterEach(async () => expect(await stopChatters()).toEqual([]));
afterAll(stopAll);

/** Pairs write to each other across the processes, and a viewer on each taps hearts, until it is told to finish. */
async function startLoad() {
  const pairs = await Promise.all([1, 2, 3].map(() => friendsApart(servers)));
  const writers = pairs.flatMap(([a, b]) => [[a, b], [b, a]]);
  const { id, host } = await goLive(await newMember(servers[0]));
  const viewers = await Promise.all(servers.map(async (server) => enter(await newFriend(server, host), id)));
  const audience = [host, ...viewers];
  const totalsShown = audience.map(({ room: { hearts } }) => {
    const totals = [];
    hearts.shown.subscribe(() => totals.push(hearts.shown.get()));
    return totals;
  });

  const written = [];
  let running = true;
  const loop = (async () => {
    while (running && written.length < MOST_ROUNDS) {
      const text = `#${written.length}`;
      await Promise.all(writers.map(([from, to]) => from.queue(to, text)));
      for (const { room } of viewers) room.hearts.tap();
      written.push(text);
      await sleep(200);
    }
  })();
  onTestFinished(async () => {
    running = false;
    await loop;
    for (const { room, client } of audience) {
      await room.hearts.stop();
      client.realtime.stop();
    }
  });

  const received = async ([from, to]) => (await to.history(from)).filter(({ own }) => !own).map(({ content }) => content.text);
  const delivered = async (count) => (await Promise.all(writers.map(received))).every((texts) => texts.length >= count);
  const slowly = (check) => until(async () => (await check()) || sleep(250), PATIENCE_MS);
  return {
    user: pairs[0][0],
    writesMore: (count = written.length + 5) => until(() => written.length >= count, PATIENCE_MS),
    /** Resolves once something that has yet to be written has reached everyone. */
    flows: (count = written.length + 2) => slowly(() => delivered(count)),
    async expectNothingLost() {
      running = false;
      await loop;
      await slowly(() => delivered(written.length));
      for (const writer of writers) expect(await received(writer)).toEqual(written);
      const taps = written.length * viewers.length;
      await slowly(() => audience.every(({ room }) => room.hearts.unsent === 0 && room.hearts.shown.get() >= taps));
      for (const totals of totalsShown) {
        expect(totals).toEqual(totals.toSorted((a, b) => a - b));
        expect(totals.at(-1)).toBe(taps);
      }
    },
  };
}

test('a killed process, a drained one, and crashes of PostgreSQL and Valkey lose and double nothing', async () => {
  const load = await startLoad();
  const readProfile = () => refusalOf(load.user.call(profileRoutes.read, {}));
  await load.flows();

  await servers[1].stop('SIGKILL');
  await load.writesMore();
  expect(await readProfile()).toBe('allowed');
  await launch(1);
  await load.flows();

  expect(await servers[1].stop('SIGTERM')).toBe(0);
  await launch(1);
  await load.flows();

  await shared.postgres.halt();
  expect(await readProfile()).toBe('UNAVAILABLE');
  expect(await healthOf(servers[0])).toMatchObject({ status: 'down', database: 'down', redis: 'ok' });
  await load.writesMore();
  await shared.postgres.resume();
  await load.flows();

  await shared.valkey.halt();
  await load.writesMore();
  expect(await healthOf(servers[0])).toMatchObject({ status: 'down', database: 'ok', redis: 'down' });
  expect(await refusalOf(newMember(servers[0]))).toBe('allowed');
  await shared.valkey.resume();
  await load.flows();

  await load.expectNothingLost();
  for (const server of servers) expect(await healthOf(server)).toMatchObject({ status: 'ok' });
});

test('a full media disk is named to the sender, lets text through, and takes the file once there is room', async () => {
  // The process gets a small disk in memory, in a mount namespace of its own.
  const DATA_DIR = await scratchFolder();
  const mountThenRun = `mount -t tmpfs -o size=${SMALL_DISK_MB}m media "$DATA_DIR" && exec "$@"`;
  const cramped = await spawnServer({ ...settings(), DATA_DIR }, ['unshare', '--map-root-user', '--mount', 'sh', '-c', mountThenRun, 'sh']);
  onTestFinished(async () => {
    await cramped.stop();
    await rm(DATA_DIR, { recursive: true });
  });
  const filler = `/proc/${cramped.pid}/root${DATA_DIR}/filler`;
  const [a, b] = await friendsApart([cramped, cramped]);
  await expect(writeFile(filler, Buffer.alloc((SMALL_DISK_MB + 1) * 2 ** 20))).rejects.toMatchObject({ code: 'ENOSPC' });

  const document = await queueDocument(a, b, MEGABYTE);
  await a.sees(b, document, ({ error }) => error === 'SERVER_DISK_FULL');
  await b.sees(a, await a.say(b, 'הקובץ בדרך'));

  await rm(filler);
  expect(await receivesWhole(b, a, document)).toBe(true);
});
