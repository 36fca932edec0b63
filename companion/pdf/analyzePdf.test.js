// These run `analyzePdf` in its thread, since what Node lacks for pdf.js is loaded there.
import path from 'node:path';
import {PDFDocument, PDFString} from '@cantoo/pdf-lib';
import {
  createMatterDirectory,
  createTextPdf,
} from '../../dev/testing/matterDirectory';
import {createWorkerPool} from './workerPool.js';

const pool = createWorkerPool({isRebuild: true});

afterAll(() => pool.destroy());

async function analyzeBytes(bytes, options) {
  const {directory} = await createMatterDirectory({'C-1.pdf': bytes});
  const filePath = path.join(directory, 'C-1.pdf');
  return pool.run({filePath, maxTextLength: 1000, ...options});
}

/** Returns a PDF of `shiftJisHex` in a font that is not embedded and has no Unicode mapping. */
async function createJapanesePdf(shiftJisHex) {
  const pdf = await PDFDocument.create();
  const {context} = pdf;
  const font = {Type: 'Font', BaseFont: 'MS-Mincho'};
  const cidFont = {
    ...font,
    Subtype: 'CIDFontType2',
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Japan1'),
      Supplement: 2,
    },
    FontDescriptor: {Type: 'FontDescriptor', FontName: 'MS-Mincho', Flags: 6},
  };
  const {node} = pdf.addPage();
  const fontName = node.newFontDictionary(
    'F',
    context.obj({
      ...font,
      Subtype: 'Type0',
      Encoding: '90ms-RKSJ-H',
      DescendantFonts: [cidFont],
    }),
  );
  const content = `BT ${fontName} 10 Tf 100 600 Td <${shiftJisHex}> Tj ET`;
  node.addContentStream(context.register(context.stream(content)));
  return pdf.save();
}

test("measures a brief's words by the widths of their glyphs", async () => {
  const {layout} = await analyzeBytes(createTextPdf(['iiii mmmm']), {
    isBrief: true,
  });

  const [narrowWord, wideWord] = layout[0].words;
  // In Times, "m" is 778 units wide and "i" is 278.
  expect(wideWord.width / narrowWord.width).toBeCloseTo(778 / 278, 1);
});

test('reads text that needs a predefined CJK character map', async () => {
  const {pages} = await analyzeBytes(createJapanesePdf('8C5F96F1'));

  expect(pages[0].text).toBe('契約');
});
