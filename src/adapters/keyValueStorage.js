import AsyncStorage from '@react-native-async-storage/async-storage';

import { wrapWriteErrors } from './storageErrors';

// AsyncStorage's batch writes reject an empty array.
export const keyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),

  /** Resolves with a `[key, value]` pair for each key; the value of a missing key is null. */
  getItems: (keys) => AsyncStorage.multiGet(keys),

  /** Writes `[key, value]` pairs: in one transaction on Android, not atomically on iOS. */
  async setItems(pairs) {
    if (pairs.length > 0) await wrapWriteErrors(() => AsyncStorage.multiSet(pairs));
  },

  async removeItems(keys) {
    if (keys.length > 0) await wrapWriteErrors(() => AsyncStorage.multiRemove(keys));
  },
};
