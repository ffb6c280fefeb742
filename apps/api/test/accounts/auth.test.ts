import { createClient, memoryTokenStore } from '@kosher/sdk/client';
import { authRoutes } from '@kosher/types/auth';
import { consentRoutes } from '@kosher/types/consents';
import { profileRoutes } from '@kosher/types/profile';
import { afterAll, describe, expect, test } from 'vitest';
import { NOTICE_VERSION } from '../../src/legal/notice';
import { DAY, HOUR } from '../../src/lib/clock';
import { endSessions } from '../../src/services/sessions.service';
import { newMember, PASSWORD, refusalOf } from '../support/members';
import { bootServer } from '../support/server';
import { until } from '../support/until';

const server = await bootServer();
afterAll(() => server.stop());

async function post(path, body, headers = {}) {
  const response = await fetch(`${server.url}/api/v1${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, headers: response.headers, body: await response.json().catch(() => null) };
}

const signUp = (username, extra = {}) =>
  post('/auth/signup', { username, password: PASSWORD, noticeVersion: NOTICE_VERSION, ageDeclared: true, ...extra });
const refresh = (refreshToken) => post('/auth/refresh', { refreshToken });

describe('sign-up', () => {
  test('gives tokens, and records the notice and the age declaration', async () => {
    const { status, body } = await signUp('first');
    expect(status).toBe(201);
    expect(Object.keys(body).sort()).toEqual(['accessToken', 'refreshToken', 'userId']);

    const { items } = await (await newMember(server)).call(consentRoutes.history, {});
    expect(items).toMatchObject(['age', 'notice'].map((kind) => ({ kind, granted: true, version: NOTICE_VERSION })));
  });

  test.each([
    [{ noticeVersion: 'old' }, /privacy notice/],
    [{ ageDeclared: false }, /18 or over/],
    [{ ageDeclared: undefined }, /18 or over/],
    [{ password: 'short' }, /at least 8/],
    [{ username: 'a/b' }, /3 to 32/],
  ])('refuses %o and names the cause', async (fault, cause) => {
    const { status, body } = await signUp('refused', fault);
    expect([status, body.message]).toEqual([400, expect.stringMatching(cause)]);
  });

  test('a username ignores case, spaces and niqqud', async () => {
    await signUp('Moshe.כהן');
    expect((await signUp(' moshe.כֹּהֵן ')).body.code).toBe('USERNAME_TAKEN');
    expect((await post('/auth/login', { username: 'MOSHE. כהן\u200f', password: PASSWORD })).status).toBe(200);
  });

  test('broken and oversized JSON get 400 and 413', async () => {
    expect((await post('/auth/signup', '{')).status).toBe(400);
    expect((await signUp('x'.repeat(200_000))).status).toBe(413);
  });
});

describe('sign-in', () => {
  test('a wrong password and an unknown name get the same answer', async () => {
    const { username } = await newMember(server);
    const wrong = await post('/auth/login', { username, password: 'wrong' });
    expect(wrong.status).toBe(401);
    expect((await post('/auth/login', { username: 'nobody', password: 'wrong' })).body).toEqual(wrong.body);
  });

  test('guessing at one account is cut off, and others at that address still sign in', async () => {
    const [target, neighbour] = [await newMember(server), await newMember(server)];
    for (let guess = 0; guess < 10; guess++) await post('/auth/login', { username: target.username, password: 'no' });
    const refused = await post('/auth/login', { username: target.username, password: PASSWORD });
    expect([refused.status, refused.headers.has('retry-after')]).toEqual([429, true]);
    expect((await post('/auth/login', { username: neighbour.username, password: PASSWORD })).status).toBe(200);
  });
});

describe('refresh tokens', () => {
  test('rotate, survive a lost reply, and end the session when an old one returns', async () => {
    const first = (await signUp('rotating')).body.refreshToken;
    const second = (await refresh(first)).body.refreshToken;
    expect(second).not.toBe(first);
    expect((await refresh(first)).body.refreshToken).toBe(second);

    const third = (await refresh(second)).body.refreshToken;
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(401);
  });

  test('a browser gets an HttpOnly cookie and no token in the body', async () => {
    const { body, headers } = await signUp('browser', { useCookie: true });
    expect(body.refreshToken).toBeUndefined();
    expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
    const cookie = headers.get('set-cookie').split(';')[0];
    expect((await post('/auth/refresh', { useCookie: true }, { cookie })).body.userId).toBe(body.userId);
  });

  test('signing out kills both tokens', async () => {
    const { accessToken, refreshToken } = (await signUp('leaving')).body;
    await post(authRoutes.signOut.path, { refreshToken });
    const me = await fetch(`${server.url}/api/v1/me`, { headers: { authorization: `Bearer ${accessToken}` } });
    expect([me.status, (await refresh(refreshToken)).status]).toEqual([401, 401]);
  });
});

describe('the client', () => {
  test('refreshes an expired token for REST and for the socket', async () => {
    const member = await newMember(server);
    await server.travel(26 * HOUR);
    expect((await member.connect()).link.get()).toBe('online');
    await server.travel(HOUR);
    expect((await member.call(profileRoutes.read, {})).id).toBe(member.id);
  });

  test('stays signed in while the server is down, and reconnects', async () => {
    const store = memoryTokenStore();
    const { username } = await newMember(server);
    const client = createClient(server.url, store);
    await client.auth.signIn({ username, password: PASSWORD });
    await server.halt();
    server.clock.advance(HOUR);
    expect(await refusalOf(client.api.call(profileRoutes.read, {}))).toBe('OFFLINE');
    client.realtime.start();

    await server.resume();
    await until(() => client.realtime.link.get() === 'online');
    expect(await store.load()).not.toBeNull();
  });

  test('signs out when the session is ended, or long idle', async () => {
    const [ended, idle] = [await newMember(server), await newMember(server)];
    await ended.connect();
    await endSessions(server.ctx, ended.id);
    await until(() => ended.client.auth.state.get().status === 'signedOut');
    expect(ended.client.auth.state.get().rejectedUserId).toBe(ended.id);

    server.clock.advance(181 * DAY);
    expect(await refusalOf(idle.call(profileRoutes.read, {}))).toBe('UNAUTHENTICATED');
    expect(idle.client.auth.state.get().status).toBe('signedOut');
  });
});
