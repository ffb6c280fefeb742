import { foldUsername } from '@kosher/rules/text';
import { CodedError } from '@kosher/types/errors';
import type { Relation } from '@kosher/types/people';
import { and, eq, inArray, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Context } from '../context';
import { cutPage, readCursor, type PageRequest } from '../db/paging';
import { friendships } from '../db/schema/relations';
import { businessProfiles, personColumns, users } from '../db/schema/users';
import { matchesSearch } from '../db/word-search';
import { blockedBy, friendIdsOf, friendshipBetween, noBlockBetween } from './visibility';

const nameKey = z.tuple([z.string().refine((name) => !name.includes('\0')), z.uuid()]);

export async function listPeople(ctx: Context, which: SQL | undefined, { cursor, limit }: PageRequest) {
  const key = cursor ? readCursor(nameKey, cursor) : undefined;
  const rows = await ctx.db
    .select(personColumns)
    .from(users)
    .where(
      and(
        which,
        isNull(users.deletedAt),
        key && sql`(${users.displayName}, ${users.id}) > (${key[0]}, ${key[1]}::uuid)`,
      ),
    )
    .orderBy(users.displayName, users.id)
    .limit(limit + 1);
  return cutPage(rows, limit, (row) => [row.displayName, row.id]);
}

/** The owner of an exact username comes first, whether or not they can be found by name. */
export async function searchPeople(ctx: Context, viewerId: string, { q, ...page }: PageRequest & { q: string }) {
  const subject = foldUsername(q.replace(/^@/, ''));
  const visible = and(ne(users.id, viewerId), noBlockBetween(viewerId, users.id));
  const findable = or(eq(users.discoverable, true), inArray(users.id, friendIdsOf(viewerId)));
  const byName = and(visible, findable, ne(users.authSubject, subject), matchesSearch(users.nameWords, q));
  const named = await listPeople(ctx, byName, page);
  if (page.cursor) return named;
  const exact = await listPeople(ctx, and(visible, eq(users.authSubject, subject)), page);
  return { ...named, items: [...exact.items, ...named.items] };
}

export function listRelated(
  ctx: Context,
  viewerId: string,
  relation: Exclude<Relation, 'self' | 'none'>,
  page: PageRequest,
) {
  const { requesterId, addresseeId, status } = friendships;
  const idsWhere = (column: PgColumn, condition: SQL | undefined) =>
    inArray(users.id, ctx.db.select({ id: column }).from(friendships).where(condition));
  const conditions = {
    friend: inArray(users.id, friendIdsOf(viewerId)),
    asksMe: idsWhere(requesterId, and(eq(addresseeId, viewerId), eq(status, 'pending'))),
    requested: idsWhere(addresseeId, and(eq(requesterId, viewerId), ne(status, 'accepted'))),
    blocked: blockedBy(viewerId, users.id),
  };
  return listPeople(ctx, conditions[relation], page);
}

/** Whoever asked is not told of a refusal: to them it still waits. */
function relationFrom(viewerId: string, friendship: typeof friendships.$inferSelect | null): Relation {
  if (!friendship) return 'none';
  if (friendship.status === 'accepted') return 'friend';
  if (friendship.requesterId === viewerId) return 'requested';
  return friendship.status === 'pending' ? 'asksMe' : 'none';
}

/** To someone whom they have blocked, a person looks like one who does not exist. */
export async function viewProfile(ctx: Context, viewerId: string, userId: string) {
  const [row] = await ctx.db
    .select({ user: users, business: businessProfiles, friendship: friendships, blocked: blockedBy(viewerId, userId) })
    .from(users)
    .leftJoin(businessProfiles, eq(businessProfiles.userId, users.id))
    .leftJoin(friendships, friendshipBetween(viewerId, userId))
    .where(and(eq(users.id, userId), isNull(users.deletedAt), sql`not ${blockedBy(userId, viewerId)}`));
  if (!row) throw new CodedError('NOT_FOUND');
  const relation: Relation =
    viewerId === userId ? 'self' : row.blocked ? 'blocked' : relationFrom(viewerId, row.friendship);
  const { id, username, displayName, avatarKey, type, isPrivate, friendsOnly } = row.user;
  return {
    ...{ id, username, displayName, avatarKey, type, isPrivate },
    business: row.business,
    relation,
    locked: isPrivate && relation !== 'self' && relation !== 'friend',
    acceptsContact: relation === 'friend' || (!friendsOnly && relation !== 'self' && relation !== 'blocked'),
  };
}
