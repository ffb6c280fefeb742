// What the server knows of each chat: the person, friendship, blocks, and how far mail has been delivered.
import { chatRoutes, type Standing } from '@kosher/types/chat';
import { hasCode } from '@kosher/types/errors';
import type { Head } from './records';
import type { Workshop } from './workshop';

function adopt(head: Head, { id, peer, friends, blocked, accepted, pictures, deliveredSeq }: Standing) {
  Object.assign(head, { peer, friends, blocked, closed: peer === null, peerPictures: pictures });
  head.conversationId = id ?? head.conversationId;
  head.accepted ||= accepted;
  head.deliveredSeq = Math.max(head.deliveredSeq, deliveredSeq);
}

export const headByConversation = ({ ledger }: Workshop, conversationId: string | null) =>
  [...ledger.heads.values()].find((head) => conversationId && head.conversationId === conversationId);

export async function refreshStanding(shop: Workshop, peerId: string) {
  const standing = await shop.client.api.call(chatRoutes.standing, { id: peerId }).catch((error: unknown) => {
    if (hasCode(error, 'NOT_FOUND')) return null;
    throw error;
  });
  await shop.ledger.change((edit) => {
    const { head } = edit.chat(peerId);
    if (standing) adopt(head, standing);
    else Object.assign(head, { closed: true, peer: null });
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
      if (peerId) adopt(edit.chat(peerId).head, standing);
    }
    // Until the account's own choice reaches this device, the server's copy may tighten the default, never loosen it.
    const { changedAt, pictureRules } = edit.settings;
    if (changedAt === 0 && pictureRules.length === 0 && ownPictures !== 'friends') {
      edit.settings = { ...edit.settings, pictureRules: [{ rule: ownPictures, since: 0 }] };
    }
  });
  if (nextCursor) await refreshStandings(shop, nextCursor);
}
