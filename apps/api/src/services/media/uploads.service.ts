import { randomUUID } from 'node:crypto';
import { copyFile, rename, rm, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { plainSizeOf } from '@kosher/crypto/attachment';
import { CodedError } from '@kosher/types/errors';
import type { MediaItem, UploadFields } from '@kosher/types/media';
import { checkSize, MEGABYTE } from '@kosher/types/media-limits';
import { and, eq, ne, sum } from 'drizzle-orm';
import type { Context } from '../../context';
import { media, type MediaRow } from '../../db/schema/media';
import { users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import { mediaStoreOf } from '../../lib/media-store';
import { resource } from '../../lib/resources';
import { checkRoomFor, nameFullDisk, stagedPath, stagedSize } from '../../lib/staging';
import { admit, type Actor } from '../gate.service';
import { describeMedia, releaseMedia } from './claims.service';
import { takeInPlain, type Findings } from './intake.service';
import { eraseMedia } from './upkeep.service';

export const itemOf = ({ id, kind, type, name, size, width, height, durationSec }: MediaRow): MediaItem => ({
  key: id,
  ...{ kind, type, name, size, width, height, durationSec },
});

export async function usageOf(ctx: Context, userId: string) {
  const [row] = await ctx.db
    .select({ used: sum(media.size) })
    .from(media)
    .where(and(eq(media.ownerId, userId), ne(media.state, 'doomed'), ne(media.scope, 'library')));
  return { used: Number(row?.used ?? 0), quota: ctx.config.STORAGE_QUOTA_MB * MEGABYTE };
}

export async function ownUpload(ctx: Context, userId: string, key: string): Promise<MediaRow> {
  const [row] = await ctx.db
    .select()
    .from(media)
    .where(and(eq(media.id, key), eq(media.ownerId, userId), ne(media.state, 'doomed')));
  if (!row) throw new CodedError('MEDIA_NOT_UPLOADED');
  return row;
}

/** The library has no owner and no quota. */
async function reserve(ctx: Context, ownerId: string | null, fields: UploadFields, size: number): Promise<MediaRow> {
  const { key: id = randomUUID(), scope, name = '' } = fields;
  if (scope === 'chat' && !fields.kind) throw new CodedError('INVALID_INPUT', { fields: { kind: 'REQUIRED' } });
  // Until its bytes can be read, a plain file is held to the largest limit.
  const kind = (scope === 'chat' && fields.kind) || 'video';
  checkSize(kind, scope === 'chat' ? plainSizeOf(size) : size, scope);

  return transact(ctx, async (tx) => {
    // The lock makes one account's uploads count against its quota one at a time.
    if (ownerId) await tx.db.select({ id: users.id }).from(users).where(eq(users.id, ownerId)).for('no key update');
    const [begun] = await tx.db.select().from(media).where(eq(media.id, id));
    if (begun) {
      const same =
        begun.ownerId === ownerId && begun.scope === scope && (begun.state === 'ready' || begun.size === size);
      if (!same) throw new CodedError('CONFLICT');
      if (begun.state === 'doomed') throw new CodedError('UPLOAD_INTERRUPTED');
      return begun;
    }
    await checkRoomFor(tx, size);
    const usage = ownerId && scope !== 'library' ? await usageOf(tx, ownerId) : null;
    if (usage && usage.used + size > usage.quota) {
      const limitMb = tx.config.STORAGE_QUOTA_MB;
      throw new CodedError('STORAGE_QUOTA_REACHED', { limitMb }, `This account has used its ${limitMb} MB of storage.`);
    }
    const [row] = await tx.db
      .insert(media)
      .values({
        id,
        ownerId,
        scope,
        kind,
        size,
        name: scope === 'chat' ? '' : name,
        state: 'uploading',
        createdAt: tx.clock.now(),
      })
      .returning();
    return row as MediaRow;
  });
}

/** Makes room for an upload, or finds the one that was begun under the same key. */
export async function beginUpload(ctx: Context, actor: Actor, fields: UploadFields, size: number): Promise<MediaRow> {
  if (fields.scope === 'library') await admit(ctx, 'library upload', { access: 'staff' }, actor);
  return reserve(ctx, actor.userId, fields, size);
}

async function takeIn(ctx: Context, row: MediaRow): Promise<MediaItem> {
  const path = stagedPath(ctx, row.id);
  if ((await stagedSize(ctx, row.id)) !== row.size) throw new CodedError('UPLOAD_INTERRUPTED');
  const stillUploading = and(eq(media.id, row.id), eq(media.state, 'uploading'));
  let findings: Findings = { size: row.size };
  try {
    if (row.scope === 'chat') await mediaStoreOf(ctx).put(row.id, path);
    else findings = await takeInPlain(ctx, row, path);
  } catch (error) {
    if (error instanceof CodedError && !error.temporary) {
      const [refused] = await ctx.db.update(media).set({ state: 'doomed' }).where(stillUploading).returning();
      if (refused) await eraseMedia(ctx, row.id);
    }
    nameFullDisk(error);
  }
  await ctx.db
    .update(media)
    .set({ ...findings, state: 'ready' })
    .where(stillUploading);
  await rm(path, { force: true });
  const stored = (await describeMedia(ctx, [row.id])).get(row.id);
  if (stored) return stored;
  // It was abandoned, or its account closed, while it was being stored.
  await eraseMedia(ctx, row.id);
  throw new CodedError('MEDIA_GONE');
}

const finishing = resource(() => new Map<string, Promise<MediaItem>>());

/** A retry that comes while the first call still runs waits for that one. */
export function finishUpload(ctx: Context, ownerId: string, key: string): Promise<MediaItem> {
  const [running, name] = [finishing(ctx), `${ownerId}/${key}`];
  const finished =
    running.get(name) ??
    ownUpload(ctx, ownerId, key)
      .then((row) => (row.state === 'ready' ? itemOf(row) : takeIn(ctx, row)))
      .finally(() => running.delete(name));
  running.set(name, finished);
  return finished;
}

/** A file that arrived in one request. */
export async function acceptWhole(ctx: Context, actor: Actor, fields: UploadFields, path: string): Promise<MediaItem> {
  const row = await beginUpload(ctx, actor, fields, (await stat(path)).size);
  if (row.state === 'uploading') await rename(path, stagedPath(ctx, row.id));
  return finishUpload(ctx, actor.userId, row.id);
}

/** For the operator's commands: takes a copy of a local file through the same checks. The library has no owner. */
export async function importFile(ctx: Context, path: string, ownerId: string | null = null): Promise<MediaItem> {
  const fields: UploadFields = { scope: ownerId ? 'public' : 'library', name: basename(path) };
  const row = await reserve(ctx, ownerId, fields, (await stat(path)).size);
  await copyFile(path, stagedPath(ctx, row.id)).catch(nameFullDisk);
  return takeIn(ctx, row);
}

export async function abandonUpload(ctx: Context, userId: string, key: string): Promise<void> {
  await ownUpload(ctx, userId, key);
  await releaseMedia(ctx, [key]);
}

/** The full length of an upload that still takes bytes. */
export async function unfinishedSize(ctx: Context, key: string): Promise<number> {
  const [row] = await ctx.db
    .select({ size: media.size })
    .from(media)
    .where(and(eq(media.id, key), eq(media.state, 'uploading')));
  if (!row) throw new CodedError('UPLOAD_INTERRUPTED');
  return row.size;
}
