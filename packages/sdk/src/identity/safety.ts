import { safetyNumber } from '@kosher/crypto/safety-number';
import { CodedError } from '@kosher/types/errors';
import type { Pin } from './directory';
import { isPassing, type Keyring } from './keyring';
import type { ContactSafety } from './types';

const numberFor = (ring: Keyring, userId: string, pin: Pin) =>
  safetyNumber(
    { userId: ring.options.userId, accountKey: ring.member().history.list.accountKey },
    { userId, accountKey: pin.history.list.accountKey },
  );

export async function safetyOf(ring: Keyring, userId: string): Promise<ContactSafety | null> {
  const pin = await ring.directory.refresh(userId).catch((error: unknown) => {
    if (!isPassing(error)) throw error;
    return ring.directory.peek(userId);
  });
  return pin && { userId, number: numberFor(ring, userId, pin), trust: pin.trust, changedAt: pin.changedAt };
}

export const setVerified = (ring: Keyring, userId: string, compared: string, verified: boolean) =>
  ring.directory.setTrust(userId, (pin) => {
    if (numberFor(ring, userId, pin) !== compared) throw new CodedError('DEVICE_LIST_MOVED');
    return verified ? 'verified' : 'unverified';
  });

export const acceptKeyChange = (ring: Keyring, userId: string) =>
  ring.directory.setTrust(userId, ({ trust }) => (trust === 'changed' ? 'unverified' : trust));
