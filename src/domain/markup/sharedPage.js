import {
  BlendMode,
  colorString,
  degrees,
  LineCapStyle,
  LineJoinStyle,
  PDFDocument,
  setLineJoin,
} from '@cantoo/pdf-lib';

import {createWholePageRequest, getImageSize} from '../pageImage.js';
import {Visibility} from './content.js';
import {getMarkupShape, HIGHLIGHT_OPACITY} from './shape.js';

const PIXELS_PER_POINT = 300 / 72;
const MAX_TITLE_LENGTH = 60;

/** Returns the pixel size of a page at 300 dpi, reduced to 16 megapixels if necessary. */
export function getSharedImageSize(pageSize) {
  const longEdge = Math.round(
    Math.max(pageSize.width, pageSize.height) * PIXELS_PER_POINT,
  );
  return getImageSize(pageSize, createWholePageRequest({}, longEdge));
}

/** Returns "Exhibit C-41 p3.pdf". A brief has its title, without what a file name or URL forbids. */
export function getSharedFileName({label, title}, page) {
  const safeTitle = title
    .replace(/[\\/:*?"<>|#%\s\p{Cc}]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const name = label
    ? `Exhibit ${label}`
    : [...safeTitle].slice(0, MAX_TITLE_LENGTH).join('');
  return `${name.trim()} p${page}.pdf`.trimStart();
}

/** @param {'own'|'tribunal'|'team'|'none'} scope */
export function filterSharedMarkups(markups, scope, userId) {
  const isOwn = markup => markup.authorId === userId;
  const predicates = {
    own: isOwn,
    tribunal: markup =>
      isOwn(markup) && markup.visibility === Visibility.TRIBUNAL,
    team: () => true,
    none: () => false,
  };
  return markups.filter(predicates[scope]);
}

function drawMarkup(pdfPage, markup, pageSize) {
  const {d, lineWidth} = getMarkupShape(markup, pageSize);
  const color = colorString(markup.colour).rgb;
  const paint = lineWidth
    ? {
        borderColor: color,
        borderWidth: lineWidth,
        borderLineCap: LineCapStyle.Round,
      }
    : {color};
  const blending = markup.kind === 'highlight' && {
    blendMode: BlendMode.Multiply,
    opacity: HIGHLIGHT_OPACITY,
    borderOpacity: HIGHLIGHT_OPACITY,
  };
  pdfPage.drawSvgPath(d, {x: 0, y: pageSize.height, ...paint, ...blending});
}

/**
 * Returns a one-page PDF of `pageSize` with the JPEG `imageBytes` under vector `markups`. Nothing is
 * copied from the source file, because a copied page can carry other pages' resources with it.
 */
export async function createSharedPdf({
  imageBytes,
  pageSize,
  rotation,
  markups,
}) {
  const document = await PDFDocument.create({updateMetadata: false});
  const pdfPage = document.addPage([pageSize.width, pageSize.height]);
  pdfPage.setRotation(degrees(rotation));
  pdfPage.drawImage(await document.embedJpg(imageBytes), pageSize);
  pdfPage.pushOperators(setLineJoin(LineJoinStyle.Round));
  ['highlight', 'ink'].forEach(kind =>
    markups
      .filter(markup => markup.kind === kind)
      .forEach(markup => drawMarkup(pdfPage, markup, pageSize)),
  );
  return document.save();
}
