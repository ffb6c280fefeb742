import { z } from 'zod';
import { noReply, route, serverEvent } from './contract';
import { byId, id, pageOf, paging, text, timestamp } from './fields';
import { person } from './users';

export const LIVE_LIMITS = {
  title: 80,
  description: 1_000,
  comment: 300,
  sharesAtOnce: 20,
  scheduled: 20,
  daysAhead: 90,
  heartsAtOnce: 100,
  /** How many comments a device holds, and so the most that a reconnect brings back. */
  commentsHeld: 300,
  offerBytes: 30_000,
} as const;

export const LIVE_STATUSES = ['scheduled', 'live', 'ended'] as const;
export const END_REASONS = ['host', 'hostGone', 'moderator', 'cancelled'] as const;
export const RESTRICTIONS = ['muted', 'banned'] as const;
export type Restriction = (typeof RESTRICTIONS)[number];

export const liveSummary = z.object({
  reason: z.enum(END_REASONS),
  seconds: z.number(),
  peakViewers: z.number(),
  hearts: z.number(),
  comments: z.number(),
  shares: z.number(),
});
export type LiveSummary = z.infer<typeof liveSummary>;

export const liveSession = z.object({
  id,
  host: person,
  title: z.string(),
  description: z.string(),
  status: z.enum(LIVE_STATUSES),
  /** Set for a webinar. */
  scheduledFor: timestamp.nullable(),
  startedAt: timestamp.nullable(),
  viewerCount: z.number(),
  heartCount: z.number(),
  summary: liveSummary.nullable(),
});
export type LiveSession = z.infer<typeof liveSession>;

export const liveTitle = text(1, LIVE_LIMITS.title);

export const webinarFields = z.object({
  title: liveTitle,
  description: text(0, LIVE_LIMITS.description),
  scheduledFor: z.iso.datetime({ offset: true }),
});

export const attendee = person.extend({ watching: z.boolean(), restriction: z.enum(RESTRICTIONS).nullable() });
export type Attendee = z.infer<typeof attendee>;

const NEGOTIATIONS = { points: 60, seconds: 60 };

export const liveRoutes = {
  list: route({
    method: 'GET',
    path: '/lives',
    summary: 'Running broadcasts, then coming webinars, of this account and its friends: the first 100',
    access: 'member',
    input: z.object({}),
    reply: pageOf(liveSession),
  }),
  read: route({
    method: 'GET',
    path: '/lives/:id',
    summary: 'One broadcast. Anyone but the host and their friends gets 404',
    access: 'friends',
    input: byId,
    reply: liveSession,
  }),
  schedule: route({
    method: 'POST',
    path: '/lives',
    summary: 'Schedule a webinar',
    access: 'member',
    status: 201,
    rate: { points: 30, seconds: 3_600 },
    input: webinarFields,
    reply: liveSession,
  }),
  end: route({
    method: 'POST',
    path: '/lives/:id/end',
    summary: 'End your broadcast, or cancel your webinar',
    access: 'owner',
    whileSuspended: true,
    input: byId,
    reply: noReply,
  }),
  audience: route({
    method: 'GET',
    path: '/lives/:id/viewers',
    summary: 'For the host: who is watching, muted or banned',
    access: 'owner',
    input: byId.extend(paging),
    reply: pageOf(attendee),
  }),
  invitees: route({
    method: 'GET',
    path: '/lives/:id/invitees',
    summary: 'Friends of both the caller and the host',
    access: 'friends',
    input: byId.extend({ q: text(0, 80).optional(), ...paging }),
    reply: pageOf(person),
  }),
  share: route({
    method: 'POST',
    path: '/lives/:id/shares',
    summary: 'Ring the bell of some invitees',
    access: 'friends',
    rate: { points: 20, seconds: 60 },
    input: byId.extend({ userIds: z.array(id).min(1).max(LIVE_LIMITS.sharesAtOnce) }),
    reply: noReply,
  }),
  whip: route({
    method: 'POST',
    path: '/lives/:id/whip',
    summary: 'WHIP: the host posts an application/sdp offer, and gets the answer and a Location',
    access: 'owner',
    status: 201,
    rate: NEGOTIATIONS,
    input: byId,
    reply: noReply,
  }),
  whep: route({
    method: 'POST',
    path: '/lives/:id/whep',
    summary: 'WHEP: a viewer who has joined posts an application/sdp offer. `?seat=` names which of their seats',
    access: 'friends',
    status: 201,
    rate: NEGOTIATIONS,
    input: byId,
    reply: noReply,
  }),
  closeStream: route({
    method: 'DELETE',
    path: '/live-streams/:id',
    summary: 'Close the WHIP or WHEP session that a Location named',
    access: 'owner',
    input: byId,
    reply: noReply,
  }),
};

/** To the host and their friends: a broadcast was scheduled, began, ended, or was hidden or shown. */
export const liveChanged = serverEvent('live:changed', byId);
