import { HOST_PULSE_MS } from '@kosher/types/live-room';
import { and, eq, gt, inArray, isNotNull, lte, ne, not, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { lives } from '../../db/schema/live';
import { users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import { fromNow, HOUR, MINUTE, SECOND } from '../../lib/clock';
import { notify } from '../notifications.service';
import { userIsResting } from '../visibility';
import { finish, friendsOf } from './broadcasts.service';

const HOST_GRACE_MS = 60 * SECOND;
const AWAY_AFTER_MS = 3 * HOST_PULSE_MS;
const REMINDER_MS = 10 * MINUTE;
const LATEST_START_MS = 2 * HOUR;

/** Ends what its host has left, or may no longer carry on, and cancels webinars that never began. */
export async function endOverdue(ctx: Context): Promise<void> {
  const running = eq(lives.status, 'live');
  const silent = (ms: number) => lte(lives.hostSeenAt, fromNow(ctx.clock, -ms));
  const overdue = or(
    and(running, or(silent(HOST_GRACE_MS), userIsResting(ctx), gt(users.suspendedUntil, ctx.clock.now()))),
    and(eq(lives.status, 'scheduled'), lte(lives.scheduledFor, fromNow(ctx.clock, -LATEST_START_MS))),
    and(ne(lives.status, 'ended'), isNotNull(users.deletedAt)),
  );
  await transact(ctx, async (tx) => {
    const due = await tx.db
      .select({ live: lives })
      .from(lives)
      .innerJoin(users, eq(users.id, lives.hostId))
      .where(and(inArray(lives.status, ['live', 'scheduled']), overdue))
      .orderBy(lives.id)
      .for('no key update', { of: lives });
    // One reason for all of these, so that viewers do not learn of a Sabbath or a suspension.
    for (const { live } of due) await finish(tx, live, 'hostGone');
  });
  await ctx.db
    .update(lives)
    .set({ hostAway: true })
    .where(and(running, not(lives.hostAway), silent(AWAY_AFTER_MS)));
}

export const sendReminders = (ctx: Context) =>
  transact(ctx, async (tx) => {
    const soon = lte(lives.scheduledFor, fromNow(tx.clock, REMINDER_MS));
    const due = await tx.db
      .update(lives)
      .set({ reminded: true })
      .where(and(eq(lives.status, 'scheduled'), not(lives.reminded), not(lives.underReview), soon))
      .returning();
    for (const { id, hostId } of due) {
      const reminder = { kind: 'liveReminder', targetType: 'live', targetId: id } as const;
      await notify(tx, await friendsOf(tx, hostId), { ...reminder, fromId: hostId });
      await notify(tx, [hostId], reminder);
    }
  });
