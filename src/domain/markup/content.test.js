import * as v from 'valibot';
import {roundFraction} from '../pageFraction.js';
import {
  getNoteId,
  markupContentSchema,
  MAX_HIGHLIGHT_RECT_COUNT,
  MAX_NOTE_LENGTH,
  MAX_STROKE_POINT_COUNT,
  noteContentSchema,
} from './content.js';

const MAX_PAYLOAD_BYTES = 256 * 1024;
const NONCE_AND_TAG_BYTES = 28;
const EXHIBIT_ID = '6ba7b810-9dad-51d1-80b4-00c04fd430c8';
const LONGEST_FRACTION = roundFraction(1 / 3);

const MARKUP = {
  exhibitId: EXHIBIT_ID,
  documentSha256: 'a'.repeat(64),
  page: 200000,
  kind: 'highlight',
  path: {width: 0.003, points: [[0.5, 0.5, 0.5]]},
  colour: '#D41F2C',
  visibility: 'tribunal',
  createdAt: 1800000000000,
};

function getEncryptedBase64Length(content) {
  return (
    Math.ceil(
      (Buffer.byteLength(JSON.stringify(content)) + NONCE_AND_TAG_BYTES) / 3,
    ) * 4
  );
}

test.each([
  [
    'stroke',
    {
      width: 0.0018,
      points: Array(MAX_STROKE_POINT_COUNT).fill([
        LONGEST_FRACTION,
        LONGEST_FRACTION,
        0.33,
      ]),
    },
  ],
  [
    'snapped highlight',
    {
      rects: Array(MAX_HIGHLIGHT_RECT_COUNT).fill({
        x: LONGEST_FRACTION,
        y: LONGEST_FRACTION,
        width: LONGEST_FRACTION,
        height: LONGEST_FRACTION,
      }),
    },
  ],
])('the longest %s fits an encrypted sync payload', (_, path) => {
  const content = v.parse(markupContentSchema, {...MARKUP, path});

  expect(getEncryptedBase64Length(content)).toBeLessThan(MAX_PAYLOAD_BYTES);
});

test('the longest note fits an encrypted sync payload', () => {
  const content = v.parse(noteContentSchema, {
    exhibitId: EXHIBIT_ID,
    body: '\u0001'.repeat(MAX_NOTE_LENGTH),
  });

  expect(getEncryptedBase64Length(content)).toBeLessThan(MAX_PAYLOAD_BYTES);
});

test.each([
  ['no points', {path: {width: 0.003, points: []}}],
  ['a point outside the page', {path: {width: 0.003, points: [[2, 0.5, 0.5]]}}],
  ['a color that is not hexadecimal', {colour: 'url(#a)'}],
  ['an unknown visibility', {visibility: 'public'}],
])('a marking with %s is invalid', (_, changes) => {
  expect(
    v.safeParse(markupContentSchema, {...MARKUP, ...changes}).success,
  ).toBe(false);
});

test('each author has one note id for an exhibit', () => {
  const ids = ['amara', 'amara', 'tom'].map(authorId =>
    getNoteId(EXHIBIT_ID, authorId),
  );

  expect(new Set(ids).size).toBe(2);
});
