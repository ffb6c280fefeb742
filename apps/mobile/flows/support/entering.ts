import type { Member } from '@kosher/api/test/support/members';
import { expect, type Page } from '@playwright/test';

export type User = Member & { page: Page } & Awaited<ReturnType<typeof passGates>>;

export async function signIn(page: Page, { username, password }: { username: string; password: string }) {
  await page.getByLabel(/^(Username|שם משתמש)$/).fill(username);
  await page.getByLabel(/^(Password|סיסמה)$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|כניסה)$/ }).click();
}

/** Goes through whatever stands between an account's first sign-in and Home, or another `arrival`. */
export async function passGates(page: Page, arrival = page.getByRole('tablist')) {
  await expect(arrival).toBeVisible();
  return {};
}
