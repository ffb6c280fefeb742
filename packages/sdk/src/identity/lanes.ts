import { recipientsIn, type ListedDevice } from '@kosher/crypto/device-list';
import { makeKeyPackage, ownKeyPackage, type OwnKeyPackage } from '@kosher/crypto/key-package';
import { joinLane, openLane, packageIdIn } from '@kosher/crypto/lane';
import { CodedError } from '@kosher/types/errors';
import { keyRoutes, PACKAGE_STOCK } from '@kosher/types/keys';
import type { Keyring } from './keyring';
import { packageKey, type LaneEnd } from './record';
import type { Invitation, Recipients } from './types';

/** A package that was claimed and never used is forgotten after this many newer ones. */
const MOST_REMEMBERED = 300;

export async function recipientsOf({ directory }: Keyring, userId: string, refresh: boolean): Promise<Recipients> {
  const pin = (refresh ? null : await directory.read(userId)) ?? (await directory.refresh(userId));
  if (!pin) throw new CodedError('NO_KEYS_YET');
  if (pin.trust === 'changed') throw new CodedError('KEY_CHANGE_UNACCEPTED');
  const { list } = pin.history;
  const devices = recipientsIn(list).map((device) => ({ ...device, vault: device.id === list.vault.id }));
  return { listVersion: list.version, devices };
}

export async function openLaneTo(ring: Keyring, from: LaneEnd, laneId: string, to: ListedDevice, lastResort = false) {
  const { published } = await ring.client.api.call(keyRoutes.claim, { id: to.id, lastResort });
  return openLane(laneId, from.keys, to.key, published);
}

export async function joinLaneAs(ring: Keyring, own: LaneEnd, invitation: Invitation, ownPackage = own.lastResort) {
  const { key } = await ring.directory.senderDevice(invitation.senderId, invitation.senderDeviceId);
  return joinLane(invitation.laneId, own.keys, key, ownPackage, invitation.welcome);
}

export async function acceptInvitation(ring: Keyring, invitation: Invitation) {
  const { record } = ring.member();
  const id = packageIdIn(invitation.welcome);
  if (id === record.lastResort.id) return { state: await joinLaneAs(ring, record, invitation), changes: {} };
  const stored = await ring.options.store.get(packageKey(id));
  if (!stored) throw new Error('The key package of this Welcome is unknown, or was used already.');
  const state = await joinLaneAs(ring, record, invitation, ownKeyPackage.parse(stored));
  return { state, changes: { [packageKey(id)]: null } };
}

export async function restock(ring: Keyring, left: number) {
  const { record } = ring.member();
  const made: OwnKeyPackage[] = [];
  while (left + made.length < PACKAGE_STOCK) {
    // Each takes about 60 ms on a phone, so the screen gets a turn between them.
    await new Promise((resolve) => setTimeout(resolve));
    if (ring.stopped) return;
    made.push(await makeKeyPackage(record.keys));
  }
  const ids = [...record.packageIds, ...made.map(({ id }) => id)];
  await ring.update(() => ({ packageIds: ids.slice(-MOST_REMEMBERED) }), {
    ...Object.fromEntries(ids.slice(0, -MOST_REMEMBERED).map((id) => [packageKey(id), null])),
    ...Object.fromEntries(made.map((entry) => [packageKey(entry.id), entry])),
  });
  await ring.client.api.call(keyRoutes.stock, { packages: made.map(({ id, published }) => ({ id, published })) });
}
