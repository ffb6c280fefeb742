import type { Purpose, Send, SendExtras } from '@kosher/types/chat';
import type { ErrorCode } from '@kosher/types/errors';
import type { MessageNote, Note } from './notes';
import { blankMessage, type IntactMessage, type StoredMessage } from './records';

export interface Outgoing {
  id: string;
  peerId: string;
  purpose: Purpose;
  note: Note;
  targetId?: string;
  extras?: SendExtras;
  /** For a send to one device. */
  deviceId?: string;
}

/** One send in the outbox. Everything that changes a chat for anyone else waits here, not only messages. */
export interface Entry extends Outgoing {
  order: number;
  createdAt: number;
  /** Stored in the same write as the lanes that it advanced. */
  sealed?: Pick<Send, 'lists' | 'envelopes' | 'commitment'> & { by: string; at: number };
  /** How many edits are queued behind it, because the server may have an earlier wording. */
  revision?: number;
  error?: ErrorCode;
  /** It waits for the user to retry or delete it. */
  failed?: boolean;
  /** The message as it was, to put back if the server refuses the change. */
  undo?: StoredMessage;
}

export type QueuedMessage = Entry & { note: MessageNote };

export const isQueuedMessage = (entry: Entry): entry is QueuedMessage => entry.purpose === 'message';

export function recordOf({ id, note, createdAt, revision = 0 }: QueuedMessage, seq = 0): IntactMessage {
  const { content, replyTo, forwarded, disappearAfter } = note;
  return {
    ...blankMessage(id, seq),
    own: true,
    sentAt: createdAt,
    revision,
    content,
    replyTo,
    forwarded,
    disappearAfter,
  };
}
