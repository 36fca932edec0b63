import {holdStarted, presentRequested} from 'store/presentation/slice';
import {DISPLAY, reportFrameDrawn} from 'store/presentation/testing/presenter';
import {openDemoMatter} from '../../../dev/testing/openDemoMatter';
import {selectBarState} from './barState';

let app;

const getMessage = () => app.select(selectBarState).message;

beforeEach(async () => {
  app = await openDemoMatter();
  app.openPage('C-41', 3);
  app.services.externalDisplay.connect(DISPLAY);
  app.dispatch(presentRequested());
});

test('reports a blank screen until the first page is drawn', () => {
  expect(getMessage()).toBe('Loading. The tribunal sees a blank screen');
});

test('names a page once it is drawn', () => {
  reportFrameDrawn(app);

  expect(getMessage()).toBe('The tribunal sees C-41, page 3');
});

test('names the previous page until the next one is drawn', () => {
  reportFrameDrawn(app);

  app.openPage('C-12', 4);

  expect(getMessage()).toBe('Loading. The tribunal sees C-41, page 3');
});

test('names the drawn page when Hold interrupts the next one', () => {
  reportFrameDrawn(app);
  app.openPage('C-12', 4);

  app.dispatch(holdStarted());

  expect(getMessage()).toBe('On hold. The tribunal sees C-41, page 3');
});

test('reports a blank screen when Hold interrupts the first page', () => {
  app.dispatch(holdStarted());

  expect(getMessage()).toBe('The tribunal sees a blank screen');
});
