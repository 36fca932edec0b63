import {createCitationContent, parseCitationLink} from './link.js';

const matterId = '5a3b1e00-7c41-4d03-9a26-0e14a2b6c218';
const citation = {matterId, label: 'C-41', page: 3};
const exhibitUrl = `app://matter/${matterId}/exhibit/C-41`;

const exhibit = {matterId, label: 'C-41', title: 'Letter on sea trials'};
const brief = {
  matterId,
  id: '0c9f2b77-51aa-5e0b-8d11-3f6a7c2e9b40',
  label: null,
  title: 'Reply',
};

describe('createCitationContent', () => {
  test('gives plain text followed by the link', () => {
    expect(createCitationContent(exhibit, 3).text).toBe(
      `Exhibit C-41, p. 3 ${exhibitUrl}?page=3`,
    );
  });

  test('gives a hyperlink in HTML', () => {
    expect(createCitationContent(exhibit, 3).html).toBe(
      `<a href="${exhibitUrl}?page=3">Exhibit C-41, p. 3</a>`,
    );
  });

  test('cites a brief by its title', () => {
    expect(createCitationContent(brief, 14).citation).toBe('Reply, p. 14');
  });

  test('escapes a title in HTML', () => {
    const {html} = createCitationContent({...brief, title: '<b>A & B'}, 1);
    expect(html).toContain('>&#60;b&#62;A &#38; B, p. 1</a>');
  });
});

test('parses the link of an exhibit', () => {
  const {url} = createCitationContent(exhibit, 3);
  expect(parseCitationLink(url)).toEqual(citation);
});

test('parses the link of a brief', () => {
  const {url} = createCitationContent(brief, 14);
  expect(parseCitationLink(url)).toEqual({
    matterId,
    exhibitId: brief.id,
    page: 14,
  });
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
