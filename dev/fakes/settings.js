export function createFakeSettings({storage}) {
  const getStorageKey = key => `settings:${key}`;
  return {
    get: async key => JSON.parse(storage.getItem(getStorageKey(key))),
    async set(key, value) {
      storage.setItem(getStorageKey(key), JSON.stringify(value));
    },
    async remove(key) {
      storage.removeItem(getStorageKey(key));
    },
  };
}
