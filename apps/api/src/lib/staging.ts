import { mkdirSync } from 'node:fs';
import { readdir, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { CodedError } from '@kosher/types/errors';
import { MEGABYTE } from '@kosher/types/media-limits';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { DAY } from './clock';
import { resource } from './resources';

// Uploads stop before the disk is full, so that the database can still take text.
const RESERVE_BYTES = 64 * MEGABYTE;

/** Where uploads gather and are checked, before they go to the store. */
export const stagingFolder = resource((ctx) => {
  const folder = join(ctx.config.DATA_DIR, 'uploads');
  mkdirSync(folder, { recursive: true });
  return folder;
});

export const stagedPath = (ctx: Context, key: string) => join(stagingFolder(ctx), key);

export const stagedSize = (ctx: Context, key: string) =>
  stat(stagedPath(ctx, key)).then(
    ({ size }) => size,
    () => 0,
  );

/** For a file that lives no longer than one request. */
export const scratchName = (ctx: Context) => `scratch.${ctx.clock.now().getTime()}.${randomUUID()}`;

/** Deletes the scratch files that a crash left behind. */
export async function clearScratch(ctx: Context): Promise<void> {
  for (const name of await readdir(stagingFolder(ctx))) {
    const [prefix, madeAt] = name.split('.');
    const stale = prefix === 'scratch' && Number(madeAt) < ctx.clock.now().getTime() - DAY;
    if (stale) await rm(stagedPath(ctx, name), { force: true });
  }
}

export async function checkRoomFor(ctx: Context, size: number): Promise<void> {
  const { bavail, bsize } = await statfs(stagingFolder(ctx));
  if (bavail * bsize < size + RESERVE_BYTES) throw new CodedError('SERVER_DISK_FULL');
}

export const isDiskFull = (error: unknown) =>
  error instanceof Error &&
  ('code' in error ? /^(ENOSPC|EDQUOT)$/.test(String(error.code)) : /No space left/.test(error.message));

export function nameFullDisk(error: unknown): never {
  throw isDiskFull(error) ? new CodedError('SERVER_DISK_FULL') : error;
}
