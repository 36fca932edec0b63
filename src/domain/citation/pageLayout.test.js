import {unrotateWord} from '../ocr/orientation.js';
import {findPageLinks} from './pageLinks.js';

const MATTER = {prefixes: ['C'], labels: new Set(['C-41'])};
const POINT = 1 / 600;
const TAB_WIDTH = 30;
const FULL_LINE = 'The Builder admitted the defect in writing';
const CITING_LINE = 'and then denied it, see Exhibit C-41, p.';

/**
 * Returns the words of `lines` in a monospaced font. A line is its text, or `{text, size, x,
 * pitch}` in points. A word that starts with "^" is a superscript.
 */
function typesetLines(lines) {
  let bottom = 100;
  return lines.flatMap((line, lineIndex) => {
    const {
      text,
      size = 12,
      x = 60,
      pitch = 14,
    } = line.text ? line : {text: line};
    bottom += pitch;
    let left = x;
    return Array.from(
      text.matchAll(/(\^?)(\S+)(\t?)/g),
      ([, mark, word, tab]) => {
        const height = mark ? size * 0.65 : size;
        const width = (word.length * height) / 2;
        const box = {
          x: left * POINT,
          y: (bottom - size * (mark ? 1.05 : 1)) * POINT,
          width: width * POINT,
          height: height * POINT,
        };
        left += width + (tab ? TAB_WIDTH : size / 2);
        return {text: word, lineIndex, ...box};
      },
    );
  });
}

const findTargetPages = words =>
  findPageLinks({words, links: []}, MATTER).map(link => link.targetPage);

const findPagesBefore = (...nextLines) =>
  findTargetPages(typesetLines([FULL_LINE, CITING_LINE, ...nextLines]));

test.each([
  ['a superscript', ['^12 van der Berg, Treaties']],
  ['followed by a tab', ['12\tvan der Berg, Treaties']],
  ['below a gap', [{text: '12 van der Berg, Treaties', pitch: 24}]],
  ['above the citation', [{text: '12 van der Berg, Treaties', pitch: -60}]],
  ['one of a sequence', ['12 van der Berg, Treaties', '13 de Wit, Damages']],
  ['a paragraph’s, one of a sequence', ['12. The Owner sued.', '13. It won.']],
  ['a paragraph’s, below a gap', [{text: '12. The Owner sued.', pitch: 20}]],
  [
    'a footnote’s, between two gaps',
    [
      {text: '12. The Reply.', pitch: 20},
      {text: '4', pitch: 28},
    ],
  ],
  ['centred and alone', [{text: '12', x: 180}]],
])('a number that is %s is not the cited page', (_, nextLines) => {
  expect(findPagesBefore(...nextLines)).toEqual([1]);
});

test.each([
  '3',
  '3.',
  '3. The Owner sued.',
  '3) The Owner sued.',
  '3 and so on',
])('the wrapped line "%s" has the cited page', nextLine => {
  expect(findPagesBefore(nextLine)).toEqual([3]);
});

test.each(['12. The Owner sued.', '12 van der Berg'])(
  '"%s" after a short line is not the cited page',
  nextLine => {
    const lines = [FULL_LINE, 'see C-41, p.', nextLine];

    expect(findTargetPages(typesetLines(lines))).toEqual([1]);
  },
);

test('a footnote mark on the same line is not the cited page', () => {
  const lines = ['See Exhibit C-41, p. ^12 and the Reply.'];

  expect(findTargetPages(typesetLines(lines))).toEqual([1]);
});

test('a superscript that is reported as a line of its own is not the cited page', () => {
  const words = typesetLines([FULL_LINE, CITING_LINE, '^12 van der Berg']).map(
    word =>
      word.lineIndex === 2 && word.text !== '12'
        ? {...word, lineIndex: 3}
        : word,
  );

  expect(findTargetPages(words)).toEqual([1]);
});

describe('with double spacing', () => {
  const spaceDouble = text => ({text, pitch: 28});

  test('a page number at the left margin is not the cited page', () => {
    const lines = [FULL_LINE, CITING_LINE, '12'].map(spaceDouble);

    expect(findTargetPages(typesetLines(lines))).toEqual([1]);
  });

  test('a description does not continue into the rest of a footnote', () => {
    const lines = [
      ...[FULL_LINE, 'and then denied it: Exhibit C-41, Letter'].map(
        spaceDouble,
      ),
      {text: 'Report of the Surveyor, p. 9.', size: 10, pitch: 20},
    ];

    expect(findTargetPages(typesetLines(lines))).toEqual([1]);
  });
});

describe.each([90, 180, 270])('on a page turned by %i degrees', rotation => {
  const findTurnedPages = nextLine =>
    findTargetPages(
      typesetLines([FULL_LINE, CITING_LINE, nextLine]).map(word =>
        unrotateWord(word, rotation),
      ),
    );

  test('a wrapped page is read', () => {
    expect(findTurnedPages('3. The Owner sued.')).toEqual([3]);
  });

  test('a footnote number is not read', () => {
    expect(findTurnedPages('^12 van der Berg, Treaties')).toEqual([1]);
  });
});
