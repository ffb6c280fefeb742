import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { scratchFolder } from './data-folder';
import { freePort } from './server-process';
import { until } from './until';

const DEBIAN = '/usr/lib/postgresql';
const program = (name: string) =>
  existsSync(DEBIAN) ? join(DEBIAN, readdirSync(DEBIAN).sort().at(-1) ?? '', 'bin', name) : name;

// PostgreSQL refuses to run as root.
const NOBODY = 65_534;
const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;

/** A PostgreSQL of our own on loopback, with fsync on. */
export async function startPostgres(options: string[] = []) {
  const cwd = await scratchFolder();
  if (owner) chownSync(cwd, owner.uid, owner.gid);
  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  execFileSync(program('initdb'), '-U postgres -A trust -E UTF8 --locale C.UTF-8 --no-sync -D data'.split(' '), {
    cwd,
    ...owner,
  });

  async function launch() {
    const flags = [`port=${port}`, 'listen_addresses=127.0.0.1', 'unix_socket_directories=', ...options];
    const child = spawn(program('postgres'), ['-D', 'data', ...flags.flatMap((flag) => ['-c', flag])], {
      cwd,
      stdio: 'ignore',
      ...owner,
    });
    process.once('exit', () => child.kill('SIGQUIT'));
    await until(async () => {
      const client = new pg.Client(url);
      return client.connect().then(
        () => client.end().then(() => true),
        () => false,
      );
    });
    return child;
  }
  let child = await launch();

  const postgres = {
    url,
    get pid() {
      return child.pid as number;
    },
    /** Stops at once, as in a crash. */
    async halt() {
      if (child.kill('SIGQUIT')) await once(child, 'exit');
    },
    async resume() {
      child = await launch();
    },
    async stop() {
      await postgres.halt();
      await rm(cwd, { recursive: true, force: true });
    },
  };
  return postgres;
}
