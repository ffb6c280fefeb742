import { index, integer, pgTable } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { userRef } from './users';

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: userRef(),
    /** Counts rotations of the refresh token. */
    generation: integer().notNull().default(0),
    staffVerifiedUntil: moment(),
    createdAt: moment().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);
