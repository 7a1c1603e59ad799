/** An in-memory `KeyValueStorage`, also usable as `SecureStorage`. Tests inspect `items`. */
export function createMemoryStorage(initialItems = {}) {
  const items = new Map<string, string>(Object.entries(initialItems));
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
