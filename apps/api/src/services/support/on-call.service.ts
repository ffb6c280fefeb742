import { dutyChanged, supportChanged } from '@kosher/types/support';
import { and, eq, gt, inArray, isNull, lt, lte, ne, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { onCallStaff, supportTickets } from '../../db/schema/support';
import { users } from '../../db/schema/users';
import { Attendance, type Line } from '../../lib/attendance';
import { emergencyRoom, userRoom } from '../../lib/broadcaster';
import { fromNow, MINUTE, SECOND } from '../../lib/clock';
import { resource } from '../../lib/resources';

const PRESENCE_MS = 10 * SECOND;
const ACKNOWLEDGE_WITHIN_MS = 2 * MINUTE;

const dutySockets = resource(() => new Attendance<string>());

async function listOnCall(ctx: Context, which?: SQL): Promise<string[]> {
  const staff = await ctx.db
    .select({ id: users.id })
    .from(onCallStaff)
    .innerJoin(users, eq(users.id, onCallStaff.userId))
    .where(and(eq(users.role, 'moderator'), isNull(users.deletedAt), which));
  return staff.map(({ id }) => id);
}

export const isOnCall = async (ctx: Context, userId: string) =>
  (await listOnCall(ctx, eq(users.id, userId))).length > 0;

/** Switched on and connected. */
export const anyoneOnCall = async (ctx: Context) =>
  (await listOnCall(ctx, gt(onCallStaff.presentUntil, ctx.clock.now()))).length > 0;

/** The one thing that crosses a Sabbath window: to the emergency's author, and to those who went on call. */
export async function announceEmergency(ctx: Context, authorId: string): Promise<void> {
  ctx.broadcaster.emit(emergencyRoom(authorId), supportChanged, {});
  ctx.broadcaster.emit((await listOnCall(ctx)).map(emergencyRoom), dutyChanged, {});
}

export async function setOnCall(ctx: Context, userId: string, onCall: boolean): Promise<void> {
  if (onCall) await ctx.db.insert(onCallStaff).values({ userId }).onConflictDoNothing();
  else await ctx.db.delete(onCallStaff).where(eq(onCallStaff.userId, userId));
  ctx.broadcaster.emit(userRoom(userId), dutyChanged, {});
}

async function renewPresence(ctx: Context) {
  const present = dutySockets(ctx).present();
  if (present.length === 0) return;
  const { userId, presentUntil } = onCallStaff;
  const runningOut = or(isNull(presentUntil), lt(presentUntil, fromNow(ctx.clock, PRESENCE_MS / 2)));
  await ctx.db
    .update(onCallStaff)
    .set({ presentUntil: fromNow(ctx.clock, PRESENCE_MS) })
    .where(and(inArray(userId, present), runningOut));
}

export async function attendDuty(ctx: Context, userId: string, line: Line) {
  if (!(await isOnCall(ctx, userId))) return { onCall: false, waiting: 0 };
  dutySockets(ctx).record(line, userId);
  await renewPresence(ctx);
  const waiting = await ctx.db
    .select({ id: supportTickets.id })
    .from(supportTickets)
    .innerJoin(users, eq(users.id, supportTickets.userId))
    .where(and(ne(supportTickets.alert, 'acknowledged'), ne(supportTickets.state, 'closed'), isNull(users.deletedAt)));
  return { onCall: true, waiting: waiting.length };
}

/** Tells the author of each emergency that nobody has taken in time. Its alarm goes on ringing. */
export async function sweepDuty(ctx: Context): Promise<void> {
  await renewPresence(ctx);
  const overdue = await ctx.db
    .update(supportTickets)
    .set({ alert: 'unacknowledged' })
    .where(
      and(
        eq(supportTickets.alert, 'alerting'),
        lte(supportTickets.createdAt, fromNow(ctx.clock, -ACKNOWLEDGE_WITHIN_MS)),
      ),
    )
    .returning({ userId: supportTickets.userId });
  for (const { userId } of overdue) await announceEmergency(ctx, userId);
}
