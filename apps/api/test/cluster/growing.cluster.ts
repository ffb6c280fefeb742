import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { notificationRoutes } from '@kosher/types/notifications';
import { callRequests } from '@kosher/types/calls';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { restoreDevice, stopChatters, twoFriends } from '../support/chatters';
import { AFTER_SABBATH, SABBATH, TestClock } from '../support/clock';
import { freePort } from '../support/server-process';
import { bootServer } from '../support/server';
import { until } from '../support/until';
import { friendsApart, queueDocument, receivesWhole } from './apart';
import { kept, startSeaweed, startShared, stopAll } from './engines';

let shared, seaweed;
beforeAll(async () => void ([shared, seaweed] = await Promise.all([startShared(), kept(startSeaweed())])), 300_000);
afterEach(async () => expect(await stopChatters()).toEqual([]));
afterAll(stopAll);

// The secret comes from the shared data folder, where a restore puts it.
const engines = () => ({ ...shared.settings, SERVER_SECRET: '', S3_URL: seaweed.url });

async function boot(settings, clock?) {
  const server = await bootServer(settings, clock);
  onTestFinished(() => server.stop());
  return server;
}

test('a backup of the embedded server restores into PostgreSQL and S3, and its devices carry on', async () => {
  const PORT = `${await freePort()}`;
  const small = await boot({ PORT });
  const [a, b] = await twoFriends(small);
  await b.sees(a, await a.say(b, 'לפני המעבר'));
  await b.flushed();
  b.goOffline();
  const document = await queueDocument(a, b, 3_000_000);
  await a.settled(b, document);
  await a.flushed();
  a.goOffline();

  const [backup, passphrase] = ['backup.age', 'passphrase'].map((name) => join(small.dataDir, name));
  await writeFile(passphrase, 'a passphrase for this test');
  expect(await small.command('backup', backup, '--passphrase-file', passphrase)).toMatchObject({ failed: false });
  await small.halt();

  const empty = await boot(engines());
  const restored = await empty.command('restore', backup, '--passphrase-file', passphrase, '--erasures', 'none');
  expect(restored).toMatchObject({ failed: false, out: expect.stringContaining('1 files') });
  await empty.halt();
  expect(await seaweed.keys()).toContain(document.attachment.mediaId);

  await boot({ ...engines(), PORT }, small.clock);
  await Promise.all([a.goOnline(), b.goOnline()]);
  expect(await receivesWhole(b, a, document)).toBe(true);
  await a.sees(b, await b.say(a, 'אחרי המעבר'));
  expect(await (await restoreDevice(b)).texts(a)).toEqual(['לפני המעבר', '', 'אחרי המעבר']);
});

test('what one server holds through the Sabbath, the other releases once and in order', async () => {
  // A child process cannot have its clock moved, so these two servers share this one. They meet only in the engines.
  const clock = new TestClock();
  const servers = [await boot(engines(), clock), await boot(engines(), clock)];
  const [friend, observer] = await friendsApart(servers, { sabbathObserving: true });
  clock.set(SABBATH);
  await until(() => observer.client.realtime.link.get() === 'resting');

  const texts = Array.from({ length: 30 }, (_, index) => `#${index}`);
  for (const text of texts) await friend.say(observer, text);
  const { call } = await friend.client.realtime.request(callRequests.invite, { calleeId: observer.id, video: false });
  expect(call.state).toBe('declined');
  expect(await observer.texts(friend)).toEqual([]);

  clock.set(AFTER_SABBATH);
  await until(async () => (await observer.texts(friend)).length >= texts.length);
  expect(await observer.texts(friend)).toEqual(texts);
  expect((await observer.call(notificationRoutes.list, {})).items[0].kind).toBe('missedCall');
});
