import { and, eq, gt, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { approvalRequests, devices, freshStarts, vaults } from '../db/schema/keys';
import { transact } from '../db/transact';
import { fromNow, MINUTE } from '../lib/clock';
import { freshStartReadyAt } from '../policies/fresh-start';
import { confirmPassword } from './auth.service';
import { announceKeyChange, devicesOf, parcelsFor, requireDevice } from './devices.service';
import type { Actor } from './gate.service';
import { endSessions } from './sessions.service';

const APPROVAL_LIFE = 5 * MINUTE;
const USUAL_CALENDAR = { cityId: 'jerusalem', rabbeinuTam: false };

export async function listVaults(ctx: Context, userId: string) {
  const rows = await ctx.db
    .select({ id: vaults.id, sealed: vaults.sealed })
    .from(vaults)
    .innerJoin(devices, eq(devices.id, vaults.id))
    .where(eq(devices.userId, userId));
  return { items: await Promise.all(rows.map(async (row) => ({ ...row, parcels: await parcelsFor(ctx, row.id) }))) };
}

type Applicant = Omit<typeof approvalRequests.$inferInsert, 'sessionId' | 'userId' | 'expiresAt'>;

export async function requestApproval(ctx: Context, { userId, sessionId }: Actor, applicant: Applicant) {
  const row = { ...applicant, userId, sessionId, expiresAt: fromNow(ctx.clock, APPROVAL_LIFE) };
  await ctx.db
    .insert(approvalRequests)
    .values(row)
    .onConflictDoUpdate({ target: approvalRequests.sessionId, set: row });
  return row;
}

export async function listApplicants(ctx: Context, actor: Actor) {
  await requireDevice(ctx, actor);
  const waiting = and(eq(approvalRequests.userId, actor.userId), gt(approvalRequests.expiresAt, ctx.clock.now()));
  return { items: await ctx.db.select().from(approvalRequests).where(waiting) };
}

export const dropExpiredApprovals = (ctx: Context) =>
  ctx.db.delete(approvalRequests).where(lte(approvalRequests.expiresAt, ctx.clock.now()));

export async function requestFreshStart(ctx: Context, actor: Actor, password: string) {
  const { userId, sessionId } = actor;
  await confirmPassword(ctx, userId, password);
  const others = (await devicesOf(ctx, userId)).filter((device) => device.sessionId !== sessionId);
  const lastSeen = others.map(({ lastSeenAt }) => lastSeenAt);
  const readyAt = freshStartReadyAt(ctx.clock.now(), lastSeen, actor.observance ?? USUAL_CALENDAR);
  const row = { userId, sessionId, readyAt };
  await ctx.db.insert(freshStarts).values(row).onConflictDoUpdate({ target: freshStarts.userId, set: row });
  announceKeyChange(ctx, userId);
}

/** Whoever asked may take it back. A listed device that objects also signs the asker out. */
export const cancelFreshStart = (ctx: Context, actor: Actor) =>
  transact(ctx, async (tx) => {
    const [request] = await tx.db.delete(freshStarts).where(eq(freshStarts.userId, actor.userId)).returning();
    if (request && request.sessionId !== actor.sessionId) {
      await requireDevice(tx, actor);
      await endSessions(tx, actor.userId, (id) => id === request.sessionId);
    }
    announceKeyChange(tx, actor.userId);
  });
