import {expect, test} from './support/fixtures';
import {interpolatePoints} from './support/input';
import {
  convertToWindow,
  drawLine,
  findWord,
  getCenter,
  getMarkupShapes,
  getOnlyMarkup,
  openWithTool,
} from './support/markup';
import {readColors} from './support/pixels';

// A low battery pauses text recognition, which these tests do not need.
test.use({appOptions: {batteryLevel: 0.1}});

test.beforeEach(({app, demoBundles}) =>
  openWithTool(app, demoBundles.editable, 'Highlighter'),
);

test.describe('the highlighter', () => {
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
