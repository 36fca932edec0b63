import {selectLocation} from 'store/viewer/selectors';
import {openDemoMatter} from '../../../dev/testing/openDemoMatter';
import {prioritizeDisplay, MAX_TABLET_DELAY_MS} from './prioritizeDisplay';
import {presentRequested} from './slice';
import {DISPLAY, reportFrameDrawn} from './testing/presenter';

let app;
let listener;

beforeEach(async () => {
  app = await openDemoMatter();
  listener = jest.fn();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('without a presentation, a page change notifies at once', () => {
  prioritizeDisplay(app.store).subscribe(listener);

  app.openPage('C-41', 3);

  expect(listener).toHaveBeenCalled();
});

describe('after a page change that reaches the display', () => {
  beforeEach(() => {
    app.services.externalDisplay.connect(DISPLAY);
    app.dispatch(presentRequested());
    reportFrameDrawn(app);
    prioritizeDisplay(app.store).subscribe(listener);
    app.openPage('C-41', 3);
    listener.mockClear();
  });

  test('subscribers are notified when the display has drawn the page', () => {
    reportFrameDrawn(app);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('subscribers are notified after the maximum delay if the display is slow', () => {
    jest.advanceTimersByTime(MAX_TABLET_DELAY_MS);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('the position is stored after the maximum delay if the display is slow', async () => {
  app.services.externalDisplay.connect(DISPLAY);
  app.dispatch(presentRequested());
  app.openPage('C-41', 3);

  await jest.advanceTimersByTimeAsync(MAX_TABLET_DELAY_MS);
  jest.useRealTimers();
  app = await app.restart();

  expect(app.select(selectLocation).page).toBe(3);
});
