/**
 * The part of AsyncStorage that the app uses. Like iOS, it writes one key at a time: once
 * `remainingWriteCount` is 0, every write fails, as after a kill or on a full disk.
 */
export function createMemoryStore() {
  const values = new Map();

  function recordWrite(key) {
    if (store.remainingWriteCount <= 0) throw new Error(`Disk full at key ${key}`);
    store.remainingWriteCount -= 1;
    store.writtenKeys.push(key);
  }

  const store = {
    values,
    writtenKeys: [],
    remainingWriteCount: Infinity,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        recordWrite(key);
        values.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        recordWrite(key);
        values.delete(key);
      }
    },
  };
  return store;
}
