import {formatCitation, formatCitationLink, parseCitationLink} from './link.js';

const matterId = '5a3b1e00-7c41-4d03-9a26-0e14a2b6c218';
const citation = {matterId, label: 'C-41', page: 3};
const exhibitUrl = `app://matter/${matterId}/exhibit/C-41`;

test('formats the text of a citation', () => {
  expect(formatCitation(citation)).toBe('Exhibit C-41, p. 3');
});

test('formats the link of a citation', () => {
  expect(formatCitationLink(citation)).toBe(`${exhibitUrl}?page=3`);
});

test('parses the link that it formats', () => {
  expect(parseCitationLink(formatCitationLink(citation))).toEqual(citation);
});

test('parses a link without a query as page 1', () => {
  expect(parseCitationLink(exhibitUrl)).toEqual({...citation, page: 1});
});

test('normalises the letter case of a link', () => {
  expect(parseCitationLink(`${exhibitUrl}?page=3`.toUpperCase())).toEqual(
    citation,
  );
});

test.each([
  null,
  '',
  `${exhibitUrl}?page=0`,
  `${exhibitUrl}?page=three`,
  `${exhibitUrl}/notes`,
  `app://matter/${matterId}/exhibit/letter`,
  `app://matter/${matterId}/exhibit/%E0%A4%A`,
  'app://matter//exhibit/C-41',
  `https://matter/${matterId}/exhibit/C-41`,
])('returns null for the malformed link %p', url => {
  expect(parseCitationLink(url)).toBeNull();
});
