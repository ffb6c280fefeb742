import { distance, type Reception } from './rtp';

const MOST_MISSING = 200;
const MOST_ASKS = 8;

/** Follows the sequence numbers of one track from the host. */
export class Losses {
  /** Not wrapped at 65,536. */
  private highest?: number;
  private expected = 0;
  private skipped = 0;
  private lost = 0;
  /** How often each missing packet has been asked for. */
  private readonly missing = new Map<number, number>();

  /** Gives the packets that this one shows to be missing. */
  arrived(sequence: number): number[] {
    const previous = this.highest ?? sequence - 1;
    const step = distance(previous, sequence);
    this.missing.delete(sequence);
    if (step <= 0) return [];

    this.highest = previous + step;
    this.expected += step;
    this.skipped += step - 1;
    // After a long outage a keyframe is cheaper, and viewers ask for one.
    if (this.missing.size + step > MOST_MISSING) return [];
    const gap = Array.from({ length: step - 1 }, (_, index) => (previous + 1 + index) & 0xffff);
    for (const lost of gap) this.missing.set(lost, 1);
    return gap;
  }

  /** The packets that are still worth asking for again. */
  overdue(): number[] {
    for (const [sequence, asks] of this.missing) {
      if (asks < MOST_ASKS) this.missing.set(sequence, asks + 1);
      else this.missing.delete(sequence);
    }
    return [...this.missing.keys()];
  }

  /** Counts a resent packet as lost, since the host must slow down for it all the same. */
  report(): Reception {
    const fractionLost = this.expected > 0 ? this.skipped / this.expected : 0;
    this.lost += this.skipped;
    this.expected = this.skipped = 0;
    return { fractionLost, lost: this.lost, highest: this.highest ?? 0 };
  }
}
