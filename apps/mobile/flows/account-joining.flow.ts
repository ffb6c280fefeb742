import { newMember, PASSWORD } from '@kosher/api/test/support/members';
import { createClient, memoryTokenStore } from '@kosher/sdk/client';
import { consentRoutes } from '@kosher/types/consents';
import { profileRoutes } from '@kosher/types/profile';
import type { Locator } from '@playwright/test';
import { passGates, signIn } from './support/entering';
import { expect, test } from './support/test';

const leftOf = async (part: Locator) => (await part.boundingBox())?.x ?? NaN;

test('a grocer signs up in Hebrew on an English browser, and the next person finds nothing of theirs', async ({
  server,
  newDevice,
}) => {
  const next = await newMember(server, { displayName: 'Next Person' });
  const page = await newDevice({ preferences: null });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });

  await test.step('sign-up names each fault beside its field', async () => {
    await button('פתיחת חשבון חדש').click();
    await expect(page.getByRole('heading', { name: 'מי אחראי למידע' })).toBeVisible();
    await field('שם משתמש').fill(next.username);
    await field('סיסמה').fill('short');
    await button('הרשמה').click();
    await expect(page.getByRole('alert')).toHaveText([/8 תווים/, /יש להצהיר/]);

    await field('סיסמה').fill(PASSWORD);
    await page.getByRole('checkbox').press('Space');
    await button('הרשמה').click();
    await expect(page.getByRole('alert')).toHaveText('שם המשתמש הזה תפוס.');
    await field('שם משתמש').fill('מכולת.לוי');
    await button('הרשמה').click();
    await passGates(page, page.getByRole('heading', { name: 'הגדרת פרופיל' }));
  });

  await test.step('Profile setup takes every field, and Sabbath mode needs a city and a consent', async () => {
    await field('שם תצוגה').fill('יעקב לוי');
    await page.getByRole('radio', { name: 'עסקי' }).click();
    await field('שם העסק').fill('מכולת לוי');
    await field('תחום').fill('מזון');
    await field('טלפון (רשות)').fill('1-919-123456');
    await page.getByRole('switch', { name: 'שומר שבת' }).click();
    await expect(page.getByRole('alert')).toHaveText(/יש לבחור עיר/);
    await button(/^אזור/).click();
    await page.getByRole('searchbox').fill('בני');
    await page.getByRole('radio', { name: 'בני ברק' }).click();
    await page.getByRole('switch', { name: 'שומר שבת' }).click();

    const dialog = page.getByRole('dialog');
    expect(await leftOf(button('סגירה'))).toBeLessThan(await leftOf(dialog.getByRole('heading')));
    await button('אני מסכים').click();
    await page.getByRole('switch', { name: 'חשבון פרטי' }).click();
    await button('שמירה').click();
    await expect(page.getByRole('alert')).toHaveText(/מספר הטלפון אינו תקין/);
    await field('טלפון (רשות)').fill('03-5551234');
    await button('שמירה').click();
    await expect(page.getByRole('tablist')).toBeVisible();

    const { auth, api } = createClient(server.url, memoryTokenStore());
    await auth.signIn({ username: 'מכולת.לוי', password: PASSWORD });
    expect(await api.call(profileRoutes.read, {})).toMatchObject({
      displayName: 'יעקב לוי',
      cityId: 'bnei-brak',
      isPrivate: true,
      sabbathObserving: true,
      business: { businessName: 'מכולת לוי', category: 'מזון', phone: '+97235551234' },
    });
    const { items } = await api.call(consentRoutes.history, {});
    expect(items.map(({ kind }) => kind).sort()).toEqual(['age', 'notice', 'sabbath']);
  });

  await test.step('tabs and the back arrow are mirrored, until English is chosen', async () => {
    const more = page.getByRole('tab', { name: 'עוד' });
    expect(await leftOf(more)).toBeLessThan(await leftOf(page.getByRole('tab').first()));
    await more.click();
    await button('הגדרות').click();
    expect(await leftOf(button('חזרה'))).toBeGreaterThan(300);
    await page.getByRole('radio', { name: 'English' }).click();
    expect(await leftOf(button('Back'))).toBeLessThan(50);
  });

  await test.step('an unsaved edit is not lost without a question', async () => {
    await button('Edit profile').click();
    await field('Display name').fill('Yaakov Levi');
    await button('Back').click();
    await button('Cancel').click();
    await button('Save').click();
    await expect(button(/Yaakov Levi/)).toBeVisible();
  });

  await test.step('the next account signs in without a reload', async () => {
    await button('Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await signIn(page, next);
    await passGates(page);
    await page.getByRole('tab', { name: 'More' }).click();
    await expect(button(/Next Person/)).toBeVisible();
    const left = await page.evaluate(() => document.body.textContent + JSON.stringify(localStorage));
    expect(left).not.toMatch(/Yaakov|לוי|bnei-brak/);
  });
});
