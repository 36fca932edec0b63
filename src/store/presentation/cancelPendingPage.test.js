import {NavigationCause} from 'domain/navigationCause';
import {displayCleared, pageShown} from 'store/shownPages/slice';
import {regionChanged} from 'store/viewer/slice';
import {openDemoMatter} from '../../../dev/testing/openDemoMatter';
import {selectIsLive, selectPresentationFrame} from './selectors';
import {
  blankToggled,
  holdStarted,
  openPageShown,
  presentationResumed,
  presentationStopped,
  presentRequested,
} from './slice';
import {DISPLAY, drawStroke, reportFrameDrawn} from './testing/presenter';

let app;

const getFrame = () => app.select(selectPresentationFrame);

/** Blanks the display, which unmounts its page, and ends Blank. */
function toggleBlankTwice() {
  app.dispatch(blankToggled());
  app.dispatch(displayCleared());
  app.dispatch(blankToggled());
}

beforeEach(async () => {
  app = await openDemoMatter();
  app.openPage('C-41', 3);
  app.services.externalDisplay.connect(DISPLAY);
  app.dispatch(presentRequested());
});

test('Hold before the first page is drawn keeps the display black', () => {
  app.dispatch(holdStarted());

  expect(getFrame()).toBeNull();
});

describe('while a page loads over a zoomed and marked one', () => {
  let drawnFrame;

  beforeEach(() => {
    reportFrameDrawn(app);
    app.dispatch(regionChanged({x: 0, y: 0, width: 0.5, height: 0.5}));
    drawStroke(app, 'tribunal');
    drawnFrame = getFrame();
    app.openPage('C-12', 4);
  });

  test('Hold keeps the drawn frame', () => {
    app.dispatch(holdStarted());

    expect(getFrame()).toEqual(drawnFrame);
  });

  test('a move that causes Hold keeps the drawn frame', () => {
    app.openPage('C-41', 1, NavigationCause.SEARCH_RESULT);

    expect(getFrame()).toEqual(drawnFrame);
  });

  test('Hold after a second undrawn page keeps the drawn frame', () => {
    app.openPage('C-12', 5);

    app.dispatch(holdStarted());

    expect(getFrame()).toEqual(drawnFrame);
  });

  test('Hold after a repeated Present keeps the drawn frame', () => {
    app.dispatch(presentRequested());

    app.dispatch(holdStarted());

    expect(getFrame()).toEqual(drawnFrame);
  });

  test('Hold keeps a page that was reported after the next one was chosen', () => {
    const lateFrame = getFrame();
    app.openPage('C-12', 5);
    app.dispatch(pageShown(lateFrame));

    app.dispatch(holdStarted());

    expect(getFrame()).toEqual(lateFrame);
  });

  test('"Show this page" shows the page that Hold withdrew', () => {
    app.dispatch(holdStarted());

    app.dispatch(openPageShown());

    expect(getFrame()).toMatchObject({page: 4});
  });

  test('Blank ends on the drawn frame', () => {
    toggleBlankTwice();

    expect(getFrame()).toEqual(drawnFrame);
  });

  test('Resume after a disconnection shows the drawn frame', () => {
    app.services.externalDisplay.disconnect();
    app.dispatch(displayCleared());
    app.services.externalDisplay.connect(DISPLAY);

    app.dispatch(presentationResumed());

    expect(getFrame()).toEqual(drawnFrame);
  });

  test('Blank in the next presentation does not end on this one’s frame', () => {
    app.dispatch(presentationStopped());
    app.dispatch(displayCleared());
    app.dispatch(presentRequested());

    toggleBlankTwice();

    expect(getFrame()).toBeNull();
  });
});

describe('while the same page loads again after Blank', () => {
  beforeEach(() => {
    reportFrameDrawn(app);
    toggleBlankTwice();
  });

  test('Hold keeps the display black', () => {
    app.dispatch(holdStarted());

    expect(getFrame()).toBeNull();
  });

  test('a second Blank ends live', () => {
    toggleBlankTwice();

    expect(app.select(selectIsLive)).toBe(true);
  });
});
