import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { scratchFolder } from '../support/data-folder';
import { freePort } from '../support/server-process';
import { until } from '../support/until';

/** MediaMTX on loopback, with the settings that operators are given. It is found on PATH, or at MEDIAMTX_PATH. */
export async function startMediaMtx() {
  const [cwd, port] = [await scratchFolder(), await freePort()];
  await writeFile(join(cwd, 'mediamtx.yml'), await readFile(join(import.meta.dirname, '../../../../deploy/mediamtx.yml')));
  const child = spawn(process.env.MEDIAMTX_PATH ?? 'mediamtx', ['mediamtx.yml'], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      PATH: process.env.PATH,
      MTX_WEBRTCADDRESS: `127.0.0.1:${port}`,
      MTX_WEBRTCLOCALUDPADDRESS: `127.0.0.1:${await freePort()}`,
      MTX_WEBRTCADDITIONALHOSTS: '127.0.0.1',
    },
  });
  await once(child, 'spawn');
  process.once('exit', () => child.kill('SIGKILL'));
  const url = `http://127.0.0.1:${port}`;
  await until(() => fetch(url).then(Boolean, () => false));
  return {
    url,
    pid: child.pid as number,
    async stop() {
      if (child.kill('SIGKILL')) await once(child, 'exit');
      await rm(cwd, { recursive: true, force: true });
    },
  };
}
