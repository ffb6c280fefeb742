// The account's chat settings travel between its devices in envelopes, so the server cannot change them.
import { hashPin, pinMatches } from '@kosher/crypto/pin';
import { randomId } from '@kosher/crypto/random-id';
import { PICTURE_RULES } from '@kosher/types/chat-content';
import { CodedError, parseInput } from '@kosher/types/errors';
import { z } from 'zod';
import type { CarriedSettings } from './notes';
import { storeKey } from './shelf';
import type { ChatActions } from './types';
import { pictureRuleAt } from './views';
import type { Workshop } from './workshop';

const GUESSES = storeKey('pin-guesses');
const FREE_GUESSES = 5;
const FIRST_WAIT_MS = 60_000;
const RULES_REMEMBERED = 100;

const pictureChoice = z.object({
  rule: z.enum(PICTURE_RULES),
  pin: z.string().default(''),
  newPin: z
    .string()
    .regex(/^\d{4,12}$/)
    .nullish(),
});

/** A guess is counted before it is checked, so closing the app does not forget it. */
async function checkPin({ ledger, now }: Workshop, pinHash: string, pin: string) {
  await ledger.change(async (edit) => {
    const { count = 0, at = 0 } = ((await ledger.shelf.get(GUESSES)) ?? {}) as { count?: number; at?: number };
    const wait = count < FREE_GUESSES ? 0 : at + FIRST_WAIT_MS * 2 ** (count - FREE_GUESSES) - now();
    if (wait > 0) throw new CodedError('RATE_LIMITED', { retryAfterSeconds: Math.ceil(wait / 1000) });
    edit.write({ [GUESSES]: { count: count + 1, at: now() } });
  });
  if (!(await pinMatches(pinHash, pin))) throw new CodedError('WRONG_PIN');
  await ledger.shelf.commit({ [GUESSES]: null });
}

export function settingsActions(shop: Workshop): Pick<ChatActions, 'setMarks' | 'setPictures'> {
  const change = (make: (settings: CarriedSettings) => Partial<CarriedSettings>) =>
    shop.ledger.change((edit) => {
      const before = edit.settings;
      // A lock may be on its way to this device, and must not be overwritten unseen.
      if (before.changedAt === 0 && shop.identity.notices.get().history === 'restoring') {
        throw new CodedError('UNAVAILABLE');
      }
      const settings = { ...before, ...make(before), changedAt: Math.max(shop.now(), before.changedAt + 1) };
      const extras = { pictures: pictureRuleAt(settings, Infinity) };
      edit.settings = settings;
      edit.enqueue({
        id: randomId(),
        peerId: shop.userId,
        purpose: 'settings',
        note: { type: 'settings', settings },
        extras,
      });
    });

  return {
    setMarks: ({ showTyping, readMarks }) =>
      change((before) => ({ showTyping: showTyping ?? before.showTyping, readMarks: readMarks ?? before.readMarks })),

    async setPictures(choice) {
      const { rule, pin, newPin } = parseInput(pictureChoice, choice);
      const { pinHash: lock } = shop.ledger.settings;
      if (lock) await checkPin(shop, lock, pin);
      const pinHash = newPin === undefined ? lock : newPin && (await hashPin(newPin));
      await change((before) => {
        const added = pictureRuleAt(before, Infinity) === rule ? [] : [{ rule, since: shop.now() }];
        const picturesChangedAt = Math.max(shop.now(), before.picturesChangedAt + 1);
        return {
          pinHash,
          picturesChangedAt,
          pictureRules: [...before.pictureRules, ...added].slice(-RULES_REMEMBERED),
        };
      });
    },
  };
}
