import { defineConfig } from '@playwright/test';
import { findChromium } from '../../tools/lib/browser.mjs';

export default defineConfig({
  testDir: 'flows',
  testMatch: '*.flow.ts',
  forbidOnly: true,
  workers: 1,
  // A flow that needed its retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  // Generous, because only a failure ever waits this long.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--disable-features=WebRtcHideLocalIpsWithMdns',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
});
