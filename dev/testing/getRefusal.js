import {describeFailure} from 'store/bundleImport/describeFailure';

/** Returns what the user is told when `startImport` fails, after checking that nothing was written to `tablet`. */
export async function getRefusal(tablet, startImport) {
  const initialState = await tablet.readState();
  const error = await startImport().then(
    () => null,
    reason => reason,
  );
  expect(error).not.toBeNull();
  expect(await tablet.readState()).toEqual(initialState);
  return {code: error.code, ...describeFailure(error)};
}
