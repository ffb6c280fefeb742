import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';

export const toBase64 = (bytes: Uint8Array): string => base64.encode(bytes);
export const fromBase64 = (text: string): Uint8Array => base64.decode(text);

export const jsonToBytes = (value: unknown): Uint8Array => utf8ToBytes(JSON.stringify(value));
export const bytesToJson = (bytes: Uint8Array): unknown => JSON.parse(bytesToUtf8(bytes));

/** The bytes to sign or authenticate. The purpose keeps one use of a key from passing for another. */
export const statement = (purpose: string, ...fields: (string | number | null)[]): Uint8Array =>
  jsonToBytes([`kosher-social/1/${purpose}`, ...fields]);
