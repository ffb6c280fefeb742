import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { paths } from '../../src/paths';

const given = new Set<number>();

/** From below the range that outgoing connections draw on, so that it is still free when its owner restarts. */
export async function freePort(): Promise<number> {
  const port = randomInt(20_000, 30_000);
  if (given.has(port)) return freePort();
  given.add(port);
  const probe = createServer().listen(port, '127.0.0.1');
  if (!(await once(probe, 'listening').catch(() => false))) return freePort();
  await once(probe.close(), 'close');
  return port;
}

/** The built `kosher-social serve` as a child process, on the real clock: for crashes and benchmarks. */
export async function spawnServer(settings: Record<string, string>, wrapper: string[] = []) {
  const [program = '', ...words] = [...wrapper, process.execPath, paths.command, 'serve'];
  const child = spawn(program, words, {
    env: { PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'error', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  void exited.then(() => process.off('exit', killChild));

  const url = await new Promise<string>((resolve, reject) => {
    void exited.then(([status]) => reject(new Error(`The server exited with status ${status}`)));
    createInterface(child.stdout).on('line', (line) => {
      const address = /is at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
      else console.error(line);
    });
  });
  return {
    url,
    pid: child.pid as number,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
