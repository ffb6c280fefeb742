import { recipientsIn } from '@kosher/crypto/device-list';
import { readRecoveryCode } from '@kosher/crypto/recovery-code';
import { unsealVault } from '@kosher/crypto/vault';
import { CodedError, hasCode } from '@kosher/types/errors';
import { keyRoutes, recoveryRoutes, type Parcel } from '@kosher/types/keys';
import type { Keyring } from './keyring';
import { joinLaneAs } from './lanes';
import { parcelFor, unwrap } from './parcels';

export async function findVault(ring: Keyring, typed: string) {
  const code = readRecoveryCode(typed);
  if (!code) throw new CodedError('BAD_RECOVERY_CODE');
  for (const { sealed, parcels } of (await ring.client.api.call(recoveryRoutes.vaults, {})).items) {
    const contents = unsealVault(ring.options.userId, code, sealed);
    if (contents) return { ...contents, parcels };
  }
  throw new CodedError('WRONG_RECOVERY_CODE');
}

/** The restore runs at the next sync, and at each one after until it has finished. */
export function planRestore(ring: Keyring, vault: Awaited<ReturnType<typeof findVault>>) {
  const { history } = ring.options;
  ring.restore = async () => {
    await history.restoreVault({ deviceId: vault.id, joinLane: (invitation) => joinLaneAs(ring, vault, invitation) });
    const ticket = await unwrap(ring, vault, vault.parcels, 'history');
    if (ticket) await history.importHistory(ticket);
    ring.restore = null;
    await ring.update(() => ({ restoreUnfinished: false }));
  };
}

export async function receiveHistory(ring: Keyring, parcels: Parcel[]) {
  const ticket = await unwrap(ring, ring.member().record, parcels, 'history');
  if (ticket) await ring.options.history.importHistory(ticket);
  await ring.client.api.call(keyRoutes.dropParcel, {});
}

export async function sendOwedHistory(ring: Keyring) {
  for (let id; (id = ring.record?.owedHistory[0]) && !ring.stopped;) await sendHistory(ring, id);
}

async function sendHistory(ring: Keyring, deviceId: string) {
  // A list change that is under way may be about to add this device.
  await ring.turns.over();
  const { record, history } = ring.member();
  const device = recipientsIn(history.list).find(({ id }) => id === deviceId);
  const archive = device && (await ring.options.history.exportHistory());
  try {
    if (archive) {
      const { body } = await parcelFor(ring, record, device, 'history', archive.ticket);
      await ring.client.api.call(keyRoutes.sendParcel, { deviceId, kind: 'history', body, mediaId: archive.mediaId });
    }
  } catch (error) {
    // The device was revoked meanwhile.
    if (!hasCode(error, 'NOT_FOUND')) throw error;
  }
  await ring.update(({ owedHistory }) => ({ owedHistory: owedHistory.filter((id) => id !== deviceId) }));
}
