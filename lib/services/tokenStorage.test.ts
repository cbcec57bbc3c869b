import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

it('reads the token that it stored', async () => {
  await tokenStorage.setToken('token');

  expect(await tokenStorage.getToken()).toBe('token');
});

it('reads null after a deletion', async () => {
  await tokenStorage.setToken('token');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

it('keeps the token out of backups', async () => {
  await tokenStorage.setToken('token');

  expect(SecureStore.setItemAsync.mock.lastCall[2].keychainAccessible).toBe('this-device-only');
});
