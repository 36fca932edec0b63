import {
  documentsAddRequested,
  draftsSubmitted,
  selectLateDocuments,
} from 'store/lateDocuments/slice';
import {selectOpenSheet, tabOpened} from 'store/layout/slice';
import {selectExhibitById} from 'store/matter/selectors';
import {matterOpenRequested} from 'store/matter/slice';
import {teamChangesReceived} from 'store/sync/actions';
import {selectLocation} from 'store/viewer/selectors';
import {createWorkWriter} from '../../../dev/testing/createTestWorkspace';
import {importFile} from '../../../dev/testing/importFile';
import {createTextPdf} from '../../../dev/testing/matterDirectory';
import {createSignedInStore} from '../../../dev/testing/signIn';
import {
  getTestExhibitId,
  MATTER_ID,
  writeTestBundle,
  writeTestFile,
} from '../../../dev/testing/testBundles';
import {queryChanged, resultOpened, selectSearch} from './slice';

let tablet;
beforeEach(async () => {
  tablet = await createSignedInStore();
  await importFile(
    tablet,
    await writeTestBundle({exhibits: {'C-1': ['ask'], 'C-3': ['ask']}}),
  );
  tablet.store.dispatch(matterOpenRequested({matterId: MATTER_ID}));
  await tablet.waitForState(selectLocation);
  tablet.store.dispatch(tabOpened('search'));
  tablet.store.dispatch(queryChanged('ask'));
  await waitForResults(2);
});

async function waitForResults(totalCount) {
  await tablet.waitForState(
    state => selectSearch(state).totalCount === totalCount,
  );
  return tablet.select(selectSearch).results;
}

async function receiveNote(label) {
  await createWorkWriter(await tablet.openDatabase()).addNote(label);
  tablet.store.dispatch(teamChangesReceived());
}

test('a late document joins the results on screen in exhibit order', async () => {
  tablet.services.filePicker.queueSelection(
    writeTestFile(await createTextPdf(['ask']), 'C-2 Invoice.pdf'),
  );
  tablet.store.dispatch(documentsAddRequested(MATTER_ID));
  await tablet.waitForState(
    state => selectLateDocuments(state).status === 'editing',
  );

  tablet.store.dispatch(draftsSubmitted());

  const results = await waitForResults(3);
  expect(
    results.map(
      ({exhibitId}) => tablet.select(selectExhibitById, exhibitId).label,
    ),
  ).toEqual(['C-1', 'C-2', 'C-3']);
});

test('a colleague’s note joins the results on screen', async () => {
  await receiveNote('C-3');

  expect((await waitForResults(3)).map(({kind}) => kind)).toEqual([
    'page',
    'note',
    'page',
  ]);
});

test('opening a note result shows its exhibit and the note sheet', async () => {
  await receiveNote('C-3');
  const [, noteResult] = await waitForResults(3);

  tablet.store.dispatch(resultOpened(noteResult));

  expect(tablet.select(selectLocation).exhibitId).toBe(getTestExhibitId('C-3'));
  expect(tablet.select(selectOpenSheet)).toBe('note');
});
