import {resolveGoTo} from './goToTarget.js';

const exhibits = [
  {prefix: 'C', label: 'C-4', title: 'Réunion de chantier'},
  {prefix: 'C', label: 'C-41', title: 'Letter on sea trials'},
  {prefix: 'C', label: 'C-52', title: 'Letter of demand'},
  {prefix: null, label: null, title: 'Claimant’s Memorial'},
];
const resolve = text => resolveGoTo(text, {exhibits, openExhibit: exhibits[2]});

test.each(['C-41, 3', 'C-41 p3', 'C41/3', 'c 041 3', 'Exhibit C-41, p. 3'])(
  '"%s" is page 3 of C-41',
  text => {
    expect(resolve(text).target).toEqual({exhibit: exhibits[1], page: 3});
  },
);

test('a number alone is a page of the open exhibit', () => {
  expect(resolve('7').target).toEqual({exhibit: exhibits[2], page: 7});
});

test('a partly typed label suggests its completions', () => {
  const labels = resolve('c4').suggestions.map(({exhibit}) => exhibit.label);
  expect(labels).toEqual(['C-4', 'C-41']);
});

test('a missing label has no target, even with a single completion', () => {
  expect(resolve('C-5')).toMatchObject({target: null, isMissing: true});
});

test.each([
  ['reunion', exhibits[0]],
  ["claimant's", exhibits[3]],
])('"%s" finds the only title with that word', (text, exhibit) => {
  expect(resolve(text).target).toEqual({exhibit, page: 1});
});

test('a word in several titles has no target', () => {
  expect(resolve('letter')).toMatchObject({target: null, isMissing: false});
});
