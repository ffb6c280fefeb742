import { createHmac } from 'node:crypto';
import type { IceServer } from '@kosher/types/calls';
import type { Config } from '../config';

const CREDENTIAL_SECONDS = 3_600;

/** Credentials for coturn's `use-auth-secret`. They name the call, so the relay's log names no account. */
export function iceServersFor({ TURN_URL, TURN_SECRET }: Config, callId: string, now: Date): IceServer[] {
  if (!TURN_URL || !TURN_SECRET) return [];
  const username = `${Math.floor(now.getTime() / 1_000) + CREDENTIAL_SECONDS}:${callId}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return [{ urls: TURN_URL.split(',').map((url) => url.trim()), username, credential }];
}
