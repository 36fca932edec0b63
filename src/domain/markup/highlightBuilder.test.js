import {createHighlightBuilder} from './highlightBuilder.js';

const PAGE_SIZE = {width: 600, height: 600};

/** Words are 0.08 wide, every 0.1 from x = 0.1. Lines are 0.02 high, every 0.03 from y = 0.1. */
function createWords(wordCounts) {
  return wordCounts.flatMap((wordCount, lineIndex) =>
    Array.from({length: wordCount}, (_, index) => ({
      text: 'word',
      lineIndex,
      x: 0.1 + index * 0.1,
      y: 0.1 + lineIndex * 0.03,
      width: 0.08,
      height: 0.02,
    })),
  );
}

const WORDS = createWords([8, 8, 2]);

function createBuilder(getWords) {
  return createHighlightBuilder({
    getWords,
    width: 0.025,
    pageSize: PAGE_SIZE,
    scale: 1,
  });
}

function dragPointer(builder, [fromX, fromY], [toX, toY]) {
  for (let step = 0; step <= 20; step += 1) {
    builder.addPoint({
      x: fromX + ((toX - fromX) * step) / 20,
      y: fromY + ((toY - fromY) * step) / 20,
      pressure: 0.5,
    });
  }
  return builder.getPaths()[0];
}

const highlightWords = (from, to, words = WORDS) =>
  dragPointer(
    createBuilder(() => words),
    from,
    to,
  );

test('snaps a slanted stroke to whole words of its line', () => {
  expect(highlightWords([0.25, 0.103], [0.42, 0.121])).toEqual({
    rects: [{x: 0.2, y: 0.1, width: 0.28, height: 0.02}],
  });
});

test.each([
  ['forwards', [0.72, 0.11], [0.12, 0.17]],
  ['backwards', [0.12, 0.17], [0.72, 0.11]],
])('follows reading order across lines, drawn %s', (_, from, to) => {
  expect(highlightWords(from, to).rects).toEqual([
    {x: 0.7, y: 0.1, width: 0.18, height: 0.02},
    {x: 0.1, y: 0.13, width: 0.78, height: 0.02},
    {x: 0.1, y: 0.16, width: 0.08, height: 0.02},
  ]);
});

test('snaps a stroke that starts in the margin', () => {
  expect(highlightWords([0.02, 0.11], [0.25, 0.11]).rects).toEqual([
    {x: 0.1, y: 0.1, width: 0.18, height: 0.02},
  ]);
});

test('stays on a short line when the stroke runs past its end', () => {
  expect(highlightWords([0.12, 0.17], [0.5, 0.17]).rects).toEqual([
    {x: 0.1, y: 0.16, width: 0.18, height: 0.02},
  ]);
});

test('snaps to the vertical lines of a sideways page', () => {
  const words = WORDS.map(word => ({
    ...word,
    x: word.y,
    y: word.x,
    width: word.height,
    height: word.width,
  }));

  expect(highlightWords([0.17, 0.12], [0.17, 0.5], words).rects).toEqual([
    {x: 0.16, y: 0.1, width: 0.02, height: 0.18},
  ]);
});

test.each([
  ['away from the text', [0.2, 0.6], WORDS],
  ['on a page without text', [0.2, 0.11], []],
  ['that only starts on a word', [0.12, 0.17], WORDS],
])('draws a stroke %s freehand', (_, from, words) => {
  expect(highlightWords(from, [0.5, 0.9], words).points).toHaveLength(21);
});

test('snaps the whole stroke when the words arrive during it', () => {
  let words = null;
  const builder = createBuilder(() => words);
  dragPointer(builder, [0.12, 0.11], [0.3, 0.11]);

  words = WORDS;

  expect(dragPointer(builder, [0.3, 0.11], [0.45, 0.11]).rects).toEqual([
    {x: 0.1, y: 0.1, width: 0.38, height: 0.02},
  ]);
});
