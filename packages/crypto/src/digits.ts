// Secrets that people copy are digits, which every keypad has and which read the same in Hebrew and English.
import { bytesToHex } from '@noble/hashes/utils.js';

/** The last `length` decimal digits of the bytes, read as one number. */
export const toDigits = (bytes: Uint8Array, length: number) =>
  BigInt(`0x${bytesToHex(bytes)}`)
    .toString()
    .padStart(length, '0')
    .slice(-length);

export const onlyDigits = (typed: string) => typed.replace(/\D/g, '');

export const inGroups = (digits: string, size: number): string[] => digits.match(new RegExp(`.{1,${size}}`, 'g')) ?? [];
