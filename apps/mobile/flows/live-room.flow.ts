import { goLive, newFriend } from '@kosher/api/test/live/stage';
import { makeFriends, makeStaff } from '@kosher/api/test/support/members';
import { liveRoutes } from '@kosher/types/live';
import { KEYPAD_PHONE } from './support/device';
import { liveOn, trackPeers } from './support/live';
import { expect, test } from './support/test';

test('in Hebrew on a keypad phone: mixed text, scrolling back, slow mode, no connection and a ban', async ({ server, newUser }) => {
  const viewer = await newUser({ displayName: 'חיים כהן' }, { viewport: KEYPAD_PHONE, preferences: { language: 'he', theme: 'light' } });
  const { id, host } = await goLive(await newFriend(server, viewer, { displayName: 'הרב אהרן לוי' }));
  const { page } = viewer;
  const watch = liveOn(page);
  await page.goto(`/live/${id}`);

  const mixed = 'המחיר 25 ₪ ב-SuperDeal!';
  await watch.box.fill(mixed);
  await expect(watch.box).toHaveCSS('direction', 'rtl');
  await watch.box.press('Enter');
  await expect(page.getByText(mixed, { exact: true })).toHaveCSS('direction', 'rtl');
  await expect(watch.box).toHaveValue('');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect.poll(() => host.room.hearts.shown.get()).toBe(1);

  for (let line = 1; line <= 6; line++) await host.say(`שורה ${line}`);
  await expect(watch.comment('שורה 6')).toBeInViewport();
  await watch.comment(mixed).focus();
  await expect(watch.button('לתגובות האחרונות')).toBeVisible();
  await host.say('חדשה');
  await expect(watch.button('תגובה חדשה')).toBeVisible();
  await expect(watch.comment(mixed)).toBeInViewport();
  await watch.button('תגובה חדשה').click();
  await expect(watch.comment('חדשה')).toBeInViewport();

  await host.room.control({ commentsOn: false });
  await expect(page.getByText('התגובות סגורות.')).toBeVisible();
  await host.room.control({ commentsOn: true });
  await watch.say('עוד אחת');
  await host.room.control({ slowSeconds: 60 });
  await watch.box.fill('שאלה');
  await watch.box.press('Enter');
  await expect(page.getByRole('timer')).toContainText('אפשר להגיב שוב');
  await expect(watch.box).toHaveValue('שאלה');

  await server.halt();
  await expect(page.getByRole('status').filter({ hasText: 'אין חיבור' }).last()).toBeVisible();
  await watch.button('שליחת לב חכם').click();
  await server.resume();
  await expect.poll(() => host.room.hearts.shown.get()).toBe(2);
  await expect(watch.box).toHaveValue('שאלה');

  await host.room.restrict(viewer.id, 'banned');
  await expect(page.getByText('המשדר הרחיק אותך מהשידור הזה.')).toBeVisible();
  await host.call(liveRoutes.end, { id });
  host.client.realtime.stop();
});

test('a webinar is scheduled, starts with sound only when the camera is refused, and a moderator stops it', async ({ server, newUser }) => {
  const [host, guest] = await Promise.all([newUser({ displayName: 'Rav Aharon' }), newUser({ displayName: 'Chaim' })]);
  await makeFriends(host, guest);
  const [studio, watch] = [liveOn(host.page), liveOn(guest.page)];
  await trackPeers(guest.page);
  await guest.page.reload();
  await host.page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (wanted) =>
      wanted?.video ? Promise.reject(new DOMException('Refused', 'NotAllowedError')) : open(wanted);
  });

  await host.page.goto('/broadcasts');
  await studio.button('Schedule a webinar').click();
  await host.page.getByRole('textbox', { name: 'Title' }).fill('A family budget');
  await host.page.getByRole('textbox', { name: 'Description' }).fill('An hour of practical advice.');
  await host.page.getByLabel('Date and time').fill('2027-11-09T11:00');
  await studio.button('Schedule').click();
  await guest.page.getByRole('button', { name: /^Webinar by/ }).click();
  await expect(guest.page.getByText('An hour of practical advice.')).toBeVisible();

  await studio.button('Go Live').click();
  await expect(host.page.getByRole('heading', { name: /camera/i })).toBeVisible();
  await studio.button('Go on with sound only').click();
  await expect(host.page.getByRole('textbox', { name: 'Title' })).toHaveValue('A family budget');
  await studio.button('Start broadcast').click();
  await expect.poll(async () => (await watch.decoded()).sound).toBeGreaterThan(0);

  await studio.button('Comment settings').click();
  await host.page.getByRole('switch', { name: 'Allow comments' }).click();
  await expect(guest.page.getByText('Comments are off.')).toBeVisible();
  await studio.button('Close').click();

  await watch.button('Options').click();
  await guest.page.getByRole('button', { name: 'Report broadcast' }).click();
  await watch.button('Send report').click();
  await expect(guest.page.getByText('The report was sent to the moderators')).toBeVisible();

  const moderator = await newUser();
  await makeStaff(server, moderator.id);
  const supervise = liveOn(moderator.page);
  await trackPeers(moderator.page);
  await moderator.page.goto('/moderation');
  await supervise.button('Join as a moderator').last().click();
  await expect.poll(async () => (await supervise.decoded()).sound).toBeGreaterThan(0);
  await expect(host.page.getByText('A moderator is watching')).toBeVisible();
  await supervise.button('Stop broadcast').click();
  await moderator.page.getByRole('dialog').getByRole('button', { name: 'Stop broadcast' }).click();
  for (const { page } of [host, guest]) await expect(page.getByText('A moderator stopped this broadcast')).toBeVisible();
});
