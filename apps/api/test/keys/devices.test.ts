import { MOST_DEVICES } from '@kosher/crypto/device-list';
import { keyRoutes, PACKAGE_STOCK } from '@kosher/types/keys';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { MINUTE } from '../../src/lib/clock';
import { refusalOf } from '../support/members';
import { bootServer, type TestServer } from '../support/server';
import { until } from '../support/until';
import { firstDevice, letterTo, read, sealForAll, signInElsewhere, stopDevices, type Device } from './devices';

let server: TestServer;
beforeAll(async () => void (server = await bootServer()));
afterEach(stopDevices);
afterAll(() => server.stop());

const stockOf = async (device: Device) => (await device.client.api.call(keyRoutes.status, {})).packagesLeft;

describe('key packages', () => {
  it('are used once each, refilled, and never drained by one account', async () => {
    const [a, b] = await Promise.all([firstDevice(server), firstDevice(server)]);
    await until(async () => (await stockOf(b.phone)) === PACKAGE_STOCK);

    const letter = letterTo(await sealForAll(a.phone, b.member.id, 'שלום'), b.phone.id());
    expect(await read(b.phone, letter)).toBe('שלום');
    await expect(read(b.phone, letter)).rejects.toThrow('used already');

    const claims = await Promise.all(
      Array.from({ length: 10 }, () => a.member.call(keyRoutes.claim, { id: b.phone.id() })),
    );
    expect(new Set(claims.map(({ published }) => published)).size).toBe(8);
    expect(await stockOf(b.phone)).toBe(4);
    const lastResort = letterTo(await sealForAll(a.phone, b.member.id, 'עוד'), b.phone.id());
    expect(await read(b.phone, lastResort)).toBe('עוד');

    await b.member.connect();
    await until(async () => (await stockOf(b.phone)) >= PACKAGE_STOCK);
    expect(b.phone.errors).toEqual([]);
  });
});

describe('approval', () => {
  it('lists the new device, hands it the history, and tells the other devices', async () => {
    const { member, phone, code } = await firstDevice(server);
    const tablet = await signInElsewhere(member, 'Tablet');
    await tablet.joinWithCode(code);
    const laptop = await signInElsewhere(member);
    expect(laptop.status()).toBe('needsKeys');
    for (const { client } of [laptop, tablet]) client.realtime.start();

    const { secret } = await laptop.requestApproval();
    expect(secret).toMatch(/^\d{25}$/);
    expect(await refusalOf(phone.approveDevice('0'.repeat(25)))).toBe('WRONG_APPROVAL_CODE');
    expect(await refusalOf(laptop.approveDevice(secret))).toBe('DEVICE_NOT_LISTED');
    expect(await phone.findApplicant(secret.replace(/(.{5})/g, '$1 '))).toEqual({ name: 'Laptop' });
    await phone.approveDevice(secret);

    await until(() => laptop.imported.length > 0 && tablet.notices().newDevices.length > 0);
    expect(laptop.status()).toBe('ready');
    expect(laptop.imported[0]).toBe('history of Phone');
    expect(tablet.notices().newDevices).toEqual(['Laptop']);
    expect(phone.notices().newDevices).toEqual(['Tablet']);
    expect(await refusalOf(phone.approveDevice(secret))).toBe('WRONG_APPROVAL_CODE');

    await laptop.revokeDevice(tablet.id());
    expect((await phone.listDevices()).devices.map(({ name }) => name)).toEqual(['Phone', 'Laptop']);
    expect([...phone.errors, ...laptop.errors]).toEqual([]);
  });

  it('expires after five minutes', async () => {
    const { member, phone } = await firstDevice(server);
    const { secret } = await (await signInElsewhere(member)).requestApproval();
    server.clock.advance(5 * MINUTE + 1);
    expect(await refusalOf(phone.approveDevice(secret))).toBe('WRONG_APPROVAL_CODE');
  });
});

