import { israeliDate } from '@kosher/rules/israeli-date';
import type { CouponCategory } from '@kosher/types/coupons';
import { CodedError } from '@kosher/types/errors';
import { and, eq, getTableColumns, gte, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { newestFirst, type PageRequest } from '../../db/paging';
import { coupons } from '../../db/schema/coupons';
import { businessProfiles, personColumns, users } from '../../db/schema/users';
import { matchesSearch } from '../../db/word-search';
import { withMedia } from '../moderation/attached-media';
import { authorIsShown } from '../posts/audience';

const MATCHES_PER_PLACE = 2;
const NEARBY_COUPONS = 600;

export const today = (ctx: Context) => israeliDate(ctx.clock.now());

/** The states that turn to `expired`. */
export const RUNNING = ['active', 'paused'] as const;

const { words: _words, ...couponColumns } = getTableColumns(coupons);
const businessName = sql<string>`coalesce(${businessProfiles.businessName}, ${users.displayName})`;

const isCurrent = (ctx: Context) => and(eq(coupons.state, 'active'), gte(coupons.expiresAt, today(ctx)));

const isListed = (ctx: Context, viewerId: string) =>
  and(isCurrent(ctx), isNotNull(businessProfiles.userId), authorIsShown(ctx, viewerId));

async function pageOfCoupons(ctx: Context, which: SQL | undefined, request: PageRequest) {
  const page = newestFirst(coupons, request);
  const { items, nextCursor } = page.cut(
    await ctx.db
      .select({ ...couponColumns, business: personColumns, businessName })
      .from(coupons)
      .innerJoin(users, eq(users.id, coupons.businessId))
      .leftJoin(businessProfiles, eq(businessProfiles.userId, coupons.businessId))
      .where(and(which, page.after))
      .orderBy(...page.order)
      .limit(page.take),
  );
  // The nightly job may not have run yet.
  const date = today(ctx);
  for (const item of items) {
    if (item.expiresAt < date && RUNNING.some((state) => state === item.state)) item.state = 'expired';
  }
  return { items: await withMedia(ctx, items), nextCursor };
}

export async function searchCoupons(
  ctx: Context,
  viewerId: string,
  { category, q, ...request }: PageRequest & { category?: CouponCategory; q?: string },
) {
  const wanted = and(category && eq(coupons.category, category), q ? matchesSearch(coupons.words, q) : undefined);
  const listAmong = (which?: SQL) => pageOfCoupons(ctx, and(which, isListed(ctx, viewerId)), request);
  if (!q) return listAmong(wanted);

  // Left to itself, the planner checks the business of every match. The newest few matches nearly always fill a page.
  const { after, order, take } = newestFirst(coupons, request);
  const most = take * MATCHES_PER_PLACE;
  const running = and(isCurrent(ctx), after);
  const matching = (by: SQL[], within?: SQL) =>
    ctx.db
      .select({ id: coupons.id })
      .from(coupons)
      .where(and(wanted, running, within))
      .orderBy(...by)
      .limit(most);
  // A common word is found among the next few coupons. For a rare one the planner would read them all in order, so
  // adding nothing to the time hides that index and leaves it the search index.
  const edge = ctx.db
    .select({ at: coupons.createdAt })
    .from(coupons)
    .where(running)
    .orderBy(...order)
    .offset(NEARBY_COUPONS)
    .limit(1);
  let newest = await matching(order, sql`${coupons.createdAt} >= ${edge}`);
  if (newest.length < most) newest = await matching([sql`${coupons.createdAt} + interval '0' desc`, ...order.slice(1)]);
  const page = await listAmong(
    inArray(
      coupons.id,
      newest.map(({ id }) => id),
    ),
  );
  return page.nextCursor === null && newest.length === most ? listAmong(wanted) : page;
}

export const listOwnCoupons = (ctx: Context, businessId: string, request: PageRequest) =>
  pageOfCoupons(ctx, eq(coupons.businessId, businessId), request);

export async function findCoupon(ctx: Context, viewerId: string, which: SQL) {
  const shown = or(eq(coupons.businessId, viewerId), isListed(ctx, viewerId));
  return (await pageOfCoupons(ctx, and(which, shown), { limit: 1 })).items[0];
}

export async function readCoupon(ctx: Context, viewerId: string, id: string) {
  const coupon = await findCoupon(ctx, viewerId, eq(coupons.id, id));
  if (!coupon) throw new CodedError('NOT_FOUND');
  return coupon;
}
