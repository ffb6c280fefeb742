import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createClient, memoryTokenStore } from '@kosher/sdk/client';
import { writeExport } from '@kosher/sdk/export/write-export';
import { postRoutes } from '@kosher/types/posts';
import { dataExport, privacyRoutes } from '@kosher/types/privacy';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import { inventory } from '../../src/db/inventory';
import { DAY } from '../../src/lib/clock';
import { ledgerPath } from '../../src/lib/erasure-ledger';
import { restoreDevice, stopChatters } from '../support/chatters';
import { filesHolding, scratchFolder } from '../support/data-folder';
import { folderFileStore } from '../support/file-store';
import { PASSWORD, refusalOf } from '../support/members';
import { bootServer } from '../support/server';
import { until } from '../support/until';
import { busyAccount, tablesHolding } from './busy-account';

// The tests run in order, on one account: export, backup, deletion, then a restore of that older backup.
const MARKER = 'zebrafinch';
const [server, folder] = await Promise.all([
  bootServer({ RATE_LIMIT_FACTOR: '10', LOG_LEVEL: 'debug' }),
  scratchFolder(),
]);
const { user, friend, stranger, said, pdf, sentFile, photo, post, theirs } = await busyAccount(server, MARKER);
const [backup, passphrase] = [join(folder, 'backup.age'), join(folder, 'passphrase')];
afterAll(async () => {
  await stopChatters();
  await Promise.all([server.stop(), rm(folder, { recursive: true })]);
});

const signIn = (url) =>
  refusalOf(createClient(url, memoryTokenStore()).auth.signIn({ username: user.username, password: PASSWORD }));
