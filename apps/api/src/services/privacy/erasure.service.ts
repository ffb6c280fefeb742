import { and, eq, isNotNull, isNull, lt, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { inventory } from '../../db/inventory';
import { users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import { DAY, fromNow } from '../../lib/clock';
import { appendToLedger, ledgerEntryFor, readLedger } from '../../lib/erasure-ledger';
import { confirmPassword } from '../auth.service';
import { endSessions } from '../sessions.service';
import { accountClosed } from '../topics';
import { trimAccessLog } from './access-log.service';

const PURGES_AT_ONCE = 20;

/** Shuts the account at once and frees its username. The purge follows from `deletedAt`, so a crash cannot lose it. */
const closeAccount = (ctx: Context, userId: string) =>
  transact(ctx, async (tx) => {
    await tx.db
      .update(users)
      .set({ deletedAt: tx.clock.now(), authSubject: `closed ${userId}`, passwordHash: '' })
      .where(eq(users.id, userId));
    await accountClosed.publish(tx, { userId });
    await endSessions(tx, userId);
  });

export async function deleteAccount(ctx: Context, userId: string, password: string): Promise<void> {
  await confirmPassword(ctx, userId, password);
  await appendToLedger(ctx.config, [ledgerEntryFor(userId)]);
  await closeAccount(ctx, userId);
}

export async function purgeClosedAccounts(ctx: Context): Promise<void> {
  const closed = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletedAt))
    .limit(PURGES_AT_ONCE);
  for (const { id } of closed) {
    await transact(ctx, async (tx) => {
      const claimed = await tx.db
        .select({ id: users.id })
        .from(users)
        .where(eq(users.id, id))
        .for('update', { skipLocked: true });
      if (claimed.length === 0) return;
      // The inventory lists a table after those that it refers to.
      for (const { table, ownedBy, about, outlives } of inventory.toReversed()) {
        if (ownedBy && !outlives) await tx.db.delete(table).where(or(ownedBy(id), about?.(id)));
      }
    });
  }
}

/** After a restore: closes again each account that the ledger names. Gives their number. */
export async function reapplyErasures(ctx: Context): Promise<number> {
  const erased = new Set(await readLedger(ctx.config));
  const open = await ctx.db.select({ id: users.id }).from(users).where(isNull(users.deletedAt));
  const returned = open.filter(({ id }) => erased.has(ledgerEntryFor(id)));
  for (const { id } of returned) await closeAccount(ctx, id);
  return returned.length;
}

export async function applyRetention(ctx: Context): Promise<void> {
  for (const { table, expires } of inventory) {
    if (expires)
      await ctx.db.delete(table).where(and(lt(expires.after, fromNow(ctx.clock, -expires.days * DAY)), expires.only));
  }
  await trimAccessLog(ctx);
}
