import { randomId } from '@kosher/crypto/random-id';
import { chatEvents, PURPOSES, type Acceptance } from '@kosher/types/chat';
import { CodedError, hasCode } from '@kosher/types/errors';
import { Turns } from '../identity/turns';
import { isQueuedMessage, recordOf, type Entry, type Outgoing } from './entries';
import { placeMessage } from './history-changes';
import type { Edit } from './ledger';
import { attachmentOf, type Note } from './notes';
import { LANE_LIFE_MS, OutLanes } from './out-lanes';
import { refreshStanding } from './standing';
import { undoRefused } from './undo';
import { codeOf, type Workshop } from './workshop';

const RESEALS = 3;

/** Only a definite refusal of the send itself ends it. */
const isFinal = (error: unknown): error is CodedError =>
  error instanceof CodedError &&
  !error.temporary &&
  !hasCode(error, 'UNAUTHENTICATED', 'DEVICE_NOT_LISTED', 'RECIPIENTS_MOVED', 'DEVICE_FULL') &&
  !hasCode(error, 'NO_KEYS_YET', 'KEY_CHANGE_UNACCEPTED', 'FORGED_DEVICE_LIST');

const isWorthShowing = (error: unknown): error is CodedError =>
  hasCode(error, 'NO_KEYS_YET', 'KEY_CHANGE_UNACCEPTED', 'FORGED_DEVICE_LIST', 'FILTERED', 'SERVER_DISK_FULL');

const fileOf = (entry: Entry) => (isQueuedMessage(entry) ? attachmentOf(entry.note.content) : null);

/** One ordered queue for each chat. A send stays in it until the server has said that it is stored. */
export class Outbox {
  readonly lanes: OutLanes;
  private readonly turns = new Map<string, Turns>();
  private readonly draining = new Set<string>();
  private readonly uploads = new Map<string, 'running' | 'done'>();

  constructor(private readonly shop: Workshop) {
    this.lanes = new OutLanes(shop);
    shop.ledger.onCommit(({ entries }) => {
      for (const [id, entry] of entries) {
        if (!entry || entry.failed) this.uploads.delete(id);
        else if (!entry.error) this.wake(entry.peerId);
      }
    });
  }

  wakeAll() {
    for (const peerId of new Set([...this.shop.ledger.outbox.values()].map((entry) => entry.peerId))) this.wake(peerId);
  }

  wake(peerId: string) {
    if (!this.shop.online) return;
    for (const entry of this.shop.ledger.entriesFor(peerId)) this.startUpload(entry);
    if (this.draining.has(peerId)) return;
    this.draining.add(peerId);
    this.shop.inBackground(() => this.drain(peerId));
  }

  openLanes = (peerId: string) => this.inTurn(peerId, () => this.lanes.prepare({ peerId, purpose: 'message' }));

  /** Learns the fate of whatever the server may already have. */
  async settleSealed() {
    for (const { peerId } of [...this.shop.ledger.outbox.values()]) await this.inTurn(peerId, () => this.flush(peerId));
  }

  /** Sends a note that is never stored, here or on the server. */
  pass(peerId: string, note: Note, deviceId?: string): Promise<void> {
    const outgoing: Outgoing = { id: randomId(), peerId, purpose: 'passing', note, deviceId };
    this.shop.requireOnline();
    return this.inTurn(peerId, async () => {
      await this.flush(peerId);
      await this.withFreshLists(peerId, async () => {
        const { changes, sealed } = await this.lanes.seal(outgoing);
        await this.shop.ledger.shelf.commit(changes);
        await this.transmit(outgoing, sealed);
      });
    });
  }

  private inTurn<Result>(peerId: string, work: () => Promise<Result>) {
    const turns = this.turns.get(peerId) ?? new Turns();
    this.turns.set(peerId, turns);
    return turns.take(work);
  }

  private sealedFor = (peerId: string) => this.shop.ledger.entriesFor(peerId).find(({ sealed }) => sealed);

  /** What is sealed goes first, since a lane opens only in order. Text overtakes a file that is still uploading. */
  private next(peerId: string) {
    const isReady = (entry: Entry) => !entry.failed && (!fileOf(entry) || this.uploads.get(entry.id) === 'done');
    return this.sealedFor(peerId) ?? this.shop.ledger.entriesFor(peerId).find(isReady);
  }

  private async flush(peerId: string) {
    const sealed = this.sealedFor(peerId);
    if (sealed) await this.attempt(sealed);
  }

  private async drain(peerId: string) {
    const name = `outbox ${peerId}`;
    try {
      while (this.shop.online && this.next(peerId)) {
        await this.inTurn(peerId, async () => {
          const entry = this.next(peerId);
          if (entry) await this.attempt(entry);
        });
        this.shop.succeeded(name);
      }
    } catch (error) {
      this.shop.retryLater(name, error, () => this.wake(peerId));
      if (!(error instanceof CodedError)) throw error;
    } finally {
      this.draining.delete(peerId);
    }
  }

