import type { MessageContent, PictureRule } from '@kosher/types/chat-content';
import type { Person } from '@kosher/types/users';
import type { ShownContent } from './types';

/** A page of the longest messages stays under 1 MB. */
export const PAGE_SIZE = 25;
export const pageOf = (seq: number) => Math.floor(seq / PAGE_SIZE);

export type StoredContent =
  | ShownContent
  /** Only a reaction to it has arrived so far. */
  | { kind: 'absent' }
  /** Deleted here, or expired. The place is kept so that a late copy cannot bring it back. */
  | { kind: 'erased' };

interface Mark {
  on: boolean;
  at: number;
}

export interface StoredMessage {
  id: string;
  seq: number;
  own: boolean;
  sentAt: number;
  revision: number;
  content: StoredContent;
  replyTo: { id: string; seq: number | null } | null;
  forwarded: boolean;
  disappearAfter: Extract<MessageContent, { kind: 'timer' }>['seconds'];
  expiresAt: number | null;
  wise: { mine?: Mark; theirs?: Mark };
  /** When the server took the edition that came first, which decides the picture rule. A sender cannot backdate it. */
  ruledAt: number;
  betweenFriends: boolean;
  /** A moderator has approved its picture. */
  approved?: true;
  /** For reporting a received message. */
  proof?: { frankingKey: string; commitment: string; stamp: string; at: number };
  /** The devices that this one sealed it for, and may send it to again. */
  sentTo?: string[];
  /** How often this device has asked for it again, or has sent it again. */
  repeats?: number;
}

export const blankMessage = (id: string, seq: number): StoredMessage => ({
  id,
  seq,
  own: false,
  sentAt: 0,
  revision: 0,
  content: { kind: 'absent' },
  replyTo: null,
  forwarded: false,
  disappearAfter: 0,
  expiresAt: null,
  wise: {},
  ruledAt: 0,
  betweenFriends: false,
});

export type VisibleMessage = StoredMessage & { content: ShownContent };
export type IntactMessage = StoredMessage & { content: MessageContent };

export const isVisible = (message: StoredMessage): message is VisibleMessage =>
  message.content.kind !== 'absent' && message.content.kind !== 'erased';

export const isEnded = ({ content }: StoredMessage) => content.kind === 'gone' || content.kind === 'erased';

export const isIntact = (message: StoredMessage): message is IntactMessage =>
  isVisible(message) && message.content.kind !== 'gone' && message.content.kind !== 'waiting';

/** All that the list of chats needs, so that starting up reads no messages. */
export interface Head {
  peerId: string;
  conversationId: string | null;
  peer: Person | null;
  closed: boolean;
  friends: boolean;
  accepted: boolean;
  blocked: boolean;
  peerPictures: PictureRule;
  muted: boolean;
  draft: string;
  timer: { seconds: StoredMessage['disappearAfter']; seq: number };
  /** How far the user has read, and how far the other person has received and read. */
  readSeq: number;
  deliveredSeq: number;
  peerReadSeq: number;
  /** Own messages that those marks have passed, and that never arrived. */
  undelivered: number[];
  /** Their latest reading, quiet ones included. */
  peerTimers: { upTo: number; at: number };
  /** The chat was deleted up to this message, which was sent at this time. */
  cleared: { upTo: number; at: number };
  lastSeq: number;
  last: VisibleMessage | null;
  unread: number;
  updatedAt: number;
  /** The pages that hold disappearing messages: the first deadline of each, and whether any received one is unread. */
  timers: Record<number, { due: number | null; unread: boolean }>;
}

export const blankHead = (peerId: string): Head => ({
  peerId,
  conversationId: null,
  peer: null,
  closed: false,
  friends: false,
  accepted: false,
  blocked: false,
  peerPictures: 'friends',
  muted: false,
  draft: '',
  timer: { seconds: 0, seq: 0 },
  readSeq: 0,
  deliveredSeq: 0,
  peerReadSeq: 0,
  undelivered: [],
  peerTimers: { upTo: 0, at: 0 },
  cleared: { upTo: 0, at: 0 },
  lastSeq: 0,
  last: null,
  unread: 0,
  updatedAt: 0,
  timers: {},
});

export const isRequest = (head: Head) => !head.friends && !head.accepted && !head.closed && head.last?.own === false;
