import {NavigationCause} from 'domain/navigationCause';
import {sampleOpenRequested} from 'store/bundleImport/slice';
import {presentationStarted} from 'store/presentation/slice';
import {selectLocation} from 'store/viewer/selectors';
import {labelRequested, pageTurnRequested} from 'store/viewer/slice';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {pageFitChosen, selectPageFit} from './slice';

async function openSampleAtWidthFit() {
  const app = await createTestStore();
  app.store.dispatch(sampleOpenRequested());
  await app.waitForState(selectLocation);
  app.store.dispatch(pageFitChosen('width'));
  return app;
}

function jumpToPage({store}, cause) {
  store.dispatch(labelRequested({label: 'C-41', page: 3, cause}));
}

test('a restart keeps the chosen fit', async () => {
  const app = await openSampleAtWidthFit();

  const restartedApp = await app.restart();
  await restartedApp.waitForState(selectLocation);

  expect(restartedApp.select(selectPageFit)).toBe('width');
});

test('a presentation fits the whole page', async () => {
  const app = await openSampleAtWidthFit();

  app.store.dispatch(presentationStarted('rehearsal'));

  expect(app.select(selectPageFit)).toBe('page');
});

test('a search result and the page after it are fitted whole', async () => {
  const app = await openSampleAtWidthFit();

  jumpToPage(app, NavigationCause.SEARCH_RESULT);
  app.store.dispatch(pageTurnRequested(1));

  expect(app.select(selectPageFit)).toBe('page');
});

test('Go to after a search result returns to the chosen fit', async () => {
  const app = await openSampleAtWidthFit();
  jumpToPage(app, NavigationCause.SEARCH_RESULT);

  jumpToPage(app, NavigationCause.GO_TO);

  expect(app.select(selectPageFit)).toBe('width');
});
