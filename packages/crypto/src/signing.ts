import { ed25519 } from '@noble/curves/ed25519.js';
import { z } from 'zod';
import { fromBase64, statement, toBase64 } from './encoding';

/** An Ed25519 pair in base64: an account's, a device's or a vault's. */
export const signingKeys = z.object({ publicKey: z.string(), secretKey: z.string() });
export type SigningKeys = z.infer<typeof signingKeys>;

export const signingKeysFrom = (secretKey: string): SigningKeys => ({
  secretKey,
  publicKey: toBase64(ed25519.getPublicKey(fromBase64(secretKey))),
});

export const makeSigningKeys = () => signingKeysFrom(toBase64(ed25519.utils.randomSecretKey()));

export const sign = (keys: SigningKeys, message: Uint8Array) =>
  toBase64(ed25519.sign(message, fromBase64(keys.secretKey)));

export function signatureHolds(publicKey: string, message: Uint8Array, signature: string): boolean {
  try {
    return ed25519.verify(fromBase64(signature), message, fromBase64(publicKey), { zip215: false });
  } catch {
    // A key or signature of the wrong shape proves nothing.
    return false;
  }
}

/** What a device signs to show that a session is its own. */
export const sessionClaim = (deviceId: string, sessionId: string) => statement('session', deviceId, sessionId);
