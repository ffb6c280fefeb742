import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { openAccountStorage, wipeAccountStorage } from '../src/platform/storage/account-storage';

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    secrets,
    getItemAsync: jest.fn(async (name) => secrets.get(name) ?? null),
    setItemAsync: async (name, value) => void secrets.set(name, value),
    deleteItemAsync: async (name) => void secrets.delete(name),
  };
});

// As on iOS, each key is written by itself. As on Android, a row has a limit.
jest.mock('@react-native-async-storage/async-storage', () => {
  const disk = { rows: new Map(), writesLeft: Infinity };
  function write(key, value) {
    if (disk.writesLeft-- <= 0 || value?.length > 2_000_000) throw new Error('database or disk is full');
    if (value === undefined) disk.rows.delete(key);
    else disk.rows.set(key, value);
  }
  return {
    disk,
    getAllKeys: async () => [...disk.rows.keys()],
    getItem: async (key) => disk.rows.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, disk.rows.get(key) ?? null]),
    setItem: async (key, value) => write(key, value),
    removeItem: async (key) => write(key),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => write(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => write(key)),
  };
});

const { disk } = AsyncStorage;
const contents = async (store) =>
  Object.fromEntries(await Promise.all((await store.keys('')).map(async (key) => [key, await store.get(key)])));

beforeEach(() => {
  disk.rows.clear();
  disk.writesLeft = Infinity;
  SecureStore.secrets.clear();
});

test('a commit that is cut at any write is kept whole or not at all, and says which', async () => {
  const before = { lane: 1, queued: 'שלום' };
  const after = { lane: 2, page: ['שלום'] };
  const outcomes = new Set();
  for (let writes = 0; writes < 9; writes++) {
    const userId = `user${writes}`;
    const store = await openAccountStorage(userId);
    await store.commit(before);
    disk.writesLeft = writes;
    const outcome = await store.commit({ ...after, queued: null }).then(
      () => 'stored',
      (error) => error.code,
    );
    const expected = outcome === 'stored' ? after : before;
    expect(await contents(store)).toEqual(expected);

    disk.writesLeft = Infinity;
    const restarted = await openAccountStorage(userId);
    await restarted.commit({ later: true });
    expect(await contents(await openAccountStorage(userId))).toEqual({ ...expected, later: true });
    outcomes.add(outcome);
  }
  expect([...outcomes]).toEqual(['DEVICE_FULL', 'stored']);
});

test('a commit may be larger than a row', async () => {
  const pages = Object.fromEntries(['a', 'b', 'c'].map((key) => [key, key.repeat(600_000)]));
  await (await openAccountStorage('user')).commit(pages);
  expect(await contents(await openAccountStorage('user'))).toEqual(pages);
});

test('values are unreadable on disk, cannot be swapped, and go with a wipe', async () => {
  const store = await openAccountStorage('user');
  await store.commit({ first: 'a marker text', second: 'another' });
  expect([...disk.rows.values()].map((row) => atob(row)).join()).not.toContain('marker');

  const [first, second] = disk.rows.keys();
  disk.rows.set(second, disk.rows.get(first));
  await expect(store.get('second')).rejects.toMatchObject({ code: 'KEYS_UNREADABLE' });

  await wipeAccountStorage('user');
  expect([disk.rows.size, SecureStore.secrets.size]).toEqual([0, 0]);
});

test('a key that is lost or unreadable is never replaced while chats are stored under it', async () => {
  await (await openAccountStorage('user')).commit({ identity: 'keys' });
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('The keystore is locked'));
  await expect(openAccountStorage('user')).rejects.toMatchObject({ code: 'KEYS_UNREADABLE' });

  SecureStore.secrets.clear();
  await expect(openAccountStorage('user')).rejects.toMatchObject({ code: 'KEYS_UNREADABLE' });
  expect(SecureStore.secrets.size).toBe(0);
});
