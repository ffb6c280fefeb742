import { everyDevice } from '@kosher/crypto/device-list';
import { sessionClaim, signatureHolds } from '@kosher/crypto/signing';
import { CodedError } from '@kosher/types/errors';
import { keysChanged } from '@kosher/types/keys';
import { and, asc, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { devices, freshStarts, identities, keyPackages, orphanKeys, parcels } from '../db/schema/keys';
import { transact } from '../db/transact';
import { userRoom } from '../lib/broadcaster';
import { Topic } from '../lib/events';
import type { Actor } from './gate.service';

/** The vault was turned off, so its envelopes must go. */
export const vaultEmptied = new Topic<{ deviceId: string }>();

export const announceKeyChange = (ctx: Context, userId: string) =>
  ctx.broadcaster.emit(userRoom(userId), keysChanged, {});

/** The listed device that the caller's session is bound to. */
export async function requireDevice(ctx: Context, { sessionId }: Actor): Promise<{ id: string }> {
  const [device] = await ctx.db.select({ id: devices.id }).from(devices).where(eq(devices.sessionId, sessionId));
  if (!device) throw new CodedError('DEVICE_NOT_LISTED');
  return device;
}

export async function historyOf(ctx: Context, userId: string) {
  const [identity] = await ctx.db.select().from(identities).where(eq(identities.userId, userId));
  return identity?.history ?? null;
}

export const devicesOf = (ctx: Context, userId: string) =>
  ctx.db
    .select({
      id: devices.id,
      name: devices.name,
      sessionId: devices.sessionId,
      createdAt: devices.createdAt,
      lastSeenAt: devices.lastSeenAt,
    })
    .from(devices)
    .where(and(eq(devices.userId, userId), eq(devices.kind, 'device')))
    .orderBy(asc(devices.createdAt));

export const parcelsFor = (ctx: Context, deviceId: string) =>
  ctx.db.select().from(parcels).where(eq(parcels.deviceId, deviceId));

export async function readKeyStatus(ctx: Context, { userId, sessionId }: Actor) {
  const [own] = await ctx.db
    .update(devices)
    .set({ lastSeenAt: ctx.clock.now() })
    .where(eq(devices.sessionId, sessionId))
    .returning({ id: devices.id });
  const [freshStart] = await ctx.db.select().from(freshStarts).where(eq(freshStarts.userId, userId));
  return {
    sessionId,
    deviceId: own?.id ?? null,
    packagesLeft: own ? await ctx.db.$count(keyPackages, eq(keyPackages.deviceId, own.id)) : 0,
    parcels: own ? await parcelsFor(ctx, own.id) : [],
    devices: (await devicesOf(ctx, userId)).map((device) => ({ ...device, signedIn: device.sessionId !== null })),
    listVersion: (await historyOf(ctx, userId))?.list.version ?? 0,
    freshStart: freshStart ? { readyAt: freshStart.readyAt, mine: freshStart.sessionId === sessionId } : null,
  };
}

/** A browser that lost its keys may still hold the session of the device that it was. */
export const freeSession = (ctx: Context, sessionId: string) =>
  ctx.db.update(devices).set({ sessionId: null }).where(eq(devices.sessionId, sessionId));

export async function bindSession(ctx: Context, { userId, sessionId }: Actor, deviceId: string, signature: string) {
  const own = and(eq(devices.id, deviceId), eq(devices.userId, userId), eq(devices.kind, 'device'));
  const [device] = await ctx.db.select({ key: devices.key }).from(devices).where(own);
  if (!device) throw new CodedError('NOT_FOUND');
  if (!signatureHolds(device.key, sessionClaim(deviceId, sessionId), signature)) throw new CodedError('FORBIDDEN');
  await transact(ctx, async (tx) => {
    await freeSession(tx, sessionId);
    await tx.db.update(devices).set({ sessionId }).where(own);
  });
}

/** Keeps a closed account's device keys under no name, and deletes the rest of its devices. */
export async function orphanDevices(ctx: Context, { userId }: { userId: string }) {
  const history = await historyOf(ctx, userId);
  if (!history) return;
  const keys = [...everyDevice(history.list), ...history.former].map(({ id, key }) => ({ id, key }));
  await ctx.db.insert(orphanKeys).values(keys).onConflictDoNothing();
  await ctx.db.delete(devices).where(eq(devices.userId, userId));
}

export async function readOrphanKey(ctx: Context, deviceId: string) {
  const [orphan] = await ctx.db.select().from(orphanKeys).where(eq(orphanKeys.id, deviceId));
  if (!orphan) throw new CodedError('NOT_FOUND');
  return orphan;
}