describe('revoking a device', () => {
  it('ends its session and leaves it nothing that is sent later, while its old mail still opens', async () => {
    const [{ member, phone, code }, friend] = await Promise.all([firstDevice(server), firstDevice(server)]);
    const stolen = await signInElsewhere(member);
    await stolen.joinWithCode(code);
    const stolenId = stolen.id();
    const oldMail = letterTo(await sealForAll(stolen, friend.member.id, 'before'), friend.phone.id());
    const before = await friend.phone.safetyOf(member.id);
    await friend.phone.setVerified(member.id, before?.number ?? '', true);

    await phone.revokeDevice(stolenId);
    expect(await refusalOf(stolen.sync())).toBe('UNAUTHENTICATED');
    const later = await sealForAll(friend.phone, member.id, 'after');
    expect(later.map(({ to }) => to)).not.toContain(stolenId);
    for (const letter of later) await expect(read(stolen, letter)).rejects.toThrow();
    expect(await read(phone, letterTo(later, phone.id()))).toBe('after');

    expect(await read(friend.phone, oldMail)).toBe('before');
    expect((await friend.phone.identity.senderDevice(member.id, stolenId)).removedAt).toBeGreaterThan(0);
    const after = await friend.phone.safetyOf(member.id);
    expect(after).toMatchObject({ trust: 'verified', changedAt: null });
    expect(after?.number).not.toBe(before?.number);
    expect((await phone.safetyOf(friend.member.id))?.number).toBe(after?.number);

    await stolen.stop();
    const returned = await signInElsewhere(member, 'Laptop', stolen.store);
    await returned.sync();
    expect(returned.status()).toBe('revoked');
    await returned.joinWithCode(code);
    expect(returned.status()).toBe('ready');
    expect(returned.id()).not.toBe(stolenId);
  });

  it('works from two devices at once', async () => {
    const { member, phone, code } = await firstDevice(server);
    const others = await Promise.all(['A', 'B', 'C'].map((name) => signInElsewhere(member, name)));
    await Promise.all(others.map((device) => device.joinWithCode(code)));
    const [a, b, c] = others as [Device, Device, Device];
    await Promise.all([phone.revokeDevice(b.id()), a.revokeDevice(c.id())]);
    expect((await a.listDevices()).devices.map(({ name }) => name)).toEqual(['Phone', 'A']);
  });
});

it('drops no device that joined while another was drafting a list', async () => {
  const { member, phone, code } = await firstDevice(server);
  const [tablet, laptop] = [await signInElsewhere(member, 'Tablet'), await signInElsewhere(member)];
  await tablet.joinWithCode(code);

  const { api } = phone.client;
  const { call } = api;
  api.call = async (route, input) => {
    if (route.path === keyRoutes.claim.path && laptop.status() === 'needsKeys') {
      await laptop.joinWithCode(code);
      await phone.identity.recipientsOf(member.id, { refresh: true });
    }
    return call(route, input);
  };
  await phone.revokeDevice(tablet.id());
  expect((await laptop.listDevices()).devices.map(({ name }) => name)).toEqual(['Phone', 'Laptop']);
});

it('makes room on a full list for whoever has the code, but not for an approval', async () => {
  const { member, phone, code } = await firstDevice(server);
  for (let count = 1; count < MOST_DEVICES; count++) {
    const device = await signInElsewhere(member, `Browser ${count}`);
    await device.joinWithCode(code);
    await device.stop();
  }
  const last = await signInElsewhere(member, 'Last');
  expect(await refusalOf(phone.approveDevice((await last.requestApproval()).secret))).toBe('TOO_MANY_DEVICES');
  await last.joinWithCode(code);
  const names = (await phone.listDevices()).devices.map(({ name }) => name);
  expect(names).toHaveLength(MOST_DEVICES);
  expect(names).not.toContain('Browser 1');
});

it('takes a device that signs out off the list', async () => {
  const [{ member, phone }, friend] = await Promise.all([firstDevice(server), firstDevice(server)]);
  await phone.identity.leave();
  const { devices } = await friend.phone.identity.recipientsOf(member.id);
  expect(devices.map(({ vault }) => vault)).toEqual([true]);
});
