import { CodedError } from '@kosher/types/errors';
import type { LiveComment } from '@kosher/types/live-room';
import { and, eq, gt, inArray, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { liveComments, liveRestrictions, lives, liveSeats } from '../../db/schema/live';
import { users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import { fromNow, SECOND } from '../../lib/clock';
import { screenForPublishing } from '../moderation/review.service';
import { currentFilter } from '../moderation/words.service';
import { lockLive, type LiveRow } from './access';
import { authorColumns } from './comment-rows';

export interface Draft {
  id: string;
  userId: string;
  connectionId: string;
  clientId: string;
  body: string;
  replyToId?: string;
}

type CommentRow = typeof liveComments.$inferSelect;

function speakersOf(tx: Context, liveId: string, drafts: Draft[]) {
  const { connectionId, role, userId } = liveSeats;
  const connectionIds = drafts.map((draft) => draft.connectionId);
  return tx.db
    .select({ connectionId, role, author: authorColumns, restriction: liveRestrictions.restriction })
    .from(liveSeats)
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(liveRestrictions, and(eq(liveRestrictions.liveId, liveId), eq(liveRestrictions.userId, userId)))
    .where(and(eq(liveSeats.liveId, liveId), inArray(connectionId, connectionIds)));
}

/** What these authors sent before that matters now: the same comment again, or one inside the slow-mode wait. */
function earlierComments(tx: Context, live: LiveRow, drafts: Draft[]) {
  const { liveId, authorId, clientId, createdAt } = liveComments;
  const [authorIds, clientIds] = [drafts.map((draft) => draft.userId), drafts.map((draft) => draft.clientId)];
  const recent = live.slowSeconds > 0 ? gt(createdAt, fromNow(tx.clock, -live.slowSeconds * SECOND)) : undefined;
  return tx.db
    .select()
    .from(liveComments)
    .where(and(eq(liveId, live.id), inArray(authorId, authorIds), or(inArray(clientId, clientIds), recent)));
}

function refusalForViewer(live: LiveRow, muted: boolean, own: CommentRow[], now: Date): CodedError | undefined {
  if (muted) return new CodedError('LIVE_MUTED');
  if (!live.commentsOn) return new CodedError('LIVE_COMMENTS_OFF');
  const latest = Math.max(...own.map(({ createdAt }) => createdAt.getTime()));
  const retryAfterSeconds = Math.ceil((latest - now.getTime()) / SECOND) + live.slowSeconds;
  return live.slowSeconds > 0 && retryAfterSeconds > 0
    ? new CodedError('LIVE_SLOW_MODE', { retryAfterSeconds })
    : undefined;
}

/** Gives each draft its comment or its refusal, or null if its sender has no seat. */
export const storeComments = (ctx: Context, liveId: string, drafts: Draft[]) =>
  transact(ctx, async (tx) => {
    const live = await lockLive(tx, liveId);
    const speakers = await speakersOf(tx, liveId, drafts);
    const earlier = await earlierComments(tx, live, drafts);
    const filter = await currentFilter(tx);
    const createdAt = tx.clock.now();
    const added: CommentRow[] = [];
    let { revision } = live;

    async function take(draft: Draft): Promise<LiveComment | CodedError | null> {
      const speaker = speakers.find(({ connectionId }) => connectionId === draft.connectionId);
      if (!speaker) return null;
      const { author, role, restriction } = speaker;
      const own = [...earlier, ...added].filter(({ authorId }) => authorId === author.id);
      const repeated = own.find(({ clientId }) => clientId === draft.clientId);
      if (repeated) return repeated.modStatus === 'removed' ? new CodedError('NOT_FOUND') : { ...repeated, author };
      const refusal = role === 'viewer' && refusalForViewer(live, restriction !== null, own, createdAt);
      if (refusal) return refusal;

      const { clientId, body, replyToId = null } = draft;
      const id = newId();
      const flagged = filter.find(body).length > 0;
      const item = { targetType: 'liveComment', targetId: id, authorId: author.id, text: body } as const;
      const modStatus = flagged ? await screenForPublishing(tx, item) : 'approved';
      const position = modStatus === 'approved' ? ++revision : null;
      const row = { id, liveId, authorId: author.id, clientId, body, replyToId, modStatus, position, createdAt };
      added.push({ ...row, revision: position ?? 0, wiseCount: 0 });
      return { ...row, wiseCount: 0, author };
    }

    const outcomes = [];
    for (const draft of drafts) outcomes.push(await take(draft));
    if (added.length > 0) {
      await tx.db.insert(liveComments).values(added);
      await tx.db.update(lives).set({ revision }).where(eq(lives.id, liveId));
    }
    return outcomes;
  });
