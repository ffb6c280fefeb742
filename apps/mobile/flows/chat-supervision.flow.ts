import { newChatter, stopChatters } from '@kosher/api/test/support/chatters';
import { fixturePath } from '@kosher/api/test/support/fixtures';
import { makeStaff } from '@kosher/api/test/support/members';
import { moderationRoutes } from '@kosher/types/moderation';
import { chatOn } from './support/chat';
import { KEYPAD_PHONE } from './support/device';
import { expect, test } from './support/test';

test.afterEach(stopChatters);

test('strangers, unfit words, reviewed pictures, reports and the locked picture setting', async ({
  server,
  newUser,
}) => {
  const [rivka, staff, seller, pest] = await Promise.all([
    newUser({ displayName: 'Rivka Careful' }, { viewport: KEYPAD_PHONE }),
    newUser(),
    newChatter(server, { displayName: 'Stranger Seller' }),
    newChatter(server, { displayName: 'Stranger Pest' }),
  ]);
  await makeStaff(server, staff.id);
  const { page } = rivka;
  const chat = chatOn(page);
  const { button, bubble } = chat;
  const casesOf = async (author: { id: string }) =>
    (await staff.call(moderationRoutes.queue, {})).items.filter((item) => item.author?.id === author.id);

  await test.step('a request is reported and blocked', async () => {
    await pest.say(rivka, 'buy my amulets');
    await seller.say(rivka, 'shalom, I have an etrog');
    await seller.settled(rivka, await seller.queuePhoto(rivka, 'here it is'));
    await chat.tab.click();
    await button(/^Message requests/).click();
    await button(/Stranger Pest/).click();
    await expect(chat.composer).toHaveCount(0);
    await button('Report').click();
    await button('Send report').click();
    await expect.poll(() => casesOf(pest)).toMatchObject([{ text: 'buy my amulets' }]);
    await button('Block').click();
    await chat.confirm(/^Block/, 'Block');
    await expect(button('Unblock')).toBeVisible();
    await button('Back').click();
    await expect(button(/Stranger Pest/)).toHaveCount(0);
  });

  await test.step("a stranger's picture stays covered until a moderator has seen it, without its caption", async () => {
    await button(/Stranger Seller/).click();
    await expect(bubble('here it is')).toContainText('until you accept');
    await button('Accept').click();
    await expect(bubble('here it is')).toContainText('until a moderator approves');
    await expect(chat.log.locator('img')).toHaveCount(0);

    await expect.poll(() => casesOf(seller)).toMatchObject([{ targetType: 'chatMedia', text: '' }]);
    await staff.page.goto('/moderation');
    await expect(staff.page.getByTestId('attachment-image').locator('img[src^="blob:"]').first()).toBeVisible();
    await expect(staff.page.getByText('here it is')).toHaveCount(0);
    await staff.call(moderationRoutes.decide, { id: (await casesOf(seller))[0].id, decision: 'approve' });
    await expect(bubble('here it is').getByTestId('attachment-image')).toBeVisible();
  });

  await test.step('a listed word is stopped with niqqud or a prefix, and a longer innocent word passes', async () => {
    for (const unfit of ['נלך לקזינו', 'קָזִינוֹ']) {
      await chat.say(unfit);
      await expect(page.getByRole('alert').filter({ hasText: 'unfit words' })).toBeVisible();
      await expect(chat.composer).toHaveValue(unfit);
    }
    await chat.say('Greetings from Essex');
    await expect(chat.mark('Greetings from Essex', 'Delivered')).toBeVisible();
    expect(await seller.texts(rivka)).toHaveLength(3);
  });

  await test.step('a word that is listed after it was sent is covered, and a reported message goes on both sides', async () => {
    const rude = await seller.say(rivka, 'you zorblat');
    await expect(bubble('you zorblat')).toBeVisible();
    await staff.call(moderationRoutes.addWord, { term: 'zorblat', kind: 'blocked' });
    await chat.choose(bubble('holds unfit words'), 'Report');
    await expect(page.getByText('zorblat')).toHaveCount(0);
    await button('Send report').click();
    await expect.poll(() => casesOf(seller)).toMatchObject([{ targetType: 'message', text: 'you zorblat' }]);
    await staff.call(moderationRoutes.decide, {
      id: (await casesOf(seller))[0].id,
      decision: 'remove',
      reason: 'Rude',
    });
    await expect(bubble('Removed by a moderator')).toBeVisible();
    await seller.sees(rivka, rude, ({ content }) => content.kind === 'gone');
    const { items } = await staff.call(moderationRoutes.words, {});
    await staff.call(moderationRoutes.deleteWord, { id: items.find(({ term }) => term === 'zorblat').id });
  });

  await test.step('the sender is told how pictures arrive, and keeps what was refused', async () => {
    await seller.actions.setPictures({ rule: 'never' });
    await seller.flushed();
    await chat.open(seller.id);
    await chat.attach(fixturePath('geotagged-portrait.jpg'));
    await expect(page.getByText('This person does not receive pictures or video.')).toBeVisible();
    await chat.say('my sukkah');
    await expect(page.getByRole('alert').filter({ hasText: 'does not receive pictures' })).toBeAttached();
    await expect(chat.composer).toHaveValue('my sukkah');
    await expect(button(/^Remove geotagged/)).toBeAttached();
  });

  await test.step('a PIN locks the picture setting', async () => {
    const rule = (name: RegExp) => page.getByRole('radio', { name });
    const pin = page.getByLabel('PIN', { exact: true });
    await page.goto('/settings/chats');
    await rule(/^Never/).click();
    await expect(rule(/^Never/)).toBeChecked();
    await page.getByRole('switch', { name: /^Lock this choice/ }).click();
    await pin.fill('6130');
    await page.getByLabel('PIN again').fill('6130');
    await button('Continue').click();
    await expect(page.getByRole('switch', { name: /^Lock this choice/ })).toBeChecked();

    await rule(/^All reviewed/).click();
    await pin.fill('0000');
    await button('Continue').click();
    await expect(page.getByText('The PIN is wrong.')).toBeVisible();
    await pin.fill('6130');
    await button('Continue').click();
    await expect(rule(/^All reviewed/)).toBeChecked();
  });
});
