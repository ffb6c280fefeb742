import { rm } from 'node:fs/promises';
import { openProduct } from '../../src/areas';
import { runCommand } from '../../src/cli/program';
import { readConfig } from '../../src/config';
import { startServer } from '../../src/server';
import { TestClock } from './clock';
import { newDataFolder } from './data-folder';

/** The real server in this process, on a free port and a fresh data folder. `settings` are environment variables. */
export async function bootServer(settings: Record<string, string> = {}, clock = new TestClock()) {
  const dataDir = settings.DATA_DIR ?? (await newDataFolder());
  const logs: string[] = [];
  const logTo = {
    write(line: string) {
      logs.push(line);
      if (JSON.parse(line).level >= 50) console.error(line);
    },
  };

  async function launch(PORT: string) {
    const product = await openProduct(readConfig({ DATA_DIR: dataDir, ...settings, PORT }), { clock, logTo });
    return { product, running: await startServer(product, { cron: false }) };
  }
  let current = await launch(settings.PORT ?? '0');
  let up = true;
  const { url } = current.running;

  const server = {
    url,
    dataDir,
    clock,
    logs,
    get ctx() {
      return current.product.ctx;
    },
    runDueWork: () => current.running.runDueWork(),
    /** Moves the clock to a time, or on by some milliseconds, and runs every sweep and job. */
    async travel(to: string | Date | number) {
      if (typeof to === 'number') clock.advance(to);
      else clock.set(to);
      await server.runDueWork();
    },
    /** Runs an operator's command against this server. */
    async command(...words: string[]) {
      const result = { out: '', err: '', failed: false };
      await runCommand(words, {
        cwd: process.cwd(),
        interactive: false,
        print: (line) => void (result.out += `${line}\n`),
        report: (text) => void (result.err += text),
        fail: () => void (result.failed = true),
        config: () => server.ctx.config,
        withContext: (work) => work(server.ctx),
      });
      return result;
    },
    /** Goes down, keeping its data. */
    async halt() {
      if (!up) return;
      up = false;
      await current.running.stop();
      await current.product.close();
    },
    /** Comes back on the same port. */
    async resume() {
      current = await launch(new URL(url).port);
      up = true;
    },
    async stop() {
      await server.halt();
      if (!settings.DATA_DIR) await rm(dataDir, { recursive: true, force: true });
    },
  };
  return server;
}

export type TestServer = Awaited<ReturnType<typeof bootServer>>;
