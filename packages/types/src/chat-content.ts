// What a chat message says. None of it reaches the server, but for the messages in a report.
import { z } from 'zod';
import { attachment } from './attachments';
import { id } from './fields';

export const MAX_MESSAGE_LENGTH = 4_000;
/** How long the author may edit a message, or delete it for both. */
export const AMEND_WITHIN_MS = 24 * 3_600_000;
/** The timers that a chat offers, in seconds. Zero is off. */
export const DISAPPEAR_AFTER = [0, 300, 3_600, 86_400, 604_800] as const;

/** `friends` opens a friend's pictures and video at once, and has everyone else's reviewed. */
export const PICTURE_RULES = ['friends', 'reviewed', 'never'] as const;
export type PictureRule = (typeof PICTURE_RULES)[number];

const words = z.string().max(MAX_MESSAGE_LENGTH);

export const card = z.object({ type: z.enum(['coupon', 'live', 'post']), id, title: z.string().max(200) });
export type Card = z.infer<typeof card>;

export const callLine = z.object({
  callId: id,
  video: z.boolean(),
  outcome: z.enum(['ended', 'missed', 'declined']),
  durationSec: z.number().min(0).max(1e6),
});
export type CallLine = z.infer<typeof callLine>;

export const messageContent = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: words.min(1) }),
  z.object({ kind: z.literal('attachment'), attachment, text: words }),
  z.object({ kind: z.literal('card'), card, text: words }),
  /** Sent by the caller. */
  z.object({ kind: z.literal('call'), call: callLine }),
  /** Sets the timer of the messages that follow, for both people. */
  z.object({ kind: z.literal('timer'), seconds: z.literal(DISAPPEAR_AFTER) }),
]);
export type MessageContent = z.infer<typeof messageContent>;

/** Names a conversation in a commitment, before the server has given it an id. */
export const pairName = (a: string, b: string) => [a, b].sort().join(' ');
