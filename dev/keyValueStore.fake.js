/** AsyncStorage in memory. `onCall({ isWrite, keys, value })` runs first and may throw to fail a call. */
export function createFakeKeyValueStore(pairs = []) {
  const values = new Map(pairs);
  const store = {
    values,
    onCall: null,

    async multiGet(keys) {
      store.onCall?.({ isWrite: false, keys });
      return keys.map((key) => [key, values.get(key) ?? null]);
    },
    async getAllKeys() {
      store.onCall?.({ isWrite: false, keys: [] });
      return [...values.keys()];
    },
    async setItem(key, value) {
      store.onCall?.({ isWrite: true, keys: [key], value });
      values.set(key, value);
    },
    // As on iOS, the multi-key writes are not atomic.
    async multiSet(newPairs) {
      for (const [key, value] of newPairs) await store.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        store.onCall?.({ isWrite: true, keys: [key] });
        values.delete(key);
      }
    },
  };
  return store;
}
