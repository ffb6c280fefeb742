import { chatEvents, MAIL_SLICE, type Delivery } from '@kosher/types/chat';
import { hasCode } from '@kosher/types/errors';
import { Turns } from '../identity/turns';
import { Acknowledgements } from './acknowledgements';
import { applyNote, chatFor, placeOf } from './apply';
import { withdrawMessage } from './history-changes';
import { dropOldLanes, InLanes } from './in-lanes';
import type { Edit } from './ledger';
import type { Note } from './notes';
import { address, type Mail } from './opening';
import type { Repairs } from './repair';
import { refreshStanding } from './standing';
import type { Reviews } from './supervision';
import { breathe, type Workshop } from './workshop';

const STORED_AT_ONCE = 25;
const WORK_BETWEEN_FRAMES_MS = 40;
const SIGNAL_LIFE_MS = 60_000;
/** A push can be lost between server processes. */
const FETCH_EVERY_MS = 120_000;

type Opened = Awaited<ReturnType<InLanes['open']>>;

const isPassing = ({ purpose }: Delivery) => purpose === 'passing';
const isNotice = ({ purpose }: Delivery) => purpose === 'removal' || purpose === 'approval';

/**
 * Pushed mail is opened at once if it is next in its lane. Anything else means that mail was missed, so the mailbox,
 * which has it all in order, is fetched instead. Mail is acknowledged only after it is stored.
 */
export class Inbox {
  private pushed: Delivery[] = [];
  private behind = true;
  private scheduled = false;
  private tidied = false;
  private readonly turns = new Turns();
  private readonly acknowledgements: Acknowledgements;

  constructor(
    private readonly shop: Workshop,
    private readonly repairs: Repairs,
    private readonly reviews: Reviews,
  ) {
    this.acknowledgements = new Acknowledgements(shop);
  }

  /** With no items, the mailbox is fetched. */
  receive(items: Delivery[]) {
    const { shop } = this;
    this.behind ||= items.length === 0;
    if (!shop.online) return;
    this.pushed.push(...items);
    if (this.scheduled) return;
    this.scheduled = true;
    shop.inBackground(() =>
      this.work().catch((error: unknown) => {
        shop.retryLater('inbox', error, () => this.receive([]));
        if (!hasCode(error, 'DEVICE_FULL')) throw error;
        shop.events.emit('trouble', error.code);
      }),
    );
  }

  /** Resolves when everything that the server had at the call is stored. */
  catchUp(): Promise<void> {
    this.behind = true;
    return this.work();
  }

  private work() {
    return this.turns.take(async () => {
      this.scheduled = false;
      try {
        const items = [...this.pushed];
        const inOrder = await this.isNextInLanes(items);
        await (inOrder && !this.behind ? this.takePushed(items.length) : this.fetchAll());
      } catch (error) {
        this.behind = true;
        throw error;
      }
      this.shop.succeeded('inbox');
      this.shop.events.emit('trouble', null);
    });
  }

  private async isNextInLanes(items: Delivery[]) {
    const lanes = new InLanes(this.shop);
    const expected = new Map<string, number>();
    for (const { laneId, index } of items) {
      const next = expected.get(laneId) ?? (await lanes.stored(laneId))?.next;
      if (next === undefined || index > next) return false;
      expected.set(laneId, Math.max(next, index + 1));
    }
    return true;
  }

  private async takePushed(count: number) {
    await this.take(this.pushed.splice(0, count), (positions) => this.acknowledgements.soon(positions));
  }

  private async fetchAll() {
    const { shop } = this;
    this.behind = false;
    this.pushed = this.pushed.filter(isPassing);
    const waiting = new Set(this.pushed);
    await this.acknowledgements.now();
    for (let full = true; full;) {
      shop.requireOnline();
      const { items } = await shop.client.realtime.request(chatEvents.fetch, {});
      full = items.length === MAIL_SLICE;
      // A lane opens only in order, so a passing envelope goes before the stored ones that were sealed after it.
      const merged = items.flatMap((item) => [
        ...this.pull((early) => isPassing(early) && early.laneId === item.laneId && early.index < item.index),
        item,
      ]);
      await this.take(merged, (positions) => this.acknowledgements.now(positions));
    }
    await this.take(
      this.pull((item) => waiting.has(item)),
      () => undefined,
    );
    shop.after('inbox', FETCH_EVERY_MS, () => this.receive([]));
    if (this.tidied) return;
    this.tidied = true;
    await dropOldLanes(shop);
  }

  private pull(which: (item: Delivery) => boolean): Delivery[] {
    const pulled = this.pushed.filter(which);
    this.pushed = this.pushed.filter((item) => !pulled.includes(item));
    return pulled;
  }

  private async take(items: Delivery[], acknowledge: (positions: number[]) => unknown) {
    const { shop } = this;
    for (let from = 0; from < items.length; from += STORED_AT_ONCE) {
      const batch = items.slice(from, from + STORED_AT_ONCE).map((item) => address(shop, item));
      const lanes = new InLanes(shop);
      const opened = new Map<Mail, Opened | null>();
      let breathedAt = shop.now();
      for (const mail of batch) {
        opened.set(mail, isNotice(mail) ? null : await lanes.open(mail));
        if (shop.now() - breathedAt < WORK_BETWEEN_FRAMES_MS) continue;
        await breathe();
        breathedAt = shop.now();
      }
      await shop.ledger.change(async (edit) => {
        edit.write(lanes.changes);
        for (const [mail, outcome] of opened) await this.file(edit, mail, outcome);
      });
      const positions = batch.filter((mail) => !isPassing(mail)).map(({ position }) => position);
      if (positions.length > 0) await acknowledge(positions);
    }
  }

  private async file(edit: Edit, mail: Mail, outcome: Opened | null) {
    if (!outcome) return this.fileNotice(edit, mail);
    if (outcome.passed !== undefined) return this.repairs.noteUnopened(edit, mail, outcome.passed);
    const { note } = outcome;
    if (!note) return;
    if (note.type === 'ask') return this.repairs.answer(edit, mail, note);
    if (note.type === 'typing' || note.type === 'signal')
      return void edit.afterwards.push(() => this.relay(mail, note));
    if (!(await applyNote(edit, mail, note))) return;

    const chat = edit.chat(mail.peerId);
    const stranger = !chat.head.peer && !chat.head.closed && chat.changed.size === 1;
    if (stranger) edit.afterwards.push(() => this.shop.inBackground(() => refreshStanding(this.shop, mail.peerId)));
    if (!chat.head.peer) chat.head.friends = mail.betweenFriends;
    if (mail.own) return;
    chat.arrived.push(mail.messageId);
    const message = await chat.get(placeOf(mail));
    if (message) edit.afterwards.push(() => this.reviews.request(mail.peerId, [message]));
  }

  private async fileNotice(edit: Edit, mail: Mail) {
    const chat = chatFor(edit, mail);
    if (mail.purpose === 'removal') return withdrawMessage(chat, placeOf(mail), 'removed');
    const message = await chat.get(placeOf(mail));
    if (message) edit.afterwards.push(() => this.reviews.request(mail.peerId, [message], true));
  }

  private relay({ peerId, senderDeviceId: deviceId, own }: Mail, note: Extract<Note, { type: 'typing' | 'signal' }>) {
    const { events, ledger } = this.shop;
    if (own) return;
    if (note.type === 'typing' && ledger.settings.showTyping) events.emit('typing', peerId);
    if (note.type === 'signal' && this.shop.now() - note.at < SIGNAL_LIFE_MS) {
      events.emit('change', { type: 'signal', peerId, deviceId, data: note.data });
    }
  }
}
