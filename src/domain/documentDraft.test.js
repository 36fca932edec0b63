import {parseDrafts, proposeDraft} from './documentDraft.js';
import {getExhibitId} from './label.js';

const MATTER_ID = '0b8f6c1e-5d3a-4f7b-9c2e-6a1d4e8b7f30';
const DRAFT = {
  kind: 'exhibit',
  labelText: 'c 050',
  title: 'Letter',
  dateText: '4 March 2019',
  sha256: 'new',
};
const STORED_EXHIBITS = [
  {label: 'C-1', documentSha256: 'contract'},
  {label: 'C-2', documentSha256: 'letter', isWithdrawn: true},
  {label: null, documentSha256: 'memorial'},
];

const parseDraft = changes =>
  parseDrafts(MATTER_ID, [{...DRAFT, ...changes}], STORED_EXHIBITS)[0];

test.each([
  [
    '2019.03.04 C-012 Letter.pdf',
    {
      kind: 'exhibit',
      labelText: 'C-12',
      title: 'Letter',
      dateText: '2019.03.04',
    },
  ],
  ['R7.pdf', {kind: 'exhibit', labelText: 'R-7', title: 'Exhibit R-7'}],
  ['Closing submissions.pdf', {kind: 'brief', title: 'Closing submissions'}],
])('proposes values for %s', (fileName, expected) => {
  expect(proposeDraft(fileName, ['C', 'R'])).toMatchObject(expected);
});

test('gives an exhibit the id that a bundle would', () => {
  expect(parseDraft().document).toMatchObject({
    id: getExhibitId(MATTER_ID, 'C-50'),
    label: 'C-50',
    date: '2019-03-04',
  });
});

test.each([
  [{labelText: 'letter'}, {labelText: 'invalid'}],
  [{labelText: 'C1'}, {labelText: 'duplicate'}],
  [{title: ' '}, {title: 'empty'}],
  [{dateText: 'soon'}, {dateText: 'invalid'}],
  [{dateText: '04/03/2019'}, {dateText: 'ambiguous'}],
  [{kind: 'brief', sha256: 'memorial'}, {kind: 'duplicate'}],
])('refuses %j', (changes, errors) => {
  expect(parseDraft(changes)).toEqual({errors});
});

test('accepts the label of a withdrawn exhibit', () => {
  expect(parseDraft({labelText: 'C-2'}).document.label).toBe('C-2');
});

test('refuses the second of two drafts with one label', () => {
  const [, second] = parseDrafts(MATTER_ID, [DRAFT, DRAFT], []);

  expect(second.errors).toEqual({labelText: 'duplicate'});
});
