import {MAX_STROKE_POINT_COUNT} from './content.js';
import {createStrokeBuilder} from './strokeBuilder.js';

const PAGE_SIZE = {width: 600, height: 800};

function buildStroke(samples) {
  const builder = createStrokeBuilder({
    kind: 'ink',
    width: 0.003,
    pageSize: PAGE_SIZE,
    scale: 1,
  });
  samples.forEach(sample => builder.addPoint({pressure: 0.5, ...sample}));
  return builder;
}

const createCircle = (pointCount, step = 0.05) =>
  Array.from({length: pointCount}, (_, index) => ({
    x: 0.5 + 0.2 * Math.cos(index * step),
    y: 0.5 + 0.2 * Math.sin(index * step),
  }));

const createWavyLine = () =>
  Array.from({length: 51}, (_, index) => ({
    x: 0.2 + index * 0.01,
    y: 0.5 + (index % 2) * 0.005,
  }));

const getPoints = builder => builder.getPaths().flatMap(path => path.points);

test('a tap is one point', () => {
  const builder = buildStroke([
    {x: 0.5, y: 0.5},
    {x: 0.5, y: 0.5},
  ]);

  expect(getPoints(builder)).toEqual([[0.5, 0.5, 0.5]]);
});

test('smoothing reduces jitter and keeps both ends', () => {
  const points = getPoints(
    buildStroke([
      {x: 0.5, y: 0.5},
      {x: 0.503, y: 0.504},
      {x: 0.506, y: 0.5},
    ]),
  );

  expect(points.map(([, y]) => y)).toEqual([0.5, 0.502, 0.5]);
});

test('a stroke beside the page makes no marking', () => {
  expect(
    buildStroke([
      {x: -0.2, y: 0.5},
      {x: -0.1, y: 0.6},
    ]).getPaths(),
  ).toEqual([]);
});

test('a stroke that leaves the page stops at its edge', () => {
  expect(
    getPoints(
      buildStroke([
        {x: 0.9, y: 0.5},
        {x: 1.4, y: 0.5},
      ]),
    ).at(-1),
  ).toEqual([1, 0.5, 0.5]);
});

test('straightening joins the ends of a wavy line', () => {
  const builder = buildStroke(createWavyLine());

  builder.straighten();

  expect(getPoints(builder)).toEqual([
    [0.2, 0.5, 0.5],
    [0.45, 0.5, 0.5],
    [0.7, 0.5, 0.5],
  ]);
});

test('the end of a straightened line follows the pointer', () => {
  const builder = buildStroke(createWavyLine());
  builder.straighten();

  builder.addPoint({x: 0.8, y: 0.7, pressure: 1});

  expect(getPoints(builder).slice(1)).toEqual([
    [0.5, 0.6, 0.5],
    [0.8, 0.7, 0.5],
  ]);
});

test('a curve is not straightened', () => {
  expect(buildStroke(createCircle(60)).straighten()).toBe(false);
});

test('the changing part of the preview does not grow with the stroke', () => {
  const {headData, tailData} = buildStroke(createCircle(3000)).getPreview();

  expect(tailData.length).toBeLessThan(headData.length / 50);
});

test('a stroke over the point limit becomes joined markings', () => {
  const [first, second] = buildStroke(
    createCircle(MAX_STROKE_POINT_COUNT + 10),
  ).getPaths();

  expect(first.points).toHaveLength(MAX_STROKE_POINT_COUNT);
  expect(second.points).toHaveLength(11);
  expect(second.points[0]).toEqual(first.points.at(-1));
});
