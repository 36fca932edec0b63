import {getExhibitId} from './label.js';
import {BUNDLE_LIMITS, parseManifest, parseTextFile} from './manifest.js';

const MATTER_ID = '3f2b8c1e-5d4a-4b6f-9a7c-1e2d3c4b5a69';
const BRIEF_ID = '7a1c9e52-0b3d-4f68-8c24-5e6f7a8b9c0d';
const FILES = {
  pageCount: 5,
  sha256: 'a'.repeat(64),
  textSha256: 'b'.repeat(64),
};

function createExhibit(label, overrides) {
  return {
    id: getExhibitId(MATTER_ID, label),
    label,
    title: 'Letter',
    date: '2022-03-09',
    ...FILES,
    ...overrides,
  };
}

function createLink(overrides) {
  const rects = [{x: 0.1, y: 0.1, width: 0.2, height: 0.02}];
  return {
    sourceDocId: BRIEF_ID,
    page: 1,
    rects,
    label: 'C-41',
    targetPage: 3,
    ...overrides,
  };
}

function createManifest(overrides) {
  return {
    formatVersion: 1,
    matter: {
      id: MATTER_ID,
      title: 'Acme v Borealis',
      caseNumber: '',
      revision: 1,
    },
    parties: [{name: 'Claimant', prefixes: ['C'], allottedSeconds: 3600}],
    exhibits: [createExhibit('C-41')],
    briefs: [{id: BRIEF_ID, title: 'Reply', date: null, ...FILES}],
    links: [createLink()],
    ...overrides,
  };
}

function expectError(operation, code, text) {
  expect(operation).toThrow(
    expect.objectContaining({code, message: expect.stringContaining(text)}),
  );
}

test('accepts a valid manifest and drops unknown keys', () => {
  expect(parseManifest(createManifest({generator: 'other'}))).toEqual(
    createManifest(),
  );
});

test.each(['2022', '2022-03', '2020-02-29', null])(
  'accepts the date %s',
  date => {
    const manifest = createManifest({
      exhibits: [createExhibit('C-41', {date})],
    });

    expect(parseManifest(manifest).exhibits[0].date).toBe(date);
  },
);

test('measures a title in code points', () => {
  const parseTitle = length =>
    parseManifest(
      createManifest({
        exhibits: [createExhibit('C-41', {title: '𠮷'.repeat(length)})],
      }),
    );

  expect(() => parseTitle(BUNDLE_LIMITS.titleLength)).not.toThrow();
  expectError(
    () => parseTitle(BUNDLE_LIMITS.titleLength + 1),
    'INVALID',
    'exhibits[0].title',
  );
});

test('accepts a link to an exhibit that is not in the bundle', () => {
  const manifest = createManifest({links: [createLink({label: 'R-99'})]});

  expect(parseManifest(manifest).links[0].label).toBe('R-99');
});

test.each([
  [
    'a repeated label',
    {exhibits: [createExhibit('C-1'), createExhibit('C-1')]},
    'C-1 twice',
  ],
  ['a padded label', {exhibits: [createExhibit('C-041')]}, 'exhibits[0].label'],
  [
    "an id that is not the label's",
    {exhibits: [createExhibit('C-1', {label: 'C-2'})]},
    'id of C-2',
  ],
  [
    'a repeated id',
    {briefs: [createExhibit('C-41')], links: []},
    'Two documents',
  ],
  [
    'an impossible day',
    {exhibits: [createExhibit('C-1', {date: '2019-02-29'})]},
    'exhibits[0].date',
  ],
  [
    'an impossible month',
    {exhibits: [createExhibit('C-1', {date: '2019-00'})]},
    'exhibits[0].date',
  ],
  [
    'a path as a hash',
    {exhibits: [createExhibit('C-1', {sha256: '../x'})]},
    'exhibits[0].sha256',
  ],
  [
    'one file with two page counts',
    {exhibits: [createExhibit('C-1', {pageCount: 2})]},
    'in two ways',
  ],
  [
    'a link from an unknown document',
    {links: [createLink({sourceDocId: MATTER_ID})]},
    'not in the bundle',
  ],
  ['a link from a missing page', {links: [createLink({page: 6})]}, 'page 6'],
  [
    'a prefix of two parties',
    {
      parties: ['A', 'B'].map(name => ({
        name,
        prefixes: ['C'],
        allottedSeconds: 0,
      })),
    },
    'prefix is listed twice',
  ],
])('rejects %s', (_, overrides, text) => {
  expectError(() => parseManifest(createManifest(overrides)), 'INVALID', text);
});

test.each([null, 'text', [[]], {}])(
  'rejects %j, which is no manifest',
  value => {
    expectError(
      () => parseManifest(value),
      'INVALID',
      'The manifest is invalid',
    );
  },
);

test('recognizes a newer format whatever its shape', () => {
  expectError(
    () => parseManifest({formatVersion: 2}),
    'NEWER_FORMAT',
    'Update Adduce',
  );
});

test('refuses too many exhibits before it reads them', () => {
  const exhibits = Array(BUNDLE_LIMITS.exhibitCount + 1).fill(null);

  expectError(
    () => parseManifest(createManifest({exhibits})),
    'LIMIT_EXCEEDED',
    'exhibits',
  );
});

test('refuses too many pages', () => {
  const exhibits = [createExhibit('C-1', {pageCount: BUNDLE_LIMITS.pageCount})];

  expectError(
    () => parseManifest(createManifest({exhibits})),
    'LIMIT_EXCEEDED',
    'pages',
  );
});

test("rejects a text file whose page count is not its document's", () => {
  expectError(
    () => parseTextFile({pages: [{text: '', needsOcr: true}]}, 2),
    'INVALID',
    'has 1 pages',
  );
});
