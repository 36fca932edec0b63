import {
  bundlePickRequested,
  importDismissed,
  selectBundleImport,
} from 'store/bundleImport/slice';

/** Picks the bundle at `path`, and resolves with the import's state once it has `status`. */
export async function startImport(testStore, path, status = 'succeeded') {
  testStore.services.filePicker.queueSelection(path);
  testStore.store.dispatch(bundlePickRequested());
  return waitForImportStatus(testStore, status);
}

export async function waitForImportStatus({select, waitForState}, status) {
  await waitForState(state => selectBundleImport(state).status === status);
  return select(selectBundleImport);
}

/** Imports the plain bundle at `path` through the store, and resolves with the matter's id. */
export async function importFile(testStore, path) {
  const {summary} = await startImport(testStore, path);
  testStore.store.dispatch(importDismissed());
  return summary.matterId;
}
