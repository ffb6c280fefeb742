import { hkdfSync, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import type { Config } from '../config';

/** A 32-byte key that serves one purpose alone. */
export type SecretFor = (purpose: string) => Buffer;

const secretsFile = z.object({ version: z.literal(1), master: z.string() });

const secretsPath = (config: Config) => join(config.DATA_DIR, 'secrets.json');

export const saveMasterSecret = (config: Config, master: string, path = secretsPath(config)) =>
  writeFile(path, JSON.stringify({ version: 1, master }), { mode: 0o600, flush: true });

export async function masterSecret(config: Config): Promise<string> {
  if (config.SERVER_SECRET) return config.SERVER_SECRET;
  const path = secretsPath(config);
  if (!existsSync(path)) {
    const draft = `${path}.${process.pid}`;
    await saveMasterSecret(config, randomBytes(32).toString('base64url'), draft);
    // A link never replaces a file, so processes that start together agree on the first one's secret.
    await link(draft, path).catch(() => undefined);
    await rm(draft);
  }
  return secretsFile.parse(JSON.parse(await readFile(path, 'utf8'))).master;
}

export async function loadSecrets(config: Config): Promise<SecretFor> {
  const master = await masterSecret(config);
  const derived = new Map<string, Buffer>();
  return (purpose) => {
    const key = derived.get(purpose) ?? Buffer.from(hkdfSync('sha256', master, '', purpose, 32));
    derived.set(purpose, key);
    return key;
  };
}
