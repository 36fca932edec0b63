/** @param createSettings Returns a new, empty `settings` service. */
export function describeSettingsContract(createSettings) {
  describe('settings contract', () => {
    let settings;

    beforeEach(async () => {
      settings = await createSettings();
    });

    test('returns null for a missing key', async () => {
      expect(await settings.get('key')).toBeNull();
    });

    test.each([false, 0, '', {pages: [1, 2]}])('stores %j', async value => {
      await settings.set('key', value);

      expect(await settings.get('key')).toEqual(value);
    });

    test('removes a key', async () => {
      await settings.set('key', true);
      await settings.remove('key');

      expect(await settings.get('key')).toBeNull();
    });
  });
}
