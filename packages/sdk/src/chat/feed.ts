import { Observable } from '../observable';
import type { ChatEdit } from './chat-edit';
import { isQueuedMessage } from './entries';
import type { Edit } from './ledger';
import { isRequest, isVisible } from './records';
import type { Chat, MessengerState } from './types';
import { chatOf, pictureRuleAt, queuedViewOf, viewOf } from './views';
import type { Workshop } from './workshop';

const TYPING_SHOWN_MS = 6_000;

/** Tells screens what each commit has changed. */
export class Feed {
  readonly state: Observable<MessengerState>;
  private readonly chats = new Map<string, Chat>();
  private readonly typing = new Set<string>();
  private queuedIds = new Set<string>();
  private shownSettings;

  constructor(private readonly shop: Workshop) {
    this.shownSettings = shop.ledger.settings;
    this.state = new Observable<MessengerState>({
      loaded: false,
      chats: [],
      settings: this.settings(),
      unsent: 0,
      trouble: null,
    });
    shop.ledger.onCommit((edit) => this.announce(edit).catch((error: unknown) => shop.report(error)));
    shop.events.on('trouble', (trouble) => {
      if (trouble !== this.state.get().trouble) this.state.set({ ...this.state.get(), trouble });
    });
    shop.events.on('typing', (peerId) => {
      this.setTyping(peerId, true);
      shop.after(`typing ${peerId}`, TYPING_SHOWN_MS, () => this.setTyping(peerId, false));
    });
  }

  chat = (peerId: string) => chatOf(this.shop, peerId, this.typing.has(peerId));

  /** After loading, and after a change to the settings or the word list. */
  showAll() {
    const { heads, outbox, settings } = this.shop.ledger;
    this.shownSettings = settings;
    this.show([...heads.keys(), ...[...outbox.values()].map(({ peerId }) => peerId)]);
    this.shop.events.emit('change', { type: 'reload', peerId: null });
  }

  private settings() {
    const { settings } = this.shop.ledger;
    const { showTyping, readMarks, pinHash } = settings;
    return { showTyping, readMarks, pictures: pictureRuleAt(settings, Infinity), picturesLocked: pinHash !== null };
  }

  private setTyping(peerId: string, typing: boolean) {
    if (typing) this.typing.add(peerId);
    else this.typing.delete(peerId);
    this.show([peerId]);
  }

  private show(peerIds: Iterable<string>) {
    const { ledger, userId } = this.shop;
    for (const peerId of new Set(peerIds)) if (peerId !== userId) this.chats.set(peerId, this.chat(peerId));
    const chats = [...this.chats.values()].filter(({ last, draft }) => last ?? draft);
    this.queuedIds = new Set([...ledger.outbox.values()].filter(isQueuedMessage).map(({ id }) => id));
    this.state.set({
      ...this.state.get(),
      loaded: true,
      chats: chats.sort((a, b) => b.updatedAt - a.updatedAt),
      settings: this.settings(),
      unsent: this.queuedIds.size,
    });
  }

  private async announce(edit: Edit) {
    const dequeued = [...edit.entries].flatMap(([id, entry]) => (!entry && this.queuedIds.has(id) ? [id] : []));
    for (const [peerId, chat] of edit.chats) {
      if (chat.arrived.length > 0) this.typing.delete(peerId);
    }
    if (this.shownSettings === this.shop.ledger.settings) this.show(edit.chats.keys());
    else this.showAll();
    for (const chat of edit.chats.values()) await this.announceChat(edit, chat, dequeued);
  }

  private async announceChat(edit: Edit, { head, before, changed, arrived, reload }: ChatEdit, dequeued: string[]) {
    const { shop } = this;
    const { peerId } = head;
    if (reload || (isRequest(before) && !isRequest(head))) shop.events.emit('change', { type: 'reload', peerId });
    if (reload && arrived.length === 0) return;

    const quoting = changed.size === 0 ? [] : shop.ledger.shelf.cachedOf(peerId);
    const replies = quoting.filter(({ id, replyTo }) => replyTo && changed.has(replyTo.id) && !changed.has(id));
    const stored = [...changed.values(), ...replies];
    const queued = shop.ledger.queuedFor(peerId).filter(({ id }) => edit.entries.has(id));
    const upserted = await Promise.all([
      ...stored.filter(isVisible).map((message) => viewOf(shop, peerId, message)),
      ...queued.map((entry) => queuedViewOf(shop, entry)),
    ]);
    const removed = [...changed.keys(), ...dequeued].filter((id) => !upserted.some((view) => view.id === id));
    if (upserted.length + removed.length === 0) return;
    shop.events.emit('change', { type: 'messages', peerId, upserted, removed, arrived });
  }
}
