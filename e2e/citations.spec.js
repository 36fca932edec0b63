import {SAMPLE_MATTER} from '../dev/sample/matters.mjs';
import {pressButton} from './support/buttons';
import {
  getCitationPoint,
  openBrief,
  recognizeCitations,
  tapCitation,
} from './support/citations';
import {expect, test} from './support/fixtures';
import {selectTool} from './support/markup';
import {
  isBlack,
  pollPixelFraction,
  presentPage,
  waitForDisplayedPage,
} from './support/presenting';
import {
  chooseViewerAction,
  getPageBox,
  openBundle,
  openPage,
  waitForPage,
} from './support/viewer';

const CLAIM = 'Statement of Claim';
const MEMORIAL = 'Claimant’s Memorial';
const SKELETON = 'Respondent’s Skeleton Argument';
const SAMPLE_URL = `app://matter/${SAMPLE_MATTER.id}`;

test.describe('a hyperlinked brief', () => {
  test.beforeEach(async ({app, demoBundles, page}) => {
    await openBundle(app, demoBundles.editable);
    await openBrief(page, CLAIM);
  });

  test('a citation opens the cited page, and Back returns', async ({
    app,
    page,
  }) => {
    await tapCitation(app, 'C-41');
    await waitForPage(page, 'C-41, page 3');

    await pressButton(page, `Back to ${CLAIM}, p. 1`);
    await waitForPage(page, `${CLAIM}, page 1`);
  });

  test('a wrapped citation is tappable on both lines', async ({app, page}) => {
    for (const lineIndex of [0, 1]) {
      await tapCitation(app, 'C-12', lineIndex);
      await waitForPage(page, 'C-12, page 4');
      await pressButton(page, `Back to ${CLAIM}, p. 1`);
      await waitForPage(page, `${CLAIM}, page 1`);
    }
  });

  test('a missing exhibit says "Not in this bundle"', async ({app, page}) => {
    await tapCitation(app, 'C-99');

    await expect(page.getByRole('alert')).toHaveText('Not in this bundle');
    await waitForPage(page, `${CLAIM}, page 1`);
  });

  test('a citation is tappable on a rotated page', async ({app, page}) => {
    await chooseViewerAction(page, 'Rotate page');
    await getPageBox(page);

    await tapCitation(app, 'C-41');

    await waitForPage(page, 'C-41, page 3');
  });

  test('a citation is a named link that needs no touch', async ({page}) => {
    await page
      .getByRole('link', {name: 'Exhibit C-41, page 3'})
      .dispatchEvent('click');

    await waitForPage(page, 'C-41, page 3');
  });

  test('with the pen selected, the stylus draws and a finger follows a citation', async ({
    app,
    page,
  }) => {
    await selectTool(page, 'Pen');
    const point = await getCitationPoint(page, 'C-41');
    await app.pen.draw([point, {x: point.x + 4, y: point.y}]);
    await expect(page.getByRole('button', {name: 'Undo'})).toBeEnabled();

    await app.touch.tap(point);

    await waitForPage(page, 'C-41, page 3');
  });

  test('the display shows no links', async ({app, page}) => {
    const displayPage = await app.connectDisplay();
    await pressButton(page, 'Present');

    await expect(displayPage.getByTestId(/^display-page-/)).toBeVisible();
    await expect(page.getByTestId('citation-C-41')).toBeVisible();
    await expect(displayPage.getByTestId(/^citation-/)).toHaveCount(0);
  });
});

test('Recognise citations links a typed exhibit', async ({app, page}) => {
  await app.openSample();
  await openPage(page, 'R-30', 1);

  await recognizeCitations(page);

  await expect(page.getByText('6 citations linked in R-30.')).toBeVisible();
  await tapCitation(app, 'C-44');
  await waitForPage(page, 'C-44, page 3');
});

test.describe('with background text recognition paused', () => {
  test.use({appOptions: {batteryLevel: 0.1}});

  test('Recognise citations links a scanned submission', async ({
    app,
    page,
  }) => {
    test.slow();
    await app.openSample();
    await openBrief(page, SKELETON);

    await recognizeCitations(page);

    await page.getByText(`8 citations linked in ${SKELETON}.`).waitFor();
    await tapCitation(app, 'C-12');
    await waitForPage(page, 'C-12, page 4');
  });
});

test('Cited in opens the citing page', async ({app, page}) => {
  await app.openSample();
  await openPage(page, 'C-41', 1);

  await page.getByRole('button', {name: /^Cited in/}).click();
  await page.getByRole('button', {name: `${MEMORIAL}, page 1`}).click();

  await waitForPage(page, `${MEMORIAL}, page 1`);
});

test('dragging the title transfers the citation as a hyperlink and as text', async ({
  app,
  page,
}) => {
  await app.openSample();
  await openPage(page, 'C-41', 3);

  const transfer = await page.evaluateHandle(() => new DataTransfer());
  await page
    .getByTestId('viewer-heading')
    .dispatchEvent('dragstart', {dataTransfer: transfer});

  const url = `${SAMPLE_URL}/exhibit/C-41?page=3`;
  expect(
    await transfer.evaluate(data => [
      data.getData('text/html'),
      data.getData('text/plain'),
    ]),
  ).toEqual([
    `<a href="${url}">Exhibit C-41, p. 3</a>`,
    `Exhibit C-41, p. 3 ${url}`,
  ]);
});

test('a link opens on the tablet while the display keeps its page', async ({
  app,
  page,
}) => {
  await app.openSample();
  const displayPage = await presentPage(app, 'C-41', 3);

  await app.openLink(`${SAMPLE_URL}/exhibit/R-7?page=2`);

  await waitForPage(page, 'R-7, page 2');
  await waitForDisplayedPage(app, displayPage, 'C-41', 3);
});

test('a link to an unknown matter opens Matters from another screen', async ({
  app,
  page,
}) => {
  await app.signIn();
  await page
    .getByRole('tab', {name: 'Settings'})
    .or(page.getByRole('button', {name: 'Settings'}))
    .click();

  await app.openLink(`${SAMPLE_URL}/exhibit/C-41?page=3`);

  await expect(page.getByText('Matter not on this tablet')).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'Matters', exact: true}),
  ).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Settings'})).toBeHidden();
});

test('while presenting, a link to an unknown matter opens Matters and the display is black', async ({
  app,
  demoBundles,
  page,
}) => {
  await openBundle(app, demoBundles.editable);
  const displayPage = await presentPage(app, 'C-41', 3);

  await app.openLink('app://matter/unknown/exhibit/C-41?page=3');

  await expect(page.getByText('Matter not on this tablet')).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'Matters', exact: true}),
  ).toBeVisible();
  await pollPixelFraction(displayPage, isBlack).toBe(1);
});
