// The server cannot read a chat, so the community standard is kept here.
import { createWordFilter, type WordList } from '@kosher/rules/word-filter';
import { chatRoutes, type Revealed } from '@kosher/types/chat';
import type { MessageContent } from '@kosher/types/chat-content';
import { CodedError, hasCode } from '@kosher/types/errors';
import { moderationRoutes } from '@kosher/types/moderation';
import { attachmentOf, wordsOf } from './notes';
import type { StoredMessage } from './records';
import { storeKey } from './shelf';
import { coverOf } from './views';
import type { Workshop } from './workshop';

const WORDS = storeKey('words');

export async function loadWordList(shop: Workshop) {
  const stored = (await shop.ledger.shelf.get(WORDS)) as WordList | null;
  shop.filter = createWordFilter(stored ?? (await import('@kosher/rules/word-list/index')).defaultWordList);
}

/** Gives true if the list has changed. */
export async function refreshWordList(shop: Workshop): Promise<boolean> {
  const { shelf } = shop.ledger;
  const list = await shop.client.api.call(moderationRoutes.wordList, {});
  if (JSON.stringify(list) === JSON.stringify(await shelf.get(WORDS))) return false;
  shop.filter = createWordFilter(list);
  await shelf.commit({ [WORDS]: list });
  return true;
}

export function checkWords({ filter }: Workshop, content: MessageContent) {
  const words = filter.find(wordsOf(content));
  if (words.length > 0) throw new CodedError('UNFIT_WORDS', { words });
}

export function reveal({ id, revision, content, proof }: StoredMessage): Revealed {
  if (!proof) throw new CodedError('NOT_FOUND');
  return { messageId: id, revision, body: wordsOf(content), attachment: attachmentOf(content), ...proof };
}

/** Hands covered pictures to the moderators as they arrive or are listed, and uncovers those that are approved. */
export class Reviews {
  private readonly asked = new Set<string>();

  constructor(private readonly shop: Workshop) {}

  /** `again` is for when a moderator has decided. */
  request(peerId: string, messages: StoredMessage[], again = false) {
    const { shop } = this;
    for (const message of messages) {
      if (!attachmentOf(message.content) || (this.asked.has(message.id) && !again)) continue;
      if (coverOf(shop, shop.ledger.headOf(peerId), message) !== 'review') continue;
      this.asked.add(message.id);
      shop.inBackground(() => this.ask(peerId, message));
    }
  }

  private async ask(peerId: string, message: StoredMessage) {
    const { shop } = this;
    const attachment = attachmentOf(message.content);
    try {
      if (!attachment) return;
      shop.requireOnline();
      const { approved } = await shop.client.api.call(chatRoutes.review, { id: message.id, attachment });
      if (!approved) return;
      await shop.ledger.change(async (edit) => {
        const current = await edit.chat(peerId).get(message);
        if (current) await edit.chat(peerId).put({ ...current, approved });
      });
    } catch (error) {
      if (hasCode(error, 'NOT_FOUND', 'MEDIA_GONE')) return;
      shop.retryLater(`review ${message.id}`, error, () => this.request(peerId, [message], true));
      throw error;
    }
  }
}
