import { WEEKDAY } from '@kosher/api/test/support/clock';
import { newMember } from '@kosher/api/test/support/members';
import { bootServer, type TestServer } from '@kosher/api/test/support/server';
import { test as base, expect, type Page } from '@playwright/test';
import { openDevice, type DeviceOptions } from './device';
import { passGates, signIn, type User } from './entering';

interface Fixtures {
  /** A clean browser profile, at Welcome. */
  newDevice: (options?: DeviceOptions) => Promise<Page>;
  /** A new account with a profile (the input of PATCH /me), signed in on a device of its own, at Home. */
  newUser: (profile?: Record<string, unknown>, options?: DeviceOptions) => Promise<User>;
}

export const test = base.extend<Fixtures, { server: TestServer; settings: Record<string, string> }>({
  /** A flow that sets this with `test.use` gets a server of its own. The rest share one. */
  settings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ settings }, provide) => {
      const server = await bootServer(settings);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async newDevice({ browser, server }, provide) {
    const faults: string[] = [];
    server.clock.set(WEEKDAY);
    await provide((options) => openDevice(browser, server.url, faults, options));
    expect.soft(faults, 'page errors, and requests that left our origin').toEqual([]);
    await Promise.all(browser.contexts().map((context) => context.close()));
  },

  async newUser({ server, newDevice }, provide) {
    await provide(async (profile, options) => {
      const [member, page] = await Promise.all([newMember(server, profile), newDevice(options)]);
      await signIn(page, member);
      return { ...member, page, ...(await passGates(page)) };
    });
  },
});

export { expect };
