import {NavigationCause} from 'domain/navigationCause';
import {selectExhibits, selectMatter} from 'store/matter/selectors';
import {matterClosed} from 'store/matter/slice';
import {selectToast} from 'store/toast/slice';
import {
  pageRequested,
  pageTurnRequested,
  regionChanged,
} from 'store/viewer/slice';
import {
  importDemoBundle,
  openDemoMatter,
} from '../../../dev/testing/openDemoMatter';
import {
  selectIsLive,
  selectOutputFrame,
  selectPresentation,
  selectPresentationFrame,
} from './selectors';
import {
  blankToggled,
  holdStarted,
  openPageShown,
  presentationResumed,
  presentationStarted,
  presentationStopped,
  presentRequested,
  revealRequested,
} from './slice';
import {
  DISPLAY,
  drawStroke,
  receiveColleagueStroke,
  reportFrameDrawn,
} from './testing/presenter';

let app;

function getShownPage() {
  const frame = app.select(selectPresentationFrame);
  const exhibit = app
    .select(selectExhibits)
    .find(({id}) => id === frame?.exhibitId);
  return frame && `${exhibit.label}:${frame.page}`;
}

const getShownMarkupIds = () =>
  app.select(selectPresentationFrame).markups.map(({id}) => id);

beforeEach(async () => {
  app = await openDemoMatter();
  app.openPage('C-41', 3);
});

describe('without a display', () => {
  test('Present explains how to connect one', () => {
    app.dispatch(presentRequested());

    expect(app.select(selectPresentation)).toMatchObject({
      mode: 'off',
      isConnectHelpOpen: true,
    });
  });

  test('a display connected during a rehearsal stays black', () => {
    app.dispatch(presentationStarted('rehearsal'));
    app.services.externalDisplay.connect(DISPLAY);

    expect(app.select(selectOutputFrame)).toMatchObject({page: 3});
    expect(getShownPage()).toBeNull();
  });

  test('a rehearsal is not live', () => {
    app.dispatch(presentationStarted('rehearsal'));

    expect(app.select(selectIsLive)).toBe(false);
  });
});

test('a connected display is black until Present', () => {
  app.services.externalDisplay.connect(DISPLAY);

  expect(getShownPage()).toBeNull();
});

describe('while presenting C-41, page 3', () => {
  beforeEach(() => {
    app.services.externalDisplay.connect(DISPLAY);
    app.dispatch(presentRequested());
    reportFrameDrawn(app);
  });

  test.each(['GO_TO', 'STOP', 'EXHIBIT_LIST', 'CITATION'])(
    '%s reaches the display',
    cause => {
      app.openPage('C-12', 4, NavigationCause[cause]);

      expect(getShownPage()).toBe('C-12:4');
    },
  );

  test.each([
    'SEARCH_RESULT',
    'NOTE',
    'BACK',
    'EXTERNAL_LINK',
    'CITED_IN',
    'UNCONFIRMED_STOP',
  ])('%s puts the display on Hold', cause => {
    app.openPage('C-12', 4, NavigationCause[cause]);

    expect(getShownPage()).toBe('C-41:3');
  });

  test('a Go to that had to clamp puts the display on Hold', () => {
    app.openPage('C-12', 99);

    expect(getShownPage()).toBe('C-41:3');
  });

  test('opening a brief puts the display on Hold', () => {
    const brief = app.select(selectExhibits).find(({kind}) => kind === 'brief');

    app.dispatch(
      pageRequested({
        exhibitId: brief.id,
        page: 1,
        cause: NavigationCause.EXHIBIT_LIST,
      }),
    );

    expect(getShownPage()).toBe('C-41:3');
  });

  test('a page turn reaches the display', () => {
    app.dispatch(pageTurnRequested(1));

    expect(getShownPage()).toBe('C-41:4');
  });

  test('a link to an unknown matter makes the display black', async () => {
    app.services.links.openUrl('app://matter/unknown/exhibit/C-1');
    await app.waitForState(selectToast);

    expect(getShownPage()).toBeNull();
  });

  test('ending Blank returns to the page last shown, not one opened meanwhile', () => {
    app.dispatch(blankToggled());
    app.openPage('C-12', 4);
    app.dispatch(blankToggled());

    expect(getShownPage()).toBe('C-41:3');
  });

  test('a reconnected display is black until Resume', () => {
    app.services.externalDisplay.disconnect();
    app.services.externalDisplay.connect(DISPLAY);
    expect(getShownPage()).toBeNull();

    app.dispatch(presentationResumed());
    expect(getShownPage()).toBe('C-41:3');
  });

  test('leaving the matter blanks the display', () => {
    app.dispatch(matterClosed());

    expect(app.select(selectPresentationFrame)).toBeNull();
  });

  test('a revision that replaces the page on the display blanks it', async () => {
    app.openPage('C-43', 1);
    reportFrameDrawn(app);

    await importDemoBundle(app, 'editableRevision2');
    await app.waitForState(state => selectMatter(state).revision === 2);

    expect(getShownPage()).toBeNull();
  });

  test('the screen stays awake until presenting stops', () => {
    expect(app.services.keepAwake.getIsEnabled()).toBe(true);

    app.dispatch(presentationStopped());
    expect(app.services.keepAwake.getIsEnabled()).toBe(false);
  });

  describe('on Hold', () => {
    beforeEach(() => {
      app.dispatch(holdStarted());
    });

    test('zooming, drawing and turning pages leave the frame as it was', () => {
      const frame = app.select(selectPresentationFrame);

      app.dispatch(regionChanged({x: 0, y: 0, width: 0.5, height: 0.5}));
      drawStroke(app, 'tribunal');
      app.dispatch(pageTurnRequested(1));

      expect(app.select(selectPresentationFrame)).toEqual(frame);
    });

    test('Go to does not release it', () => {
      app.openPage('C-12', 4);

      expect(getShownPage()).toBe('C-41:3');
    });

    test('"Show this page" releases it', () => {
      app.openPage('C-12', 4);
      app.dispatch(openPageShown());

      expect(getShownPage()).toBe('C-12:4');
    });

    test('a stop releases it', () => {
      app.openPage('C-12', 4, NavigationCause.STOP);

      expect(getShownPage()).toBe('C-12:4');
    });
  });

  describe('markings', () => {
    test('only the presenter’s own markings for the tribunal are shown', async () => {
      const tribunalId = drawStroke(app, 'tribunal');
      drawStroke(app, 'team');
      await receiveColleagueStroke(app);

      expect(getShownMarkupIds()).toEqual([tribunalId]);
    });

    test('revealing one’s own leaves colleagues’ hidden', async () => {
      const teamId = drawStroke(app, 'team');
      await receiveColleagueStroke(app);

      app.dispatch(revealRequested('own'));

      expect(getShownMarkupIds()).toEqual([teamId]);
    });

    test('a reveal does not cover a marking that arrives later', async () => {
      const earlierId = await receiveColleagueStroke(app);
      app.dispatch(revealRequested('colleagues'));

      await receiveColleagueStroke(app);

      expect(getShownMarkupIds()).toEqual([earlierId]);
    });

    test('a reveal ends with the page', () => {
      drawStroke(app, 'team');
      app.dispatch(revealRequested('own'));

      app.dispatch(pageTurnRequested(1));
      app.dispatch(pageTurnRequested(-1));

      expect(getShownMarkupIds()).toEqual([]);
    });
  });
});
