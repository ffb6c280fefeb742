import { PASSWORD } from '@kosher/api/test/support/members';
import { pdfOfSize } from '@kosher/api/test/support/pdf';
import type { Locator } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { chatOn } from './support/chat';
import { KEYPAD_PHONE } from './support/device';
import { expect, test } from './support/test';

const MOST_STEPS = 60;

/** Moves the focus onto a control with Tab alone. */
async function reach(target: Locator) {
  await expect(target).toBeEnabled();
  for (let step = 0; step < MOST_STEPS; step++) {
    if (await target.evaluate((control) => control === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`The focus never came to ${String(target)}.`);
}

async function choose(target: Locator) {
  await reach(target);
  await expect(target).toHaveCSS('outline-style', 'solid');
  await target.page().keyboard.press('Enter');
}

async function write(target: Locator, text: string) {
  await reach(target);
  await target.page().keyboard.type(text);
}

test('with keys alone, a user signs up, sends a voice note, saves a file, answers a call and sends a heart', async ({
  newDevice,
  newUser,
}) => {
  const [son, page] = await Promise.all([
    newUser({ displayName: 'Nachum Keyboard' }),
    newDevice({ viewport: KEYPAD_PHONE }),
  ]);
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const sonsChat = chatOn(son.page);

  await test.step('signs up', async () => {
    await choose(button('Create an account'));
    await write(field('Username'), 'keypad.grandfather');
    await write(field('Password'), PASSWORD);
    await choose(page.getByRole('checkbox'));
    await choose(button('Sign up'));
    await choose(page.getByRole('checkbox', { name: /^I have saved the code/ }));
    await choose(button('Continue'));
    await write(field('Display name'), 'Zeide');
    await choose(button('Save'));
  });

  await test.step('makes a friend', async () => {
    await choose(page.getByRole('tab', { name: 'More' }));
    await choose(button('Find people'));
    await write(page.getByRole('searchbox'), son.username);
    await choose(button(/Nachum Keyboard/));
    await choose(button('Add friend'));
    await sonsChat.button('Notifications, 1 unread').click();
    await sonsChat.button(/^Friend request/).click();
    await sonsChat.button('Accept').click();
    await expect(page.getByText('Your friend')).toBeVisible();
    await sonsChat.button('Message').click();
  });

  await test.step('sends a voice note and saves a file', async () => {
    await choose(button('Message'));
    await choose(button(/^Record/));
    await expect(page.getByRole('timer')).toHaveText(/0:(0[1-9]|[1-5]\d)/);
    await choose(button('Send recording'));
    await expect(son.page.getByTestId('attachment-audio')).toBeVisible();

    const buffer = pdfOfSize(20_000);
    await sonsChat.attach({ name: 'times.pdf', mimeType: 'application/pdf', buffer });
    await sonsChat.button('Send').click();
    const [download] = await Promise.all([page.waitForEvent('download'), choose(button('Save times.pdf'))]);
    expect((await readFile(await download.path())).equals(buffer)).toBe(true);
  });

  await test.step('answers a call', async () => {
    await sonsChat.button('Voice call').click();
    await choose(button('Answer'));
    await expect(page.getByText('Connected', { exact: true })).toBeVisible();
    await choose(button('Hang up'));
    await choose(button('Close'));
  });

  await test.step('sends a heart', async () => {
    await son.page.goto('/go-live');
    await son.page.getByRole('textbox', { name: 'Title' }).fill('Lighting the menorah');
    await sonsChat.button('Start broadcast').click();
    for (let screen = 0; screen < 3; screen++) await choose(button('Back'));
    await choose(button(/^Notifications, /));
    await choose(button(/^Live started/));
    await choose(button('Send a wise heart'));
    await expect(son.page.getByRole('img', { name: '1 heart', exact: true })).toBeVisible();
  });
});
