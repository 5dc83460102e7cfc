import { tokenStore } from './tokenStore.js';

// Only the native module is replaced, so the library still validates the key and the value.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const valuesByKey = new Map();
  return {
    getValueWithKeyAsync: async (key) => valuesByKey.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void valuesByKey.set(key, value),
    deleteValueWithKeyAsync: async (key) => void valuesByKey.delete(key),
  };
});

test('readToken resolves to the last written token', async () => {
  await tokenStore.writeToken('first');
  await tokenStore.writeToken('second');
  expect(await tokenStore.readToken()).toBe('second');
});

test('readToken resolves to null after deleteToken', async () => {
  await tokenStore.writeToken('first');
  await tokenStore.deleteToken();
  expect(await tokenStore.readToken()).toBeNull();
});
