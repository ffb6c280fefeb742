// Changes to comments that are already stored. Each raises the broadcast's revision, which puts it in the next frame.
import { CodedError } from '@kosher/types/errors';
import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { liveCommentMarks, liveComments, lives } from '../../db/schema/live';
import { transact } from '../../db/transact';
import { withdrawFromReview } from '../moderation/review.service';
import { noBlockBetween } from '../visibility';
import { hasSeat, lockLive, refusalWithoutSeat } from './access';

type Change = PgUpdateSetSource<typeof liveComments>;

export async function reviseComments(
  tx: Context,
  liveId: string,
  which: SQL | undefined,
  change: (revision: number) => Change = () => ({}),
) {
  const [live] = await tx.db
    .update(lives)
    .set({ revision: sql`${lives.revision} + 1` })
    .where(eq(lives.id, liveId))
    .returning({ revision: lives.revision });
  if (!live) return [];
  return tx.db
    .update(liveComments)
    .set({ ...change(live.revision), revision: live.revision })
    .where(and(eq(liveComments.liveId, liveId), ne(liveComments.modStatus, 'removed'), which))
    .returning({ id: liveComments.id });
}

/** The text is erased. A moderator's case keeps its own copy. */
export async function eraseComments(tx: Context, liveId: string, which: SQL | undefined): Promise<number> {
  const erased = await reviseComments(tx, liveId, which, () => ({ modStatus: 'removed', body: '' }));
  const ids = erased.map(({ id }) => id);
  await tx.db
    .update(lives)
    .set({ pinnedId: null })
    .where(and(eq(lives.id, liveId), inArray(lives.pinnedId, ids)));
  return ids.length;
}

export const removeComment = (ctx: Context, userId: string, liveId: string, commentId: string) =>
  transact(ctx, async (tx) => {
    const { hostId } = await lockLive(tx, liveId);
    const which = and(eq(liveComments.id, commentId), hostId === userId ? undefined : eq(liveComments.authorId, userId));
    const [comment] = await tx.db
      .select()
      .from(liveComments)
      .where(and(which, eq(liveComments.liveId, liveId)));
    if (!comment) throw new CodedError('NOT_FOUND');
    await eraseComments(tx, liveId, which);
    // Nobody saw one that never left the queue. Reports of a published one stand.
    if (comment.position === null) await withdrawFromReview(tx, commentId);
  });

export const shownComment = (liveId: string, commentId: string) =>
  and(eq(liveComments.id, commentId), eq(liveComments.liveId, liveId), eq(liveComments.modStatus, 'approved'));

export const markWise = (ctx: Context, userId: string, liveId: string, commentId: string, wise: boolean) =>
  transact(ctx, async (tx) => {
    await lockLive(tx, liveId);
    if (!(await hasSeat(tx, liveId, userId))) throw await refusalWithoutSeat(tx, userId, liveId);
    const target = and(shownComment(liveId, commentId), noBlockBetween(userId, liveComments.authorId));
    if ((await tx.db.$count(liveComments, target)) === 0) throw new CodedError('NOT_FOUND');

    const mine = and(eq(liveCommentMarks.commentId, commentId), eq(liveCommentMarks.userId, userId));
    const changed = await (wise
      ? tx.db.insert(liveCommentMarks).values({ commentId, userId }).onConflictDoNothing().returning()
      : tx.db.delete(liveCommentMarks).where(mine).returning());
    if (changed.length === 0) return;
    const wiseCount = sql`${liveComments.wiseCount} + ${wise ? 1 : -1}`;
    await reviseComments(tx, liveId, eq(liveComments.id, commentId), () => ({ wiseCount }));
  });
