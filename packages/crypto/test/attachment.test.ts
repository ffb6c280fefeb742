import { createCipheriv, randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  agreesWithNoble,
  CHUNK_BYTES,
  fileCipher,
  fileDigest,
  newFileKey,
  plainSizeOf,
  portablePrimitives,
  sealedSizeOf,
  webPrimitives,
} from '../src/attachment';

test('a chunk is AES-256-GCM under its index and the last-chunk flag, on either engine', async () => {
  const [key, plain] = [newFileKey(), randomBytes(100)];
  const node = createCipheriv('aes-256-gcm', key, Buffer.from('000000000000000000000201', 'hex'));
  const expected = new Uint8Array(Buffer.concat([node.update(plain), node.final(), node.getAuthTag()]));
  for (const primitives of [webPrimitives, portablePrimitives]) {
    expect(await fileCipher(primitives, key, 2 * CHUNK_BYTES + 100).seal(2, plain)).toEqual(expected);
  }
});

test('a chunk that was altered, moved or made the last does not open', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ minLength: 1 }), fc.nat(7), fc.nat(), async (plain, index, position) => {
      const key = newFileKey();
      const cipher = fileCipher(webPrimitives, key, 10 * CHUNK_BYTES);
      const sealed = await cipher.seal(index, plain);
      expect(await cipher.open(index, sealed)).toEqual(plain);
      const altered = sealed.map((byte, at) => (at === position % sealed.length ? byte ^ 1 : byte));
      await expect(cipher.open(index, altered)).rejects.toThrow();
      await expect(cipher.open(index + 1, sealed)).rejects.toThrow();
      await expect(fileCipher(webPrimitives, key, (index + 1) * CHUNK_BYTES).open(index, sealed)).rejects.toThrow();
    }),
    { seed: 1, numRuns: 40 },
  ));

test('the server can tell the size before encryption', () => {
  for (const size of [1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 800 * CHUNK_BYTES]) {
    expect(plainSizeOf(sealedSizeOf(size))).toBe(size);
  }
});

test('the digest commits to the key', () => {
  const hashes = [randomBytes(32)];
  expect(fileDigest(newFileKey(), 5, hashes)).not.toBe(fileDigest(newFileKey(), 5, hashes));
});

test('the known-answer check turns down an engine that pads its output', async () => {
  const decrypt: typeof webPrimitives.decrypt = async (...input) =>
    Uint8Array.of(...(await webPrimitives.decrypt(...input)), 0, 0);
  expect(await agreesWithNoble(webPrimitives)).toBe(true);
  expect(await agreesWithNoble({ ...webPrimitives, decrypt })).toBe(false);
});
