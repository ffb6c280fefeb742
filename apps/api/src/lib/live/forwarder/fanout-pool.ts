import { CodedError } from '@kosher/types/errors';
import { paths } from '../../../paths';
import type { Offer } from '../offer';
import { Worker, type Listening } from './protocol';

/** Joins stall once a process holds about 200. */
const VIEWERS_PER_PROCESS = 125;
const MOST_PROCESSES = 8;
/** The next process starts this many viewers early, so that nobody waits for it. */
const HEADROOM = 25;

interface Fanout {
  worker: Worker;
  /** Each viewer's handle, with its feed. */
  viewers: Map<string, string>;
}

/** Spreads viewers over processes, each on the next UDP port after the hub's. One that dies is replaced on demand. */
export class FanoutPool {
  private readonly fanouts = new Map<number, Fanout>();

  constructor(
    private readonly listening: Listening,
    private readonly wantKeyframe: (feedId: string) => void,
  ) {
    this.keepRoom();
  }

  async play(feedId: string, handle: string, offer: Offer): Promise<string> {
    this.keepRoom();
    const fanout = [...this.fanouts.values()].find(({ viewers }) => viewers.size < VIEWERS_PER_PROCESS);
    if (!fanout) throw new CodedError('LIVE_FULL');
    fanout.viewers.set(handle, feedId);
    try {
      return await fanout.worker.ask({ type: 'play', feedId, handle, offer });
    } catch (error) {
      fanout.viewers.delete(handle);
      throw error;
    }
  }

  deliver(feedId: string, packets: Buffer[]): void {
    for (const { worker, viewers } of this.fanouts.values()) {
      if ([...viewers.values()].includes(feedId)) worker.tell({ type: 'packets', feedId, packets });
    }
  }

  /** Closes one viewer, or all those of a feed. */
  close(handleOrFeedId: string): void {
    for (const { worker, viewers } of this.fanouts.values()) {
      for (const [handle, feedId] of viewers) {
        if (handle === handleOrFeedId || feedId === handleOrFeedId) worker.tell({ type: 'close', handle });
      }
    }
  }

  private keepRoom() {
    const room = [...this.fanouts.values()].reduce((sum, { viewers }) => sum + VIEWERS_PER_PROCESS - viewers.size, 0);
    if (room > HEADROOM || this.fanouts.size === MOST_PROCESSES) return;
    let slot = 1;
    while (this.fanouts.has(slot)) slot++;

    const viewers = new Map<string, string>();
    const port = this.listening.port && this.listening.port + slot;
    const worker = new Worker(paths.worker('live-fanout'), { ...this.listening, port }, (notice) =>
      notice.type === 'gone' ? viewers.delete(notice.handle) : this.wantKeyframe(notice.feedId),
    );
    this.fanouts.set(slot, { worker, viewers });
    void worker.exited.then(() => this.fanouts.delete(slot));
  }
}
