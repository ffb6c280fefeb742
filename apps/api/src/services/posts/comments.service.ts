import { CodedError } from '@kosher/types/errors';
import type { ModStatus } from '@kosher/types/moderation';
import type { CommentFields } from '@kosher/types/posts';
import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { comments, posts } from '../../db/schema/posts';
import { transact } from '../../db/transact';
import { claimMedia, releaseMedia, type MediaHolder } from '../media/claims.service';
import { carries, keysHeldIn } from '../moderation/attached-media';
import { lockTarget, screenForPublishing, withdrawFromReview } from '../moderation/review.service';
import type { Reviewable } from '../moderation/reviewable';
import { notify, withdrawNotifications } from '../notifications.service';
import { findComment, findPost, published } from './audience';
import { addToCommentCount, eraseComments, lockPostFor, lockPosts } from './counts';
import { listComments } from './feeds.service';
import { evidenceOfWritten, statusChange } from './posts.service';

const announce = (ctx: Context, post: { id: string; authorId: string }, fromId: string) =>
  notify(ctx, [post.authorId], { kind: 'comment', targetType: 'post', targetId: post.id, fromId });

export const addComment = (ctx: Context, authorId: string, postId: string, fields: CommentFields) =>
  transact(ctx, async (tx) => {
    await lockPostFor(tx, authorId, postId);
    const post = published(await findPost(tx, authorId, eq(posts.id, postId)));
    if (fields.mediaKeys.length > 0 && post.channel !== 'blog') throw new CodedError('FILES_ON_BLOG_ONLY');
    await claimMedia(tx, { ownerId: authorId, scope: 'public', keys: fields.mediaKeys });

    const row = { ...fields, id: newId(), authorId, postId, createdAt: tx.clock.now() };
    const modStatus = await screenForPublishing(tx, {
      targetType: 'comment',
      targetId: row.id,
      ...evidenceOfWritten(row),
    });
    await tx.db.insert(comments).values({ ...row, modStatus });
    if (modStatus === 'approved') {
      await addToCommentCount(tx, postId, 1);
      await announce(tx, post, authorId);
    }
    const [comment] = (await listComments(tx, authorId, postId, { limit: 1 }, eq(comments.id, row.id))).items;
    if (!comment) throw new CodedError('NOT_FOUND');
    return comment;
  });

export const deleteComment = (ctx: Context, userId: string, id: string) =>
  transact(ctx, async (tx) => {
    await lockTarget(tx, id);
    const [found] = await tx.db
      .select({ authorId: comments.authorId, postId: posts.id, hostId: posts.authorId })
      .from(comments)
      .innerJoin(posts, eq(posts.id, comments.postId))
      .where(eq(comments.id, id));
    if (!found || (found.authorId !== userId && found.hostId !== userId)) throw new CodedError('NOT_FOUND');

    // When the post's author deletes an abusive comment, the reports of it still reach a moderator.
    if (found.authorId === userId) await withdrawFromReview(tx, id);
    await lockPosts(tx, eq(posts.id, found.postId));
    const [gone] = await eraseComments(tx, eq(comments.id, id));
    await withdrawNotifications(tx, { targetId: found.postId, fromId: found.authorId, kind: 'comment' });
    await releaseMedia(tx, gone?.mediaKeys ?? []);
  });

async function setStatus(ctx: Context, id: string, modStatus: ModStatus, firstShowing = false) {
  const isIt = eq(comments.id, id);
  const [post] = await lockPosts(
    ctx,
    inArray(posts.id, ctx.db.select({ id: comments.postId }).from(comments).where(isIt)),
  );
  const [before] = await ctx.db.select().from(comments).where(isIt);
  if (!post || !before) return;
  await ctx.db.update(comments).set(statusChange(modStatus)).where(isIt);
  await addToCommentCount(ctx, post.id, Number(modStatus === 'approved') - Number(before.modStatus === 'approved'));
  if (firstShowing) await announce(ctx, post, before.authorId);
}

export const commentReview: Reviewable = {
  async find(ctx, id, viewerId) {
    const comment = await findComment(ctx, viewerId, eq(comments.id, id));
    return comment ? evidenceOfWritten(comment) : null;
  },
  hide: (ctx, { targetId }) => setStatus(ctx, targetId, 'pending'),
  approve: (ctx, { targetId, held }) => setStatus(ctx, targetId, 'approved', held),
  remove: (ctx, { targetId }) => setStatus(ctx, targetId, 'removed'),
};

export const commentMedia: MediaHolder = {
  held: keysHeldIn(comments),
  mayRead: async (ctx, viewer, key) => (await findComment(ctx, viewer.userId, carries(comments, key))) !== undefined,
};
