import { randomId } from '@kosher/crypto/random-id';
import { LIVE_LIMITS } from '@kosher/types/live';
import { liveEvents } from '@kosher/types/live-room';
import { Observable } from '../observable';
import type { Realtime } from '../realtime';

const BATCH_MS = 1_000;
// In a crowd nobody can tell whose hearts came when, and fewer batches leave the server room for comments.
const CROWDED_BATCH_MS = 2_400;
const CROWD_HEARTS = 200;

/** One device's view of a broadcast's hearts. A tap shows at once, and is sent until the server has stored it. */
export class Hearts {
  /** The stored total, plus this device's taps that are still on their way. */
  readonly shown = new Observable(0);
  private readonly tallyId = randomId();
  private readonly listeners = new Set<(count: number) => void>();
  private stored = 0;
  private taps = 0;
  private acknowledged = 0;
  /** Others' hearts that have been announced to listeners, or that came before this device joined. */
  private accountedFor?: number;
  /** The batch in the air, which a total may or may not include yet. */
  private uncertain = 0;
  private sending?: Promise<void>;
  private pause?: ReturnType<typeof setTimeout>;
  private storedAtLastBatch?: number;
  private stopped = false;

  constructor(
    private readonly realtime: Realtime,
    private readonly liveId: string,
  ) {}

  /** How many taps the server has not yet acknowledged. */
  get unsent(): number {
    return this.taps - this.acknowledged;
  }

  /** The first tap leaves at once, and those after it in batches. */
  tap(): void {
    this.taps++;
    this.show();
    this.sendSoon();
  }

  onOthers(listener: (count: number) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  learn(total: number): void {
    this.stored = Math.max(this.stored, total);
    const others = this.stored - this.acknowledged - this.uncertain;
    const fresh = others - (this.accountedFor ?? others);
    if (fresh >= 0) this.accountedFor = others;
    if (fresh > 0) for (const listener of this.listeners) listener(fresh);
    this.show();
  }

  /** Sends what is left once, without waiting for the next batch. */
  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.pause);
    await this.sending;
    if (this.unsent > 0) await this.send();
  }

  // Counting the batch in the air as stored, once the total could hold it, means that the figure never falls back.
  private show() {
    const others = Math.max(this.accountedFor ?? 0, this.stored - this.acknowledged - this.uncertain);
    this.shown.set(others + this.taps);
  }

  private sendSoon() {
    if (this.stopped || this.sending || this.pause || this.unsent === 0) return;
    const crowded = this.stored - (this.storedAtLastBatch ?? this.stored) > CROWD_HEARTS;
    this.storedAtLastBatch = this.stored;
    this.pause = setTimeout(
      () => {
        this.pause = undefined;
        this.sendSoon();
      },
      crowded ? CROWDED_BATCH_MS : BATCH_MS,
    );
    this.sending = this.send().then(() => {
      this.sending = undefined;
      this.sendSoon();
    });
  }

  private async send() {
    const count = (this.uncertain = Math.min(this.unsent, LIVE_LIMITS.heartsAtOnce));
    const upTo = this.acknowledged + count;
    try {
      const { hearts } = await this.realtime.request(liveEvents.heart, {
        id: this.liveId,
        tallyId: this.tallyId,
        upTo,
        count,
      });
      this.acknowledged = upTo;
      this.uncertain = 0;
      this.learn(hearts);
    } catch {
      // The next batch repeats these taps. The room reports whatever makes that pointless, and stops this.
    }
  }
}
