import {hashBytes} from '../../companion/hash.js';

/**
 * Builds an element of `writeBundle`'s `documents` from a PDF's bytes and its pages' text.
 * @param {{text: string, needsOcr: boolean}[]} pages
 */
export function createDocument(pdf, pages) {
  const text = Buffer.from(JSON.stringify({pages}));
  return {
    sha256: hashBytes(pdf),
    textSha256: hashBytes(text),
    pageCount: pages.length,
    pdf,
    text,
  };
}
