// A new device shows a one-time secret, and a signed-in device that is told it answers with the account key.
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { toDigits } from './digits';
import { fromBase64, statement, toBase64 } from './encoding';
import { signingKeysFrom, type SigningKeys } from './signing';
import { hpke } from './suite';

/** 83 bits. */
const SECRET_DIGITS = 25;

export interface Applicant {
  id: string;
  key: string;
  name: string;
  /** The HPKE key that the answer is sealed to. */
  replyKey: string;
}

const derive = (secret: string, purpose: string) =>
  hkdf(sha256, utf8ToBytes(secret), undefined, statement(purpose), 32);

const answerOptions = (userId: string, secret: string, deviceId: string) => ({
  info: statement('approval answer', userId, deviceId),
  psk: derive(secret, 'approval psk'),
  pskId: statement('approval'),
});

export async function makeApprovalSecrets() {
  const { publicKey, privateKey } = await hpke.GenerateKeyPair(true);
  return {
    secret: toDigits(randomBytes(32), SECRET_DIGITS),
    replyKey: toBase64(await hpke.SerializePublicKey(publicKey)),
    replySecret: toBase64(await hpke.SerializePrivateKey(privateKey)),
  };
}

/** Ties the applicant's keys to the secret, so that the server cannot put its own in their place. */
export const applicantProof = (userId: string, secret: string, { id, key, name, replyKey }: Applicant) =>
  toBase64(hmac(sha256, derive(secret, 'approval proof'), statement('applicant', userId, id, key, name, replyKey)));

export async function sealAnswer(userId: string, secret: string, applicant: Applicant, account: SigningKeys) {
  const { encapsulatedSecret, ciphertext } = await hpke.Seal(
    await hpke.DeserializePublicKey(fromBase64(applicant.replyKey)),
    fromBase64(account.secretKey),
    answerOptions(userId, secret, applicant.id),
  );
  return toBase64(concatBytes(encapsulatedSecret, ciphertext));
}

/** Throws unless whoever answered knew the secret. */
export async function unsealAnswer(
  userId: string,
  deviceId: string,
  { secret, replySecret }: { secret: string; replySecret: string },
  answer: string,
): Promise<SigningKeys> {
  const bytes = fromBase64(answer);
  const secretKey = await hpke.Open(
    await hpke.DeserializePrivateKey(fromBase64(replySecret), true),
    bytes.slice(0, hpke.KEM.Nenc),
    bytes.slice(hpke.KEM.Nenc),
    answerOptions(userId, secret, deviceId),
  );
  return signingKeysFrom(toBase64(secretKey));
}
