/**
 * Runs `write`, and puts the earlier values of `keys` back if it fails.
 *
 * On iOS, AsyncStorage changes its in-memory manifest before it writes the manifest's file, and the
 * next successful write stores that change. On a full disk the restoring writes fail too, but they
 * have then corrected the manifest in memory, which is all that is needed.
 * @param {string[]} keys every key that `write` sets or removes
 * @param {() => Promise<void>} write
 */
export async function writeWithRollback(keyValueStorage, keys, write) {
  const previousEntries = await keyValueStorage.getItems(keys);
  try {
    await write();
  } catch (error) {
    const storedEntries = previousEntries.filter(([, value]) => value !== null);
    const addedKeys = previousEntries.filter(([, value]) => value === null).map(([key]) => key);
    await Promise.allSettled([
      keyValueStorage.removeItems(addedKeys),
      keyValueStorage.setItems(storedEntries),
    ]);
    throw error;
  }
}
