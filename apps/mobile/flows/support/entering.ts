import type { Member } from '@kosher/api/test/support/members';
import { expect, type Page } from '@playwright/test';
import { connectButton, putOffButton, shownCode, takeCode } from './keys';

export type User = Member & { page: Page } & Awaited<ReturnType<typeof passGates>>;

export async function signIn(page: Page, { username, password }: { username: string; password: string }) {
  await page.getByLabel(/^(Username|שם משתמש)$/).fill(username);
  await page.getByLabel(/^(Password|סיסמה)$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|כניסה)$/ }).click();
}

/**
 * Goes through whatever stands between sign-in and Home, or another `arrival`.
 * An account's second browser goes on without chats: `connectWithCode` gives it those.
 */
export async function passGates(page: Page, arrival = page.getByRole('tablist')) {
  await expect(arrival.or(shownCode(page)).or(connectButton(page))).toBeVisible();
  const recoveryCode = (await shownCode(page).isVisible()) ? await takeCode(page) : '';
  if (await connectButton(page).isVisible()) await putOffButton(page).click();
  await expect(arrival).toBeVisible();
  return { recoveryCode };
}
