import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { makeKeyPackage } from '../src/key-package';
import { joinLane, openLane, packageIdIn, seal, unseal } from '../src/lane';
import { makeSigningKeys } from '../src/signing';

const SEEDED = { seed: 5787, numRuns: 12 };
const [sender, recipient, outsider] = [makeSigningKeys(), makeSigningKeys(), makeSigningKeys()];
const HELLO = Uint8Array.of(1, 2, 3);

async function newLane(id = 'lane') {
  const keyPackage = await makeKeyPackage(recipient);
  const { state: sending, welcome } = await openLane(id, sender, recipient.publicKey, keyPackage.published);
  return {
    keyPackage,
    welcome,
    sending,
    receiving: await joinLane(id, recipient, sender.publicKey, keyPackage, welcome),
  };
}

let lane: Awaited<ReturnType<typeof newLane>>;
beforeAll(async () => void (lane = await newLane()));

describe('a lane', () => {
  it('opens whatever arrives in order, across any gaps, and nothing twice', async () => {
    const traffic = fc.array(fc.record({ plaintext: fc.uint8Array({ maxLength: 600 }), lost: fc.boolean() }), {
      maxLength: 6,
    });
    await fc.assert(
      fc.asyncProperty(traffic, async (messages) => {
        let { sending, receiving } = lane;
        const sent = [];
        for (const { plaintext, lost } of messages) {
          const sealed = await seal(sending, plaintext);
          sending = sealed.state;
          sent.push(sealed.ciphertext);
          if (lost) continue;
          const opened = await unseal(receiving, sealed.ciphertext);
          expect([...opened.plaintext]).toEqual([...plaintext]);
          receiving = opened.state;
          for (const earlier of sent) await expect(unseal(receiving, earlier)).rejects.toThrow();
        }
      }),
      SEEDED,
    );
  });

  it('refuses an envelope with any bit changed, or cut short, and still opens the true one', async () => {
    const { ciphertext } = await seal(lane.sending, HELLO);
    await fc.assert(
      fc.asyncProperty(fc.nat(ciphertext.length - 1), fc.nat(7), async (at, bit) => {
        const altered = ciphertext.map((byte, index) => (index === at ? byte ^ (1 << bit) : byte));
        await expect(unseal(lane.receiving, altered)).rejects.toThrow();
        await expect(unseal(lane.receiving, ciphertext.slice(0, at))).rejects.toThrow();
      }),
      { ...SEEDED, numRuns: 150 },
    );
    expect((await unseal(lane.receiving, ciphertext)).plaintext).toEqual(HELLO);
  });

  it('refuses an envelope of another lane', async () => {
    const { ciphertext } = await seal((await newLane()).sending, HELLO);
    await expect(unseal(lane.receiving, ciphertext)).rejects.toThrow();
  });

  it('is opened only to a key package of the listed device', async () => {
    const { published } = await makeKeyPackage(outsider);
    await expect(openLane('lane', sender, recipient.publicKey, published)).rejects.toThrow('credential');
  });

  it('is joined only from the listed sender, under the id that it was opened with', async () => {
    const { keyPackage, welcome } = lane;
    expect(packageIdIn(welcome)).toBe(keyPackage.id);
    await expect(joinLane('lane', recipient, outsider.publicKey, keyPackage, welcome)).rejects.toThrow('credential');
    await expect(joinLane('other', recipient, sender.publicKey, keyPackage, welcome)).rejects.toThrow('not a lane');
  });
});
