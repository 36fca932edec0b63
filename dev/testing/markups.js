import {
  selectCurrentMarkups,
  selectIsExhibitLoaded,
} from 'store/markup/selectors';
import {
  markupsDeleteRequested,
  markupsEdited,
  redoRequested,
  undoRequested,
} from 'store/markup/slice';
import {selectPendingWrites} from 'store/pendingWrites/slice';
import {selectLocation, selectOpenExhibit} from 'store/viewer/selectors';

export const RED = '#D41F2C';
export const BLUE = '#1D5FD1';

/** Opens a page in a store from `openDemoMatter`, and resolves when its markings are loaded. */
export async function openMarkedPage(app, label, page) {
  app.openPage(label, page);
  await app.waitForState(state =>
    selectIsExhibitLoaded(state, app.getExhibit(label).id),
  );
}

/** Adds a stroke to the open page, as the pen does, and returns it. */
export function addStroke({dispatch, select}, changes) {
  const stroke = {
    documentSha256: select(selectOpenExhibit).documentSha256,
    kind: 'ink',
    colour: RED,
    visibility: 'team',
    path: {
      width: 0.003,
      points: [
        [0.2, 0.5, 0.5],
        [0.7, 0.5, 0.5],
      ],
    },
    ...changes,
  };
  dispatch(markupsEdited({...select(selectLocation), added: [stroke]}));
  return select(selectCurrentMarkups).at(-1);
}

export const deleteMarkups = ({dispatch, select}, markups) =>
  dispatch(markupsDeleteRequested({...select(selectLocation), markups}));

export const undoEdit = ({dispatch, select}) =>
  dispatch(undoRequested(select(selectLocation)));

export const redoEdit = ({dispatch, select}) =>
  dispatch(redoRequested(select(selectLocation)));

/** Returns the color of each marking on the open page. */
export const listColors = ({select}) =>
  select(selectCurrentMarkups).map(markup => markup.colour);

/** Resolves when every marking and note is in the database. */
export function waitForWrites({waitForState}) {
  return waitForState(state => {
    const {markups, notes} = selectPendingWrites(state);
    return Object.keys({...markups, ...notes}).length === 0;
  });
}

/** Returns the rows of `table` once every write has committed. */
export async function listSavedRows(app, table) {
  await waitForWrites(app);
  const database = await app.openDatabase();
  return database.query(`SELECT * FROM ${table} ORDER BY rowid`, []);
}

/** Restarts `app` once every write has committed, opens a page, and returns the new store. */
export async function restartAt(app, label, page) {
  await waitForWrites(app);
  const restartedApp = await app.restart();
  await openMarkedPage(restartedApp, label, page);
  return restartedApp;
}
