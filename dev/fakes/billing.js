const STORAGE_KEY = 'billing:addon';

export function createFakeBilling({storage}) {
  return {
    isAvailable: true,
    async purchaseAddon() {
      storage.setItem(STORAGE_KEY, 'owned');
      return true;
    },
    restore: async () => storage.getItem(STORAGE_KEY) !== null,
  };
}
