import {parseGoTo} from './goTo.js';

test.each([
  'C-41, 3',
  'C-41 p3',
  'C-41p3',
  'C41/3',
  'c 041 3',
  'Exhibit C-41, p. 3',
  'ex. c41 at 3',
  ' C–41,  pp. 3-5 ',
])('reads "%s" as page 3 of C-41', text => {
  expect(parseGoTo(text)).toEqual({label: 'C-41', page: 3});
});

test.each(['C-41', 'c41', 'C-41,', 'C-41, p', 'C-41 page'])(
  'reads "%s" as a label without a page',
  text => {
    expect(parseGoTo(text)).toEqual({label: 'C-41', page: null});
  },
);

test.each([
  ['C-10a 2', 'C-10a'],
  ['r12 bis, 2', 'R-12bis'],
])('keeps the suffix of "%s"', (text, label) => {
  expect(parseGoTo(text)).toEqual({label, page: 2});
});

test.each(['3', 'p3', 'p. 3', 'Page 3'])('reads "%s" as a page alone', text => {
  expect(parseGoTo(text)).toEqual({label: null, page: 3});
});

test('reads "p3" as a label in a matter with the prefix P', () => {
  expect(parseGoTo('p3', {prefixes: ['P', 'D']})).toEqual({
    label: 'P-3',
    page: null,
  });
});

test('reads page 0 as the first page', () => {
  expect(parseGoTo('C-41, 0')).toEqual({label: 'C-41', page: 1});
});

test.each(['', 'C-', 'sea trials', 'C-41, three', '-3'])(
  'returns null for "%s"',
  text => {
    expect(parseGoTo(text)).toBeNull();
  },
);
