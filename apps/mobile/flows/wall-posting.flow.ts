import { fixturePath } from '@kosher/api/test/support/fixtures';
import { makeFriends, makeStaff, newMember } from '@kosher/api/test/support/members';
import { postRoutes } from '@kosher/types/posts';
import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

const card = (page: Page, text: string) => page.getByRole('article').filter({ hasText: text });
const button = (within: Pick<Page, 'getByRole'>, name: string) => within.getByRole('button', { name, exact: true });

test('from an empty wall to an approved photo, its comments, a report and a removal', async ({ server, newUser }) => {
  const [author, friend] = await Promise.all([
    newUser({ displayName: 'Asher', isPrivate: true }),
    newUser({ displayName: 'Baruch' }),
  ]);
  const [writer, reader] = [author.page, friend.page];
  const words = `Our sukkah, by ${author.username}`;

  await test.step('a new user sees the empty-state prompt', async () => {
    await expect(writer.getByText('Follow people or write your first post.')).toBeVisible();
  });

  await test.step('a post with a photo shows "pending"', async () => {
    await button(writer, 'New post').click();
    await button(writer, 'Post').click();
    await expect(writer.getByText('Write something, or attach a file.')).toBeVisible();
    await writer.getByLabel('What would you like to share?').fill(words);
    const [chooser] = await Promise.all([writer.waitForEvent('filechooser'), button(writer, 'Photo or video').click()]);
    await chooser.setFiles(fixturePath('geotagged-portrait.jpg'));
    await expect(writer.getByText('after a moderator approves them')).toBeVisible();
    await button(writer, 'Post').click();
    await expect(card(writer, words).getByText('pending')).toBeVisible();
    await expect(writer.getByText('Follow people or write your first post.')).toBeHidden();
  });

  await test.step('a stranger sees the lock on a private profile, and no posts', async () => {
    await author.call(postRoutes.create, { body: 'For friends only' });
    await reader.goto(`/people/${author.id}`);
    await expect(reader.getByText('This account is private')).toBeVisible();
    await expect(reader.getByText('For friends only')).toHaveCount(0);
  });

  await test.step('once a moderator approves it, a friend sees it on their wall', async () => {
    await makeFriends(author, friend);
    await reader.goto('/');
    await expect(card(reader, 'For friends only')).toBeVisible();
    await expect(card(reader, words)).toHaveCount(0);

    await makeStaff(server, author.id);
    await writer.goto('/moderation');
    await expect(card(writer, words).getByText('Media to review')).toBeVisible();
    await button(card(writer, words), 'Approve').click();
    await expect(card(writer, words)).toHaveCount(0);

    await reader.reload();
    await expect
      .poll(() =>
        card(reader, words)
          .locator('img')
          .first()
          .evaluate((img: HTMLImageElement) => img.naturalWidth),
      )
      .toBeGreaterThan(0);
  });

  await test.step('wise, a comment, a share to a chat, and one on the wall that a stranger cannot open', async () => {
    await card(reader, words).getByRole('switch', { name: 'Wise' }).click();
    await expect(card(reader, words).getByRole('switch', { name: 'Wise 1' })).toBeChecked();
    await button(card(reader, words), 'Comment').click();
    await reader.getByLabel('Write a comment').fill('Beautiful work');
    await button(reader, 'Send').click();
    await expect(card(reader, 'Beautiful work')).toBeVisible();
    await button(reader, 'Back').click();
    await expect(button(card(reader, words), 'Comment 1')).toBeVisible();

    await button(card(reader, words), 'Share').click();
    await reader.getByRole('dialog').getByRole('button', { name: 'Asher' }).click();
    await expect(reader.getByText('Sent to')).toBeVisible();
    await button(card(reader, words), 'Share').click();
    await button(reader, 'Share on my wall').click();
    await reader.getByLabel('What would you like to share?').fill('Look at this');
    await button(reader, 'Post').click();
    await expect(card(reader, 'Look at this')).toContainText(words);
    const { items } = await (await newMember(server)).call(postRoutes.byAuthor, { id: friend.id });
    expect(items).toMatchObject([{ body: 'Look at this', shared: null }]);
  });

  await test.step('a report reaches the queue, and the author learns why the post went', async () => {
    await writer.goto(`/people/${friend.id}`);
    await button(card(writer, 'Look at this'), 'Options').click();
    await button(writer, 'Report').click();
    await writer.getByRole('radio', { name: 'Fraud or spam' }).click();
    await button(writer, 'Send report').click();
    await expect(writer.getByText('The report was sent')).toBeVisible();

    await writer.goto('/moderation');
    await expect(card(writer, 'Look at this')).toContainText('Fraud or spam');
    await button(card(writer, 'Look at this'), 'Warn user').click();
    await writer.getByLabel('Reason').fill('Please ask before sharing');
    await button(writer.getByRole('dialog'), 'Warn user').click();
    await expect(writer.getByRole('dialog')).toHaveCount(0);

    await reader.goto('/notifications');
    await reader
      .getByRole('button', { name: /moderat/i })
      .first()
      .click();
    await expect(reader.getByText('Please ask before sharing')).toBeVisible();
  });
});

test('a blog entry takes a comment with a file, and the word list holds it back', async ({ server, newUser }) => {
  const { page, id, username } = await newUser();
  await makeStaff(server, id);
  await page.goto('/moderation/words');
  await page.getByLabel('Word or phrase').fill(`zz${username}`);
  await button(page, 'Add to the list').click();
  await expect(button(page, `Delete zz${username}`)).toBeVisible();

  await page.goto('/blog');
  await button(page, 'New entry').click();
  await page.getByLabel('Your entry').fill(`A tool library by ${username}\nWe began with one shelf.`);
  await button(page, 'Post').click();
  await button(card(page, `A tool library by ${username}`), 'Comment').click();
  await page.getByLabel('Write a comment').fill(`The recording, zz${username}`);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'File').click()]);
  await chooser.setFiles(fixturePath('seven-seconds.mp3'));
  await expect(page.getByText('seven-seconds.mp3')).toBeVisible();
  await button(page, 'Send').click();
  await expect(card(page, 'The recording')).toContainText('pending');

  await page.goto('/moderation');
  await expect(card(page, `zz${username}`)).toContainText('Caught by the filter');
  await expect(card(page, `zz${username}`)).toContainText('seven-seconds.mp3');
  await button(card(page, `zz${username}`), 'Approve').click();
  await expect(card(page, `zz${username}`)).toHaveCount(0);
});
