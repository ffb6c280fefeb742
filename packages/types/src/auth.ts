import { foldUsername } from '@kosher/rules/text';
import { z } from 'zod';
import { noReply, route, serverEvent } from './contract';
import { because, id, text, timestamp } from './fields';

export const usernameField = text(1, 64).refine(
  (typed) => /^[a-zא-ת0-9._-]{3,32}$/.test(foldUsername(typed)),
  because('BAD_USERNAME'),
);
export const newPasswordField = z.string().min(8, because('PASSWORD_TOO_SHORT')).max(256, because('TOO_LONG'));
export const passwordField = z.string().min(1, because('REQUIRED')).max(256, because('TOO_LONG'));

/** Browsers set this: their refresh token is then an HttpOnly cookie, and in no body. */
export const cookieChoice = { useCookie: z.boolean().optional() };

export const tokenGrant = z.object({ userId: id, accessToken: z.string(), refreshToken: z.string().optional() });
export type TokenGrant = z.infer<typeof tokenGrant>;

const heldRefreshToken = z.object({ refreshToken: z.string().max(200).optional(), ...cookieChoice });

export const authRoutes = {
  signUp: route({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account',
    access: 'anyone',
    rate: { points: 300, seconds: 3600 },
    status: 201,
    input: z.object({
      username: usernameField,
      password: newPasswordField,
      noticeVersion: text(1, 40),
      ageDeclared: z.boolean(because('AGE_NOT_DECLARED')).refine(Boolean, because('AGE_NOT_DECLARED')),
      ...cookieChoice,
    }),
    reply: tokenGrant,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'anyone',
    rate: { points: 600, seconds: 60 },
    input: z.object({ username: text(1, 64), password: passwordField, ...cookieChoice }),
    reply: tokenGrant,
  }),
  refresh: route({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair',
    access: 'anyone',
    input: heldRefreshToken,
    reply: tokenGrant,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session of a refresh token',
    access: 'anyone',
    input: heldRefreshToken,
    reply: noReply,
  }),
};

/** The first event on every connection, sent once the socket is in its rooms. */
export const connectionReady = serverEvent('connection:ready', z.object({ now: timestamp, resting: z.boolean() }));
