import type { Changes } from '../storage/store';
import { attachmentOf } from './notes';
import { isIntact, isVisible, pageOf, type Head, type StoredMessage } from './records';
import { pageKey, storeKey, type Shelf } from './shelf';

/** Past this many pages, screens are told to read again. */
const MOST_LISTED_PAGES = 8;

function isUnread(message: StoredMessage | undefined, readSeq: number) {
  if (!message || message.own || message.seq <= readSeq || !isVisible(message)) return false;
  const { content } = message;
  return content.kind === 'call' ? content.call.outcome === 'missed' : !['gone', 'timer'].includes(content.kind);
}

/** Unsaved changes to one chat. It keeps the head in step with the pages. */
export class ChatEdit {
  readonly head: Head;
  readonly changed = new Map<string, StoredMessage>();
  readonly arrived: string[] = [];
  readonly droppedFiles: string[] = [];
  /** Too much has changed to list. */
  reload = false;
  private readonly pages = new Map<number, StoredMessage[]>();

  constructor(
    private readonly shelf: Shelf,
    readonly before: Head,
  ) {
    this.head = { ...before, timers: { ...before.timers } };
  }

  /** Newest first. */
  pageNumbers(): number[] {
    return [...new Set([...this.shelf.pagesOf(this.head.peerId), ...this.pages.keys()])].sort((a, b) => b - a);
  }

  async page(page: number): Promise<StoredMessage[]> {
    return this.pages.get(page) ?? this.shelf.page(this.head.peerId, page);
  }

  async get({ id, seq }: { id: string; seq: number }): Promise<StoredMessage | undefined> {
    return (await this.page(pageOf(seq))).find((message) => message.id === id);
  }

  async put(message: StoredMessage): Promise<void> {
    const old = await this.get(message);
    const others = (await this.page(pageOf(message.seq))).filter((other) => other !== old);
    this.pages.set(
      pageOf(message.seq),
      [...others, message].sort((a, b) => a.seq - b.seq),
    );
    this.changed.set(message.id, message);
    const file = old && attachmentOf(old.content);
    if (file && !attachmentOf(message.content)) this.droppedFiles.push(file.mediaId);
    const { readSeq } = this.before;
    this.head.unread += Number(isUnread(message, readSeq)) - Number(isUnread(old, readSeq));
  }

  /** Deletes the chat up to a message. */
  async clear(cleared: Head['cleared']): Promise<void> {
    if (cleared.at <= this.head.cleared.at) return;
    Object.assign(this.head, { cleared, readSeq: Math.max(this.head.readSeq, cleared.upTo) });
    this.reload = true;
    for (const page of this.pageNumbers().filter((number) => number <= pageOf(cleared.upTo))) {
      const messages = await this.page(page);
      const going = messages.filter(({ seq }) => seq <= cleared.upTo);
      this.droppedFiles.push(...going.flatMap(({ content }) => attachmentOf(content)?.mediaId ?? []));
      this.pages.set(page, messages.slice(going.length));
    }
  }

  async finish(): Promise<Changes> {
    const { head, before } = this;
    const changes: Changes = {};
    for (const [page, messages] of this.pages) {
      changes[pageKey(head.peerId, page)] = messages.length > 0 ? messages : null;
      this.noteTimers(page, messages);
    }
    if (this.pages.size > 0) await this.findLast();
    if (head.readSeq !== before.readSeq || head.cleared !== before.cleared) await this.countUnread();
    await this.listBetween(before.deliveredSeq, head.deliveredSeq);
    await this.listBetween(before.peerReadSeq, head.peerReadSeq);
    await this.listBetween(before.readSeq, head.readSeq);
    if (JSON.stringify(head) !== JSON.stringify(before)) changes[storeKey('head', head.peerId)] = head;
    return changes;
  }

  private noteTimers(page: number, messages: StoredMessage[]) {
    const timed = messages.filter((message) => message.disappearAfter > 0 && isIntact(message));
    const deadlines = timed.flatMap(({ expiresAt }) => expiresAt ?? []);
    const unread = timed.some(({ own, expiresAt }) => !own && expiresAt === null);
    const { [page]: _earlier, ...others } = this.head.timers;
    const due = deadlines.length > 0 ? Math.min(...deadlines) : null;
    this.head.timers = timed.length > 0 ? { ...others, [page]: { due, unread } } : others;
  }

  private async findLast() {
    const { head } = this;
    head.last = null;
    for (const page of this.pageNumbers()) {
      head.last = (await this.page(page)).filter(isVisible).at(-1) ?? null;
      if (head.last) break;
    }
    head.lastSeq = Math.max(head.lastSeq, head.last?.seq ?? 0);
    head.updatedAt = Math.max(head.updatedAt, head.last?.sentAt ?? 0);
  }

  private async countUnread() {
    const { head } = this;
    head.unread = 0;
    for (const page of this.pageNumbers().filter((number) => number >= pageOf(head.readSeq))) {
      head.unread += (await this.page(page)).filter((message) => isUnread(message, head.readSeq)).length;
    }
  }

  /** A mark has moved, which changes the status of the messages that it passed. */
  private async listBetween(from: number, to: number) {
    if (to <= from || this.reload) return;
    const pages = this.pageNumbers().filter((page) => page >= pageOf(from) && page <= pageOf(to));
    this.reload = pages.length > MOST_LISTED_PAGES;
    for (const page of this.reload ? [] : pages) {
      const passed = (await this.page(page)).filter(({ seq }) => seq > from && seq <= to);
      for (const message of passed) this.changed.set(message.id, message);
    }
  }
}
