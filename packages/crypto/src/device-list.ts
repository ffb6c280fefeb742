import { sha256 } from '@noble/hashes/sha2.js';
import { z } from 'zod';
import { statement, toBase64 } from './encoding';
import { sign, signatureHolds, type SigningKeys } from './signing';

/** The vault is not counted. */
export const MOST_DEVICES = 8;

const publicKey = z.base64().length(44);
const listedDevice = z.object({ id: z.uuid(), key: publicKey });
export type ListedDevice = z.infer<typeof listedDevice>;

const deviceList = z.object({
  format: z.literal(1),
  version: z.int().positive(),
  /** The digest of the list before, so that a history cannot be spliced. */
  previous: z.string().max(44).nullable(),
  issuedAt: z.int(),
  accountKey: publicKey,
  devices: z.array(listedDevice).max(MOST_DEVICES),
  vault: listedDevice,
  /** When false the vault gets no chats, and serves only to recover the account key. */
  keepsHistory: z.boolean(),
});
export type DeviceList = z.infer<typeof deviceList>;
export type ListContents = Pick<DeviceList, 'devices' | 'vault' | 'keepsHistory' | 'issuedAt'>;

export interface SignedList {
  body: string;
  signature: string;
  /** The previous account key's signature, when this list replaces it. A new key without one is a new identity. */
  handover: string | null;
}

/** All that a checked history of one account's lists has shown. */
export const listHistory = z.object({
  list: deviceList,
  digest: z.string(),
  /** The account keys of the present identity, oldest first. Each signed the next. */
  accountKeys: z.array(z.string()),
  /** The version at which the present identity began. */
  identitySince: z.int(),
  former: z.array(listedDevice.extend({ removedAt: z.int() })),
});
export type ListHistory = z.infer<typeof listHistory>;

export class ForgedList extends Error {}
/** Innocent when two devices publish at once. */
export class ListOutOfTurn extends ForgedList {}

const signedPart = (userId: string, body: string) => statement('device list', userId, body);

export const everyDevice = ({ devices, vault }: DeviceList) => [...devices, vault];

/** The devices that a message must be sealed for. */
export const recipientsIn = ({ devices, vault, keepsHistory }: DeviceList) =>
  keepsHistory ? [...devices, vault] : devices;

export function signList(
  userId: string,
  before: ListHistory | null,
  contents: ListContents,
  account: SigningKeys,
  retiring?: SigningKeys,
): SignedList {
  const place = { format: 1, version: (before?.list.version ?? 0) + 1, previous: before?.digest ?? null };
  const body = JSON.stringify(deviceList.parse({ ...contents, ...place, accountKey: account.publicKey }));
  const message = signedPart(userId, body);
  return { body, signature: sign(account, message), handover: retiring ? sign(retiring, message) : null };
}

function readBody(body: string): DeviceList {
  try {
    return deviceList.parse(JSON.parse(body));
  } catch {
    throw new ForgedList('The list is malformed.');
  }
}

function checkDevices(list: DeviceList, before: ListHistory | null) {
  const devices = everyDevice(list);
  if (new Set(devices.map(({ id }) => id)).size < devices.length) throw new ForgedList('A device is listed twice.');
  if (!before) return;
  for (const { id, key } of devices) {
    const rekeyed = everyDevice(before.list).some((known) => known.id === id && known.key !== key);
    if (rekeyed || before.former.some((gone) => gone.id === id)) throw new ForgedList('A device id is used again.');
  }
}

/** Extends a history by its next list, or throws ForgedList. */
export function followList(userId: string, before: ListHistory | null, signed: SignedList): ListHistory {
  const list = readBody(signed.body);
  const message = signedPart(userId, signed.body);
  if (list.version !== (before?.list.version ?? 0) + 1 || list.previous !== (before?.digest ?? null)) {
    throw new ListOutOfTurn('The list does not follow the last one.');
  }
  if (!signatureHolds(list.accountKey, message, signed.signature)) throw new ForgedList('The signature is wrong.');
  checkDevices(list, before);

  const digest = toBase64(sha256(message));
  const fresh = { list, digest, accountKeys: [list.accountKey], identitySince: list.version, former: [] };
  if (!before) return fresh;

  const removed = everyDevice(before.list).filter(({ id }) => !everyDevice(list).some((kept) => kept.id === id));
  const former = [...before.former, ...removed.map((device) => ({ ...device, removedAt: list.issuedAt }))];
  if (list.accountKey === before.list.accountKey) return { ...before, list, digest, former };
  if (signed.handover === null) {
    if (removed.length < everyDevice(before.list).length) throw new ForgedList('A new identity kept an old device.');
    return { ...fresh, former };
  }
  if (!signatureHolds(before.list.accountKey, message, signed.handover)) throw new ForgedList('The handover is wrong.');
  return { ...before, list, digest, former, accountKeys: [...before.accountKeys, list.accountKey] };
}
