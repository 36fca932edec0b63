import {sampleImportRequested} from 'store/bundleImport/slice';
import {selectMatters} from 'store/matters/slice';

/** Imports the sample into the open workspace, and resolves with its Matter row. */
export function importSample({store, waitForState}) {
  store.dispatch(sampleImportRequested());
  return waitForState(state =>
    selectMatters(state).find(matter => matter.source === 'sample'),
  );
}
