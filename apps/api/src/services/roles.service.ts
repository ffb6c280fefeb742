import type { OwnAccount } from '@kosher/types/users';
import { eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/users';
import { refreshSockets } from './sessions.service';

export const countAccounts = (ctx: Context) => ctx.db.$count(users, isNull(users.deletedAt));

export async function setRole(ctx: Context, userId: string, role: OwnAccount['role']): Promise<void> {
  await ctx.db.update(users).set({ role }).where(eq(users.id, userId));
  refreshSockets(ctx, userId);
}
