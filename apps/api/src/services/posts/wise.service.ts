import { CodedError } from '@kosher/types/errors';
import type { WiseState, WiseTarget } from '@kosher/types/posts';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { comments, posts, wiseMarks } from '../../db/schema/posts';
import { transact } from '../../db/transact';
import { notify, withdrawNotifications } from '../notifications.service';
import { findComment, findPost, published } from './audience';
import { lockPostFor } from './counts';

async function findTarget(ctx: Context, userId: string, { targetType, targetId }: WiseTarget) {
  if (targetType === 'comment') return published(await findComment(ctx, userId, eq(comments.id, targetId)));
  return { ...published(await findPost(ctx, userId, eq(posts.id, targetId))), postId: targetId };
}

/** Asking twice for the same changes nothing. */
export const setWise = (ctx: Context, userId: string, target: WiseTarget, markedWise: boolean) =>
  transact(ctx, async (tx): Promise<WiseState> => {
    const { postId, authorId } = await findTarget(tx, userId, target);
    await lockPostFor(tx, userId, postId);

    const mark = { ...target, userId, postId, createdAt: tx.clock.now() };
    const isMark = and(eq(wiseMarks.userId, userId), eq(wiseMarks.targetId, target.targetId));
    const changed = await (markedWise
      ? tx.db.insert(wiseMarks).values(mark).onConflictDoNothing().returning()
      : tx.db.delete(wiseMarks).where(isMark).returning());

    const table = target.targetType === 'post' ? posts : comments;
    const [counted] = await tx.db
      .update(table)
      .set({ wiseCount: sql`${table.wiseCount} + ${markedWise ? changed.length : -changed.length}` })
      .where(eq(table.id, target.targetId))
      .returning({ wiseCount: table.wiseCount });
    if (!counted) throw new CodedError('NOT_FOUND');

    if (changed.length > 0) {
      const notice = { kind: 'wise', targetId: postId, fromId: userId } as const;
      await withdrawNotifications(tx, { ...notice, userId: authorId });
      if (markedWise) await notify(tx, [authorId], { ...notice, targetType: 'post' });
    }
    return { ...counted, markedWise };
  });
