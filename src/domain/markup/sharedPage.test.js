import {
  filterSharedMarkups,
  getSharedFileName,
  getSharedImageSize,
} from './sharedPage.js';

test('a Letter page is rendered at 300 dpi', () => {
  expect(getSharedImageSize({width: 612, height: 792})).toEqual({
    width: 2550,
    height: 3300,
  });
});

test('an A0 page is reduced to 16 megapixels', () => {
  const {width, height} = getSharedImageSize({width: 2384, height: 3370});

  expect(width * height).toBeLessThanOrEqual(16e6);
  expect(width * height).toBeGreaterThan(15.9e6);
});

test.each([
  [{label: 'C-41', title: 'Letter'}, 'Exhibit C-41 p3.pdf'],
  [{label: null, title: 'Claimant’s Memorial'}, 'Claimant’s Memorial p3.pdf'],
  [{label: null, title: '../Reply: 50% of A/B?'}, 'Reply 50 of A B p3.pdf'],
  [{label: null, title: 'a'.repeat(500)}, `${'a'.repeat(60)} p3.pdf`],
])('names the file of %j', (exhibit, expectedName) => {
  expect(getSharedFileName(exhibit, 3)).toBe(expectedName);
});

test.each([
  ['own', ['ownTribunal', 'ownTeam']],
  ['tribunal', ['ownTribunal']],
  ['team', ['ownTribunal', 'ownTeam', 'colleague']],
  ['none', []],
])('the scope %s includes %j', (scope, expectedIds) => {
  const markups = [
    {id: 'ownTribunal', authorId: 'amara', visibility: 'tribunal'},
    {id: 'ownTeam', authorId: 'amara', visibility: 'team'},
    {id: 'colleague', authorId: 'tom', visibility: 'tribunal'},
  ];

  expect(
    filterSharedMarkups(markups, scope, 'amara').map(({id}) => id),
  ).toEqual(expectedIds);
});
