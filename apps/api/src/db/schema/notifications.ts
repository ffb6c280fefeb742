import { NOTIFICATION_KINDS, NOTIFICATION_TARGETS } from '@kosher/types/notifications';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { userRef, users } from './users';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: userRef(),
    fromId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    targetType: text({ enum: NOTIFICATION_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    read: boolean().notNull().default(false),
    deliverAfter: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.targetId),
    index().on(table.fromId),
  ],
);
