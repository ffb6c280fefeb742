import { eq, inArray, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import {
  approvalRequests,
  deviceLists,
  devices,
  freshStarts,
  identities,
  keyPackages,
  orphanKeys,
  parcels,
  vaults,
} from '../schema/keys';
import { holding } from './holding';

export const ofOwnDevice = (deviceId: PgColumn) => (userId: string) =>
  inArray(deviceId, sql`(select ${devices.id} from ${devices} where ${eq(devices.userId, userId)})`);

export const keyHoldings = [
  holding(devices, {
    category: 'chats',
    purpose: "The account's devices and their public keys",
    owner: ['userId'],
    until: 'until the device is removed',
    columns: {
      technical: ['id', 'userId', 'kind', 'sessionId', 'receivesMail', 'key', 'lastResort', 'createdAt'],
      personal: ['name', 'lastSeenAt'],
    },
  }),
  holding(vaults, {
    category: 'chats',
    purpose: 'Keys sealed under the recovery code',
    owner: ofOwnDevice(vaults.id),
    columns: { technical: ['id'], secret: ['sealed', 'resetProofHash'] },
  }),
  holding(identities, {
    category: 'chats',
    purpose: 'Where the signed history of devices stands',
    owner: ['userId'],
    columns: { technical: ['userId', 'listVersion', 'history'] },
  }),
  holding(deviceLists, {
    category: 'chats',
    purpose: 'Signed lists of devices',
    owner: ['userId'],
    columns: { technical: ['userId', 'version', 'body', 'signature', 'handover'] },
  }),
  holding(keyPackages, {
    category: 'chats',
    purpose: 'One-time public keys',
    owner: ofOwnDevice(keyPackages.deviceId),
    until: 'until it is used',
    columns: { technical: ['deviceId', 'id', 'published'] },
  }),
  holding(parcels, {
    category: 'chats',
    purpose: "Sealed notes between an account's own devices",
    owner: ofOwnDevice(parcels.deviceId),
    until: 'until it is collected',
    columns: { technical: ['deviceId', 'kind', 'fromDeviceId', 'mediaId'], secret: ['body'] },
  }),
  holding(approvalRequests, {
    category: 'chats',
    purpose: 'A new device that waits for approval',
    owner: ['userId'],
    expires: { days: 0, after: 'expiresAt' },
    columns: {
      technical: ['sessionId', 'userId', 'id', 'key', 'lastResort', 'replyKey', 'expiresAt'],
      personal: ['name'],
      secret: ['proof'],
    },
  }),
  holding(freshStarts, {
    category: 'chats',
    purpose: 'A request to start again without history',
    owner: ['userId'],
    columns: { technical: ['userId', 'sessionId', 'readyAt'] },
  }),
  holding(orphanKeys, {
    category: 'chats',
    purpose: 'Public keys of deleted accounts',
    outlives: 'recipients need them to check what they received. They name nobody',
    until: 'for good',
    columns: { technical: ['id', 'key'] },
  }),
];
