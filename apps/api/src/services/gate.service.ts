import type { Guarded, Rate } from '@kosher/types/contract';
import { CodedError } from '@kosher/types/errors';
import type { OwnAccount } from '@kosher/types/users';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { sessions } from '../db/schema/sessions';
import { observanceColumns, users } from '../db/schema/users';
import { fromNow, MINUTE } from '../lib/clock';
import { readAccessToken } from '../lib/tokens';
import { observanceOf, restingUntil, type Observance } from '../policies/sabbath';
import { accountsNamedIn, recordAccess } from './privacy/access-log.service';

/** Who is calling. A socket keeps the one from its handshake, so call `refreshSockets` after changing any of it. */
export interface Actor {
  userId: string;
  sessionId: string;
  role: OwnAccount['role'];
  type: OwnAccount['type'];
  observance: Observance | null;
  suspendedUntil: Date | null;
  staffVerifiedUntil: Date | null;
  createdAt: Date;
}

export const STAFF_IDLE_LIFE = 15 * MINUTE;

const MEMBER_RATE: Rate = { points: 600, seconds: 60 };
// A filter puts thousands of households behind one address.
const ADDRESS_RATE: Rate = { points: 6_000, seconds: 60 };

/** Reads the session on every call, so that ending it takes effect at once. */
export async function identify(ctx: Context, accessToken: unknown): Promise<Actor> {
  const sessionId = typeof accessToken === 'string' && (await readAccessToken(ctx, accessToken));
  if (!sessionId) throw new CodedError('UNAUTHENTICATED');
  const [row] = await ctx.db
    .select({
      userId: users.id,
      role: users.role,
      type: users.type,
      suspendedUntil: users.suspendedUntil,
      staffVerifiedUntil: sessions.staffVerifiedUntil,
      createdAt: users.createdAt,
      rest: observanceColumns,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sessionId), isNull(users.deletedAt)));
  if (!row) throw new CodedError('UNAUTHENTICATED');
  const { rest, ...account } = row;
  return { ...account, sessionId, observance: observanceOf(rest) };
}

export const admitAnyone = (ctx: Context, name: string, rule: Guarded, address: string) =>
  ctx.limiter.spend({ name, ...(rule.rate ?? ADDRESS_RATE) }, address);

/** The checks that every signed-in route and event passes. */
export async function admit(ctx: Context, name: string, rule: Guarded, actor: Actor): Promise<void> {
  await ctx.limiter.spend({ name, ...(rule.rate ?? MEMBER_RATE) }, actor.userId);
  const now = ctx.clock.now();

  const restEnds = rule.duringRest ? null : restingUntil(actor.observance, now);
  if (restEnds) throw new CodedError('RESTING', { until: restEnds.toISOString() });

  if (!rule.whileSuspended && actor.suspendedUntil && actor.suspendedUntil > now) {
    throw new CodedError('SUSPENDED', { until: actor.suspendedUntil.toISOString() });
  }

  const refusal = rule.access === 'staff' && (await staffRefusal(ctx, actor));
  if (!refusal) return;
  await recordAccess(ctx, actor.userId, name, false);
  throw new CodedError(refusal);
}

/** Reads the session afresh, since a socket's Actor may be old, and puts off its idle sign-out. */
async function staffRefusal(ctx: Context, actor: Actor) {
  if (actor.role !== 'moderator') return 'FORBIDDEN';
  const renewed = await ctx.db
    .update(sessions)
    .set({
      staffVerifiedUntil: sql`greatest(${sessions.staffVerifiedUntil}, ${fromNow(ctx.clock, STAFF_IDLE_LIFE).toISOString()})`,
    })
    .where(and(eq(sessions.id, actor.sessionId), gt(sessions.staffVerifiedUntil, ctx.clock.now())))
    .returning({ id: sessions.id });
  return renewed.length === 0 ? 'SECOND_FACTOR_REQUIRED' : null;
}

/** Runs an admitted staff route or event, and logs what it saw before anything is returned. */
export async function asStaff<Done extends { input: unknown; reply: unknown }>(
  ctx: Context,
  name: string,
  actor: Actor,
  target: unknown,
  work: () => Promise<Done>,
): Promise<Done> {
  // Read first, because deciding a case deletes it.
  const owners = await accountsNamedIn(ctx, target);
  let done: Done | undefined;
  try {
    return (done = await work());
  } finally {
    await recordAccess(ctx, actor.userId, name, done !== undefined, [owners, done]);
  }
}
