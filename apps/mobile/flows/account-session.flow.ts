import { newMember } from '@kosher/api/test/support/members';
import type { Page } from '@playwright/test';
import { passGates, signIn } from './support/entering';
import { expect, test } from './support/test';

const HOUR = 3_600_000;
const REFRESH = '**/auth/refresh';

const switchIn = (tab: Page) => tab.getByRole('switch', { name: 'People can find me by name' });

test('a session outlasts a slow server, lost replies and outages, and ends only when it is refused', async ({
  server,
  newDevice,
  newUser,
}) => {
  // Started first and finished last, so that its fifteen seconds pass during the other steps.
  const [patient, slow] = await Promise.all([newMember(server, { displayName: 'Patient Person' }), newDevice()]);
  await slow.goto(`/people/${patient.id}`);
  await slow.route('**/auth/login', () => undefined, { times: 1 });
  await signIn(slow, patient);
  await expect(slow.getByRole('button', { name: 'Sign in' })).toHaveAttribute('aria-busy', 'true');

  const { page } = await newUser();
  const context = page.context();
  const second = await context.newPage();
  const tabs = [page, second];
  // The system says that there is no internet, as it does behind a filter that allows only our server.
  await context.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  for (const tab of tabs) await tab.goto('/settings');

  await test.step('with only our server in reach, the app works and does not claim to be offline', async () => {
    await switchIn(page).click();
    await expect(switchIn(second)).not.toBeChecked();
    await expect(page.getByText('No connection')).toHaveCount(0);
  });

  await test.step('two tabs meet 401 together and one refresh reply is lost', async () => {
    let lost = false;
    await context.route(
      REFRESH,
      async (route) => {
        // Sent from outside the browser, so that the new cookie is lost with the reply.
        const { cookie = '' } = await route.request().allHeaders();
        const headers = { cookie, 'content-type': 'application/json' };
        await fetch(route.request().url(), { method: 'POST', headers, body: route.request().postData() });
        await route.abort();
        lost = true;
      },
      { times: 1 },
    );
    await server.travel(HOUR);
    await Promise.all(tabs.map((tab) => tab.getByRole('button', { name: 'Blocked people' }).click()));
    await expect.poll(() => lost).toBe(true);
    for (const tab of tabs) {
      await tab.reload();
      await expect(tab.getByText('You have blocked nobody')).toBeVisible();
    }
    await second.close();
  });

  await test.step('a 503 signs nobody out: the app opens on the saved account', async () => {
    await context.route(REFRESH, (route) => route.fulfill({ status: 503 }));
    await page.goto('/settings');
    await expect(page.getByRole('status').filter({ hasText: 'No connection' })).toBeVisible();
    await expect(switchIn(page)).not.toBeChecked();
    await context.unroute(REFRESH);
    await expect(page.getByText('No connection')).toHaveCount(0);
  });

  await test.step('a refused session leads to Welcome', async () => {
    await context.clearCookies();
    await page.reload();
    await expect(page.getByText('You were signed out.')).toBeVisible();
  });

  await test.step('a sign-in with no answer offers Retry, and then opens the link that was followed', async () => {
    await expect(slow.getByRole('alert')).toContainText('The server took too long to answer.');
    await slow.getByRole('button', { name: 'Retry' }).click();
    await passGates(slow, slow.getByText('Patient Person'));
  });
});
