import {unrotateWord} from '../ocr/orientation.js';
import {getBoundingRect} from '../pageText.js';
import {splitFootnoteMarks} from './footnoteMarks.js';
import {findPageLinks} from './pageLinks.js';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUPERSCRIPT_SCALE = 0.65;
const SUPERSCRIPT_RISE = 0.33;
// One em of 12-point type, in fractions of an A4 page.
const EM = {width: 12 / 595, height: 12 / 842};

// Each returns a character's `[bottom, top]`, in ems above its baseline.
const measureFont = () => [-0.22, 0.89];

function measureGlyph(character) {
  const extents = {
    p: [-0.21, 0.46],
    Q: [-0.18, 0.68],
    '(': [-0.18, 0.68],
    '.': [0, 0.11],
    ',': [-0.14, 0.11],
    '-': [0.19, 0.26],
    '“': [0.43, 0.68],
    '”': [0.43, 0.68],
  };
  return extents[character] ?? [0, 0.68];
}

function measureOldStyleGlyph(character) {
  if (/[012]/.test(character)) {
    return [0, 0.43];
  }
  return /[34579]/.test(character) ? [-0.22, 0.43] : measureGlyph(character);
}

/** Returns the words of `line` as a native reader does, with superscripts as plain digits. */
function typesetLine(line, measureCharacter, rotation = 0) {
  let left = 0;
  return line.split(' ').map(source => {
    left += 0.25;
    const characters = [...source].map(character => {
      const isMark = SUPERSCRIPT_DIGITS.includes(character);
      const text = character.normalize('NFKC');
      const [scale, rise] = isMark
        ? [SUPERSCRIPT_SCALE, SUPERSCRIPT_RISE]
        : [1, 0];
      const [bottom, top] = measureCharacter(text);
      const rect = {
        x: left * EM.width,
        y: 0.5 - (rise + top * scale) * EM.height,
        width: (scale / 2) * EM.width,
        height: (top - bottom) * scale * EM.height,
      };
      left += scale / 2;
      return unrotateWord(rect, rotation);
    });
    return {
      text: source.normalize('NFKC'),
      lineIndex: 0,
      ...getBoundingRect(characters),
      characterRects: characters,
    };
  });
}

function splitLine(line, measureCharacter, rotation) {
  return splitFootnoteMarks(typesetLine(line, measureCharacter, rotation), {
    hasGlyphSizedBoxes: measureCharacter !== measureFont,
  });
}

const getText = words => words.map(word => word.text).join(' ');

describe.each([
  ['font-sized boxes', measureFont],
  ['glyph-sized boxes', measureGlyph],
  ['glyph-sized boxes of old-style figures', measureOldStyleGlyph],
])('with %s', (_, measureCharacter) => {
  test.each([
    ['3¹²', '3 12'],
    ['C-41²', 'C-41 2'],
    ['3,¹²³', '3, 123'],
    ['2⁴).', '2 4 ).'],
    ['¹²Exhibit', '12 Exhibit'],
  ])('splits "%s" into "%s"', (line, expected) => {
    expect(getText(splitLine(line, measureCharacter))).toBe(expected);
  });

  test.each(['C-412', '312', '96', 'pp.23-31,', '“32”', '(Q1)', 'p2'])(
    'keeps "%s" whole',
    line => {
      expect(getText(splitLine(line, measureCharacter))).toBe(line);
    },
  );

  test.each([0, 90, 180, 270])(
    'a citation on a page turned by %i degrees keeps its label and page',
    rotation => {
      const line = 'See C-41² and C-412, p. 3¹² too';
      const words = splitLine(line, measureCharacter, rotation);
      const matter = {prefixes: ['C'], labels: new Set(['C-41', 'C-412'])};

      expect(findPageLinks({words, links: []}, matter)).toMatchObject([
        {label: 'C-41', targetPage: 1},
        {label: 'C-412', targetPage: 3},
      ]);
    },
  );
});

test('a mark has the box of its own characters', () => {
  const [{characterRects}] = typesetLine('3¹²', measureGlyph);

  expect(splitLine('3¹²', measureGlyph)[1]).toEqual({
    text: '12',
    lineIndex: 0,
    ...getBoundingRect(characterRects.slice(1)),
  });
});

test('a word that lacks the rect of a character stays whole', () => {
  const [{characterRects, ...word}] = typesetLine('3¹²', measureGlyph);
  const nativeWord = {...word, characterRects: characterRects.slice(0, 2)};

  expect(splitFootnoteMarks([nativeWord], {hasGlyphSizedBoxes: true})).toEqual([
    word,
  ]);
});
