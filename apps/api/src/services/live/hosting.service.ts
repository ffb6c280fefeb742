import { CodedError } from '@kosher/types/errors';
import type { Restriction } from '@kosher/types/live';
import { liveStale, type Controls } from '@kosher/types/live-room';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { Context } from '../../context';
import type { PageRequest } from '../../db/paging';
import { liveComments, liveRestrictions, lives, liveSeats } from '../../db/schema/live';
import { users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import { userRoom } from '../../lib/broadcaster';
import { listPeople } from '../people.service';
import { lockAsHost, mustBeRunning, refusalWithoutSeat, type Socket } from './access';
import { eraseComments, reviseComments, shownComment } from './comments.service';
import { evict } from './seats.service';

/** Only the socket that holds the host's seat keeps the broadcast alive. */
export async function pulse(ctx: Context, userId: string, socket: Socket, liveId: string): Promise<void> {
  const hosted = ctx.db
    .select({ id: liveSeats.liveId })
    .from(liveSeats)
    .where(and(eq(liveSeats.connectionId, socket.id), eq(liveSeats.liveId, liveId), eq(liveSeats.role, 'host')));
  const seen = await ctx.db
    .update(lives)
    .set({ hostSeenAt: ctx.clock.now(), hostAway: false })
    .where(inArray(lives.id, hosted))
    .returning({ id: lives.id });
  if (seen.length === 0) throw await refusalWithoutSeat(ctx, userId, liveId);
}

export const control = (ctx: Context, hostId: string, liveId: string, changes: Partial<Controls>) =>
  transact(ctx, async (tx) => {
    mustBeRunning(await lockAsHost(tx, hostId, liveId));
    // Revising it sends it again, to those who joined after it had scrolled away.
    if (changes.pinnedId && (await reviseComments(tx, liveId, shownComment(liveId, changes.pinnedId))).length === 0) {
      throw new CodedError('NOT_FOUND');
    }
    await tx.db
      .update(lives)
      .set({ ...changes, hostSeenAt: tx.clock.now() })
      .where(eq(lives.id, liveId));
  });

/** Lasts for this broadcast. A ban also takes away what the viewer wrote in it. */
export const restrict = (ctx: Context, hostId: string, liveId: string, userId: string, restriction: Restriction | null) =>
  transact(ctx, async (tx) => {
    mustBeRunning(await lockAsHost(tx, hostId, liveId));
    if (userId === hostId) throw new CodedError('NOT_YOURSELF');
    await tx.db
      .delete(liveRestrictions)
      .where(and(eq(liveRestrictions.liveId, liveId), eq(liveRestrictions.userId, userId)));
    if (restriction) await tx.db.insert(liveRestrictions).values({ liveId, userId, restriction });
    if (restriction !== 'banned') return tx.broadcaster.emit(userRoom(userId), liveStale, { id: liveId });
    await evict(tx, and(eq(liveSeats.liveId, liveId), eq(liveSeats.userId, userId), eq(liveSeats.role, 'viewer')));
    await eraseComments(tx, liveId, eq(liveComments.authorId, userId));
  });

export async function listAudience(ctx: Context, hostId: string, liveId: string, request: PageRequest) {
  if ((await ctx.db.$count(lives, and(eq(lives.id, liveId), eq(lives.hostId, hostId)))) === 0) {
    throw new CodedError('NOT_FOUND');
  }
  const seated = () =>
    ctx.db
      .selectDistinct({ userId: liveSeats.userId })
      .from(liveSeats)
      .where(and(eq(liveSeats.liveId, liveId), eq(liveSeats.role, 'viewer')));
  const ofThisLive = eq(liveRestrictions.liveId, liveId);
  const restricted = ctx.db.select({ userId: liveRestrictions.userId }).from(liveRestrictions).where(ofThisLive);
  const page = await listPeople(ctx, or(inArray(users.id, seated()), inArray(users.id, restricted)), request);

  const watching = new Set((await seated()).map(({ userId }) => userId));
  const restrictions = await ctx.db.select().from(liveRestrictions).where(ofThisLive);
  const items = page.items.map((person) => ({
    ...person,
    watching: watching.has(person.id),
    restriction: restrictions.find(({ userId }) => userId === person.id)?.restriction ?? null,
  }));
  return { ...page, items };
}
