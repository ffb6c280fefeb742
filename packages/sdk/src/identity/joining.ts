import { applicantProof, makeApprovalSecrets, sealAnswer } from '@kosher/crypto/approval';
import { MOST_DEVICES } from '@kosher/crypto/device-list';
import { onlyDigits } from '@kosher/crypto/digits';
import { signingKeysFrom } from '@kosher/crypto/signing';
import { CodedError } from '@kosher/types/errors';
import { recoveryRoutes, type KeyStatus } from '@kosher/types/keys';
import { findVault, planRestore } from './history';
import type { Keyring } from './keyring';
import { introduction, publish, withRotation } from './list-changes';
import { unwrap } from './parcels';
import { listingOf } from './record';
import { changeList } from './sync';

/** The device that this browser was before it lost its keys or, on a full list, the one idle longest. */
function displacedBy({ deviceId, devices }: KeyStatus) {
  if (deviceId || devices.length < MOST_DEVICES) return deviceId;
  const idlestFirst = [...devices].sort(
    (a, b) => Number(a.signedIn) - Number(b.signedIn) || Date.parse(a.lastSeenAt) - Date.parse(b.lastSeenAt),
  );
  return idlestFirst[0]?.id;
}

export const joinWithCode = (ring: Keyring, code: string) =>
  changeList(ring, async (status) => {
    const vault = await findVault(ring, code);
    const { history } = ring;
    if (history?.list.vault.id !== vault.id) throw new CodedError('WRONG_RECOVERY_CODE');
    if (!history.accountKeys.includes(vault.account.publicKey)) throw new CodedError('FORGED_DEVICE_LIST');
    // The reply to an earlier attempt was lost.
    if (ring.membership()) return planRestore(ring, vault);

    const rotated = await unwrap(ring, vault, vault.parcels, 'accountKey');
    const account = rotated ? signingKeysFrom(rotated) : vault.account;
    if (account.publicKey !== history.list.accountKey) throw new CodedError('DEVICE_LIST_MOVED');

    const own = await ring.candidate();
    const displaced = displacedBy(status);
    const devices = [...history.list.devices.filter(({ id }) => id !== displaced), listingOf(own)];
    const seenDevices = devices.map(({ id }) => id);
    await ring.update(() => ({ accountKeys: [account], seenDevices, approval: null, restoreUnfinished: true }));
    const contents = { ...history.list, devices };
    const draft = displaced ? await withRotation(ring, own, contents) : { contents, account };
    planRestore(ring, vault);
    await publish(ring, history, { ...draft, device: introduction(ring, own) });
  });

export async function requestApproval(ring: Keyring) {
  const { secret, replyKey, replySecret } = await makeApprovalSecrets();
  let expiresAt = '';
  await changeList(ring, async () => {
    const own = await ring.candidate();
    const applicant = { ...introduction(ring, own), ...listingOf(own), replyKey };
    const proof = applicantProof(ring.options.userId, secret, applicant);
    await ring.update(() => ({ approval: { secret, replySecret } }));
    ({ expiresAt } = await ring.client.api.call(recoveryRoutes.requestApproval, { ...applicant, proof }));
  });
  return { secret, expiresAt };
}

export async function findApplicant(ring: Keyring, typed: string) {
  const { items } = await ring.client.api.call(recoveryRoutes.applicants, {});
  const found = items.find((entry) => entry.proof === applicantProof(ring.options.userId, onlyDigits(typed), entry));
  if (!found) throw new CodedError('WRONG_APPROVAL_CODE');
  return found;
}

export const approveDevice = (ring: Keyring, typed: string) =>
  changeList(ring, async () => {
    const { history } = ring.member();
    const { list } = history;
    const applicant = await findApplicant(ring, typed);
    if (list.devices.length >= MOST_DEVICES) throw new CodedError('TOO_MANY_DEVICES');
    const { id, key } = applicant;
    const account = ring.accountKeys();
    const body = await sealAnswer(ring.options.userId, onlyDigits(typed), applicant, account);
    await ring.update(({ owedHistory, seenDevices }) => ({
      owedHistory: [...owedHistory, id],
      seenDevices: [...seenDevices, id],
    }));
    await publish(ring, history, {
      contents: { ...list, devices: [...list.devices, { id, key }] },
      account,
      parcels: [{ deviceId: id, kind: 'approval', body }],
    });
  });
