import { COUPON_MEDIA, couponFieldsOn, type CouponFields } from '@kosher/types/coupons';
import { CodedError, parseInput } from '@kosher/types/errors';
import { and, eq, inArray, lt } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { coupons } from '../../db/schema/coupons';
import { transact } from '../../db/transact';
import { searchWordsOf } from '../../db/word-search';
import type { Actor } from '../gate.service';
import { claimMedia, releaseMedia, type MediaHolder } from '../media/claims.service';
import { carries, keysHeldIn } from '../moderation/attached-media';
import { lockTarget, requeue, screenForPublishing, withdrawFromReview } from '../moderation/review.service';
import type { Evidence, Reviewable } from '../moderation/reviewable';
import { withdrawNotifications } from '../notifications.service';
import { readAccount } from '../profile.service';
import { announceOnce } from './promotions.service';
import { findCoupon, readCoupon, RUNNING, today } from './listing.service';

function evidenceOf(authorId: string, coupon: Omit<CouponFields, 'state'>): Evidence {
  const prices = [coupon.priceOriginal, coupon.priceDiscounted].flatMap((price) => (price === null ? [] : `₪${price}`));
  const lines = [coupon.title, coupon.description, prices.join(' / '), coupon.link, coupon.phone];
  return { authorId, text: lines.filter(Boolean).join('\n'), mediaKeys: coupon.mediaKeys };
}

const wordsOf = ({ title, description }: Pick<CouponFields, 'title' | 'description'>, businessName = '') =>
  searchWordsOf(title, description, businessName);

export async function onBusinessRenamed(tx: Context, renamed: { userId: string; businessName: string }) {
  const { id, title, description, businessId } = coupons;
  const own = await tx.db
    .select({ id, title, description })
    .from(coupons)
    .where(eq(businessId, renamed.userId))
    .for('no key update');
  for (const coupon of own) {
    await tx.db
      .update(coupons)
      .set({ words: wordsOf(coupon, renamed.businessName) })
      .where(eq(id, coupon.id));
  }
}

/** Checks and screens a new or edited coupon, and gives its columns. A draft is screened when it is published. */
async function screen(ctx: Context, { userId, type }: Actor, id: string, input: CouponFields) {
  if (type !== 'business') throw new CodedError('BUSINESS_ONLY');
  const fields = parseInput(couponFieldsOn(today(ctx)), input);
  await claimMedia(ctx, { ownerId: userId, scope: 'public', keys: fields.mediaKeys, kinds: COUPON_MEDIA.kinds });
  const { business } = await readAccount(ctx, userId);
  const columns = { ...fields, words: wordsOf(fields, business?.businessName) };

  const item = { targetType: 'coupon' as const, targetId: id, ...evidenceOf(userId, fields) };
  if (fields.state === 'draft') await requeue(ctx, item, false);
  else if ((await screenForPublishing(ctx, item)) === 'pending') return { ...columns, state: 'pending' as const };
  return columns;
}

export const createCoupon = (ctx: Context, actor: Actor, fields: CouponFields) =>
  transact(ctx, async (tx) => {
    const id = newId();
    const columns = await screen(tx, actor, id, fields);
    await tx.db.insert(coupons).values({ ...columns, id, businessId: actor.userId, createdAt: tx.clock.now() });
    await announceOnce(tx, id);
    return readCoupon(tx, actor.userId, id);
  });

async function lockOwn(ctx: Context, businessId: string, id: string) {
  await lockTarget(ctx, id);
  const coupon = await readCoupon(ctx, businessId, id);
  if (coupon.businessId !== businessId) throw new CodedError('NOT_FOUND');
  return coupon;
}

export const editCoupon = (ctx: Context, actor: Actor, id: string, fields: CouponFields) =>
  transact(ctx, async (tx) => {
    const before = await lockOwn(tx, actor.userId, id);
    if (before.state === 'removed') throw new CodedError('COUPON_REMOVED');
    await tx.db
      .update(coupons)
      .set(await screen(tx, actor, id, fields))
      .where(eq(coupons.id, id));
    await releaseMedia(tx, before.mediaKeys);
    await announceOnce(tx, id);
    return readCoupon(tx, actor.userId, id);
  });

type State = typeof coupons.$inferSelect.state;

const move = (ctx: Context, id: string, from: State, to: State) =>
  ctx.db
    .update(coupons)
    .set({ state: to })
    .where(and(eq(coupons.id, id), eq(coupons.state, from)));

export const setPaused = (ctx: Context, businessId: string, id: string, paused: boolean) =>
  transact(ctx, async (tx) => {
    const { state } = await lockOwn(tx, businessId, id);
    if (state !== 'active' && state !== 'paused') throw new CodedError('COUPON_NOT_RUNNING');
    await move(tx, id, state, paused ? 'paused' : 'active');
    return readCoupon(tx, businessId, id);
  });

export const deleteCoupon = (ctx: Context, businessId: string, id: string) =>
  transact(ctx, async (tx) => {
    const { mediaKeys } = await lockOwn(tx, businessId, id);
    await withdrawFromReview(tx, id);
    await tx.db.delete(coupons).where(eq(coupons.id, id));
    await withdrawNotifications(tx, { targetId: id });
    await releaseMedia(tx, mediaKeys);
  });

export const expireCoupons = (ctx: Context) =>
  ctx.db
    .update(coupons)
    .set({ state: 'expired' })
    .where(and(inArray(coupons.state, RUNNING), lt(coupons.expiresAt, today(ctx))));

export const couponReview: Reviewable = {
  async find(ctx, id, viewerId) {
    const coupon = await findCoupon(ctx, viewerId, eq(coupons.id, id));
    return coupon ? evidenceOf(coupon.businessId, coupon) : null;
  },
  hide: (ctx, { targetId }) => move(ctx, targetId, 'active', 'pending'),
  async approve(ctx, { targetId }) {
    await move(ctx, targetId, 'pending', 'active');
    await announceOnce(ctx, targetId);
  },
  async remove(ctx, { targetId }) {
    await ctx.db.update(coupons).set({ state: 'removed', mediaKeys: [] }).where(eq(coupons.id, targetId));
    await withdrawNotifications(ctx, { targetId });
  },
};

export const couponMedia: MediaHolder = {
  held: keysHeldIn(coupons),
  mayRead: async (ctx, viewer, key) => (await findCoupon(ctx, viewer.userId, carries(coupons, key))) !== undefined,
};
