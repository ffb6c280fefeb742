import { randomId } from '@kosher/crypto/random-id';
import { chatRoutes } from '@kosher/types/chat';
import { AMEND_WITHIN_MS, messageContent, type MessageContent } from '@kosher/types/chat-content';
import { CodedError, parseInput } from '@kosher/types/errors';
import { id as uuid } from '@kosher/types/fields';
import { isQueuedMessage, recordOf, type QueuedMessage } from './entries';
import { eraseMessage, markWise, withdrawMessage } from './history-changes';
import type { Edit } from './ledger';
import { attachmentOf, frank, type MessageNote } from './notes';
import { findMessage } from './reading';
import { blankMessage, isIntact, isRequest, type Head, type IntactMessage } from './records';
import { checkWords, reveal } from './supervision';
import type { ChatActions, SendOptions } from './types';
import { coverOf, isPicture, queuedViewOf, timerOf, viewOf } from './views';
import type { Workshop } from './workshop';

type Writing = 'send' | 'retry' | 'forward' | 'edit' | 'deleteForMe' | 'deleteForBoth' | 'setWise' | 'report';

function checkOpen({ closed, blocked }: Head) {
  if (closed) throw new CodedError('CHAT_CLOSED');
  if (blocked) throw new CodedError('PEER_BLOCKED');
}

export function cancelQueued(edit: Edit, entry: QueuedMessage) {
  edit.drop(entry);
  const file = attachmentOf(entry.note.content);
  if (file) edit.chat(entry.peerId).droppedFiles.push(file.mediaId);
  // It may be on the server already, with the answer lost. If it is not, the retraction is refused and dropped.
  if (!entry.sealed && !entry.failed) return;
  edit.enqueue({
    id: randomId(),
    peerId: entry.peerId,
    purpose: 'retract',
    targetId: entry.id,
    note: { type: 'gone' },
  });
}

