import { COUPON_CATEGORIES, COUPON_STATES } from '@kosher/types/coupons';
import { date, index, numeric, pgTable, text } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { searchWords } from '../word-search';
import { userRef } from './users';

const shekels = () => numeric({ precision: 9, scale: 2, mode: 'number' });

export const coupons = pgTable(
  'coupons',
  {
    id: primaryId(),
    businessId: userRef(),
    title: text().notNull(),
    description: text().notNull(),
    category: text({ enum: COUPON_CATEGORIES }).notNull(),
    priceOriginal: shekels(),
    priceDiscounted: shekels(),
    link: text(),
    phone: text(),
    mediaKeys: text().array().notNull(),
    words: searchWords().notNull(),
    expiresAt: date().notNull(),
    state: text({ enum: COUPON_STATES }).notNull(),
    /** When it first became active. */
    announcedAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.state, table.createdAt, table.id),
    index().on(table.businessId, table.createdAt, table.id),
    index().using('gin', table.words),
    index().using('gin', table.mediaKeys),
  ],
);
