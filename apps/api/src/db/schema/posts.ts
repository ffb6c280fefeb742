import { MOD_STATUSES } from '@kosher/types/moderation';
import { CHANNELS, WISE_TARGETS } from '@kosher/types/posts';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { userRef } from './users';

const writtenColumns = () => ({
  id: primaryId(),
  authorId: userRef(),
  body: text().notNull(),
  mediaKeys: text().array().notNull(),
  modStatus: text({ enum: MOD_STATUSES }).notNull(),
  wiseCount: integer().notNull().default(0),
  createdAt: moment().notNull(),
});

export const posts = pgTable(
  'posts',
  {
    ...writtenColumns(),
    channel: text({ enum: CHANNELS }).notNull(),
    /** Not a foreign key: a share outlives its original, and says that it has gone. */
    sharedPostId: uuid(),
    /** Approved comments only. */
    commentCount: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.channel, table.createdAt, table.id),
    index().on(table.authorId, table.createdAt, table.id),
    index().using('gin', table.mediaKeys),
  ],
);

const postRef = () =>
  uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });

export const comments = pgTable('comments', { ...writtenColumns(), postId: postRef() }, (table) => [
  index().on(table.postId, table.createdAt, table.id),
  index().on(table.authorId),
  index().using('gin', table.mediaKeys),
]);

export const wiseMarks = pgTable(
  'wise_marks',
  {
    userId: userRef(),
    targetType: text({ enum: WISE_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    /** The target, or the post that it is a comment on. */
    postId: postRef(),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.targetId] }), index().on(table.postId)],
);
