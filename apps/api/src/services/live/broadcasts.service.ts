import { CodedError } from '@kosher/types/errors';
import { LIVE_LIMITS, liveChanged, type LiveSummary } from '@kosher/types/live';
import { liveEnded } from '@kosher/types/live-room';
import { and, desc, eq, inArray, isNull, ne, not, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { liveComments, lives, liveSeats, liveShares, liveStreams } from '../../db/schema/live';
import { users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import { userRoom } from '../../lib/broadcaster';
import { DAY, fromNow, SECOND } from '../../lib/clock';
import { restingUntil } from '../../policies/sabbath';
import type { Actor } from '../gate.service';
import { findUnfitWords } from '../moderation/words.service';
import { notify, withdrawNotifications } from '../notifications.service';
import { friendIdsOf, userIsResting } from '../visibility';
import { lockAsHost, readLive, selectSessions, type LiveRow } from './access';
import { unseat } from './seats.service';
import { cutStreams } from './streams.service';

const MOST_LISTED = 100;

export async function friendsOf(ctx: Context, userId: string): Promise<string[]> {
  const rows = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, friendIdsOf(userId)));
  return rows.map(({ id }) => id);
}

/** Has strips and cards read the broadcast again. Gives the host's friends. */
export async function announceChange(ctx: Context, { id, hostId }: Pick<LiveRow, 'id' | 'hostId'>) {
  const friendIds = await friendsOf(ctx, hostId);
  ctx.broadcaster.emit([hostId, ...friendIds].map(userRoom), liveChanged, { id });
  return friendIds;
}

/** A broadcast cannot wait for a moderator, so its host is asked for other words. */
async function mustPassFilter(ctx: Context, text: string) {
  const words = await findUnfitWords(ctx, text);
  if (words.length > 0) throw new CodedError('LIVE_UNFIT_TEXT', { words: words.join(', ') });
}

/** One account's starts and bookings take turns, so that counting them is safe. */
async function countOwn(tx: Context, hostId: string, status: LiveRow['status']) {
  await tx.db.select({ id: users.id }).from(users).where(eq(users.id, hostId)).for('no key update');
  return tx.db.$count(lives, and(eq(lives.hostId, hostId), eq(lives.status, status)));
}

export async function listLives(ctx: Context, userId: string) {
  const ofFriends = and(
    inArray(lives.hostId, friendIdsOf(userId)),
    not(lives.underReview),
    isNull(users.deletedAt),
    not(userIsResting(ctx)),
  );
  const items = await selectSessions(ctx, and(ne(lives.status, 'ended'), or(eq(lives.hostId, userId), ofFriends)))
    .orderBy(sql`${lives.startedAt} desc nulls last`, lives.scheduledFor, desc(lives.id))
    .limit(MOST_LISTED);
  return { items, nextCursor: null };
}

interface Webinar {
  title: string;
  description: string;
  scheduledFor: string;
}

export const scheduleWebinar = (ctx: Context, { userId: hostId, observance }: Actor, webinar: Webinar) =>
  transact(ctx, async (tx) => {
    const createdAt = tx.clock.now();
    const scheduledFor = new Date(webinar.scheduledFor);
    if (scheduledFor <= createdAt || scheduledFor > fromNow(tx.clock, LIVE_LIMITS.daysAhead * DAY)) {
      throw new CodedError('LIVE_BAD_TIME');
    }
    if (restingUntil(observance, scheduledFor)) throw new CodedError('LIVE_DURING_REST');
    await mustPassFilter(tx, `${webinar.title}\n${webinar.description}`);
    if ((await countOwn(tx, hostId, 'scheduled')) >= LIVE_LIMITS.scheduled) throw new CodedError('LIVE_TOO_MANY_SCHEDULED');

    const id = newId();
    await tx.db.insert(lives).values({ ...webinar, id, hostId, scheduledFor, createdAt, status: 'scheduled' });
    await announceChange(tx, { id, hostId });
    return readLive(tx, hostId, id);
  });

export const startLive = (ctx: Context, hostId: string, start: { id?: string; title: string; camera: boolean }) =>
  transact(ctx, async (tx) => {
    const { id = newId(), title, camera } = start;
    const running = await countOwn(tx, hostId, 'live');
    const webinar = start.id ? await lockAsHost(tx, hostId, id) : undefined;
    if (running > 0) throw new CodedError('LIVE_ALREADY_RUNNING');
    if (webinar?.status === 'ended') throw new CodedError('LIVE_NOT_RUNNING');
    if (webinar?.underReview) throw new CodedError('LIVE_UNDER_REVIEW');
    await mustPassFilter(tx, title);

    const now = tx.clock.now();
    const begun = { title, camera, status: 'live', startedAt: now, hostSeenAt: now } as const;
    if (webinar) await tx.db.update(lives).set(begun).where(eq(lives.id, id));
    else await tx.db.insert(lives).values({ ...begun, id, hostId, createdAt: now });
    const friendIds = await announceChange(tx, { id, hostId });
    await notify(tx, friendIds, { kind: 'liveStarted', targetType: 'live', targetId: id, fromId: hostId });
    return readLive(tx, hostId, id);
  });

/** Takes a row that the transaction has locked. A webinar that never began is cancelled. */
export async function finish(tx: Context, live: LiveRow, cause: LiveSummary['reason']): Promise<void> {
  if (live.status === 'ended') return;
  const { id, startedAt, peakViewers, heartCount: hearts } = live;
  const endedAt = tx.clock.now();
  const lastOnAir = cause === 'hostGone' && live.hostSeenAt ? live.hostSeenAt : endedAt;
  const summary: LiveSummary = {
    reason: startedAt || cause === 'moderator' ? cause : 'cancelled',
    seconds: startedAt ? Math.max(0, Math.round((lastOnAir.getTime() - startedAt.getTime()) / SECOND)) : 0,
    peakViewers,
    hearts,
    comments: await tx.db.$count(liveComments, and(eq(liveComments.liveId, id), eq(liveComments.modStatus, 'approved'))),
    shares: await tx.db.$count(liveShares, eq(liveShares.liveId, id)),
  };
  await tx.db.update(lives).set({ status: 'ended', endedAt, summary, feedId: null }).where(eq(lives.id, id));

  const seats = await unseat(tx, eq(liveSeats.liveId, id));
  await cutStreams(tx, eq(liveStreams.liveId, id));
  const told = seats.map(({ connectionId }) => connectionId);
  tx.broadcaster.emit(told, liveEnded, { id, summary });
  if (!startedAt) await withdrawNotifications(tx, { targetId: id });
  await announceChange(tx, live);
}

export const endLive = (ctx: Context, hostId: string, id: string) =>
  transact(ctx, async (tx) => finish(tx, await lockAsHost(tx, hostId, id), 'host'));
