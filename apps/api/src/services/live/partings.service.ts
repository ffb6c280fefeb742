// What running broadcasts do when a friendship, a session or an account ends. Each runs in that change's transaction.
import { liveChanged } from '@kosher/types/live';
import { liveStale } from '@kosher/types/live-room';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import { liveComments, lives, liveSeats, liveStreams } from '../../db/schema/live';
import { userRoom } from '../../lib/broadcaster';
import { withdrawNotifications } from '../notifications.service';
import { finish } from './broadcasts.service';
import { eraseComments } from './comments.service';
import { evict } from './seats.service';
import { cutStreams } from './streams.service';

/** Locked, so that a join which began before the parting has its seat by now, and a later one is refused. */
const lockOpenLives = (tx: Context, hostIds: string[]) =>
  tx.db
    .select()
    .from(lives)
    .where(and(inArray(lives.hostId, hostIds), ne(lives.status, 'ended')))
    .orderBy(lives.id)
    .for('no key update');

export async function onPairParted(tx: Context, pair: { userId: string; otherId: string; blocked: boolean }) {
  const both = [pair.userId, pair.otherId];
  for (const { id, hostId } of await lockOpenLives(tx, both)) {
    const viewerId = hostId === pair.userId ? pair.otherId : pair.userId;
    await evict(tx, and(eq(liveSeats.liveId, id), eq(liveSeats.userId, viewerId), eq(liveSeats.role, 'viewer')));
    await withdrawNotifications(tx, { targetId: id, userId: viewerId });
    tx.broadcaster.emit(userRoom(viewerId), liveChanged, { id });
  }
  if (!pair.blocked) return;
  // In anyone's broadcast, the two stop seeing each other's comments.
  for (const { connectionId, liveId } of await tx.db.select().from(liveSeats).where(inArray(liveSeats.userId, both))) {
    tx.broadcaster.emit(connectionId, liveStale, { id: liveId });
  }
}

/** Their sockets are dropped, which frees their seats, but a host's feed belongs to no seat. */
export const onSessionsEnding = (tx: Context, { sessionIds }: { sessionIds: string[] }) =>
  cutStreams(tx, inArray(liveStreams.sessionId, sessionIds));

export async function onAccountClosed(tx: Context, { userId }: { userId: string }) {
  for (const live of await lockOpenLives(tx, [userId])) await finish(tx, live, 'hostGone');
  const written = eq(liveComments.authorId, userId);
  const commentedIn = await tx.db
    .selectDistinct({ id: lives.id })
    .from(liveComments)
    .innerJoin(lives, eq(lives.id, liveComments.liveId))
    .where(and(written, eq(lives.status, 'live')));
  for (const { id } of commentedIn) await eraseComments(tx, id, written);
  await evict(tx, eq(liveSeats.userId, userId));
}
