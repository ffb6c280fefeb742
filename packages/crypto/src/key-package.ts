import { bytesToHex } from '@noble/hashes/utils.js';
import { generateKeyPackageWithKey, makeKeyPackageRef } from 'ts-mls/keyPackage.js';
import { defaultLifetime } from 'ts-mls/lifetime.js';
import { encodeMlsMessage } from 'ts-mls/message.js';
import { z } from 'zod';
import { fromBase64, toBase64 } from './encoding';
import type { SigningKeys } from './signing';
import { suite } from './suite';

/** A key package with its private half, in base64. Only `published` leaves the device. */
export const ownKeyPackage = z.object({
  id: z.string(),
  published: z.string(),
  initKey: z.string(),
  leafKey: z.string(),
});
export type OwnKeyPackage = z.infer<typeof ownKeyPackage>;

export const packageId = (reference: Uint8Array) => bytesToHex(reference.subarray(0, 16));

export function makeLeaf(owner: SigningKeys) {
  const publicKey = fromBase64(owner.publicKey);
  return generateKeyPackageWithKey(
    { credentialType: 'basic', identity: publicKey },
    { versions: ['mls10'], ciphersuites: [suite.name], extensions: [], proposals: [], credentials: ['basic'] },
    defaultLifetime,
    [],
    { signKey: fromBase64(owner.secretKey), publicKey },
    suite,
  );
}

export async function makeKeyPackage(owner: SigningKeys): Promise<OwnKeyPackage> {
  const { publicPackage: keyPackage, privatePackage } = await makeLeaf(owner);
  return {
    id: packageId(await makeKeyPackageRef(keyPackage, suite.hash)),
    published: toBase64(encodeMlsMessage({ version: 'mls10', wireformat: 'mls_key_package', keyPackage })),
    initKey: toBase64(privatePackage.initPrivateKey),
    leafKey: toBase64(privatePackage.hpkePrivateKey),
  };
}
