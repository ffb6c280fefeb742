import { unsealAnswer } from '@kosher/crypto/approval';
import { sessionClaim, sign, signingKeysFrom } from '@kosher/crypto/signing';
import { CodedError, hasCode } from '@kosher/types/errors';
import { keyRoutes, PACKAGE_STOCK, type KeyStatus } from '@kosher/types/keys';
import { receiveHistory, sendOwedHistory } from './history';
import type { Keyring } from './keyring';
import { restock } from './lanes';
import { keepAccountKeys, startIdentity } from './list-changes';
import { unwrap } from './parcels';
import { isListed } from './record';

const ATTEMPTS = 4;

async function fetchStatus(ring: Keyring): Promise<KeyStatus> {
  const { api } = ring.client;
  const status = await api.call(keyRoutes.status, {});
  if (status.listVersion > (ring.history?.list.version ?? 0)) await ring.directory.refresh(ring.options.userId);
  const { record, history } = ring;
  if (!record || !history || !isListed(record, history) || status.deviceId === record.id) return status;
  const signature = sign(record.keys, sessionClaim(record.id, status.sessionId));
  await api.call(keyRoutes.bind, { id: record.id, signature });
  return api.call(keyRoutes.status, {});
}

/** Takes the account key from an approval, and its replacement after a revocation. */
async function collectAccountKeys(ring: Keyring, { parcels, devices }: KeyStatus) {
  const { record, history, options } = ring;
  if (!record || !history || !isListed(record, history)) return;
  const answer = parcels.find(({ kind }) => kind === 'approval');
  if (record.approval && answer) {
    const keys = await unsealAnswer(options.userId, record.id, record.approval, answer.body).then(
      (account) => [account],
      // The answer is forged, or to a secret since replaced. This device stays outside, and can ask again.
      () => [],
    );
    await ring.update(() => ({ accountKeys: keys, approval: null, seenDevices: devices.map(({ id }) => id) }));
  }
  const held = ring.membership()?.record.accountKeys;
  if (!held || held.some(({ publicKey }) => publicKey === history.list.accountKey)) return;
  const secretKey = await unwrap(ring, record, parcels, 'accountKey');
  const keys = secretKey && signingKeysFrom(secretKey);
  if (keys && keys.publicKey === history.list.accountKey) await keepAccountKeys(ring, keys);
}

function startChores(ring: Keyring, { packagesLeft, parcels }: KeyStatus) {
  const owesHistory = ring.membership()?.record.owedHistory.length;
  if (owesHistory === undefined) return;
  if (packagesLeft < PACKAGE_STOCK / 2) ring.inBackground('stock', () => restock(ring, packagesLeft));
  if (owesHistory > 0) ring.inBackground('send history', () => sendOwedHistory(ring));
  if (ring.restore) ring.inBackground('restore', ring.restore);
  if (parcels.some(({ kind }) => kind === 'history')) ring.inBackground('restore', () => receiveHistory(ring, parcels));
}

async function catchUp(ring: Keyring): Promise<KeyStatus> {
  await ring.load();
  let status = await fetchStatus(ring);
  // Keys are made unasked only for an account that has never had any.
  if (!ring.history) {
    if (status.listVersion > 0) throw new CodedError('FORGED_DEVICE_LIST');
    ring.state.set({ status: 'settingUp' });
    await startIdentity(ring).catch((error: unknown) => {
      if (!hasCode(error, 'DEVICE_LIST_MOVED')) throw error;
    });
    status = await fetchStatus(ring);
  }
  ring.status = status;
  await collectAccountKeys(ring, status);
  ring.show();
  return status;
}

export const sync = (ring: Keyring) =>
  ring.turns.take(async () => {
    if (ring.stopped) return;
    try {
      startChores(ring, await catchUp(ring));
    } catch (error) {
      const cause = error instanceof CodedError ? error.code : 'KEYS_UNREADABLE';
      if (!ring.history) ring.state.set({ status: 'unavailable', cause });
      throw error;
    }
  });

/** Runs a change against the latest list, and again if another device published first. */
export async function changeList(ring: Keyring, change: (status: KeyStatus) => Promise<void>) {
  await ring.turns.take(async () => {
    for (let attempt = 1; ; attempt++) {
      try {
        return await change(await catchUp(ring));
      } catch (error) {
        // A revocation meanwhile also shows as a missing device, or as an account key that has yet to arrive.
        const overtaken = hasCode(error, 'DEVICE_LIST_MOVED', 'NOT_FOUND', 'KEYS_UNREADABLE');
        if (!overtaken || attempt === ATTEMPTS) throw error;
      }
    }
  });
  await sync(ring).catch((error: unknown) => ring.report(error));
}
