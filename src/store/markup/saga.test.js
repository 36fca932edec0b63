import {displayChanged} from 'store/display/slice';
import {selectMatter} from 'store/matter/selectors';
import {
  matterClosed,
  matterOpenRequested,
  matterRefreshed,
} from 'store/matter/slice';
import {
  selectHasWriteFailed,
  selectPendingWrites,
  writeRetryRequested,
} from 'store/pendingWrites/slice';
import {
  holdStarted,
  openPageShown,
  presentationStarted,
  revealRequested,
} from 'store/presentation/slice';
import {teamChangesReceived} from 'store/sync/actions';
import {selectToast} from 'store/toast/slice';
import {selectToolSettings, toolSettingChanged} from 'store/toolSettings/slice';
import {selectLocation} from 'store/viewer/selectors';
import {
  addStroke,
  listSavedRows,
  openMarkedPage,
  waitForWrites,
} from '../../../dev/testing/markups';
import {
  importDemoBundle,
  openDemoMatter,
  waitForMatter,
} from '../../../dev/testing/openDemoMatter';
import {selectCurrentMarkups, selectEarlierPages} from './selectors';
import {
  colleaguesHiddenChanged,
  earlierMarkupsKept,
  markupsDeleteRequested,
  markupsEdited,
  redoRequested,
  undoRequested,
  visibilityOverridden,
} from './slice';
import {selectNextVisibility, selectVisibleMarkups} from './visibility';

const RED = '#D41F2C';
const BLUE = '#1D5FD1';

let app;

const listColors = () =>
  app.select(selectCurrentMarkups).map(({colour}) => colour);
const undoEdit = () => app.dispatch(undoRequested(app.select(selectLocation)));
const redoEdit = () => app.dispatch(redoRequested(app.select(selectLocation)));
const deleteMarkups = markups =>
  app.dispatch(
    markupsDeleteRequested({...app.select(selectLocation), markups}),
  );

function startPresenting(mode = 'display') {
  app.dispatch(
    displayChanged({name: 'HDMI', width: 1920, height: 1080, scale: 1}),
  );
  app.dispatch(presentationStarted(mode));
}

async function restartAt(label, page) {
  await waitForWrites(app);
  app = await app.restart();
  await openMarkedPage(app, label, page);
}

async function reopenMatter(beforeOpening) {
  const matterId = app.select(selectMatter).id;
  app.dispatch(matterClosed());
  await beforeOpening?.();
  app.dispatch(matterOpenRequested({matterId}));
  await waitForMatter(app);
}

beforeEach(async () => {
  app = await openDemoMatter();
  await openMarkedPage(app, 'C-41', 3);
});

describe('saving', () => {
  test('a stroke survives a restart', async () => {
    const markup = addStroke(app);

    await restartAt('C-41', 3);

    expect(app.select(selectCurrentMarkups)).toEqual([markup]);
  });

  test('a deletion is a later tombstone that waits for sync', async () => {
    const markup = addStroke(app);

    deleteMarkups([markup]);

    const [row] = await listSavedRows(app, 'Markup');
    expect(row).toMatchObject({deleted: 1, isPendingSync: 1, pathJson: 'null'});
    expect(row.updatedAt).toBeGreaterThan(markup.updatedAt);
  });

  test('a record of another matter is not drawn on an exhibit that it names', async () => {
    addStroke(app);
    await waitForWrites(app);
    const database = await app.openDatabase();
    await database.executeBatch([["UPDATE Markup SET matterId = 'other'", []]]);

    await restartAt('C-41', 3);

    expect(listColors()).toEqual([]);
  });

  test('a stroke on an exhibit of another matter is not written to the open one', () => {
    app.dispatch(
      markupsEdited({
        exhibitId: crypto.randomUUID(),
        page: 1,
        added: [{kind: 'ink'}],
      }),
    );

    expect(app.select(selectPendingWrites).markups).toEqual({});
  });

  test('a read-only matter refuses a stroke', async () => {
    const contents = app.store.getState().matter;
    app.dispatch(
      matterRefreshed({
        ...contents,
        matter: {...contents.matter, source: 'sample'},
      }),
    );

    addStroke(app);

    expect(await listSavedRows(app, 'Markup')).toEqual([]);
  });

  test('each tool remembers its own color after a restart', async () => {
    app.dispatch(toolSettingChanged({tool: 'pen', colour: 'blue'}));

    await restartAt('C-41', 3);

    expect(app.select(selectToolSettings)).toMatchObject({
      pen: {colour: 'blue'},
      highlighter: {colour: 'yellow'},
    });
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    app.services.database.failNextWrite();
    addStroke(app);
    await app.waitForState(selectHasWriteFailed);
  });

  test('is reported', () => {
    expect(app.select(selectToast).message).toMatch(/could not be saved/);
  });

  test('is saved by Try again', async () => {
    app.dispatch(writeRetryRequested());

    expect(await listSavedRows(app, 'Markup')).toHaveLength(1);
    expect(app.select(selectHasWriteFailed)).toBe(false);
  });

  test('is saved when the app goes to the background', async () => {
    app.services.appState.setState('background');

    expect(await listSavedRows(app, 'Markup')).toHaveLength(1);
  });

  test('is saved with the next stroke', async () => {
    addStroke(app);

    expect(await listSavedRows(app, 'Markup')).toHaveLength(2);
  });

  test('is still on its page when the matter is reopened', async () => {
    await reopenMatter();
    await openMarkedPage(app, 'C-41', 3);

    expect(listColors()).toEqual([RED]);
  });
});

