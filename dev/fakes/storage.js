/** @param {Map<string, string>} [entries] pass the same map again to simulate a relaunch */
export function createFakeKeyValueStorage(entries = new Map()) {
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItems: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    setItems: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    removeItems: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

/** @param {Map<string, string>} [entries] pass the same map again to simulate a relaunch */
export function createFakeSecureStorage(entries = new Map()) {
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };
}
