import { createHmac } from 'node:crypto';
import { CodedError } from '@kosher/types/errors';
import { and, eq, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { reports, reviewCases } from '../../db/schema/moderation';
import { transact } from '../../db/transact';
import { DAY } from '../../lib/clock';
import type { Actor } from '../gate.service';
import { caseFor, hiddenByReports, isTarget, lockTarget } from './review.service';
import { reviewableOf, type ReviewItem, type Target } from './reviewable';
import { findUnfitWords } from './words.service';

// Three fresh accounts can hide anything, so each of them gets few reports.
const NEW_FOR = 7 * DAY;
const NEW_ACCOUNT_REPORTS = { name: 'reports by a new account', points: 10, seconds: 86_400 };
const REPORTS = { name: 'reports', points: 50, seconds: 86_400 };

type Reporter = Pick<Actor, 'userId' | 'createdAt'>;

const editionOf = (ctx: Context, { targetId, text, mediaKeys = [] }: ReviewItem) =>
  createHmac('sha256', ctx.secretFor('report editions'))
    .update(JSON.stringify([targetId, text, mediaKeys]))
    .digest('base64url');

/** For an item that the caller has already shown to be real, and seen by the reporter. */
export const fileReport = (ctx: Context, reporter: Reporter, item: ReviewItem, reason: string) =>
  transact(ctx, async (tx) => {
    const { userId: reporterId } = reporter;
    if (item.authorId === reporterId) throw new CodedError('NOT_YOURSELF');
    await lockTarget(tx, item.targetId);

    const edition = editionOf(tx, item);
    const standing = or(eq(reports.state, 'open'), eq(reports.edition, edition));
    if (await tx.db.$count(reports, and(isTarget(reports, item), eq(reports.reporterId, reporterId), standing))) {
      throw new CodedError('ALREADY_REPORTED');
    }
    const createdAt = tx.clock.now();
    const isNew = createdAt.getTime() - reporter.createdAt.getTime() < NEW_FOR;
    await tx.limiter.spend(isNew ? NEW_ACCOUNT_REPORTS : REPORTS, reporterId);

    const { targetType, targetId } = item;
    const report = { id: newId(), reporterId, targetType, targetId, reason, state: 'open' as const };
    await tx.db.insert(reports).values({ ...report, edition, createdAt });
    await tx.db
      .insert(reviewCases)
      .values(caseFor(tx, item, await findUnfitWords(tx, item.text), false))
      .onConflictDoNothing();
    if (await hiddenByReports(tx, item)) {
      await (await reviewableOf(tx, targetType)).hide?.(tx, item);
    }
    return report;
  });

export const reportItem = (ctx: Context, reporter: Reporter, { reason, ...target }: Target & { reason: string }) =>
  transact(ctx, async (tx) => {
    await lockTarget(tx, target.targetId);
    const handlers = await reviewableOf(tx, target.targetType);
    const evidence = await handlers.find?.(tx, target.targetId, reporter.userId);
    if (!evidence) throw new CodedError('NOT_FOUND');
    return fileReport(tx, reporter, { ...target, ...evidence }, reason);
  });
