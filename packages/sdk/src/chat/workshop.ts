import { createWordFilter, type WordFilter } from '@kosher/rules/word-filter';
import { CodedError, type ErrorCode } from '@kosher/types/errors';
import mitt from 'mitt';
import type { Client } from '../client';
import { isPassing } from '../identity/keyring';
import { activeDeviceId, type Identity } from '../identity/types';
import type { Ledger } from './ledger';
import type { ChatChange, MessengerOptions } from './types';

const FIRST_RETRY_MS = 200;
const LONGEST_RETRY_MS = 30_000;

export const codeOf = (error: unknown): ErrorCode => (error instanceof CodedError ? error.code : 'INTERNAL');

/** Lets the screen draw during long work. */
export const breathe = () => new Promise<void>((resolve) => setTimeout(resolve));

/** What the parts of a messenger share, and the keeper of their background work. */
export class Workshop {
  readonly events = mitt<{ change: ChatChange; typing: string; trouble: ErrorCode | null }>();
  readonly userId: string;
  filter: WordFilter = createWordFilter({ terms: [], allowed: [] });
  private readonly stopping = new AbortController();
  private readonly running = new Set<Promise<unknown>>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly failures = new Map<string, number>();

  constructor(
    readonly client: Client,
    readonly options: MessengerOptions,
    readonly ledger: Ledger,
    readonly identity: Identity,
  ) {
    this.userId = options.userId;
  }

  get signal() {
    return this.stopping.signal;
  }

  get deviceId() {
    return activeDeviceId(this.identity.state.get());
  }

  /** The client outlives a sign-out, and one account's mail must never move under another's session. */
  get online(): boolean {
    const auth = this.client.auth.state.get();
    const signedIn = auth.status === 'signedIn' && auth.userId === this.userId;
    return signedIn && !this.signal.aborted && this.deviceId !== null && this.client.realtime.link.get() === 'online';
  }

  requireOnline(): string {
    if (!this.online || !this.deviceId) throw new CodedError('OFFLINE');
    return this.deviceId;
  }

  now = () => this.client.clock.now();

  report(error: unknown) {
    if (!this.signal.aborted && !isPassing(error)) this.options.onError?.(error);
  }

  inBackground(work: () => Promise<unknown>) {
    if (this.signal.aborted) return;
    const task = work()
      .catch((error: unknown) => this.report(error))
      .finally(() => this.running.delete(task));
    this.running.add(task);
  }

  /** Replaces the timer of the same name. */
  after(name: string, ms: number, run: () => void) {
    clearTimeout(this.timers.get(name));
    if (this.signal.aborted) return;
    const fire = () => {
      this.timers.delete(name);
      run();
    };
    this.timers.set(name, setTimeout(fire, ms));
  }

  /** Waits longer after each failure in a row, or for as long as the server asks. */
  retryLater(name: string, error: unknown, run: () => void) {
    const failures = this.failures.get(name) ?? 0;
    this.failures.set(name, failures + 1);
    const asked = error instanceof CodedError ? Number(error.details?.retryAfterSeconds ?? 0) * 1000 : 0;
    this.after(name, Math.min(LONGEST_RETRY_MS, Math.max(asked, FIRST_RETRY_MS * 2 ** failures)), run);
  }

  succeeded(name: string) {
    this.failures.delete(name);
  }

  async stop() {
    this.stopping.abort();
    for (const timer of this.timers.values()) clearTimeout(timer);
    await Promise.all(this.running);
  }
}
