import type { Page } from '@playwright/test';
import { chatOn } from './support/chat';
import { passGates, signIn } from './support/entering';
import { expect, test } from './support/test';

/** A headless page is never hidden by itself. */
const setVisibility = (page: Page, value: DocumentVisibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('a PIN covers the app on opening and on leaving, slows guessing, and goes with signing out', async ({
  newUser,
}) => {
  const user = await newUser();
  const { page } = user;
  const { button, confirm } = chatOn(page);
  const locked = page.getByRole('heading', { name: 'The app is locked' });
  const pin = page.getByLabel('PIN', { exact: true }).filter({ visible: true });
  async function guess(digits: string) {
    await pin.fill(digits);
    await pin.press('Enter');
  }

  await page.goto('/settings');
  await button('App lock').click();
  await page.getByLabel('New PIN').fill('4821');
  await page.getByLabel('Repeat the PIN').fill('4822');
  await button('Turn the lock on').click();
  await expect(page.getByRole('alert')).toHaveText('The two PINs differ.');
  await page.getByLabel('Repeat the PIN').fill('4821');
  await button('Turn the lock on').click();
  await page.getByRole('radio', { name: 'At once' }).click();
  await expect(page.getByRole('radio', { name: 'At once' })).toBeChecked();

  await button('Back').click();
  await button('Change password').click();
  const halfTyped = page.getByRole('textbox', { name: 'Current password' });
  await halfTyped.fill('half a pass');
  await setVisibility(page, 'hidden');
  await expect(locked).toBeVisible();
  await expect(halfTyped).toBeHidden();
  await setVisibility(page, 'visible');
  await guess('4821');
  await expect(halfTyped).toHaveValue('half a pass');

  await page.reload();
  for (const wrong of ['1111', '2222', '3333', '4444', '5555']) {
    await guess(wrong);
    await expect(page.getByRole('alert')).toHaveText('The PIN is wrong.');
  }
  await page.reload();
  await guess('4821');
  await expect(page.getByRole('alert')).toContainText('Too many attempts');

  await button('Forgot the PIN? Sign out').click();
  await confirm(/Sign out/, 'Sign out');
  await signIn(page, user);
  await passGates(page);
  await expect(locked).toBeHidden();
});
