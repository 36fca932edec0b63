/** The app includes no store billing library, so screens offer the firm licence only. */
export function createBilling() {
  return {
    isAvailable: false,
    purchaseAddon: async () => false,
    restore: async () => false,
  };
}
