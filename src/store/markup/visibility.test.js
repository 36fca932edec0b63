import {displayChanged} from 'store/display/slice';
import {
  holdStarted,
  openPageShown,
  presentationStarted,
  revealRequested,
} from 'store/presentation/slice';
import {DISPLAY} from 'store/presentation/testing/presenter';
import {teamChangesReceived} from 'store/sync/actions';
import {
  addStroke,
  BLUE,
  deleteMarkups,
  listColors,
  openMarkedPage,
  waitForWrites,
} from '../../../dev/testing/markups';
import {openDemoMatter} from '../../../dev/testing/openDemoMatter';
import {selectCurrentMarkups} from './selectors';
import {colleaguesHiddenChanged, visibilityOverridden} from './slice';
import {selectNextVisibility, selectVisibleMarkups} from './visibility';

let app;

beforeEach(async () => {
  app = await openDemoMatter();
  await openMarkedPage(app, 'C-41', 3);
});

function startPresenting(mode = 'display') {
  app.dispatch(displayChanged(DISPLAY));
  app.dispatch(presentationStarted(mode));
}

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
    deleteMarkups(app, app.select(selectCurrentMarkups));

    expect(listColors(app)).toEqual([BLUE]);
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
