import {randomUUID} from 'node:crypto';
import {generatePdf} from '../../bench/support/corpus.mjs';
import {writeBundle} from '../../companion/writeBundle.js';
import {createDocument} from '../../dev/testing/createDocument.js';
import {getExhibitId} from '../../src/domain/label.js';

/** Returns a document of `pageCount` numbered pages, or one that claims them and holds `pdf`. */
export async function createNumberedDocument(pageCount, pdf = null) {
  const texts = Array.from(
    {length: pageCount},
    (_, index) => `Page ${index + 1}`,
  );
  return createDocument(
    pdf ?? (await generatePdf(texts)),
    texts.map(text => ({text, needsOcr: false})),
  );
}

/** Writes a bundle with one exhibit, C-1 onwards, for each of `documents`. */
export async function writeNumberedBundle(outputPath, documents, title) {
  const id = randomUUID();
  const exhibits = documents.map(({sha256, textSha256, pageCount}, index) => ({
    id: getExhibitId(id, `C-${index + 1}`),
    label: `C-${index + 1}`,
    title: title ?? `Letter ${index + 1}`,
    date: null,
    sha256,
    textSha256,
    pageCount,
  }));
  await writeBundle({
    outputPath,
    documents,
    manifest: {
      formatVersion: 1,
      matter: {id, title: 'Arden v. Bexley', caseNumber: '1/26', revision: 1},
      parties: [{name: 'Claimant', prefixes: ['C'], allottedSeconds: 3600}],
      exhibits,
      briefs: [],
      links: [],
    },
  });
  return outputPath;
}
