import { bytesToJson } from '@kosher/crypto/encoding';
import { Turns } from '@kosher/sdk/identity/turns';
import type { Changes, Store } from '@kosher/sdk/storage/store';
import { CodedError } from '@kosher/types/errors';
import { deleteDB, openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface Sealed {
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

interface Schema extends DBSchema {
  secrets: { key: 'storage'; value: CryptoKey };
  values: { key: string; value: Sealed };
}

const databaseOf = (userId: string) => `account/${userId}`;
const bytesOf = (text: string) => new TextEncoder().encode(text);
// A value is bound to its name, so that two cannot be swapped.
const cipherFor = (key: string, iv: Sealed['iv']) => ({ name: 'AES-GCM', iv, additionalData: bytesOf(key) });

/** A missing key is replaced only when nothing was stored under it. */
async function storageKey(database: IDBPDatabase<Schema>): Promise<CryptoKey> {
  const stored = await database.get('secrets', 'storage');
  if (stored) return stored;
  if ((await database.count('values')) > 0) throw new CodedError('KEYS_UNREADABLE');
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
  await database.add('secrets', key, 'storage');
  return key;
}

export async function openAccountStorage(userId: string): Promise<Store> {
  const database: IDBPDatabase<Schema> = await openDB<Schema>(databaseOf(userId), 1, {
    upgrade(created) {
      created.createObjectStore('secrets');
      created.createObjectStore('values');
    },
    blocking: () => database.close(),
  });
  const secret = await storageKey(database);
  const turns = new Turns();

  async function seal(key: string, value: unknown): Promise<Sealed> {
    const iv = crypto.getRandomValues(new Uint8Array(12));
    return { iv, data: await crypto.subtle.encrypt(cipherFor(key, iv), secret, bytesOf(JSON.stringify(value))) };
  }

  async function write(rows: { key: string; sealed: Sealed | null }[]) {
    const { store, done } = database.transaction('values', 'readwrite', { durability: 'strict' });
    await Promise.all([
      done,
      ...rows.map(({ key, sealed }) => (sealed ? store.put(sealed, key) : store.delete(key))),
    ]).catch((error: Error) =>
      Promise.reject(error.name === 'QuotaExceededError' ? new CodedError('DEVICE_FULL') : error),
    );
  }

  return {
    async get(key) {
      const sealed = await turns.take(() => database.get('values', key));
      if (!sealed) return null;
      try {
        return bytesToJson(new Uint8Array(await crypto.subtle.decrypt(cipherFor(key, sealed.iv), secret, sealed.data)));
      } catch {
        throw new CodedError('KEYS_UNREADABLE');
      }
    },
    keys: (prefix) => turns.take(() => database.getAllKeys('values', IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
    commit(changes: Changes) {
      // A transaction closes as soon as anything else is awaited, so all is encrypted first.
      const rows = Promise.all(
        Object.entries(changes).map(async ([key, value]) => ({
          key,
          sealed: value === null ? null : await seal(key, value),
        })),
      );
      return turns.take(async () => write(await rows));
    },
  };
}

export const wipeAccountStorage = (userId: string): Promise<void> => deleteDB(databaseOf(userId));
