import {ErrorCode} from 'services/errorCodes';
import {selectMatter} from 'store/matter/selectors';
import {
  matterClosed,
  matterOpenRequested,
  matterRefreshed,
} from 'store/matter/slice';
import {
  selectHasWriteFailed,
  writeRetryRequested,
} from 'store/pendingWrites/slice';
import {selectPresentationFrame} from 'store/presentation/selectors';
import {DISPLAY, reportFrameDrawn} from 'store/presentation/testing/presenter';
import {selectToast} from 'store/toast/slice';
import {selectLocation, selectRegion} from 'store/viewer/selectors';
import {regionChanged} from 'store/viewer/slice';
import {
  importDemoBundle,
  openDemoMatter,
  waitForMatter,
} from '../../../dev/testing/openDemoMatter';
import {
  listDeleteRequested,
  listSaveRequested,
  presentFromStopRequested,
  stopAddRequested,
  stopMoveRequested,
  stopNoteChanged,
  stopOpenRequested,
  stopRemoveRequested,
  stopStepRequested,
} from './actions';
import {
  selectActiveList,
  selectCurrentStopIndex,
  selectLists,
  selectListsStatus,
  selectStops,
} from './selectors';

let app;

const getStopPages = () => app.select(selectStops).map(({page}) => page);
const getStopId = index => app.select(selectStops)[index].id;
const waitForToast = message =>
  app.waitForState(
    state =>
      selectToast(state)?.message.includes(message) && selectToast(state),
  );

async function addStop(label, page) {
  app.openPage(label, page);
  app.dispatch(stopAddRequested());
  await waitForToast(`stop ${app.select(selectStops).length} `);
}

beforeEach(async () => {
  app = await openDemoMatter();
  for (const page of [1, 2, 3]) {
    await addStop('C-41', page);
  }
});

test('a stop restores its zoom after a restart', async () => {
  const region = {x: 0.1, y: 0.2, width: 0.5, height: 0.3};
  app.dispatch(regionChanged(region));
  app.dispatch(stopAddRequested());
  app.openPage('C-12', 1);
  app = await app.restart();

  app.dispatch(stopOpenRequested(getStopId(3)));

  expect(app.select(selectRegion)).toEqual(region);
});

test('a new order survives a restart', async () => {
  app.dispatch(stopMoveRequested({stopId: getStopId(2), toIndex: 0}));

  app = await app.restart();

  expect(getStopPages()).toEqual([3, 1, 2]);
});

test('a note survives a restart straight after a keystroke', async () => {
  app.dispatch(stopNoteChanged({stopId: getStopId(1), note: 'Who decided?'}));

  app = await app.restart();

  expect(app.select(selectStops)[1].note).toBe('Who decided?');
});

test('Undo puts a removed stop back at its index', async () => {
  app.dispatch(stopRemoveRequested(getStopId(1)));
  const {button} = await waitForToast('Stop removed');

  app.dispatch(button.action);

  expect(getStopPages()).toEqual([1, 2, 3]);
});

test('next continues from the current stop after a detour', () => {
  app.dispatch(stopOpenRequested(getStopId(1)));
  app.openPage('C-12', 5);

  app.dispatch(stopStepRequested(1));

  expect(app.select(selectLocation)).toEqual({
    exhibitId: app.getExhibit('C-41').id,
    page: 3,
  });
});

test('next does nothing at the last stop', () => {
  app.dispatch(stopOpenRequested(getStopId(2)));

  app.dispatch(stopStepRequested(1));

  expect(app.select(selectCurrentStopIndex)).toBe(2);
});

test('"Present from here" never shows the page that was open before', () => {
  app.services.externalDisplay.connect(DISPLAY);
  const shownPages = new Set();
  app.store.subscribe(() =>
    shownPages.add(app.select(selectPresentationFrame)?.page),
  );

  app.dispatch(presentFromStopRequested(getStopId(1)));

  expect([...shownPages]).toEqual([undefined, 2]);
});

test('a stop on a replaced exhibit is opened but not presented', async () => {
  await addStop('C-43', 1);
  await importDemoBundle(app, 'editableRevision2');
  await app.waitForState(state => selectMatter(state).revision === 2);
  app.services.externalDisplay.connect(DISPLAY);

  app.dispatch(presentFromStopRequested(getStopId(3)));

  expect(app.select(selectPresentationFrame)).toBeNull();
});

test('a named list has its own stops, and stays active after a restart', async () => {
  app.dispatch(listSaveRequested({id: 'second', name: 'Ms Talvik', stops: []}));
  await app.waitForState(state => selectActiveList(state).id === 'second');
  await addStop('C-12', 4);

  app = await app.restart();

  expect(app.select(selectActiveList)).toMatchObject({
    name: 'Ms Talvik',
    stops: [{page: 4}],
  });
});

test('Undo restores a deleted list with its stops', async () => {
  const firstList = app.select(selectActiveList);
  app.dispatch(listSaveRequested({id: 'second', name: 'Ms Talvik', stops: []}));
  await app.waitForState(state => selectActiveList(state).id === 'second');
  app.dispatch(listDeleteRequested(firstList));

  app.dispatch((await waitForToast('deleted')).button.action);
  await app.waitForState(state => selectLists(state).length === 2);

  expect(app.select(selectLists)).toContainEqual(firstList);
});

test('a failed write is reported, and the list returns to what is stored', async () => {
  app.services.database.failNextWrite(ErrorCode.DISK_FULL);

  app.dispatch(stopMoveRequested({stopId: getStopId(2), toIndex: 0}));
  await waitForToast('was not saved');
  await app.waitForState(state => selectListsStatus(state) === 'ready');

  expect(getStopPages()).toEqual([1, 2, 3]);
});

test('Undo is no longer offered once the matter closes', async () => {
  app.dispatch(stopRemoveRequested(getStopId(1)));
  await waitForToast('Stop removed');

  app.dispatch(matterClosed());

  expect(app.select(selectToast)).toBeNull();
});

test('the next stop does not reach the display if its exhibit is withdrawn', async () => {
  await addStop('C-12', 4);
  const contents = app.store.getState().matter;
  const exhibits = contents.exhibits.map(exhibit => ({
    ...exhibit,
    isWithdrawn: exhibit.label === 'C-12',
  }));
  app.dispatch(matterRefreshed({...contents, exhibits}));
  app.services.externalDisplay.connect(DISPLAY);
  app.dispatch(presentFromStopRequested(getStopId(2)));
  reportFrameDrawn(app);

  app.dispatch(stopStepRequested(1));

  expect(app.select(selectPresentationFrame).page).toBe(3);
  expect(app.select(selectToast).message).toContain('withdrawn');
});

describe('a note whose write failed', () => {
  beforeEach(async () => {
    app.services.database.failNextWrite(ErrorCode.DISK_FULL);
    app.dispatch(stopNoteChanged({stopId: getStopId(1), note: 'Who decided?'}));
    await app.waitForState(selectHasWriteFailed);
  });

  test('is still shown after the matter is reopened', async () => {
    const matterId = app.select(selectMatter).id;

    app.dispatch(matterClosed());
    app.dispatch(matterOpenRequested({matterId}));
    await waitForMatter(app);

    expect(app.select(selectStops)[1].note).toBe('Who decided?');
  });

  test('is stored by Try again', async () => {
    app.dispatch(writeRetryRequested());

    app = await app.restart();

    expect(app.select(selectStops)[1].note).toBe('Who decided?');
  });
});
