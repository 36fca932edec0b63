import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {interpolatePoints} from './support/input';
import {
  convertToWindow,
  drawLine,
  findWord,
  getCenter,
  getLinePoints,
  getMarkupShapes,
  getPageMarkups,
  getToolbarButton,
  openWithTool,
  selectTool,
} from './support/markup';
import {readColors} from './support/pixels';
import {getPageBox, waitForPage} from './support/viewer';

const CROSSING_LINE = [
  {x: 0.45, y: 0.85},
  {x: 0.45, y: 0.95},
];

async function getOnlyMarkup(app) {
  await expect.poll(() => getPageMarkups(app)).toHaveLength(1);
  return (await getPageMarkups(app))[0];
}

/** Returns the height in pixels of the red ink that crosses the window position `point`. */
async function measureInkHeight(page, {x, y}) {
  const colors = await readColors(page, {x, y: y - 10, width: 1, height: 20});
  return colors.reduce((sum, [, green]) => sum + (255 - green) / 224, 0);
}

async function chooseOption(page, role, name) {
  await getToolbarButton(page, 'Colour and options').click();
  await page.getByRole(role, {name}).click();
  await page.mouse.click(5, 5);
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

test.describe('a finger', () => {
  test('draws at even width', async ({app, page}) => {
    const points = await getLinePoints(page);

    await app.touch.drag(
      points.map((point, index) => ({...point, force: index / points.length})),
    );

    const pressures = (await getOnlyMarkup(app)).path.points.map(
      ([, , pressure]) => pressure,
    );
    expect(new Set(pressures)).toEqual(new Set([0.5]));
  });

  test('draws again with the switch', async ({app, page}) => {
    await drawLine(app);
    await chooseOption(page, 'switch', 'Draw with a finger');

    await app.touch.drag(await getLinePoints(page, CROSSING_LINE));

    await expect(getMarkupShapes(page)).toHaveCount(2);
  });

  test('resting as a palm during a stroke neither draws nor moves the page', async ({
    app,
    page,
  }) => {
    const box = await getPageBox(page);
    const points = await getLinePoints(page);
    const palmPoints = await getLinePoints(page, [
      {x: 0.9, y: 0.7},
      {x: 0.2, y: 0.6},
    ]);
    await app.pen.down(points[0]);
    await app.pen.move(...points.slice(1, 6));

    await app.touch.drag(palmPoints, {shouldRelease: false});
    await app.pen.move(...points.slice(6));
    await app.pen.up(points.at(-1));
    await app.touch.end();

    const {path} = await getOnlyMarkup(app);
    expect(path.points.at(-1)[0]).toBeCloseTo(0.7, 2);
    expect(path.points.filter(([, y]) => Math.abs(y - 0.9) > 0.002)).toEqual(
      [],
    );
    expect(await getPageBox(page)).toEqual(box);
  });

  for (const toolName of ['Highlighter', 'Eraser']) {
    test(`pinching over a stroke with the ${toolName} zooms and edits nothing`, async ({
      app,
      page,
    }) => {
      const points = await getLinePoints(page);
      await app.touch.drag(points);
      const markup = await getOnlyMarkup(app);
      const {width} = await getPageBox(page);
      await selectTool(page, toolName);

      await app.touch.drag(points.slice(2, 5), {shouldRelease: false});
      await app.touch.pinch(points[6], 70, 200);

      expect((await getPageBox(page)).width).toBeGreaterThan(2 * width);
      expect(await getPageMarkups(app)).toEqual([markup]);
    });
  }
});

test.describe('the highlighter', () => {
  test.beforeEach(({page}) => selectTool(page, 'Highlighter'));

  test('snaps to words across lines and leaves them dark', async ({
    app,
    page,
  }) => {
    const [first, last] = [
      await findWord(app, 'port'),
      await findWord(app, 'envelope'),
    ];
    const [corner] = await convertToWindow(page, [first]);
    const clip = {...corner, width: 80, height: 10};
    const getDarkestRed = async () =>
      Math.min(...(await readColors(page, clip)).map(([red]) => red));
    const darkestRed = await getDarkestRed();

    await drawLine(app, [getCenter(first), getCenter(last)]);

    const {rects} = (await getOnlyMarkup(app)).path;
    expect(rects).toHaveLength(2);
    expect(rects[0].x).toBeCloseTo(first.x, 4);
    expect(rects[1].x + rects[1].width).toBeCloseTo(last.x + last.width, 4);
    expect(await getDarkestRed()).toBeLessThanOrEqual(darkestRed + 2);
  });

  test('does not darken where a freehand stroke crosses itself', async ({
    app,
    page,
  }) => {
    const corners = await convertToWindow(page, [
      {x: 0.2, y: 0.8},
      {x: 0.7, y: 0.8},
      {x: 0.45, y: 0.7},
      {x: 0.45, y: 0.9},
    ]);
    const points = corners
      .slice(1)
      .flatMap((corner, index) =>
        interpolatePoints(corners[index], corner, 20),
      );
    const readColor = async ({x, y}) =>
      (await readColors(page, {x, y, width: 1, height: 1}))[0];
    const readColorPair = async () => [
      await readColor(points[4]),
      await readColor(points[10]),
    ];
    await app.pen.down(points[0]);
    await app.pen.move(...points.slice(1));
    const [activeColor, activeCrossingColor] = await readColorPair();

    await app.pen.up(points.at(-1));

    await expect(getMarkupShapes(page, 'highlight')).toHaveCount(1);
    expect(activeColor[2]).toBeLessThan(200);
    expect(activeCrossingColor).toEqual(activeColor);
    await expect.poll(readColorPair).toEqual([activeColor, activeColor]);
  });
});

test('the eraser deletes only the stroke it touches, and undo and redo reverse it', async ({
  app,
  page,
}) => {
  await drawLine(app);
  await drawLine(app, [
    {x: 0.2, y: 0.7},
    {x: 0.7, y: 0.7},
  ]);
  await selectTool(page, 'Eraser');

  await drawLine(app, CROSSING_LINE);
  await expect(getMarkupShapes(page)).toHaveCount(1);
  await getToolbarButton(page, 'Undo').click();
  await expect(getMarkupShapes(page)).toHaveCount(2);
  await getToolbarButton(page, 'Redo').click();

  expect((await getOnlyMarkup(app)).path.points[0][1]).toBeCloseTo(0.7, 2);
});

test('Clear page offers Undo', async ({app, page}) => {
  await drawLine(app);
  await drawLine(app, CROSSING_LINE);
  await getToolbarButton(page, 'Colour and options').click();

  await pressButton(page, 'Clear page');
  await expect(getMarkupShapes(page)).toHaveCount(0);
  await page.getByText('Undo', {exact: true}).click();

  await expect(getMarkupShapes(page)).toHaveCount(2);
});
