import { storedTokens, type TokenStore } from '@kosher/sdk/auth';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  useCookie: false,
  async load() {
    const stored = await SecureStore.getItemAsync(KEY, OPTIONS);
    return stored === null ? null : storedTokens.parse(JSON.parse(stored));
  },
  save: (tokens) =>
    tokens ? SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS) : SecureStore.deleteItemAsync(KEY, OPTIONS),
};
