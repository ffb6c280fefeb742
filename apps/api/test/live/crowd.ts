import { randomUUID } from 'node:crypto';
import { createClient } from '@kosher/sdk/client';
import type { Context } from '../../src/context';
import { friendships } from '../../src/db/schema/relations';
import { users } from '../../src/db/schema/users';
import { NOTICE_VERSION } from '../../src/legal/notice';
import { startSession } from '../../src/services/sessions.service';

/** Many friends of one host, written straight to the database, since signing up hashes a password each time. */
export async function seedFriends(ctx: Context, hostId: string, count: number) {
  const createdAt = ctx.clock.now();
  const people = Array.from({ length: count }, (_, at) => {
    const id = randomUUID();
    const names = { authSubject: id, username: id, displayName: `Viewer ${at}` };
    return { id, ...names, passwordHash: '', profileComplete: true, noticeVersion: NOTICE_VERSION, createdAt };
  });
  await ctx.db.insert(users).values(people);
  await ctx.db
    .insert(friendships)
    .values(people.map(({ id }) => ({ requesterId: hostId, addresseeId: id, status: 'accepted' as const, createdAt })));
  const grants = [];
  for (const { id } of people) grants.push(await startSession(ctx, id));
  return grants;
}

export type Grant = Awaited<ReturnType<typeof startSession>>;

export async function clientFor(url: string, grant: Grant) {
  const client = createClient(url, { useCookie: false, load: async () => ({ version: 1, ...grant }), save: async () => undefined });
  await client.auth.restore();
  return client;
}
