import { signList } from '@kosher/crypto/device-list';
import { randomId } from '@kosher/crypto/random-id';
import { makeSigningKeys, sessionClaim, sign } from '@kosher/crypto/signing';
import { keyRoutes } from '@kosher/types/keys';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { deviceLists, devices, keyPackages } from '../../src/db/schema/keys';
import { historyOf } from '../../src/services/devices.service';
import { newMember, refusalOf } from '../support/members';
import { bootServer, type TestServer } from '../support/server';
import { firstDevice, sealForAll, signInElsewhere, stopDevices, uploadArchive } from './devices';

let server: TestServer;
beforeAll(async () => void (server = await bootServer()));
afterEach(stopDevices);
afterAll(() => server.stop());

const intruder = makeSigningKeys();

async function accountWithHistory() {
  const account = await firstDevice(server);
  const history = await historyOf(server.ctx, account.member.id);
  if (!history) throw new Error('The account has no list.');
  const widened = { ...history.list, devices: [...history.list.devices, { id: randomId(), key: intruder.publicKey }] };
  return { ...account, history, forged: signList(account.member.id, history, widened, intruder, intruder) };
}

describe('the server', () => {
  it('gives the password alone no place on the list', async () => {
    const { member, phone, forged } = await accountWithHistory();
    const { api } = (await signInElsewhere(member)).client;
    const { sessionId } = await api.call(keyRoutes.status, {});
    const signature = sign(intruder, sessionClaim(phone.id(), sessionId));
    expect(await refusalOf(api.call(keyRoutes.publishList, { list: forged }))).toBe('FORGED_DEVICE_LIST');
    expect(await refusalOf(api.call(keyRoutes.bind, { id: phone.id(), signature }))).toBe('FORBIDDEN');
    const packages = [{ id: '0'.repeat(32), published: 'AAAA' }];
    expect(await refusalOf(api.call(keyRoutes.stock, { packages }))).toBe('DEVICE_NOT_LISTED');
  });

  it("keeps one account away from another's devices", async () => {
    const [a, b] = await Promise.all([firstDevice(server), firstDevice(server)]);
    const parcel = { deviceId: b.phone.id(), kind: 'history' as const, body: 'x' };
    expect(await refusalOf(a.member.call(keyRoutes.sendParcel, parcel))).toBe('NOT_FOUND');
    const borrowed = { ...parcel, deviceId: a.phone.id(), mediaId: await uploadArchive(b.member.client) };
    expect(await refusalOf(a.member.call(keyRoutes.sendParcel, borrowed))).toBe('MEDIA_GONE');
    const signature = sign(intruder, sessionClaim(b.phone.id(), randomId()));
    expect(await refusalOf(a.member.call(keyRoutes.bind, { id: b.phone.id(), signature }))).toBe('NOT_FOUND');
    expect(await refusalOf(a.member.call(keyRoutes.orphanKey, { id: b.phone.id() }))).toBe('NOT_FOUND');
  });

  it('takes no revocation that keeps the account key', async () => {
    const { member, phone, code } = await firstDevice(server);
    await (await signInElsewhere(member)).joinWithCode(code);
    const history = await historyOf(server.ctx, member.id);
    if (!history) throw new Error('The account has no list.');
    const [account] = (await phone.store.get('keys/device')).accountKeys;
    const list = signList(member.id, history, { ...history.list, devices: history.list.devices.slice(0, 1) }, account);
    await expect(member.call(keyRoutes.publishList, { list })).rejects.toThrow('must replace the account key');
  });
});

describe('a device whose server holds altered data', () => {
  it('refuses a forged list, and keeps the one that it pinned', async () => {
    const [{ member, forged }, { phone }] = await Promise.all([accountWithHistory(), firstDevice(server)]);
    const pinned = await phone.identity.recipientsOf(member.id);
    await server.ctx.db.insert(deviceLists).values({ ...forged, userId: member.id, version: 2 });
    expect(await refusalOf(phone.identity.recipientsOf(member.id, { refresh: true }))).toBe('FORGED_DEVICE_LIST');
    expect(await phone.identity.recipientsOf(member.id)).toEqual(pinned);

    await server.ctx.db.delete(deviceLists).where(eq(deviceLists.userId, member.id));
    expect(await phone.identity.recipientsOf(member.id, { refresh: true })).toEqual(pinned);
    expect(await refusalOf(phone.identity.senderDevice(member.id, randomId()))).toBe('FORGED_DEVICE_LIST');
  });

  it('opens no lane to a swapped key package', async () => {
    const [a, b] = await Promise.all([firstDevice(server), firstDevice(server)]);
    await b.phone.stop();
    const { published } = await a.member.call(keyRoutes.claim, { id: a.phone.id() });
    await server.ctx.db.delete(keyPackages).where(eq(keyPackages.deviceId, b.phone.id()));
    await server.ctx.db.update(devices).set({ lastResort: published }).where(eq(devices.id, b.phone.id()));
    await expect(sealForAll(a.phone, b.member.id, 'secret')).rejects.toThrow();
  });
});

it('says so when an account has never signed in on a device', async () => {
  const [{ phone }, bare] = await Promise.all([firstDevice(server), newMember(server)]);
  expect(await refusalOf(phone.identity.recipientsOf(bare.id))).toBe('NO_KEYS_YET');
  expect(await phone.safetyOf(bare.id)).toBeNull();
});
