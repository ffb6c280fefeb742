import { CodedError } from '@kosher/types/errors';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { liveComments, lives, liveSeats } from '../../db/schema/live';
import { users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import type { Reviewable, ReviewItem } from '../moderation/reviewable';
import { noBlockBetween } from '../visibility';
import { hasSeat, lockLive, selectSessions, visibleTo } from './access';
import { announceChange, finish } from './broadcasts.service';
import { eraseComments, reviseComments } from './comments.service';
import { evict } from './seats.service';

/** A moderator stops only a broadcast that they have joined, where everyone could see them. */
export const stopLive = (ctx: Context, moderatorId: string, liveId: string) =>
  transact(ctx, async (tx) => {
    const live = await lockLive(tx, liveId);
    if (!(await hasSeat(tx, liveId, moderatorId, 'moderator'))) throw new CodedError('NOT_FOUND');
    await finish(tx, live, 'moderator');
    tx.logger.info({ moderatorId, liveId }, 'A moderator stopped a broadcast');
  });

/** Hiding sends the viewers out, and approving sends the moderators out. */
const setUnderReview =
  (underReview: boolean) =>
  async (tx: Context, { targetId }: ReviewItem) => {
    const [live] = await tx.db.update(lives).set({ underReview }).where(eq(lives.id, targetId)).returning();
    if (!live) return;
    await evict(tx, and(eq(liveSeats.liveId, targetId), eq(liveSeats.role, underReview ? 'viewer' : 'moderator')));
    await announceChange(tx, live);
  };

export const liveReview: Reviewable = {
  async find(tx, id, viewerId) {
    const [live] = await selectSessions(tx, and(eq(lives.id, id), visibleTo(tx, viewerId)));
    return live ? { authorId: live.host.id, text: `${live.title}\n${live.description}`.trim() } : null;
  },
  hide: setUnderReview(true),
  approve: setUnderReview(false),
  async remove(tx, { targetId }) {
    const [live] = await tx.db
      .update(lives)
      .set({ title: '', description: '' })
      .where(eq(lives.id, targetId))
      .returning();
    if (live) await finish(tx, live, 'moderator');
  },
};

const onComment =
  (change: (tx: Context, liveId: string, which: ReturnType<typeof eq>) => Promise<unknown>) =>
  async (tx: Context, { targetId }: ReviewItem) => {
    const which = eq(liveComments.id, targetId);
    const [comment] = await tx.db.select({ liveId: liveComments.liveId }).from(liveComments).where(which);
    if (comment) await change(tx, comment.liveId, which);
  };

export const liveCommentReview: Reviewable = {
  async find(tx, id, viewerId) {
    const { authorId, body: text, liveId, modStatus } = liveComments;
    const seen = and(eq(modStatus, 'approved'), visibleTo(tx, viewerId), noBlockBetween(viewerId, authorId));
    const [comment] = await tx.db
      .select({ authorId, text })
      .from(liveComments)
      .innerJoin(lives, eq(lives.id, liveId))
      .innerJoin(users, eq(users.id, lives.hostId))
      .where(and(eq(liveComments.id, id), seen));
    return comment ?? null;
  },
  hide: onComment((tx, liveId, which) => reviseComments(tx, liveId, which, () => ({ modStatus: 'pending' }))),
  // One that never showed joins the end of the stream, and one that was hidden goes back to its place.
  approve: onComment((tx, liveId, which) =>
    reviseComments(tx, liveId, which, (revision) => ({
      modStatus: 'approved',
      position: sql`coalesce(${liveComments.position}, ${revision})`,
    })),
  ),
  remove: onComment(eraseComments),
};
