import {parseBriefFileName, parseExhibitFileName} from './fileName.js';

test.each([
  ['C-0041 - Title.pdf', 'C-41', 'Title', null],
  ['Exhibit R-7.PDF', 'R-7', '', null],
  ['2019.03.04 C-12 Letter.pdf', 'C-12', 'Letter', '2019-03-04'],
  ['C41.pdf', 'C-41', '', null],
  ['CL-8bis.pdf', 'CL-8bis', '', null],
  ['C-41a Annex.pdf', 'C-41a', 'Annex', null],
  ['C-41 A letter.pdf', 'C-41', 'A letter', null],
  ['R-9 Reply to C-41.pdf', 'R-9', 'Reply to C-41', null],
  ['C-3 Socie\u0301te\u0301.pdf', 'C-3', 'Soci\u00e9t\u00e9', null],
  ['C–5 – 2019-03-04 – Notice.pdf', 'C-5', 'Notice', '2019-03-04'],
  ['C-12 March 2019 report.pdf', 'C-12', 'report', '2019-03'],
  [
    'Exh. c_041_Minutes of 4 March 2019.pdf',
    'C-41',
    'Minutes of 4 March 2019',
    '2019-03-04',
  ],
  ['Letter (R-2).pdf', 'R-2', 'Letter', null],
  ['C-7 Letter 04-03-2019.pdf', 'C-7', 'Letter', null],
])('reads "%s"', (name, label, title, date) => {
  expect(parseExhibitFileName(name)).toMatchObject({label, title, date});
});

test.each([
  'Letter 3.pdf',
  'Covid-19 policy.pdf',
  'IMG_0041.pdf',
  'Example 3.pdf',
  'March 2019.pdf',
  'C-41.1 Annex.pdf',
])('finds no label in "%s"', name => {
  expect(parseExhibitFileName(name).label).toBeNull();
});

test("accepts the matter's prefixes in any spelling", () => {
  expect(parseExhibitFileName('Statement cws 2.pdf', ['CWS']).label).toBe(
    'CWS-2',
  );
});

test("keeps a label in a brief's title", () => {
  expect(parseBriefFileName('2023.05.12 Comments on R-9.pdf')).toMatchObject({
    title: 'Comments on R-9',
    date: '2023-05-12',
  });
});
