import { z } from 'zod';
import { noInput, noReply, route, serverEvent } from './contract';
import { id, pageOf, paging, timestamp } from './fields';
import { person } from './users';

export const NOTIFICATION_KINDS = [
  'liveStarted',
  'liveShared',
  'liveReminder',
  'call',
  'missedCall',
  'comment',
  'wise',
  'friendRequest',
  'friendAccepted',
  'promotion',
  'moderation',
  'support',
  'privacy',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** Moderation and privacy notices are owed to the user, so they cannot be muted. */
export const mutableKind = z.enum(NOTIFICATION_KINDS).exclude(['moderation', 'privacy']);

export const NOTIFICATION_TARGETS = [
  'user',
  'live',
  'call',
  'post',
  'coupon',
  'verdict',
  'ticket',
  'request',
  'incident',
] as const;

export const bellItem = z.object({
  id,
  kind: z.enum(NOTIFICATION_KINDS),
  targetType: z.enum(NOTIFICATION_TARGETS),
  targetId: id,
  from: person.nullable(),
  read: z.boolean(),
  createdAt: timestamp,
});
export type BellItem = z.infer<typeof bellItem>;

const preferences = z.object({ muted: z.array(mutableKind).max(NOTIFICATION_KINDS.length) });

export const notificationRoutes = {
  list: route({
    method: 'GET',
    path: '/notifications',
    summary: 'Bell items, newest first',
    access: 'member',
    whileSuspended: true,
    input: z.object(paging),
    reply: pageOf(bellItem),
  }),
  unread: route({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'The count on the bell, up to 100',
    access: 'member',
    whileSuspended: true,
    input: noInput,
    reply: z.object({ count: z.number() }),
  }),
  markRead: route({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark one bell item read, or all of them',
    access: 'member',
    whileSuspended: true,
    input: z.object({ id: id.optional() }),
    reply: noReply,
  }),
  preferences: route({
    method: 'GET',
    path: '/notifications/preferences',
    summary: 'The kinds that this account has muted',
    access: 'member',
    input: noInput,
    reply: preferences,
  }),
  setPreferences: route({
    method: 'PUT',
    path: '/notifications/preferences',
    summary: 'Choose the muted kinds',
    access: 'member',
    input: preferences,
    reply: preferences,
  }),
};

export const notificationArrived = serverEvent('notification:new', bellItem);
