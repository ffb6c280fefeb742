import { LESSON_MEDIA_TYPES } from '@kosher/types/lessons';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { searchWords } from '../word-search';

export const lessons = pgTable(
  'lessons',
  {
    id: primaryId(),
    /** The order of arrival, which is also the order within a series. */
    position: integer().generatedByDefaultAsIdentity().unique(),
    title: text().notNull(),
    series: text().notNull(),
    speaker: text().notNull(),
    topic: text().notNull(),
    mediaType: text({ enum: LESSON_MEDIA_TYPES }).notNull(),
    mediaKey: uuid(),
    durationSec: integer(),
    text: text().notNull(),
    credit: text().notNull(),
    /** Of the lesson as it first arrived, so that importing again neither doubles it nor undoes an edit. */
    fingerprint: text().notNull().unique(),
    /** Three accounts have reported it, and no moderator has decided. */
    hidden: boolean().notNull().default(false),
    headingWords: searchWords().notNull(),
    allWords: searchWords().notNull(),
    publishedAt: moment().notNull(),
  },
  (table) => [
    index().on(table.series, table.position),
    index().on(table.speaker, table.position),
    index().on(table.topic, table.position),
    index().on(table.mediaKey),
    index().using('gin', table.headingWords),
    index().using('gin', table.allWords),
  ],
);
