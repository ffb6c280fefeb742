// From stored records to what screens show.
import type { Attachment } from '@kosher/types/attachments';
import type { PictureRule } from '@kosher/types/chat-content';
import { recordOf, type QueuedMessage } from './entries';
import type { Ledger } from './ledger';
import { attachmentOf, wordsOf, type CarriedSettings } from './notes';
import { isIntact, isRequest, pageOf, type Head, type StoredMessage, type VisibleMessage } from './records';
import type { Chat, ChatMessage, Cover } from './types';
import type { Workshop } from './workshop';

/** Also a picture or video that was sent as a file. A file's bytes are checked against its type before it opens. */
export const isPicture = ({ kind, type, preview }: Attachment) =>
  kind === 'image' || kind === 'video' || /^(image|video)\//.test(type) || preview !== undefined;

export const pictureRuleAt = ({ pictureRules }: CarriedSettings, time: number): PictureRule =>
  pictureRules.filter(({ since }) => since <= time).at(-1)?.rule ?? 'friends';

const treatment = (rule: PictureRule, friends: boolean) => (rule !== 'friends' ? rule : friends ? 'open' : 'reviewed');

export function coverOf({ ledger, filter }: Workshop, head: Head, message: StoredMessage): Cover | null {
  if (message.own) return null;
  const file = attachmentOf(message.content);
  const rule = pictureRuleAt(ledger.settings, message.ruledAt);
  const pictures = file && isPicture(file) ? treatment(rule, message.betweenFriends) : 'open';
  if (pictures === 'never') return 'never';
  if (file && !message.betweenFriends && isRequest(head)) return 'request';
  if (pictures === 'reviewed' && !message.approved) return 'review';
  return filter.find(wordsOf(message.content)).length > 0 ? 'words' : null;
}

function statusOf({ ledger }: Workshop, head: Head, { own, seq }: StoredMessage): ChatMessage['status'] {
  if (!own) return seq <= head.readSeq ? 'read' : 'delivered';
  if (head.undelivered.includes(seq)) return 'sent';
  if (seq <= head.peerReadSeq && ledger.settings.readMarks) return 'read';
  return seq <= head.deliveredSeq ? 'delivered' : 'sent';
}

function bareView(shop: Workshop, head: Head, message: VisibleMessage): ChatMessage {
  const { id, own, seq, sentAt, content, forwarded, disappearAfter, expiresAt, replyTo, wise } = message;
  return {
    ...{ id, peerId: head.peerId, own, seq, sentAt, content, forwarded, disappearAfter, expiresAt },
    status: statusOf(shop, head, message),
    error: null,
    cover: coverOf(shop, head, message),
    replyTo: replyTo && { id: replyTo.id, quoted: null },
    edited: message.revision > 0,
    wise: { mine: wise.mine?.on ?? false, theirs: wise.theirs?.on ?? false },
  };
}

const queuedFields = ({ failed, error }: QueuedMessage) =>
  ({ seq: null, status: failed ? 'failed' : 'queued', error: error ?? null }) as const;

async function findQuoted({ ledger }: Workshop, { peerId, lastSeq }: Head, { replyTo, seq }: StoredMessage) {
  if (!replyTo) return undefined;
  const queued = ledger.queuedFor(peerId).find(({ id }) => id === replyTo.id);
  if (queued) return recordOf(queued);
  // A message that was quoted while queued left just before its reply.
  const near = pageOf(seq || lastSeq);
  const pages = replyTo.seq === null ? [near, near - 1] : [pageOf(replyTo.seq)];
  const messages = await Promise.all(pages.map((page) => ledger.shelf.page(peerId, page)));
  return messages.flat().find(({ id }) => id === replyTo.id);
}

/** A quote is looked up, never copied, so that it goes when its message does. */
export async function viewOf(shop: Workshop, peerId: string, message: VisibleMessage): Promise<ChatMessage> {
  const head = shop.ledger.headOf(peerId);
  const view = bareView(shop, head, message);
  const source = await findQuoted(shop, head, message);
  if (!source || !isIntact(source)) return view;
  const quoted = { own: source.own, content: source.content, cover: coverOf(shop, head, source) };
  return { ...view, replyTo: { id: source.id, quoted } };
}

export const queuedViewOf = async (shop: Workshop, entry: QueuedMessage): Promise<ChatMessage> => ({
  ...(await viewOf(shop, entry.peerId, recordOf(entry))),
  ...queuedFields(entry),
});

/** A timer that is still queued already holds for what is written after it. */
export function timerOf(ledger: Ledger, peerId: string) {
  const queued = ledger.queuedFor(peerId).filter(({ failed }) => !failed);
  const timers = queued.flatMap(({ note: { content } }) => (content.kind === 'timer' ? [content.seconds] : []));
  return timers.at(-1) ?? ledger.headOf(peerId).timer.seconds;
}

export function chatOf(shop: Workshop, peerId: string, typing: boolean): Chat {
  const head = shop.ledger.headOf(peerId);
  const { peer, closed, blocked, unread, muted, draft } = head;
  const queued = shop.ledger.queuedFor(peerId).at(-1);
  const stored = head.last && bareView(shop, head, head.last);
  return {
    ...{ peerId, peer, closed, blocked, unread, muted, draft, typing },
    request: isRequest(head),
    peerPictures: treatment(head.peerPictures, head.friends),
    last: queued ? { ...bareView(shop, head, recordOf(queued)), ...queuedFields(queued) } : stored,
    updatedAt: Math.max(head.updatedAt, queued?.createdAt ?? 0),
    disappearAfter: timerOf(shop.ledger, peerId),
  };
}
