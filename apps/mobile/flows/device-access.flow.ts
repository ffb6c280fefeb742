import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { makeFriends, makeStaff, newMember } from '@kosher/api/test/support/members';
import { peopleRoutes } from '@kosher/types/people';
import type { Page } from '@playwright/test';
import { accessFaults } from './support/access';
import { chatOn } from './support/chat';
import { DESKTOP, KEYPAD_PHONE } from './support/device';
import { publishItems } from './support/items';
import { expect, test } from './support/test';

const AREAS = join(import.meta.dirname, '../src/navigation/areas');
const TABS = ['', 'chats', 'coupons', 'torah', 'more'];

/** Every address that names no item, read from the areas so that a new screen is checked too. */
const paths = readdirSync(AREAS).flatMap(
  (file) => readFileSync(join(AREAS, file), 'utf8').match(/(?<=path: ')[^':]+(?=')/g) ?? [],
);

const SETUPS = {
  'a keypad phone in Hebrew at 200% text': { viewport: KEYPAD_PHONE, preferences: { language: 'he', textScale: 2 } },
  'a desktop in English and light colours': { viewport: DESKTOP, preferences: { theme: 'light' } },
} as const;

/** Opens a screen as the browser's Forward button does, which is far quicker than loading the site again. */
async function visit(page: Page, path: string) {
  await page.evaluate(async (address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, `/${path}`);
  await expect(page.getByRole('progressbar', { name: /^(Loading|בטעינה)$/ })).toHaveCount(0);
}

// A server of its own, since these tests publish to everyone.
test.use({ settings: { LOG_LEVEL: 'warn' } });

for (const [name, setup] of Object.entries(SETUPS)) {
  test(`every screen is accessible and fits on ${name}`, async ({ server, newDevice, newUser }) => {
    const welcome = await newDevice(setup);
    await welcome.getByRole('button', { name: /Create an account|פתיחת חשבון חדש/ }).click();
    await expect(welcome.getByRole('heading', { level: 3 }).first()).toBeVisible();
    expect.soft(await accessFaults(welcome), 'Welcome').toEqual([]);

    const business = {
      businessName: 'מכולת השכונה',
      category: 'מזון',
      website: 'https://example.org/a-long-address-of-a-shop',
    };
    const user = await newUser({ displayName: 'הרב ישראל מאיר הכהן מראדין', type: 'business', business }, setup);
    const asker = await newMember(server, {
      displayName: 'Menachem Mendel Rabinowitz-Teomim',
      type: 'business',
      business,
    });
    await asker.call(peopleRoutes.befriend, { id: user.id });
    const friend = await newUser({ displayName: 'מכולת לוי ובניו', type: 'business', business });
    await makeFriends(user, friend);
    const items = await publishItems(server, friend);
    await chatOn(friend.page).open(user.id);
    await chatOn(friend.page).say('המחיר 25 ₪ ב-SuperDeal!');
    await makeStaff(server, user.id);
    await user.page.reload();
    await expect(user.page.getByRole('tablist')).toBeVisible();

    const ofPeople = [
      `people/${asker.id}`,
      'friends?show=asksMe',
      `chat/${friend.id}`,
      `chat/${friend.id}/media`,
      `safety/${friend.id}`,
    ];
    for (const path of [...TABS, ...paths, ...items, ...ofPeople]) {
      await visit(user.page, path);
      expect.soft(await accessFaults(user.page), `/${path}`).toEqual([]);
    }
  });
}
