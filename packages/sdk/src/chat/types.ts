import type { MessageContent, PictureRule } from '@kosher/types/chat-content';
import type { ErrorCode } from '@kosher/types/errors';
import type { Person } from '@kosher/types/users';
import type { Client } from '../client';
import type { Identity } from '../identity/types';
import type { Transfers } from '../media/types';
import type { Unsubscribe, Watchable } from '../observable';
import type { Store } from '../storage/store';

export type ShownContent =
  | MessageContent
  /** Deleted for both by its author, or removed by a moderator. */
  | { kind: 'gone'; why: 'deleted' | 'removed' }
  /** Its envelope did not open, and the sender has been asked for it again. */
  | { kind: 'waiting' };

/**
 * Why a received message must not be shown yet, preview included.
 * - words: the filter flagged its text
 * - request: it is a file from someone whose request is not accepted
 * - review: its picture or video waits for a moderator
 * - never: this account receives no pictures or video
 */
export type Cover = 'words' | 'request' | 'review' | 'never';

/** Times are milliseconds, by the server's clock. */
export interface ChatMessage {
  id: string;
  peerId: string;
  own: boolean;
  /** The server's order within the chat. Null until the server has it. */
  seq: number | null;
  sentAt: number;
  /** A received message is `delivered` until the user has read it. */
  status: 'queued' | 'failed' | 'sent' | 'delivered' | 'read';
  /** Why it failed, or why a queued message is held up by something other than the connection. */
  error: ErrorCode | null;
  content: ShownContent;
  cover: Cover | null;
  /** `quoted` is null once that message is gone, or if this device never had it. */
  replyTo: { id: string; quoted: Pick<ChatMessage, 'own' | 'content' | 'cover'> | null } | null;
  forwarded: boolean;
  edited: boolean;
  wise: { mine: boolean; theirs: boolean };
  /** Zero if it stays. `expiresAt` is set once it has been read. */
  disappearAfter: number;
  expiresAt: number | null;
}

/** A chat is named by the other person's id. */
export interface Chat {
  peerId: string;
  /** Null until it has been fetched, and once the account is deleted. */
  peer: Person | null;
  /** The account is deleted: the chat can only be read. */
  closed: boolean;
  /** A stranger wrote first, and the user has neither accepted nor replied. */
  request: boolean;
  blocked: boolean;
  /** Their choice, to show before sending a picture: whether this user's open at once, are reviewed, or never arrive. */
  peerPictures: 'open' | 'reviewed' | 'never';
  last: ChatMessage | null;
  updatedAt: number;
  unread: number;
  muted: boolean;
  draft: string;
  disappearAfter: number;
  typing: boolean;
}

export interface ChatSettings {
  /** Off hides the other person's as well. */
  showTyping: boolean;
  readMarks: boolean;
  pictures: PictureRule;
  picturesLocked: boolean;
}

export interface MessengerState {
  /** The cached chats have been read. */
  loaded: boolean;
  /** Newest first. */
  chats: Chat[];
  settings: ChatSettings;
  /** Messages that have not reached the server: warn before a sign-out that wipes them. */
  unsent: number;
  /** Why mail has stopped, such as DEVICE_FULL. It is tried again by itself. */
  trouble: ErrorCode | null;
}

export interface MessagePage {
  /** Newest first. Queued messages lead the first page. */
  items: ChatMessage[];
  /** Leads to older messages. */
  nextCursor: string | null;
}

/** For call set-up. Only a listed device of `peerId` can have written it. */
export interface Signal {
  peerId: string;
  deviceId: string;
  data: unknown;
}

export type ChatChange =
  /** Put these in place by id, and take those out. `arrived` names the ones that have just come from the other person. */
  | { type: 'messages'; peerId: string; upserted: ChatMessage[]; removed: string[]; arrived: string[] }
  /** Too much changed to list, as after a restore: read the pages again. A null `peerId` means every chat. */
  | { type: 'reload'; peerId: string | null }
  | ({ type: 'signal' } & Signal);

