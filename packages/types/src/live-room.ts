// What passes over the socket while a broadcast runs.
import { z } from 'zod';
import { clientEvent, noReply, serverEvent } from './contract';
import { byId, id, text } from './fields';
import { LIVE_LIMITS, liveSession, liveSummary, liveTitle, RESTRICTIONS } from './live';
import { person } from './users';

export const SEAT_ROLES = ['host', 'viewer', 'moderator'] as const;
export type SeatRole = (typeof SEAT_ROLES)[number];

export const SLOW_MODES = [0, 10, 30, 60] as const;
export const HOST_PULSE_MS = 5_000;

export const liveComment = z.object({
  id,
  author: person.pick({ id: true, displayName: true, avatarKey: true }),
  body: z.string(),
  replyToId: id.nullable(),
  /** Its place in the order that everyone sees. Null while it waits for a moderator. */
  position: z.number().nullable(),
  wiseCount: z.number(),
});
export type LiveComment = z.infer<typeof liveComment>;

const controls = z.object({
  camera: z.boolean(),
  microphone: z.boolean(),
  commentsOn: z.boolean(),
  slowSeconds: z.literal(SLOW_MODES),
  pinnedId: id.nullable(),
});
export type Controls = z.infer<typeof controls>;

export const stage = controls.extend({
  /** Changes each time the host publishes, and viewers then negotiate again. */
  feedId: id.nullable(),
  hostAway: z.boolean(),
  underReview: z.boolean(),
  moderatorPresent: z.boolean(),
});
export type Stage = z.infer<typeof stage>;

/** `revision` counts the changes to comments. */
const tallies = { revision: z.number(), hearts: z.number(), viewers: z.number() };

const snapshot = z.object({
  ...tallies,
  seatId: id,
  role: z.enum(SEAT_ROLES),
  live: liveSession,
  stage,
  muted: z.boolean(),
  comments: z.array(liveComment),
  markedWise: z.array(id),
});
export type Snapshot = z.infer<typeof snapshot>;

/** `fromPosition` is the oldest comment that the device still holds. */
const entry = byId.extend({ fromPosition: z.int32().min(0).optional() });
const aComment = byId.extend({ commentId: id });
const JOINS = { points: 120, seconds: 60 };

export const liveEvents = {
  /** With a title it starts a new broadcast, and with an id a scheduled one. */
  start: clientEvent({
    name: 'live:start',
    access: 'member',
    rate: { points: 20, seconds: 3_600 },
    input: z.object({ id: id.optional(), title: liveTitle, camera: z.boolean().default(true) }),
    reply: liveSession,
  }),
  join: clientEvent({ name: 'live:join', access: 'friends', rate: JOINS, input: entry, reply: snapshot }),
  /** Only a reported broadcast. */
  supervise: clientEvent({ name: 'live:supervise', access: 'staff', rate: JOINS, input: entry, reply: snapshot }),
  stop: clientEvent({ name: 'live:stop', access: 'staff', input: byId, reply: noReply }),
  leave: clientEvent({ name: 'live:leave', access: 'member', input: z.object({ seatId: id }), reply: noReply }),
  pulse: clientEvent({ name: 'live:pulse', access: 'owner', input: byId, reply: noReply }),
  /** A device numbers its taps under a random `tallyId`: these are the `count` that end at `upTo`. A retry adds nothing. */
  heart: clientEvent({
    name: 'live:heart',
    access: 'friends',
    rate: { points: 100, seconds: 10 },
    input: byId.extend({ tallyId: id, upTo: z.int32().min(1), count: z.int().min(1).max(LIVE_LIMITS.heartsAtOnce) }),
    reply: z.object({ hearts: z.number() }),
  }),
  comment: clientEvent({
    name: 'live:comment',
    access: 'friends',
    rate: { points: 8, seconds: 10 },
    input: byId.extend({ clientId: id, body: text(1, LIVE_LIMITS.comment), replyToId: id.optional() }),
    reply: liveComment,
  }),
  markWise: clientEvent({
    name: 'live:wise',
    access: 'friends',
    rate: { points: 30, seconds: 10 },
    input: aComment.extend({ wise: z.boolean() }),
    reply: noReply,
  }),
  /** Your own comment, or any comment in your own broadcast. */
  removeComment: clientEvent({ name: 'live:remove', access: 'owner', input: aComment, reply: noReply }),
  control: clientEvent({
    name: 'live:control',
    access: 'owner',
    input: controls.partial().extend({ id }),
    reply: noReply,
  }),
  restrict: clientEvent({
    name: 'live:restrict',
    access: 'owner',
    input: byId.extend({ userId: id, restriction: z.enum(RESTRICTIONS).nullable() }),
    reply: noReply,
  }),
};

const frame = byId.extend({
  ...tallies,
  /** The revision that these changes follow. A device that is behind it has missed a frame, and joins again. */
  after: z.number(),
  comments: z.array(liveComment),
  removedIds: z.array(id),
  stage: stage.optional(),
});
export type Frame = z.infer<typeof frame>;

/** Everything that changed in one beat. */
export const liveFrame = serverEvent('live:frame', frame);

export const liveEnded = serverEvent('live:end', byId.extend({ summary: liveSummary }));

/** What this account may see or do has changed, so its devices join again to learn it. */
export const liveStale = serverEvent('live:stale', byId);

/** Another device of this account has taken this seat. */
export const liveDisplaced = serverEvent('live:displaced', z.object({ seatId: id }));
