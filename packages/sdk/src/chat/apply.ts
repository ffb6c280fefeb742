// What each note does to the chats, whether it came from the mailbox or the vault.
import type { ChatEdit } from './chat-edit';
import { eraseMessage, markWise, placeMessage, startTimers, withdrawMessage } from './history-changes';
import type { Edit } from './ledger';
import { mergeSettings, type MessageNote, type Note } from './notes';
import type { Mail } from './opening';
import { blankMessage } from './records';

export const placeOf = ({ messageId, seq, own, at }: Mail) => ({ id: messageId, seq, own, sentAt: at });

export function chatFor(edit: Edit, mail: Mail): ChatEdit {
  const chat = edit.chat(mail.peerId);
  chat.head.conversationId ??= mail.conversationId;
  if (mail.senderId === null || mail.recipientId === null) Object.assign(chat.head, { closed: true, peer: null });
  return chat;
}

async function applyMessage(chat: ChatEdit, mail: Mail, note: MessageNote) {
  const { own, at, commitment, stamp, betweenFriends, expiresAt } = mail;
  const { content, replyTo, forwarded, disappearAfter, frankingKey, revision } = note;
  const old = await chat.get(placeOf(mail));
  const known = old?.content.kind === 'absent' ? undefined : old;
  if (known ? known.own !== own : mail.purpose === 'resend') return false;
  if (mail.purpose === 'message' && revision > 0) return false;
  return placeMessage(chat, {
    ...blankMessage(mail.messageId, mail.seq),
    ...{ own, content, replyTo, forwarded, disappearAfter, revision, betweenFriends, expiresAt },
    sentAt: known?.sentAt ?? (mail.purpose === 'message' ? at : Math.min(note.sentAt ?? at, at)),
    ruledAt: at,
    proof: !own && commitment && stamp ? { frankingKey, commitment, stamp, at } : undefined,
  });
}

async function applyReading(chat: ChatEdit, mail: Mail, { upTo, at, quiet }: Extract<Note, { type: 'read' }>) {
  const { head } = chat;
  const readAt = Math.min(at, mail.at);
  await startTimers(chat, !mail.own, upTo, readAt);
  if (mail.own) {
    head.readSeq = Math.max(head.readSeq, upTo);
    return;
  }
  if (upTo > head.peerTimers.upTo) head.peerTimers = { upTo, at: readAt };
  head.deliveredSeq = Math.max(head.deliveredSeq, upTo);
  if (!quiet) head.peerReadSeq = Math.max(head.peerReadSeq, upTo);
}

/** Gives true if it added a message. Notes that store nothing are the inbox's own business. */
export async function applyNote(edit: Edit, mail: Mail, note: Note): Promise<boolean> {
  if (note.type === 'settings') {
    edit.settings = mergeSettings(edit.settings, note.settings);
    return false;
  }
  const chat = chatFor(edit, mail);
  if (note.type === 'message') return applyMessage(chat, mail, note);
  if (note.type === 'gone') await withdrawMessage(chat, placeOf(mail), 'deleted');
  if (note.type === 'wise') await markWise(chat, placeOf(mail), mail.own ? 'mine' : 'theirs', note.on, note.at);
  if (note.type === 'read') await applyReading(chat, mail, note);
  if (note.type === 'erase') for (const place of note.places) await eraseMessage(chat, place);
  if (note.type === 'clear') await chat.clear({ upTo: note.upTo, at: note.at });
  if (note.type === 'chat') {
    chat.head.muted = note.muted ?? chat.head.muted;
    chat.head.accepted ||= note.accepted ?? false;
  }
  return false;
}
