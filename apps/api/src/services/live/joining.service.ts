import { CodedError } from '@kosher/types/errors';
import { LIVE_LIMITS } from '@kosher/types/live';
import { liveDisplaced, type SeatRole } from '@kosher/types/live-room';
import { and, desc, eq, gte, inArray, isNull, ne, not, notInArray, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { liveCommentMarks, liveComments, liveRestrictions, lives, liveSeats } from '../../db/schema/live';
import { blocks } from '../../db/schema/relations';
import { users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import type { Actor } from '../gate.service';
import { hasOpenCase } from '../moderation/review.service';
import { userIsResting } from '../visibility';
import { lockLive, mustBeRunning, sessionColumns, stageColumns, visibleTo } from './access';
import type { LiveRow, Socket } from './access';
import { audience } from './audience';
import { beat } from './beat';
import { selectComments } from './comment-rows';
import { leave, renewLease, unseat } from './seats.service';

const RECENT_COMMENTS = 50;
const SEATS_PER_ROLE = { host: 1, viewer: 4, moderator: 4 };

interface Entry {
  id: string;
  fromPosition?: number;
}

/** The broadcast, and all that a join needs to know of the newcomer. Joins take turns, so it is one statement. */
async function readStanding(tx: Context, liveId: string, userId: string, role: SeatRole) {
  const { blockerId, blockedId } = blocks;
  const ownSeats = and(eq(liveSeats.liveId, liveId), eq(liveSeats.userId, userId));
  const [standing] = await tx.db
    .select({
      ...sessionColumns,
      stage: stageColumns,
      restriction: liveRestrictions.restriction,
      blockedIds: sql<string[]>`array(select ${blockedId}::text from ${blocks} where ${eq(blockerId, userId)}
        union all select ${blockerId}::text from ${blocks} where ${eq(blockedId, userId)})`,
      heldRoles: sql<SeatRole[]>`array(select ${liveSeats.role} from ${liveSeats} where ${ownSeats})`,
      hasWaiting: sql<boolean>`exists (select from ${liveComments} where ${waitingComments(liveId, userId)})`,
    })
    .from(lives)
    .innerJoin(users, eq(users.id, lives.hostId))
    .leftJoin(liveRestrictions, and(eq(liveRestrictions.liveId, lives.id), eq(liveRestrictions.userId, userId)))
    .where(and(eq(lives.id, liveId), role === 'viewer' ? visibleTo(tx, userId) : undefined));
  if (!standing) throw new CodedError('NOT_FOUND');
  return standing;
}

const waitingComments = (liveId: string, userId: string) =>
  and(eq(liveComments.liveId, liveId), eq(liveComments.authorId, userId), eq(liveComments.modStatus, 'pending'));

interface Reader {
  userId: string;
  hidden: Set<string>;
  hasWaiting: boolean;
}

async function commentsFor(tx: Context, live: LiveRow, { userId, hidden, hasWaiting }: Reader, fromPosition?: number) {
  if (live.revision === 0 && !hasWaiting) return [];
  const { id, liveId, authorId, modStatus, position } = liveComments;
  const present = and(eq(liveId, live.id), isNull(users.deletedAt), not(userIsResting(tx)));
  const shown = and(present, eq(modStatus, 'approved'), notInArray(authorId, [...hidden]));
  const recent = await selectComments(tx, and(shown, gte(position, fromPosition ?? 0)))
    .orderBy(desc(position))
    .limit(fromPosition === undefined ? RECENT_COMMENTS : LIVE_LIMITS.commentsHeld);

  const pinned = live.pinnedId && !recent.some((comment) => comment.id === live.pinnedId) ? live.pinnedId : undefined;
  if (!pinned && !hasWaiting) return recent;
  const others = await selectComments(
    tx,
    or(waitingComments(live.id, userId), pinned ? and(shown, eq(id, pinned)) : undefined),
  )
    .orderBy(desc(id))
    .limit(RECENT_COMMENTS);
  return [...recent, ...others.map((row) => (row.modStatus === 'pending' ? { ...row, position: null } : row))];
}

async function markedAmong(tx: Context, userId: string, comments: { id: string; wiseCount: number }[]) {
  const ids = comments.filter(({ wiseCount }) => wiseCount > 0).map(({ id }) => id);
  if (ids.length === 0) return [];
  const mine = and(eq(liveCommentMarks.userId, userId), inArray(liveCommentMarks.commentId, ids));
  return (await tx.db.select().from(liveCommentMarks).where(mine)).map(({ commentId }) => commentId);
}

/** Joining again on the same socket keeps the seat, and so the picture. The oldest of too many devices gives way. */
async function takeSeat(
  tx: Context,
  seat: Omit<typeof liveSeats.$inferInsert, 'id'>,
  seatsHeld: number,
): Promise<string> {
  const { id, liveId, userId, connectionId } = liveSeats;
  const [taken] = await tx.db
    .insert(liveSeats)
    .values(seat)
    .onConflictDoUpdate({ target: [connectionId, liveId], set: seat })
    .returning({ id });
  if (!taken) throw new CodedError('CONFLICT');
  if (seatsHeld < SEATS_PER_ROLE[seat.role]) return taken.id;
  const surplus = tx.db
    .select({ id })
    .from(liveSeats)
    .where(and(eq(liveId, seat.liveId), eq(userId, seat.userId), ne(id, taken.id)))
    .orderBy(desc(id))
    .offset(SEATS_PER_ROLE[seat.role] - 1);
  for (const displaced of await unseat(tx, inArray(id, surplus))) {
    tx.broadcaster.emit(displaced.connectionId, liveDisplaced, { seatId: displaced.id });
  }
  return taken.id;
}

/** Holds the broadcast's lock throughout, so the snapshot is of one moment and the next frame follows on from it. */
async function admit(tx: Context, actor: Actor, socket: Socket, entry: Entry, supervising: boolean) {
  const { userId, sessionId } = actor;
  const row = await lockLive(tx, entry.id);
  const role: SeatRole = row.hostId === userId ? 'host' : supervising ? 'moderator' : 'viewer';
  if (role === 'moderator' && !(await hasOpenCase(tx, row.id))) throw new CodedError('NOT_FOUND');
  if (role === 'host') {
    await tx.db.update(lives).set({ hostAway: false, hostSeenAt: tx.clock.now() }).where(eq(lives.id, row.id));
  }

  const standing = await readStanding(tx, row.id, userId, role);
  const { stage, restriction: imposed, blockedIds, heldRoles, hasWaiting, ...live } = standing;
  mustBeRunning(row);
  const restriction = role === 'viewer' ? imposed : null;
  if (restriction === 'banned') throw new CodedError('LIVE_BANNED');
  if (row.underReview && role === 'viewer') throw new CodedError('LIVE_UNDER_REVIEW');

  const hidden = new Set(role === 'moderator' ? [] : blockedIds);
  const { processId } = audience(tx);
  const room = audience(tx).roomFor(row.id, socket, hidden);
  const seat = { liveId: row.id, userId, sessionId, connectionId: socket.id, processId, room, role };
  const seatId = await takeSeat(tx, seat, heldRoles.length);
  // These were read before the newcomer sat down.
  if (role === 'viewer' && !heldRoles.includes('viewer')) live.viewerCount++;
  if (role === 'moderator') stage.moderatorPresent = true;

  const comments = await commentsFor(tx, row, { userId, hidden, hasWaiting }, entry.fromPosition);
  const markedWise = await markedAmong(tx, userId, comments);
  if (audience(tx).empty) await renewLease(tx);
  audience(tx).enter(row.id, socket, hidden, row.revision);
  const tallies = { revision: row.revision, hearts: row.heartCount, viewers: live.viewerCount };
  return { ...tallies, seatId, role, live, stage, comments, markedWise, muted: restriction === 'muted' };
}

export async function join(ctx: Context, actor: Actor, socket: Socket, entry: Entry, supervising = false) {
  try {
    const snapshot = await transact(ctx, (tx) => admit(tx, actor, socket, entry, supervising));
    beat(ctx).wake();
    if (!socket.connected) await leave(ctx, socket);
    return snapshot;
  } catch (error) {
    audience(ctx).exit(entry.id, socket);
    await unseat(ctx, and(eq(liveSeats.connectionId, socket.id), eq(liveSeats.liveId, entry.id)));
    throw error;
  }
}
