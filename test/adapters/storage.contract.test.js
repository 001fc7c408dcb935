import { keyValueStorage } from '@adapters/keyValueStorage';
import { secureStorage } from '@adapters/secureStorage';

import { createFakeKeyValueStorage, createFakeSecureStorage } from '../../dev/fakes/storage';

jest.mock('expo-secure-store', () => {
  const entries = new Map();
  return {
    getItemAsync: async (key) => entries.get(key) ?? null,
    setItemAsync: async (key, value) => entries.set(key, value),
    deleteItemAsync: async (key) => entries.delete(key),
  };
});

describe.each([
  ['phone', keyValueStorage],
  ['in-memory', createFakeKeyValueStorage()],
])('%s key-value storage', (_, storage) => {
  afterEach(async () => storage.removeItems(await storage.getAllKeys()));

  test('returns pairs in the order of the requested keys', async () => {
    await storage.setItems([
      ['a', '1'],
      ['b', '2'],
    ]);

    expect(await storage.getItems(['b', 'a'])).toEqual([
      ['b', '2'],
      ['a', '1'],
    ]);
  });

  test('returns null for a missing key', async () => {
    expect(await storage.getItems(['missing'])).toEqual([['missing', null]]);
  });

  test('replaces an existing value', async () => {
    await storage.setItems([['a', 'old']]);

    await storage.setItems([['a', 'new']]);

    expect(await storage.getItems(['a'])).toEqual([['a', 'new']]);
  });

  test('removes only the given keys', async () => {
    await storage.setItems([
      ['a', '1'],
      ['b', '2'],
    ]);

    await storage.removeItems(['a', 'missing']);

    expect(await storage.getAllKeys()).toEqual(['b']);
  });

  test('accepts empty batches', async () => {
    await storage.setItems([]);
    await storage.removeItems([]);

    expect(await storage.getItems([])).toEqual([]);
  });
});

describe.each([
  ['phone', secureStorage],
  ['in-memory', createFakeSecureStorage()],
])('%s secure storage', (_, storage) => {
  test('returns the stored value', async () => {
    await storage.setItem('tokens', 'secret');

    expect(await storage.getItem('tokens')).toBe('secret');
  });

  test('returns null after a removal', async () => {
    await storage.setItem('tokens', 'secret');

    await storage.removeItem('tokens');

    expect(await storage.getItem('tokens')).toBeNull();
  });
});
