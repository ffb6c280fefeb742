// What the user does to a chat as a whole.
import { randomId } from '@kosher/crypto/random-id';
import { MOST_SEQS, type SendExtras } from '@kosher/types/chat';
import { MAX_MESSAGE_LENGTH } from '@kosher/types/chat-content';
import { CodedError } from '@kosher/types/errors';
import type { Feed } from './feed';
import { startTimers } from './history-changes';
import type { Edit } from './ledger';
import type { Note } from './notes';
import type { Outbox } from './outbox';
import { isRequest } from './records';
import { refreshStanding } from './standing';
import type { ChatActions } from './types';
import type { Workshop } from './workshop';
import { cancelQueued } from './writing';

const TYPING_EVERY_MS = 4_000;
// Room for a draft that is too long to send, which the user must be able to shorten.
const LONGEST_DRAFT = 10 * MAX_MESSAGE_LENGTH;

type Managing = 'open' | 'markRead' | 'typing' | 'saveDraft' | 'setMuted' | 'deleteChat' | 'acceptRequest' | 'signal';

const tellOwnDevices = (edit: Edit, peerId: string, note: Note, extras?: SendExtras) =>
  void edit.enqueue({ id: randomId(), peerId, purpose: 'sync', note, extras });

async function markRead(shop: Workshop, edit: Edit, peerId: string) {
  const chat = edit.chat(peerId);
  const { head } = chat;
  const upTo = head.lastSeq;
  const timersWait = Object.values(head.timers).some(({ unread }) => unread);
  if (head.unread === 0 && !timersWait) return;
  head.readSeq = upTo;
  head.unread = 0;
  const at = shop.now();
  const started = await startTimers(chat, false, upTo, at);
  const quiet = !edit.settings.readMarks || isRequest(head);
  const purpose = (quiet && started.length === 0) || head.closed ? 'sync' : 'receipt';

  for (const entry of shop.ledger.entriesFor(peerId)) {
    const outdated =
      entry.note.type === 'read' && entry.note.quiet === quiet && !entry.sealed && !entry.extras?.expiries;
    if (outdated) edit.drop(entry);
  }
  do {
    const expiries = started.splice(0, MOST_SEQS);
    const extras = expiries.length > 0 ? { expiries } : undefined;
    edit.enqueue({ id: randomId(), peerId, purpose, note: { type: 'read', upTo, at, quiet }, extras });
  } while (started.length > 0);
}

export function managingActions(shop: Workshop, outbox: Outbox, feed: Feed): Pick<ChatActions, Managing> {
  const { ledger } = shop;
  const typedAt = new Map<string, number>();

  function isUnderWay(peerId: string) {
    const head = ledger.headOf(peerId);
    return shop.online && !head.closed && !head.blocked && !isRequest(head);
  }

  // Nothing is lost if these fail: a send meets the same failure, and shows it.
  const ifPossible = (work: () => Promise<unknown>) =>
    shop.inBackground(() => work().catch((error: Error) => error instanceof CodedError || Promise.reject(error)));

  return {
    async open(peerId) {
      if (peerId === shop.userId) throw new CodedError('NOT_YOURSELF');
      const { peer, closed } = ledger.headOf(peerId);
      const connected = shop.client.realtime.link.get() === 'online';
      const refreshed = connected ? refreshStanding(shop, peerId).catch((error: unknown) => shop.report(error)) : null;
      ifPossible(async () => {
        await refreshed;
        if (isUnderWay(peerId)) await outbox.openLanes(peerId);
      });
      if (!peer && !closed) await refreshed;
      return feed.chat(peerId);
    },

    markRead: (peerId) => ledger.change((edit) => markRead(shop, edit, peerId)),

    typing(peerId) {
      const due = shop.now() - (typedAt.get(peerId) ?? 0) >= TYPING_EVERY_MS;
      if (due && ledger.settings.showTyping && isUnderWay(peerId) && ledger.headOf(peerId).lastSeq > 0) {
        typedAt.set(peerId, shop.now());
        ifPossible(async () => outbox.pass(peerId, { type: 'typing' }));
      }
      return Promise.resolve();
    },

    signal: async (peerId, data, deviceId) => outbox.pass(peerId, { type: 'signal', data, at: shop.now() }, deviceId),

    saveDraft: (peerId, text) =>
      ledger.change((edit) => {
        if (text.length > LONGEST_DRAFT) throw new CodedError('TOO_LONG');
        const { head } = edit.chat(peerId);
        head.draft = text.trim() ? text : '';
        if (head.draft && !head.last) head.updatedAt = shop.now();
      }),

    setMuted: (peerId, muted) =>
      ledger.change((edit) => {
        edit.chat(peerId).head.muted = muted;
        tellOwnDevices(edit, peerId, { type: 'chat', muted });
      }),

    acceptRequest: (peerId) =>
      ledger.change((edit) => {
        edit.chat(peerId).head.accepted = true;
        tellOwnDevices(edit, peerId, { type: 'chat', accepted: true }, { acceptsRequest: true });
      }),

    deleteChat: (peerId) =>
      ledger.change(async (edit) => {
        const chat = edit.chat(peerId);
        for (const entry of ledger.queuedFor(peerId)) cancelQueued(edit, entry);
        const cleared = { upTo: chat.head.lastSeq, at: Math.max(shop.now(), chat.head.updatedAt) };
        chat.head.draft = '';
        await chat.clear(cleared);
        tellOwnDevices(edit, peerId, { type: 'clear', ...cleared }, { erase: { seqs: [], upTo: cleared.upTo } });
      }),
  };
}
