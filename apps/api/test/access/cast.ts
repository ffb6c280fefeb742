import { peopleRoutes } from '@kosher/types/people';
import { setRole } from '../../src/services/roles.service';
import { withMessenger } from '../support/chatters';
import { makeFriends, newBusiness, newMember, newModerator } from '../support/members';
import type { TestServer } from '../support/server';

export const ROLES = ['stranger', 'blocked', 'friend', 'owner', 'moderator', 'unverified'] as const;
export type Role = (typeof ROLES)[number];

/**
 * Each role is named for how it stands to `owner`. `unverified` is a moderator who has given only a password.
 * `partner` is the second party of the owner's chats and calls, and has no column of its own.
 */
export async function newCast(server: TestServer) {
  const plain = async () => withMessenger(await newMember(server));
  const unverified = await newMember(server);
  await setRole(server.ctx, unverified.id, 'moderator');
  const cast = {
    owner: await withMessenger(await newBusiness(server)),
    partner: await plain(),
    friend: await plain(),
    stranger: await plain(),
    blocked: await plain(),
    moderator: await withMessenger(await newModerator(server)),
    unverified: await withMessenger(unverified),
  };
  for (const other of [cast.partner, cast.friend, cast.blocked]) await makeFriends(cast.owner, other);
  await cast.owner.call(peopleRoutes.block, { id: cast.blocked.id });
  return cast;
}

export type Cast = Awaited<ReturnType<typeof newCast>>;
export type Player = Cast[Role];
