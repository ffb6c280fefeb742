import { makeRecoveryCode } from '@kosher/crypto/recovery-code';
import { createClient, memoryTokenStore } from '@kosher/sdk/client';
import { resetPassword } from '@kosher/sdk/identity/reset-password';
import { CodedError } from '@kosher/types/errors';
import { keyRoutes, recoveryRoutes } from '@kosher/types/keys';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { users } from '../../src/db/schema/users';
import { DAY, HOUR } from '../../src/lib/clock';
import { freshStartReadyAt } from '../../src/policies/fresh-start';
import { windowsBetween } from '../../src/policies/sabbath';
import { orphanDevices } from '../../src/services/devices.service';
import { endSessions } from '../../src/services/sessions.service';
import { WEEKDAY } from '../support/clock';
import { newMember, refusalOf } from '../support/members';
import { bootServer, type TestServer } from '../support/server';
import { until } from '../support/until';
import {
  firstDevice,
  memoryStore,
  readFromVault,
  sealForAll,
  signInElsewhere,
  startDevice,
  stopDevices,
} from './devices';
import type { Device } from './devices';

let server: TestServer;
beforeAll(async () => void (server = await bootServer()));
afterEach(async () => {
  await stopDevices();
  server.clock.set(WEEKDAY);
});
afterAll(() => server.stop());

async function vaultOf(device: Device) {
  await until(() => device.notices().history === 'complete');
  const vault = device.restored.at(-1);
  if (!vault) throw new Error('No vault was restored.');
  return vault;
}

describe('the recovery code', () => {
  it('opens what was sent while the account had no device, even after the sender is deleted', async () => {
    const [{ member, phone, code }, friend] = await Promise.all([firstDevice(server), firstDevice(server)]);
    expect([...phone.store.values.values()].join()).not.toContain(code);
    await phone.identity.leave();
    const letters = await sealForAll(friend.phone, member.id, 'שבת שלום');

    const laptop = await signInElsewhere(member);
    expect(await refusalOf(laptop.joinWithCode('123'))).toBe('BAD_RECOVERY_CODE');
    expect(await refusalOf(laptop.joinWithCode(friend.code))).toBe('WRONG_RECOVERY_CODE');
    await laptop.joinWithCode(code.replace(/(.{6})/g, '$1 '));
    const vault = await vaultOf(laptop);

    await friend.phone.stop();
    await orphanDevices(server.ctx, { userId: friend.member.id });
    await server.ctx.db.delete(users).where(eq(users.id, friend.member.id));
    expect(await readFromVault(vault, letters)).toBe('שבת שלום');
    expect(await readFromVault(vault, letters, { senderId: null })).toBe('שבת שלום');
  });

  it('resets the password and ends every session, and the devices keep their keys', async () => {
    const { member, phone, code } = await firstDevice(server);
    const client = createClient(server.url, memoryTokenStore());
    const reset = { username: member.username, code, password: 'a brand new password' };
    expect(await refusalOf(resetPassword(client, { ...reset, code: makeRecoveryCode() }))).toBe('WRONG_RECOVERY_CODE');
    expect(await refusalOf(resetPassword(client, { ...reset, username: 'nobody' }))).toBe('WRONG_RECOVERY_CODE');
    await resetPassword(client, reset);
    expect(await refusalOf(phone.sync())).toBe('UNAUTHENTICATED');
    expect(await refusalOf(signInElsewhere(member))).toBe('WRONG_CREDENTIALS');

    const again = await signInElsewhere({ ...member, password: reset.password }, 'Phone', phone.store);
    await again.sync();
    expect((await again.client.api.call(keyRoutes.status, {})).deviceId).toBe(phone.id());

    const change = { current: reset.password, password: 'a third password' };
    expect(await refusalOf(client.api.call(recoveryRoutes.changePassword, change))).toBe('DEVICE_NOT_LISTED');
    const wrong = { ...change, current: 'wrong' };
    expect(await refusalOf(again.client.api.call(recoveryRoutes.changePassword, wrong))).toBe('WRONG_PASSWORD');
    await again.client.api.call(recoveryRoutes.changePassword, change);
    expect(await refusalOf(client.api.call(keyRoutes.status, {}))).toBe('UNAUTHENTICATED');
    expect(await refusalOf(again.sync())).toBe('allowed');
  });

  it('is replaced with the password, after which the old one does nothing and the new one brings the history', async () => {
    const { member, phone, code } = await firstDevice(server);
    expect(await refusalOf(phone.replaceCode('wrong'))).toBe('WRONG_PASSWORD');
    expect(phone.status()).toBe('ready');
    await phone.replaceCode(member.password);
    const newCode = await phone.takeCode();

    const laptop = await signInElsewhere(member);
    expect(await refusalOf(laptop.joinWithCode(code))).toBe('WRONG_RECOVERY_CODE');
    expect(await refusalOf(resetPassword(laptop.client, { ...member, code }))).toBe('WRONG_RECOVERY_CODE');
    await laptop.joinWithCode(newCode);
    await vaultOf(laptop);
    expect(laptop.imported).toEqual(['history of Phone']);
  });

  it('still connects a device while the vault is off', async () => {
    const { member, phone, code } = await firstDevice(server);
    await phone.setKeepsHistory(false);
    expect((await phone.identity.recipientsOf(member.id)).devices).toMatchObject([{ vault: false }]);
    const laptop = await signInElsewhere(member);
    await laptop.joinWithCode(code);
    await laptop.setKeepsHistory(true);
    await until(async () => (await member.call(recoveryRoutes.vaults, {})).items[0]?.parcels.length);
    expect(await phone.listDevices()).toMatchObject({ keepsHistory: true });
  });
});

