import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStore } from './types';

const TOKEN_KEY = 'sessionToken';

export const tokenStore: TokenStore = {
  getToken: () => getItemAsync(TOKEN_KEY),
  setToken: (token) => (token ? setItemAsync(TOKEN_KEY, token) : deleteItemAsync(TOKEN_KEY)),
};
