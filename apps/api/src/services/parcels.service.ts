import { CodedError } from '@kosher/types/errors';
import type { ListChange } from '@kosher/types/keys';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { devices, parcels } from '../db/schema/keys';
import { media } from '../db/schema/media';
import { announceKeyChange, requireDevice } from './devices.service';
import type { Actor } from './gate.service';

type Parcel = ListChange['parcels'][number];

/** A parcel keeps its archive from being deleted, so it may name only a file of the same account. */
async function requireOwnUpload(ctx: Context, userId: string, mediaId: string) {
  const own = and(eq(media.id, mediaId), eq(media.ownerId, userId), eq(media.state, 'ready'));
  if (!(await ctx.db.$count(media, own))) throw new CodedError('MEDIA_GONE');
}

export async function storeParcel(ctx: Context, userId: string, fromDeviceId: string, parcel: Parcel) {
  const owned = await ctx.db.$count(devices, and(eq(devices.id, parcel.deviceId), eq(devices.userId, userId)));
  if (!owned) throw new CodedError('NOT_FOUND');
  if (parcel.mediaId) await requireOwnUpload(ctx, userId, parcel.mediaId);
  const row = { ...parcel, fromDeviceId };
  await ctx.db
    .insert(parcels)
    .values(row)
    .onConflictDoUpdate({ target: [parcels.deviceId, parcels.kind], set: row });
}

export async function sendParcel(ctx: Context, actor: Actor, parcel: Parcel) {
  await storeParcel(ctx, actor.userId, (await requireDevice(ctx, actor)).id, parcel);
  announceKeyChange(ctx, actor.userId);
}

export async function dropArchive(ctx: Context, deviceId: string) {
  await ctx.db.delete(parcels).where(and(eq(parcels.deviceId, deviceId), eq(parcels.kind, 'history')));
}
