import { AFTER_SABBATH, SABBATH } from '@kosher/api/test/support/clock';
import { makeStaff, newMember } from '@kosher/api/test/support/members';
import { callRequests } from '@kosher/types/calls';
import { sabbathRoutes } from '@kosher/types/sabbath';
import { deskRoutes, supportRoutes } from '@kosher/types/support';
import { KEYPAD_PHONE } from './support/device';
import { expect, test } from './support/test';

const OBSERVING = { sabbathObserving: true };
const button = (page, name) => page.getByRole('button', { name, exact: true });
const lockOn = (page) => page.getByRole('heading', { name: 'Shabbat – see you after Havdalah' });

test('the Shabbat screen comes and lifts by itself, with no server too, and a call waits in the bell', async ({
  server,
  newUser,
}) => {
  const [caller, { page, ...observer }] = await Promise.all([
    newMember(server, { displayName: 'Reuven' }),
    newUser(OBSERVING, { viewport: KEYPAD_PHONE }),
  ]);
  await page.goto('/settings');
  await expect(page.getByText(/Friday,? 12 November.*16:01/)).toBeVisible();

  await server.travel(SABBATH);
  await expect(lockOn(page)).toBeVisible();
  await expect(page.getByText(/opens by itself on Saturday,? 13 November/)).toBeVisible();
  const line = await caller.connect();
  const { call } = await line.request(callRequests.invite, { calleeId: observer.id, video: false });
  line.stop();
  expect(call.state).toBe('declined');

  await server.travel(AFTER_SABBATH);
  await expect(lockOn(page)).toBeHidden();
  await page.goto('/notifications');
  await expect(page.getByText(/missed.*Reuven|Reuven.*missed/i)).toBeVisible();

  // With the server out of reach, the device goes by its own clock and the windows that it saved.
  const { start, end } = (await observer.call(sabbathRoutes.windows, {})).windows[3];
  await page.route('**/{api,socket.io}/**', (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.clock.setSystemTime(start);
  await page.goto('/');
  await expect(lockOn(page)).toBeVisible();
  await button(page, 'Emergency – danger to life').click();
  await expect(page.getByRole('button', { name: /101/ })).toBeVisible();
  await page.clock.setSystemTime(end);
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('support answers on a weekday, and on the Sabbath takes only an emergency, which wakes the moderator on call', async ({
  server,
  newUser,
}) => {
  const [user, staff] = await Promise.all([newUser({ displayName: 'Shimon Levi' }), newUser(OBSERVING)]);
  await makeStaff(server, staff.id);

  await user.page.getByRole('tab', { name: 'More' }).click();
  await button(user.page, 'Support').click();
  const input = user.page.getByRole('textbox', { name: 'Message to support' });
  await input.fill('How do I save a lesson?');
  await button(user.page, 'Send').click();

  await staff.page.goto('/moderation/support');
  await staff.page.getByRole('switch', { name: /On call/ }).click();
  await expect(staff.page.getByRole('switch', { name: /On call/ })).toBeChecked();
  await staff.page.getByRole('button', { name: /How do I save a lesson/ }).click();
  await staff.page.getByLabel('Reply to the ticket').fill('Press Save under the player.');
  await button(staff.page, 'Send').click();
  await expect(user.page.getByText('Press Save under the player.')).toBeVisible();
  await expect(user.page.getByText('Answered')).toBeVisible();

  await server.travel(SABBATH);
  await user.page.reload();
  await expect(button(user.page, 'Emergency – danger to life')).toBeVisible();
  await expect(input).toBeDisabled();
  await expect(lockOn(staff.page)).toBeVisible();
  await button(user.page, 'Emergency – danger to life').click();
  await button(user.page, 'Alert the moderator on call').click();
  await expect(user.page.getByText('This is too short.')).toBeVisible();
  await user.page.getByLabel('What happened?').fill('My neighbour has collapsed');
  await button(user.page, 'Alert the moderator on call').click();

  const alarm = staff.page.getByRole('dialog', { name: 'Emergency – danger to life' });
  await expect(alarm).toBeVisible();
  const { emergency } = await user.call(supportRoutes.status, {});
  expect(emergency).toMatchObject({ emergency: true, state: 'open' });
  await button(alarm, 'Open emergencies').click();
  await staff.page.getByRole('button', { name: /My neighbour has collapsed/ }).click();
  await staff.page.getByLabel('Rabbi’s approval').fill('Rabbi Cohen, in person');
  await expect(staff.page.getByLabel('Reply to the ticket')).toBeHidden();
  await button(staff.page, 'Record the approval').click();
  await staff.page.getByLabel('Reply to the ticket').fill('An ambulance is on its way.');
  await button(staff.page, 'Send').click();
  await expect(user.page.getByText('An ambulance is on its way.').last()).toBeVisible();
  await expect(user.page.getByText(/A moderator has your ticket/)).toBeVisible();
  await staff.call(deskRoutes.close, emergency);
});
