import { expect, type Page } from '@playwright/test';

export const shownCode = (page: Page) => page.getByRole('group', { name: /^(Recovery code|קוד שחזור)$/ });

export const connectButton = (page: Page) => page.getByRole('button', { name: /^(Connect this device|חיבור המכשיר)$/ });

export const putOffButton = (page: Page) =>
  page.getByRole('button', { name: /^(Continue without chats|המשך בלי צ׳אטים)/ });

/** Notes the recovery code that is shown, and goes on. */
export async function takeCode(page: Page) {
  const code = await shownCode(page).innerText();
  await page.getByRole('checkbox', { name: /^(I have saved the code|שמרתי את הקוד)/ }).click();
  await page.getByRole('button', { name: /^(Continue|המשך)$/ }).click();
  await expect(shownCode(page)).toBeHidden();
  return code.replace(/\s+/g, ' ');
}

/** For a browser that has signed in to an account which already has a device. */
export async function connectWithCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: /^(Recovery code|קוד שחזור)$/ }).fill(code);
  await connectButton(page).click();
  await expect(page.getByRole('tablist')).toBeVisible();
}
