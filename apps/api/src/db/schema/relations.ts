import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { userRef } from './users';

export const friendships = pgTable(
  'friendships',
  {
    id: primaryId(),
    requesterId: userRef(),
    addresseeId: userRef(),
    status: text({ enum: ['pending', 'accepted', 'declined'] }).notNull(),
    createdAt: moment().notNull(),
  },
  ({ requesterId, addresseeId }) => [
    uniqueIndex('friendships_pair').on(
      sql`least(${requesterId}, ${addresseeId})`,
      sql`greatest(${requesterId}, ${addresseeId})`,
    ),
    index().on(requesterId, addresseeId),
    index().on(addresseeId, requesterId),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: userRef(), blockedId: userRef(), createdAt: moment().notNull() },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);
