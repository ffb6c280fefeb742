import { expect } from '@playwright/test';

export const callOn = (page) => page.getByRole('dialog', { name: /^(Voice|Video) call$/ });
export const key = (page, name, role = 'button') => callOn(page).getByRole(role, { name, exact: true });
export const dial = (page, name) => page.getByRole('button', { name, exact: true }).click();
export const bothSee = (pages, text) => Promise.all(pages.map((page) => expect(callOn(page).getByText(text, { exact: true })).toBeVisible()));
export const closeBoth = (pages) => Promise.all(pages.map((page) => key(page, 'Close').click()));

