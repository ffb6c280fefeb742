import { hashPin, pinMatches } from '@kosher/crypto/pin';
import { Observable } from '@kosher/sdk/observable';
import { CodedError } from '@kosher/types/errors';
import { createContext } from 'react';
import { z } from 'zod';
import { lockStore } from '../../platform/lock-store';
import { useProvided } from '../client';

const FREE_GUESSES = 5;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 3_600_000;
const MINUTE_MS = 60_000;

const savedLock = z.object({
  version: z.literal(1),
  hash: z.string(),
  afterMinutes: z.number(),
  wrongGuesses: z.number(),
  waitUntil: z.number(),
});
type SavedLock = z.infer<typeof savedLock>;

export type LockState = { status: 'loading' | 'off' | 'locked' } | { status: 'open'; afterMinutes: number };

/** One account's PIN on this device. The store is read each time, since another tab may have changed it. */
export class AppLock {
  readonly state = new Observable<LockState>({ status: 'loading' });
  private readonly key: string;
  private leftAt: number | null = null;

  constructor(
    userId: string,
    private readonly clock: { now(): number },
  ) {
    this.key = `app-lock.${userId}`;
  }

  /** A store that cannot be read may hold a PIN, so it locks. */
  async start() {
    const hasPin = await this.read().then(Boolean, () => true);
    this.state.set({ status: hasPin ? 'locked' : 'off' });
  }

  lock() {
    if (this.state.get().status === 'open') this.state.set({ status: 'locked' });
  }

  leave() {
    const state = this.state.get();
    this.leftAt ??= this.clock.now();
    if (state.status === 'open' && state.afterMinutes === 0) this.lock();
  }

  async comeBack() {
    const state = this.state.get();
    const awayMs = this.leftAt === null ? null : this.clock.now() - this.leftAt;
    this.leftAt = null;
    if (awayMs === null) return;
    if (state.status !== 'open') return this.start();
    if (awayMs < 0 || awayMs >= state.afterMinutes * MINUTE_MS) this.lock();
  }

  async unlock(pin: string) {
    const saved = await this.check(pin);
    this.state.set(saved ? { status: 'open', afterMinutes: saved.afterMinutes } : { status: 'off' });
  }

  async turnOn(pin: string) {
    await this.open({ version: 1, hash: await hashPin(pin), afterMinutes: 1, wrongGuesses: 0, waitUntil: 0 });
  }

  async setDelay(afterMinutes: number) {
    const saved = await this.read();
    if (saved) await this.open({ ...saved, afterMinutes });
  }

  async turnOff(pin: string) {
    await this.check(pin);
    await this.forget();
    this.state.set({ status: 'off' });
  }

  /** For signing out. It leaves the state alone, so that a locked app stays covered meanwhile. */
  forget() {
    return lockStore.remove(this.key);
  }

  /** A guess is counted before it is judged, so that closing the app does not take it back. */
  private async check(pin: string) {
    const saved = await this.read();
    if (!saved) return null;
    const now = this.clock.now();
    if (now < saved.waitUntil)
      throw new CodedError('LOCK_PIN_WAIT', { seconds: Math.ceil((saved.waitUntil - now) / 1000) });
    const wrongGuesses = saved.wrongGuesses + 1;
    const waitMs = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (wrongGuesses - FREE_GUESSES));
    await this.write({ ...saved, wrongGuesses, waitUntil: wrongGuesses < FREE_GUESSES ? 0 : now + waitMs });
    if (!(await pinMatches(saved.hash, pin))) throw new CodedError('WRONG_LOCK_PIN');
    await this.write({ ...saved, wrongGuesses: 0, waitUntil: 0 });
    return saved;
  }

  private async open(saved: SavedLock) {
    await this.write(saved);
    this.state.set({ status: 'open', afterMinutes: saved.afterMinutes });
  }

  private async read(): Promise<SavedLock | null> {
    try {
      return savedLock.nullable().parse(JSON.parse((await lockStore.read(this.key)) ?? 'null'));
    } catch {
      throw new CodedError('KEYS_UNREADABLE');
    }
  }

  private write(saved: SavedLock) {
    return lockStore.write(this.key, JSON.stringify(saved));
  }
}

export const AppLockContext = createContext<AppLock | null>(null);

export const useAppLock = () => useProvided(AppLockContext);
