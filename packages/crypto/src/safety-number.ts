import { sha512 } from '@noble/hashes/sha2.js';
import { toDigits } from './digits';
import { statement } from './encoding';

interface Party {
  userId: string;
  accountKey: string;
}

const DIGITS_EACH = 30;

const halfOf = ({ userId, accountKey }: Party) =>
  toDigits(sha512(statement('safety number', userId, accountKey)), DIGITS_EACH);

/** 60 digits, the same on both sides. Each half depends on one person, so an impostor must match a fixed target. */
export const safetyNumber = (a: Party, b: Party) => [halfOf(a), halfOf(b)].sort().join('');
