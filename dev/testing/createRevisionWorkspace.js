import {createTestWorkspace} from './createTestWorkspace';
import {writeTestBundle} from './testBundles';

// Against the first revision: C-1 is unchanged, C-2 replaced, C-3 new and R-1 withdrawn.
export const SECOND_EXHIBITS = {
  'C-1': ['contract', ''],
  'C-2': ['corrected letter', 'annex'],
  'C-3': ['invoice'],
};

/** Returns a `createTestWorkspace` that holds revision 1 of the test matter, and can import revision 2. */
export async function createRevisionWorkspace() {
  const tablet = await createTestWorkspace();
  await tablet.importFile(await writeTestBundle());

  return {
    ...tablet,
    async importRevision(options, callbacks) {
      const path = await writeTestBundle({
        revision: 2,
        exhibits: SECOND_EXHIBITS,
        ...options,
      });
      return tablet.importFile(path, callbacks);
    },
    readTable: async name => (await tablet.readState()).rows[name],
    hasFile: async ({filePath}) => filePath in (await tablet.readState()).files,
  };
}
