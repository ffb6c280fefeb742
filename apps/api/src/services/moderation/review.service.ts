// The way into the queue, for every area. Call these inside the transaction that stores the item.
import { REPORTS_THAT_HIDE } from '@kosher/types/moderation';
import { and, countDistinct, eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { reports, reviewCases } from '../../db/schema/moderation';
import type { ReviewItem, Target } from './reviewable';
import { findUnfitWords } from './words.service';

/** Edits, reports and decisions on one item take turns. Take it before locking the item's own row. */
export const lockTarget = (ctx: Context, targetId: string) =>
  ctx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${targetId}::uuid::text, 0))`);

export const isTarget = (table: typeof reports | typeof reviewCases, { targetType, targetId }: Target) =>
  and(eq(table.targetId, targetId), eq(table.targetType, targetType));

export async function countOpenReports(ctx: Context, target: Target): Promise<number> {
  const [row] = await ctx.db
    .select({ accounts: countDistinct(reports.reporterId) })
    .from(reports)
    .where(and(isTarget(reports, target), eq(reports.state, 'open')));
  return row?.accounts ?? 0;
}

export const caseFor = (ctx: Context, item: ReviewItem, flaggedWords: string[], held: boolean) => ({
  id: newId(),
  targetType: item.targetType,
  targetId: item.targetId,
  authorId: item.authorId,
  text: item.text,
  mediaKeys: item.mediaKeys ?? [],
  details: item.details ?? {},
  flaggedWords,
  held,
  createdAt: ctx.clock.now(),
});

/** The new id means that a moderator who still looks at the earlier edition cannot approve this one. */
async function replaceCase(ctx: Context, row: ReturnType<typeof caseFor>) {
  await ctx.db
    .insert(reviewCases)
    .values(row)
    .onConflictDoUpdate({ target: [reviewCases.targetId, reviewCases.targetType], set: row });
}

/** Queues an item whatever it holds. Its author is not told of an approval. */
export const queueForReview = async (ctx: Context, item: ReviewItem) =>
  replaceCase(ctx, caseFor(ctx, item, await findUnfitWords(ctx, item.text), false));

export const hiddenByReports = async (ctx: Context, target: Target) =>
  (await countOpenReports(ctx, target)) >= REPORTS_THAT_HIDE;

/** Brings the queue in line with an edit: an item stays there only while it is held or reported. */
export async function requeue(ctx: Context, item: ReviewItem, held: boolean): Promise<void> {
  if (!held && (await countOpenReports(ctx, item)) === 0) {
    await ctx.db.delete(reviewCases).where(isTarget(reviewCases, item));
  } else await replaceCase(ctx, caseFor(ctx, item, await findUnfitWords(ctx, item.text), held));
}

/** Clean text is approved at once. Flagged text, media, and an edit of what reports have hidden, wait in the queue. */
export async function screenForPublishing(ctx: Context, item: ReviewItem): Promise<'approved' | 'pending'> {
  const held =
    Boolean(item.mediaKeys?.length) ||
    (await findUnfitWords(ctx, item.text)).length > 0 ||
    (await hiddenByReports(ctx, item));
  await requeue(ctx, item, held);
  return held ? 'pending' : 'approved';
}

/** For an item that is about to be deleted, or for those whose ids a subquery gives. */
export async function withdrawFromReview(ctx: Context, targets: string | SQLWrapper): Promise<void> {
  const among = (column: PgColumn) => (typeof targets === 'string' ? eq(column, targets) : inArray(column, targets));
  await ctx.db.delete(reviewCases).where(among(reviewCases.targetId));
  await ctx.db.delete(reports).where(among(reports.targetId));
}

export const hasOpenCase = async (ctx: Context, targetId: string) =>
  (await ctx.db.$count(reviewCases, eq(reviewCases.targetId, targetId))) > 0;
