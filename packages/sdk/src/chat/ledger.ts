import { Turns } from '../identity/turns';
import type { Changes } from '../storage/store';
import { ChatEdit } from './chat-edit';
import { isQueuedMessage, type Entry, type Outgoing } from './entries';
import type { CarriedSettings } from './notes';
import { blankHead, type Head } from './records';
import { storeKey, type Shelf } from './shelf';

const FIRST_SETTINGS: CarriedSettings = {
  showTyping: true,
  readMarks: true,
  pictureRules: [],
  pinHash: null,
  picturesChangedAt: 0,
  changedAt: 0,
};

/** Changes that are stored together or not at all. */
export class Edit {
  readonly chats = new Map<string, ChatEdit>();
  /** Null takes an entry out. */
  readonly entries = new Map<string, Entry | null>();
  readonly values: Changes = {};
  readonly afterwards: (() => void)[] = [];
  settings: CarriedSettings;

  constructor(private readonly ledger: Ledger) {
    this.settings = ledger.settings;
  }

  chat(peerId: string): ChatEdit {
    const chat = this.chats.get(peerId) ?? new ChatEdit(this.ledger.shelf, this.ledger.headOf(peerId));
    this.chats.set(peerId, chat);
    return chat;
  }

  enqueue<Item extends Outgoing & Pick<Entry, 'undo'>>(outgoing: Item): Item & Entry {
    const entry = { ...outgoing, ...this.ledger.nextPlace() };
    this.keep(entry);
    return entry;
  }

  keep(entry: Entry) {
    this.chat(entry.peerId);
    this.entries.set(entry.id, entry);
  }

  drop(entry: Entry) {
    this.chat(entry.peerId);
    this.entries.set(entry.id, null);
  }

  write(changes: Changes) {
    Object.assign(this.values, changes);
  }
}

/** The account's chats on this device. Memory changes only after the store has, so a crash loses nothing shown. */
export class Ledger {
  readonly heads = new Map<string, Head>();
  /** In order of sending. */
  readonly outbox = new Map<string, Entry>();
  settings = FIRST_SETTINGS;
  private readonly listeners: ((edit: Edit) => void | Promise<void>)[] = [];
  private readonly turns = new Turns();
  private lastOrder = 0;

  constructor(
    readonly shelf: Shelf,
    private readonly now: () => number,
  ) {}

  async load() {
    const { shelf } = this;
    await shelf.load();
    for (const head of await shelf.all<Head>('head')) this.heads.set(head.peerId, head);
    for (const entry of (await shelf.all<Entry>('outbox')).sort((a, b) => a.order - b.order)) {
      this.outbox.set(entry.id, entry);
      this.lastOrder = entry.order;
    }
    this.settings = ((await shelf.get(storeKey('settings'))) as CarriedSettings | null) ?? FIRST_SETTINGS;
  }

  headOf = (peerId: string) => this.heads.get(peerId) ?? blankHead(peerId);
  entriesFor = (peerId: string) => [...this.outbox.values()].filter((entry) => entry.peerId === peerId);
  queuedFor = (peerId: string) => this.entriesFor(peerId).filter(isQueuedMessage);
  nextPlace = () => ({ order: ++this.lastOrder, createdAt: this.now() });
  idle = () => this.turns.over();

  /** Listeners run before the next change begins. */
  onCommit(listener: (edit: Edit) => void | Promise<void>) {
    this.listeners.push(listener);
  }

  /** Reads between two changes, so that the result and the change feed agree on the order of things. */
  read<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turns.take(work);
  }

  /** Changes take turns, so `work` must not wait for the network. */
  change<Result>(work: (edit: Edit) => Result | Promise<Result>): Promise<Result> {
    return this.turns.take(async () => {
      const edit = new Edit(this);
      const result = await work(edit);
      const changes = { ...edit.values };
      for (const chat of edit.chats.values()) Object.assign(changes, await chat.finish());
      for (const [id, entry] of edit.entries) changes[storeKey('outbox', id)] = entry;
      if (edit.settings !== this.settings) changes[storeKey('settings')] = edit.settings;
      const changed = Object.keys(changes).length > 0;

      if (changed) await this.shelf.commit(changes);
      for (const [peerId, { head }] of edit.chats) this.heads.set(peerId, head);
      for (const [id, entry] of edit.entries) {
        if (entry) this.outbox.set(id, entry);
        else this.outbox.delete(id);
      }
      this.settings = edit.settings;
      for (const step of edit.afterwards) step();
      for (const listener of changed ? this.listeners : []) await listener(edit);
      return result;
    });
  }
}
