// The task that a worker thread runs for one PDF.
import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {getDocument, OPS} from 'unpdf/pdfjs';
import {needsOcr} from '../../src/domain/pageText.js';
import {hashBytes} from '../hash.js';
import {getPageLinks, getPageText, getPageWords} from './pageContent.js';

const PDFJS_DIRECTORY = path
  .dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'))
  .replaceAll('\\', '/');
/** Filing stamps and Bates numbers lie within this fraction of the page from an edge. */
const STAMP_MARGIN_FRACTION = 0.08;
const NON_COMMENT_SUBTYPES = [
  'Link',
  'Popup',
  'Widget',
  'Watermark',
  'PrinterMark',
];

/** A stamp without a note is an exhibit sticker, not a comment. */
function isComment({subtype, contentsObj}) {
  return subtype === 'Stamp'
    ? Boolean(contentsObj?.str)
    : !NON_COMMENT_SUBTYPES.includes(subtype);
}

async function analyzePage(page, {isBrief, maxTextLength}) {
  const {text, bodyText} = await getPageText(page, STAMP_MARGIN_FRACTION);
  const annotations = await page.getAnnotations({intent: 'any'});
  const layout = isBrief
    ? {words: await getPageWords(page, OPS), links: await getPageLinks(page)}
    : null;
  page.cleanup();
  return {
    content: {text: text.slice(0, maxTextLength), needsOcr: needsOcr(bodyText)},
    isTruncated: text.length > maxTextLength,
    hasComments: annotations.some(isComment),
    layout,
  };
}

async function analyzePages(bytes, options) {
  if (options.isBrief) {
    // pdf.js needs this method, which Node 20 lacks, to report a font's glyph widths.
    await import('core-js/stable/array-buffer/transfer-to-fixed-length.js');
  }
  const loadingTask = getDocument({
    data: new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length),
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    isEvalSupported: false,
    // Nothing is rendered, so no image is decoded and no standard font is loaded.
    maxImageSize: 0,
    verbosity: 0,
  });
  try {
    const pdf = await loadingTask.promise;
    const pages = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      pages.push(await analyzePage(await pdf.getPage(pageNumber), options));
    }
    return pages;
  } finally {
    await loadingTask.destroy();
  }
}

function findPageNumbers(pages, predicate) {
  return pages.flatMap((page, index) => (predicate(page) ? [index + 1] : []));
}

async function analyzeFile({filePath, ...options}) {
  const bytes = readFileSync(filePath);
  const sha256 = hashBytes(bytes);
  const pages = await analyzePages(bytes, options);
  if (pages.length === 0) {
    throw new RangeError(`${filePath} has no pages`);
  }
  return {
    sha256,
    pageCount: pages.length,
    pages: pages.map(page => page.content),
    layout: options.isBrief ? pages.map(page => page.layout) : null,
    ocrPages: findPageNumbers(pages, page => page.content.needsOcr),
    commentPages: findPageNumbers(pages, page => page.hasComments),
    truncatedPages: findPageNumbers(pages, page => page.isTruncated),
  };
}

/**
 * Returns the hash, the text `pages` and a summary of the PDF at `task.filePath`, and for a brief
 * its words and links as `layout`. On an error it returns `{failure}` with the error's code or
 * name, which an error loses on its way to the main thread.
 */
export default function analyzePdf(task) {
  return analyzeFile(task).catch(error => ({
    failure: typeof error.code === 'string' ? error.code : error.name,
  }));
}
