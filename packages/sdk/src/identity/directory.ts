import { everyDevice, followList, listHistory, type ListHistory, type SignedList } from '@kosher/crypto/device-list';
import { CodedError } from '@kosher/types/errors';
import { keyRoutes, LISTS_PER_PAGE } from '@kosher/types/keys';
import mitt from 'mitt';
import { z } from 'zod';
import type { Client } from '../client';
import { Turns } from './turns';
import type { IdentityStore, SenderDevice } from './types';

const pinned = z.object({
  format: z.literal(1),
  history: listHistory,
  trust: z.enum(['unverified', 'verified', 'changed']),
  changedAt: z.number().nullable(),
});
export type Pin = z.infer<typeof pinned>;

const storeKey = (userId: string) => `keys/pin/${userId}`;

function follow(userId: string, before: ListHistory | null, list: SignedList) {
  try {
    return followList(userId, before, list);
  } catch {
    throw new CodedError('FORGED_DEVICE_LIST');
  }
}

function findDevice({ history }: Pin, deviceId: string): SenderDevice | undefined {
  const current = everyDevice(history.list).map((device) => ({ ...device, removedAt: null }));
  return [...current, ...history.former].find(({ id }) => id === deviceId);
}

/** The checked device lists of every account that this device has met. A pin only ever moves forward. */
export class Directory {
  readonly events = mitt<{ safety: string; moved: string }>();
  private readonly pins = new Map<string, Pin>();
  private readonly writes = new Turns();

  constructor(
    private readonly client: Client,
    private readonly store: IdentityStore,
  ) {}

  /** Only for an account that `read` or `refresh` has loaded. */
  peek(userId: string): Pin | null {
    return this.pins.get(userId) ?? null;
  }

  async read(userId: string): Promise<Pin | null> {
    const stored = this.pins.has(userId) ? null : await this.store.get(storeKey(userId));
    if (stored && !this.pins.has(userId)) this.pins.set(userId, pinned.parse(stored));
    return this.peek(userId);
  }

  async refresh(userId: string): Promise<Pin | null> {
    const after = (await this.read(userId))?.history.list.version ?? 0;
    const { items } = await this.client.api.call(keyRoutes.lists, { id: userId, after });
    await this.extend(userId, after, items);
    return items.length < LISTS_PER_PAGE ? this.peek(userId) : this.refresh(userId);
  }

  /** Adds the lists that follow version `after`, skipping those that another call has added meanwhile. */
  extend(userId: string, after: number, lists: SignedList[]): Promise<void> {
    return this.writes.take(async () => {
      const before = await this.read(userId);
      let history = before?.history ?? null;
      for (const list of lists.slice((history?.list.version ?? 0) - after)) history = follow(userId, history, list);
      if (!history || history === before?.history) return;

      const pin: Pin = { format: 1, trust: 'unverified', changedAt: null, ...before, history };
      if (!before || before.history.identitySince === history.identitySince) return this.save(userId, pin);
      const trust = before.trust === 'unverified' ? 'unverified' : 'changed';
      await this.save(userId, { ...pin, trust, changedAt: this.client.clock.now() });
      this.events.emit('safety', userId);
    });
  }

  /** `judge` sees the latest pin, and may throw. */
  setTrust(userId: string, judge: (pin: Pin) => Pin['trust']): Promise<void> {
    return this.writes.take(async () => {
      const pin = await this.read(userId);
      if (!pin) throw new CodedError('NO_KEYS_YET');
      await this.save(userId, { ...pin, trust: judge(pin), changedAt: null });
      this.events.emit('safety', userId);
    });
  }

  async senderDevice(senderId: string | null, deviceId: string): Promise<SenderDevice> {
    if (senderId) {
      const known = await this.read(senderId);
      const pin = known && findDevice(known, deviceId) ? known : await this.refresh(senderId);
      const device = pin && findDevice(pin, deviceId);
      if (device) return device;
      if (pin) throw new CodedError('FORGED_DEVICE_LIST');
    }
    // A deleted account has no lists. Like any first contact, its key is taken on the server's word.
    const { key } = await this.client.api.call(keyRoutes.orphanKey, { id: deviceId });
    return { key, removedAt: null };
  }

  idle(): Promise<void> {
    return this.writes.over();
  }

  private async save(userId: string, pin: Pin) {
    await this.store.commit({ [storeKey(userId)]: pin });
    this.pins.set(userId, pin);
    this.events.emit('moved', userId);
  }
}
