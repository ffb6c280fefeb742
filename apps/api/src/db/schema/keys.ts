import type { ListHistory } from '@kosher/crypto/device-list';
import { PARCEL_KINDS } from '@kosher/types/keys';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../columns';
import { sessions } from './sessions';
import { userRef } from './users';

/** The devices on an account's current list, and its vaults. Revoking a device deletes its row. */
export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey(),
    userId: userRef(),
    kind: text({ enum: ['device', 'vault'] }).notNull(),
    /** Null for a vault, and for a device whose session has ended: it binds a new one when it signs in again. */
    sessionId: uuid()
      .unique()
      .references(() => sessions.id, { onDelete: 'set null' }),
    /** Whether a send must carry an envelope for it. False for a vault that is off, or left by an earlier identity. */
    receivesMail: boolean().notNull(),
    name: text().notNull(),
    key: text().notNull(),
    /** The key package that is given out when no one-time package is left. It is a vault's only one. */
    lastResort: text().notNull(),
    createdAt: moment().notNull(),
    lastSeenAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** A column that names a device. Its row goes when the device is revoked. */
export const deviceRef = () =>
  uuid()
    .notNull()
    .references(() => devices.id, { onDelete: 'cascade' });

export const vaults = pgTable('vaults', {
  id: deviceRef().primaryKey(),
  sealed: text().notNull(),
  resetProofHash: text().notNull(),
});

/** Where each account's signed history stands. */
export const identities = pgTable('identities', {
  userId: userRef().primaryKey(),
  listVersion: integer().notNull(),
  history: jsonb().$type<ListHistory>().notNull(),
});

export const deviceLists = pgTable(
  'device_lists',
  {
    userId: userRef(),
    version: integer().notNull(),
    body: text().notNull(),
    signature: text().notNull(),
    handover: text(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.version] })],
);

export const keyPackages = pgTable(
  'key_packages',
  { deviceId: deviceRef(), id: text().notNull(), published: text().notNull() },
  (table) => [primaryKey({ columns: [table.deviceId, table.id] })],
);

/** Sealed notes between an account's own devices. A newer one of a kind replaces the older. */
export const parcels = pgTable(
  'parcels',
  {
    deviceId: deviceRef(),
    kind: text({ enum: PARCEL_KINDS }).notNull(),
    fromDeviceId: uuid().notNull(),
    body: text().notNull(),
    /** The history archive that the parcel unlocks. It must be kept for as long as this row. */
    mediaId: uuid(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.kind] })],
);

const waitingSession = () =>
  uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' });

export const approvalRequests = pgTable(
  'approval_requests',
  {
    sessionId: waitingSession().primaryKey(),
    userId: userRef(),
    id: uuid().notNull(),
    name: text().notNull(),
    key: text().notNull(),
    lastResort: text().notNull(),
    replyKey: text().notNull(),
    proof: text().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** A request to start a new identity, which the account's devices may cancel until `readyAt`. */
export const freshStarts = pgTable('fresh_starts', {
  userId: userRef().primaryKey(),
  sessionId: waitingSession(),
  readyAt: moment().notNull(),
});

/** The device keys of deleted accounts, tied to no one, so that other people's vaults still open. */
export const orphanKeys = pgTable('orphan_keys', { id: uuid().primaryKey(), key: text().notNull() });
