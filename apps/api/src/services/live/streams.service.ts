// WHIP and WHEP. The API checks each offer, passes it to the media server, and remembers the session so as to cut it.
import { CodedError } from '@kosher/types/errors';
import { and, desc, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { lives, liveSeats, liveStreams } from '../../db/schema/live';
import { transact } from '../../db/transact';
import { embeddedForwarder } from '../../lib/live/forwarder/forwarder';
import type { Negotiated } from '../../lib/live/media-server';
import { mediaMtx } from '../../lib/live/mediamtx';
import { readOffer } from '../../lib/live/offer';
import { resource } from '../../lib/resources';
import type { Actor } from '../gate.service';
import { lockAsHost, lockLive, mustBeRunning, refusalWithoutSeat } from './access';

const mediaServer = resource(
  ({ config, logger }) => (config.MEDIAMTX_URL ? mediaMtx(config.MEDIAMTX_URL) : embeddedForwarder(config, logger)),
  (server) => server.shutDown(),
);

/** Cuts at once without waiting for the media server. `finishClosing` repeats it until that server has confirmed. */
export async function cutStreams(ctx: Context, which: SQL | undefined): Promise<void> {
  const cut = await ctx.db
    .update(liveStreams)
    .set({ closing: true })
    .where(and(which, eq(liveStreams.closing, false)))
    .returning({ handle: liveStreams.handle });
  for (const { handle } of cut) abandon(ctx, handle);
}

function abandon(ctx: Context, handle: string) {
  mediaServer(ctx)
    .close(handle)
    .catch((err: unknown) => ctx.logger.warn({ err }, 'A live stream could not be closed yet'));
}

const CLOSED_PER_SWEEP = 200;

export async function finishClosing(ctx: Context): Promise<void> {
  const due = await ctx.db.select().from(liveStreams).where(eq(liveStreams.closing, true)).limit(CLOSED_PER_SWEEP);
  for (const { handle } of due) await mediaServer(ctx).close(handle);
  const ids = due.map(({ id }) => id);
  if (ids.length > 0) await ctx.db.delete(liveStreams).where(inArray(liveStreams.id, ids));
}

/** Negotiating takes a while, so `confirm` checks the right to the stream again, and stores it. */
async function keep(ctx: Context, { answer, handle }: Negotiated, confirm: (tx: Context) => Promise<void>) {
  try {
    await transact(ctx, confirm);
    return answer;
  } catch (error) {
    abandon(ctx, handle);
    throw error;
  }
}

export async function publish(ctx: Context, { userId, sessionId }: Actor, liveId: string, body: unknown) {
  mustBeRunning(await lockAsHost(ctx, userId, liveId));
  const id = newId();
  const session = await mediaServer(ctx).publish(id, readOffer(body, 'sendonly'));
  const answer = await keep(ctx, session, async (tx) => {
    mustBeRunning(await lockLive(tx, liveId));
    await cutStreams(tx, and(eq(liveStreams.liveId, liveId), isNull(liveStreams.seatId)));
    await tx.db.insert(liveStreams).values({ id, liveId, sessionId, handle: session.handle });
    await tx.db.update(lives).set({ feedId: id }).where(eq(lives.id, liveId));
  });
  return { id, answer };
}

async function viewingSeat(ctx: Context, { userId, sessionId }: Actor, liveId: string, seatId?: string) {
  const [seat] = await ctx.db
    .select({ id: liveSeats.id, feedId: lives.feedId })
    .from(liveSeats)
    .innerJoin(lives, eq(lives.id, liveSeats.liveId))
    .where(
      and(
        eq(liveSeats.liveId, liveId),
        eq(liveSeats.userId, userId),
        eq(liveSeats.sessionId, sessionId),
        seatId ? eq(liveSeats.id, seatId) : undefined,
      ),
    )
    .orderBy(desc(liveSeats.id))
    .limit(1)
    .for('update', { of: liveSeats });
  if (!seat) throw await refusalWithoutSeat(ctx, userId, liveId);
  return seat;
}

/** A stream belongs to a seat, one each, so nobody watches uncounted and losing the seat cuts the picture. */
export async function play(ctx: Context, actor: Actor, liveId: string, body: unknown, askedSeatId?: string) {
  const { id: seatId, feedId } = await viewingSeat(ctx, actor, liveId, askedSeatId);
  const offer = readOffer(body, 'recvonly');
  if (!feedId) throw new CodedError('LIVE_NO_FEED');
  const id = newId();
  const session = await mediaServer(ctx).play(feedId, offer);
  const answer = await keep(ctx, session, async (tx) => {
    await viewingSeat(tx, actor, liveId, seatId);
    await cutStreams(tx, eq(liveStreams.seatId, seatId));
    await tx.db.insert(liveStreams).values({ id, liveId, seatId, sessionId: actor.sessionId, handle: session.handle });
  });
  return { id, answer };
}

export async function closeStream(ctx: Context, { sessionId }: Actor, id: string): Promise<void> {
  const own = and(eq(liveStreams.id, id), eq(liveStreams.sessionId, sessionId));
  if ((await ctx.db.$count(liveStreams, own)) === 0) throw new CodedError('NOT_FOUND');
  await cutStreams(ctx, own);
}
