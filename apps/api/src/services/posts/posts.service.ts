import { CodedError } from '@kosher/types/errors';
import type { ModStatus } from '@kosher/types/moderation';
import type { PostFields } from '@kosher/types/posts';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { comments, posts } from '../../db/schema/posts';
import { transact } from '../../db/transact';
import { claimMedia, releaseMedia, type MediaHolder } from '../media/claims.service';
import { carries, keysHeldIn } from '../moderation/attached-media';
import { lockTarget, screenForPublishing, withdrawFromReview } from '../moderation/review.service';
import type { Evidence, Reviewable } from '../moderation/reviewable';
import { withdrawNotifications } from '../notifications.service';
import { findPost, published } from './audience';
import { readPost } from './feeds.service';

export const evidenceOfWritten = (item: { authorId: string; body: string; mediaKeys: string[] }): Evidence => ({
  authorId: item.authorId,
  text: item.body,
  mediaKeys: item.mediaKeys,
});

/** Sharing a share shares its original. */
async function originalOf(ctx: Context, viewerId: string, id: string): Promise<string> {
  const { sharedPostId } = published(await findPost(ctx, viewerId, eq(posts.id, id)));
  return sharedPostId ? originalOf(ctx, viewerId, sharedPostId) : id;
}

export const createPost = (ctx: Context, authorId: string, fields: PostFields) =>
  transact(ctx, async (tx) => {
    const sharedPostId = fields.sharedPostId && (await originalOf(tx, authorId, fields.sharedPostId));
    const post = { ...fields, id: newId(), authorId, sharedPostId, createdAt: tx.clock.now() };
    await claimMedia(tx, { ownerId: authorId, scope: 'public', keys: post.mediaKeys });
    const modStatus = await screenForPublishing(tx, {
      targetType: 'post',
      targetId: post.id,
      ...evidenceOfWritten(post),
    });
    await tx.db.insert(posts).values({ ...post, modStatus });
    return readPost(tx, authorId, post.id);
  });

export const deletePost = (ctx: Context, authorId: string, id: string) =>
  transact(ctx, async (tx) => {
    await lockTarget(tx, id);
    const [post] = await tx.db
      .select()
      .from(posts)
      .where(and(eq(posts.id, id), eq(posts.authorId, authorId)));
    if (!post) throw new CodedError('NOT_FOUND');

    const underIt = eq(comments.postId, id);
    await withdrawFromReview(tx, id);
    await withdrawFromReview(tx, tx.db.select({ id: comments.id }).from(comments).where(underIt));
    const attached = await tx.db.selectDistinct({ mediaKeys: comments.mediaKeys }).from(comments).where(underIt);
    await tx.db.delete(posts).where(eq(posts.id, id));
    await withdrawNotifications(tx, { targetId: id });
    await releaseMedia(
      tx,
      [post, ...attached].flatMap((item) => item.mediaKeys),
    );
  });

/** A removed item loses its files. */
export const statusChange = (modStatus: ModStatus) => ({
  modStatus,
  ...(modStatus === 'removed' && { mediaKeys: [] }),
});

const setStatus = (ctx: Context, id: string, modStatus: ModStatus) =>
  ctx.db.update(posts).set(statusChange(modStatus)).where(eq(posts.id, id));

export const postReview: Reviewable = {
  async find(ctx, id, viewerId) {
    const post = await findPost(ctx, viewerId, eq(posts.id, id));
    return post ? evidenceOfWritten(post) : null;
  },
  hide: (ctx, { targetId }) => setStatus(ctx, targetId, 'pending'),
  approve: (ctx, { targetId }) => setStatus(ctx, targetId, 'approved'),
  remove: (ctx, { targetId }) => setStatus(ctx, targetId, 'removed'),
};

export const postMedia: MediaHolder = {
  held: keysHeldIn(posts),
  mayRead: async (ctx, viewer, key) => (await findPost(ctx, viewer.userId, carries(posts, key))) !== undefined,
};
