import {expect, test} from './support/fixtures';
import {getPointIn} from './support/input';
import {getLinePoints, getMarkupShapes, openWithTool} from './support/markup';
import {chooseViewerAction, getPageBox, openPage} from './support/viewer';

const getPagePoint = (page, x, y) =>
  getPointIn(page.getByTestId('page-sheet'), x, y);

function getStrokePoints(page, y = 0.5) {
  return getLinePoints(page, [
    {x: 0.35, y},
    {x: 0.65, y},
  ]);
}

/** Returns each stroke of the open page as its first and last `[x, y, pressure]`. */
async function getStrokeEnds(app) {
  const {location} = await app.getState('viewer');
  const {markups} = await app.getState('markup');
  return (markups[location.exhibitId]?.[location.page] ?? []).map(({path}) => [
    path.points[0],
    path.points.at(-1),
  ]);
}

/** Matches the strokes of `getStrokePoints` at each of `yValues`. */
async function expectStrokesAt(app, ...yValues) {
  const matchPoint = (x, y) => [
    expect.closeTo(x, 2),
    expect.closeTo(y, 2),
    expect.any(Number),
  ];
  await expect
    .poll(() => getStrokeEnds(app))
    .toEqual(yValues.map(y => [matchPoint(0.35, y), matchPoint(0.65, y)]));
}

/** Zooms in, so that a palm could move the page. */
async function zoomIn(app) {
  await app.touch.pinch(await getPagePoint(app.page, 0.5, 0.5), 100, 250);
  return getPageBox(app.page);
}

test.beforeEach(async ({app, demoBundles}) => {
  await openWithTool(app, demoBundles.editable, 'Pen');
});

test('a finger draws until a stylus is used, and then pans', async ({
  app,
  page,
}) => {
  const zoomedBox = await zoomIn(app);
  await app.touch.drag(await getStrokePoints(page, 0.45));
  await app.pen.draw(await getStrokePoints(page, 0.5));
  await expectStrokesAt(app, 0.45, 0.5);

  await app.touch.drag(await getStrokePoints(page, 0.55));

  expect((await getPageBox(page)).x).toBeGreaterThan(zoomedBox.x + 100);
  await expectStrokesAt(app, 0.45, 0.5);
});

test('a palm that lands before the stylus neither draws nor moves the page', async ({
  app,
  page,
}) => {
  const zoomedBox = await zoomIn(app);
  await app.pen.draw(await getStrokePoints(page, 0.45));
  await expectStrokesAt(app, 0.45);
  const palm = await getPagePoint(page, 0.6, 0.6);
  const points = await getStrokePoints(page);

  await app.touch.start(palm);
  await app.touch.move({x: palm.x + 18, y: palm.y});
  await app.pen.down(points[0]);
  await app.touch.move({x: palm.x + 90, y: palm.y + 40});
  await app.pen.move(...points);
  await app.pen.up(points.at(-1));
  await app.touch.move({x: palm.x - 90, y: palm.y});
  await app.pen.draw(await getStrokePoints(page, 0.55));
  await app.touch.end();

  await expectStrokesAt(app, 0.45, 0.5, 0.55);
  expect(await getPageBox(page)).toEqual(zoomedBox);
});

test('a palm that lands and lifts during a stroke does not end it', async ({
  app,
  page,
}) => {
  const zoomedBox = await zoomIn(app);
  const points = await getStrokePoints(page);
  const palm = await getPagePoint(page, 0.6, 0.6);

  await app.pen.down(points[0]);
  await app.pen.move(...points.slice(1, 6));
  await app.touch.pinch(palm, 40, 140);
  await app.pen.move(...points.slice(6));
  await app.pen.up(points.at(-1));

  await expectStrokesAt(app, 0.5);
  expect(await getPageBox(page)).toEqual(zoomedBox);
});

test('a second finger cancels a finger stroke and zooms', async ({
  app,
  page,
}) => {
  const fitBox = await getPageBox(page);
  const points = await getStrokePoints(page, 0.4);
  const first = points.at(-1);
  await app.touch.drag(points, {shouldRelease: false});

  await app.touch.start(first, {x: first.x, y: first.y + 100});
  await app.touch.move(first, {x: first.x, y: first.y + 200});
  await app.touch.end();

  expect((await getPageBox(page)).width / fitBox.width).toBeCloseTo(2, 1);
  await app.pen.draw(await getStrokePoints(page));
  await expectStrokesAt(app, 0.5);
});

test("a stylus's pressure reaches the stroke", async ({app, page}) => {
  const points = await getStrokePoints(page);

  await app.pen.draw(
    points.map((point, index) => ({...point, pressure: index < 4 ? 0.2 : 0.9})),
  );

  await expectStrokesAt(app, 0.5);
  const [[firstPoint, lastPoint]] = await getStrokeEnds(app);
  expect(firstPoint[2]).toBeCloseTo(0.2, 1);
  expect(lastPoint[2]).toBeGreaterThan(0.7);
});

test('a page change cancels the stroke in progress', async ({app, page}) => {
  const points = await getStrokePoints(page, 0.3);
  await app.pen.down(points[0]);
  await app.pen.move(...points.slice(1, 6));

  await openPage(page, 'C-41', 4);
  await app.pen.move(...points.slice(6));
  await app.pen.up(points.at(-1));
  await app.pen.draw(await getStrokePoints(page));

  await expectStrokesAt(app, 0.5);
});

test('ink stays under the stylus on a rotated, zoomed page', async ({
  app,
  page,
}) => {
  await chooseViewerAction(page, 'Rotate page');
  await zoomIn(app);
  const points = await getStrokePoints(page, 0.45);

  await app.pen.draw(points);

  const inkCenter = await getMarkupShapes(page).evaluate(path => {
    const {x, y, width, height} = path.getBoundingClientRect();
    return {x: x + width / 2, y: y + height / 2};
  });
  expect(inkCenter).toEqual({
    x: expect.closeTo(points[6].x, -0.5),
    y: expect.closeTo(points[6].y, -0.5),
  });
});
