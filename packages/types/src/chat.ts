import { z } from 'zod';
import { attachment } from './attachments';
import { MAX_MESSAGE_LENGTH, PICTURE_RULES } from './chat-content';
import { clientEvent, noReply, route, serverEvent } from './contract';
import { byId, id, pageOf, paging } from './fields';
import { reportReason } from './moderation';
import { person } from './users';

/** Envelopes in one fetch, acknowledgement or vault page. */
export const MAIL_SLICE = 100;
/** A device acknowledges pushed mail at most this often. */
export const ACKNOWLEDGE_EVERY_MS = 250;
export const MOST_REPORTED = 10;
export const MOST_SEQS = 1_000;

/**
 * All that the server learns of what a send is for, with whom it must reach. `both` is every device of the two
 * people, and `some` is any of those. `target` says whose earlier message it must name.
 */
export const PURPOSES = {
  message: { reach: 'both', vault: true, target: null },
  edit: { reach: 'both', vault: true, target: 'own' },
  reaction: { reach: 'both', vault: true, target: 'any' },
  retract: { reach: 'both', vault: false, target: 'own' },
  receipt: { reach: 'both', vault: false, target: null },
  /** Keeps an account's devices in step about one chat. */
  sync: { reach: 'own', vault: false, target: null },
  /** Sent to oneself. */
  settings: { reach: 'own', vault: true, target: null },
  ask: { reach: 'some', vault: false, target: null },
  resend: { reach: 'some', vault: false, target: 'own' },
  /** Never stored. */
  passing: { reach: 'some', vault: false, target: null },
} as const;
export type Purpose = keyof typeof PURPOSES;
export const purpose = z.enum(Object.keys(PURPOSES) as [Purpose]);

/** A moderator's decision on a message. It travels in the mailbox, with no ciphertext. */
export const NOTICES = ['removal', 'approval'] as const;
export type Notice = (typeof NOTICES)[number];

// Ids are compared as text, so they have one spelling.
const exactId = id.lowercase();
const count = z.number().int().min(0).max(2_000_000_000);
const moment = z.number().int().min(0).max(1e14);
const mac = z.base64().length(44);

export const outgoingEnvelope = z.object({
  deviceId: exactId,
  laneId: exactId,
  /** Its place in the lane, by which a device notices that it has missed one. */
  index: count,
  body: z.base64().min(1).max(56_000),
});

/** What a send asks of the server besides carrying it. */
export const sendExtras = z.object({
  commitment: mac.optional(),
  mediaId: exactId.optional(),
  couponId: id.optional(),
  acceptsRequest: z.literal(true).optional(),
  /** Takes these messages, and all up to `upTo`, out of the sender's own vault. */
  erase: z.object({ seqs: z.array(count).max(MOST_SEQS), upTo: count }).optional(),
  /** Disappearing messages that the sender has just read. */
  expiries: z
    .array(z.object({ seq: count, at: moment }))
    .max(MOST_SEQS)
    .optional(),
  /** Shown to people before they send a picture. The recipient's devices enforce their own copy. */
  pictures: z.enum(PICTURE_RULES).optional(),
});
export type SendExtras = z.infer<typeof sendExtras>;

const send = sendExtras.extend({
  /** Chosen by the sender. A second send with the same id is acknowledged and not stored. */
  id: exactId,
  /** The other person. Once their account is deleted, the conversation's id stands for them. */
  to: exactId,
  purpose,
  targetId: exactId.optional(),
  /** The versions of the device lists that it was sealed for. */
  lists: z.object({ own: count, peer: count }),
  envelopes: z.array(outgoingEnvelope).max(18),
});
export type Send = z.infer<typeof send>;

const acceptance = z.object({ conversationId: z.string().nullable(), seq: z.number(), at: z.number() });
export type Acceptance = z.infer<typeof acceptance>;

/** An envelope with its routing. The id of a deleted account is null. */
const delivery = acceptance.extend({
  position: z.number(),
  purpose: z.enum([...purpose.options, ...NOTICES]),
  /** The message that it is, or that it is about. `seq` is that message's. */
  messageId: z.string(),
  senderId: z.string().nullable(),
  recipientId: z.string().nullable(),
  senderDeviceId: z.string(),
  betweenFriends: z.boolean(),
  expiresAt: z.number().nullable(),
  commitment: z.string().nullable(),
  stamp: z.string().nullable(),
  laneId: z.string(),
  index: z.number(),
  body: z.string(),
});
export type Delivery = z.infer<typeof delivery>;

