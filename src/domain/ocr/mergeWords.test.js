import {mergeRecognizedWords} from './mergeWords';

const createWord = (text, y) => ({
  text,
  lineIndex: 0,
  x: 0.1,
  y,
  width: 0.2,
  height: 0.02,
});

test('keeps an exact filing stamp and adds the scanned text on a new line', () => {
  const words = mergeRecognizedWords(
    [createWord('Filed', 0.02)],
    [createWord('Fi1ed', 0.021), createWord('unanimous', 0.5)],
  );

  expect(words).toMatchObject([
    {text: 'Filed', lineIndex: 0},
    {text: 'unanimous', lineIndex: 1},
  ]);
});

test('adds nothing to a short typed page', () => {
  expect(
    mergeRecognizedWords(
      [createWord('Annex', 0.5)],
      [createWord('Amnex', 0.5)],
    ),
  ).toBeNull();
});

test('replaces the text of a font without a Unicode mapping', () => {
  const words = mergeRecognizedWords(
    [createWord('#$%&!*', 0.5)],
    [createWord('Invoice', 0.5)],
  );

  expect(words).toMatchObject([{text: 'Invoice'}]);
});
