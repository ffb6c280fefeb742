import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { API_PREFIX } from '@kosher/types/contract';
import { CodedError } from '@kosher/types/errors';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { media, type MediaRow } from '../../db/schema/media';
import { sessions } from '../../db/schema/sessions';
import { users } from '../../db/schema/users';
import { makePass, readPass } from '../../lib/media-pass';
import { mediaStoreOf, thumbnailName, type ByteRange } from '../../lib/media-store';
import type { Actor } from '../gate.service';
import { holdersOf } from './claims.service';
import { itemOf } from './uploads.service';

async function readyFile(ctx: Context, key: string): Promise<MediaRow> {
  const [row] = await ctx.db
    .select({ file: media })
    .from(media)
    .leftJoin(users, eq(users.id, media.ownerId))
    .where(and(eq(media.id, key), eq(media.state, 'ready'), isNull(users.deletedAt)));
  if (!row) throw new CodedError('MEDIA_GONE');
  return row.file;
}

async function mayRead(ctx: Context, viewer: Actor, file: MediaRow): Promise<boolean> {
  if (file.ownerId === viewer.userId) return true;
  for (const holder of await holdersOf(ctx, file.scope)) if (await holder.mayRead(ctx, viewer, file.id)) return true;
  return false;
}

export const hasThumbnail = ({ kind, scope }: MediaRow) => kind === 'image' && scope !== 'chat';

/** A file that the viewer may not read is answered like one that does not exist. */
export async function linkTo(ctx: Context, viewer: Actor, key: string) {
  const file = await readyFile(ctx, key);
  if (!(await mayRead(ctx, viewer, file))) throw new CodedError('MEDIA_GONE');
  const { pass, expiresAt } = makePass(ctx, file.id, viewer.sessionId);
  const url = `${API_PREFIX}/media/${file.id}/content?pass=${pass}`;
  const thumbnailUrl = hasThumbnail(file) ? `${url}&size=small` : null;
  return { ...itemOf(file), url, thumbnailUrl, digest: file.digest, expiresAt };
}

/** A pass dies with the session that asked for it, and with either account. */
export async function fileBehind(ctx: Context, key: string, pass: string): Promise<MediaRow> {
  const sessionId = readPass(ctx, key, pass);
  const [reader] = sessionId
    ? await ctx.db
        .select({ id: users.id })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(and(eq(sessions.id, sessionId), isNull(users.deletedAt)))
    : [];
  if (!reader) throw new CodedError('FORBIDDEN', undefined, 'This link has expired. Ask for a new one.');
  return readyFile(ctx, key);
}

export const readStored = (ctx: Context, name: string, range?: ByteRange): Promise<Readable> =>
  mediaStoreOf(ctx)
    .read(name, range)
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new CodedError('MEDIA_GONE') : error;
    });

export const readThumbnail = async (ctx: Context, key: string) => buffer(await readStored(ctx, thumbnailName(key)));
