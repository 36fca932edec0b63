import {FIGURES} from './figures.mjs';
import {TEXT_COLOR} from './PageLayout.mjs';
import {createRectangle, createSignature} from './shapes.mjs';

const MUTED_COLOR = '#555b62';
const PARAGRAPH_NUMBER_PATTERN = /^(?:\d+\.\d*|\([a-z]\)) /;
const AMOUNT_PATTERN = /^\*?\d{1,3}(?:,\d{3})+\*?$/;
const CELL_PADDING = 7;

function splitItems(text) {
  return text.split('|').map(item => item.trim());
}

function drawLetterhead(page, _, {name, address, color, emblem}) {
  const x = page.left + 46;
  const style = {x, family: 'sans'};
  page.drawPath(`M${page.left} 46${emblem}`, {fill: color});
  page.drawText(name, {...style, y: 45, size: 17, variant: 'bold', color});
  page.drawText(address, {...style, y: 69, size: 8.5, color: MUTED_COLOR});
  page.drawRule(94, color, 1.4);
  page.cursor = 124;
}

export function drawRunningHeader(page, title, pageText) {
  const style = {y: 44, size: 10.5, color: MUTED_COLOR};
  page.drawText(title, style);
  page.drawText(pageText, {...style, align: 'right'});
  page.cursor = 78;
}

function drawTitle(page, text) {
  const size = page.bodySize + 3;
  page.appendText(text, {size, variant: 'bold', align: 'centre'});
}

function drawHeading(page, text) {
  const isNumbered = PARAGRAPH_NUMBER_PATTERN.test(text);
  page.cursor += 6;
  page.appendText(text, {variant: 'bold', isNumbered});
}

function drawParagraph(page, text) {
  page.appendText(text, {
    x: page.left + (text.startsWith('(') ? 28 : 0),
    align: page.family === 'serif' ? 'justify' : 'left',
    isNumbered: PARAGRAPH_NUMBER_PATTERN.test(text),
  });
}

function drawLines(page, text, align) {
  for (const line of splitItems(text)) {
    page.appendText(line, {align, spaceAfter: -2});
  }
  page.cursor += 20;
}

function drawFields(page, text) {
  for (const field of splitItems(text)) {
    const [name, value] = field.split(/(?<=:) (.*)/);
    page.drawText(name, {variant: 'bold'});
    page.appendText(value, {x: page.left + 84, spaceAfter: 0});
  }
  page.drawRule(page.cursor + 8);
  page.cursor += 22;
}

/** `text` has the column widths in per cent on its first line, then one row a line. */
function drawTable(page, text) {
  const [percentages, ...rowSources] = text.split('\n');
  const widths = percentages
    .split(' ')
    .map(percentage => (percentage * page.contentWidth) / 100);
  const rows = rowSources.map(splitItems);
  const alignments = widths.map((_, columnIndex) =>
    rows.some(row => AMOUNT_PATTERN.test(row[columnIndex])) ? 'right' : 'left',
  );
  page.drawRule(page.cursor, TEXT_COLOR, 1);
  rows.forEach((row, rowIndex) => {
    let x = page.left;
    const cellBottoms = row.map((cell, columnIndex) => {
      const bottom = page.drawText(cell, {
        x: x + CELL_PADDING,
        y: page.cursor + CELL_PADDING,
        width: widths[columnIndex] - 2 * CELL_PADDING,
        size: page.bodySize - 1,
        lineHeight: page.bodySize * 1.25,
        variant: rowIndex === 0 ? 'bold' : 'regular',
        align: alignments[columnIndex],
      });
      x += widths[columnIndex];
      return bottom;
    });
    page.cursor = Math.max(...cellBottoms) + CELL_PADDING;
    page.drawRule(page.cursor, rowIndex === 0 ? TEXT_COLOR : '#b9bec4');
  });
  page.cursor += 16;
}

/** `text` lists one or two signatories, each as "name, role". */
function drawSignatures(page, text) {
  const top = page.cursor + 10;
  splitItems(text).forEach((signatory, index) => {
    const [name, role] = signatory.split(/, (.*)/);
    const x = page.left + (index * page.contentWidth) / 2;
    page.drawPath(createSignature(name, x + 4, top + 28), {
      stroke: '#1d3480',
      lineWidth: 1,
    });
    const y = page.drawText(name, {x, y: top + 40, variant: 'bold'});
    page.cursor = page.drawText(role, {x, y: y - 3, size: 10.5}) + 10;
  });
}

function drawStamp(page, text) {
  const [x, y, width] = [page.right - 140, page.cursor, 140];
  const color = '#8c2f55';
  page.drawPath(createRectangle(x, y, width, 42), {
    stroke: color,
    lineWidth: 1.4,
  });
  splitItems(text).forEach((line, index) =>
    page.drawText(line, {
      x,
      y: y + 6 + index * 15,
      width,
      size: 11,
      family: 'sans',
      variant: 'bold',
      align: 'centre',
      color,
    }),
  );
}

/** The block types of the document sources, each `(page, text, issuer) => void`. */
export const BLOCKS = {
  centre: (page, text) => drawLines(page, text, 'centre'),
  fields: drawFields,
  figure: (page, name) => FIGURES[name](page),
  gap: (page, points) => {
    page.cursor += Number(points);
  },
  heading: drawHeading,
  letterhead: drawLetterhead,
  lines: (page, text) => drawLines(page, text, 'left'),
  paragraph: drawParagraph,
  sign: drawSignatures,
  stamp: drawStamp,
  table: drawTable,
  title: drawTitle,
};
