import { newChatter, stopChatters } from '@kosher/api/test/support/chatters';
import { fixturePath } from '@kosher/api/test/support/fixtures';
import { makeFriends, newMember } from '@kosher/api/test/support/members';
import { asText, chatOn } from './support/chat';
import { passGates, signIn } from './support/entering';
import { tapLine } from './support/tap-line';
import { expect, test } from './support/test';

test.afterEach(stopChatters);

test('messages survive two tabs, a dead network, a killed tab and a dead server, and go with a sign-out', async ({
  server,
  newUser,
}) => {
  const [avi, beni, next] = await Promise.all([
    newUser({ displayName: 'Avi Tabs' }),
    newChatter(server, { displayName: 'Beni Patient' }),
    newMember(server),
  ]);
  await makeFriends(avi, beni);
  const browser = avi.page.context();
  const received = async () =>
    (await beni.actions.messages(avi.id, { limit: 100 })).items
      .filter(({ own }) => !own)
      .map(({ content }) => content.text || content.kind)
      .reverse();
  const first = chatOn(avi.page);
  await first.open(beni.id);
  const second = chatOn(await browser.newPage());
  await second.open(beni.id);

  await test.step('two tabs each send ten, and all three places show twenty, once each', async () => {
    const ten = (tab: string) => Array.from({ length: 10 }, (_, count) => `${tab} tab ${count}.`);
    const sayTen = async (chat: typeof first, tab: string) => {
      for (const text of ten(tab)) await chat.say(text);
    };
    await Promise.all([sayTen(first, 'first'), sayTen(second, 'second')]);
    await expect.poll(async () => (await received()).sort()).toEqual([...ten('first'), ...ten('second')]);
    const inOrder = (await received()).map((text) => new RegExp(text));
    for (const { bubbles } of [first, second]) await expect(bubbles).toHaveText(inOrder);
  });

  await test.step('offline, a message shows the clock, and is delivered on reconnecting', async () => {
    await browser.setOffline(true);
    await expect(first.page.getByRole('status').filter({ hasText: 'No connection' })).toBeVisible();
    await first.say('from the tunnel');
    await expect(first.mark('from the tunnel', 'Waiting to send')).toBeVisible();
    await browser.setOffline(false);
    await expect(first.mark('from the tunnel', 'Delivered')).toBeVisible();
  });

  await test.step('with the server down chats stay readable, and what a killed tab queued leaves from the other', async () => {
    await first.attach(fixturePath('geotagged-portrait.jpg'));
    await expect(first.button('Send')).toBeEnabled();
    await server.halt();
    await first.say('a photo');
    await expect(first.mark('a photo', 'Waiting to send')).toBeVisible();
    await first.say('queued one');
    await first.say('queued two');
    await expect(second.mark('queued two', 'Waiting to send')).toBeVisible();
    await first.page.close();
    await server.resume();
    await expect.poll(async () => (await received()).slice(21).sort()).toEqual(['a photo', 'queued one', 'queued two']);
    await expect(second.mark('a photo', 'Delivered')).toBeVisible();
  });

  await test.step('a start with no answer from the server shows the cached chat', async () => {
    await browser.route(/\/(api|socket\.io)\//, (request) => request.abort());
    await browser.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await second.page.goto('/chats');
    await second.button(/Beni Patient/).click();
    await expect(second.bubble('from the tunnel')).toBeVisible();
    await second.say('never to be sent');
    await expect(second.mark('never to be sent', 'Waiting to send')).toBeVisible();
  });

  await test.step('signing out warns of the queued message, and leaves nothing for the next account', async () => {
    const other = await browser.newPage();
    await other.goto('/chats');
    await expect(other.getByText('never to be sent')).toBeVisible();
    await second.page.goto('/settings');
    await second.button('Sign out').click();
    await expect(second.page.getByRole('dialog')).toContainText('1 message has not been sent');
    await second.confirm(/^Sign out/, 'Sign out');
    for (const page of [other, second.page]) await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

    await browser.unrouteAll();
    await signIn(second.page, next);
    await passGates(second.page);
    await second.tab.click();
    await expect(second.page.getByText('No chats yet')).toBeVisible();
    const kept = await second.page.evaluate(async () => [await indexedDB.databases(), { ...localStorage }]);
    expect(JSON.stringify(kept)).toContain(next.id);
    expect(JSON.stringify(kept)).not.toContain(avi.id);
    expect(await received()).toHaveLength(24);
  });
});

test('sign-in and chat work through a proxy that refuses WebSockets', async ({ server, newUser }) => {
  const line = await tapLine(server.url, { refuseWebSockets: true });
  const [avi, beni] = await Promise.all([
    newUser({}, { origin: line.url }),
    newChatter(server, { displayName: 'Beni Outside' }),
  ]);
  await makeFriends(avi, beni);
  const chat = chatOn(avi.page);
  await chat.tab.click();
  await chat.button('New chat').first().click();
  await chat.button(/Beni Outside/).click();
  await chat.say('מאחורי הסינון');
  await expect(chat.mark('מאחורי הסינון', 'Delivered')).toBeVisible();
  await beni.actions.send(avi.id, asText('הגיע'));
  await expect(chat.bubble('הגיע')).toBeVisible();
  expect(line.refusals()).toBeGreaterThan(0);
  line.stop();
});
