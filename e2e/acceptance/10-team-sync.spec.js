import {EDITABLE_MATTER} from '../../dev/sample/matters.mjs';
import {expect, test} from '../support/fixtures';
import {
  drawLine,
  getMarkupShapes,
  getPageMarkups,
  selectTool,
} from '../support/markup';
import {
  COLLEAGUE_EMAILS,
  joinMatter,
  publishOnServer,
} from '../support/sharing';
import {openPage} from '../support/viewer';

test("Acceptance 10: a highlight on tablet A appears on tablet B, with A's author id, when B reconnects", async ({
  launchTablet,
  request,
  server,
  demoBundles,
}) => {
  test.slow();
  await publishOnServer(request, server, demoBundles.editable);
  const [tabletA, tabletB] = await Promise.all(
    COLLEAGUE_EMAILS.map(async email => {
      const tablet = await launchTablet({
        serverUrl: server.url,
        batteryLevel: 0.1,
      });
      await joinMatter(tablet, email, EDITABLE_MATTER);
      await openPage(tablet.page, 'C-41', 3);
      return tablet;
    }),
  );
  const highlightsOnB = getMarkupShapes(tabletB.page, 'highlight');
  await tabletB.setOffline(true);

  await selectTool(tabletA.page, 'Highlighter');
  const syncResponse = tabletA.page.waitForResponse(/\/sync$/);
  await drawLine(tabletA);
  await syncResponse;
  await expect(highlightsOnB).toHaveCount(0);
  await tabletB.setOffline(false);

  await expect(highlightsOnB).toHaveCount(1);
  const {account} = await tabletA.getState('account');
  expect(await getPageMarkups(tabletB)).toMatchObject([
    {kind: 'highlight', authorId: account.userId},
  ]);
  await expect(tabletB.page.getByText('AO', {exact: true})).toBeVisible();
});
