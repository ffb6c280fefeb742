import { CodedError, hasCode } from '@kosher/types/errors';
import type { KeyStatus } from '@kosher/types/keys';
import type { Client } from '../client';
import { Observable } from '../observable';
import { Directory } from './directory';
import { deviceRecord, isListed, isMember, isRevoked, makeRecord, packageKey, RECORD_KEY, stateOf } from './record';
import type { DeviceRecord } from './record';
import { Turns } from './turns';
import type { IdentityNotices, IdentityOptions, IdentityState } from './types';

function setIfChanged<Value>(observable: Observable<Value>, value: Value) {
  if (JSON.stringify(value) !== JSON.stringify(observable.get())) observable.set(value);
}

/** The server could not be asked. The next connection tries again. */
export const isPassing = (error: unknown) =>
  hasCode(error, 'OFFLINE', 'TIMEOUT', 'FILTERED', 'UNAVAILABLE', 'RATE_LIMITED') ||
  hasCode(error, 'RESTING', 'SUSPENDED', 'UNAUTHENTICATED');

/** This device's keys and what it knows of its account, shared by the steps in this folder. */
export class Keyring {
  readonly state = new Observable<IdentityState>({ status: 'loading' });
  readonly notices = new Observable<IdentityNotices>({ freshStart: null, newDevices: [], history: 'complete' });
  readonly directory: Directory;
  /** Held by whatever syncs or changes the account's list. */
  readonly turns = new Turns();
  record: DeviceRecord | null = null;
  status: KeyStatus | null = null;
  /** A restore that has not finished. It closes over the vault's keys, which are never stored. */
  restore: (() => Promise<void>) | null = null;
  stopped = false;
  private loaded = false;
  private readonly writes = new Turns();
  private readonly chores = new Map<string, Promise<void>>();

  constructor(
    readonly client: Client,
    readonly options: IdentityOptions,
  ) {
    this.directory = new Directory(client, options.store);
    this.directory.events.on('moved', (userId) => userId === options.userId && this.show());
  }

  get history() {
    return this.directory.peek(this.options.userId)?.history ?? null;
  }

  /** A store that fails is never taken for an empty one. */
  async load(): Promise<void> {
    if (this.loaded) return;
    try {
      this.record = deviceRecord.nullish().parse(await this.options.store.get(RECORD_KEY)) ?? null;
      await this.directory.read(this.options.userId);
    } catch {
      throw new CodedError('KEYS_UNREADABLE');
    }
    this.loaded = true;
    this.show();
  }

  membership() {
    const { record, history } = this;
    return record && history && isMember(record, history) ? { record, history } : null;
  }

  member() {
    const membership = this.membership();
    if (!membership) throw new CodedError('DEVICE_NOT_LISTED');
    return membership;
  }

  accountKeys() {
    const keys = this.record?.accountKeys.find(({ publicKey }) => publicKey === this.history?.list.accountKey);
    if (!keys) throw new CodedError('KEYS_UNREADABLE');
    return keys;
  }

  /** The record of a device that is about to join. One that was ever listed joins as a new device. */
  async candidate(): Promise<DeviceRecord> {
    const { record, history } = this;
    if (this.membership()) throw new CodedError('CONFLICT');
    if (record && !(history && (isRevoked(record, history) || isListed(record, history)))) return record;
    const fresh = await makeRecord();
    const oldPackages = Object.fromEntries(record?.packageIds.map((id) => [packageKey(id), null]) ?? []);
    await this.writes.take(() => this.write(fresh, oldPackages));
    return fresh;
  }

  update(edit: (record: DeviceRecord) => Partial<DeviceRecord>, alongside: Record<string, unknown> = {}) {
    return this.writes.take(async () => {
      if (!this.record) throw new CodedError('DEVICE_NOT_LISTED');
      await this.write({ ...this.record, ...edit(this.record) }, alongside);
    });
  }

  show() {
    const { record, history, status } = this;
    if (!history) return;
    const joined = this.membership() && status?.devices.filter(({ id }) => !record?.seenDevices.includes(id));
    const unfinished = record?.restoreUnfinished ? 'interrupted' : 'complete';
    setIfChanged(this.notices, {
      freshStart: status?.freshStart ?? null,
      newDevices: joined?.map(({ name }) => name) ?? [],
      history: this.chores.has('restore') ? 'restoring' : unfinished,
    });
    setIfChanged(this.state, stateOf(record, history));
  }

  /** Starts work that nobody waits for, unless work of that name is running. */
  inBackground(name: 'restore' | 'stock' | 'send history', work: () => Promise<void>) {
    if (this.stopped || this.chores.has(name)) return;
    const chore = work()
      .catch((error: unknown) => this.report(error))
      .then(() => {
        this.chores.delete(name);
        this.show();
      });
    this.chores.set(name, chore);
    this.show();
  }

  report(error: unknown) {
    if (!this.stopped && !isPassing(error)) this.options.onError?.(error);
  }

  async stop() {
    this.stopped = true;
    await this.turns.over();
    await Promise.all(this.chores.values());
    await this.directory.idle();
  }

  private async write(record: DeviceRecord, alongside: Record<string, unknown>) {
    await this.options.store.commit({ ...alongside, [RECORD_KEY]: record });
    this.record = record;
    this.show();
  }
}
