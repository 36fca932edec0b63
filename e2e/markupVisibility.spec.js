import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {
  drawLine,
  getLinePoints,
  getMarkupShapes,
  getPageMarkups,
  getToolbarButton,
  importRevision,
  openWithTool,
  selectTool,
} from './support/markup';
import {
  getPixelFraction,
  isRed,
  pollPixelFraction,
  presentPage,
} from './support/presenting';
import {getGoToField, openPage} from './support/viewer';

async function beginStroke(app) {
  const points = await getLinePoints(app.page);
  await app.pen.down(points[0]);
  await app.pen.move(
    ...points.slice(1).map(point => ({...point, pressure: 1})),
  );
  return () => app.pen.up(points.at(-1));
}

const getActiveInk = page =>
  page.getByTestId('active-ink').and(page.locator('[d*="Q"]'));

test.describe('while presenting', () => {
  let displayPage;

  test.beforeEach(async ({app, demoBundles}) => {
    await openWithTool(app, demoBundles.editable, 'Pen');
    displayPage = await presentPage(app, 'C-41', 3);
  });

  test('ink is on the display while it is drawn, and in every frame until it is saved', async ({
    app,
  }) => {
    const liftPen = await beginStroke(app);
    await pollPixelFraction(displayPage, isRed).toBeGreaterThan(0);
    const inkCounts = await displayPage.evaluateHandle(() => {
      const counts = [];
      new window.MutationObserver(() =>
        counts.push(
          document.querySelectorAll('[data-testid$="-ink"][d*="Q"]').length,
        ),
      ).observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      return counts;
    });

    await liftPen();

    await expect(getMarkupShapes(displayPage)).toHaveCount(1);
    await expect(getActiveInk(displayPage)).toHaveCount(0);
    expect(await inkCounts.jsonValue()).not.toContain(0);
  });

  test('a team-only stroke never reaches the display, and is flagged on the tablet', async ({
    app,
    page,
  }) => {
    await getToolbarButton(page, 'Next marking: for the tribunal').click();
    await expect(
      getToolbarButton(page, 'Next marking: team only'),
    ).toBeVisible();

    const liftPen = await beginStroke(app);
    await expect(getActiveInk(page)).toHaveCount(1);
    expect(await getPixelFraction(displayPage, isRed)).toBe(0);
    await liftPen();

    await expect(
      page.getByRole('img', {name: 'Hidden from the tribunal'}),
    ).toBeVisible();
    expect(await getPixelFraction(displayPage, isRed)).toBe(0);
  });

  test('the reveal button is disabled when it replaces "Show this page"', async ({
    app,
    page,
  }) => {
    await pressButton(page, 'Hold');
    await drawLine(app);
    const revealState = await page.evaluateHandle(() => {
      const state = {};
      new window.MutationObserver(() => {
        const button = document.querySelector(
          '[aria-label="1 marking hidden"]',
        );
        state.wasDisabledAtFirst ??= button?.hasAttribute('aria-disabled');
      }).observe(document.body, {childList: true, subtree: true});
      return state;
    });

    await pressButton(page, 'Show this page');

    await expect
      .poll(() => revealState.jsonValue())
      .toEqual({wasDisabledAtFirst: true});
  });

  test('one tap reveals a marking made in preparation', async ({app, page}) => {
    await pressButton(page, 'Hold');
    await drawLine(app);
    await pressButton(page, 'Show this page');

    await pressButton(page, '1 marking hidden');

    await expect(getMarkupShapes(displayPage)).toHaveCount(1);
  });

  test('Hold during a stroke takes it off the display and keeps its visibility', async ({
    app,
  }) => {
    const liftPen = await beginStroke(app);
    await expect(getActiveInk(displayPage)).toHaveCount(1);

    await app.callService('keyCommands', 'pressKey', 'h');
    await liftPen();

    await expect
      .poll(() => getPageMarkups(app))
      .toMatchObject([{visibility: 'tribunal'}]);
    await pollPixelFraction(displayPage, isRed).toBe(0);
  });
});

test('a marking on a replaced document is presented only after it is kept', async ({
  app,
  page,
  demoBundles,
}) => {
  await openWithTool(app, demoBundles.editable, 'Pen', ['C-43', 1]);
  await getToolbarButton(page, 'Next marking: team only').click();
  await drawLine(app);
  await importRevision(app, demoBundles.editableRevision2);
  await getGoToField(page).waitFor();
  const displayPage = await presentPage(app, 'C-43', 1);
  await expect(
    page.getByText('1 marking made on an earlier version'),
  ).toBeVisible();
  await expect(getMarkupShapes(displayPage)).toHaveCount(0);

  await pressButton(page, 'Review');
  await expect(
    getMarkupShapes(page.getByRole('img', {name: 'Earlier version, page 1'})),
  ).toHaveCount(1);
  await pressButton(page, 'Keep');

  await expect(getMarkupShapes(displayPage)).toHaveCount(1);
  await expect(page.getByText('made on an earlier version')).toBeHidden();
});

test('a read-only matter draws nothing and says why', async ({app, page}) => {
  await app.openSample();
  await openPage(page, 'C-41', 2);
  await selectTool(page, 'Pen');

  const liftPen = await beginStroke(app);
  await expect(getActiveInk(page)).toHaveCount(0);
  await liftPen();

  await expect(page.getByRole('dialog')).toContainText(/read-only/i);
  await expect(getMarkupShapes(page)).toHaveCount(0);
});
