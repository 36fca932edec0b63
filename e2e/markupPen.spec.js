import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {
  chooseOption,
  CROSSING_LINE,
  drawLine,
  getLinePoints,
  getMarkupShapes,
  getOnlyMarkup,
  openWithTool,
  selectTool,
} from './support/markup';
import {readColors} from './support/pixels';
import {waitForPage} from './support/viewer';

/** Returns the height in pixels of the red ink that crosses the window position `point`. */
async function measureInkHeight(page, {x, y}) {
  const colors = await readColors(page, {x, y: y - 10, width: 1, height: 20});
  return colors.reduce((sum, [, green]) => sum + (255 - green) / 224, 0);
}

// A low battery pauses text recognition, whose writes would use up `failNextWrite`.
test.use({appOptions: {batteryLevel: 0.1}});

test.beforeEach(({app, demoBundles}) =>
  openWithTool(app, demoBundles.editable, 'Pen'),
);

test.describe('the pen', () => {
  test('draws wider where it presses harder', async ({app, page}) => {
    await chooseOption(page, 'radio', 'Broad');
    const points = await getLinePoints(page);

    await app.pen.draw(
      points.map((point, index) => ({...point, pressure: index < 6 ? 0.1 : 1})),
    );

    await expect(getMarkupShapes(page)).toHaveCount(1);
    const lightHeight = await measureInkHeight(page, points[2]);
    expect(lightHeight).toBeGreaterThan(0.5);
    expect(await measureInkHeight(page, points[10])).toBeGreaterThan(
      2 * lightHeight,
    );
  });

  test('makes a dot with a tap', async ({app, page}) => {
    const [point] = await getLinePoints(page);

    await app.pen.draw([{...point, pressure: 1}]);

    await expect.poll(() => measureInkHeight(page, point)).toBeGreaterThan(0.5);
    expect((await getOnlyMarkup(app)).path.points).toHaveLength(1);
  });

  test('straightens a line when it rests at the end', async ({app, page}) => {
    const line = await getLinePoints(page);
    const points = line.map(({x, y}, index) => ({x, y: y + (index % 2) * 16}));
    await app.pen.down(points[0]);
    await app.pen.move(...points.slice(1));

    await expect.poll(() => measureInkHeight(page, points[5])).toBe(0);
    await expect
      .poll(() => measureInkHeight(page, line[5]))
      .toBeGreaterThan(0.5);
    await app.pen.up(points.at(-1));

    expect((await getOnlyMarkup(app)).path.points).toHaveLength(3);
  });

  test('shows ink during a stroke, with no render and no change to a finished stroke', async ({
    app,
    page,
  }) => {
    await drawLine(app, CROSSING_LINE);
    await expect(page.getByRole('img', {name: 'Has markings'})).toHaveCount(2);
    const points = await getLinePoints(page);
    const mutations = await getMarkupShapes(page).evaluateHandle(path => {
      const records = [];
      new window.MutationObserver(record => records.push(record)).observe(
        path.ownerSVGElement,
        {
          attributes: true,
          childList: true,
          subtree: true,
        },
      );
      return records;
    });

    const renderedNames = await app.recordRenders(async () => {
      await app.pen.down(points[0]);
      await app.pen.move(...points.slice(1));
    });

    expect(renderedNames).toEqual([]);
    expect(await mutations.evaluate(records => records.length)).toBe(0);
    await expect
      .poll(() => measureInkHeight(page, points[3]))
      .toBeGreaterThan(0.5);
  });

  test('keeps a stroke through a reload straight after it lifts', async ({
    app,
    page,
  }) => {
    await drawLine(app);

    await app.reload();

    await waitForPage(page, 'C-41, page 3');
    await expect(getMarkupShapes(page)).toHaveCount(1);
  });

  test('reports a failed write, and saves on Try again', async ({
    app,
    page,
  }) => {
    await app.callService('database', 'failNextWrite');
    await drawLine(app);
    await expect(page.getByText('could not be saved')).toBeVisible();

    await pressButton(page, 'Try again');
    await expect(page.getByText('not saved yet')).toBeHidden();
    await app.reload();

    await expect(getMarkupShapes(page)).toHaveCount(1);
  });

  test('that could not be saved is reported on Matters too', async ({
    app,
    page,
  }) => {
    await app.callService('database', 'failNextWrite');
    await drawLine(app);
    await expect(page.getByText('could not be saved')).toBeVisible();

    await pressButton(page, 'Matters');

    await expect(
      page.getByRole('button', {name: 'Import bundle file'}),
    ).toBeVisible();
    await expect(
      page.getByRole('alert').filter({hasText: 'not saved yet'}),
    ).toBeVisible();
  });

  test('keeps its color while the highlighter has another', async ({
    app,
    page,
  }) => {
    await chooseOption(page, 'radio', 'Blue');
    await selectTool(page, 'Highlighter');
    await chooseOption(page, 'radio', 'Pink');
    await selectTool(page, 'Pen');

    await drawLine(app);

    expect((await getOnlyMarkup(app)).colour).toBe('#1D5FD1');
  });
});
