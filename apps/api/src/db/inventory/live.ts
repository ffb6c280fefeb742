import { eq } from 'drizzle-orm';
import {
  liveCommentMarks,
  liveComments,
  liveHearts,
  liveProcesses,
  liveRestrictions,
  lives,
  liveSeats,
  liveShares,
  liveStreams,
} from '../schema/live';
import { holding } from './holding';

const ofBroadcast = { category: 'live', until: 'with its broadcast' } as const;
const whileConnected = { category: 'live', until: 'while connected' } as const;

export const liveHoldings = [
  holding(lives, {
    category: 'live',
    purpose: 'Broadcasts and webinars. Nothing is recorded',
    owner: ['hostId'],
    expires: { days: 30, after: 'endedAt', only: eq(lives.status, 'ended') },
    columns: {
      technical: [
        'id',
        'hostId',
        'status',
        'reminded',
        'hostSeenAt',
        'hostAway',
        'underReview',
        'feedId',
        'camera',
        'microphone',
        'commentsOn',
        'slowSeconds',
        'pinnedId',
        'heartCount',
        'peakViewers',
        'revision',
        'createdAt',
      ],
      personal: ['title', 'description', 'scheduledFor', 'startedAt', 'endedAt', 'summary'],
    },
  }),
  holding(liveProcesses, {
    ...whileConnected,
    purpose: 'API processes that hold viewers',
    columns: { technical: ['id', 'seenAt'] },
  }),
  holding(liveSeats, {
    ...whileConnected,
    purpose: 'Who is watching now',
    owner: ['userId'],
    columns: {
      technical: ['id', 'userId', 'sessionId', 'connectionId', 'processId', 'room', 'role'],
      personal: ['liveId'],
    },
  }),
  holding(liveStreams, {
    ...whileConnected,
    purpose: 'Open media connections',
    columns: { technical: ['id', 'liveId', 'sessionId', 'seatId', 'handle', 'closing'] },
  }),
  holding(liveHearts, {
    ...ofBroadcast,
    purpose: 'Hearts sent',
    owner: ['userId'],
    columns: { technical: ['userId', 'tallyId', 'previous'], personal: ['liveId', 'total'] },
  }),
  holding(liveComments, {
    ...ofBroadcast,
    purpose: 'Comments',
    owner: ['authorId'],
    columns: {
      technical: [
        'id',
        'liveId',
        'authorId',
        'clientId',
        'replyToId',
        'modStatus',
        'position',
        'revision',
        'wiseCount',
        'createdAt',
      ],
      personal: ['body'],
    },
  }),
  holding(liveCommentMarks, {
    ...ofBroadcast,
    purpose: 'Wise marks on comments',
    owner: ['userId'],
    columns: { personal: ['commentId', 'userId'] },
  }),
  holding(liveRestrictions, {
    ...ofBroadcast,
    purpose: 'Viewers whom a host muted or banned',
    owner: ['userId'],
    columns: { personal: ['liveId', 'userId', 'restriction'] },
  }),
  holding(liveShares, {
    ...ofBroadcast,
    purpose: 'Who shared a broadcast with whom',
    owner: ['senderId', 'recipientId'],
    columns: { personal: ['liveId', 'senderId', 'recipientId'] },
  }),
];
