import { newMember, refusalOf } from '@kosher/api/test/support/members';
import { notificationRoutes } from '@kosher/types/notifications';
import { peopleRoutes } from '@kosher/types/people';
import { expect, test } from './support/test';

test('two people find each other, become friends through the bell, and part', async ({ server, newUser }) => {
  const [avi, beni] = await Promise.all([
    newUser({ displayName: 'Avi Seeker' }),
    newUser({ displayName: 'Beni Hidden', isPrivate: true }),
  ]);
  const ofAvi = (name: string | RegExp) => avi.page.getByRole('button', { name, exact: true });
  const ofBeni = (name: string | RegExp) => beni.page.getByRole('button', { name, exact: true });
  const lock = avi.page.getByRole('heading', { name: 'This account is private' });

  await avi.page.getByRole('tab', { name: 'More' }).click();
  await ofAvi('Find people').click();
  await avi.page.getByRole('searchbox').fill('beni hid');
  await ofAvi(/Beni Hidden/).click();
  await expect(lock).toBeVisible();
  await ofAvi('Add friend').click();
  await expect(ofAvi('Cancel request')).toBeVisible();

  await ofBeni('Notifications, 1 unread').click();
  await ofBeni(/Friend request.*Avi Seeker/).click();
  await ofBeni('Accept').click();
  await expect(avi.page.getByText('Your friend')).toBeVisible();
  await expect(lock).toBeHidden();

  await test.step('a muted kind rings no bell, and the request still waits under Friends', async () => {
    await ofBeni('Back').click();
    await ofBeni('Notification preferences').click();
    await beni.page.getByRole('switch', { name: 'Friend request', exact: true }).click();
    await expect.poll(() => beni.call(notificationRoutes.preferences, {})).toEqual({ muted: ['friendRequest'] });
    const gadi = await newMember(server, { displayName: 'Gadi Stranger' });
    await gadi.call(peopleRoutes.befriend, { id: beni.id });
    await ofBeni('Back').click();
    await ofBeni('Back').click();
    await beni.page.getByRole('tab', { name: 'More' }).click();
    await expect(ofBeni('Notifications')).toBeVisible();
    await ofBeni('Friends 1').click();
    await ofBeni('Decline').click();
    await expect(beni.page.getByText('No requests are waiting')).toBeVisible();
  });

  await test.step('a block ends the friendship, and is lifted from Settings', async () => {
    await beni.page.getByRole('radio', { name: 'My friends' }).click();
    await ofBeni(/Avi Seeker/).click();
    await ofBeni('Options').click();
    await ofBeni('Block').click();
    await beni.page
      .getByRole('dialog', { name: /^Block/ })
      .getByRole('button', { name: 'Block' })
      .click();
    await expect(ofBeni('Unblock')).toBeVisible();
    expect(await refusalOf(avi.call(peopleRoutes.befriend, { id: beni.id }))).toBe('NOT_FOUND');

    await beni.page.goto('/settings/blocked');
    await ofBeni('Unblock').click();
    await expect(beni.page.getByText('You have blocked nobody')).toBeVisible();
  });
});
