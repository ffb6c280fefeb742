import { DECISIONS, REVIEW_TYPES, WORD_KINDS } from '@kosher/types/moderation';
import { boolean, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { userRef, users } from './users';

/** The queue. A case is deleted once it is decided, and its copy of the item with it. */
export const reviewCases = pgTable(
  'review_cases',
  {
    id: primaryId(),
    targetType: text({ enum: REVIEW_TYPES }).notNull(),
    targetId: uuid().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    mediaKeys: text().array().notNull(),
    details: jsonb().$type<Record<string, unknown>>().notNull(),
    flaggedWords: text().array().notNull(),
    held: boolean().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.targetId, table.targetType),
    index().on(table.authorId),
    index().using('gin', table.mediaKeys),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporterId: userRef(),
    targetType: text({ enum: REVIEW_TYPES }).notNull(),
    targetId: uuid().notNull(),
    /** A keyed hash of the item as reported, which tells an edited item from an unchanged one. */
    edition: text().notNull(),
    reason: text().notNull(),
    state: text({ enum: ['open', 'resolved'] }).notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.targetId), index().on(table.reporterId)],
);

export const verdicts = pgTable(
  'verdicts',
  {
    id: primaryId(),
    userId: userRef(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    targetType: text({ enum: REVIEW_TYPES }).notNull(),
    targetId: uuid().notNull(),
    decision: text({ enum: DECISIONS }).notNull(),
    reason: text().notNull(),
    excerpt: text().notNull(),
    suspendedUntil: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.moderatorId)],
);

export const filterWords = pgTable('filter_words', {
  id: primaryId(),
  term: text().notNull().unique(),
  kind: text({ enum: WORD_KINDS }).notNull(),
  createdAt: moment().notNull(),
});
