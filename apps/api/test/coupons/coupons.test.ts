import { consentRoutes } from '@kosher/types/consents';
import { couponRoutes } from '@kosher/types/coupons';
import { moderationRoutes } from '@kosher/types/moderation';
import { notificationRoutes } from '@kosher/types/notifications';
import { peopleRoutes } from '@kosher/types/people';
import { profileRoutes } from '@kosher/types/profile';
import { afterAll, expect, test } from 'vitest';
import { coupons } from '../../src/db/schema/coupons';
import { AFTER_SABBATH, SABBATH } from '../support/clock';
import { makeFriends, newBusiness, newMember, newModerator, refusalOf } from '../support/members';
import { couponInput, decideOn, mayFetch, uploadPicture } from '../support/publishing';
import { bootServer } from '../support/server';

const server = await bootServer();
afterAll(() => server.stop());
const [moderator, shop, buyer] = [await newModerator(server), await newBusiness(server), await newMember(server)];

const create = (change = {}, by = shop) => by.call(couponRoutes.create, couponInput(server, change));
const listed = async (query = {}) =>
  (await buyer.call(couponRoutes.list, { limit: 100, ...query })).items.map(({ id }) => id);

test.each([
  [{ priceOriginal: 100, priceDiscounted: 120 }, { priceDiscounted: 'DISCOUNT_NOT_LOWER' }],
  [{ priceOriginal: '100', priceDiscounted: '100.00' }, { priceDiscounted: 'DISCOUNT_NOT_LOWER' }],
  [
    { priceOriginal: -5, priceDiscounted: 1.005 },
    { priceOriginal: 'BAD_PRICE', priceDiscounted: 'BAD_PRICE' },
  ],
  [{ link: '', phone: ' ' }, { phone: 'LINK_OR_PHONE_REQUIRED' }],
  [{ link: 'javascript:alert(1)', phone: undefined }, { link: 'BAD_LINK' }],
  [{ phone: '1-919-123456' }, { phone: 'BAD_PHONE' }],
  [{ expiresAt: '2027-11-08' }, { expiresAt: 'EXPIRY_PAST' }],
  [{ expiresAt: '2028-02-30' }, { expiresAt: 'BAD_DATE' }],
  [{ mediaKeys: Array.from({ length: 9 }, () => crypto.randomUUID()) }, { mediaKeys: 'TOO_MANY_ATTACHMENTS' }],
  [
    { title: undefined, phone: null, priceOriginal: 1, priceDiscounted: 2 },
    { title: 'REQUIRED', phone: 'LINK_OR_PHONE_REQUIRED', priceDiscounted: 'DISCOUNT_NOT_LOWER' },
  ],
])('a bad coupon is refused, naming each cause: %#', async (change, fields) => {
  expect(await create(change).catch((error) => error.details)).toEqual({ fields });
});

test('only a business creates a coupon, and only its owner changes it', async () => {
  expect(await refusalOf(create({}, buyer))).toBe('BUSINESS_ONLY');
  const [{ id }, rival] = [await create(), await newBusiness(server)];
  const attempts = [
    rival.call(couponRoutes.edit, { id, ...couponInput(server) }),
    rival.call(couponRoutes.setPaused, { id, paused: true }),
    rival.call(couponRoutes.delete, { id }),
  ];
  expect(await Promise.all(attempts.map(refusalOf))).toEqual(Array(3).fill('NOT_FOUND'));
});

test('prices, links and phones are read as people type them', async () => {
  const typed = {
    priceOriginal: '1,234,567.89 ₪',
    priceDiscounted: '19,9 ש"ח',
    link: 'Example.co.il/Sale',
    phone: '1234*',
  };
  expect(await create(typed)).toMatchObject({
    ...{ priceOriginal: 1234567.89, priceDiscounted: 19.9, link: 'https://example.co.il/Sale', phone: '*1234' },
    ...{ state: 'active', businessId: shop.id, businessName: 'מכולת השכונה' },
  });
  expect(await create({ category: 'donation' })).toMatchObject({ priceOriginal: null, phone: '+97226234567' });
});

test('search ignores niqqud and prefixes, within a category', async () => {
  const { id } = await create({ title: 'מבצע על הַחַלּוֹת', description: 'ועוגות שמרים', category: 'product' });
  for (const q of ['חלות', 'עוגות מכולת', 'שמר']) expect(await listed({ q })).toEqual([id]);
  expect(await listed({ q: 'חלות', category: 'donation' })).toEqual([]);
  expect(await listed({ q: "'&|!" })).toEqual([]);
});

