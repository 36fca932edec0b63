import {NavigationCause} from 'domain/navigationCause';
import {selectListsStatus} from 'store/hearingList/selectors';
import {selectExhibitsByLabel, selectMatter} from 'store/matter/selectors';
import {matterClosed, matterOpenRequested} from 'store/matter/slice';
import {selectLocation} from 'store/viewer/selectors';
import {pageRequested} from 'store/viewer/slice';
import {ensureDemoBundles} from '../sample/demoBundles.mjs';
import {EDITABLE_MATTER} from '../sample/matters.mjs';
import {importFile} from './importFile';
import {createSignedInStore} from './signIn';

/** Imports the demo bundle `name` ('editable' or 'editableRevision2') through the store. */
export async function importDemoBundle(testStore, name) {
  await importFile(testStore, (await ensureDemoBundles())[name]);
}

/** Resolves, once the open matter is ready, with `testStore` and functions that operate the matter. */
export async function waitForMatter(testStore) {
  const {store, select, waitForState} = testStore;
  await waitForState(
    state => selectLocation(state) && selectListsStatus(state) === 'ready',
  );
  const getExhibit = label => select(selectExhibitsByLabel).get(label);
  return {
    ...testStore,
    dispatch: store.dispatch,
    getExhibit,
    openPage: (label, page, cause = NavigationCause.GO_TO) =>
      store.dispatch(
        pageRequested({exhibitId: getExhibit(label).id, page, cause}),
      ),
    /** Terminates the app and starts it again, which reopens the matter. */
    restart: async () => waitForMatter(await testStore.restart()),
  };
}

/** Signs in, and imports and opens the editable demo matter. */
export async function openDemoMatter() {
  const testStore = await createSignedInStore();
  await importDemoBundle(testStore, 'editable');
  testStore.store.dispatch(matterOpenRequested({matterId: EDITABLE_MATTER.id}));
  return waitForMatter(testStore);
}

/** Closes the open matter, awaits `beforeOpening` and opens the matter again. */
export async function reopenMatter(app, beforeOpening) {
  const matterId = app.select(selectMatter).id;
  app.dispatch(matterClosed());
  await beforeOpening?.();
  app.dispatch(matterOpenRequested({matterId}));
  await waitForMatter(app);
}
