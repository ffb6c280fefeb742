import { keysChanged, recoveryRoutes } from '@kosher/types/keys';
import type { Client } from '../client';
import type { Unsubscribe } from '../observable';
import { approveDevice, findApplicant, joinWithCode, requestApproval } from './joining';
import { Keyring } from './keyring';
import { acceptInvitation, openLaneTo, recipientsOf } from './lanes';
import { startIdentity } from './list-changes';
import { acceptKeyChange, safetyOf, setVerified } from './safety';
import { changeList, sync } from './sync';
import type { Identity, IdentityActions, IdentityOptions } from './types';
import { listDevices, removeDevice, replaceCode, requestFreshStart, restoreHistory, setKeepsHistory } from './upkeep';

const actionsOn = (ring: Keyring): IdentityActions => ({
  sync: () => sync(ring),
  confirmCodeSaved: () => ring.update(() => ({ unsavedCodes: [] })),
  joinWithCode: (code) => joinWithCode(ring, code),
  restoreHistory: (code) => restoreHistory(ring, code),
  requestApproval: () => requestApproval(ring),
  findApplicant: async (secret) => ({ name: (await findApplicant(ring, secret)).name }),
  approveDevice: (secret) => approveDevice(ring, secret),
  listDevices: () => listDevices(ring),
  revokeDevice: (deviceId) => removeDevice(ring, deviceId),
  dismissNotices: () =>
    ring.update(() => ({
      seenDevices: ring.member().history.list.devices.map(({ id }) => id),
      restoreUnfinished: false,
    })),
  replaceCode: (password) => replaceCode(ring, password),
  setKeepsHistory: (keepsHistory) => setKeepsHistory(ring, keepsHistory),
  requestFreshStart: (password) => requestFreshStart(ring, password),
  completeFreshStart: () => changeList(ring, () => startIdentity(ring)),
  async cancelFreshStart() {
    await ring.client.api.call(recoveryRoutes.cancelFreshStart, {});
    await sync(ring);
  },
  safetyOf: (userId) => safetyOf(ring, userId),
  setVerified: (userId, number, verified) => setVerified(ring, userId, number, verified),
  acceptKeyChange: (userId) => acceptKeyChange(ring, userId),
});

/** One device's place among its account's keys. */
export function createIdentity(client: Client, options: IdentityOptions): Identity {
  const ring = new Keyring(client, options);
  const { link } = client.realtime;
  const syncQuietly = () => sync(ring).catch((error: unknown) => ring.report(error));
  let subscriptions: Unsubscribe[] = [];

  return {
    state: ring.state,
    notices: ring.notices,
    actions: actionsOn(ring),

    async start() {
      ring.stopped = false;
      subscriptions = [
        client.realtime.on(keysChanged, () => void syncQuietly()),
        link.subscribe(() => link.get() === 'online' && void syncQuietly()),
      ];
      // The sync meets the same failure, and shows it in the state.
      await ring.turns.take(() => ring.load()).catch(() => undefined);
      const synced = syncQuietly();
      if (!ring.membership()) await synced;
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      return ring.stop();
    },
    async leave() {
      const own = ring.membership()?.record;
      if (own) await removeDevice(ring, own.id).catch((error: unknown) => ring.report(error));
    },

    recipientsOf: (userId, { refresh = false } = {}) => recipientsOf(ring, userId, refresh),
    senderDevice: (senderId, deviceId) => ring.directory.senderDevice(senderId, deviceId),
    openLane: async (laneId, device) => openLaneTo(ring, ring.member().record, laneId, device),
    joinLane: (invitation) => acceptInvitation(ring, invitation),
    onSafetyChange(listener) {
      ring.directory.events.on('safety', listener);
      return () => ring.directory.events.off('safety', listener);
    },
  };
}
