import {matterRefreshed} from 'store/matter/slice';
import {
  selectHasWriteFailed,
  selectPendingWrites,
  writeRetryRequested,
} from 'store/pendingWrites/slice';
import {selectToast} from 'store/toast/slice';
import {selectToolSettings, toolSettingChanged} from 'store/toolSettings/slice';
import {
  addStroke,
  deleteMarkups,
  listColors,
  listSavedRows,
  openMarkedPage,
  RED,
  restartAt,
  waitForWrites,
} from '../../../dev/testing/markups';
import {
  openDemoMatter,
  reopenMatter,
} from '../../../dev/testing/openDemoMatter';
import {selectCurrentMarkups} from './selectors';
import {markupsEdited} from './slice';

let app;

beforeEach(async () => {
  app = await openDemoMatter();
  await openMarkedPage(app, 'C-41', 3);
});

describe('saving', () => {
  test('a stroke survives a restart', async () => {
    const markup = addStroke(app);

    app = await restartAt(app, 'C-41', 3);

    expect(app.select(selectCurrentMarkups)).toEqual([markup]);
  });

  test('a deletion is a later tombstone that waits for sync', async () => {
    const markup = addStroke(app);

    deleteMarkups(app, [markup]);

    const [row] = await listSavedRows(app, 'Markup');
    expect(row).toMatchObject({deleted: 1, isPendingSync: 1, pathJson: 'null'});
    expect(row.updatedAt).toBeGreaterThan(markup.updatedAt);
  });

  test('a record of another matter is not drawn on an exhibit that it names', async () => {
    addStroke(app);
    await waitForWrites(app);
    const database = await app.openDatabase();
    await database.executeBatch([["UPDATE Markup SET matterId = 'other'", []]]);

    app = await restartAt(app, 'C-41', 3);

    expect(listColors(app)).toEqual([]);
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

    app = await restartAt(app, 'C-41', 3);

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
    await reopenMatter(app);
    await openMarkedPage(app, 'C-41', 3);

    expect(listColors(app)).toEqual([RED]);
  });
});
