import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

/** A version 4 UUID. Hermes has no crypto.randomUUID. */
export function randomId(): string {
  const bytes = randomBytes(16).map((byte, at) =>
    at === 6 ? (byte & 0x0f) | 0x40 : at === 8 ? (byte & 0x3f) | 0x80 : byte,
  );
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
