import { ALERT_STATES, TICKET_STATES } from '@kosher/types/support';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { userRef, users } from './users';

/** What a moderator did stays in the user's ticket when the moderator's account goes. */
const staffRef = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const supportTickets = pgTable(
  'support_tickets',
  {
    id: primaryId(),
    userId: userRef(),
    emergency: boolean().notNull(),
    state: text({ enum: TICKET_STATES }).notNull(),
    alert: text({ enum: ALERT_STATES }),
    rabbiApprovalNote: text(),
    approvalRecordedBy: staffRef(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.state, table.createdAt, table.id),
    index().on(table.alert),
    uniqueIndex('support_tickets_one_running')
      .on(table.userId)
      .where(sql`not ${table.emergency} and ${table.state} <> 'closed'`),
  ],
);

export const supportMessages = pgTable(
  'support_messages',
  {
    id: primaryId(),
    ticketId: uuid()
      .notNull()
      .references(() => supportTickets.id, { onDelete: 'cascade' }),
    fromStaff: boolean().notNull(),
    staffId: staffRef(),
    body: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.ticketId, table.createdAt, table.id)],
);

/** A row for each moderator who has switched on call. */
export const onCallStaff = pgTable('on_call_staff', {
  userId: userRef().primaryKey(),
  /** Pushed on while one of their sockets is connected. */
  presentUntil: moment(),
});
