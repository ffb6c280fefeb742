import { CodedError } from '@kosher/types/errors';
import { keysChanged, PACKAGE_STOCK } from '@kosher/types/keys';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { devices, keyPackages } from '../db/schema/keys';
import { sessionRoom } from '../lib/broadcaster';
import { requireDevice } from './devices.service';
import type { Actor } from './gate.service';

const MOST_STOCKED = 4 * PACKAGE_STOCK;
/** Past this a caller gets the last-resort package, so that one account cannot drain another's stock. */
const ONE_TIME_CLAIMS = { name: 'one-time key packages', points: 8, seconds: 3600 };

export async function stockPackages(ctx: Context, actor: Actor, packages: { id: string; published: string }[]) {
  const { id: deviceId } = await requireDevice(ctx, actor);
  const stocked = await ctx.db.$count(keyPackages, eq(keyPackages.deviceId, deviceId));
  if (stocked + packages.length > MOST_STOCKED) {
    throw new CodedError('CONFLICT', undefined, `A device stocks at most ${MOST_STOCKED} key packages.`);
  }
  await ctx.db
    .insert(keyPackages)
    .values(packages.map((entry) => ({ ...entry, deviceId })))
    .onConflictDoNothing();
}

/** A block changes nothing here, since the blocked person must not learn of it. */
export async function claimPackage(ctx: Context, actor: Actor, deviceId: string, lastResort: boolean) {
  const [device] = await ctx.db
    .select({ published: devices.lastResort, sessionId: devices.sessionId })
    .from(devices)
    .where(eq(devices.id, deviceId));
  if (!device) throw new CodedError('NOT_FOUND');
  if (lastResort) return device;
  const withinShare = await ctx.limiter.spend(ONE_TIME_CLAIMS, `${actor.userId} ${deviceId}`).then(
    () => true,
    () => false,
  );
  if (!withinShare) return device;

  const ofDevice = eq(keyPackages.deviceId, deviceId);
  const next = ctx.db.select({ id: keyPackages.id }).from(keyPackages).where(ofDevice).limit(1);
  const [taken] = await ctx.db
    .delete(keyPackages)
    .where(and(ofDevice, eq(keyPackages.id, next.for('update', { skipLocked: true }))))
    .returning();
  if (device.sessionId && (await ctx.db.$count(keyPackages, ofDevice)) < PACKAGE_STOCK / 2) {
    ctx.broadcaster.emit(sessionRoom(device.sessionId), keysChanged, {});
  }
  return taken ?? device;
}
