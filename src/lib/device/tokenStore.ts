import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { TokenStore } from './types';

const TOKEN_KEY = 'sessionToken';
/** A session has one push token, so a restored backup must not copy it to a second phone. */
const STORE_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  getToken: () => getItemAsync(TOKEN_KEY),
  setToken: (token) =>
    token ? setItemAsync(TOKEN_KEY, token, STORE_OPTIONS) : deleteItemAsync(TOKEN_KEY),
};
