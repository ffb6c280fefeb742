import { liveStale } from '@kosher/types/live-room';
import { and, eq, inArray, lt, notInArray, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { liveProcesses, lives, liveSeats, liveStreams } from '../../db/schema/live';
import { transact } from '../../db/transact';
import { fromNow, SECOND } from '../../lib/clock';
import { audience } from './audience';
import type { Socket } from './access';
import { cutStreams } from './streams.service';

const PROCESS_LEASE_MS = 20 * SECOND;

/** Takes sockets out of a broadcast: no more frames, no more picture, and nothing that they send counts. */
export async function unseat(ctx: Context, which: SQL | undefined) {
  const seats = await ctx.db.delete(liveSeats).where(which).returning();
  if (seats.length === 0) return seats;
  const seatIds = seats.map(({ id }) => id);
  await cutStreams(ctx, inArray(liveStreams.seatId, seatIds));
  for (const { connectionId, room } of seats) ctx.broadcaster.leave(connectionId, room);
  return seats;
}

/** Also tells them to join again, and the refusal that they then get says why. */
export async function evict(ctx: Context, which: SQL | undefined): Promise<void> {
  for (const { connectionId, liveId } of await unseat(ctx, which)) {
    ctx.broadcaster.emit(connectionId, liveStale, { id: liveId });
  }
}

/** Leaves one seat, or all that the socket has. A host's 60 seconds run from here. */
export const leave = (ctx: Context, socket: Socket, seatId?: string) =>
  transact(ctx, async (tx) => {
    const own = and(eq(liveSeats.connectionId, socket.id), seatId ? eq(liveSeats.id, seatId) : undefined);
    // The broadcast's row is locked before any seat, as everywhere.
    const hosted = tx.db
      .select({ id: liveSeats.liveId })
      .from(liveSeats)
      .where(and(own, eq(liveSeats.role, 'host')));
    await tx.db.update(lives).set({ hostAway: true, hostSeenAt: tx.clock.now() }).where(inArray(lives.id, hosted));
    await unseat(tx, own);
  });

export async function renewLease(ctx: Context): Promise<void> {
  const seen = { seenAt: ctx.clock.now() };
  await ctx.db
    .insert(liveProcesses)
    .values({ id: audience(ctx).processId, ...seen })
    .onConflictDoUpdate({ target: liveProcesses.id, set: seen });
}

/** A process that crashed never reported its sockets gone. */
export async function clearLapsedSeats(ctx: Context): Promise<void> {
  if (!audience(ctx).empty) await renewLease(ctx);
  await ctx.db.delete(liveProcesses).where(lt(liveProcesses.seenAt, fromNow(ctx.clock, -PROCESS_LEASE_MS)));
  const running = ctx.db.select({ id: liveProcesses.id }).from(liveProcesses);
  await evict(ctx, notInArray(liveSeats.processId, running));
}
