import { foldedWords, foldText } from '@kosher/rules/text';
import { CodedError } from '@kosher/types/errors';
import { expireDue } from './expiry';
import { wordsOf } from './notes';
import { isVisible, pageOf, type StoredMessage, type VisibleMessage } from './records';
import type { Reviews } from './supervision';
import type { ChatActions, ChatMessage, MessagePage } from './types';
import { coverOf, queuedViewOf, viewOf } from './views';
import { breathe, type Workshop } from './workshop';

const USUAL_PAGE = 50;
const EXPORT_PAGE = 500;
const MOST_FOUND = 100;
const PAGES_BETWEEN_FRAMES = 40;

type Filter = (message: StoredMessage) => boolean;

/** Newest first. It reads only as many pages as it needs. */
async function scan({ ledger }: Workshop, peerId: string, before: number, limit: number, wanted: Filter) {
  const found: VisibleMessage[] = [];
  const pages = ledger.shelf.pagesOf(peerId).filter((page) => page <= pageOf(before));
  for (const [read, page] of pages.entries()) {
    const messages = (await ledger.shelf.page(peerId, page)).filter(isVisible);
    found.push(...messages.filter((message) => message.seq < before && wanted(message)).reverse());
    if (found.length >= limit) break;
    if (read % PAGES_BETWEEN_FRAMES === PAGES_BETWEEN_FRAMES - 1) await breathe();
  }
  return found.slice(0, limit);
}

export async function findMessage(shop: Workshop, peerId: string, id: string): Promise<VisibleMessage> {
  const isIt: Filter = (message) => message.id === id;
  const cached = shop.ledger.shelf.cachedOf(peerId).filter(isVisible).find(isIt);
  const message = cached ?? (await scan(shop, peerId, Infinity, 1, isIt))[0];
  if (!message) throw new CodedError('NOT_FOUND');
  return message;
}

export function readingActions(
  shop: Workshop,
  reviews: Reviews,
): Pick<ChatActions, 'messages' | 'media' | 'search' | 'everything'> {
  const { ledger } = shop;
  const viewsOf = (peerId: string, messages: VisibleMessage[]) =>
    Promise.all(messages.map((message) => viewOf(shop, peerId, message)));

  async function storedPage(peerId: string, cursor: string | undefined, limit: number, wanted: Filter) {
    const before = cursor ? Number(cursor) : Infinity;
    if (Number.isNaN(before)) throw new CodedError('BAD_CURSOR');
    const found = await scan(shop, peerId, before, limit + 1, wanted);
    const messages = found.slice(0, limit);
    reviews.request(peerId, messages);
    return {
      items: await viewsOf(peerId, messages),
      nextCursor: found.length > limit ? `${messages.at(-1)?.seq}` : null,
    };
  }

  async function messages(peerId: string, { cursor, limit = USUAL_PAGE }: { cursor?: string; limit?: number } = {}) {
    await expireDue(shop);
    return ledger.read(async () => {
      const queued = cursor ? [] : ledger.queuedFor(peerId).reverse();
      const page = await storedPage(peerId, cursor, limit, ({ id }) => !ledger.outbox.has(id));
      const unsent = await Promise.all(queued.map((entry) => queuedViewOf(shop, entry)));
      return { ...page, items: [...unsent, ...page.items] };
    });
  }

  return {
    messages,
    async media(peerId, { cursor, limit = USUAL_PAGE } = {}) {
      await expireDue(shop);
      return storedPage(peerId, cursor, limit, ({ content }) => content.kind === 'attachment');
    },

    async search(query, onlyPeerId) {
      const words = foldedWords(query);
      if (words.length === 0) return [];
      await expireDue(shop);
      const found: ChatMessage[] = [];
      for (const peerId of onlyPeerId ? [onlyPeerId] : [...ledger.heads.keys()]) {
        const matches: Filter = (message) => {
          const text = foldText(wordsOf(message.content));
          return words.every((word) => text.includes(word)) && !coverOf(shop, ledger.headOf(peerId), message);
        };
        found.push(...(await viewsOf(peerId, await scan(shop, peerId, Infinity, MOST_FOUND, matches))));
      }
      return found.sort((a, b) => b.sentAt - a.sentAt).slice(0, MOST_FOUND);
    },

    async everything(cursor = '/'): Promise<MessagePage> {
      const [from = '', within] = cursor.split('/');
      const [peerId, following] = [...ledger.heads.keys()].filter((id) => id >= from).sort();
      if (!peerId) return { items: [], nextCursor: null };
      const { items, nextCursor } = await messages(peerId, { cursor: within, limit: EXPORT_PAGE });
      return { items, nextCursor: nextCursor ? `${peerId}/${nextCursor}` : following ? `${following}/` : null };
    },
  };
}
