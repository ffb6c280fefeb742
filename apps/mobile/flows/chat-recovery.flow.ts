import { readFile } from 'node:fs/promises';
import { newChatter, stopChatters } from '@kosher/api/test/support/chatters';
import { makeFriends, newMember } from '@kosher/api/test/support/members';
import { keyRoutes } from '@kosher/types/keys';
import { chatOn } from './support/chat';
import { signIn } from './support/entering';
import { connectButton, connectWithCode, shownCode, takeCode } from './support/keys';
import { expect, test } from './support/test';

test.afterEach(stopChatters);

const PDF = Buffer.from('%PDF-1.4\n1 0 obj <<>> endobj\ntrailer <<>>\n%%EOF\n');

test('what was sent while signed out everywhere opens on a clean browser, with the sender offline', async ({
  server,
  newDevice,
}) => {
  const [sender, member, page] = await Promise.all([newChatter(server), newMember(server), newDevice()]);
  await makeFriends(sender, member);
  const { button, confirm } = chatOn(page);

  await signIn(page, member);
  await button('Continue').click();
  await expect(page.getByText('Save the code, then tick this box.')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), button('Save').click()]);
  await page.reload();
  const code = await takeCode(page);
  expect(await readFile(await download.path(), 'utf8')).toContain(code);

  await page.goto('/settings');
  await button('Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('you will need your recovery code');
  await confirm(/Sign out/, 'Sign out');
  await expect(button('I forgot my password')).toBeVisible();

  await sender.say(member, 'שלום, מצורף השיעור');
  const file = await sender.queueFile(member, PDF, { kind: 'file', type: 'application/pdf', name: 'שיעור.pdf' });
  await sender.settled(member, file);
  await sender.stop();

  const clean = chatOn(await newDevice());
  await signIn(clean.page, member);
  await clean.page.getByRole('textbox', { name: 'Recovery code' }).fill(sender.recoveryCode);
  await connectButton(clean.page).click();
  await expect(clean.page.getByRole('alert')).toHaveText('This is not the account’s current recovery code.');
  await connectWithCode(clean.page, code);
  await clean.tab.click();
  await clean.button(new RegExp(sender.username)).click();
  await expect(clean.bubble('שלום, מצורף השיעור')).toBeVisible();
  expect(await clean.save(clean.bubble('שיעור.pdf'))).toEqual({ name: 'שיעור.pdf', bytes: PDF });
});

test('a browser that lost its storage key makes no new identity, and a password reset brings the chats back', async ({
  server,
  newUser,
}) => {
  const [user, friend] = await Promise.all([newUser(), newChatter(server)]);
  await makeFriends(user, friend);
  const { page } = user;
  const chat = chatOn(page);
  await friend.say(user, 'Kept safe');
  await chat.open(friend.id);
  await expect(chat.bubble('Kept safe')).toBeVisible();

  await page.goto('/health');
  await page.evaluate(async (name) => {
    const settled = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await settled(indexedDB.open(name));
    const transaction = database.transaction('secrets', 'readwrite');
    transaction.objectStore('secrets').clear();
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    database.close();
  }, `account/${user.id}`);
  await page.goto('/');
  await expect(page.getByText(/secure storage is not answering/)).toBeVisible();
  expect((await user.call(keyRoutes.status, {})).listVersion).toBe(1);
  await chat.button('Sign in again').click();
  await chat.confirm(/Sign out/, 'Sign out');

  await chat.button('I forgot my password').click();
  await page.getByRole('textbox', { name: 'Username' }).fill(user.username);
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(user.recoveryCode);
  await page.getByLabel('New password').fill('a brand new password');
  await chat.button('Reset and sign in').click();
  await chat.tab.click();
  await expect(chat.button(/Kept safe/)).toBeVisible();

  await page.goto('/password');
  await page.getByLabel('Current password').fill('a brand new password');
  await page.getByLabel('New password').fill('a third password');
  await chat.button('Change password').click();
  await expect(page.getByText('Your password was changed')).toBeVisible();

  await page.goto('/recovery-code');
  await page.getByLabel('Password', { exact: true }).fill('a third password');
  await chat.button('Make a new code').click();
  await expect(shownCode(page)).toBeVisible();
  expect(await takeCode(page)).not.toBe(user.recoveryCode);
  await page.getByRole('switch', { name: /Keep a locked backup/ }).click();
  await chat.confirm(/Delete the backup/, 'Turn off and delete');
  await expect(page.getByRole('switch', { name: /Keep a locked backup/ })).not.toBeChecked();
});