export function writingActions(shop: Workshop): Pick<ChatActions, Writing> {
  const { ledger, userId } = shop;

  function queued(id: string) {
    const entry = ledger.outbox.get(id);
    return entry && isQueuedMessage(entry) ? entry : undefined;
  }

  function fit(content: unknown): MessageContent {
    const parsed = parseInput(messageContent, content);
    if (parsed.kind === 'text' && !parsed.text.trim()) throw new CodedError('REQUIRED');
    checkWords(shop, parsed);
    return parsed;
  }

  async function intact(peerId: string, id: string): Promise<IntactMessage> {
    const entry = queued(id);
    const message = entry ? recordOf(entry) : await findMessage(shop, peerId, id);
    if (!isIntact(message)) throw new CodedError('NOT_FOUND');
    return message;
  }

  async function amendable(peerId: string, id: string) {
    const message = await intact(peerId, id);
    if (!message.own || shop.now() - message.sentAt > AMEND_WITHIN_MS) throw new CodedError('TOO_LATE_TO_AMEND');
    return message;
  }

  function checkSendable(peerId: string, content: MessageContent) {
    const head = ledger.headOf(peerId);
    const file = attachmentOf(content);
    if (parseInput(uuid, peerId) === userId) throw new CodedError('NOT_YOURSELF');
    checkOpen(head);
    if (file && isPicture(file) && head.peerPictures === 'never') throw new CodedError('PICTURES_REFUSED');
  }

  function compose(peerId: string, id: string, message: Omit<MessageNote, 'type' | 'frankingKey'>) {
    const { content } = message;
    const { note, extras } = frank(userId, peerId, id, message);
    const couponId = content.kind === 'card' && content.card.type === 'coupon' ? content.card.id : undefined;
    return { note, extras: { ...extras, couponId, mediaId: attachmentOf(content)?.mediaId } };
  }

  async function send(peerId: string, given: MessageContent, options: SendOptions, forwarded: boolean) {
    const content = fit(given);
    const id = options.id ? parseInput(uuid, options.id).toLowerCase() : randomId();
    checkSendable(peerId, content);
    const quoted = options.replyTo ? await intact(peerId, options.replyTo).catch(() => null) : null;
    const replyTo = quoted && { id: quoted.id, seq: quoted.seq || null };
    const kept = await ledger.change(async (edit) => {
      const chat = edit.chat(peerId);
      const { head } = chat;
      // A repeated call comes at once, so only the newest pages can hold its message.
      const recent = options.id
        ? await Promise.all(
            chat
              .pageNumbers()
              .slice(0, 2)
              .map((page) => chat.page(page)),
          )
        : [];
      const earlier =
        queued(id) ??
        recent
          .flat()
          .filter(isIntact)
          .find((message) => message.id === id);
      if (earlier) return earlier;
      if (!forwarded && 'text' in content && head.draft.trim() === content.text.trim()) head.draft = '';
      head.updatedAt = shop.now();
      head.accepted = true;
      const disappearAfter = content.kind === 'timer' ? 0 : timerOf(ledger, peerId);
      const message = { revision: 0, content, replyTo, forwarded, disappearAfter, sentAt: null };
      return edit.enqueue({ id, peerId, purpose: 'message', ...compose(peerId, id, message) });
    });
    return 'note' in kept ? queuedViewOf(shop, kept) : viewOf(shop, peerId, kept);
  }

  return {
    send: (peerId, content, options = {}) => send(peerId, content, options, false),

    retry: (_peerId, id) =>
      ledger.change((edit) => {
        const entry = queued(id);
        if (entry) edit.keep({ ...entry, failed: false, error: undefined });
      }),

    async forward(peerId, id, toPeerId) {
      const message = await intact(peerId, id);
      const { content } = message;
      if (!('text' in content) || coverOf(shop, ledger.headOf(peerId), message)) throw new CodedError('FORBIDDEN');
      checkSendable(toPeerId, fit(content));
      if (content.kind !== 'attachment') return send(toPeerId, content, {}, true);
      const attachment = await shop.options.transfers.reseal(content.attachment);
      return send(toPeerId, { ...content, attachment }, {}, true);
    },

    edit: (peerId, id, text) =>
      ledger.change(async (edit) => {
        const entry = queued(id);
        const message = entry ? recordOf(entry) : await amendable(peerId, id);
        if (!('text' in message.content)) throw new CodedError('FORBIDDEN');
        const content = fit({ ...message.content, text });
        checkOpen(ledger.headOf(peerId));
        const reworded = entry && { ...entry, ...compose(peerId, id, { ...entry.note, content }) };
        // Once it has been sealed the server may have it, so an edit must follow it.
        if (reworded && !reworded.sealed && !reworded.revision) return edit.keep(reworded);
        const edited = { ...message, content, revision: message.revision + 1 };
        if (reworded) edit.keep({ ...reworded, revision: edited.revision });
        else await edit.chat(peerId).put(edited);
        const change = { id: randomId(), peerId, targetId: id, undo: message };
        edit.enqueue({ ...change, purpose: 'edit', ...frank(userId, peerId, id, edited) });
      }),

    deleteForMe: (peerId, id) =>
      ledger.change(async (edit) => {
        const entry = queued(id);
        if (entry) return cancelQueued(edit, entry);
        const { seq } = await findMessage(shop, peerId, id);
        await eraseMessage(edit.chat(peerId), { id, seq });
        const note = { type: 'erase' as const, places: [{ id, seq }] };
        edit.enqueue({ id: randomId(), peerId, purpose: 'sync', note, extras: { erase: { seqs: [seq], upTo: 0 } } });
      }),

    deleteForBoth: (peerId, id) =>
      ledger.change(async (edit) => {
        const entry = queued(id);
        if (entry) return cancelQueued(edit, entry);
        const message = await amendable(peerId, id);
        await withdrawMessage(edit.chat(peerId), message, 'deleted');
        edit.enqueue({
          id: randomId(),
          peerId,
          purpose: 'retract',
          targetId: id,
          note: { type: 'gone' },
          undo: message,
        });
      }),

    setWise: (peerId, id, on) =>
      ledger.change(async (edit) => {
        const head = ledger.headOf(peerId);
        checkOpen(head);
        if (isRequest(head) || queued(id)) throw new CodedError('FORBIDDEN');
        const message = await intact(peerId, id);
        const at = Math.max(shop.now(), (message.wise.mine?.at ?? 0) + 1);
        await markWise(edit.chat(peerId), message, 'mine', on, at);
        const undo = { ...blankMessage(id, message.seq), wise: message.wise };
        edit.enqueue({
          id: randomId(),
          peerId,
          purpose: 'reaction',
          targetId: id,
          note: { type: 'wise', on, at },
          undo,
        });
      }),

    async report(peerId, ids, reason) {
      const messages = await Promise.all(ids.map(async (id) => reveal(await intact(peerId, id))));
      await shop.client.api.call(chatRoutes.report, { reason, messages });
    },
  };
}
