import { mutableKind, notificationArrived, type BellItem, type NotificationKind } from '@kosher/types/notifications';
import { and, eq, inArray, isNull, lte, ne, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { newId } from '../db/columns';
import { newestFirst, type PageRequest } from '../db/paging';
import { notifications } from '../db/schema/notifications';
import { observanceColumns, personColumns, users } from '../db/schema/users';
import { userRoom } from '../lib/broadcaster';
import { observanceOf, restingUntil } from '../policies/sabbath';
import { noBlockBetween } from './visibility';

type Notice = Pick<BellItem, 'kind' | 'targetType' | 'targetId'> & { fromId?: string };

// Keeps one insert under PostgreSQL's limit on parameters.
const RECIPIENTS_AT_ONCE = 2_000;
const MOST_COUNTED = 100;

/** Rings the bell of each user, unless they caused it, muted its kind, or have a block with whoever caused it. */
export async function notify(ctx: Context, userIds: string[], notice: Notice): Promise<void> {
  const { fromId } = notice;
  const createdAt = ctx.clock.now();
  const [from = null] = fromId ? await ctx.db.select(personColumns).from(users).where(eq(users.id, fromId)) : [];
  const wanted = and(
    isNull(users.deletedAt),
    sql`${notice.kind} <> all(${users.mutedKinds})`,
    fromId ? and(ne(users.id, fromId), noBlockBetween(fromId, users.id)) : undefined,
  );

  for (let start = 0; start < userIds.length; start += RECIPIENTS_AT_ONCE) {
    const recipients = await ctx.db
      .select({ userId: users.id, ...observanceColumns })
      .from(users)
      .where(and(inArray(users.id, userIds.slice(start, start + RECIPIENTS_AT_ONCE)), wanted));
    const rows = recipients.map((user) => ({
      ...notice,
      id: newId(),
      userId: user.userId,
      read: false,
      deliverAfter: restingUntil(observanceOf(user), createdAt),
      createdAt,
    }));
    if (rows.length > 0) await ctx.db.insert(notifications).values(rows);
    for (const row of rows) {
      if (!row.deliverAfter) ctx.broadcaster.emit(userRoom(row.userId), notificationArrived, { ...row, from });
    }
  }
}

/** Takes back bell items whose target has gone. */
export async function withdrawNotifications(
  ctx: Context,
  { targetId, userId, fromId, kind }: { targetId: string; userId?: string; fromId?: string; kind?: NotificationKind },
): Promise<void> {
  await ctx.db
    .delete(notifications)
    .where(
      and(
        eq(notifications.targetId, targetId),
        userId ? eq(notifications.userId, userId) : undefined,
        fromId ? eq(notifications.fromId, fromId) : undefined,
        kind && eq(notifications.kind, kind),
      ),
    );
}

function bellOf(ctx: Context, userId: string, condition: ReturnType<typeof and>) {
  const { id, kind, targetType, targetId, read, createdAt, deliverAfter, fromId } = notifications;
  const due = or(isNull(deliverAfter), lte(deliverAfter, ctx.clock.now()));
  return ctx.db
    .select({ id, kind, targetType, targetId, read, createdAt, from: personColumns })
    .from(notifications)
    .leftJoin(users, eq(users.id, fromId))
    .where(
      and(eq(notifications.userId, userId), due, isNull(users.deletedAt), noBlockBetween(userId, fromId), condition),
    );
}

export async function listNotifications(ctx: Context, userId: string, request: PageRequest) {
  const page = newestFirst(notifications, request);
  return page.cut(
    await bellOf(ctx, userId, page.after)
      .orderBy(...page.order)
      .limit(page.take),
  );
}

export const countUnread = async (ctx: Context, userId: string) => ({
  count: (await bellOf(ctx, userId, eq(notifications.read, false)).limit(MOST_COUNTED)).length,
});

export async function markRead(ctx: Context, userId: string, id?: string) {
  const which = id ? eq(notifications.id, id) : eq(notifications.read, false);
  await ctx.db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.userId, userId), which));
}

export async function readPreferences(ctx: Context, userId: string) {
  const [user] = await ctx.db.select({ muted: users.mutedKinds }).from(users).where(eq(users.id, userId));
  return { muted: mutableKind.options.filter((kind) => user?.muted.includes(kind)) };
}

export async function setPreferences(ctx: Context, userId: string, muted: NotificationKind[]) {
  await ctx.db.update(users).set({ mutedKinds: muted }).where(eq(users.id, userId));
  return readPreferences(ctx, userId);
}
