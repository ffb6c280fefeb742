import type { OwnAccount } from '@kosher/types/users';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import { staffFactors } from '../db/schema/privacy';
import { sessions } from '../db/schema/sessions';
import { users } from '../db/schema/users';
import { transact } from '../db/transact';
import { refreshSockets } from './sessions.service';

export const countAccounts = (ctx: Context) => ctx.db.$count(users, isNull(users.deletedAt));

export const listModerators = (ctx: Context) =>
  ctx.db
    .select({ id: users.id, username: users.username })
    .from(users)
    .where(and(eq(users.role, 'moderator'), isNull(users.deletedAt)));

export const listModeratorIds = async (ctx: Context) => (await listModerators(ctx)).map(({ id }) => id);

/** Taking the role away also takes the second factor, so that granting it again starts a new enrolment. */
export const setRole = (ctx: Context, userId: string, role: OwnAccount['role']) =>
  transact(ctx, async (tx) => {
    await tx.db.update(users).set({ role }).where(eq(users.id, userId));
    if (role === 'user') {
      await tx.db.delete(staffFactors).where(eq(staffFactors.userId, userId));
      await tx.db.update(sessions).set({ staffVerifiedUntil: null }).where(eq(sessions.userId, userId));
    }
    refreshSockets(tx, userId);
  });
