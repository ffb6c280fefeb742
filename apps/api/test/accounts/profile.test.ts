import { consentRoutes } from '@kosher/types/consents';
import { peopleRoutes } from '@kosher/types/people';
import { profileRoutes } from '@kosher/types/profile';
import { afterAll, expect, test } from 'vitest';
import { newBusiness, newMember, refusalOf } from '../support/members';
import { bootServer } from '../support/server';

const server = await bootServer();
afterAll(() => server.stop());

test('Sabbath mode needs a city and its own consent, and stops when that is withdrawn', async () => {
  const { call } = await newMember(server, { cityId: null });
  const observe = (change = {}) => refusalOf(call(profileRoutes.update, { sabbathObserving: true, ...change }));
  expect(await observe()).toBe('CITY_REQUIRED');
  expect(await observe({ cityId: 'safed' })).toBe('CONSENT_REQUIRED');
  await call(consentRoutes.set, { kind: 'sabbath', granted: true });
  expect(await observe({ cityId: 'safed' })).toBe('allowed');

  await call(consentRoutes.set, { kind: 'sabbath', granted: false });
  expect((await call(profileRoutes.read, {})).sabbathObserving).toBe(false);
});

test('a business needs its details, which are read as people type them', async () => {
  const { call } = await newMember(server);
  expect(await refusalOf(call(profileRoutes.update, { type: 'business' }))).toBe('BUSINESS_DETAILS_REQUIRED');
  const business = { businessName: ' מאפייה ', category: 'מזון', phone: '(02) 623-4567', website: 'Example.co.il/a' };
  expect((await call(profileRoutes.update, { type: 'business', business })).business).toEqual({
    businessName: 'מאפייה',
    category: 'מזון',
    phone: '+97226234567',
    website: 'https://example.co.il/a',
  });
});

test('nobody sets their own role, and a bad field is named', async () => {
  const { call } = await newMember(server);
  expect((await call(profileRoutes.update, { role: 'moderator' })).role).toBe('user');
  await expect(call(profileRoutes.update, { displayName: 'א', cityId: 'paris' })).rejects.toMatchObject({
    details: { fields: { displayName: 'TOO_SHORT', cityId: 'UNKNOWN_CITY' } },
  });
});

test("another account's profile holds neither city nor observance", async () => {
  const [viewer, observer] = [await newMember(server), await newBusiness(server, { sabbathObserving: true })];
  const { data } = await viewer.client.api.send({ url: peopleRoutes.profile.path.replace(':id', observer.id) });
  expect(data.id).toBe(observer.id);
  expect(JSON.stringify(data)).not.toMatch(/city|jerusalem|sabbath|password/i);
});
