import { CodedError } from '@kosher/types/errors';
import { and, eq, getTableColumns, isNull, lt } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { newestFirst, type PageRequest } from '../../db/paging';
import { correctionRequests as requests } from '../../db/schema/privacy';
import { personColumns, users } from '../../db/schema/users';
import { DAY, fromNow } from '../../lib/clock';
import { notify, withdrawNotifications } from '../notifications.service';
import { listModeratorIds } from '../roles.service';

const DAYS_TO_ANSWER = 30;

const ring = (ctx: Context, userIds: string[], targetId: string) =>
  notify(ctx, userIds, { kind: 'privacy', targetType: 'request', targetId });

export async function askCorrection(ctx: Context, userId: string, text: string) {
  const request = {
    id: newId(),
    userId,
    text,
    dueAt: fromNow(ctx.clock, DAYS_TO_ANSWER * DAY),
    createdAt: ctx.clock.now(),
  };
  await ctx.db.insert(requests).values(request);
  await ring(ctx, await listModeratorIds(ctx), request.id);
  return { ...request, state: 'open' as const, answer: null };
}

/** One account's requests, or for staff everyone's open ones. */
export async function listCorrections(ctx: Context, userId: string | null, request: PageRequest) {
  const page = newestFirst(requests, request);
  const rows = await ctx.db
    .select({ ...getTableColumns(requests), from: personColumns })
    .from(requests)
    .innerJoin(users, eq(users.id, requests.userId))
    .where(and(userId ? eq(requests.userId, userId) : eq(requests.state, 'open'), isNull(users.deletedAt), page.after))
    .orderBy(...page.order)
    .limit(page.take);
  return page.cut(rows);
}

export async function answerCorrection(
  ctx: Context,
  { id, ...outcome }: { id: string; state: 'corrected' | 'refused'; answer: string },
) {
  const [request] = await ctx.db
    .update(requests)
    .set(outcome)
    .where(and(eq(requests.id, id), eq(requests.state, 'open')))
    .returning();
  if (!request) throw new CodedError('NOT_FOUND');
  await withdrawNotifications(ctx, { targetId: id });
  await ring(ctx, [request.userId], id);
  return request;
}

export const overdueCorrections = (ctx: Context) =>
  ctx.db
    .select({ id: requests.id })
    .from(requests)
    .where(and(eq(requests.state, 'open'), lt(requests.dueAt, ctx.clock.now())));

/** Each run puts an overdue request back on top of the moderators' bells. */
export async function alertOverdueCorrections(ctx: Context): Promise<void> {
  for (const { id } of await overdueCorrections(ctx)) {
    ctx.logger.warn({ requestId: id }, 'A correction request is past its legal deadline');
    await withdrawNotifications(ctx, { targetId: id });
    await ring(ctx, await listModeratorIds(ctx), id);
  }
}
