import pg from 'pg';
import { afterAll, afterEach, expect, test } from 'vitest';
import { restoreDevice, stopChatters, twoFriends } from '../support/chatters';
import { startPostgres } from '../support/postgres';
import { bootServer } from '../support/server';
import { until } from '../support/until';

// The embedded database runs one transaction at a time. Only here can a send and a list change overlap.
const postgres = await startPostgres();
const server = await bootServer({ DATABASE_URL: postgres.url });
const holder = new pg.Client(postgres.url);
await holder.connect();
afterEach(async () => expect(await stopChatters()).toEqual([]));
afterAll(async () => {
  await holder.end();
  await server.stop();
  await postgres.stop();
});

const waiters = async () =>
  (await server.ctx.sql.query(`select pid from pg_stat_activity where wait_event_type = 'Lock'`, [])).length;

/** Runs `change` while a send has checked the lists and has not committed. */
async function duringCommit<Result>(send: () => Promise<unknown>, change: () => Promise<Result>) {
  await holder.query('begin; select from conversations for update');
  await send();
  await until(async () => (await waiters()) === 1);
  let finished = false;
  const changing = change().finally(() => (finished = true));
  await until(async () => finished || (await waiters()) === 2);
  await holder.query('commit');
  return changing;
}

test('a device that joins while a send is committing gets the message', async () => {
  const [a, b] = await twoFriends(server);
  await b.sees(a, await a.say(b, 'first'));
  const laptop = await duringCommit(
    () => a.queue(b, 'racing'),
    () => restoreDevice(b),
  );
  expect(await laptop.texts(a)).toEqual(['first', 'racing']);
});
