import {
  beginText,
  colorString,
  concatTransformationMatrix,
  degrees,
  endText,
  moveText,
  PDFDocument,
  PDFName,
  setFillingColor,
  setFontAndSize,
  showText,
} from '@cantoo/pdf-lib';
import {renderScan} from './renderScan.mjs';

const CROP_OFFSET = {x: 40, y: 60};

function parseColor(hex) {
  return hex && colorString(hex).rgb;
}

/** Adds a page whose user space is that of an upright, uncropped `layout`. */
function addPage(pdf, {width, height, options}) {
  if (options.includes('rotated') || options.includes('sideways')) {
    const page = pdf.addPage([height, width]);
    page.setRotation(degrees(options.includes('rotated') ? 90 : 0));
    page.pushOperators(concatTransformationMatrix(0, 1, -1, 0, height, 0));
    return page;
  }
  if (options.includes('cropped')) {
    const {x, y} = CROP_OFFSET;
    const page = pdf.addPage([width + 3 * x, height + 3 * y]);
    page.setCropBox(x, y, width, height);
    page.pushOperators(concatTransformationMatrix(1, 0, 0, 1, x, y));
    return page;
  }
  return pdf.addPage([width, height]);
}

// PDFPage.drawText would add a font resource for every word.
function drawWord(page, word, font, pageHeight) {
  page.node.setFontDictionary(PDFName.of(word.font), font.ref);
  page.pushOperators(
    beginText(),
    setFillingColor(parseColor(word.color)),
    setFontAndSize(word.font, word.size),
    moveText(
      Number(word.x.toFixed(2)),
      Number((pageHeight - word.baseline).toFixed(2)),
    ),
    showText(font.encodeText(`${word.text} `)),
    endText(),
  );
}

function drawPath(page, {path, fill, stroke, lineWidth}, pageHeight) {
  page.drawSvgPath(path, {
    x: 0,
    y: pageHeight,
    color: parseColor(fill),
    borderColor: parseColor(stroke),
    borderWidth: stroke ? lineWidth : 0,
  });
}

/** Returns the PDF of `layouts`. It has no timestamps, so its hash is reproducible. */
export async function renderPdf(layouts) {
  const pdf = await PDFDocument.create({updateMetadata: false});
  const fonts = {};
  for (const layout of layouts) {
    const page = addPage(pdf, layout);
    const {width, height} = layout;
    if (layout.options.includes('scan')) {
      const image = await pdf.embedJpg(
        new Uint8Array(await renderScan(layout)),
      );
      page.drawImage(image, {width, height});
      continue;
    }
    for (const operation of layout.operations) {
      if (operation.type === 'word') {
        fonts[operation.font] ??= pdf.embedStandardFont(operation.font);
        drawWord(page, operation, fonts[operation.font], height);
      } else {
        drawPath(page, operation, height);
      }
    }
  }
  return pdf.save();
}
