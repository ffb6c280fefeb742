// Who sees what. Each condition needs the item's author joined as `users`.
import { CodedError } from '@kosher/types/errors';
import { and, eq, isNull, not, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { comments, posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { areFriends, noBlockBetween, userIsResting } from '../visibility';

/** The author is not deleted, resting, or on either side of a block. */
export const authorIsShown = (ctx: Context, viewerId: string) =>
  and(isNull(users.deletedAt), not(userIsResting(ctx)), noBlockBetween(viewerId, users.id));

export const postIsShown = (ctx: Context, viewerId: string) =>
  and(
    authorIsShown(ctx, viewerId),
    or(eq(posts.modStatus, 'approved'), eq(posts.authorId, viewerId)),
    or(eq(users.isPrivate, false), eq(users.id, viewerId), areFriends(viewerId, users.id)),
  );

/** To someone who may see its post. */
export const commentIsShown = (ctx: Context, viewerId: string) =>
  and(
    authorIsShown(ctx, viewerId),
    or(eq(comments.modStatus, 'approved'), and(eq(comments.modStatus, 'pending'), eq(comments.authorId, viewerId))),
  );

export async function findPost(ctx: Context, viewerId: string, which: SQL) {
  const [row] = await ctx.db
    .select({ post: posts })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(which, postIsShown(ctx, viewerId)))
    .limit(1);
  return row?.post;
}

export async function findComment(ctx: Context, viewerId: string, which: SQL) {
  const rows = await ctx.db
    .select({ comment: comments })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(and(which, commentIsShown(ctx, viewerId)));
  for (const { comment } of rows) {
    if (await findPost(ctx, viewerId, eq(posts.id, comment.postId))) return comment;
  }
  return undefined;
}

/** Only what is published can be marked wise, commented on or shared. */
export function published<Item extends Pick<typeof posts.$inferSelect, 'modStatus'>>(item: Item | undefined): Item {
  if (!item || item.modStatus === 'removed') throw new CodedError('NOT_FOUND');
  if (item.modStatus === 'pending') throw new CodedError('STILL_PENDING');
  return item;
}
