import { CodedError } from '@kosher/types/errors';
import type { DecisionFields } from '@kosher/types/moderation';
import { and, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { cutPage, readCursor, type PageRequest } from '../../db/paging';
import { reports, reviewCases, verdicts } from '../../db/schema/moderation';
import { personColumns, users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import { releaseMedia } from '../media/claims.service';
import { notify } from '../notifications.service';
import { withMedia } from './attached-media';
import { countOpenReports, isTarget, lockTarget } from './review.service';
import { reviewableOf } from './reviewable';
import { suspend } from './suspensions.service';

const EXCERPT_LENGTH = 200;
const REASONS_SHOWN = 10;

export async function listCases(ctx: Context, { cursor, limit }: PageRequest) {
  const { targetId, targetType, authorId } = reviewCases;
  const open = and(eq(reports.targetId, targetId), eq(reports.targetType, targetType), eq(reports.state, 'open'));
  const rows = await ctx.db
    .select({
      item: reviewCases,
      author: personColumns,
      strikes: ctx.db.$count(
        verdicts,
        and(eq(verdicts.userId, authorId), inArray(verdicts.decision, ['warn', 'suspend'])),
      ),
      reportCount: ctx.db.$count(reports, open),
      reasons: sql<
        string[]
      >`array(select ${reports.reason} from ${reports} where ${open} order by ${reports.id} desc limit ${REASONS_SHOWN})`,
    })
    .from(reviewCases)
    .leftJoin(users, eq(users.id, authorId))
    .where(and(isNull(users.deletedAt), cursor ? gt(reviewCases.id, readCursor(z.uuid(), cursor)) : undefined))
    .orderBy(reviewCases.id)
    .limit(limit + 1);
  const cases = rows.map(({ item, ...rest }) => ({ ...item, ...rest }));
  const page = cutPage(cases, limit, (row) => row.id);
  return { ...page, items: await withMedia(ctx, page.items) };
}

export const decide = (ctx: Context, moderatorId: string, caseId: string, fields: DecisionFields) =>
  transact(ctx, async (tx) => {
    const { decision, reason, suspendDays } = fields;
    const [seen] = await tx.db
      .select({ targetId: reviewCases.targetId })
      .from(reviewCases)
      .where(eq(reviewCases.id, caseId));
    if (seen) await lockTarget(tx, seen.targetId);
    const [item] = await tx.db.delete(reviewCases).where(eq(reviewCases.id, caseId)).returning();
    if (!item) throw new CodedError('CASE_CLOSED');
    const { targetType, targetId, authorId } = item;
    if (decision === 'suspend' && authorId === moderatorId) throw new CodedError('NOT_YOURSELF');

    const decided = { ...item, reported: (await countOpenReports(tx, item)) > 0 };
    await tx.db.update(reports).set({ state: 'resolved' }).where(isTarget(reports, item));
    const handlers = await reviewableOf(tx, targetType);
    await (decision === 'approve' ? handlers.approve?.(tx, decided) : handlers.remove?.(tx, decided));
    await releaseMedia(tx, item.mediaKeys);

    // An author who never saw the item wait is not told that someone reported it in vain.
    if (!authorId || (decision === 'approve' && !item.held)) return;
    const verdict = { id: newId(), userId: authorId, moderatorId, targetType, targetId, decision, reason };
    await tx.db.insert(verdicts).values({
      ...verdict,
      excerpt: decision === 'approve' ? '' : [...item.text].slice(0, EXCERPT_LENGTH).join(''),
      suspendedUntil: decision === 'suspend' ? await suspend(tx, authorId, suspendDays) : null,
      createdAt: tx.clock.now(),
    });
    await notify(tx, [authorId], { kind: 'moderation', targetType: 'verdict', targetId: verdict.id });
  });

export async function readVerdict(ctx: Context, userId: string, id: string) {
  const [verdict] = await ctx.db
    .select()
    .from(verdicts)
    .where(and(eq(verdicts.id, id), eq(verdicts.userId, userId)));
  if (!verdict) throw new CodedError('NOT_FOUND');
  return verdict;
}
