import { callEnded } from '@kosher/types/calls';
import { and, eq, exists, inArray, isNull, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { calls } from '../../db/schema/calls';
import { notifications } from '../../db/schema/notifications';
import { users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import { Attendance } from '../../lib/attendance';
import { userRoom } from '../../lib/broadcaster';
import { fromNow, SECOND } from '../../lib/clock';
import { resource } from '../../lib/resources';
import { notify, withdrawNotifications } from '../notifications.service';
import { userIsResting } from '../visibility';

export type CallRow = typeof calls.$inferSelect;
export type Deadline = 'callerDeadline' | 'calleeDeadline';

/** How long a call outlives the socket of either side. */
export const ABSENCE_MS = 30 * SECOND;
const RENEW_WITH_MS_LEFT = 25 * SECOND;

export const callSockets = resource(() => new Attendance<{ callId: string; deadline: Deadline }>());

export const underWay = isNull(calls.endedAt);
export const involves = (userId: string) => or(eq(calls.callerId, userId), eq(calls.calleeId, userId));
export const roomsOf = (call: CallRow) => [userRoom(call.callerId), userRoom(call.calleeId)];

export const ringBell = (ctx: Context, call: CallRow, kind: 'call' | 'missedCall') =>
  notify(ctx, [call.calleeId], { kind, targetType: 'call', targetId: call.id, fromId: call.callerId });

/** Whoever answers or declines has seen the call. */
export const markSeen = (ctx: Context, call: CallRow) =>
  ctx.db.update(notifications).set({ read: true }).where(eq(notifications.targetId, call.id));

interface Ending {
  /** What a call that is still ringing becomes. */
  unanswered?: 'missed' | 'declined';
  cause?: 'failed' | null;
}

/** Ends the matching calls that are under way, and tells both sides. Each ends once, whichever process gets there. */
export async function endCalls(ctx: Context, which: SQL | undefined, { unanswered = 'missed', cause }: Ending = {}) {
  const ended = await ctx.db
    .update(calls)
    .set({
      state: sql`case when ${calls.state} = 'active' then 'ended' else ${unanswered} end`,
      cause,
      endedAt: ctx.clock.now(),
    })
    .where(and(underWay, which))
    .returning();
  for (const call of ended) {
    if (call.state === 'declined') await markSeen(ctx, call);
    if (call.state === 'missed') {
      await withdrawNotifications(ctx, { targetId: call.id });
      await ringBell(ctx, call, 'missedCall');
    }
    ctx.broadcaster.emit(roomsOf(call), callEnded, call);
    callSockets(ctx).forget(({ callId }) => callId === call.id);
  }
}

async function renewDeadlines(ctx: Context) {
  const present = callSockets(ctx).present();
  for (const deadline of ['callerDeadline', 'calleeDeadline'] as const) {
    const ids = present.filter((seat) => seat.deadline === deadline).map(({ callId }) => callId);
    if (ids.length === 0) continue;
    await ctx.db
      .update(calls)
      .set({ [deadline]: fromNow(ctx.clock, ABSENCE_MS) })
      .where(and(underWay, inArray(calls.id, ids), lt(calls[deadline], fromNow(ctx.clock, RENEW_WITH_MS_LEFT))));
  }
}

/** Ends the calls that rang out, that one side has left, or that have run into either side's Sabbath. */
export async function sweepCalls(ctx: Context): Promise<void> {
  if ((await ctx.db.select({ id: calls.id }).from(calls).where(underWay).limit(1)).length === 0) return;
  await renewDeadlines(ctx);
  const now = ctx.clock.now();
  const eitherSide = or(eq(users.id, calls.callerId), eq(users.id, calls.calleeId));
  const resting = ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eitherSide, userIsResting(ctx)));
  const due = or(lte(calls.callerDeadline, now), lte(calls.calleeDeadline, now), exists(resting));
  await transact(ctx, (tx) => endCalls(tx, due));
}

export const endCallsOf = (ctx: Context, ...userIds: string[]) => endCalls(ctx, and(...userIds.map(involves)));
