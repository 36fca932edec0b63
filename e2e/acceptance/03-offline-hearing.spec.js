import {EDITABLE_MATTER} from '../../dev/sample/matters.mjs';
import {expect, test} from '../support/fixtures';
import {drawLine, getMarkupShapes, selectTool} from '../support/markup';
import {getMatterCard} from '../support/matters';
import {presentPage} from '../support/presenting';
import {getSearchResults, searchFor} from '../support/search';
import {
  downloadMatter,
  openMatter,
  publishInMemory,
  startSharing,
  writeNote,
} from '../support/sharing';

test('Acceptance 3: offline, a downloaded matter is opened, searched, presented and annotated without a request', async ({
  app,
  page,
  demoBundles,
}) => {
  await app.signIn();
  await publishInMemory(app, demoBundles.editable, EDITABLE_MATTER);
  await downloadMatter(page, EDITABLE_MATTER);
  await startSharing(page, EDITABLE_MATTER);
  await expect(getMatterCard(page, EDITABLE_MATTER)).toContainText('Synced');
  await app.setOffline(true);
  await app.reload();

  await openMatter(page, EDITABLE_MATTER);
  await searchFor(page, 'thruster');
  await expect(getSearchResults(page).first()).toContainText(/thruster/i);
  const displayPage = await presentPage(app, 'C-41', 3);
  await selectTool(page, 'Pen');
  await drawLine(app);
  await expect(getMarkupShapes(displayPage)).toHaveCount(1);
  await writeNote(page, 'Put to the surveyor');

  await expect
    .poll(async () => (await app.getState('sync')).pendingCounts)
    .toEqual({[EDITABLE_MATTER.id]: 2});
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(
    await page.evaluate(() => window.preview.services.backend.requests),
  ).toEqual([]);
});
