// A post's row is locked before any change to its comments or wise marks, which keeps every count exact.
import { CodedError } from '@kosher/types/errors';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { comments, posts, wiseMarks } from '../../db/schema/posts';
import { users } from '../../db/schema/users';

export const lockPosts = (ctx: Context, which: SQL | undefined) =>
  ctx.db
    .select({ id: posts.id, authorId: posts.authorId })
    .from(posts)
    .where(which)
    .orderBy(posts.id)
    .for('no key update');

/** Also holds off the closing of the account, which would otherwise miss what it is adding. */
export async function lockPostFor(ctx: Context, userId: string, postId: string): Promise<void> {
  const open = and(eq(users.id, userId), isNull(users.deletedAt));
  const [user] = await ctx.db.select({ id: users.id }).from(users).where(open).for('share');
  const [post] = await lockPosts(ctx, eq(posts.id, postId));
  if (!user || !post) throw new CodedError('NOT_FOUND');
}

export async function addToCommentCount(ctx: Context, postId: string, step: number): Promise<void> {
  if (step === 0) return;
  await ctx.db
    .update(posts)
    .set({ commentCount: sql`${posts.commentCount} + ${step}` })
    .where(eq(posts.id, postId));
}

/** Deletes comments whose posts are locked. */
export async function eraseComments(ctx: Context, which: SQL) {
  const gone = await ctx.db.delete(comments).where(which).returning();
  for (const { id, postId, modStatus } of gone) {
    await ctx.db.delete(wiseMarks).where(and(eq(wiseMarks.postId, postId), eq(wiseMarks.targetId, id)));
    await addToCommentCount(ctx, postId, modStatus === 'approved' ? -1 : 0);
  }
  return gone;
}

/** Takes a closed account's comments and wise marks out of other people's counts. */
export const uncountAccount = (ctx: Context, { userId }: { userId: string }) =>
  ctx.db.transaction(async (db) => {
    const [theirMarks, theirComments] = [eq(wiseMarks.userId, userId), eq(comments.authorId, userId)];
    const marked = db.select({ id: wiseMarks.postId }).from(wiseMarks).where(theirMarks);
    const commented = db.select({ id: comments.postId }).from(comments).where(theirComments);
    await lockPosts({ ...ctx, db }, inArray(posts.id, marked.union(commented)));

    for (const table of [posts, comments]) {
      await db
        .update(table)
        .set({ wiseCount: sql`${table.wiseCount} - 1` })
        .where(inArray(table.id, db.select({ id: wiseMarks.targetId }).from(wiseMarks).where(theirMarks)));
    }
    await db.delete(wiseMarks).where(theirMarks);
    await eraseComments({ ...ctx, db }, theirComments);
  });
