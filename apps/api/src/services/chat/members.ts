// A message names its people only through its conversation. These need both tables in the query.
import { eq, or, sql } from 'drizzle-orm';
import { conversations, messages } from '../../db/schema/chat';

const { firstId, secondId } = conversations;

export const senderId = sql<string | null>`case when ${messages.fromFirst} then ${firstId} else ${secondId} end`;
export const recipientId = sql<string | null>`case when ${messages.fromFirst} then ${secondId} else ${firstId} end`;
export const inConversation = eq(conversations.id, messages.conversationId);
export const hasMember = (userId: string) => or(eq(firstId, userId), eq(secondId, userId));

/** The message is gone from this member's side. */
export const erasedFor = (userId: string) =>
  sql<boolean>`case when ${senderId} = ${userId} then ${messages.erasedBySender} else ${messages.erasedByRecipient} end`;

/** SQL for the places of one side's messages that a block dropped, before the given place. */
export const undeliveredBefore = (conversationId: string, fromFirst: string, seq: string) => `
  array(select w.seq from messages w where w.conversation_id = ${conversationId} and w.erased_by_recipient
    and w.from_first = ${fromFirst} and w.purpose = 'message' and w.status in ('sent', 'held') and w.seq < ${seq})`;
