import {PDFDocument, setWordSpacing, StandardFonts} from '@cantoo/pdf-lib';
import {getDocument, OPS} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  addLink,
  createTextPdf,
  rotatePage,
} from '../../dev/testing/matterDirectory';
import {getPageLinks, getPageText, getPageWords} from './pageContent.js';

async function openPage(text, editPage) {
  const data = await createTextPdf([text], editPage);
  return (await getDocument({data, verbosity: 0}).promise).getPage(1);
}

async function measureText(text) {
  const font = await (
    await PDFDocument.create()
  ).embedFont(StandardFonts.TimesRoman);
  return [...text].reduce(
    (width, character) => width + font.widthOfTextAtSize(character, 10),
    0,
  );
}

test('numbers the lines of the words', async () => {
  const words = await getPageWords(await openPage('See Exhibit\nC-41'), OPS);

  expect(words.map(({text, lineIndex}) => [text, lineIndex])).toEqual([
    ['See', 0],
    ['Exhibit', 0],
    ['C-41', 1],
  ]);
});

test('positions a word by the widths of the glyphs before it', async () => {
  const [, word] = await getPageWords(await openPage('illicitly MWM'), OPS);

  expect(word.x * 600).toBeCloseTo(100 + (await measureText('illicitly ')), 1);
  expect(word.width * 600).toBeCloseTo(await measureText('MWM'), 1);
});

test('positions a word on a justified line', async () => {
  const page = await openPage('', pdfPage => {
    pdfPage.pushOperators(setWordSpacing(2));
    pdfPage.drawText('a b c Memorandum', {x: 100, y: 600, size: 10});
  });

  const word = (await getPageWords(page, OPS)).at(-1);

  expect(word.x * 600).toBeCloseTo(
    100 + (await measureText('a b c ')) + 3 * 2,
    1,
  );
});

// The word starts 50 points from the left of the crop box, with its baseline 100 below the top.
test.each([
  [0, {x: 50 / 400, y: 91.5 / 500}],
  [90, {x: 397.8 / 500, y: 50 / 400}],
  [180, {x: 345 / 400, y: 397.8 / 500}],
  [270, {x: 91.5 / 500, y: 345 / 400}],
])(
  'gives fractions of a cropped page that is rotated by %i degrees',
  async (angle, expected) => {
    const page = await openPage('o', pdfPage => {
      pdfPage.setCropBox(50, 200, 400, 500);
      rotatePage(pdfPage, angle);
    });

    const [word] = await getPageWords(page, OPS);

    expect(word).toMatchObject({
      x: expect.closeTo(expected.x, 3),
      y: expect.closeTo(expected.y, 3),
    });
  },
);

test('keeps a footnote mark apart from the label before it', async () => {
  const x = 100 + (await measureText('C-41'));
  const page = await openPage('C-41', pdfPage =>
    pdfPage.drawText('2', {x, y: 603.5, size: 6}),
  );

  expect((await getPageText(page, 0)).text).toBe('C-41 2');
});

test('leaves a stamp in the margin out of the body text', async () => {
  const page = await openPage('Body', pdfPage =>
    pdfPage.drawText('Filed', {x: 100, y: 780, size: 10}),
  );

  expect(await getPageText(page, 0.08)).toEqual({
    text: 'Body\nFiled',
    bodyText: 'Body',
  });
});

test('returns a link with its rect', async () => {
  const page = await openPage('See', pdfPage =>
    addLink(pdfPage, {uri: 'app://matter/1'}),
  );

  expect(await getPageLinks(page)).toEqual([
    {
      uri: 'app://matter/1',
      rect: {
        x: 100 / 600,
        y: 190 / 800,
        width: expect.closeTo(200 / 600),
        height: expect.closeTo(13 / 800),
      },
    },
  ]);
});
