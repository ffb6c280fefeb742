// What travels inside an envelope. The other end may be hostile, so all of it is parsed.
import { commitTo, makeFrankingKey, type Franked } from '@kosher/crypto/franking';
import { MOST_SEQS, purpose, type Purpose } from '@kosher/types/chat';
import { DISAPPEAR_AFTER, messageContent, pairName, PICTURE_RULES } from '@kosher/types/chat-content';
import { id } from '@kosher/types/fields';
import { z } from 'zod';
import type { StoredContent } from './records';

const count = z.number().int().min(0).max(2_000_000_000);
const moment = z.number().min(0).max(1e14);
const place = z.object({ id, seq: count });

export const messageNote = z.object({
  type: z.literal('message'),
  /** Zero until it is edited. An edit carries the whole message, since it replaces the original in the vault. */
  revision: count,
  content: messageContent,
  /** `seq` is null if the quoted message was still queued. */
  replyTo: place.extend({ seq: count.nullable() }).nullable(),
  forwarded: z.boolean(),
  disappearAfter: z.literal(DISAPPEAR_AFTER),
  /** When the original was sent. Null in the original. */
  sentAt: moment.nullable(),
  frankingKey: z.string().max(44),
});
export type MessageNote = z.infer<typeof messageNote>;

export const carriedSettings = z.object({
  showTyping: z.boolean(),
  readMarks: z.boolean(),
  /** Oldest first. A picture follows the rule of the time when it was sent. */
  pictureRules: z.array(z.object({ rule: z.enum(PICTURE_RULES), since: moment })),
  pinHash: z.string().nullable(),
  picturesChangedAt: moment,
  /** Zero until a device of the account has made a choice. */
  changedAt: moment,
});
export type CarriedSettings = z.infer<typeof carriedSettings>;

/** The picture rule and its PIN have their own time, so a switch flipped on a device that is behind cannot undo them. */
export function mergeSettings(held: CarriedSettings, arrived: CarriedSettings): CarriedSettings {
  const { pictureRules, pinHash, picturesChangedAt } =
    arrived.picturesChangedAt > held.picturesChangedAt ? arrived : held;
  return { ...(arrived.changedAt > held.changedAt ? arrived : held), pictureRules, pinHash, picturesChangedAt };
}

const note = z.discriminatedUnion('type', [
  messageNote,
  z.object({ type: z.literal('gone') }),
  z.object({ type: z.literal('wise'), on: z.boolean(), at: moment }),
  /** `quiet` only starts the timers of disappearing messages. */
  z.object({ type: z.literal('read'), upTo: count, at: moment, quiet: z.boolean() }),
  z.object({ type: z.literal('erase'), places: z.array(place).max(MOST_SEQS) }),
  z.object({ type: z.literal('clear'), upTo: count, at: moment }),
  z.object({ type: z.literal('chat'), muted: z.boolean().optional(), accepted: z.literal(true).optional() }),
  z.object({ type: z.literal('settings'), settings: carriedSettings }),
  /** That lane failed: open another, and send this message over it. */
  z.object({ type: z.literal('ask'), laneId: id, message: place.nullable() }),
  z.object({ type: z.literal('typing') }),
  z.object({ type: z.literal('signal'), data: z.unknown(), at: moment }),
]);
export type Note = z.infer<typeof note>;

const ALLOWED: Record<Purpose, Note['type'][]> = {
  message: ['message'],
  edit: ['message'],
  resend: ['message', 'gone'],
  retract: ['gone'],
  reaction: ['wise'],
  receipt: ['read'],
  sync: ['read', 'erase', 'clear', 'chat'],
  settings: ['settings'],
  ask: ['ask'],
  passing: ['typing', 'signal'],
};

/** A note with its routing repeated, so that the server cannot pass it off as another. */
export const letter = z
  .object({ format: z.literal(1), from: id, to: id, purpose, messageId: id, note })
  .refine((parsed) => ALLOWED[parsed.purpose].includes(parsed.note.type));
export type Letter = z.infer<typeof letter>;

export const attachmentOf = (content: StoredContent) => (content.kind === 'attachment' ? content.attachment : null);

/** Every word that a message shows: what the filter checks, a search finds and a report reveals. */
export function wordsOf(content: StoredContent): string {
  if (!('text' in content)) return '';
  const label = content.kind === 'card' ? content.card.title : attachmentOf(content)?.name;
  return [content.text, label].filter(Boolean).join('\n');
}

export function frankedPartOf(
  from: string,
  to: string,
  messageId: string,
  { revision, content }: MessageNote,
): Franked {
  const file = attachmentOf(content);
  const shown = { body: wordsOf(content), preview: file?.preview ?? null, fileDigest: file?.digest ?? null };
  return { conversationId: pairName(from, to), messageId, revision, ...shown };
}

export function frank(from: string, to: string, messageId: string, message: Omit<MessageNote, 'type' | 'frankingKey'>) {
  const { revision, content, replyTo, forwarded, disappearAfter, sentAt } = message;
  const fields = { revision, content, replyTo, forwarded, disappearAfter, sentAt };
  const note: MessageNote = { type: 'message', ...fields, frankingKey: makeFrankingKey() };
  return { note, extras: { commitment: commitTo(note.frankingKey, frankedPartOf(from, to, messageId, note)) } };
}
