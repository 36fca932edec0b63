import {NavigationCause} from 'domain/navigationCause';
import {sampleOpenRequested} from 'store/bundleImport/slice';
import {
  selectExhibitsByLabel,
  selectMatter,
  selectMatterId,
} from 'store/matter/selectors';
import {
  matterClosed,
  matterOpenRequested,
  matterRefreshed,
} from 'store/matter/slice';
import {selectToast} from 'store/toast/slice';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {
  selectBackStack,
  selectLocation,
  selectOpenExhibit,
  selectRegion,
  selectRotation,
} from './selectors';
import {
  backRequested,
  labelRequested,
  pageTurnRequested,
  regionChanged,
  rotationRequested,
} from './slice';

const REGION = {x: 0.1, y: 0.2, width: 0.5, height: 0.3};

function describePosition({select}) {
  return `${select(selectOpenExhibit).label} p${select(selectLocation).page}`;
}

function goTo({store}, label, page) {
  store.dispatch(labelRequested({label, page, cause: NavigationCause.GO_TO}));
}

async function openSampleAt(label, page) {
  const app = await createTestStore();
  app.store.dispatch(sampleOpenRequested());
  await app.waitForState(selectLocation);
  goTo(app, label, page);
  return app;
}

/** Replaces the exhibit `label` with the list that `revise` returns for it. */
function reviseExhibit({store}, label, revise) {
  const contents = store.getState().matter;
  const exhibits = contents.exhibits.flatMap(exhibit =>
    exhibit.label === label ? revise(exhibit) : exhibit,
  );
  store.dispatch(matterRefreshed({...contents, exhibits}));
}

async function reopenWithTarget(app, target) {
  const matterId = app.select(selectMatterId);
  app.store.dispatch(matterClosed());
  app.store.dispatch(matterOpenRequested({matterId, target}));
  await app.waitForState(selectLocation);
}

test('a page turn stops at the last page without a toast', async () => {
  const app = await openSampleAt('C-41', 5);

  app.store.dispatch(pageTurnRequested(1));

  expect(describePosition(app)).toBe('C-41 p5');
  expect(app.select(selectToast)).toBeNull();
});

test('Back undoes jumps one at a time and skips page turns', async () => {
  const app = await openSampleAt('C-41', 3);
  goTo(app, 'C-12', 1);
  app.store.dispatch(pageTurnRequested(1));
  goTo(app, 'R-7', 1);

  app.store.dispatch(backRequested());
  expect(describePosition(app)).toBe('C-12 p2');
  app.store.dispatch(backRequested());
  expect(describePosition(app)).toBe('C-41 p3');
});

test('Back undoes a move to a distant thumbnail', async () => {
  const app = await openSampleAt('C-41', 1);
  const cause = NavigationCause.PAGE_TURN;
  app.store.dispatch(labelRequested({label: 'C-41', page: 5, cause}));

  app.store.dispatch(backRequested());

  expect(describePosition(app)).toBe('C-41 p1');
});

test('a restart restores the matter, page and region', async () => {
  const app = await openSampleAt('C-41', 3);
  app.store.dispatch(regionChanged(REGION));

  const restartedApp = await app.restart();
  await restartedApp.waitForState(selectLocation);

  expect(describePosition(restartedApp)).toBe('C-41 p3');
  expect(restartedApp.select(selectRegion)).toEqual(REGION);
});

test('a matter that the user left is forgotten', async () => {
  const app = await openSampleAt('C-41', 3);
  const readLastMatterId = () =>
    app.services.settings.get('lastMatterId.guest');
  expect(await readLastMatterId()).toBe(app.select(selectMatter).id);

  app.store.dispatch(matterClosed());

  expect(await readLastMatterId()).toBeNull();
});

test('a rotation belongs to one page', async () => {
  const app = await openSampleAt('R-4', 2);
  const {id} = app.select(selectExhibitsByLabel).get('R-4');

  app.store.dispatch(rotationRequested());

  expect([1, 2].map(page => app.select(selectRotation, id, page))).toEqual([
    0, 90,
  ]);
});

test("a link's target opens instead of the last page", async () => {
  const app = await openSampleAt('C-41', 3);

  await reopenWithTarget(app, {label: 'C-12', page: 4});

  expect(describePosition(app)).toBe('C-12 p4');
});

test('a link to a missing exhibit says so on the last page', async () => {
  const app = await openSampleAt('C-41', 3);

  await reopenWithTarget(app, {label: 'C-999', page: 1});

  expect(app.select(selectToast).message).toBe('Not in this bundle');
  expect(describePosition(app)).toBe('C-41 p3');
});

test('a revision that shortens the open exhibit moves to its last page', async () => {
  const app = await openSampleAt('C-41', 5);

  reviseExhibit(app, 'C-41', exhibit => ({...exhibit, pageCount: 2}));

  expect(describePosition(app)).toBe('C-41 p2');
});

test('a revision that removes an exhibit leaves no way back to it', async () => {
  const app = await openSampleAt('C-41', 1);
  goTo(app, 'C-41', 5);
  const {id} = app.select(selectOpenExhibit);

  reviseExhibit(app, 'C-41', () => []);

  expect(app.select(selectOpenExhibit).id).not.toBe(id);
  expect(
    app.select(selectBackStack).map(({exhibitId}) => exhibitId),
  ).not.toContain(id);
});

test('a series of failed saves of the position is reported once', async () => {
  const app = await openSampleAt('C-41', 1);
  const database = await app.openDatabase();
  app.services.database.setWriteError('DISK_FULL');
  app.store.dispatch(pageTurnRequested(1));
  const firstToast = await app.waitForState(selectToast);

  app.store.dispatch(pageTurnRequested(1));
  await database.query('SELECT 1', []);

  expect(firstToast.tone).toBe('error');
  expect(app.select(selectToast)).toBe(firstToast);
});

test('the first exhibit that is added to an empty matter opens', async () => {
  const app = await openSampleAt('C-41', 3);
  const contents = app.store.getState().matter;
  app.store.dispatch(matterRefreshed({...contents, exhibits: []}));

  app.store.dispatch(matterRefreshed(contents));

  expect(describePosition(app)).toBe('C-2 p1');
});
