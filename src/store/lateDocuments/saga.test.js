import {selectExhibits, selectMatter} from 'store/matter/selectors';
import {matterOpenRequested} from 'store/matter/slice';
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
import {waitForRemoval} from '../../../dev/testing/waitForRemoval';
import {
  additionCancelled,
  documentRemoveRequested,
  documentsAddRequested,
  draftEdited,
  draftsSubmitted,
  removalAnswered,
  selectLateDocuments,
} from './slice';

const paths = {};
beforeAll(async () => {
  paths.exhibit = writeTestFile(
    await createTextPdf(['Late invoice', 'Total']),
    'C-1a Invoice.pdf',
  );
  paths.submission = writeTestFile(
    await createTextPdf(['Closing']),
    'Closing submissions.pdf',
  );
  paths.damaged = writeTestFile('not a PDF', 'R-5.pdf');
});

let tablet;
let database;
beforeEach(async () => {
  tablet = await createSignedInStore();
  database = await tablet.openDatabase();
  await importFile(tablet, await writeTestBundle());
  tablet.store.dispatch(matterOpenRequested({matterId: MATTER_ID}));
  await tablet.waitForState(selectMatter);
});

async function waitForStatus(status) {
  await tablet.waitForState(
    state => selectLateDocuments(state).status === status,
  );
  return tablet.select(selectLateDocuments);
}

function pickFiles(...filePaths) {
  tablet.services.filePicker.queueSelection(...filePaths);
  tablet.store.dispatch(documentsAddRequested(MATTER_ID));
  return waitForStatus('editing');
}

const editDraft = (field, value) =>
  tablet.store.dispatch(draftEdited({field, value}));

function submitDrafts(expectedStatus = 'idle') {
  tablet.store.dispatch(draftsSubmitted());
  return waitForStatus(expectedStatus);
}

const waitForAddedDocument = () =>
  tablet.waitForState(state =>
    selectExhibits(state).find(exhibit => exhibit.isAddedOnTablet),
  );

async function addExhibit() {
  await pickFiles(paths.exhibit);
  await submitDrafts();
  return waitForAddedDocument();
}

async function importRevision(exhibits) {
  await importFile(tablet, await writeTestBundle({revision: 2, exhibits}));
  await tablet.waitForState(state => selectMatter(state).revision === 2);
  return tablet.select(selectExhibits).find(({label}) => label === 'C-1a');
}

test('adds an exhibit in label order and a submission after the briefs', async () => {
  await pickFiles(paths.submission, paths.exhibit);
  await submitDrafts();
  await waitForAddedDocument();

  const names = tablet
    .select(selectExhibits)
    .map(({label, title}) => label ?? title);
  expect(names).toEqual([
    'C-1',
    'C-1a',
    'C-2',
    'R-1',
    'Memorial',
    'Closing submissions',
  ]);
});

test('stores the text of each page', async () => {
  const {id} = await addExhibit();

  expect(
    await database.query(
      'SELECT text FROM PageText WHERE exhibitId = ? ORDER BY page',
      [id],
    ),
  ).toEqual([{text: 'Late invoice'}, {text: 'Total'}]);
});

test('uses the label that the user typed', async () => {
  await pickFiles(paths.exhibit);
  editDraft('labelText', 'r 009');
  await submitDrafts();

  expect((await waitForAddedDocument()).id).toBe(getTestExhibitId('R-9'));
});

test('shows the draft whose label is taken', async () => {
  await pickFiles(paths.exhibit);
  editDraft('labelText', 'C-2');

  const {drafts} = await submitDrafts('editing');

  expect(drafts[0].errors).toEqual({labelText: 'duplicate'});
});

test('names a damaged file and offers the others', async () => {
  const {drafts, rejectedFiles} = await pickFiles(paths.damaged, paths.exhibit);

  expect(rejectedFiles).toEqual([
    {fileName: 'R-5.pdf', code: 'UNREADABLE_PDF'},
  ]);
  expect(drafts).toMatchObject([{labelText: 'C-1a'}]);
});

test('keeps the form after a failed save, for another attempt', async () => {
  await pickFiles(paths.exhibit);
  editDraft('title', 'Typed title');
  tablet.services.fileSystem.failNextWrite();

  const {saveFailure} = await submitDrafts('editing');
  expect(saveFailure).toContain('out of storage');

  await submitDrafts();
  expect((await waitForAddedDocument()).title).toBe('Typed title');
});

test('does not reopen the form when saving is cancelled', async () => {
  const {drafts} = await pickFiles(paths.exhibit);

  tablet.store.dispatch(draftsSubmitted());
  tablet.store.dispatch(additionCancelled());

  await waitForRemoval(tablet.services.fileSystem, drafts[0].path);
  expect(tablet.select(selectLateDocuments).status).toBe('idle');
  expect(
    await database.query('SELECT id FROM Exhibit WHERE isAddedOnTablet'),
  ).toEqual([]);
});

test('a revision without its label leaves an added exhibit in place', async () => {
  const added = await addExhibit();

  expect(await importRevision({'C-1': ['contract']})).toEqual(
    expect.objectContaining({id: added.id, isWithdrawn: false}),
  );
});

test('a revision with its label takes over an added exhibit and keeps the work', async () => {
  const added = await addExhibit();
  await createWorkWriter(database).addMarking('C-1a');

  const exhibit = await importRevision({'C-1a': ['filed invoice']});

  expect(exhibit).toMatchObject({id: added.id, isAddedOnTablet: false});
  expect(
    await database.query(
      'SELECT filePath FROM Markup JOIN EarlierVersion USING (exhibitId, documentSha256)',
    ),
  ).toEqual([{filePath: added.filePath}]);
});

test.each([
  ['is deleted without work on it', () => {}, undefined],
  [
    'stays as withdrawn with a note on it',
    () => createWorkWriter(database).addNote('C-1a'),
    true,
  ],
])('a removed document %s', async (_, addWork, isWithdrawn) => {
  const added = await addExhibit();
  await addWork();

  tablet.store.dispatch(documentRemoveRequested(added));
  tablet.store.dispatch(removalAnswered(true));

  await tablet.waitForState(state =>
    selectExhibits(state).every(exhibit => !exhibit.isAddedOnTablet),
  );
  const exhibit = tablet.select(selectExhibits).find(({id}) => id === added.id);
  expect(exhibit?.isWithdrawn).toBe(isWithdrawn);
});
