// Lets a recipient prove to a moderator what a sender wrote, while the server learns nothing until then.
import { equalBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { statement, toBase64 } from './encoding';

export interface Franked {
  conversationId: string;
  messageId: string;
  revision: number;
  body: string | null;
  preview: string | null;
  fileDigest: string | null;
}

export interface Stamped {
  commitment: string;
  senderId: string;
  recipientId: string;
  /** Milliseconds since the epoch. */
  at: number;
}

const KEY_LENGTH = 44;

const macOf = (key: Uint8Array, message: Uint8Array) => toBase64(hmac(sha256, key, message));
const sameText = (a: string, b: string) => equalBytes(utf8ToBytes(a), utf8ToBytes(b));

/** A fresh key for each message and each edit. It travels inside the envelope. */
export const makeFrankingKey = () => toBase64(randomBytes(32));

export const commitTo = (key: string, { conversationId, messageId, revision, body, preview, fileDigest }: Franked) =>
  macOf(utf8ToBytes(key), statement('franking', conversationId, messageId, revision, body, preview, fileDigest));

/** HMAC binds its key only at one fixed length, so other lengths are refused. */
export const commitmentHolds = (key: string, content: Franked, commitment: string) =>
  key.length === KEY_LENGTH && sameText(commitTo(key, content), commitment);

export const stampOf = (serverSecret: Uint8Array, { commitment, senderId, recipientId, at }: Stamped) =>
  macOf(serverSecret, statement('stamp', commitment, senderId, recipientId, at));

export const stampHolds = (serverSecret: Uint8Array, stamped: Stamped, stamp: string) =>
  sameText(stampOf(serverSecret, stamped), stamp);
