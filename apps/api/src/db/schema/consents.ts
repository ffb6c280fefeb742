import { CONSENT_KINDS } from '@kosher/types/consents';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { userRef } from './users';

/** A history: the newest row of each kind is in force. */
export const consents = pgTable(
  'consents',
  {
    id: primaryId(),
    userId: userRef(),
    kind: text({ enum: CONSENT_KINDS }).notNull(),
    granted: boolean().notNull(),
    version: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId, table.kind)],
);
