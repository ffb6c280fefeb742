import { CALL_CAUSES, CALL_STATES } from '@kosher/types/calls';
import { isNull } from 'drizzle-orm';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { userRef } from './users';

export const calls = pgTable(
  'calls',
  {
    id: primaryId(),
    callerId: userRef(),
    calleeId: userRef(),
    video: boolean().notNull(),
    state: text({ enum: CALL_STATES }).notNull(),
    cause: text({ enum: CALL_CAUSES }),
    startedAt: moment().notNull(),
    answeredAt: moment(),
    endedAt: moment(),
    /** Pushed on while that side's socket is connected. Until the answer, the callee's is the end of the ringing. */
    callerDeadline: moment().notNull(),
    calleeDeadline: moment().notNull(),
  },
  (table) => [
    index().on(table.callerId, table.endedAt),
    index().on(table.calleeId, table.endedAt),
    index('calls_under_way').on(table.id).where(isNull(table.endedAt)),
  ],
);
