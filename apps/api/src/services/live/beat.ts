import { setTimeout as sleep } from 'node:timers/promises';
import type { LiveComment } from '@kosher/types/live-room';
import type { Context } from '../../context';
import { Batches } from '../../lib/live/batches';
import { resource } from '../../lib/resources';
import { refusalWithoutSeat } from './access';
import { audience } from './audience';
import { storeComments, type Draft } from './store-comments';
import { storeHearts, type Taps } from './store-hearts';

/** Under nine frames a second leave room for a viewer's own acknowledgements, within ten packets. */
const BEAT_MS = 114;
// Forty a second, which two thumbs cannot reach.
const HEARTS = { name: 'live hearts', points: 400, seconds: 10 };

/** While anyone is seated: stores what has arrived, then announces what is stored, then acknowledges it. */
class Beat {
  readonly hearts: Batches<Taps, { hearts: number } | null>;
  readonly comments: Batches<Draft, LiveComment | null>;
  private running?: Promise<void>;
  private stopped = false;

  constructor(private readonly ctx: Context) {
    this.hearts = new Batches((liveId, batch) => storeHearts(ctx, liveId, batch));
    this.comments = new Batches<Draft, LiveComment | null>((liveId, drafts) => storeComments(ctx, liveId, drafts));
  }

  wake(): void {
    this.running ??= this.run();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.running;
  }

  private async run() {
    const { ctx, hearts, comments } = this;
    do {
      const rest = sleep(BEAT_MS);
      const acknowledgements = [await hearts.flush(), await comments.flush()];
      await audience(ctx)
        .announce()
        .catch((err: unknown) => ctx.logger.error({ err }, 'A live frame could not be read'));
      for (const acknowledge of acknowledgements) acknowledge();
      await rest;
    } while (!this.stopped && !(audience(ctx).empty && hearts.empty && comments.empty));
    this.running = undefined;
  }
}

export const beat = resource(
  (ctx) => new Beat(ctx),
  (running) => running.stop(),
);

async function outcomeOf<Result>(ctx: Context, { id, userId }: Taps | Draft, stored: Promise<Result | null>) {
  beat(ctx).wake();
  const result = await stored;
  if (result === null) throw await refusalWithoutSeat(ctx, userId, id);
  return result;
}

export async function sendHearts(ctx: Context, taps: Taps) {
  await ctx.limiter.spend(HEARTS, taps.userId, taps.count);
  return outcomeOf(ctx, taps, beat(ctx).hearts.add(taps));
}

export const sendComment = (ctx: Context, draft: Draft) => outcomeOf(ctx, draft, beat(ctx).comments.add(draft));
