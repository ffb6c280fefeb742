import { CodedError } from '@kosher/types/errors';
import { and, eq, inArray, isNull, notInArray } from 'drizzle-orm';
import type { Context } from '../../context';
import type { PageRequest } from '../../db/paging';
import { liveRestrictions, lives, liveShares } from '../../db/schema/live';
import { users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import { matchesSearch } from '../../db/word-search';
import { notify } from '../notifications.service';
import { listPeople } from '../people.service';
import { friendIdsOf } from '../visibility';
import { readLive, restrictionOf } from './access';

/** Friends of both the sharer and the host, so that sharing never shows the host's own list. */
async function invitable(ctx: Context, sharerId: string, liveId: string) {
  const live = await readLive(ctx, sharerId, liveId);
  if (live.status === 'ended') throw new CodedError('LIVE_NOT_RUNNING');
  if ((await restrictionOf(ctx, liveId, sharerId)) === 'banned') throw new CodedError('LIVE_BANNED');
  if (await ctx.db.$count(lives, and(eq(lives.id, liveId), eq(lives.underReview, true)))) {
    throw new CodedError('LIVE_UNDER_REVIEW');
  }
  const banned = ctx.db
    .select({ id: liveRestrictions.userId })
    .from(liveRestrictions)
    .where(and(eq(liveRestrictions.liveId, liveId), eq(liveRestrictions.restriction, 'banned')));
  const condition = and(
    inArray(users.id, friendIdsOf(sharerId)),
    inArray(users.id, friendIdsOf(live.host.id)),
    notInArray(users.id, banned),
    isNull(users.deletedAt),
  );
  return { condition };
}

export async function listInvitees(
  ctx: Context,
  sharerId: string,
  liveId: string,
  q: string | undefined,
  page: PageRequest,
) {
  const { condition } = await invitable(ctx, sharerId, liveId);
  return listPeople(ctx, and(condition, q ? matchesSearch(users.nameWords, q) : undefined), page);
}

/** Sharing twice with one person rings once. */
export const share = (ctx: Context, senderId: string, liveId: string, userIds: string[]) =>
  transact(ctx, async (tx) => {
    const { condition } = await invitable(tx, senderId, liveId);
    const chosen = [...new Set(userIds)];
    if ((await tx.db.$count(users, and(inArray(users.id, chosen), condition))) < chosen.length) {
      throw new CodedError('LIVE_NOT_SHAREABLE');
    }
    const added = await tx.db
      .insert(liveShares)
      .values(chosen.map((recipientId) => ({ liveId, senderId, recipientId })))
      .onConflictDoNothing()
      .returning();
    const recipientIds = added.map(({ recipientId }) => recipientId);
    await notify(tx, recipientIds, { kind: 'liveShared', targetType: 'live', targetId: liveId, fromId: senderId });
  });
