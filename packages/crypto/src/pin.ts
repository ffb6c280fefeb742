import { equalBytes } from '@noble/ciphers/utils.js';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { fromBase64, toBase64 } from './encoding';

// No cost that a phone can bear protects a few digits from someone who can read this hash.
// What protects a PIN is the secure store that holds the hash, and the wait after wrong guesses.
const COST = { c: 2_000, dkLen: 32 };

export async function hashPin(pin: string): Promise<string> {
  const salt = randomBytes(16);
  return `${toBase64(salt)}.${toBase64(await pbkdf2Async(sha256, pin, salt, COST))}`;
}

export async function pinMatches(stored: string, pin: string): Promise<boolean> {
  const [salt = '', hash = ''] = stored.split('.');
  return equalBytes(fromBase64(hash), await pbkdf2Async(sha256, pin, fromBase64(salt), COST));
}
