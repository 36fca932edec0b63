import {selectLocation} from 'store/viewer/selectors';
import {
  addStroke,
  listColors,
  openMarkedPage,
  RED,
  restartAt,
  undoEdit,
  waitForWrites,
} from '../../../dev/testing/markups';
import {
  importDemoBundle,
  openDemoMatter,
  reopenMatter,
} from '../../../dev/testing/openDemoMatter';
import {selectEarlierPages} from './selectors';
import {earlierMarkupsKept, markupsDeleteRequested} from './slice';

let app;

describe('a marking on a replaced document', () => {
  let decision;

  beforeEach(async () => {
    app = await openDemoMatter();
    await openMarkedPage(app, 'C-43', 1);
    addStroke(app, {visibility: 'tribunal'});
    await waitForWrites(app);
    await reopenMatter(app, () => importDemoBundle(app, 'editableRevision2'));
    await openMarkedPage(app, 'C-43', 1);
    const {markups} = await app.waitForState(
      state => selectEarlierPages(state)[0],
    );
    decision = {...app.select(selectLocation), markups};
  });

  test('is not on the current version', () => {
    expect(listColors(app)).toEqual([]);
  });

  test('is kept on the chosen page', async () => {
    app.dispatch(earlierMarkupsKept({...decision, page: 2}));

    app = await restartAt(app, 'C-43', 2);

    expect(listColors(app)).toEqual([RED]);
    expect(app.select(selectEarlierPages)).toEqual([]);
  });

  test('returns to the earlier version when keeping it is undone', () => {
    app.dispatch(earlierMarkupsKept(decision));

    undoEdit(app);

    expect(listColors(app)).toEqual([]);
    expect(app.select(selectEarlierPages)).toHaveLength(1);
  });

  test('can be deleted', () => {
    app.dispatch(markupsDeleteRequested(decision));

    expect(app.select(selectEarlierPages)).toEqual([]);
  });
});
