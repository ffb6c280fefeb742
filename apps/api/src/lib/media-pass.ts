import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from '../context';
import { MINUTE } from './clock';

export const PASS_STEP = 5 * MINUTE;

function passFor(ctx: Context, key: string, sessionId: string, expiresAt: number): string {
  const claim = `${sessionId}.${expiresAt}`;
  return `${claim}.${createHmac('sha256', ctx.secretFor('media links')).update(`${key}.${claim}`).digest('base64url')}`;
}

/** It lasts five to ten minutes, and stays the same for five, so that a picture's URL can be cached. */
export function makePass(ctx: Context, key: string, sessionId: string) {
  const expiresAt = (Math.floor(ctx.clock.now().getTime() / PASS_STEP) + 2) * PASS_STEP;
  return { pass: passFor(ctx, key, sessionId, expiresAt), expiresAt: new Date(expiresAt) };
}

/** The session that a sound, unexpired pass was made for. */
export function readPass(ctx: Context, key: string, pass: string): string | null {
  const [sessionId = '', expiresAt] = pass.split('.');
  const [given, expected] = [Buffer.from(pass), Buffer.from(passFor(ctx, key, sessionId, Number(expiresAt)))];
  const sound = given.length === expected.length && timingSafeEqual(given, expected);
  return sound && Number(expiresAt) > ctx.clock.now().getTime() ? sessionId : null;
}
