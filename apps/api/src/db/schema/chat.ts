import type { Notice, Purpose } from '@kosher/types/chat';
import { PICTURE_RULES } from '@kosher/types/chat-content';
import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, moment } from '../columns';
import { deviceRef } from './keys';
import { userRef, users } from './users';

const member = () => uuid().references(() => users.id, { onDelete: 'set null' });

/**
 * One for each pair, the lower id first, and one of an account with itself for its settings. Only this row names the
 * people, so deleting an account leaves the other's vault whole, under an id that leads to no one.
 */
export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey(),
    firstId: member(),
    secondId: member(),
    /** That member has written in it, or has accepted the request. */
    firstAccepted: boolean().notNull().default(false),
    secondAccepted: boolean().notNull().default(false),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: moment(),
    couponId: uuid(),
  },
  (table) => [unique().on(table.firstId, table.secondId), index().on(table.secondId)],
);

/** Routing only, for every stored send. What it says is inside its envelopes. */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    /** Its place in every mailbox that it went to. */
    position: bigserial({ mode: 'number' }).notNull(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    fromFirst: boolean().notNull(),
    senderDeviceId: uuid().notNull(),
    purpose: text().$type<Purpose | Notice>().notNull(),
    /** The message that an edit, reaction or notice is about. It shares that message's `seq`. */
    targetId: uuid(),
    /** Counts the conversation's messages from 1. Zero for a send that is about no message. */
    seq: integer().notNull(),
    /** `held` never reaches the sender. */
    status: text({ enum: ['sent', 'held', 'delivered', 'removed'] }).notNull(),
    betweenFriends: boolean().notNull(),
    commitment: text(),
    mediaId: uuid(),
    /** A hash of the file and preview that a moderator approved. */
    approvedEdition: text(),
    erasedBySender: boolean().notNull().default(false),
    /** Also set for a message that a block kept from the recipient. */
    erasedByRecipient: boolean().notNull().default(false),
    expiresAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.conversationId, table.seq),
    index('messages_withheld_index')
      .on(table.conversationId)
      .where(sql`${table.erasedByRecipient}`),
    index('messages_media_index')
      .on(table.mediaId)
      .where(sql`${table.mediaId} is not null`),
    index('messages_expiry_index')
      .on(table.expiresAt)
      .where(sql`${table.expiresAt} is not null`),
  ],
);

/** Mailboxes and vaults. A device's envelope goes when it is acknowledged, and a vault's stays. */
export const envelopes = pgTable(
  'envelopes',
  {
    deviceId: deviceRef(),
    position: bigint({ mode: 'number' }).notNull(),
    messageId: uuid().notNull(),
    laneId: uuid().notNull(),
    laneIndex: integer().notNull(),
    body: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.position] })],
);

/** Apart from the envelopes, so that dropping one never breaks the rest of its lane. */
export const lanes = pgTable(
  'lanes',
  { id: uuid().primaryKey(), deviceId: deviceRef(), welcome: bytes().notNull(), createdAt: moment().notNull() },
  (table) => [index().on(table.deviceId)],
);

export const pictureRules = pgTable('picture_rules', {
  userId: userRef().primaryKey(),
  rule: text({ enum: PICTURE_RULES }).notNull(),
});
