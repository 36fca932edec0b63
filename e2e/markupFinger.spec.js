import {expect, test} from './support/fixtures';
import {
  chooseOption,
  CROSSING_LINE,
  drawLine,
  getLinePoints,
  getMarkupShapes,
  getOnlyMarkup,
  getPageMarkups,
  openWithTool,
  selectTool,
} from './support/markup';
import {getPageBox} from './support/viewer';

// A low battery pauses text recognition, which these tests do not need.
test.use({appOptions: {batteryLevel: 0.1}});

test.beforeEach(({app, demoBundles}) =>
  openWithTool(app, demoBundles.editable, 'Pen'),
);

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
