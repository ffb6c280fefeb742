// The embedded database admits one process. While the server is that process, commands run inside it.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import type { Context } from '../context';
import { runCommand } from './program';
import type { Terminal } from './terminal';

const HOST = '127.0.0.1';
const addressFile = (dataDir: string) => join(dataDir, 'operator.json');
const address = z.object({ port: z.number(), path: z.string() });
const order = z.object({ words: z.array(z.string()), cwd: z.string(), interactive: z.boolean() });
const output = z.tuple([z.enum(['print', 'report', 'fail']), z.string()]);

async function obey(ctx: Context, incoming: IncomingMessage, response: ServerResponse) {
  const send = (...line: z.infer<typeof output>) => void response.write(`${JSON.stringify(line)}\n`);
  try {
    const { words, ...place } = order.parse(await json(incoming));
    await runCommand(words, {
      ...place,
      print: (line) => send('print', line),
      report: (text) => send('report', text),
      fail: () => send('fail', ''),
      config: () => ctx.config,
      withContext: (work) => work(ctx),
    });
  } catch (error) {
    send('report', `${String(error)}\n`);
    send('fail', '');
  }
  response.end();
}

/** Listens on loopback, at a secret path that only those who can read the data folder learn. Returns its stop. */
export async function takeOperatorCommands(ctx: Context) {
  const path = `/${randomBytes(32).toString('hex')}`;
  const server = createServer((incoming, response) => {
    if (incoming.url === path) void obey(ctx, incoming, response);
    else response.writeHead(404).end();
  });
  await once(server.listen(0, HOST), 'listening');
  const file = addressFile(ctx.config.DATA_DIR);
  await writeFile(file, JSON.stringify({ port: (server.address() as AddressInfo).port, path }), { mode: 0o600 });
  return async () => {
    await rm(file, { force: true });
    await once(server.close(), 'close');
  };
}

/** False if no server answers: then another command holds the folder. */
export async function runInServer(words: string[], terminal: Terminal): Promise<boolean> {
  let response: IncomingMessage;
  try {
    const target = address.parse(JSON.parse(await readFile(addressFile(terminal.config().DATA_DIR), 'utf8')));
    const sent = request({ ...target, host: HOST, method: 'POST', agent: false });
    sent.end(JSON.stringify({ words, cwd: terminal.cwd, interactive: terminal.interactive }));
    [response] = (await once(sent, 'response')) as [IncomingMessage];
  } catch {
    return false;
  }
  for await (const line of createInterface(response)) {
    const [kind, text] = output.parse(JSON.parse(line));
    terminal[kind](text);
  }
  return true;
}
