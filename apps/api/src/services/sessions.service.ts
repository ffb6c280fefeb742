import { CodedError } from '@kosher/types/errors';
import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { newId } from '../db/columns';
import { sessions } from '../db/schema/sessions';
import { emergencyRoom } from '../lib/broadcaster';
import { DAY, fromNow } from '../lib/clock';
import { makeAccessToken, makeRefreshToken, readRefreshToken } from '../lib/tokens';
import { sessionsEnding } from './topics';

export const SESSION_IDLE_LIFE = 180 * DAY;

const grantFor = async (
  ctx: Context,
  { id, userId, generation }: { id: string; userId: string; generation: number },
) => ({
  userId,
  accessToken: await makeAccessToken(ctx, userId, id),
  refreshToken: makeRefreshToken(ctx, id, generation),
});

export async function startSession(ctx: Context, userId: string) {
  const session = { id: newId(), userId, generation: 0 };
  await ctx.db
    .insert(sessions)
    .values({ ...session, createdAt: ctx.clock.now(), expiresAt: fromNow(ctx.clock, SESSION_IDLE_LIFE) });
  return grantFor(ctx, session);
}

/** Makes an account's sockets reconnect, and so pass the gate again. */
export const refreshSockets = (ctx: Context, userId: string) => ctx.broadcaster.drop(emergencyRoom(userId));

/** Ends the sessions of an account that `which` picks, or all of them. */
export async function endSessions(ctx: Context, userId: string, which: (sessionId: string) => boolean = () => true) {
  const open = await ctx.db.select({ id: sessions.id }).from(sessions).where(eq(sessions.userId, userId));
  const sessionIds = open.map(({ id }) => id).filter(which);
  if (sessionIds.length === 0) return;
  await sessionsEnding.publish(ctx, { userId, sessionIds });
  await ctx.db.delete(sessions).where(inArray(sessions.id, sessionIds));
  refreshSockets(ctx, userId);
}

async function sessionOf(ctx: Context, refreshToken = '') {
  const claim = readRefreshToken(ctx, refreshToken);
  if (!claim) return null;
  const [session] = await ctx.db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, claim.sessionId), gt(sessions.expiresAt, ctx.clock.now())));
  return session ? { session, presented: claim.generation } : null;
}

/**
 * The token before the current one still gives the current one, since its reply may have been lost.
 * Any older token was copied, so the session ends.
 */
export async function rotateSession(ctx: Context, refreshToken?: string) {
  const found = await sessionOf(ctx, refreshToken);
  if (!found) throw new CodedError('UNAUTHENTICATED');
  const { session, presented } = found;
  if (presented < session.generation - 1) {
    await endSessions(ctx, session.userId, (id) => id === session.id);
    throw new CodedError('UNAUTHENTICATED');
  }
  const generation = presented + 1;
  await ctx.db
    .update(sessions)
    .set({ generation, expiresAt: fromNow(ctx.clock, SESSION_IDLE_LIFE) })
    .where(and(eq(sessions.id, session.id), lte(sessions.generation, presented)));
  return grantFor(ctx, { ...session, generation });
}

export async function signOut(ctx: Context, refreshToken?: string) {
  const found = await sessionOf(ctx, refreshToken);
  if (found) await endSessions(ctx, found.session.userId, (id) => id === found.session.id);
}
