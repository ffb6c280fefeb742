import { profileChanged } from '@kosher/types/profile';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import { userRoom } from '../../lib/broadcaster';
import { DAY, fromNow } from '../../lib/clock';
import { refreshSockets } from '../sessions.service';

/** A shorter suspension never cuts a longer one short. */
export async function suspend(ctx: Context, userId: string, days: number) {
  const until = fromNow(ctx.clock, days * DAY).toISOString();
  const [user] = await ctx.db
    .update(users)
    .set({ suspendedUntil: sql`greatest(${users.suspendedUntil}, ${until}::timestamptz)` })
    .where(eq(users.id, userId))
    .returning({ suspendedUntil: users.suspendedUntil });
  ctx.broadcaster.emit(userRoom(userId), profileChanged, {});
  refreshSockets(ctx, userId);
  return user?.suspendedUntil;
}

export async function liftSuspension(ctx: Context, userId: string): Promise<void> {
  await ctx.db.update(users).set({ suspendedUntil: null }).where(eq(users.id, userId));
  ctx.broadcaster.emit(userRoom(userId), profileChanged, {});
  refreshSockets(ctx, userId);
}
