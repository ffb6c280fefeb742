import type { ChatActions, ChatChange, ChatMessage } from '@kosher/sdk/chat/types';
import { Observable } from '@kosher/sdk/observable';

type Update = Pick<Extract<ChatChange, { type: 'messages' }>, 'upserted' | 'removed'>;

export interface TimelineState {
  /** Newest first. */
  items: ChatMessage[];
  hasMore: boolean;
  loading: boolean;
  error: unknown;
}

const PAGE = 30;
const SEEKING_PAGE = 200;

const placeOf = (message: ChatMessage) => message.seq ?? Number.MAX_SAFE_INTEGER;
const newestFirst = (a: ChatMessage, b: ChatMessage) => placeOf(b) - placeOf(a) || b.sentAt - a.sentAt;

/** A change to a message older than those loaded is left for its page to bring. */
function updated(items: ChatMessage[], hasMore: boolean, { upserted, removed }: Update): ChatMessage[] {
  const oldest = hasMore ? (items.at(-1)?.seq ?? 0) : 0;
  const fresh = new Map(
    upserted.filter((message) => placeOf(message) >= oldest).map((message) => [message.id, message]),
  );
  const kept = items.map((message) => {
    const newer = fresh.get(message.id);
    fresh.delete(message.id);
    return newer ?? message;
  });
  return [...[...fresh.values()].reverse(), ...kept].filter(({ id }) => !removed.includes(id)).sort(newestFirst);
}

/** The pages of one chat that have been read so far, kept current. */
export class Timeline {
  readonly state = new Observable<TimelineState>({ items: [], hasMore: false, loading: true, error: null });
  private cursor: string | undefined;
  /** A page may be older than the changes that came while it was being read. */
  private reading: { missed: Update[]; done: Promise<void> } | null = null;

  constructor(
    private readonly peerId: string,
    private readonly read: ChatActions['messages'],
  ) {}

  /** Reads as far back as before, so that the reader keeps their place. */
  readonly reload = () => this.load(undefined, Math.max(PAGE, this.state.get().items.length));

  readonly loadMore = (limit = PAGE) =>
    this.reading?.done ?? (this.cursor ? this.load(this.cursor, limit) : Promise.resolve());

  /** Reads back as far as a message, and says whether the chat has it. */
  async seek(messageId: string): Promise<boolean> {
    await this.reading?.done;
    for (;;) {
      const { items, hasMore, error } = this.state.get();
      if (items.some(({ id }) => id === messageId)) return true;
      if (!hasMore || error) return false;
      await this.loadMore(SEEKING_PAGE);
    }
  }

  apply(change: ChatChange) {
    if (change.type === 'signal' || (change.peerId ?? this.peerId) !== this.peerId) return;
    if (change.type === 'reload') return void this.reload();
    this.reading?.missed.push(change);
    const { items, hasMore } = this.state.get();
    this.change({ items: updated(items, hasMore, change) });
  }

  private load(cursor: string | undefined, limit: number): Promise<void> {
    const missed: Update[] = [];
    const finish = (outcome: () => Partial<TimelineState>) => {
      if (this.reading?.missed !== missed) return;
      this.reading = null;
      this.change({ ...outcome(), loading: false });
    };
    const done = this.read(this.peerId, { cursor, limit }).then(
      (page) =>
        finish(() => {
          this.cursor = page.nextCursor ?? undefined;
          const hasMore = page.nextCursor !== null;
          const before = cursor ? this.state.get().items : [];
          const known = new Set(before.map(({ id }) => id));
          const joined = [...before, ...page.items.filter(({ id }) => !known.has(id))];
          return { items: missed.reduce((items, change) => updated(items, hasMore, change), joined), hasMore };
        }),
      (error: unknown) => finish(() => ({ error })),
    );
    this.reading = { missed, done };
    this.change({ loading: true, error: null });
    return done;
  }

  private change(change: Partial<TimelineState>) {
    this.state.set({ ...this.state.get(), ...change });
  }
}
