import { CodedError } from '@kosher/types/errors';
import type { SeatRole } from '@kosher/types/live-room';
import { and, eq, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { liveRestrictions, lives, liveSeats } from '../../db/schema/live';
import { personColumns, users } from '../../db/schema/users';
import { areFriends, userIsResting } from '../visibility';

export type LiveRow = typeof lives.$inferSelect;

/** The socket that an event came on. */
export interface Socket {
  readonly id: string;
  readonly connected: boolean;
  readonly rooms: ReadonlySet<string>;
  join(room: string): unknown;
  leave(room: string): unknown;
}

// Spelled out, because Drizzle leaves table names off the columns of a select that has no join.
export const viewerCount = sql<number>`(select count(distinct seat.user_id)::int from live_seats seat
  where seat.live_id = lives.id and seat.role = 'viewer')`;

export const stageColumns = {
  camera: lives.camera,
  microphone: lives.microphone,
  commentsOn: lives.commentsOn,
  slowSeconds: lives.slowSeconds,
  pinnedId: lives.pinnedId,
  feedId: lives.feedId,
  hostAway: lives.hostAway,
  underReview: lives.underReview,
  moderatorPresent: sql<boolean>`exists (select from live_seats seat
    where seat.live_id = lives.id and seat.role = 'moderator')`,
};

const { id, title, description, status, scheduledFor, startedAt, heartCount, summary } = lives;
export const sessionColumns = {
  ...{ id, title, description, status, scheduledFor, startedAt, heartCount, summary, viewerCount },
  host: personColumns,
};

export const selectSessions = (ctx: Context, condition: SQL | undefined) =>
  ctx.db.select(sessionColumns).from(lives).innerJoin(users, eq(users.id, lives.hostId)).where(condition);

/** For a query that joins the host's `users` row. */
export const visibleTo = (ctx: Context, userId: string) =>
  or(eq(lives.hostId, userId), and(areFriends(lives.hostId, userId), isNull(users.deletedAt), not(userIsResting(ctx))));

/** To anyone but the host and their friends, a broadcast looks like one that does not exist. */
export async function readLive(ctx: Context, userId: string, liveId: string) {
  const [live] = await selectSessions(ctx, and(eq(lives.id, liveId), visibleTo(ctx, userId)));
  if (!live) throw new CodedError('NOT_FOUND');
  return live;
}

/** Taken first in every transaction that changes a broadcast's seats, comments or hearts, so that they take turns. */
export async function lockLive(tx: Context, liveId: string): Promise<LiveRow> {
  const [live] = await tx.db.select().from(lives).where(eq(lives.id, liveId)).for('no key update');
  if (!live) throw new CodedError('NOT_FOUND');
  return live;
}

export async function lockAsHost(tx: Context, userId: string, liveId: string): Promise<LiveRow> {
  const live = await lockLive(tx, liveId);
  if (live.hostId !== userId) throw new CodedError('NOT_FOUND');
  return live;
}

export function mustBeRunning(live: Pick<LiveRow, 'status'>): void {
  if (live.status !== 'live') throw new CodedError('LIVE_NOT_RUNNING');
}

export async function restrictionOf(ctx: Context, liveId: string, userId: string) {
  const [row] = await ctx.db
    .select()
    .from(liveRestrictions)
    .where(and(eq(liveRestrictions.liveId, liveId), eq(liveRestrictions.userId, userId)));
  return row?.restriction;
}

export const hasSeat = async (ctx: Context, liveId: string, userId: string, role?: SeatRole) =>
  (await ctx.db.$count(
    liveSeats,
    and(eq(liveSeats.liveId, liveId), eq(liveSeats.userId, userId), role && eq(liveSeats.role, role)),
  )) > 0;

/** Why someone without a seat is refused, in words that tell a stranger nothing. */
export async function refusalWithoutSeat(ctx: Context, userId: string, liveId: string): Promise<CodedError> {
  const [live] = await selectSessions(ctx, and(eq(lives.id, liveId), visibleTo(ctx, userId)));
  if (!live) return new CodedError('NOT_FOUND');
  if (live.status !== 'live') return new CodedError('LIVE_NOT_RUNNING');
  return new CodedError((await restrictionOf(ctx, liveId, userId)) === 'banned' ? 'LIVE_BANNED' : 'LIVE_NOT_JOINED');
}
