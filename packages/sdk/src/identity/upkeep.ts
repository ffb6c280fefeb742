import { openLane } from '@kosher/crypto/lane';
import { CodedError } from '@kosher/types/errors';
import { recoveryRoutes } from '@kosher/types/keys';
import { findVault, planRestore } from './history';
import type { Keyring } from './keyring';
import { makeVault, publish, startIdentity, withRotation } from './list-changes';
import { parcelLaneId, wrap } from './parcels';
import { changeList, sync } from './sync';

export async function listDevices(ring: Keyring) {
  await sync(ring);
  const { record, history } = ring.member();
  // Names come from the server, but only the signed list says who reads the chats.
  const devices = history.list.devices.map(({ id }) => {
    const described = ring.status?.devices.find((device) => device.id === id);
    const issued = new Date(history.list.issuedAt).toISOString();
    return {
      id,
      name: id,
      signedIn: false,
      createdAt: issued,
      lastSeenAt: issued,
      ...described,
      current: id === record.id,
    };
  });
  return { devices, keepsHistory: history.list.keepsHistory };
}

/** A device that takes itself off is about to wipe its keys, so only removing another replaces the account key. */
export const removeDevice = (ring: Keyring, deviceId: string) =>
  changeList(ring, async () => {
    const { record, history } = ring.member();
    const contents = { ...history.list, devices: history.list.devices.filter(({ id }) => id !== deviceId) };
    if (contents.devices.length === history.list.devices.length) return;
    const leaving = deviceId === record.id;
    await publish(
      ring,
      history,
      leaving ? { contents, account: ring.accountKeys() } : await withRotation(ring, record, contents),
    );
  });

/** The old code holds the account key, so that is replaced too. The old vault goes only once its successor is filled. */
export async function replaceCode(ring: Keyring, password: string) {
  const archive = ring.member().history.list.keepsHistory ? await ring.options.history.exportHistory() : null;
  await changeList(ring, async () => {
    const { record, history } = ring.member();
    const { listing, keyPackage, seal } = await makeVault(ring);
    const draft = await withRotation(ring, record, { ...history.list, vault: listing });
    const parcels = [...(draft.parcels ?? [])];
    if (archive) {
      const lane = await openLane(parcelLaneId('history', listing.id), record.keys, listing.key, keyPackage);
      parcels.push({ ...(await wrap(lane, listing.id, 'history', archive.ticket)), mediaId: archive.mediaId });
    }
    await publish(ring, history, { ...draft, parcels, vault: seal(draft.account), password });
  });
}

export const setKeepsHistory = (ring: Keyring, keepsHistory: boolean) =>
  changeList(ring, async () => {
    const { history } = ring.member();
    const { list } = history;
    if (list.keepsHistory === keepsHistory) return;
    if (keepsHistory) await ring.update(({ owedHistory }) => ({ owedHistory: [...owedHistory, list.vault.id] }));
    await publish(ring, history, { contents: { ...list, keepsHistory }, account: ring.accountKeys() });
  });

export async function restoreHistory(ring: Keyring, code: string) {
  ring.member();
  planRestore(ring, await findVault(ring, code));
  await ring.update(() => ({ restoreUnfinished: true }));
  await sync(ring);
}

export async function requestFreshStart(ring: Keyring, password: string) {
  if (ring.membership()) throw new CodedError('CONFLICT');
  await ring.client.api.call(recoveryRoutes.requestFreshStart, { password });
  await changeList(ring, async ({ freshStart }) => {
    if (freshStart && Date.parse(freshStart.readyAt) <= ring.client.clock.now()) await startIdentity(ring);
  });
}
