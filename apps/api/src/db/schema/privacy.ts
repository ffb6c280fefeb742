import { bigint, boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { userRef } from './users';

export const staffFactors = pgTable('staff_factors', {
  userId: userRef().primaryKey(),
  /** The TOTP secret is derived from this and the server's secret, so the database alone gives no codes. */
  salt: text().notNull(),
  /** The time step of the last right code. Null until the first one confirms the enrolment. */
  lastStep: integer(),
  failures: integer().notNull().default(0),
  lockedUntil: moment(),
});

/** It has no foreign keys: the law keeps it for 24 months, whoever leaves. */
export const accessLog = pgTable(
  'access_log',
  {
    id: primaryId(),
    seq: bigint({ mode: 'number' }).notNull().unique(),
    actorId: uuid().notNull(),
    action: text().notNull(),
    allowed: boolean().notNull(),
    subjectIds: uuid().array().notNull(),
    createdAt: moment().notNull(),
    mac: text().notNull(),
  },
  (table) => [index().using('gin', table.subjectIds)],
);

/** One signed row that says where the log starts and ends, so that cutting either end shows. */
export const accessLogBounds = pgTable('access_log_bounds', {
  id: integer().primaryKey(),
  firstSeq: bigint({ mode: 'number' }).notNull(),
  lastSeq: bigint({ mode: 'number' }).notNull(),
  mac: text().notNull(),
});

export const correctionRequests = pgTable(
  'correction_requests',
  {
    id: primaryId(),
    userId: userRef(),
    text: text().notNull(),
    state: text({ enum: ['open', 'corrected', 'refused'] })
      .notNull()
      .default('open'),
    answer: text(),
    dueAt: moment().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const incidents = pgTable('incidents', {
  id: primaryId(),
  title: text().notNull(),
  description: text().notNull(),
  severe: boolean().notNull(),
  affectedCount: integer().notNull(),
  createdAt: moment().notNull(),
});

export const incidentSubjects = pgTable(
  'incident_subjects',
  {
    userId: userRef(),
    incidentId: uuid()
      .notNull()
      .references(() => incidents.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.incidentId] })],
);
