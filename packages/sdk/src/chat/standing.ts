// What the server knows of each chat: the person, friendship, blocks, and how far mail has been delivered.
import { chatRoutes, type Standing } from '@kosher/types/chat';
import { hasCode } from '@kosher/types/errors';
import type { ChatEdit } from './chat-edit';
import type { Workshop } from './workshop';

export function noteDelivery(chat: ChatEdit, mark: Pick<Standing, 'deliveredSeq' | 'undelivered'>) {
  const { head } = chat;
  head.deliveredSeq = Math.max(head.deliveredSeq, mark.deliveredSeq);
  const undelivered = [...new Set([...head.undelivered, ...mark.undelivered])];
  chat.reload ||= undelivered.length > head.undelivered.length;
  head.undelivered = undelivered;
}

function adopt(chat: ChatEdit, { id, peer, friends, blocked, accepted, pictures, ...mark }: Standing) {
  const { head } = chat;
  Object.assign(head, { peer, friends, blocked, closed: peer === null, peerPictures: pictures });
  head.conversationId = id ?? head.conversationId;
  head.accepted ||= accepted;
  noteDelivery(chat, mark);
}

export const headByConversation = ({ ledger }: Workshop, conversationId: string | null) =>
  [...ledger.heads.values()].find((head) => conversationId && head.conversationId === conversationId);

export async function refreshStanding(shop: Workshop, peerId: string) {
  const standing = await shop.client.api.call(chatRoutes.standing, { id: peerId }).catch((error: unknown) => {
    if (hasCode(error, 'NOT_FOUND')) return null;
    throw error;
  });
  await shop.ledger.change((edit) => {
    const chat = edit.chat(peerId);
    if (standing) adopt(chat, standing);
    else Object.assign(chat.head, { closed: true, peer: null });
  });
}

export async function refreshStandings(shop: Workshop, cursor?: string): Promise<void> {
  const { items, nextCursor, ownPictures } = await shop.client.api.call(chatRoutes.conversations, {
    cursor,
    limit: 100,
  });
  await shop.ledger.change((edit) => {
    for (const standing of items) {
      const peerId = standing.peer?.id ?? headByConversation(shop, standing.id)?.peerId;
      if (peerId) adopt(edit.chat(peerId), standing);
    }
    // Until the account's own choice reaches this device, the server's copy may tighten the default, never loosen it.
    const { changedAt, pictureRules } = edit.settings;
    if (changedAt === 0 && pictureRules.length === 0 && ownPictures !== 'friends') {
      edit.settings = { ...edit.settings, pictureRules: [{ rule: ownPictures, since: 0 }] };
    }
  });
  if (nextCursor) await refreshStandings(shop, nextCursor);
}
