import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { followList, ForgedList, signList, type ListHistory } from '../src/device-list';
import { randomId } from '../src/random-id';
import { makeSigningKeys } from '../src/signing';

const USER = randomId();
const newDevice = () => ({ id: randomId(), key: makeSigningKeys().publicKey });
const newContents = () => ({ devices: [newDevice()], vault: newDevice(), keepsHistory: true, issuedAt: 1 });

const [account, forger] = [makeSigningKeys(), makeSigningKeys()];
const firstSigned = signList(USER, null, newContents(), account);
const first = followList(USER, null, firstSigned);
const withNewDevice = ({ list }: ListHistory) => ({ ...list, devices: [...list.devices, newDevice()] });

describe('a history of device lists', () => {
  it('keeps one identity through any additions and revocations, and remembers every revoked key', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), { maxLength: 6 }), (steps) => {
        let [history, keys] = [first, account];
        const revoked = [];
        for (const revoking of steps) {
          const next = revoking ? makeSigningKeys() : keys;
          const contents = withNewDevice(history);
          if (revoking) revoked.push(...contents.devices.splice(0, 1));
          history = followList(USER, history, signList(USER, history, contents, next, revoking ? keys : undefined));
          keys = next;
        }
        expect(history).toMatchObject({ identitySince: 1, former: revoked, list: { accountKey: keys.publicKey } });
        expect(history.accountKeys).toHaveLength(revoked.length + 1);
      }),
      { seed: 5787, numRuns: 12 },
    );
  });

  it('refuses a list with any character changed', () => {
    const signed = signList(USER, first, withNewDevice(first), account);
    fc.assert(
      fc.property(fc.nat(signed.body.length - 1), (at) => {
        const body = signed.body.slice(0, at) + (signed.body[at] === '1' ? '2' : '1') + signed.body.slice(at + 1);
        expect(() => followList(USER, first, { ...signed, body })).toThrow(ForgedList);
      }),
      { seed: 5787, numRuns: 100 },
    );
  });

  const rekeyed = { ...first.list, vault: { ...first.list.vault, key: forger.publicKey } };
  const otherBranch = followList(USER, null, signList(USER, null, newContents(), account));
  it.each([
    ['an older list', firstSigned],
    ['the list of another account', signList(randomId(), first, withNewDevice(first), account)],
    ['a list from another branch', signList(USER, otherBranch, withNewDevice(first), account)],
    ['a handover by the wrong key', signList(USER, first, withNewDevice(first), forger, forger)],
    ['a new key over the old devices', signList(USER, first, withNewDevice(first), forger)],
    ['a known device with a new key', signList(USER, first, rekeyed, account)],
    ['a device listed twice', signList(USER, first, { ...first.list, devices: [first.list.vault] }, account)],
  ])('refuses %s', (_, signed) => {
    expect(() => followList(USER, first, signed)).toThrow(ForgedList);
  });

  it('lets a replaced account key sign nothing more', () => {
    const rotated = followList(USER, first, signList(USER, first, first.list, makeSigningKeys(), account));
    const late = signList(USER, rotated, withNewDevice(rotated), account, account);
    expect(() => followList(USER, rotated, late)).toThrow(ForgedList);
  });

  it('takes an unrelated key for a new identity', () => {
    const next = followList(USER, first, signList(USER, first, newContents(), forger));
    expect(next).toMatchObject({ identitySince: 2, accountKeys: [forger.publicKey] });
  });
});