const storedFiles = async ({ dataDir }) =>
  (await readdir(join(dataDir, 'media'), { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();

describe('export', () => {
  test("has every personal table, and nobody else's private fields", async () => {
    const { data } = await user.client.api.send({ url: privacyRoutes.export.path });
    const { tables } = dataExport.parse(data);
    expect(Object.keys(tables)).toEqual(inventory.filter(({ ownedBy }) => ownedBy).map(({ name }) => name));
    for (const name of await tablesHolding(server, [MARKER]))
      expect(JSON.stringify(tables[name]), name).toContain(MARKER);
    expect(tables.users).toMatchObject([{ id: user.id, cityId: 'jerusalem' }]);
    expect(tables.friendships).toMatchObject([{ status: 'accepted' }]);
    expect(tables.review_cases).toMatchObject([{ held: true }]);
    expect(tables.blocks).toMatchObject([{ blockerId: user.id, blockedId: stranger.id }]);
    expect(JSON.stringify(tables)).not.toMatch(/eilat|argon2|passwordHash|a reason|:"held"/);
  });

  test('the ZIP holds the profile, consents, files and 1,500 readable messages', async () => {
    const real = (await user.actions.everything()).items;
    const older = Array.from({ length: 1_500 }, (_, n) => ({
      ...said,
      id: `older-${n}`,
      seq: -n,
      content: { kind: 'text', text: `הודעה ${n}` },
    }));
    const pieces = [];
    await writeExport((bytes) => void pieces.push(bytes.slice()), {
      ...{ client: user.client, userId: user.id, transfers: user.transfers, fileStore: folderFileStore(user.files) },
      ...{ language: 'he', withFiles: true, chats: user.messenger.state.get().chats },
      everything: async (cursor) =>
        cursor ? { items: older, nextCursor: null } : { items: real, nextCursor: 'older' },
    });
    const zip = unzipSync(Buffer.concat(pieces));
    const text = (name) => strFromU8(zip[name]);

    expect(JSON.parse(text('data.json')).tables.consents.map(({ kind }) => kind)).toEqual([
      'notice',
      'age',
      'promotions',
    ]);
    expect(text('records/users.html')).toContain(`${MARKER} name`);
    expect(text('chats/1.html').match(/הודעה \d+/g)).toHaveLength(1_500);
    expect(text('chats/1.html')).toContain(`${MARKER} &lt;b&gt;chat&lt;/b&gt;`);
    expect(text('chats/1.json')).not.toContain(sentFile.attachment.fileKey);
    expect(pdf.equals(zip[`files/${sentFile.id}/שיעור.pdf`])).toBe(true);
    expect(zip[`files/${photo.key}/${photo.name}`]).toHaveLength(photo.size);
    expect(text('index.html')).toContain('dir="rtl"');
    for (const [, href] of text('index.html').matchAll(/href="([^"]+)"/g))
      expect(zip).toHaveProperty([decodeURIComponent(href)]);
  });

  test('pages through a long table without a gap or a repeat', async () => {
    await server.ctx.sql.query(
      `insert into consents select gen_random_uuid(), $1, 'age', true, '1', now() from generate_series(1, 2100)`,
      [stranger.id],
    );
    const { data } = await stranger.client.api.send({ url: privacyRoutes.export.path });
    expect(new Set(data.tables.consents.map(({ id }) => id)).size).toBe(2_102);
    expect(data.tables.consents).toHaveLength(2_102);
  });
});

describe('backup and deletion', () => {
  const restore = (into, file = backup, erasures = 'none') =>
    into.command('restore', file, '--passphrase-file', passphrase, '--erasures', erasures);
  // Connected devices and running sweeps keep changing these.
  const steady = inventory
    .map(({ name }) => name)
    .filter((name) => !/^(devices|key_packages|calls|sessions|lives|live_processes|live_seats)$/.test(name));
  const rowsOf = ({ ctx }) =>
    Promise.all(steady.map((name) => ctx.sql.query(`select t::text from ${name} t order by 1`)));

  test('is encrypted, and a restore gives back every row and file', async () => {
    await Promise.all([user.flushed(), friend.flushed()]);
    await until(
      async () =>
        (await server.ctx.sql.query(`select from envelopes e join devices d on d.id = device_id and kind = 'device'`))
          .length === 0,
    );
    await writeFile(passphrase, 'correct horse battery\r\n');
    expect((await server.command('backup', backup, '--passphrase-file', passphrase)).out).toMatch(
      /Saved \d+ rows and 2 files/,
    );
    const saved = await rowsOf(server);
    expect(await filesHolding(folder, [MARKER, user.username])).toEqual([]);
    expect((await restore(server)).err).toContain('has accounts');

    const copy = await bootServer();
    const whole = await readFile(backup);
    await writeFile(join(folder, 'short.age'), whole.subarray(0, whole.length - 1_000));
    expect((await restore(copy, join(folder, 'short.age'))).err).toContain('damaged or cut short');
    expect((await restore(copy)).failed).toBe(false);
    expect(await rowsOf(copy)).toEqual(saved);
    expect(await storedFiles(copy)).toEqual(await storedFiles(server));

    await copy.halt();
    await copy.resume();
    expect([await signIn(copy.url), (await copy.command('verify-log')).failed]).toEqual(['allowed', false]);
    await copy.stop();
  });

  test('deletion kills tokens, sockets and links at once, and leaves only the access log', async () => {
    const [token, { url }] = [await user.token(), await user.transfers.link(photo.key)];
    expect(await refusalOf(user.call(privacyRoutes.erase, { password: 'wrong' }))).toBe('WRONG_PASSWORD');
    await user.call(privacyRoutes.erase, { password: PASSWORD });

    expect((await fetch(`${server.url}/api/v1/me`, { headers: { authorization: `Bearer ${token}` } })).status).toBe(
      401,
    );
    expect([(await fetch(url)).ok, await signIn(server.url)]).toEqual([false, 'WRONG_CREDENTIALS']);
    expect(await refusalOf(friend.call(postRoutes.read, { id: post.id }))).toBe('NOT_FOUND');
    await until(() => user.client.auth.state.get().status === 'signedOut');

    // The purge does not depend on the process that took the request.
    await server.halt();
    await server.resume();
    await server.runDueWork();
    await server.runDueWork();
    expect(await tablesHolding(server, [user.id, user.username, MARKER, 'a reason'])).toEqual(['access_log']);
    expect(await storedFiles(server)).toEqual([]);
    expect(await friend.call(postRoutes.read, { id: theirs.id })).toMatchObject({ wiseCount: 0, commentCount: 0 });
    expect(server.logs.join()).not.toMatch(new RegExp(`${MARKER}|${user.username}`));

    const restored = await restoreDevice(friend);
    const [{ peerId }] = restored.messenger.state.get().chats;
    expect(await restored.texts({ id: peerId })).toContain(`${MARKER} <b>chat</b>`);
  });

  test('restoring the older backup deletes the account again, and retention empties what has expired', async () => {
    const copy = await bootServer();
    expect((await restore(copy, backup, ledgerPath(server.ctx.config))).out).toContain('Deleted again: 1 accounts');
    expect(await signIn(copy.url)).toBe('WRONG_CREDENTIALS');
    await copy.runDueWork();
    await copy.travel(30 * DAY);
    expect(await tablesHolding(copy, [user.id, user.username, MARKER])).toEqual(['access_log']);
    expect(await storedFiles(copy)).toEqual([]);

    await copy.travel(200 * DAY);
    expect(
      await copy.ctx.sql.query('select from sessions union all select from notifications union all select from calls'),
    ).toEqual([]);
    await copy.stop();
  });
});
