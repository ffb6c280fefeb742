import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { onlyDigits, toDigits } from './digits';
import { statement, toBase64 } from './encoding';

const SECRET_BYTES = 16;
const SECRET_DIGITS = 39;
const CHECK_DIGITS = 3;

const withCheck = (secret: string) => secret + toDigits(sha256(statement('code check', secret)), CHECK_DIGITS);

/** 128 random bits and a check against slips of the pen, as 42 digits. */
export const makeRecoveryCode = () => withCheck(toDigits(randomBytes(SECRET_BYTES), SECRET_DIGITS));

/** The code in what a person typed, or null if it was miscopied. */
export function readRecoveryCode(typed: string): string | null {
  const code = onlyDigits(typed);
  return code.length > SECRET_DIGITS && code === withCheck(code.slice(0, SECRET_DIGITS)) ? code : null;
}

const derive = (code: string, purpose: string) => hkdf(sha256, utf8ToBytes(code), undefined, statement(purpose), 32);

/** Seals the vault, and is never sent. */
export const vaultKeyOf = (code: string): Uint8Array => derive(code, 'vault key');

/** Proves a password reset. It tells the server nothing about the vault key. */
export const resetProofOf = (code: string) => toBase64(derive(code, 'password reset'));
