import { randomBytes } from 'node:crypto';
import { createClient, memoryTokenStore } from '@kosher/sdk/client';
import { consentRoutes } from '@kosher/types/consents';
import { peopleRoutes } from '@kosher/types/people';
import { profileRoutes } from '@kosher/types/profile';
import { eq } from 'drizzle-orm';
import { sessions } from '../../src/db/schema/sessions';
import { NOTICE_VERSION } from '../../src/legal/notice';
import { setRole } from '../../src/services/roles.service';
import type { TestServer } from './server';
import { until } from './until';

export const PASSWORD = 'a long enough password';

/** A signed-up account with a profile, on the sdk that the app uses. `profile` is the input of PATCH /me. */
export async function newMember(server: { url: string }, profile: Record<string, unknown> = {}) {
  // These letters spell no word, so the filter never flags a name by chance.
  const username = `user${[...randomBytes(12)].map((byte) => 'qzvwjh'[byte % 6]).join('')}`;
  const client = createClient(server.url, memoryTokenStore());
  await client.auth.signUp({ username, password: PASSWORD, noticeVersion: NOTICE_VERSION, ageDeclared: true });
  if (profile.sabbathObserving) await client.api.call(consentRoutes.set, { kind: 'sabbath', granted: true });
  const { id } = await client.api.call(profileRoutes.update, {
    displayName: username,
    cityId: 'jerusalem',
    ...profile,
  });

  return {
    id,
    username,
    password: PASSWORD,
    client,
    call: client.api.call,
    token: () => client.auth.withToken(async (token) => token),
    async connect() {
      client.realtime.start();
      await until(() => client.realtime.link.get() !== 'offline');
      return client.realtime;
    },
    /** A list that fills with every such event from now on. */
    collect(event: Parameters<typeof client.realtime.on>[0]) {
      const received: unknown[] = [];
      client.realtime.on(event, (payload) => received.push(payload));
      return received;
    },
  };
}

export type Member = Awaited<ReturnType<typeof newMember>>;

export const newBusiness = (server: { url: string }, profile = {}) =>
  newMember(server, { type: 'business', business: { businessName: 'מכולת השכונה', category: 'מזון' }, ...profile });

export async function makeFriends(a: Member, b: Member) {
  await a.call(peopleRoutes.befriend, { id: b.id });
  await b.call(peopleRoutes.befriend, { id: a.id });
}

/** Makes an account a moderator whose present sessions have passed the second factor. */
export async function makeStaff(server: TestServer, userId: string) {
  await server.ctx.db
    .update(sessions)
    .set({ staffVerifiedUntil: new Date('2100-01-01') })
    .where(eq(sessions.userId, userId));
  await setRole(server.ctx, userId, 'moderator');
}

export async function newModerator(server: TestServer, profile = {}) {
  const member = await newMember(server, profile);
  await makeStaff(server, member.id);
  return member;
}

/** The error code that a call is refused with, or 'allowed'. */
export const refusalOf = (call: Promise<unknown>) =>
  call.then(
    () => 'allowed',
    (error) => error.code ?? Promise.reject(error),
  );