export const chatEvents = {
  send: clientEvent({
    name: 'message:send',
    access: 'unblocked',
    rate: { points: 1_200, seconds: 60 },
    input: send,
    reply: acceptance,
  }),
  fetch: clientEvent({
    name: 'message:fetch',
    access: 'member',
    whileSuspended: true,
    rate: { points: 3_000, seconds: 60 },
    input: z.object({}),
    reply: z.object({ items: z.array(delivery) }),
  }),
  acknowledge: clientEvent({
    name: 'message:ack',
    access: 'member',
    whileSuspended: true,
    rate: { points: 6_000, seconds: 60 },
    input: z.object({ positions: z.array(z.number().int().min(1)).min(1).max(MAIL_SLICE) }),
    reply: noReply,
  }),
};

/** The caller's messages before `deliveredSeq` that never arrived. Later ones are not named, lest they betray a block. */
const undelivered = z.array(z.number());

/** With no items, it says that the mailbox should be fetched. */
export const messageNew = serverEvent('message:new', z.object({ items: z.array(delivery) }));
export const messageStatus = serverEvent(
  'message:status',
  z.object({ peerId: z.string(), deliveredSeq: z.number(), undelivered }),
);

const standing = z.object({
  id: id.nullable(),
  /** Null if the account is deleted. */
  peer: person.nullable(),
  friends: z.boolean(),
  blocked: z.boolean(),
  /** The caller has written in it, or has accepted it. */
  accepted: z.boolean(),
  pictures: z.enum(PICTURE_RULES),
  deliveredSeq: z.number(),
  undelivered,
  couponId: id.nullable(),
});
export type Standing = z.infer<typeof standing>;

const revealed = z.object({
  messageId: exactId,
  revision: count,
  body: z.string().max(MAX_MESSAGE_LENGTH + 300),
  attachment: attachment.nullable(),
  frankingKey: mac,
  commitment: mac,
  stamp: mac,
  at: moment,
});
export type Revealed = z.infer<typeof revealed>;

export const chatRoutes = {
  conversations: route({
    method: 'GET',
    path: '/conversations',
    summary: "The caller's conversations, without their messages",
    access: 'member',
    whileSuspended: true,
    input: z.object(paging),
    reply: pageOf(standing).extend({ ownPictures: z.enum(PICTURE_RULES) }),
  }),
  standing: route({
    method: 'GET',
    path: '/conversations/with/:id',
    summary: 'How the caller stands with one person, whether or not they have written',
    access: 'unblocked',
    whileSuspended: true,
    input: byId,
    reply: standing,
  }),
  gone: route({
    method: 'GET',
    path: '/conversations/:id/gone',
    summary: 'The places of messages that were deleted, removed or have expired',
    access: 'owner',
    whileSuspended: true,
    rate: { points: 3_000, seconds: 60 },
    input: byId,
    reply: z.object({ seqs: z.array(z.number()) }),
  }),
  openLane: route({
    method: 'POST',
    path: '/lanes',
    summary: "Leave a new lane's Welcome for a device",
    access: 'member',
    rate: { points: 1_200, seconds: 3600 },
    input: z.object({ id, deviceId: id, welcome: z.base64().min(1).max(12_000) }),
    reply: noReply,
  }),
  lane: route({
    method: 'GET',
    path: '/lanes/:id',
    summary: "The Welcome of a lane to one of the caller's devices or vaults",
    access: 'owner',
    whileSuspended: true,
    rate: { points: 6_000, seconds: 60 },
    input: byId,
    reply: z.object({ welcome: z.string() }),
  }),
  vault: route({
    method: 'GET',
    path: '/vaults/:id/envelopes',
    summary: "The envelopes in one of the caller's vaults, newest first",
    access: 'owner',
    whileSuspended: true,
    input: byId.extend({ cursor: paging.cursor }),
    reply: pageOf(delivery.extend({ delivered: z.boolean() })),
  }),
  report: route({
    method: 'POST',
    path: '/messages/reports',
    summary: 'Reveal received messages to the moderators, with the proof of who wrote them',
    access: 'owner',
    rate: { points: 60, seconds: 60 },
    maxBodyBytes: 500_000,
    input: z.object({ reason: reportReason, messages: z.array(revealed).min(1).max(MOST_REPORTED) }),
    reply: noReply,
  }),
  review: route({
    method: 'POST',
    path: '/messages/:id/review',
    summary: 'Hand a received picture or video to the moderators, or learn their decision',
    access: 'owner',
    rate: { points: 600, seconds: 3600 },
    input: byId.extend({ attachment }),
    reply: z.object({ approved: z.boolean() }),
  }),
};
