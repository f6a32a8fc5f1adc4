import { tokenStore } from '../tokenStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, String(value)),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

test('reads back the stored token', async () => {
  await tokenStore.setToken('secret');

  expect(await tokenStore.getToken()).toBe('secret');
});

test('a null token deletes the stored one', async () => {
  await tokenStore.setToken('secret');

  await tokenStore.setToken(null);

  expect(await tokenStore.getToken()).toBeNull();
});
