import { createHmac, randomUUID } from 'node:crypto';
import { CodedError, type ErrorCode } from '@kosher/types/errors';
import { eq, isNull } from 'drizzle-orm';
import { Secret, TOTP } from 'otpauth';
import type { Context } from '../../context';
import { staffFactors } from '../../db/schema/privacy';
import { sessions } from '../../db/schema/sessions';
import { transact } from '../../db/transact';
import { fromNow, MINUTE } from '../../lib/clock';
import { confirmPassword } from '../auth.service';
import { STAFF_IDLE_LIFE, type Actor } from '../gate.service';
import { readAccount } from '../profile.service';
import { recordAccess } from './access-log.service';

const FAILURES_BEFORE_LOCK = 5;
const LOCK_TIME = 15 * MINUTE;

function totpFor(ctx: Context, salt: string, label?: string) {
  const digest = createHmac('sha1', ctx.secretFor('staff codes')).update(salt).digest('hex');
  return new TOTP({ issuer: 'Kosher Social', label, secret: Secret.fromHex(digest) });
}

function requireModerator(actor: Actor) {
  if (actor.role !== 'moderator') throw new CodedError('FORBIDDEN');
}

export async function factorStatus(ctx: Context, actor: Actor) {
  const [factor] = await ctx.db.select().from(staffFactors).where(eq(staffFactors.userId, actor.userId));
  return { enrolled: factor?.lastStep != null };
}

export async function enrolFactor(ctx: Context, actor: Actor, password: string) {
  requireModerator(actor);
  await confirmPassword(ctx, actor.userId, password);
  const salt = randomUUID();
  const stored = await ctx.db
    .insert(staffFactors)
    .values({ userId: actor.userId, salt })
    .onConflictDoUpdate({ target: staffFactors.userId, set: { salt }, setWhere: isNull(staffFactors.lastStep) })
    .returning();
  await recordAccess(ctx, actor.userId, 'enrol second factor', stored.length > 0);
  if (stored.length === 0) throw new CodedError('ALREADY_ENROLLED');
  const totp = totpFor(ctx, salt, (await readAccount(ctx, actor.userId)).username);
  return { uri: totp.toString(), secret: totp.secret.base32 };
}

/** Returns the refusal instead of throwing it, so that the count of failures is committed. */
const judgeCode = (ctx: Context, { userId, sessionId }: Actor, token: string) =>
  transact(ctx, async (tx): Promise<ErrorCode | null> => {
    const own = eq(staffFactors.userId, userId);
    const [factor] = await tx.db.select().from(staffFactors).where(own).for('update');
    if (!factor) return 'NOT_ENROLLED';
    if (factor.lockedUntil && factor.lockedUntil > tx.clock.now()) return 'STAFF_LOCKED';

    const timestamp = tx.clock.now().getTime();
    const drift = totpFor(tx, factor.salt).validate({ token, timestamp, window: 1 });
    const step = drift === null ? 0 : TOTP.counter({ timestamp }) + drift;
    if (step <= (factor.lastStep ?? 0)) {
      const failures = (factor.failures + 1) % FAILURES_BEFORE_LOCK;
      await tx.db
        .update(staffFactors)
        .set({ failures, lockedUntil: failures === 0 ? fromNow(tx.clock, LOCK_TIME) : null })
        .where(own);
      return 'WRONG_STAFF_CODE';
    }
    await tx.db.update(staffFactors).set({ lastStep: step, failures: 0 }).where(own);
    await tx.db
      .update(sessions)
      .set({ staffVerifiedUntil: fromNow(tx.clock, STAFF_IDLE_LIFE) })
      .where(eq(sessions.id, sessionId));
    return null;
  });

export async function verifyFactor(ctx: Context, actor: Actor, code: string): Promise<void> {
  requireModerator(actor);
  const refusal = await judgeCode(ctx, actor, code);
  await recordAccess(ctx, actor.userId, 'staff sign-in', refusal === null);
  if (refusal) throw new CodedError(refusal);
}
