import { LIVE_STATUSES, RESTRICTIONS, type LiveSummary } from '@kosher/types/live';
import { SEAT_ROLES, type Controls } from '@kosher/types/live-room';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { userRef } from './users';

export const lives = pgTable(
  'lives',
  {
    id: primaryId(),
    hostId: userRef(),
    title: text().notNull(),
    description: text().notNull().default(''),
    status: text({ enum: LIVE_STATUSES }).notNull(),
    scheduledFor: moment(),
    reminded: boolean().notNull().default(false),
    startedAt: moment(),
    endedAt: moment(),
    summary: jsonb().$type<LiveSummary>(),
    hostSeenAt: moment(),
    hostAway: boolean().notNull().default(false),
    underReview: boolean().notNull().default(false),
    feedId: uuid(),
    camera: boolean().notNull().default(true),
    microphone: boolean().notNull().default(true),
    commentsOn: boolean().notNull().default(true),
    slowSeconds: integer().$type<Controls['slowSeconds']>().notNull().default(0),
    pinnedId: uuid(),
    heartCount: bigint({ mode: 'number' }).notNull().default(0),
    peakViewers: integer().notNull().default(0),
    /** Rises under this row's lock, so changes to comments commit in its order. */
    revision: integer().notNull().default(0),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex('lives_one_per_host')
      .on(table.hostId)
      .where(sql`${table.status} = 'live'`),
    index().on(table.hostId),
    index().on(table.status),
  ],
);

const liveRef = () =>
  uuid()
    .notNull()
    .references(() => lives.id, { onDelete: 'cascade' });

/** An API process that holds seats. When it stops renewing, the others clear them. */
export const liveProcesses = pgTable('live_processes', { id: uuid().primaryKey(), seenAt: moment().notNull() });

/** One socket's place in one broadcast. Whatever takes away the right to watch also deletes the seat. */
export const liveSeats = pgTable(
  'live_seats',
  {
    id: primaryId(),
    liveId: liveRef(),
    userId: userRef(),
    sessionId: uuid().notNull(),
    connectionId: text().notNull(),
    processId: uuid().notNull(),
    room: text().notNull(),
    role: text({ enum: SEAT_ROLES }).notNull(),
  },
  (table) => [
    uniqueIndex().on(table.connectionId, table.liveId),
    index().on(table.liveId, table.role, table.userId),
    index().on(table.userId),
    index().on(table.processId),
  ],
);

/** A WHIP or WHEP session. The row names no foreign key, since it must last until the media server has closed it. */
export const liveStreams = pgTable(
  'live_streams',
  {
    id: primaryId(),
    liveId: uuid().notNull(),
    sessionId: uuid().notNull(),
    /** Null for the host's feed, which outlasts a dropped socket. */
    seatId: uuid(),
    handle: text().notNull(),
    closing: boolean().notNull().default(false),
  },
  (table) => [index().on(table.liveId), index().on(table.seatId), index().on(table.closing)],
);

export const liveHearts = pgTable(
  'live_hearts',
  {
    liveId: liveRef(),
    userId: userRef(),
    tallyId: uuid().notNull(),
    total: integer().notNull(),
    /** The total before the last write, which lets one statement return what it added. */
    previous: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.liveId, table.userId, table.tallyId] }), index().on(table.userId)],
);

export const liveComments = pgTable(
  'live_comments',
  {
    id: primaryId(),
    liveId: liveRef(),
    authorId: userRef(),
    clientId: uuid().notNull(),
    body: text().notNull(),
    replyToId: uuid(),
    modStatus: text({ enum: ['pending', 'approved', 'removed'] }).notNull(),
    position: integer(),
    revision: integer().notNull().default(0),
    wiseCount: integer().notNull().default(0),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.authorId, table.liveId, table.clientId),
    index().on(table.liveId, table.revision),
    index().on(table.liveId, table.position),
  ],
);

export const liveCommentMarks = pgTable(
  'live_comment_marks',
  {
    commentId: uuid()
      .notNull()
      .references(() => liveComments.id, { onDelete: 'cascade' }),
    userId: userRef(),
  },
  (table) => [primaryKey({ columns: [table.commentId, table.userId] }), index().on(table.userId)],
);

export const liveRestrictions = pgTable(
  'live_restrictions',
  { liveId: liveRef(), userId: userRef(), restriction: text({ enum: RESTRICTIONS }).notNull() },
  (table) => [primaryKey({ columns: [table.liveId, table.userId] }), index().on(table.userId)],
);

export const liveShares = pgTable(
  'live_shares',
  { liveId: liveRef(), senderId: userRef(), recipientId: userRef() },
  (table) => [
    primaryKey({ columns: [table.liveId, table.senderId, table.recipientId] }),
    index().on(table.senderId),
    index().on(table.recipientId),
  ],
);
