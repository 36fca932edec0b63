import {listPageLinks} from 'database/citationLinkRepository';
import {selectExhibitsByLabel} from 'store/matter/selectors';
import {matterOpenRequested} from 'store/matter/slice';
import {selectToast, toastCleared} from 'store/toast/slice';
import {selectLocation} from 'store/viewer/selectors';
import {createBundle} from '../../../companion/createBundle';
import {importFile} from '../../../dev/testing/importFile';
import {
  createPageEndsMatter,
  formatLink,
  PAGE_END_LINKS,
} from '../../../dev/testing/pageEndsMatter';
import {createSignedInStore} from '../../../dev/testing/signIn';
import {recognitionRequested} from './slice';

test('Recognise citations takes only a wrapped page from the line after "p."', async () => {
  const paths = await createPageEndsMatter('R-1.pdf');
  await createBundle(paths);
  const app = await createSignedInStore();
  const matterId = await importFile(app, paths.outputPath);
  app.store.dispatch(matterOpenRequested({matterId}));
  await app.waitForState(selectLocation);
  const {id} = app.select(selectExhibitsByLabel).get('R-1');

  app.store.dispatch(toastCleared());
  app.store.dispatch(recognitionRequested(id));
  await app.waitForState(selectToast);

  const database = await app.openDatabase();
  const pageLinks = await Promise.all(
    PAGE_END_LINKS.map((_, index) => listPageLinks(database, id, index + 1)),
  );
  expect(pageLinks.map(links => links.map(formatLink))).toEqual(PAGE_END_LINKS);
});
