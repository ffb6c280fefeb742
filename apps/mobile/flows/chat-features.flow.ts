import { randomUUID } from 'node:crypto';
import { newChatter, stopChatters } from '@kosher/api/test/support/chatters';
import { makeFriends } from '@kosher/api/test/support/members';
import { asText, chatOn } from './support/chat';
import { expect, test } from './support/test';

test.afterEach(stopChatters);

test('what people expect of a chat', async ({ server, newUser }) => {
  const [avi, beni, gadi] = await Promise.all([
    newUser({ displayName: 'Avi Busy' }, { permissions: ['clipboard-read', 'clipboard-write', 'notifications'] }),
    newChatter(server, { displayName: 'Beni Talker' }),
    newChatter(server, { displayName: 'Gadi Third' }),
  ]);
  await Promise.all([makeFriends(avi, beni), makeFriends(avi, gadi)]);
  const { page } = avi;
  const chat = chatOn(page);
  const { button, bubble } = chat;
  const newestAt = async (person: typeof beni) => (await person.actions.messages(avi.id)).items[0];
  const alerts: string[] = [];
  await page.exposeFunction('noteAlert', (text: string) => alerts.push(text));
  await page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    constructor(title, { body }) { noteAlert(title + ': ' + body) }
    close() {}
  }`);
  await page.goto('/chats');

  await test.step('a notification holds no text, and a long chat pages, is searched and returns to its end', async () => {
    await beni.actions.send(avi.id, asText('בְּרֵאשִׁית בָּרָא'));
    for (let count = 1; count <= 70; count++) await beni.actions.send(avi.id, asText(`line ${count}.`));
    await expect(button(/Beni Talker.*line 70.*71 unread/)).toBeVisible();
    await expect.poll(() => [...new Set(alerts)]).toEqual(['Kosher Social: New message']);

    await page.getByRole('searchbox').fill('בראשית');
    await button(/Beni Talker.*בְּרֵאשִׁית/).click();
    await expect(bubble('בְּרֵאשִׁית')).toBeInViewport();
    await expect(chat.log.getByText('Today')).toBeVisible();
    await button('Later messages').click();
    await expect(bubble('line 30.')).toBeAttached();
    await expect(bubble('בְּרֵאשִׁית')).toBeInViewport();
    await button('Jump to latest').click();
    await expect(bubble('line 70.')).toBeInViewport();
    await expect(bubble('line 40.')).toHaveCount(0);
    await bubble('line 41.').scrollIntoViewIfNeeded();
    await expect(bubble('line 40.')).toBeAttached();

    await beni.actions.send(avi.id, asText('while you were reading'));
    await expect(button('Jump to latest')).toContainText('1');
    await expect(bubble('line 41.')).toBeInViewport();
    await button('Chat options').click();
    await button('Search this chat').click();
    await page.getByRole('dialog').getByRole('searchbox').fill('reading');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /while you were reading/ })
      .click();
    await expect(bubble('while you were reading')).toBeInViewport();
  });

  await test.step('reply, edit, wise, copy, forward and delete', async () => {
    await chat.choose(bubble('line 70.'), 'Reply');
    await chat.say('an answr');
    await expect.poll(() => newestAt(beni)).toMatchObject({ replyTo: { quoted: { content: { text: 'line 70.' } } } });
    await chat.choose(bubble('an answr'), 'Edit');
    await chat.composer.fill('an answer');
    await button('Save').click();
    await expect(bubble('an answer')).toContainText('edited');
    await expect.poll(() => newestAt(beni)).toMatchObject({ edited: true, content: { text: 'an answer' } });

    await beni.actions.setWise(avi.id, (await newestAt(beni)).id, true);
    await chat.choose(bubble('an answer'), 'Wise');
    await expect(chat.mark('an answer', 'Wise marks: 2')).toBeVisible();
    await chat.choose(bubble('an answer'), 'Copy');
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('an answer');
    await chat.choose(bubble('an answer'), 'Forward');
    await button(/Gadi Third/).click();
    await expect.poll(() => newestAt(gadi)).toMatchObject({ forwarded: true, content: { text: 'an answer' } });

    await chat.choose(bubble('an answer'), 'Delete for both');
    await chat.confirm(/^Delete this message/, 'Delete for both');
    await expect(bubble('This message was deleted')).toBeVisible();
    await expect.poll(() => newestAt(beni)).toMatchObject({ content: { kind: 'gone' } });
    await chat.choose(bubble('line 69.'), 'Delete for me');
    await chat.confirm(/^Delete this message/, 'Delete for me');
    await expect(bubble('line 69.')).toHaveCount(0);
  });

  await test.step('calls and cards are drawn, and a draft outlives the page', async () => {
    await beni.actions.send(avi.id, {
      kind: 'call',
      call: { callId: randomUUID(), video: true, outcome: 'ended', durationSec: 65 },
    });
    await beni.actions.send(avi.id, {
      kind: 'card',
      card: { type: 'coupon', id: randomUUID(), title: 'חלות לשבת' },
      text: '',
    });
    await expect(chat.log.getByText(/Video call · 1:05/)).toBeVisible();
    await chat.composer.fill('half a thought');
    await button(/Coupon.*חלות לשבת/).click();
    await expect(page).toHaveURL(/coupon/);
    await button('Back').click();
    await button('Back').click();
    await button('Clear search').click();
    await expect(button(/Beni Talker.*Draft.*half a thought/)).toBeVisible();
    await chat.open(beni.id);
    await expect(chat.composer).toHaveValue('half a thought');
  });

  await test.step('a disappearing message goes when its time is up', async () => {
    await button('Chat options').click();
    await page.getByRole('radio', { name: '5 minutes' }).click();
    await page.getByRole('switch', { name: 'Mute this chat' }).click();
    await expect(page.getByRole('switch', { name: 'Mute this chat' })).toBeChecked();
    await button('Close').click();
    await expect.poll(() => newestAt(beni)).toMatchObject({ content: { kind: 'timer', seconds: 300 } });
    await beni.actions.send(avi.id, asText('for a moment'));
    await expect(chat.mark('for a moment', 'Disappearing message')).toBeVisible();
    await expect.poll(() => newestAt(beni)).toMatchObject({ status: 'read' });
    await server.travel(6 * 60_000);
    await chat.open(beni.id);
    await expect(bubble('חלות לשבת')).toBeVisible();
    await expect(bubble('for a moment')).toHaveCount(0);
  });

  await test.step('a muted chat is silent, text in notifications and read marks are settings, and a chat is deleted', async () => {
    await page.goto('/settings');
    await button('Chat settings').click();
    for (const [name, checked] of [
      ['Read marks', false],
      ['Typing indicator', false],
      ['Show the sender and text', true],
    ] as const) {
      await page.getByRole('switch', { name }).click();
      await expect(page.getByRole('switch', { name })).toBeChecked({ checked });
    }
    alerts.length = 0;
    await beni.actions.send(avi.id, asText('muted'));
    await expect.poll(() => newestAt(beni)).toMatchObject({ status: 'delivered' });
    await gadi.actions.send(avi.id, asText('aloud'));
    await expect.poll(() => alerts).toEqual(['Gadi Third: aloud']);

    await chat.open(gadi.id);
    await chat.say('seen, but not marked');
    await expect
      .poll(async () => (await gadi.actions.messages(avi.id)).items.slice(0, 2))
      .toMatchObject([{ own: false }, { status: 'delivered' }]);
    await button('Chat options').click();
    await button('Delete chat').click();
    await chat.confirm(/^Delete this chat/, 'Delete chat');
    await chat.tab.click();
    await expect(button(/Beni Talker.*Muted/)).toBeVisible();
    await expect(button(/Gadi Third/)).toHaveCount(0);
  });
});
