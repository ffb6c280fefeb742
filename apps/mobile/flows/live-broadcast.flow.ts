import { enter, newFriend } from '@kosher/api/test/live/stage';
import { makeFriends } from '@kosher/api/test/support/members';
import { liveRoutes } from '@kosher/types/live';
import { DESKTOP } from './support/device';
import { liveOn, trackPeers } from './support/live';
import { expect, test } from './support/test';

test('a friend joins from the bell, sees and hears, sends hearts, comments and shares; a stranger cannot', async ({ server, newUser }) => {
  const [host, friend, other] = await Promise.all([
    newUser({ displayName: 'Rav Aharon' }),
    newUser({ displayName: 'Chaim' }),
    newUser({ displayName: 'Dovid' }, { viewport: DESKTOP }),
  ]);
  await makeFriends(host, friend);
  const [studio, watch] = [liveOn(host.page), liveOn(friend.page)];
  await trackPeers(friend.page);
  await friend.page.goto('/notifications');
  await host.page.goto('/broadcasts');
  await studio.button('Go Live').click();
  await studio.start('The weekly portion');
  const id = (await host.call(liveRoutes.list, {})).items[0]?.id ?? '';

  await test.step('picture, sound and hearts', async () => {
    await friend.page.getByRole('button', { name: /Live started/ }).click();
    await watch.seesAndHears();
    await expect(studio.figure('1 viewer')).toBeVisible();
    await watch.button('Send a wise heart').press('Enter');
    await expect(host.page.getByTestId('floating-heart').first()).toBeAttached();
    for (const screen of [watch, studio]) await expect(screen.figure('1 heart')).toBeVisible();
    await expect.poll(async () => (await watch.decoded()).inStep).toBe(true);
  });

  await test.step('a link tells a stranger nothing', async () => {
    await other.page.goto(`/live/${id}`);
    await expect(other.page.getByText('This broadcast is not available')).toBeVisible();
    await expect(other.page.getByText(/weekly portion|Rav Aharon/)).toHaveCount(0);
  });

  await test.step('comments, replies, wise marks and pins', async () => {
    await watch.say('What does Rashi say?');
    await studio.onComment('What does Rashi say?', 'Reply');
    await studio.say('A good question');
    await expect(watch.comment('A good question')).toContainText('What does Rashi say?');
    await watch.onComment('A good question', 'Mark wise');
    await expect(studio.figure('1 wise')).toBeVisible();
    await studio.onComment('A good question', 'Pin');
    await expect(watch.button('Pinned comment: A good question')).toBeVisible();
    await watch.say('A slip');
    await watch.onComment('A slip', 'Remove comment');
    await expect(watch.comment('A slip')).toHaveCount(0);
  });

  await test.step('sharing puts a card in the chat, which joins in one tap', async () => {
    await makeFriends(host, other);
    await makeFriends(friend, other);
    await newFriend(server, friend, { displayName: 'Not the host’s friend' });
    await trackPeers(other.page);
    await other.page.goto(`/chat/${friend.id}`);
    await watch.button('Share').click();
    await friend.page.getByRole('checkbox', { name: /Dovid/ }).click();
    await expect(friend.page.getByRole('checkbox')).toHaveCount(1);
    await watch.button('Send to 1 friend').click();
    const card = other.page.getByRole('button', { name: /The weekly portion.*LIVE/ });
    await card.click();
    await liveOn(other.page).seesAndHears();
    await expect(liveOn(other.page).comment('A good question')).toBeVisible();
    await liveOn(other.page).button('Leave').click();
  });

  await test.step('muting, the camera, and listening only', async () => {
    await studio.button('Mute').click();
    await expect(friend.page.getByText('The host is muted')).toBeVisible();
    await studio.button('Unmute').click();
    await studio.button('Turn camera off').click();
    await expect(friend.page.getByTestId('live-picture')).toBeHidden();
    const { frames } = await watch.decoded();
    await studio.button('Turn camera on').click();
    await expect.poll(async () => (await watch.decoded()).frames).toBeGreaterThan(frames + 10);
    await watch.button('Options').click();
    await friend.page.getByRole('switch', { name: /Listen only/ }).click();
    await expect.poll(async () => watch.decoded().then((now) => now.frames === 0 && now.sound > 0)).toBe(true);
    await friend.page.getByRole('switch', { name: /Listen only/ }).click();
    await watch.button('Close').click();
    await watch.seesAndHears();
  });

  await test.step('the picture returns by itself after the forwarder crashes', async () => {
    const { peer } = await watch.decoded();
    process.kill(server.logs.map((line) => JSON.parse(line)).findLast((entry) => entry.forwarderPid).forwarderPid, 'SIGKILL');
    await expect.poll(async () => (await watch.decoded()).peer, { timeout: 60_000 }).toBeGreaterThan(peer);
    await watch.seesAndHears();
  });

  await test.step('the host bans a viewer, and ends with a summary', async () => {
    const heckler = await enter(await newFriend(server, host, { displayName: 'Heckler' }), id);
    await heckler.say('Noise');
    await studio.onComment('Noise', 'Ban');
    await expect(host.page.getByRole('heading', { name: /^Ban/ })).toBeVisible();
    await studio.button('Ban').click();
    await expect.poll(() => heckler.outcome()).toBe('LIVE_BANNED');
    await expect(watch.comment('Noise')).toHaveCount(0);
    heckler.client.realtime.stop();
    await studio.button('Viewers').click();
    await expect(host.page.getByRole('dialog')).toContainText(/Chaim.*Watching.*Heckler.*Banned/);
    await studio.button('Close').click();

    await studio.button('End').click();
    await studio.button('End broadcast').click();
    for (const { page } of [host, friend]) await expect(page.getByRole('group', { name: 'Shares: 1' })).toBeVisible();
    await expect(other.page.getByRole('button', { name: /The weekly portion.*Ended/ })).toBeVisible();
  });
});
