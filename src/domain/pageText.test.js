import {getRangeRects, joinWords, needsOcr} from './pageText.js';

describe('needsOcr', () => {
  test.each([
    ['no text', ''],
    [
      'only a filing stamp',
      'Case 1:19-cv-01234 Document 17 Filed 03/04/19 Page 1 of 2',
    ],
    ['mostly unmapped glyphs', '\ue001\ue002\ue003a '.repeat(300)],
  ])('is true for a page with %s', (_, text) => {
    expect(needsOcr(text)).toBe(true);
  });

  test.each([
    ['prose', 'The Contractor shall complete the Works. '.repeat(10)],
    ['Cyrillic prose', 'Подрядчик обязан завершить работы. '.repeat(10)],
    ['a table of contents', `Introduction ${'.'.repeat(80)} 1\n`.repeat(20)],
  ])('is false for a page with %s', (_, text) => {
    expect(needsOcr(text)).toBe(false);
  });
});

const WORDS = [
  {text: 'See', lineIndex: 0, x: 0, y: 0, width: 0.25, height: 0.125},
  {text: 'Exhibit', lineIndex: 0, x: 0.5, y: 0, width: 0.25, height: 0.125},
  {text: 'C-41,', lineIndex: 1, x: 0, y: 0.25, width: 0.25, height: 0.125},
  {text: 'p.3', lineIndex: 1, x: 0.375, y: 0.25, width: 0.125, height: 0.125},
];

test('joinWords separates words with spaces and lines with line feeds', () => {
  expect(joinWords(WORDS)).toEqual({
    text: 'See Exhibit\nC-41, p.3',
    offsets: [0, 4, 12, 18],
  });
});

test('getRangeRects returns one rect for each line of the range', () => {
  const {offsets} = joinWords(WORDS);

  expect(getRangeRects(WORDS, offsets, {start: 4, end: 21})).toEqual([
    {x: 0.5, y: 0, width: 0.25, height: 0.125},
    {x: 0, y: 0.25, width: 0.5, height: 0.125},
  ]);
});
