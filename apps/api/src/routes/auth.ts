import { authRoutes, type TokenGrant } from '@kosher/types/auth';
import { API_PREFIX } from '@kosher/types/contract';
import { parse as parseCookies } from 'cookie';
import type { CookieOptions } from 'express';
import { signIn, signUp } from '../services/auth.service';
import { rotateSession, SESSION_IDLE_LIFE, signOut } from '../services/sessions.service';
import { endpoint, type Call } from './endpoint';

const COOKIE = 'refresh';

interface Held {
  refreshToken?: string;
  useCookie?: boolean;
}

const cookieOptions = ({ ctx }: Call<'anyone'>): CookieOptions => ({
  httpOnly: true,
  sameSite: 'strict',
  secure: ctx.config.PUBLIC_URL?.startsWith('https:'),
  path: `${API_PREFIX}/auth`,
});

/** Moves the refresh token from the reply into a cookie, where the client asks for that. */
export function handOver(call: Call<'anyone'>, { useCookie }: Held, grant: TokenGrant): TokenGrant {
  if (!useCookie) return grant;
  call.response.cookie(COOKIE, grant.refreshToken, { ...cookieOptions(call), maxAge: SESSION_IDLE_LIFE });
  return { ...grant, refreshToken: undefined };
}

const heldToken = ({ request }: Call<'anyone'>, held: Held) =>
  held.useCookie ? parseCookies(request.headers.cookie ?? '')[COOKIE] : held.refreshToken;

export const authEndpoints = [
  endpoint(authRoutes.signUp, async (call, input) => handOver(call, input, await signUp(call.ctx, input))),
  endpoint(authRoutes.signIn, async (call, input) =>
    handOver(call, input, await signIn(call.ctx, input, call.request.ip ?? '')),
  ),
  endpoint(authRoutes.refresh, async (call, input) =>
    handOver(call, input, await rotateSession(call.ctx, heldToken(call, input))),
  ),
  endpoint(authRoutes.signOut, async (call, input) => {
    await signOut(call.ctx, heldToken(call, input));
    call.response.clearCookie(COOKIE, cookieOptions(call));
  }),
];
