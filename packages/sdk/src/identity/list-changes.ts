import { signList, type ListContents, type ListHistory } from '@kosher/crypto/device-list';
import { makeRecoveryCode, resetProofOf } from '@kosher/crypto/recovery-code';
import { makeSigningKeys, type SigningKeys } from '@kosher/crypto/signing';
import { sealVault } from '@kosher/crypto/vault';
import { keyRoutes } from '@kosher/types/keys';
import type { InputOf } from '../http';
import type { Keyring } from './keyring';
import { parcelFor } from './parcels';
import { listingOf, makeLaneEnd, type DeviceRecord } from './record';

type Enclosures = Omit<InputOf<typeof keyRoutes.publishList>, 'list'>;

export interface Draft extends Enclosures {
  contents: Omit<ListContents, 'issuedAt'>;
  account: SigningKeys;
  retiring?: SigningKeys;
}

/** `history` is what the draft was made from. The pin may have moved since, and the server then refuses the list. */
export async function publish(
  ring: Keyring,
  history: ListHistory | null,
  { contents, account, retiring, ...enclosures }: Draft,
) {
  const { client, options } = ring;
  const list = signList(options.userId, history, { ...contents, issuedAt: client.clock.now() }, account, retiring);
  await client.api.call(keyRoutes.publishList, { ...enclosures, list });
  await ring.directory.extend(options.userId, history?.list.version ?? 0, [list]);
}

export const keepAccountKeys = (ring: Keyring, keys: SigningKeys) =>
  ring.update(({ accountKeys }) => ({ accountKeys: [...accountKeys, keys] }));

/** Replaces the account key, and seals the new one for every other device that stays. */
export async function withRotation(ring: Keyring, own: DeviceRecord, contents: Draft['contents']): Promise<Draft> {
  const retiring = ring.accountKeys();
  const account = makeSigningKeys();
  const sameVault = contents.vault.id === ring.history?.list.vault.id;
  const others = [...contents.devices.filter(({ id }) => id !== own.id), ...(sameVault ? [contents.vault] : [])];
  const parcels = await Promise.all(others.map((to) => parcelFor(ring, own, to, 'accountKey', account.secretKey)));
  await keepAccountKeys(ring, account);
  return { contents, account, retiring, parcels };
}

export const introduction = (ring: Keyring, own: DeviceRecord) => ({
  id: own.id,
  name: ring.options.deviceName,
  lastResort: own.lastResort.published,
});

/** Makes a vault and its code. Its private keys are kept only in what `seal` gives. */
export async function makeVault(ring: Keyring) {
  const vault = await makeLaneEnd();
  const code = makeRecoveryCode();
  await ring.update(({ unsavedCodes }) => ({ unsavedCodes: [...unsavedCodes, { vaultId: vault.id, code }] }));
  return {
    listing: listingOf(vault),
    keyPackage: vault.lastResort.published,
    seal: (account: SigningKeys) => ({
      lastResort: vault.lastResort.published,
      sealed: sealVault(ring.options.userId, code, { format: 1, ...vault, account }),
      resetProof: resetProofOf(code),
    }),
  };
}

/** A new account key, vault and code, with this device alone on the list. */
export async function startIdentity(ring: Keyring) {
  const { history } = ring;
  const own = await ring.candidate();
  const account = makeSigningKeys();
  const vault = await makeVault(ring);
  await ring.update(({ accountKeys }) => ({ accountKeys: [...accountKeys, account], seenDevices: [own.id] }));
  await publish(ring, history, {
    contents: { devices: [listingOf(own)], vault: vault.listing, keepsHistory: true },
    account,
    device: introduction(ring, own),
    vault: vault.seal(account),
  });
}
