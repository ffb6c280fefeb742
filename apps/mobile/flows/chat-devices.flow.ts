import { newChatter, signInAgain, stopChatters } from '@kosher/api/test/support/chatters';
import { makeFriends } from '@kosher/api/test/support/members';
import { chatOn } from './support/chat';
import { signIn } from './support/entering';
import { takeCode } from './support/keys';
import { expect, test } from './support/test';

test.afterEach(stopChatters);

const DAY_AND_AN_HOUR = 25 * 3_600_000;

test('a second browser is approved, gets the history, and is removed', async ({ server, newUser, newDevice }) => {
  const [user, friend, page] = await Promise.all([newUser(), newChatter(server), newDevice()]);
  await makeFriends(user, friend);
  const [phone, laptop] = [chatOn(user.page), chatOn(page)];
  await friend.say(user, 'Before the laptop');

  // With the backup off, the history can come only from the phone.
  await phone.page.goto('/recovery-code');
  await phone.page.getByRole('switch', { name: /Keep a locked backup/ }).click();
  await phone.confirm(/Delete the backup/, 'Turn off and delete');
  await expect(phone.page.getByRole('switch', { name: /Keep a locked backup/ })).not.toBeChecked();

  await signIn(page, user);
  await laptop.button(/^Approve from another device/).click();
  const digits = await page.getByRole('group', { name: 'Digits on the new device' }).innerText();
  await expect(page.getByRole('img', { name: /scan this/ })).toBeVisible();

  await phone.page.goto('/settings');
  await phone.button('Devices').click();
  await phone.button('Connect a new device').click();
  const field = phone.page.getByRole('textbox', { name: 'Digits on the new device' });
  await field.fill('12345');
  await field.press('Enter');
  await expect(phone.page.getByRole('alert')).toContainText('No device is waiting');
  await field.fill(digits);
  await phone.button('Continue').click();
  await phone.confirm(/^Connect/, 'Approve');
  await expect(phone.page.getByRole('listitem')).toHaveCount(2);

  await laptop.tab.click();
  await laptop.button(/Before the laptop/).click();
  await friend.say(user, 'To both');
  await expect(laptop.bubbles).toHaveText([/Before the laptop/, /To both/]);

  await phone.button(/^Remove /).click();
  await phone.confirm(/^Remove/, 'Remove');
  await expect(phone.page.getByRole('listitem')).toHaveCount(1);
  await signIn(page, user);
  await expect(page.getByText('This device was removed.')).toBeVisible();
  await friend.say(user, 'After the laptop');
  await phone.open(friend.id);
  await expect(phone.bubble('After the laptop')).toBeVisible();

  await laptop.button(/^Start over/).click();
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await laptop.button('Start over without my old chats').click();
  await expect(page.getByRole('heading', { name: 'Your request is in' })).toBeVisible();
  await phone.button('That was not me. Cancel it').click();
  await expect(phone.bubble('After the laptop')).toBeVisible();
  await expect(laptop.button('I forgot my password')).toBeVisible();
});

test('a verified contact who starts over gets nothing until the change is accepted', async ({ server, newUser }) => {
  const [user, friend] = await Promise.all([newUser(), newChatter(server)]);
  await makeFriends(user, friend);
  const { page } = user;
  const chat = chatOn(page);

  await page.goto(`/safety/${friend.id}`);
  const shown = await page.getByRole('group', { name: 'Safety number' }).innerText();
  expect(shown.replace(/\D/g, '')).toBe((await friend.identity.actions.safetyOf(user.id))?.number);
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();

  await friend.stop();
  const newcomer = await signInAgain(friend);
  await newcomer.identity.actions.requestFreshStart(friend.password);
  server.clock.advance(DAY_AND_AN_HOUR);
  await newcomer.identity.actions.completeFreshStart();

  await chat.open(friend.id);
  await expect(page.getByText(/has changed.*Nothing is sent until you accept/)).toBeVisible();
  await chat.say('Is that you?');
  await expect(chat.bubble('Is that you?')).toBeVisible();
  expect(await newcomer.texts(user)).toEqual([]);
  await chat.button('Accept the change').click();
  await expect.poll(() => newcomer.texts(user)).toEqual(['Is that you?']);
});

test('someone with no code and no device starts over after the wait', async ({ server, newDevice }) => {
  const [member, page] = await Promise.all([newChatter(server), newDevice()]);
  await member.stop();
  const { button } = chatOn(page);
  await signIn(page, member);
  await button(/^Start over/).click();
  await page.getByLabel('Password', { exact: true }).fill(member.password);
  await button('Start over without my old chats').click();
  await expect(page.getByRole('heading', { name: 'Your request is in' })).toBeVisible();
  await button('Continue without chats for now').click();

  server.clock.advance(DAY_AND_AN_HOUR);
  await page.reload();
  await button('Continue without chats for now').click();
  await button('Chats are not connected on this device').click();
  await button('Start over without my old chats').click();
  expect((await takeCode(page)).replace(/\D/g, '')).not.toBe(member.recoveryCode);
  await expect(page.getByRole('tablist')).toBeVisible();
});