describe('history', () => {
  test('undoing a deletion creates a new id', () => {
    const markup = addStroke(app);
    deleteMarkups([markup]);

    undoEdit();

    const [restored] = app.select(selectCurrentMarkups);
    expect(restored.path).toEqual(markup.path);
    expect(restored.id).not.toBe(markup.id);
  });

  test('steps back and forth through strokes and Clear page', () => {
    deleteMarkups([addStroke(app), addStroke(app, {colour: BLUE})]);

    const steps = [
      undoEdit,
      undoEdit,
      undoEdit,
      redoEdit,
      redoEdit,
      redoEdit,
    ].map(step => {
      step();
      return listColors();
    });

    expect(steps).toEqual([[RED, BLUE], [RED], [], [RED], [RED, BLUE], []]);
  });

  test('is saved', async () => {
    addStroke(app);
    addStroke(app, {colour: BLUE});
    undoEdit();

    await restartAt('C-41', 3);

    expect(listColors()).toEqual([RED]);
  });

  test('a new stroke ends redo', () => {
    addStroke(app);
    undoEdit();
    addStroke(app, {colour: BLUE});

    redoEdit();

    expect(listColors()).toEqual([BLUE]);
  });

  test('the toast of Clear page undoes it', () => {
    deleteMarkups([addStroke(app)]);

    app.dispatch(app.select(selectToast).button.action);

    expect(listColors()).toEqual([RED]);
  });

  test('a new stroke dismisses the toast whose Undo would now delete it', () => {
    deleteMarkups([addStroke(app)]);

    addStroke(app, {colour: BLUE});

    expect(app.select(selectToast)).toBeNull();
  });

  test('undo never changes another page', () => {
    addStroke(app);
    app.openPage('C-41', 4);

    undoEdit();

    app.openPage('C-41', 3);
    expect(listColors()).toEqual([RED]);
  });
});

describe('a colleague’s marking', () => {
  let ownMarkup;

  beforeEach(async () => {
    ownMarkup = addStroke(app);
    addStroke(app, {colour: BLUE});
    await waitForWrites(app);
    const database = await app.openDatabase();
    await database.executeBatch([
      [
        "UPDATE Markup SET authorId = 'tom', updatedAt = updatedAt + 1 WHERE colour = ?",
        [BLUE],
      ],
    ]);
    app.dispatch(teamChangesReceived());
    await app.waitForState(state =>
      selectCurrentMarkups(state).some(({authorId}) => authorId === 'tom'),
    );
  });

  test('arrives without replacing unchanged markings', () => {
    expect(app.select(selectCurrentMarkups)[0]).toBe(ownMarkup);
  });

  test('cannot be deleted', () => {
    deleteMarkups(app.select(selectCurrentMarkups));

    expect(listColors()).toEqual([BLUE]);
  });

  test('can be hidden', () => {
    app.dispatch(colleaguesHiddenChanged(true));

    expect(app.select(selectVisibleMarkups)).toEqual([ownMarkup]);
  });

  test('is not hidden on the tablet while it is revealed to the tribunal', () => {
    app.dispatch(colleaguesHiddenChanged(true));
    startPresenting();

    app.dispatch(revealRequested('colleagues'));

    expect(app.select(selectVisibleMarkups)).toHaveLength(2);
  });
});

describe('the next stroke', () => {
  test.each([
    ['display', 'tribunal'],
    ['rehearsal', 'team'],
  ])('in the mode %s is for the %s', (mode, expectedVisibility) => {
    startPresenting(mode);

    expect(app.select(selectNextVisibility)).toBe(expectedVisibility);
  });

  test('follows the toggle across pages', () => {
    app.dispatch(visibilityOverridden('tribunal'));

    app.openPage('C-41', 4);

    expect(app.select(selectNextVisibility)).toBe('tribunal');
  });

  test('stays team-only after a hold', () => {
    startPresenting();
    app.dispatch(visibilityOverridden('team'));

    app.dispatch(holdStarted());
    app.dispatch(openPageShown());

    expect(app.select(selectNextVisibility)).toBe('team');
  });

  test('ignores a team-only toggle from before presenting', () => {
    app.dispatch(visibilityOverridden('team'));

    startPresenting();

    expect(app.select(selectNextVisibility)).toBe('tribunal');
  });

  test('ignores a tribunal toggle once the page is no longer live', () => {
    startPresenting();
    app.dispatch(visibilityOverridden('tribunal'));

    app.dispatch(holdStarted());

    expect(app.select(selectNextVisibility)).toBe('team');
  });
});

describe('a marking on a replaced document', () => {
  let decision;

  beforeEach(async () => {
    await openMarkedPage(app, 'C-43', 1);
    addStroke(app, {visibility: 'tribunal'});
    await waitForWrites(app);
    await reopenMatter(() => importDemoBundle(app, 'editableRevision2'));
    await openMarkedPage(app, 'C-43', 1);
    const {markups} = await app.waitForState(
      state => selectEarlierPages(state)[0],
    );
    decision = {...app.select(selectLocation), markups};
  });

  test('is not on the current version', () => {
    expect(listColors()).toEqual([]);
  });

  test('is kept on the chosen page', async () => {
    app.dispatch(earlierMarkupsKept({...decision, page: 2}));

    await restartAt('C-43', 2);

    expect(listColors()).toEqual([RED]);
    expect(app.select(selectEarlierPages)).toEqual([]);
  });

  test('returns to the earlier version when keeping it is undone', () => {
    app.dispatch(earlierMarkupsKept(decision));

    undoEdit();

    expect(listColors()).toEqual([]);
    expect(app.select(selectEarlierPages)).toHaveLength(1);
  });

  test('can be deleted', () => {
    app.dispatch(markupsDeleteRequested(decision));

    expect(app.select(selectEarlierPages)).toEqual([]);
  });
});