describe('a device in trouble', () => {
  it('never makes a new identity when its store throws or is empty', async () => {
    const { member, phone, code } = await firstDevice(server);
    await phone.stop();
    const broken = { ...phone.store, get: () => Promise.reject(new Error('The keystore is locked.')) };
    const locked = await startDevice(member.id, member.client, 'Phone', broken);
    expect(locked.identity.state.get()).toEqual({ status: 'unavailable', cause: 'KEYS_UNREADABLE' });

    const wiped = await startDevice(member.id, member.client);
    expect(wiped.status()).toBe('needsKeys');
    expect((await member.call(keyRoutes.status, {})).listVersion).toBe(1);
    await wiped.joinWithCode(code);
    expect((await wiped.listDevices()).devices).toMatchObject([{ id: wiped.id() }]);
  });

  it('shows the right code when the reply to its first list was lost', async () => {
    const member = await newMember(server);
    const call: typeof member.call = async (route, input) => {
      const reply = await member.call(route, input);
      if (route.path === keyRoutes.publishList.path) throw new CodedError('TIMEOUT');
      return reply;
    };
    const store = memoryStore();
    const first = await startDevice(
      member.id,
      { ...member.client, api: { ...member.client.api, call } },
      'Phone',
      store,
    );
    expect(first.identity.state.get()).toEqual({ status: 'unavailable', cause: 'TIMEOUT' });

    const code = await (await startDevice(member.id, member.client, 'Phone', store)).takeCode();
    expect(await refusalOf((await signInElsewhere(member)).joinWithCode(code))).toBe('allowed');
  });

  it('is ready with no session', async () => {
    const { member, phone } = await firstDevice(server);
    await endSessions(server.ctx, member.id);
    expect((await startDevice(member.id, member.client, 'Phone', phone.store)).id()).toBe(phone.id());
  });
});

describe('a new identity', () => {
  it('waits a day, during which a listed device can cancel it and sign the asker out', async () => {
    const { member, phone } = await firstDevice(server);
    const [asker, bystander] = [await signInElsewhere(member), await signInElsewhere(member)];
    await member.connect();
    expect(await refusalOf(asker.completeFreshStart())).toBe('FRESH_START_NOT_DUE');
    expect(await refusalOf(asker.requestFreshStart('wrong'))).toBe('WRONG_PASSWORD');
    await asker.requestFreshStart(member.password);
    expect(asker.notices().freshStart?.mine).toBe(true);
    server.clock.advance(23 * HOUR);
    expect(await refusalOf(asker.completeFreshStart())).toBe('FRESH_START_NOT_DUE');

    await until(() => phone.notices().freshStart?.mine === false);
    expect(await refusalOf(bystander.cancelFreshStart())).toBe('DEVICE_NOT_LISTED');
    await phone.cancelFreshStart();
    expect(await refusalOf(asker.sync())).toBe('UNAUTHENTICATED');
  });

  it('stops a contact who had verified the user until they accept it, and keeps the old vault', async () => {
    const [{ member, phone, code }, careful, casual] = await Promise.all([
      firstDevice(server),
      firstDevice(server),
      firstDevice(server),
    ]);
    const number = (await careful.phone.safetyOf(member.id))?.number ?? '';
    await careful.phone.setVerified(member.id, number, true);
    const oldLetters = await sealForAll(casual.phone, member.id, 'old');

    const laptop = await signInElsewhere(member);
    await laptop.requestFreshStart(member.password);
    server.clock.advance(DAY + 1);
    await laptop.completeFreshStart();
    expect(await laptop.takeCode()).not.toBe(code);
    expect(await refusalOf(phone.sync())).toBe('UNAUTHENTICATED');

    expect(await sealForAll(casual.phone, member.id, 'new')).toHaveLength(2);
    expect((await casual.phone.safetyOf(member.id))?.changedAt).toBeGreaterThan(0);
    expect(await refusalOf(sealForAll(careful.phone, member.id, 'new'))).toBe('KEY_CHANGE_UNACCEPTED');
    expect(await refusalOf(careful.phone.setVerified(member.id, number, true))).toBe('DEVICE_LIST_MOVED');
    await careful.phone.acceptKeyChange(member.id);
    expect(await sealForAll(careful.phone, member.id, 'new')).toHaveLength(2);

    await laptop.restoreHistory(code);
    expect(await readFromVault(await vaultOf(laptop), oldLetters)).toBe('old');
  });

  it('starts at once when no device was used for a week', async () => {
    const { member, phone } = await firstDevice(server);
    await phone.stop();
    server.clock.advance(8 * DAY);
    const laptop = await signInElsewhere(member);
    await laptop.requestFreshStart(member.password);
    expect(laptop.status()).toBe('showCode');
  });

  it('does not count the Sabbath in its day', () => {
    const place = { cityId: 'jerusalem', rabbeinuTam: false };
    const friday = new Date('2027-11-12T10:00:00Z');
    const [sabbath] = windowsBetween(place, friday, new Date(+friday + DAY));
    const [start, end] = [Number(sabbath?.start), Number(sabbath?.end)];
    expect(+freshStartReadyAt(friday, [friday], place)).toBe(+friday + DAY + end - start);
    expect(+freshStartReadyAt(new Date(start + HOUR), [friday], place)).toBe(end + DAY);
  });
});