test("search follows a business's new name", async () => {
  const bakery = await newBusiness(server);
  const rename = (businessName: string) =>
    bakery.call(profileRoutes.update, { business: { businessName, category: 'מזון' } });
  await rename('מאפיית הגליל');
  const { id } = await create({}, bakery);
  await rename('מאפיית הכרמל');
  expect([await listed({ q: 'גליל' }), await listed({ q: 'כרמל' })]).toEqual([[], [id]]);
});

test('search reaches past any number of newer coupons that are hidden from the reader', async () => {
  const [{ id }, blocked] = [await create({ title: 'אתרוג מהודר' }), await newBusiness(server)];
  for (let count = 0; count < 5; count++) await create({ title: 'אתרוג' }, blocked);
  await buyer.call(peopleRoutes.block, { id: blocked.id });
  expect(await listed({ q: 'אתרוג', limit: 1 })).toEqual([id]);
});

test('a draft, a paused coupon and an edit under review are not listed', async () => {
  const { id } = await create({ state: 'draft' });
  const edit = async (change = {}) =>
    (await shop.call(couponRoutes.edit, { id, ...couponInput(server, change) })).state;
  const pause = (paused: boolean) => refusalOf(shop.call(couponRoutes.setPaused, { id, paused }));
  expect(await refusalOf(buyer.call(couponRoutes.read, { id }))).toBe('NOT_FOUND');
  expect(await pause(false)).toBe('COUPON_NOT_RUNNING');
  expect(await edit()).toBe('active');
  await pause(true);
  expect(await listed()).not.toContain(id);
  await pause(false);
  expect(await listed()).toContain(id);

  const key = await uploadPicture(shop);
  expect(await edit({ mediaKeys: [key] })).toBe('pending');
  expect([await pause(false), await mayFetch(buyer, key)]).toEqual(['COUPON_NOT_RUNNING', false]);
  await decideOn(moderator, id);
  expect(await mayFetch(buyer, key)).toBe(true);

  expect(await edit({ link: 'online-casino.example' })).toBe('pending');
  expect(await mayFetch(shop, key)).toBe(false);
  await decideOn(moderator, id, 'remove');
  expect(await refusalOf(edit())).toBe('COUPON_REMOVED');
});

test('editing does not bring back a coupon that reports have hidden, but lets it be reported afresh', async () => {
  const { id } = await create();
  const edit = (change: object) => shop.call(couponRoutes.edit, { id, ...couponInput(server, change) });
  const report = { targetType: 'coupon' as const, targetId: id, reason: 'הונאה' };
  for (const { call } of [buyer, moderator, await newMember(server)]) await call(moderationRoutes.report, report);
  await edit({ state: 'draft' });
  expect((await edit({ title: 'כותרת אחרת' })).state).toBe('pending');
  await decideOn(moderator, id);
  expect(await refusalOf(buyer.call(moderationRoutes.report, report))).toBe('allowed');
});

test("a new coupon rings once for the business's friends who consent, until they withdraw", async () => {
  const [willing, silent] = [await newMember(server), await newMember(server)];
  for (const friend of [willing, silent]) await makeFriends(friend, shop);
  for (const { call } of [willing, buyer]) await call(consentRoutes.set, { kind: 'promotions', granted: true });
  const { id } = await create({ mediaKeys: [await uploadPicture(shop)] });
  const promoted = async ({ call } = willing) =>
    (await call(notificationRoutes.list, {})).items
      .filter(({ kind }) => kind === 'promotion')
      .map((item) => item.targetId);
  expect(await promoted()).toEqual([]);

  await decideOn(moderator, id);
  await shop.call(couponRoutes.edit, { id, ...couponInput(server) });
  await willing.call(consentRoutes.set, { kind: 'promotions', granted: false });
  await create();
  expect(await Promise.all([willing, silent, buyer].map(promoted))).toEqual([[id], [], []]);
});

test('a coupon ends at midnight in Israel, before the nightly job has run', async () => {
  const { id } = await create({ expiresAt: '2027-11-09' });
  const stored = async () => (await server.ctx.db.select().from(coupons)).find((row) => row.id === id)?.state;
  await server.travel('2027-11-09T21:30:00Z');
  expect(await listed()).toContain(id);
  server.clock.set('2027-11-09T22:00:00Z');
  expect(await listed()).not.toContain(id);
  expect([(await shop.call(couponRoutes.read, { id })).state, await stored()]).toEqual(['expired', 'active']);
  await server.runDueWork();
  expect(await stored()).toBe('expired');
});

test("an observer's coupons rest with them", async () => {
  const { id } = await create({ expiresAt: '2027-12-01' }, await newBusiness(server, { sabbathObserving: true }));
  await server.travel(SABBATH);
  expect(await listed()).not.toContain(id);
  await server.travel(AFTER_SABBATH);
  expect(await listed()).toContain(id);
});
