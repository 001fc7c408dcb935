import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '@adapters/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));

test('stores a value so that a background task can read it on a locked phone', async () => {
  await secureStorage.setItem('tokens', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'secret', {
    keychainAccessible: 'after-first-unlock',
  });
});
