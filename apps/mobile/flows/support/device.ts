import type { Browser, BrowserContextOptions } from '@playwright/test';

export const KEYPAD_PHONE = { width: 320, height: 427 };
const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

export interface DeviceOptions extends BrowserContextOptions {
  /** Flows read in English unless they say otherwise. Null stores nothing, as on a first visit. */
  preferences?: { language?: 'he' | 'en'; theme?: 'dark' | 'light'; textScale?: number } | null;
  /** Where the browser goes in place of the server, such as a proxy in front of it. */
  origin?: string;
}

const firstLines = (trace: string) => trace.split('\n', 5).join('\n');

/** Opens the website in a context of its own. Page errors and requests to other hosts are added to `faults`. */
export async function openDevice(browser: Browser, serverUrl: string, faults: string[], options: DeviceOptions = {}) {
  const { preferences = {}, origin = serverUrl, ...contextOptions } = options;
  const stored = { version: 1, language: 'en', theme: 'dark', textScale: 1, serverUrl: null, ...preferences };
  const localStorage = preferences ? [{ name: 'preferences', value: JSON.stringify(stored) }] : [];
  const context = await browser.newContext({
    baseURL: origin,
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'Asia/Jerusalem',
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...contextOptions,
  });

  const watch = (url: string) => {
    const { protocol, host } = new URL(url);
    if (/^(http|ws)s?:$/.test(protocol) && host !== new URL(origin).host) faults.push(`request to ${url}`);
  };
  context.on('request', (request) => watch(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => watch(socket.url())));
  context.on('weberror', (failure) => faults.push(firstLines(failure.error().stack ?? failure.error().message)));
  context.on('console', (message) => {
    // React reports an error that a boundary caught to the console alone.
    if (message.type() === 'error' && /Content Security Policy|^\w*Error\b/.test(message.text()))
      faults.push(firstLines(message.text()));
  });

  const page = await context.newPage();
  await page.goto('/');
  return page;
}
