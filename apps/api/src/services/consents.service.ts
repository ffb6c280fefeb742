import type { ConsentKind } from '@kosher/types/consents';
import { CodedError } from '@kosher/types/errors';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { consents } from '../db/schema/consents';
import { users } from '../db/schema/users';
import { transact } from '../db/transact';
import { NOTICE_VERSION } from '../legal/notice';
import { refreshSockets } from './sessions.service';

const NEWEST_FIRST = [desc(consents.createdAt), desc(consents.id)];

export function requireCurrentNotice(version: string): void {
  if (version !== NOTICE_VERSION) throw new CodedError('NOTICE_OUTDATED', { version: NOTICE_VERSION });
}

export async function recordConsent(ctx: Context, userId: string, kind: ConsentKind, granted: boolean) {
  await ctx.db.insert(consents).values({ userId, kind, granted, version: NOTICE_VERSION, createdAt: ctx.clock.now() });
}

export async function hasConsent(ctx: Context, userId: string, kind: ConsentKind): Promise<boolean> {
  const [latest] = await ctx.db
    .select({ granted: consents.granted })
    .from(consents)
    .where(and(eq(consents.userId, userId), eq(consents.kind, kind)))
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return latest?.granted ?? false;
}

export const consentHistory = async (ctx: Context, userId: string) => ({
  items: await ctx.db
    .select()
    .from(consents)
    .where(eq(consents.userId, userId))
    .orderBy(...NEWEST_FIRST),
  nextCursor: null,
});

export const setConsent = (ctx: Context, userId: string, kind: ConsentKind, granted: boolean) =>
  transact(ctx, async (tx) => {
    if ((await hasConsent(tx, userId, kind)) === granted) return;
    await recordConsent(tx, userId, kind, granted);
    if (kind === 'sabbath' && !granted) {
      await tx.db.update(users).set({ sabbathObserving: false, rabbeinuTam: false }).where(eq(users.id, userId));
      refreshSockets(tx, userId);
    }
  });

export function acceptNotice(ctx: Context, userId: string, noticeVersion: string) {
  requireCurrentNotice(noticeVersion);
  return transact(ctx, async (tx) => {
    await recordConsent(tx, userId, 'notice', true);
    await tx.db.update(users).set({ noticeVersion }).where(eq(users.id, userId));
  });
}
