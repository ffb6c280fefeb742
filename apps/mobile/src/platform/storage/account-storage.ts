import { bytesToJson, fromBase64, jsonToBytes, toBase64 } from '@kosher/crypto/encoding';
import type { Store } from '@kosher/sdk/storage/store';
import { CodedError } from '@kosher/types/errors';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { keysUnder, openJournalled } from './journal';

const rootOf = (userId: string) => `account/1/${userId}/`;
const keyNameOf = (userId: string) => `account.1.${userId}`;
const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A missing key is replaced only when nothing was stored under it. */
async function storageKey(userId: string): Promise<Uint8Array> {
  const stored = await SecureStore.getItemAsync(keyNameOf(userId), THIS_DEVICE_ONLY);
  if (stored) return fromBase64(stored);
  if ((await keysUnder(rootOf(userId))).length > 0) throw new CodedError('KEYS_UNREADABLE');
  const key = randomBytes(32);
  await SecureStore.setItemAsync(keyNameOf(userId), toBase64(key), THIS_DEVICE_ONLY);
  return key;
}

export async function openAccountStorage(userId: string): Promise<Store> {
  const secret = await storageKey(userId).catch(() => Promise.reject(new CodedError('KEYS_UNREADABLE')));
  const rows = await openJournalled(rootOf(userId));
  // A value is bound to its name, so that two cannot be swapped.
  const cipherFor = (key: string) => managedNonce(xchacha20poly1305)(secret, utf8ToBytes(key));
  const seal = (key: string, value: unknown) =>
    value === null ? null : toBase64(cipherFor(key).encrypt(jsonToBytes(value)));

  return {
    keys: (prefix) => rows.keys(prefix),
    async get(key) {
      const sealed = await rows.get(key);
      try {
        return sealed === null ? null : bytesToJson(cipherFor(key).decrypt(fromBase64(sealed)));
      } catch {
        throw new CodedError('KEYS_UNREADABLE');
      }
    },
    commit: (changes) =>
      rows.commit(Object.fromEntries(Object.entries(changes).map(([key, value]) => [key, seal(key, value)]))),
  };
}

export async function wipeAccountStorage(userId: string): Promise<void> {
  const keys = await keysUnder(rootOf(userId));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  await SecureStore.deleteItemAsync(keyNameOf(userId), THIS_DEVICE_ONLY);
}