  private startUpload(entry: Entry) {
    const file = fileOf(entry);
    if (!file || entry.failed || entry.sealed || this.uploads.has(entry.id)) return;
    const { shop } = this;
    this.uploads.set(entry.id, 'running');
    shop.inBackground(async () => {
      try {
        await shop.options.transfers.upload(file, { signal: shop.signal });
        this.uploads.set(entry.id, 'done');
        this.wake(entry.peerId);
      } catch (error) {
        if (shop.signal.aborted) return;
        await this.noteFailure(entry.id, error).finally(() => this.uploads.delete(entry.id));
        shop.retryLater(`upload ${entry.id}`, error, () => this.wake(entry.peerId));
      }
    });
  }

  private async withFreshLists(peerId: string, send: () => Promise<void>) {
    for (let reseals = 0; ; reseals++) {
      try {
        return await send();
      } catch (error) {
        if (!hasCode(error, 'RECIPIENTS_MOVED', 'DEVICE_NOT_LISTED', 'NO_KEYS_YET')) throw error;
        if (reseals > 0 && peerId !== this.shop.userId) await refreshStanding(this.shop, peerId);
        if (this.shop.ledger.headOf(peerId).closed && reseals > 0) throw new CodedError('CHAT_CLOSED');
        if (reseals === RESEALS) throw error;
        await this.lanes.refreshLists(peerId);
      }
    }
  }

  private async attempt({ id, peerId, purpose }: Entry) {
    try {
      await this.withFreshLists(PURPOSES[purpose].reach === 'own' ? this.shop.userId : peerId, () => this.deliver(id));
    } catch (error) {
      await this.noteFailure(id, error);
      if (!isFinal(error)) throw error;
    }
  }

  private async deliver(id: string) {
    const entry = await this.sealOnce(id);
    if (!entry?.sealed) return;
    try {
      const acceptance = await this.transmit(entry, entry.sealed);
      await this.amend(id, (edit, current) => this.settle(edit, current, acceptance));
    } catch (error) {
      if (hasCode(error, 'RECIPIENTS_MOVED')) {
        await this.amend(id, (edit, current) => edit.keep({ ...current, sealed: undefined }));
      }
      throw error;
    }
  }

  private async sealOnce(id: string) {
    const { ledger, deviceId } = this.shop;
    const entry = ledger.outbox.get(id);
    // The server forgets the Welcome of a lane that stays unused for long.
    const holds = entry?.sealed?.by === deviceId && this.shop.now() - entry.sealed.at < LANE_LIFE_MS;
    if (!entry || holds) return entry;
    const { changes, sealed } = await this.lanes.seal(entry);
    return ledger.change((edit) => {
      // The user may have edited or deleted it meanwhile.
      if (ledger.outbox.get(id) !== entry) return undefined;
      const kept = { ...entry, sealed, error: undefined };
      edit.write(changes);
      edit.keep(kept);
      return kept;
    });
  }

  private transmit({ id, peerId, purpose, targetId, extras }: Outgoing, sealed: NonNullable<Entry['sealed']>) {
    this.shop.requireOnline();
    const { lists, envelopes, commitment } = sealed;
    const { closed, conversationId } = this.shop.ledger.headOf(peerId);
    const send = {
      ...extras,
      id,
      to: (closed && conversationId) || peerId,
      purpose,
      targetId,
      lists,
      envelopes,
      commitment,
    };
    return this.shop.client.realtime.request(chatEvents.send, send);
  }

  private amend(id: string, work: (edit: Edit, entry: Entry) => unknown) {
    return this.shop.ledger.change(async (edit) => {
      const entry = this.shop.ledger.outbox.get(id);
      if (entry) await work(edit, entry);
    });
  }

  private async settle(edit: Edit, entry: Entry, { conversationId, seq, at }: Acceptance) {
    edit.drop(entry);
    const chat = edit.chat(entry.peerId);
    chat.head.conversationId = conversationId;
    if (isQueuedMessage(entry)) await placeMessage(chat, { ...recordOf(entry, seq), sentAt: at });
    for (const later of entry.revision ? this.shop.ledger.entriesFor(entry.peerId) : []) {
      if (later.undo?.id === entry.id) edit.keep({ ...later, undo: { ...later.undo, seq, sentAt: at } });
    }
    if (entry.purpose !== 'message' && entry.purpose !== 'edit') return;
    const message = await chat.get({ id: entry.targetId ?? entry.id, seq });
    const sealedFor = entry.sealed?.envelopes.map(({ deviceId }) => deviceId) ?? [];
    if (message) await chat.put({ ...message, sentTo: [...new Set([...(message.sentTo ?? []), ...sealedFor])] });
  }

  private noteFailure(id: string, error: unknown) {
    return this.amend(id, async (edit, entry) => {
      if (!isFinal(error)) {
        if (!isWorthShowing(error)) return;
        // An upload holds up only itself. Anything else, even a receipt, holds up every message behind it.
        const uploading = this.uploads.get(id) === 'running';
        for (const held of uploading ? [entry] : this.shop.ledger.queuedFor(entry.peerId)) {
          if (!held.failed && held.error !== error.code) edit.keep({ ...held, error: error.code });
        }
        return;
      }
      if (isQueuedMessage(entry)) return edit.keep({ ...entry, sealed: undefined, failed: true, error: codeOf(error) });
      edit.drop(entry);
      // NOT_FOUND means that the message has gone for everyone.
      if (error.code !== 'NOT_FOUND') await undoRefused(edit, entry, this.shop.ledger.entriesFor(entry.peerId));
    });
  }
}
