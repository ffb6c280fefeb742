// The two ways in which a recipient shows moderators something from an encrypted chat.
import { createHash } from 'node:crypto';
import { commitmentHolds, stampHolds } from '@kosher/crypto/franking';
import { attachment, type Attachment } from '@kosher/types/attachments';
import { messageNew, type Notice, type Revealed } from '@kosher/types/chat';
import { pairName } from '@kosher/types/chat-content';
import { CodedError } from '@kosher/types/errors';
import { and, eq, inArray, not } from 'drizzle-orm';
import { NIL } from 'uuid';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { conversations, envelopes, messages } from '../../db/schema/chat';
import { devices } from '../../db/schema/keys';
import { reviewCases } from '../../db/schema/moderation';
import { transact } from '../../db/transact';
import { userRoom } from '../../lib/broadcaster';
import type { Actor } from '../gate.service';
import type { MediaHolder } from '../media/claims.service';
import { fileReport } from '../moderation/reports.service';
import { isTarget, lockTarget, queueForReview } from '../moderation/review.service';
import type { Reviewable, Target } from '../moderation/reviewable';
import { removeMessages } from './erasure.service';
import { erasedFor, hasMember, inConversation, recipientId, senderId } from './members';
import { stampSecret } from './stamps';

async function findMessage(ctx: Context, id: string) {
  const [found] = await ctx.db
    .select({ message: messages, senderId, recipientId })
    .from(messages)
    .innerJoin(conversations, inConversation)
    .where(and(eq(messages.id, id), eq(messages.purpose, 'message')));
  return found;
}

async function findReceived(ctx: Context, userId: string, id: string) {
  const found = await findMessage(ctx, id);
  if (found?.recipientId !== userId || !found.senderId) throw new CodedError('NOT_FOUND');
  return { message: found.message, authorId: found.senderId };
}

// PostgreSQL stores neither NUL nor half of a surrogate pair, and a sender must not escape a report by using them.
const storable = (text: string) => text.replace(/[\0\p{Surrogate}]/gu, '\uFFFD');

const evidenceOf = (message: typeof messages.$inferSelect, file: Attachment | null) => ({
  mediaKeys: file && file.mediaId === message.mediaId ? [file.mediaId] : [],
  details: {
    sentAt: message.createdAt.toISOString(),
    ...(file && { attachment: { ...file, name: storable(file.name), type: storable(file.type) } }),
  },
});

function isGenuine(ctx: Context, shown: Revealed, authorId: string, reporterId: string) {
  const { messageId, revision, body, commitment, at } = shown;
  const file = { preview: shown.attachment?.preview ?? null, fileDigest: shown.attachment?.digest ?? null };
  const franked = { conversationId: pairName(authorId, reporterId), messageId, revision, body, ...file };
  return (
    commitmentHolds(shown.frankingKey, franked, commitment) &&
    stampHolds(stampSecret(ctx), { commitment, senderId: authorId, recipientId: reporterId, at }, shown.stamp)
  );
}

/** All of the messages are filed, or none. */
export const reportMessages = (ctx: Context, actor: Actor, revealed: Revealed[], reason: string) =>
  transact(ctx, async (tx) => {
    for (const shown of revealed) {
      const { message, authorId } = await findReceived(tx, actor.userId, shown.messageId);
      if (!isGenuine(tx, shown, authorId, actor.userId)) throw new CodedError('FORGED_REPORT');
      const item = { targetType: 'message' as const, targetId: message.id, authorId, text: storable(shown.body) };
      await fileReport(tx, actor, { ...item, ...evidenceOf(message, shown.attachment) }, reason);
    }
  });

// A sender can give each device a different preview, so an approval covers only the one that was seen.
const editionOf = ({ digest, preview = '' }: Attachment) =>
  createHash('sha256').update(digest).update(preview).digest('base64');

/** Each of the recipient's devices may ask. The file is queued once. */
export const requestReview = (ctx: Context, userId: string, id: string, file: Attachment) =>
  transact(ctx, async (tx) => {
    await lockTarget(tx, id);
    const { message, authorId } = await findReceived(tx, userId, id);
    if (message.approvedEdition === editionOf(file)) return { approved: true };
    if (message.mediaId !== file.mediaId) throw new CodedError('MEDIA_GONE');
    const target: Target = { targetType: 'chatMedia', targetId: id };
    if ((await tx.db.$count(reviewCases, isTarget(reviewCases, target))) === 0) {
      await queueForReview(tx, { ...target, authorId, text: '', ...evidenceOf(message, file) });
    }
    return { approved: false };
  });

async function postNotice(tx: Context, purpose: Notice, about: typeof messages.$inferSelect, told: (string | null)[]) {
  const { conversationId, fromFirst, senderDeviceId, betweenFriends, seq } = about;
  const routing = { conversationId, fromFirst, senderDeviceId, betweenFriends, seq, purpose, targetId: about.id };
  const [notice] = await tx.db
    .insert(messages)
    .values({ ...routing, id: newId(), status: 'sent', createdAt: tx.clock.now() })
    .returning({ messageId: messages.id, position: messages.position });
  const userIds = told.filter((id) => id !== null);
  const mailboxes = await tx.db
    .select({ deviceId: devices.id })
    .from(devices)
    .where(and(inArray(devices.userId, userIds), eq(devices.kind, 'device')));
  if (!notice || mailboxes.length === 0) return;
  const blank = { ...notice, laneId: NIL, laneIndex: 0, body: Buffer.alloc(0) };
  await tx.db.insert(envelopes).values(mailboxes.map((mailbox) => ({ ...blank, ...mailbox })));
  tx.broadcaster.emit(userIds.map(userRoom), messageNew, { items: [] });
}

export const reportedMessage: Reviewable = {
  async remove(tx, { targetId }) {
    const found = await findMessage(tx, targetId);
    if (!found) return;
    const { conversationId, seq } = found.message;
    await removeMessages(tx, and(eq(messages.conversationId, conversationId), eq(messages.seq, seq)));
    await postNotice(tx, 'removal', found.message, [found.senderId, found.recipientId]);
  },
};

export const reviewedMedia: Reviewable = {
  ...reportedMessage,
  async approve(tx, { targetId, details }) {
    const found = await findMessage(tx, targetId);
    if (!found) return;
    const approvedEdition = editionOf(attachment.parse(details?.attachment));
    await tx.db.update(messages).set({ approvedEdition }).where(eq(messages.id, targetId));
    await postNotice(tx, 'approval', found.message, [found.recipientId]);
  },
};

export const chatFiles: MediaHolder = {
  async held(ctx, keys) {
    const rows = await ctx.db.select({ key: messages.mediaId }).from(messages).where(inArray(messages.mediaId, keys));
    return rows.flatMap(({ key }) => key ?? []);
  },
  async mayRead(ctx, { userId }, key) {
    const rows = await ctx.db
      .select({ id: messages.id })
      .from(messages)
      .innerJoin(conversations, inConversation)
      .where(and(eq(messages.mediaId, key), hasMember(userId), not(erasedFor(userId))))
      .limit(1);
    return rows.length > 0;
  },
};
