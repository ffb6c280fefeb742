import { randomUUID } from 'node:crypto';
import type { NotificationKind } from '@kosher/types/notifications';
import { ACCOUNT_TYPES, ROLES, type OwnAccount } from '@kosher/types/users';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../columns';
import { searchWords } from '../word-search';

export const users = pgTable(
  'users',
  {
    // Random, so that an id does not tell when the account was made.
    id: uuid().primaryKey().$defaultFn(randomUUID),
    /** The username, folded for comparing. */
    authSubject: text().notNull().unique(),
    username: text().notNull(),
    passwordHash: text().notNull(),
    displayName: text().notNull(),
    nameWords: searchWords().notNull().default(''),
    avatarKey: text(),
    pending: jsonb().$type<OwnAccount['pending']>().notNull().default({}),
    type: text({ enum: ACCOUNT_TYPES }).notNull().default('regular'),
    role: text({ enum: ROLES }).notNull().default('user'),
    isPrivate: boolean().notNull().default(false),
    discoverable: boolean().notNull().default(true),
    friendsOnly: boolean().notNull().default(false),
    sabbathObserving: boolean().notNull().default(false),
    rabbeinuTam: boolean().notNull().default(false),
    cityId: text(),
    profileComplete: boolean().notNull().default(false),
    noticeVersion: text().notNull(),
    mutedKinds: text().array().$type<NotificationKind[]>().notNull().default([]),
    suspendedUntil: moment(),
    createdAt: moment().notNull(),
    deletedAt: moment(),
  },
  (table) => [
    index().using('gin', table.nameWords),
    index().on(table.avatarKey),
    index('users_pending_avatar_index').on(sql`(${table.pending} ->> 'avatarKey')`),
  ],
);

/** A column that names a user. Its row goes when the user's does. */
export const userRef = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const businessProfiles = pgTable('business_profiles', {
  userId: userRef().primaryKey(),
  businessName: text().notNull(),
  category: text().notNull(),
  phone: text(),
  website: text(),
});

export const personColumns = {
  id: users.id,
  username: users.username,
  displayName: users.displayName,
  avatarKey: users.avatarKey,
  type: users.type,
};

export const observanceColumns = {
  sabbathObserving: users.sabbathObserving,
  cityId: users.cityId,
  rabbeinuTam: users.rabbeinuTam,
};
