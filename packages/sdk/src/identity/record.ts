import type { ListHistory } from '@kosher/crypto/device-list';
import { makeKeyPackage, ownKeyPackage } from '@kosher/crypto/key-package';
import { randomId } from '@kosher/crypto/random-id';
import { makeSigningKeys, signingKeys } from '@kosher/crypto/signing';
import { z } from 'zod';
import type { IdentityState } from './types';

export const RECORD_KEY = 'keys/device';
export const packageKey = (id: string) => `keys/package/${id}`;

/** New keys and codes are stored before the list that names them is sent, since the reply may be lost. */
export const deviceRecord = z.object({
  format: z.literal(1),
  id: z.string(),
  keys: signingKeys,
  lastResort: ownKeyPackage,
  accountKeys: z.array(signingKeys),
  unsavedCodes: z.array(z.object({ vaultId: z.string(), code: z.string() })),
  approval: z.object({ secret: z.string(), replySecret: z.string() }).nullable(),
  /** One-time packages, oldest first. */
  packageIds: z.array(z.string()),
  /** The devices that this one has still to send the history to. */
  owedHistory: z.array(z.string()),
  /** The devices that the user knows of. */
  seenDevices: z.array(z.string()),
  restoreUnfinished: z.boolean(),
});
export type DeviceRecord = z.infer<typeof deviceRecord>;

/** What a device and a vault both have. */
export type LaneEnd = Pick<DeviceRecord, 'id' | 'keys' | 'lastResort'>;

export async function makeLaneEnd(): Promise<LaneEnd> {
  const keys = makeSigningKeys();
  return { id: randomId(), keys, lastResort: await makeKeyPackage(keys) };
}

export const listingOf = ({ id, keys }: LaneEnd) => ({ id, key: keys.publicKey });

export const makeRecord = async (): Promise<DeviceRecord> => ({
  format: 1,
  ...(await makeLaneEnd()),
  accountKeys: [],
  unsavedCodes: [],
  approval: null,
  packageIds: [],
  owedHistory: [],
  seenDevices: [],
  restoreUnfinished: false,
});

export const isListed = (record: DeviceRecord, { list }: ListHistory) =>
  list.devices.some(({ id, key }) => id === record.id && key === record.keys.publicKey);

export const isRevoked = (record: DeviceRecord, { former }: ListHistory) => former.some(({ id }) => id === record.id);

/** Being listed is not enough: the list must descend from an account key that this device holds. */
export const isMember = (record: DeviceRecord, history: ListHistory) =>
  isListed(record, history) && record.accountKeys.some(({ publicKey }) => history.accountKeys.includes(publicKey));

export function stateOf(record: DeviceRecord | null, history: ListHistory): IdentityState {
  if (record && isRevoked(record, history)) return { status: 'revoked' };
  if (!record || !isMember(record, history)) return { status: 'needsKeys' };
  const unsaved = record.unsavedCodes.find(({ vaultId }) => vaultId === history.list.vault.id);
  return unsaved
    ? { status: 'showCode', deviceId: record.id, code: unsaved.code }
    : { status: 'ready', deviceId: record.id };
}
