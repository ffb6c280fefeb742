import { foldUsername } from '@kosher/rules/text';
import { CodedError } from '@kosher/types/errors';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/users';
import { transact } from '../db/transact';
import { hashPassword, passwordMatches } from '../lib/passwords';
import { recordConsent, requireCurrentNotice } from './consents.service';
import { findUnfitWords } from './moderation/words.service';
import { startSession } from './sessions.service';

interface Credentials {
  username: string;
  password: string;
}

// The tight limit is per address, so that a stranger cannot cheaply lock the owner out.
const GUESSES_FROM_ADDRESS = { name: 'guesses from an address', points: 10, seconds: 900 };
const GUESSES_IN_ALL = { name: 'guesses at an account', points: 100, seconds: 3600 };
const CONFIRMATIONS = { name: 'password confirmations', points: 10, seconds: 900 };

export async function signUp(
  ctx: Context,
  { username, password, noticeVersion }: Credentials & { noticeVersion: string },
) {
  requireCurrentNotice(noticeVersion);
  if ((await findUnfitWords(ctx, username)).length > 0) throw new CodedError('UNFIT_USERNAME');
  const passwordHash = await hashPassword(password);
  const shownName = username.replace(/[\s\p{Cf}]/gu, '');
  return transact(ctx, async (tx) => {
    const [user] = await tx.db
      .insert(users)
      .values({
        authSubject: foldUsername(username),
        username: shownName,
        displayName: shownName,
        passwordHash,
        noticeVersion,
        createdAt: tx.clock.now(),
      })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (!user) throw new CodedError('USERNAME_TAKEN');
    await recordConsent(tx, user.id, 'notice', true);
    await recordConsent(tx, user.id, 'age', true);
    return startSession(tx, user.id);
  });
}

export async function findByUsername(ctx: Context, username: string) {
  const [user] = await ctx.db
    .select()
    .from(users)
    .where(and(eq(users.authSubject, foldUsername(username)), isNull(users.deletedAt)));
  return user;
}

export async function signIn(ctx: Context, { username, password }: Credentials, address: string) {
  const subject = foldUsername(username);
  await ctx.limiter.spend(GUESSES_FROM_ADDRESS, `${subject} ${address}`);
  await ctx.limiter.spend(GUESSES_IN_ALL, subject);
  const user = await findByUsername(ctx, username);
  if (!(await passwordMatches(user?.passwordHash, password)) || !user) throw new CodedError('WRONG_CREDENTIALS');
  await ctx.limiter.reset(GUESSES_FROM_ADDRESS, `${subject} ${address}`);
  return startSession(ctx, user.id);
}

/** For steps that ask a signed-in user for their password again. */
export async function confirmPassword(ctx: Context, userId: string, password: string): Promise<void> {
  await ctx.limiter.spend(CONFIRMATIONS, userId);
  const [user] = await ctx.db.select({ passwordHash: users.passwordHash }).from(users).where(eq(users.id, userId));
  if (!(await passwordMatches(user?.passwordHash, password))) throw new CodedError('WRONG_PASSWORD');
  await ctx.limiter.reset(CONFIRMATIONS, userId);
}
