import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applicantProof, makeApprovalSecrets, sealAnswer, unsealAnswer } from '../src/approval';
import { inGroups } from '../src/digits';
import { toBase64 } from '../src/encoding';
import { commitmentHolds, commitTo, makeFrankingKey, stampHolds, stampOf } from '../src/franking';
import { makeKeyPackage } from '../src/key-package';
import { hashPin, pinMatches } from '../src/pin';
import { makeRecoveryCode, readRecoveryCode, resetProofOf, vaultKeyOf } from '../src/recovery-code';
import { safetyNumber } from '../src/safety-number';
import { makeSigningKeys } from '../src/signing';
import { sealVault, unsealVault } from '../src/vault';

const SEEDED = { seed: 5787, numRuns: 100 };

describe('the recovery code', () => {
  it('reads back however it is spaced', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9 }), fc.constantFrom(' ', '-', '\n', '\u200f '), (size, gap) => {
        const code = makeRecoveryCode();
        expect(code).toMatch(/^\d{42}$/);
        expect(readRecoveryCode(inGroups(code, size).join(gap))).toBe(code);
      }),
      SEEDED,
    );
  });

  it('has one right ending in a thousand', () => {
    const start = makeRecoveryCode().slice(0, 39);
    const endings = Array.from({ length: 1_000 }, (_, ending) => String(ending).padStart(3, '0'));
    expect(endings.filter((ending) => readRecoveryCode(start + ending))).toHaveLength(1);
  });

  it('opens its own vault alone, under a key that the reset proof is not', async () => {
    const [code, keys] = [makeRecoveryCode(), makeSigningKeys()];
    const contents = { format: 1 as const, id: 'vault', keys, account: keys, lastResort: await makeKeyPackage(keys) };
    const sealed = sealVault('reuven', code, contents);
    expect(unsealVault('reuven', code, sealed)).toEqual(contents);
    expect(unsealVault('reuven', makeRecoveryCode(), sealed)).toBeNull();
    expect(unsealVault('shimon', code, sealed)).toBeNull();
    expect(resetProofOf(code)).not.toBe(toBase64(vaultKeyOf(code)));
  });
});

it('answers an approval only for the applicant and the secret that were shown', async () => {
  const [secrets, other] = [await makeApprovalSecrets(), await makeApprovalSecrets()];
  const account = makeSigningKeys();
  const applicant = { id: 'laptop', key: makeSigningKeys().publicKey, name: 'Laptop', replyKey: secrets.replyKey };
  const proof = applicantProof('reuven', secrets.secret, applicant);
  for (const field of Object.keys(applicant)) {
    expect(applicantProof('reuven', secrets.secret, { ...applicant, [field]: 'swapped' })).not.toBe(proof);
  }
  const answer = await sealAnswer('reuven', secrets.secret, applicant, account);
  expect(await unsealAnswer('reuven', 'laptop', secrets, answer)).toEqual(account);
  const guessed = await sealAnswer('reuven', other.secret, applicant, account);
  await expect(unsealAnswer('reuven', 'laptop', secrets, guessed)).rejects.toThrow();
});

describe('franking', () => {
  const anyText = fc.string({ unit: 'binary' });
  const franked = fc.record({
    conversationId: anyText,
    messageId: anyText,
    revision: fc.nat(),
    body: fc.option(anyText),
    preview: fc.option(anyText),
    fileDigest: fc.option(anyText),
  });

  it('binds every field of a message', () => {
    fc.assert(
      fc.property(franked, (content) => {
        const key = makeFrankingKey();
        const commitment = commitTo(key, content);
        expect(commitmentHolds(key, content, commitment)).toBe(true);
        expect(commitmentHolds(`${key}\0`, content, commitment)).toBe(false);
        for (const [field, value] of Object.entries(content)) {
          expect(commitmentHolds(key, { ...content, [field]: `${value}.` }, commitment)).toBe(false);
        }
      }),
      SEEDED,
    );
  });

  it('stamps who wrote to whom, and when', () => {
    const secret = new Uint8Array(32).fill(7);
    const stamped = { commitment: 'c', senderId: 'reuven', recipientId: 'shimon', at: 1 };
    const stamp = stampOf(secret, stamped);
    expect(stampHolds(secret, stamped, stamp)).toBe(true);
    expect(stampHolds(secret, { ...stamped, senderId: 'shimon', recipientId: 'reuven' }, stamp)).toBe(false);
    expect(stampHolds(secret, { ...stamped, at: 2 }, stamp)).toBe(false);
  });
});

it('gives both people one safety number, which either key changes', () => {
  const party = fc.record({ userId: fc.uuid(), accountKey: fc.base64String() });
  fc.assert(
    fc.property(party, party, (a, b) => {
      expect(safetyNumber(a, b)).toMatch(/^\d{60}$/);
      expect(safetyNumber(a, b)).toBe(safetyNumber(b, a));
      expect(safetyNumber({ ...a, accountKey: `${a.accountKey}A` }, b)).not.toBe(safetyNumber(a, b));
    }),
    SEEDED,
  );
});

it('salts a PIN, and matches it alone', async () => {
  const stored = await hashPin('4821');
  expect(await hashPin('4821')).not.toBe(stored);
  expect([await pinMatches(stored, '4821'), await pinMatches(stored, '4822')]).toEqual([true, false]);
});
