import { storedTokens, type TokenStore } from '@kosher/sdk/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session';

/** Holds only the account's id. The refresh token is an HttpOnly cookie. */
export const tokenStore: TokenStore = {
  useCookie: true,
  async load() {
    const stored = await AsyncStorage.getItem(KEY);
    return stored === null ? null : storedTokens.parse(JSON.parse(stored));
  },
  save: (tokens) => (tokens ? AsyncStorage.setItem(KEY, JSON.stringify(tokens)) : AsyncStorage.removeItem(KEY)),
};
