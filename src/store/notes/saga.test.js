import {matterClosed} from 'store/matter/slice';
import {
  selectHasWriteFailed,
  selectPendingWrites,
} from 'store/pendingWrites/slice';
import {teamChangesReceived} from 'store/sync/actions';
import {listSavedRows, waitForWrites} from '../../../dev/testing/markups';
import {openDemoMatter} from '../../../dev/testing/openDemoMatter';
import {
  noteChanged,
  notesLoaded,
  selectNotes,
  selectNotesStatus,
} from './slice';

let app;

const typeNote = body =>
  app.dispatch(noteChanged({exhibitId: app.getExhibit('C-41').id, body}));
const listBodies = () => app.select(selectNotes).map(({body}) => body);
const waitForNotes = () =>
  app.waitForState(state => selectNotesStatus(state) === 'ready');

beforeEach(async () => {
  app = await openDemoMatter();
  await waitForNotes();
});

test('the last text typed survives a restart', async () => {
  ['A', 'As', "Ask'; --"].forEach(typeNote);
  await waitForWrites(app);

  app = await app.restart();
  await waitForNotes();

  expect(listBodies()).toEqual(["Ask'; --"]);
});

test('an edit is later than the stored note, even if the clock is behind it', async () => {
  const futureTime = Date.now() + 60000;
  typeNote('First');
  await waitForWrites(app);
  const database = await app.openDatabase();
  await database.executeBatch([
    ['UPDATE ExhibitNote SET updatedAt = ?, isPendingSync = 0', [futureTime]],
  ]);

  typeNote('Second');

  expect(await listSavedRows(app, 'ExhibitNote')).toMatchObject([
    {updatedAt: futureTime + 1, isPendingSync: 1},
  ]);
});

test('a cleared note leaves the list and keeps its row', async () => {
  typeNote('First');

  typeNote('');

  expect(listBodies()).toEqual([]);
  expect(await listSavedRows(app, 'ExhibitNote')).toMatchObject([{body: ''}]);
});

test('a reload after a sync keeps text that could not be saved', async () => {
  app.services.database.failNextWrite();
  typeNote('Unsaved');
  await app.waitForState(selectHasWriteFailed);
  const previousNotes = app.select(selectNotes);

  app.dispatch(teamChangesReceived());
  await app.waitForState(state => selectNotes(state) !== previousNotes);

  expect(listBodies()).toEqual(['Unsaved']);
});

test('a change after the matter has closed queues no record without a matter', () => {
  const exhibitId = app.getExhibit('C-41').id;
  app.dispatch(matterClosed());

  app.dispatch(noteChanged({exhibitId, body: 'Late'}));

  expect(app.select(selectPendingWrites).notes).toEqual({});
});

test('a note on an exhibit that the tablet lacks is not listed', () => {
  app.dispatch(notesLoaded([{exhibitId: crypto.randomUUID(), body: 'Early'}]));

  expect(listBodies()).toEqual([]);
});
