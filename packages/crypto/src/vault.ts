import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { z } from 'zod';
import { bytesToJson, fromBase64, jsonToBytes, statement, toBase64 } from './encoding';
import { ownKeyPackage } from './key-package';
import { vaultKeyOf } from './recovery-code';
import { signingKeys } from './signing';

const vaultContents = z.object({
  format: z.literal(1),
  id: z.string(),
  keys: signingKeys,
  lastResort: ownKeyPackage,
  /** The account key when the vault was made. Later ones reach the vault over lanes. */
  account: signingKeys,
});
export type VaultContents = z.infer<typeof vaultContents>;

const cipherFor = (userId: string, code: string) =>
  managedNonce(xchacha20poly1305)(vaultKeyOf(code), statement('vault', userId));

export const sealVault = (userId: string, code: string, contents: VaultContents) =>
  toBase64(cipherFor(userId, code).encrypt(jsonToBytes(contents)));

/** Null if the code is not this vault's. */
export function unsealVault(userId: string, code: string, sealed: string): VaultContents | null {
  try {
    return vaultContents.parse(bytesToJson(cipherFor(userId, code).decrypt(fromBase64(sealed))));
  } catch {
    return null;
  }
}
