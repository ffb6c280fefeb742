// SQL conditions that every area's queries share. Each takes ids as values or as columns.
import { and, eq, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { blocks, friendships } from '../db/schema/relations';
import { users } from '../db/schema/users';
import { restingCityIds } from '../policies/sabbath';

type UserId = string | SQLWrapper;

export const blockedBy = (blocker: UserId, blocked: UserId): SQL<boolean> =>
  sql`exists (select from ${blocks} where ${eq(blocks.blockerId, blocker)} and ${eq(blocks.blockedId, blocked)})`;

export const noBlockBetween = (a: UserId, b: UserId): SQL<boolean> =>
  sql`(not ${blockedBy(a, b)} and not ${blockedBy(b, a)})`;

export const friendshipBetween = (a: UserId, b: UserId) =>
  or(
    and(eq(friendships.requesterId, a), eq(friendships.addresseeId, b)),
    and(eq(friendships.requesterId, b), eq(friendships.addresseeId, a)),
  );

/** A block ends a friendship, so friends are never blocked. */
export const areFriends = (a: UserId, b: UserId): SQL<boolean> =>
  sql`exists (select from ${friendships} where ${friendshipBetween(a, b)} and ${friendships.status} = 'accepted')`;

/** A subquery of ids, for `inArray`. */
export const friendIdsOf = (userId: UserId): SQL =>
  sql`(select ${friendships.addresseeId} from ${friendships} where ${eq(friendships.requesterId, userId)} and ${friendships.status} = 'accepted'
    union all select ${friendships.requesterId} from ${friendships} where ${eq(friendships.addresseeId, userId)} and ${friendships.status} = 'accepted')`;

/** The joined `users` row is inside its Sabbath window. */
export function userIsResting(ctx: Context): SQL<boolean> {
  const inWindow = (rabbeinuTam: boolean) => inArray(users.cityId, restingCityIds(ctx.clock.now(), rabbeinuTam));
  return sql`(${users.sabbathObserving} and case when ${users.rabbeinuTam} then ${inWindow(true)} else ${inWindow(false)} end)`;
}
