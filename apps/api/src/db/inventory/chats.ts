import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { conversations, envelopes, lanes, messages, pictureRules } from '../schema/chat';
import { holding } from './holding';
import { ofOwnDevice } from './keys';

const KEPT_BY_RECIPIENT = 'the other person keeps what they received, under an id that leads to nobody';

const conversationsOf = (userId: string) => or(eq(conversations.firstId, userId), eq(conversations.secondId, userId));

export const chatHoldings = [
  holding(conversations, {
    category: 'chats',
    purpose: 'Who has a chat with whom',
    owner: conversationsOf,
    outlives: KEPT_BY_RECIPIENT,
    until: 'until both accounts are deleted',
    columns: {
      technical: ['id', 'lastSeq'],
      personal: ['firstId', 'secondId', 'lastMessageAt'],
      sensitive: ['couponId'],
      others: ['firstAccepted', 'secondAccepted'],
    },
  }),
  holding(messages, {
    category: 'chats',
    purpose: 'The routing of each message. What it says is in its envelopes',
    // The other person's receipts and housekeeping would show when they read and what they deleted.
    owner: (userId) =>
      and(
        inArray(
          messages.conversationId,
          sql`(select ${conversations.id} from ${conversations} where ${conversationsOf(userId)})`,
        ),
        or(eq(messages.purpose, 'message'), ofOwnDevice(messages.senderDeviceId)(userId)),
      ),
    outlives: KEPT_BY_RECIPIENT,
    until: 'with its conversation',
    columns: {
      technical: [
        'id',
        'conversationId',
        'purpose',
        'targetId',
        'seq',
        'position',
        'senderDeviceId',
        'betweenFriends',
        'commitment',
        'mediaId',
        'expiresAt',
      ],
      personal: ['fromFirst', 'createdAt'],
      // These would tell of the other person's Sabbath, blocks and deletions.
      others: ['status', 'approvedEdition', 'erasedBySender', 'erasedByRecipient'],
    },
  }),
  holding(envelopes, {
    category: 'chats',
    purpose: 'Encrypted messages, in mailboxes and vaults',
    owner: ofOwnDevice(envelopes.deviceId),
    until: "a device's until it is acknowledged; a vault's until the message is deleted",
    columns: { technical: ['deviceId', 'position', 'messageId', 'laneId', 'laneIndex'], sensitive: ['body'] },
  }),
  holding(lanes, {
    category: 'chats',
    purpose: 'The encrypted opening of each lane',
    owner: ofOwnDevice(lanes.deviceId),
    until: 'with its device',
    columns: { technical: ['id', 'deviceId', 'welcome', 'createdAt'] },
  }),
  holding(pictureRules, {
    category: 'chats',
    purpose: 'How the person takes pictures, shown to senders',
    owner: ['userId'],
    columns: { technical: ['userId'], personal: ['rule'] },
  }),
];
