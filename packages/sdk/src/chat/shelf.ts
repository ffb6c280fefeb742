import { CodedError, hasCode } from '@kosher/types/errors';
import type { Changes, Store } from '../storage/store';
import type { StoredMessage } from './records';

/** The number is the version of every stored chat record. */
export const storeKey = (...parts: (string | number)[]) => ['chat1', ...parts].join('/');
export const pageKey = (peerId: string, page: number) => storeKey('page', peerId, page);

const PAGES = storeKey('page', '');
const CACHED_PAGES = 200;
const PAGES_NEVER_EVICTED = 4;
const EVICTED_AT_ONCE = 20;

function placeOf(key: string) {
  const [peerId = '', page] = key.slice(PAGES.length).split('/');
  return { peerId, page: Number(page) };
}

/** The store, with an index and a cache of history pages. When the store is full, the oldest history makes room. */
export class Shelf implements Store {
  private readonly index = new Map<string, Set<number>>();
  private readonly cache = new Map<string, StoredMessage[]>();
  private commits = 0;
  private closed = false;

  constructor(private readonly store: Store) {}

  async load() {
    for (const key of await this.store.keys(PAGES)) this.note(key, true);
  }

  close() {
    this.closed = true;
  }

  get = (key: string) => this.store.get(key);
  keys = (prefix: string) => this.store.keys(prefix);

  async all<Value>(kind: string): Promise<Value[]> {
    const values = await Promise.all((await this.keys(storeKey(kind, ''))).map(this.get));
    return values as Value[];
  }

  /** Newest first. */
  pagesOf(peerId: string): number[] {
    return [...(this.index.get(peerId) ?? [])].sort((a, b) => b - a);
  }

  cachedOf(peerId: string): StoredMessage[] {
    return [...this.cache].flatMap(([key, messages]) => (key.startsWith(`${PAGES}${peerId}/`) ? messages : []));
  }

  /** Oldest first. It must not be changed. */
  async page(peerId: string, page: number): Promise<StoredMessage[]> {
    if (!this.index.get(peerId)?.has(page)) return [];
    const key = pageKey(peerId, page);
    const before = this.commits;
    const messages = this.cache.get(key) ?? ((await this.store.get(key)) as StoredMessage[] | null) ?? [];
    // What was read across a write may be out of date.
    if (before === this.commits) this.remember(key, messages);
    return messages;
  }

  async commit(changes: Changes): Promise<void> {
    if (this.closed) throw new CodedError('CANCELLED');
    try {
      await this.write(changes);
    } catch (error) {
      const spare = hasCode(error, 'DEVICE_FULL') ? this.sparePages() : [];
      if (spare.length === 0) throw error;
      await this.write(Object.fromEntries(spare.map((key) => [key, null])));
      await this.commit(changes);
    }
  }

  private async write(changes: Changes) {
    await this.store.commit(changes);
    for (const [key, value] of Object.entries(changes)) {
      if (!key.startsWith(PAGES)) continue;
      this.commits++;
      this.note(key, value !== null);
      if (value === null) this.cache.delete(key);
      else this.remember(key, value as StoredMessage[]);
    }
  }

  private sparePages(): string[] {
    const [longest] = [...this.index].sort(([, a], [, b]) => b.size - a.size);
    if (!longest) return [];
    const spare = this.pagesOf(longest[0]).slice(PAGES_NEVER_EVICTED).slice(-EVICTED_AT_ONCE);
    return spare.map((page) => pageKey(longest[0], page));
  }

  private note(key: string, present: boolean) {
    const { peerId, page } = placeOf(key);
    const pages = this.index.get(peerId) ?? new Set();
    if (present) pages.add(page);
    else pages.delete(page);
    this.index.set(peerId, pages);
  }

  private remember(key: string, messages: StoredMessage[]) {
    this.cache.delete(key);
    this.cache.set(key, messages);
    const [oldest] = this.cache.keys();
    if (oldest && this.cache.size > CACHED_PAGES) this.cache.delete(oldest);
  }
}
