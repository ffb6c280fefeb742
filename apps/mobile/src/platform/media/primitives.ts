import { agreesWithNoble, portablePrimitives, TAG_BYTES, type Primitives } from '@kosher/crypto/attachment';
import { MEGABYTE } from '@kosher/types/media-limits';
import * as Native from 'expo-crypto';

// Chunks are views of a larger buffer. Native code gets a buffer of their own.
const own = (bytes: Uint8Array) => new Uint8Array(bytes);
const keyOf = (key: Uint8Array) => Native.AESEncryptionKey.import(own(key));

const nativePrimitives: Primitives = {
  async encrypt(key, nonce, plain) {
    const sealed = await Native.aesEncryptAsync(own(plain), await keyOf(key), { nonce: { bytes: nonce } });
    return sealed.ciphertext({ includeTag: true });
  },
  async decrypt(key, nonce, sealed) {
    const parts = Native.AESSealedData.fromParts(nonce, own(sealed), TAG_BYTES);
    const plain = await Native.aesDecryptAsync(parts, await keyOf(key));
    // Some Android devices pad the output with zeros.
    return plain.subarray(0, sealed.length - TAG_BYTES);
  },
  hash: async (bytes) => new Uint8Array(await Native.digest(Native.CryptoDigestAlgorithm.SHA256, own(bytes))),
};

let nativeIsSound: Promise<boolean> | undefined;

/** noble manages about 2 MB/s on Hermes, so larger files go to the system's AES once it has given noble's answers. */
export async function primitivesFor(size: number): Promise<Primitives> {
  if (size <= MEGABYTE) return portablePrimitives;
  return (await (nativeIsSound ??= agreesWithNoble(nativePrimitives))) ? nativePrimitives : portablePrimitives;
}
