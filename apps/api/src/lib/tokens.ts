import { createHmac, timingSafeEqual } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context';
import { fromNow, MINUTE } from './clock';
import { resource } from './resources';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;

const accessKeyOf = resource((ctx) =>
  crypto.subtle.importKey(
    'raw',
    new Uint8Array(ctx.secretFor('access tokens')),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  ),
);

export const makeAccessToken = async (ctx: Context, userId: string, sessionId: string) =>
  new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(fromNow(ctx.clock, ACCESS_TOKEN_LIFE))
    .sign(await accessKeyOf(ctx));

/** The session id in a sound, unexpired access token. */
export const readAccessToken = async (ctx: Context, token: string) =>
  jwtVerify<{ sid: string }>(token, await accessKeyOf(ctx), {
    algorithms: ['HS256'],
    currentDate: ctx.clock.now(),
  }).then(
    ({ payload }) => payload.sid,
    () => null,
  );

/** Derived, not stored: the database holds no token, and a lost reply can be given again. */
export function makeRefreshToken(ctx: Context, sessionId: string, generation: number): string {
  const claim = `${sessionId}.${generation}`;
  return `${claim}.${createHmac('sha256', ctx.secretFor('refresh tokens')).update(claim).digest('base64url')}`;
}

export function readRefreshToken(ctx: Context, token: string) {
  const [sessionId = '', counter] = token.split('.');
  const generation = Number(counter);
  const [given, expected] = [Buffer.from(token), Buffer.from(makeRefreshToken(ctx, sessionId, generation))];
  return given.length === expected.length && timingSafeEqual(given, expected) ? { sessionId, generation } : null;
}
