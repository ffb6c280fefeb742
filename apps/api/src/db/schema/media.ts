import { MEDIA_SCOPES, STORED_KINDS } from '@kosher/types/media-limits';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../columns';
import { users } from './users';

/** One stored file. Of an encrypted one the server knows the owner, the declared kind and the size. */
export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    /** Null for the library. The row outlives its owner's, because it is the only record of bytes still to delete. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    scope: text({ enum: MEDIA_SCOPES }).notNull(),
    /** `doomed` rows are unreadable, and go once their bytes have. */
    state: text({ enum: ['uploading', 'ready', 'doomed'] }).notNull(),
    kind: text({ enum: STORED_KINDS }).notNull(),
    type: text().notNull().default('application/octet-stream'),
    name: text().notNull().default(''),
    size: bigint({ mode: 'number' }).notNull(),
    width: integer(),
    height: integer(),
    durationSec: real(),
    digest: text(),
    /** When an item first pointed to it. */
    claimedAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index('media_doomed_index')
      .on(table.id)
      .where(sql`${table.state} = 'doomed'`),
  ],
);
export type MediaRow = typeof media.$inferSelect;

/** The columns of a `mediaItem`. */
export const mediaItemColumns = {
  key: media.id,
  kind: media.kind,
  type: media.type,
  name: media.name,
  size: media.size,
  width: media.width,
  height: media.height,
  durationSec: media.durationSec,
};
