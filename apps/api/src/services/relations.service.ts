import { CodedError } from '@kosher/types/errors';
import { relationChanged, type Relation } from '@kosher/types/people';
import { and, eq, inArray, isNull, ne, or } from 'drizzle-orm';
import type { Context } from '../context';
import { blocks, friendships } from '../db/schema/relations';
import { users } from '../db/schema/users';
import { transact } from '../db/transact';
import { userRoom } from '../lib/broadcaster';
import { notify, withdrawNotifications } from './notifications.service';
import { viewProfile } from './people.service';
import { pairParted } from './topics';
import { friendIdsOf, friendshipBetween } from './visibility';

export async function listFriendIds(ctx: Context, userId: string): Promise<string[]> {
  const friends = and(inArray(users.id, friendIdsOf(userId)), isNull(users.deletedAt));
  return (await ctx.db.select({ id: users.id }).from(users).where(friends)).map(({ id }) => id);
}

const tell = (ctx: Context, userId: string, aboutId: string) =>
  ctx.broadcaster.emit(userRoom(userId), relationChanged, { userId: aboutId });

/** Changes to one pair take turns, so that an acceptance cannot slip past a block. */
function changePair<Result>(ctx: Context, userId: string, otherId: string, change: (tx: Context) => Promise<Result>) {
  if (userId === otherId) throw new CodedError('NOT_YOURSELF');
  return transact(ctx, async (tx) => {
    const pair = inArray(users.id, [userId, otherId]);
    const found = await tx.db.select({ id: users.id }).from(users).where(pair).orderBy(users.id).for('no key update');
    if (found.length < 2) throw new CodedError('NOT_FOUND');
    tell(tx, userId, otherId);
    return change(tx);
  });
}

const withdrawRequest = (ctx: Context, fromId: string, userId: string) =>
  withdrawNotifications(ctx, { targetId: fromId, userId, kind: 'friendRequest' });

export const befriend = (ctx: Context, userId: string, otherId: string) =>
  changePair(ctx, userId, otherId, async (tx): Promise<{ relation: Relation }> => {
    const { relation } = await viewProfile(tx, userId, otherId);
    if (relation === 'blocked') throw new CodedError('FORBIDDEN');
    if (relation === 'friend' || relation === 'requested') return { relation };

    const accepted = relation === 'asksMe';
    await tx.db.delete(friendships).where(friendshipBetween(userId, otherId));
    await tx.db.insert(friendships).values({
      requesterId: accepted ? otherId : userId,
      addresseeId: accepted ? userId : otherId,
      status: accepted ? 'accepted' : 'pending',
      createdAt: tx.clock.now(),
    });
    await withdrawRequest(tx, otherId, userId);
    const kind = accepted ? 'friendAccepted' : 'friendRequest';
    await notify(tx, [otherId], { kind, targetType: 'user', targetId: userId, fromId: userId });
    tell(tx, otherId, userId);
    return { relation: accepted ? 'friend' : 'requested' };
  });

async function part(ctx: Context, userId: string, otherId: string, blocked: boolean) {
  // A refused request stays on record, so that asking again rings no bell.
  const theirRequest = and(eq(friendships.requesterId, otherId), eq(friendships.addresseeId, userId));
  await ctx.db
    .update(friendships)
    .set({ status: 'declined' })
    .where(and(theirRequest, eq(friendships.status, 'pending')));
  const ours = or(eq(friendships.requesterId, userId), ne(friendships.status, 'declined'));
  const ended = await ctx.db
    .delete(friendships)
    .where(and(friendshipBetween(userId, otherId), ours))
    .returning();
  await withdrawRequest(ctx, userId, otherId);
  await withdrawRequest(ctx, otherId, userId);
  if (ended.length > 0) tell(ctx, otherId, userId);
  if (blocked || ended[0]?.status === 'accepted') await pairParted.publish(ctx, { userId, otherId, blocked });
}

export const unfriend = (ctx: Context, userId: string, otherId: string) =>
  changePair(ctx, userId, otherId, (tx) => part(tx, userId, otherId, false));

export const block = (ctx: Context, blockerId: string, blockedId: string) =>
  changePair(ctx, blockerId, blockedId, async (tx) => {
    await tx.db.insert(blocks).values({ blockerId, blockedId, createdAt: tx.clock.now() }).onConflictDoNothing();
    await part(tx, blockerId, blockedId, true);
  });

export const unblock = (ctx: Context, blockerId: string, blockedId: string) =>
  changePair(ctx, blockerId, blockedId, async (tx) => {
    await tx.db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
  });
