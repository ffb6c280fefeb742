import { brotliCompressSync, constants } from 'node:zlib';
import { expect, test } from './support/test';

const BUDGET_BYTES = 600_000;
// The build compresses harder than this, so the test's figure is an upper bound.
const QUICK_BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

test('sign-in is reached on 600 KB of compressed JavaScript', async ({ newDevice }) => {
  const page = await newDevice();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const fetched = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  const scripts = fetched.filter((url) => url.endsWith('.js'));
  let bytes = 0;
  for (const url of scripts) bytes += brotliCompressSync(await (await fetch(url)).arrayBuffer(), QUICK_BROTLI).length;

  expect(scripts.length).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(BUDGET_BYTES);
});

test('the website can be installed, and opens with the server down', async ({ server, newUser }) => {
  const { page } = await newUser({ displayName: 'Offline Reader' }, { serviceWorkers: 'allow' });
  const devTools = await page.context().newCDPSession(page);
  const { errors, data = '{}' } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ display: 'standalone', start_url: '/', dir: 'rtl' });

  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
  await devTools.send('Network.clearBrowserCache');
  await server.halt();
  try {
    await page.goto('/settings');
    await expect(page.getByRole('button', { name: /Offline Reader/ })).toBeVisible();
    await expect(page.getByRole('status').filter({ hasText: 'No connection' })).toBeVisible();
  } finally {
    await server.resume();
  }
  await expect(page.getByText('No connection')).toHaveCount(0);
});