export interface SendOptions {
  /** The id of a message in the same chat. */
  replyTo?: string;
  /** A UUID that makes the call safe to repeat. */
  id?: string;
}

/** Arguments and results are plain data, so that another tab can make these calls. Failures are CodedErrors. */
export interface ChatActions {
  /** Call it when a chat opens. It works offline. Online it refreshes the person, and opens lanes in the background. */
  open(peerId: string): Promise<Chat>;
  messages(peerId: string, page?: { cursor?: string; limit?: number }): Promise<MessagePage>;
  /** The chat's attachments, paged the same way. */
  media(peerId: string, page?: { cursor?: string; limit?: number }): Promise<MessagePage>;
  /** The newest 100 matches, in one chat or in all. It ignores niqqud and final letters. */
  search(query: string, peerId?: string): Promise<ChatMessage[]>;
  /** Every message of every chat, for the data export. Pass `nextCursor` until it is null. */
  everything(cursor?: string): Promise<MessagePage>;

  /**
   * Resolves once the message is in the outbox, and clears a draft that it came from. An attachment must be sealed.
   * Throws UNFIT_WORDS (`details.words`), PICTURES_REFUSED, CHAT_CLOSED, PEER_BLOCKED, INVALID_INPUT or DEVICE_FULL.
   */
  send(peerId: string, content: MessageContent, options?: SendOptions): Promise<ChatMessage>;
  retry(peerId: string, messageId: string): Promise<void>;
  forward(peerId: string, messageId: string, toPeerId: string): Promise<ChatMessage>;
  /** Throws UNFIT_WORDS or TOO_LATE_TO_AMEND. */
  edit(peerId: string, messageId: string, text: string): Promise<void>;
  /** On all of this account's devices. It also cancels a queued message and its upload. */
  deleteForMe(peerId: string, messageId: string): Promise<void>;
  deleteForBoth(peerId: string, messageId: string): Promise<void>;
  setWise(peerId: string, messageId: string, wise: boolean): Promise<void>;
  /** Everything in the chat has been seen. Cheap to repeat. */
  markRead(peerId: string): Promise<void>;
  /** Call it on each keystroke: it is throttled. */
  typing(peerId: string): Promise<void>;
  saveDraft(peerId: string, text: string): Promise<void>;
  setMuted(peerId: string, muted: boolean): Promise<void>;
  /** One of DISAPPEAR_AFTER. */
  setDisappearing(peerId: string, seconds: number): Promise<void>;
  deleteChat(peerId: string): Promise<void>;
  acceptRequest(peerId: string): Promise<void>;
  /** Shows moderators these received messages, at most 10, and no others. It needs a connection. */
  report(peerId: string, messageIds: string[], reason: string): Promise<void>;

  setMarks(switches: Partial<Pick<ChatSettings, 'showTyping' | 'readMarks'>>): Promise<void>;
  /** While locked it needs `pin`, or throws WRONG_PIN. `newPin`, of 4 to 12 digits, locks it; null unlocks it. */
  setPictures(choice: { rule: PictureRule; pin?: string; newPin?: string | null }): Promise<void>;

  /** Sends JSON to the person's connected devices, or to one of them. It is never stored or queued: it throws OFFLINE. */
  signal(peerId: string, data: unknown, deviceId?: string): Promise<void>;
}

export interface Messenger {
  readonly state: Watchable<MessengerState>;
  readonly actions: ChatActions;
  readonly identity: Identity;
  onChange(listener: (change: ChatChange) => void): Unsubscribe;
  /** Reads the store and starts the identity. Mail moves whenever `client.realtime` is online: start that yourself. */
  start(): Promise<void>;
  /** Resolves once background work has ended, after which the store is not touched. */
  stop(): Promise<void>;
}

export interface MessengerOptions {
  userId: string;
  deviceName: string;
  store: Store;
  transfers: Transfers;
  /** For background failures that are not a lost connection. */
  onError?: (error: unknown) => void;
}

export type CreateMessenger = (client: Client, options: MessengerOptions) => Messenger;
