import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes, randomBytes } from '@noble/ciphers/utils.js';
import { gcm as webGcm } from '@noble/ciphers/webcrypto.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { sha256 as webSha256 } from '@noble/hashes/webcrypto.js';
import { statement, toBase64 } from './encoding';

export const CHUNK_BYTES = 256 * 1024;
export const TAG_BYTES = 16;
export const SEALED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;

export const chunkCount = (size: number) => Math.ceil(size / CHUNK_BYTES);
export const sealedSizeOf = (size: number) => size + chunkCount(size) * TAG_BYTES;
export const plainSizeOf = (sealedSize: number) =>
  Math.max(0, sealedSize - Math.ceil(sealedSize / SEALED_CHUNK_BYTES) * TAG_BYTES);

/** AES-256-GCM with the tag after the ciphertext, and SHA-256. */
export interface Primitives {
  encrypt(key: Uint8Array, nonce: Uint8Array, plain: Uint8Array): Promise<Uint8Array>;
  decrypt(key: Uint8Array, nonce: Uint8Array, sealed: Uint8Array): Promise<Uint8Array>;
  hash(bytes: Uint8Array): Promise<Uint8Array>;
}

/** For browsers and Node. */
export const webPrimitives: Primitives = {
  encrypt: (key, nonce, plain) => webGcm(key, nonce).encrypt(plain),
  decrypt: (key, nonce, sealed) => webGcm(key, nonce).decrypt(sealed),
  hash: (bytes) => webSha256(bytes),
};

/** Runs anywhere, slowly. */
export const portablePrimitives: Primitives = {
  encrypt: (key, nonce, plain) => Promise.resolve().then(() => gcm(key, nonce).encrypt(plain)),
  decrypt: (key, nonce, sealed) => Promise.resolve().then(() => gcm(key, nonce).decrypt(sealed)),
  hash: (bytes) => Promise.resolve(sha256(bytes)),
};

/** The known-answer check for a native implementation. */
export async function agreesWithNoble(candidate: Primitives): Promise<boolean> {
  const [key, nonce, plain] = [randomBytes(32), randomBytes(12), randomBytes(1_001)];
  const sealed = await portablePrimitives.encrypt(key, nonce, plain);
  const altered = sealed.map((byte, at) => (at === 0 ? byte ^ 1 : byte));
  const [encrypted, decrypted, hashed, forged] = await Promise.allSettled([
    candidate.encrypt(key, nonce, plain),
    candidate.decrypt(key, nonce, sealed),
    candidate.hash(plain),
    candidate.decrypt(key, nonce, altered),
  ]);
  const gave = (result: PromiseSettledResult<Uint8Array>, expected: Uint8Array) =>
    result.status === 'fulfilled' && toBase64(result.value) === toBase64(expected);
  return (
    gave(encrypted, sealed) && gave(decrypted, plain) && gave(hashed, sha256(plain)) && forged.status === 'rejected'
  );
}

export const newFileKey = () => randomBytes(32);

export const splitIntoChunks = (bytes: Uint8Array, chunkBytes: number) =>
  Array.from({ length: Math.ceil(bytes.length / chunkBytes) }, (_, at) =>
    bytes.subarray(at * chunkBytes, (at + 1) * chunkBytes),
  );

/** Encrypts or decrypts the chunks of one file, in any order. A key must never serve a second content. */
export function fileCipher(primitives: Primitives, key: Uint8Array, size: number) {
  // The index stops chunks from being moved, and the last-chunk flag stops the file from being cut short.
  function nonceOf(index: number) {
    const nonce = new Uint8Array(12);
    new DataView(nonce.buffer).setUint32(7, index);
    nonce[11] = index === chunkCount(size) - 1 ? 1 : 0;
    return nonce;
  }
  return {
    seal: (index: number, plain: Uint8Array) => primitives.encrypt(key, nonceOf(index), plain),
    open: (index: number, sealed: Uint8Array) => primitives.decrypt(key, nonceOf(index), sealed),
  };
}

export const hashOfHashes = (chunkHashes: Uint8Array[]): Uint8Array =>
  chunkHashes.reduce((hash, next) => hash.update(next), sha256.create()).digest();

/** GCM does not commit to its key, so the digest covers the key as well as the encrypted chunks. */
export const fileDigest = (key: Uint8Array, size: number, chunkHashes: Uint8Array[]): string =>
  toBase64(sha256(concatBytes(statement('attachment', toBase64(key), size), hashOfHashes(chunkHashes))));
