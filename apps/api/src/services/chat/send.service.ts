// The hot path: two statements for each batch, whatever its size. Only a pair's first message makes a third.
import { messageNew, type Acceptance, type Delivery, type Send } from '@kosher/types/chat';
import { CodedError } from '@kosher/types/errors';
import type { Context } from '../../context';
import { Batcher } from '../../lib/batcher';
import { sessionRoom, userRoom } from '../../lib/broadcaster';
import { resource } from '../../lib/resources';
import { observanceOf, restingUntil } from '../../policies/sabbath';
import { isWelcome, judgeSend, type SendFacts } from '../../policies/sending';
import type { Actor } from '../gate.service';
import { startConversation } from './conversations.service';
import { applyEffects, type Placed } from './erasure.service';
import { readSendFacts } from './send-facts';
import { stampFor } from './stamps';
import { envelopesOf, storeSends, type AdmittedSend, type StoredSend } from './store-sends';

const LARGEST_BATCH = 256;
const BATCHES_AT_ONCE = 3;
const NEW_CHATS = {
  regular: { name: 'new chats', points: 30, seconds: 86_400 },
  business: { name: 'new chats of a business', points: 10, seconds: 86_400 },
};
// Vaults keep what they are sent, so large sends draw on a daily allowance, in kilobytes.
const LARGE_SEND = 16_000;
const LARGE_SENDS = { name: 'large sends', points: 200_000, seconds: 86_400 };

interface Request {
  actor: Actor;
  send: Send;
}

const isResting = ({ peer }: SendFacts, now: Date) => Boolean(peer && restingUntil(observanceOf(peer), now));
const tryAgain = () => new CodedError('RECIPIENTS_MOVED');

async function admitSend(
  ctx: Context,
  { actor, send }: Request,
  facts: SendFacts,
  now: Date,
): Promise<Placed | AdmittedSend> {
  const { senderDeviceId, conversation, earlier } = facts;
  if (!senderDeviceId) throw new CodedError('DEVICE_NOT_LISTED');
  const held = isResting(facts, now);
  const isFirst = conversation?.isFirst ?? actor.userId <= send.to;
  if (earlier) {
    if (!earlier.own || !conversation) throw new CodedError('CONFLICT');
    // The process that stored it may have died before pushing it.
    const told = held || facts.blockedByPeer ? [actor.userId] : [actor.userId, send.to];
    ctx.broadcaster.emit(told.map(userRoom), messageNew, { items: [] });
    return { conversationId: conversation.id, isFirst, ...earlier };
  }

  const devices = judgeSend(actor.userId, send, facts, now.getTime());
  if (send.purpose === 'message' && !isWelcome(facts) && !conversation?.ownAccepted) {
    await ctx.limiter.spend(NEW_CHATS[actor.type], actor.userId).catch((error: unknown) => {
      throw error instanceof CodedError ? new CodedError('TOO_MANY_NEW_CHATS', error.details) : error;
    });
  }
  const conversationId =
    conversation?.id ?? (send.purpose === 'passing' ? null : await startConversation(ctx, actor.userId, send.to));
  return { senderId: actor.userId, senderDeviceId, conversationId, isFirst, send, facts, devices, held };
}

/** One packet for each connected device, however many of the batch's envelopes are for it. */
function push(ctx: Context, sent: { item: AdmittedSend; placed: Placed }[]) {
  const packets = new Map<string, Delivery[]>();
  for (const { item, placed } of sent) {
    const { senderId, senderDeviceId, send, facts, held } = item;
    const stamped = {
      commitment: send.commitment ?? null,
      senderId,
      recipientId: facts.peer && send.to,
      at: placed.at,
    };
    const routing = {
      ...placed,
      ...stamped,
      stamp: stampFor(ctx, stamped),
      purpose: send.purpose,
      messageId: send.targetId ?? send.id,
      senderDeviceId,
      betweenFriends: facts.friends,
      expiresAt: facts.target?.expiresAt ?? null,
    };
    for (const { deviceId, ...envelope } of envelopesOf(item)) {
      const device = item.devices.find(({ id }) => id === deviceId);
      if (!device?.sessionId || (held && !device.own)) continue;
      const items = packets.get(device.sessionId) ?? [];
      items.push({ ...routing, ...envelope });
      packets.set(device.sessionId, items);
    }
  }
  for (const [sessionId, items] of packets) ctx.broadcaster.emit(sessionRoom(sessionId), messageNew, { items });
}

const routeOf = ({ actor, send }: Request) => ({
  sessionId: actor.sessionId,
  senderId: actor.userId,
  recipientId: send.to,
  id: send.id,
  targetId: send.targetId,
  mediaId: send.mediaId,
  purpose: send.purpose,
});

const UNSTORED: Omit<StoredSend, 'id'> = { seq: 0, position: 0 };

async function commitBatch(ctx: Context, requests: Request[]): Promise<(Placed | Error)[]> {
  const now = ctx.clock.now();
  const facts = await readSendFacts(ctx, requests.map(routeOf));
  const ids = new Set<string>();
  const outcomes = await Promise.all(
    requests.map(async (request, at) => {
      if (ids.has(request.send.id)) return tryAgain();
      ids.add(request.send.id);
      return admitSend(ctx, request, facts[at] as SendFacts, now).catch((error: Error) => error);
    }),
  );

  const durable = outcomes.filter((outcome) => 'send' in outcome).filter(({ send }) => send.purpose !== 'passing');
  const stored = await storeSends(ctx, durable, now).catch((error: unknown) => {
    // One revoked device fails the whole statement, through no fault of the other senders.
    ctx.logger.error({ err: error }, 'A batch of messages was not stored');
    throw new CodedError('UNAVAILABLE');
  });

  const sent: Parameters<typeof push>[1] = [];
  const results = outcomes.map((item) => {
    if (!('send' in item)) return item;
    const row = item.send.purpose === 'passing' ? UNSTORED : stored.get(item.send.id);
    if (!row) return tryAgain();
    const { conversationId, isFirst } = item;
    const placed = { conversationId, isFirst, seq: row.seq, position: row.position, at: now.getTime() };
    sent.push({ item, placed });
    return placed;
  });
  push(ctx, sent);
  return results;
}

// While PostgreSQL commits one batch, this process prepares the next. The embedded database runs one at a time anyway.
const sendBatchers = resource((ctx) =>
  Array.from(
    { length: ctx.config.DATABASE_URL ? BATCHES_AT_ONCE : 1 },
    () => new Batcher((requests: Request[]) => commitBatch(ctx, requests), LARGEST_BATCH),
  ),
);

/** Both directions of a chat share a batcher, so its pushes leave in the order of its commits. */
function batcherFor(ctx: Context, senderId: string, recipientId: string) {
  const batchers = sendBatchers(ctx);
  const spread = (id: string) => parseInt(id.slice(-4), 16);
  return batchers[(spread(senderId) + spread(recipientId)) % batchers.length] as (typeof batchers)[number];
}

/** Resolves after the commit. Its effects are safe to repeat, and the sender repeats a send until it is answered. */
export async function sendMessage(ctx: Context, actor: Actor, send: Send): Promise<Acceptance> {
  const size = send.envelopes.reduce((sum, { body }) => sum + body.length, 0);
  if (size > LARGE_SEND) await ctx.limiter.spend(LARGE_SENDS, actor.userId, Math.ceil(size / 1000));
  const placed = await batcherFor(ctx, actor.userId, send.to).add({ actor, send });
  if (send.purpose !== 'message' && send.purpose !== 'passing') await applyEffects(ctx, actor.userId, send, placed);
  return placed;
}
