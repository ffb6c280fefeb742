// The standard engines, each on loopback with a folder of its own. `npm run test:cluster` installs them.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { CreateBucketCommand, ListObjectsV2Command, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { scratchFolder } from '../support/data-folder';
import { startPostgres } from '../support/postgres';
import { freePort } from '../support/server-process';
import { until } from '../support/until';

const newSecret = () => randomBytes(24).toString('hex');

function listens(port: number) {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(Boolean, () => false)
    .finally(() => socket.destroy());
}

async function startEngine(program: string, words: string[], port: number, files: Record<string, string> = {}) {
  const cwd = await scratchFolder();
  for (const [name, text] of Object.entries(files)) await writeFile(join(cwd, name), text);

  async function launch() {
    const child = spawn(program, words, { cwd, env: { PATH: process.env.PATH } });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output = (output + text).slice(-4_000)));
    await once(child, 'spawn');
    process.once('exit', () => child.kill('SIGKILL'));
    await until(() => {
      if (child.exitCode !== null) throw new Error(`${program} did not start:\n${output}`);
      return listens(port);
    }, 120_000);
    return child;
  }
  let child = await launch();

  const engine = {
    /** Stops at once, as in a crash. */
    async halt() {
      if (child.kill('SIGKILL')) await once(child, 'exit');
    },
    async resume() {
      child = await launch();
    },
    async stop() {
      await engine.halt();
      await rm(cwd, { recursive: true, force: true });
    },
  };
  return engine;
}

async function startValkey() {
  const port = await freePort();
  const engine = await startEngine('valkey-server', ['--port', `${port}`, '--bind', '127.0.0.1', '--save', ''], port);
  return { ...engine, url: `redis://127.0.0.1:${port}` };
}

export async function startSeaweed() {
  const [Bucket, port, secretKey] = ['media', await freePort(), newSecret()];
  const flags = ['-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'];
  flags.push('-master.volumeSizeLimitMB=64', '-volume.max=32', '-volume.minFreeSpace=100MiB', '-filer.localSocket=filer.sock');
  flags.push('-s3', '-s3.config=s3.json', `-s3.port=${port}`, '-s3.port.iceberg=0', '-s3.localSocket=s3.sock');
  for (const listener of ['master.port', 'volume.port', 'filer.port']) flags.push(`-${listener}=${await freePort()}`);
  for (const part of ['master', 'volume', 'filer', 's3']) flags.push(`-${part}.port.grpc=${await freePort()}`);
  const identities = [{ name: 'api', credentials: [{ accessKey: 'api', secretKey }], actions: ['Admin', 'Read', 'Write', 'List'] }];
  const engine = await startEngine('weed', ['server', ...flags], port, { 's3.json': JSON.stringify({ identities }) });

  const s3 = new S3Client({
    endpoint: `http://127.0.0.1:${port}`,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: 'api', secretAccessKey: secretKey },
  });
  // The port opens before the volume server has joined.
  await until(async () => {
    await s3.send(new CreateBucketCommand({ Bucket })).catch(() => undefined);
    return s3.send(new PutObjectCommand({ Bucket, Key: 'ready', Body: Buffer.alloc(2_000) })).catch(() => false);
  }, 120_000);
  return {
    ...engine,
    url: `http://api:${secretKey}@127.0.0.1:${port}/${Bucket}`,
    keys: async () => (await s3.send(new ListObjectsV2Command({ Bucket }))).Contents?.map(({ Key }) => Key) ?? [],
  };
}

export async function startCoturn() {
  const [port, secret] = [await freePort(), newSecret()];
  const flags = ['-n', '--no-cli', '--no-tls', '--no-dtls', '--realm=test', '--log-file=stdout', '--pidfile=pid', '--userdb=db'];
  flags.push('--listening-ip=127.0.0.1', `--listening-port=${port}`, '--relay-ip=127.0.0.1', '--relay-threads=1');
  flags.push('--allow-loopback-peers', '--allowed-peer-ip=127.0.0.1', '--denied-peer-ip=0.0.0.0-255.255.255.255');
  flags.push('--use-auth-secret', `--static-auth-secret=${secret}`);
  return { ...(await startEngine('turnserver', flags, port)), url: `turn:127.0.0.1:${port}`, secret };
}

type Stoppable = { stop(): Promise<unknown> };
const starting: Promise<Stoppable>[] = [];

/** Notes something for `stopAll`, so that none is left running when another fails to start. */
export function kept<Started extends Stoppable>(start: Promise<Started>) {
  starting.push(start);
  return start;
}

export async function stopAll() {
  for (const start of starting.splice(0).reverse()) await (await start.catch(() => null))?.stop();
}

/** What API processes share: PostgreSQL, Valkey, a secret and a data folder. */
export async function startShared() {
  const folder = scratchFolder().then((path) => ({ path, stop: () => rm(path, { recursive: true, force: true }) }));
  const [{ path }, postgres, valkey] = await Promise.all([kept(folder), kept(startPostgres()), kept(startValkey())]);
  const settings = { DATA_DIR: path, DATABASE_URL: postgres.url, REDIS_URL: valkey.url, SERVER_SECRET: newSecret() };
  return { postgres, valkey, settings };
}
