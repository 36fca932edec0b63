import {presentRequested} from 'store/presentation/slice';
import {DISPLAY} from 'store/presentation/testing/presenter';
import {pageShown} from 'store/shownPages/slice';
import {selectLocation} from 'store/viewer/selectors';
import {openDemoMatter} from '../../../dev/testing/openDemoMatter';
import {selectBarState} from './barState';

let app;

const getMessage = () => app.select(selectBarState).message;
const reportOpenPageShown = () =>
  app.dispatch(pageShown(app.select(selectLocation)));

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
  reportOpenPageShown();

  expect(getMessage()).toBe('The tribunal sees C-41, page 3');
});

test('names the previous page until the next one is drawn', () => {
  reportOpenPageShown();

  app.openPage('C-12', 4);

  expect(getMessage()).toBe('Loading. The tribunal sees C-41, page 3');
});
