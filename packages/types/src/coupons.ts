import { readPrice } from '@kosher/rules/price';
import { z } from 'zod';
import { linkField, phoneField } from './contact-fields';
import { noReply, route } from './contract';
import type { ErrorCode } from './errors';
import { because, byId, id, pageOf, paging, text, timestamp } from './fields';
import { attachedMedia, mediaKeysField } from './published';
import { person } from './users';

export const COUPON_CATEGORIES = ['product', 'foodBasket', 'donation'] as const;
export type CouponCategory = (typeof COUPON_CATEGORIES)[number];
export const COUPON_STATES = ['draft', 'pending', 'active', 'paused', 'expired', 'removed'] as const;
export const COUPON_MEDIA = { max: 8, kinds: ['image', 'video'] } as const;

export const coupon = z.object({
  id,
  businessId: id,
  business: person,
  businessName: z.string(),
  title: z.string(),
  description: z.string(),
  category: z.enum(COUPON_CATEGORIES),
  priceOriginal: z.number().nullable(),
  priceDiscounted: z.number().nullable(),
  link: z.string().nullable(),
  phone: z.string().nullable(),
  ...attachedMedia,
  /** The last day on which it holds, in Israel. */
  expiresAt: z.iso.date(),
  state: z.enum(COUPON_STATES),
  createdAt: timestamp,
});
export type Coupon = z.infer<typeof coupon>;

const priceField = z
  .union([z.number(), text(0, 30)], because('BAD_PRICE'))
  .nullish()
  .transform((typed, check) => {
    if (typed == null || typed === '') return null;
    const price = readPrice(String(typed));
    if (price === null) check.addIssue({ code: 'custom', message: 'BAD_PRICE' });
    return price;
  });

/** A rule across fields, shown beside the first. It is checked whenever they are sound, whatever else is wrong. */
const across = (code: ErrorCode, ...fields: [string, ...string[]]) => ({
  ...because(code),
  path: [fields[0]],
  when: ({ issues }: z.core.ParsePayload) =>
    issues.every(({ path }) => path?.length && !fields.includes(String(path[0]))),
});

const couponFields = z
  .object({
    title: text(2, 80),
    description: text(0, 2_000).default(''),
    category: z.enum(COUPON_CATEGORIES, because('REQUIRED')),
    priceOriginal: priceField,
    priceDiscounted: priceField,
    link: linkField,
    phone: phoneField,
    mediaKeys: mediaKeysField(COUPON_MEDIA.max),
    expiresAt: z.iso.date(because('BAD_DATE')),
    /** What the business asks for. A coupon that needs review comes back `pending`. */
    state: z.enum(['draft', 'active']).default('active'),
  })
  .refine(
    ({ priceOriginal, priceDiscounted }) =>
      priceOriginal === null || priceDiscounted === null || priceDiscounted < priceOriginal,
    across('DISCOUNT_NOT_LOWER', 'priceDiscounted', 'priceOriginal'),
  )
  .refine(({ link, phone }) => link !== null || phone !== null, across('LINK_OR_PHONE_REQUIRED', 'phone', 'link'));
export type TypedCoupon = z.input<typeof couponFields>;
export type CouponFields = z.output<typeof couponFields>;

/** Every rule of a coupon, for the editor and the server alike. `today` is the date in Israel. */
export const couponFieldsOn = (today: string) =>
  couponFields.refine(({ expiresAt }) => expiresAt >= today, across('EXPIRY_PAST', 'expiresAt'));

const WRITE_RATE = { points: 120, seconds: 3600 };

export const couponRoutes = {
  list: route({
    method: 'GET',
    path: '/coupons',
    summary: 'Active coupons, newest first, by category and words',
    access: 'member',
    input: z.object({ category: z.enum(COUPON_CATEGORIES).optional(), q: text(0, 100).optional(), ...paging }),
    reply: pageOf(coupon),
  }),
  mine: route({
    method: 'GET',
    path: '/coupons/mine',
    summary: "The caller's coupons, in every state",
    access: 'member',
    input: z.object(paging),
    reply: pageOf(coupon),
  }),
  read: route({
    method: 'GET',
    path: '/coupons/:id',
    summary: 'One coupon',
    access: 'unblocked',
    input: byId,
    reply: coupon,
  }),
  create: route({
    method: 'POST',
    path: '/coupons',
    summary: 'Publish a coupon or save a draft, as a business',
    access: 'member',
    status: 201,
    rate: WRITE_RATE,
    input: couponFields,
    reply: coupon,
  }),
  edit: route({
    method: 'PUT',
    path: '/coupons/:id',
    summary: 'Replace a coupon, which is then reviewed again',
    access: 'owner',
    rate: WRITE_RATE,
    input: couponFields.safeExtend({ id }),
    reply: coupon,
  }),
  setPaused: route({
    method: 'PUT',
    path: '/coupons/:id/paused',
    summary: 'Pause or resume a coupon',
    access: 'owner',
    input: byId.extend({ paused: z.boolean() }),
    reply: coupon,
  }),
  delete: route({
    method: 'DELETE',
    path: '/coupons/:id',
    summary: 'Delete a coupon',
    access: 'owner',
    whileSuspended: true,
    input: byId,
    reply: noReply,
  }),
};
