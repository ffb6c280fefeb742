import { randomUUID } from 'node:crypto';
import type { Standing } from '@kosher/types/chat';
import { CodedError } from '@kosher/types/errors';
import { and, eq, gt, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { cutPage, readCursor, type PageRequest } from '../../db/paging';
import { conversations, messages, pictureRules } from '../../db/schema/chat';
import { personColumns, users } from '../../db/schema/users';
import { areFriends, blockedBy } from '../visibility';
import { erasedFor, hasMember, inConversation, undeliveredBefore } from './members';

const { firstId, secondId } = conversations;

const pairOf = (a: string, b: string) => (a <= b ? { firstId: a, secondId: b } : { firstId: b, secondId: a });

export async function startConversation(ctx: Context, a: string, b: string): Promise<string> {
  const pair = pairOf(a, b);
  const id = randomUUID();
  const [row] = await ctx.db
    .insert(conversations)
    .values({ id, ...pair })
    .onConflictDoUpdate({ target: [firstId, secondId], set: pair })
    .returning({ id: conversations.id });
  return row?.id ?? id;
}

function selectStandings(ctx: Context, userId: string, which: SQL | undefined) {
  const isFirst = sql`coalesce(${firstId} = ${userId}, false)`;
  const delivered = and(inConversation, eq(messages.fromFirst, isFirst), eq(messages.status, 'delivered'));
  const deliveredSeq = sql<number>`coalesce((select max(${messages.seq}) from ${messages} where ${delivered}), 0)`;
  const undelivered = undeliveredBefore('conversations.id', 'mark.from_first', 'mark.seq');
  return ctx.db
    .select({
      id: conversations.id,
      peer: personColumns,
      friends: areFriends(userId, users.id),
      blocked: blockedBy(userId, users.id),
      accepted: sql<boolean>`case when ${isFirst} then ${conversations.firstAccepted} else ${conversations.secondAccepted} end`,
      pictures: sql<Standing['pictures']>`coalesce(${pictureRules.rule}, 'friends')`,
      deliveredSeq,
      undelivered: sql<
        number[]
      >`(select ${sql.raw(undelivered)} from (select ${isFirst} as from_first, ${deliveredSeq} as seq) mark)`,
      couponId: conversations.couponId,
    })
    .from(conversations)
    .leftJoin(users, eq(users.id, sql`case when ${isFirst} then ${secondId} else ${firstId} end`))
    .leftJoin(pictureRules, eq(pictureRules.userId, users.id))
    .where(and(hasMember(userId), gt(conversations.lastSeq, 0), which));
}

const pictureRuleOf = async (ctx: Context, userId: string) =>
  (await ctx.db.select().from(pictureRules).where(eq(pictureRules.userId, userId)))[0]?.rule ?? 'friends';

export async function listConversations(ctx: Context, userId: string, { cursor, limit }: PageRequest) {
  const after = cursor ? gt(conversations.id, readCursor(z.uuid(), cursor)) : undefined;
  const rows = await selectStandings(ctx, userId, after)
    .orderBy(conversations.id)
    .limit(limit + 1);
  return { ...cutPage(rows, limit, (row) => row.id), ownPictures: await pictureRuleOf(ctx, userId) };
}

/** A chat that was begun goes on looking the same to someone who is then blocked. */
export async function readStanding(ctx: Context, userId: string, peerId: string): Promise<Standing> {
  const [begun] = await selectStandings(ctx, userId, eq(users.id, peerId));
  if (begun) return begun;
  const [row] = await ctx.db
    .select({ peer: personColumns, friends: areFriends(userId, peerId), blocked: blockedBy(userId, peerId) })
    .from(users)
    .where(and(eq(users.id, peerId), isNull(users.deletedAt), sql`not ${blockedBy(peerId, userId)}`));
  if (!row) throw new CodedError('NOT_FOUND');
  const pictures = await pictureRuleOf(ctx, peerId);
  return { ...row, id: null, accepted: false, pictures, deliveredSeq: 0, undelivered: [], couponId: null };
}

/** An archive or a vault page may be older than a deletion, so a device asks this after reading either. */
export async function listGone(ctx: Context, userId: string, conversationId: string) {
  const which = and(eq(conversations.id, conversationId), hasMember(userId));
  if ((await ctx.db.$count(conversations, which)) === 0) throw new CodedError('NOT_FOUND');
  const gone = or(eq(messages.status, 'removed'), erasedFor(userId), lte(messages.expiresAt, ctx.clock.now()));
  const rows = await ctx.db
    .select({ seq: messages.seq })
    .from(messages)
    .innerJoin(conversations, inConversation)
    .where(and(which, eq(messages.purpose, 'message'), gone));
  return { seqs: rows.map(({ seq }) => seq) };
}
