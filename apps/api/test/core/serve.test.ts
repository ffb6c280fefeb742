import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { profileRoutes } from '@kosher/types/profile';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../../src/config';
import { paths } from '../../src/paths';
import { newDataFolder } from '../support/data-folder';
import { newMember } from '../support/members';
import { bootServer } from '../support/server';
import { freePort, spawnServer } from '../support/server-process';

const command = (DATA_DIR, ...words) =>
  promisify(execFile)(process.execPath, [paths.command, ...words], { env: { DATA_DIR, PORT: '0' } });

async function dataFolder() {
  const folder = await newDataFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

test('the built server locks its folder, takes commands, and keeps sessions across a kill', async () => {
  const settings = { DATA_DIR: await dataFolder(), PORT: String(await freePort()) };
  const first = await spawnServer(settings);
  const health = await fetch(`${first.url}/health`);
  expect(await health.json()).toMatchObject({ status: 'ok' });
  expect(Object.fromEntries(health.headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'x-content-type-options': 'nosniff',
    'x-robots-tag': 'noindex, nofollow',
  });
  expect(fs.statSync(join(settings.DATA_DIR, 'secrets.json')).mode & 0o077).toBe(0);
  const member = await newMember(first);

  await expect(command(settings.DATA_DIR, 'serve')).rejects.toMatchObject({
    stderr: expect.stringContaining('Another process is using'),
  });
  await command(settings.DATA_DIR, 'grant-moderator', member.username);

  await first.stop('SIGKILL');
  const second = await spawnServer(settings);
  expect((await member.call(profileRoutes.read, {})).role).toBe('moderator');
  expect(await second.stop()).toBe(0);
});

test('the demo prints working passwords, and refuses a folder that has accounts', async () => {
  const DATA_DIR = await dataFolder();
  const { stdout } = await command(DATA_DIR, 'demo');
  const [, username, password] = /(sample-\w+) +password (\S+) +recovery code \S+/.exec(stdout);

  const server = await bootServer({ DATA_DIR });
  const { client } = await newMember(server);
  await client.auth.signIn({ username, password });
  expect((await client.api.call(profileRoutes.read, {})).displayName).toContain('דוגמה');
  await server.stop();
  await expect(command(DATA_DIR, 'demo')).rejects.toMatchObject({
    stderr: expect.stringContaining('already has accounts'),
  });
});

test('the embedded database syncs each commit, and the OpenAPI file lists the routes', async () => {
  const server = await bootServer();
  await server.ctx.sql.script('create table synced (n int)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 20; n++) await server.ctx.sql.query('insert into synced values ($1)', [n]);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);

  const { paths: described } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(described['/auth/signup'].post.requestBody.content['application/json'].schema.required).toContain(
    'ageDeclared',
  );
  expect(described['/users/{id}'].get.parameters).toMatchObject([{ name: 'id', in: 'path' }]);
  await server.stop();
});

test('a public address needs HTTPS and the details for the privacy notice', () => {
  const details = { CONTROLLER_NAME: 'a', CONTROLLER_CONTACT: 'b', PRIVACY_OFFICER_CONTACT: 'c' };
  expect(() => readConfig({ HOST: '0.0.0.0', ...details })).toThrow(/https/);
  expect(() => readConfig({ PUBLIC_URL: 'http://example.org', ...details })).toThrow(/https/);
  expect(() => readConfig({ PUBLIC_URL: 'https://example.org' })).toThrow(/CONTROLLER_NAME/);
  expect(readConfig({ PUBLIC_URL: 'https://example.org/', ...details }).PUBLIC_URL).toBe('https://example.org');
  expect(() => readConfig({ PORT: 'abc' })).toThrow(/PORT/);
});
