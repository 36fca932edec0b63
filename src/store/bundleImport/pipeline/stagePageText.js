import {buildStagedPageTextInserts} from 'database/pageTextRepository';
import {countPages} from 'domain/manifest';
import {startStep} from './progress';

// These bound the memory of one batch, and the time for which it holds the database.
const MAX_BATCH_TEXT_LENGTH = 1_000_000;
const MAX_BATCH_PAGE_COUNT = 1_000;

/**
 * Writes the text of `documents` as staged rows, which `buildDocumentWrites` publishes. A
 * document that `storedExhibits` has with the same PDF is skipped, and so keeps its recognized text.
 * @param {Function} openText `document` → a function that returns `{text, needsOcr}` for a page
 *   number. Either may return a promise.
 * @returns {Promise<Map<string, 'pending'|'done'>>} The `ocrState` of each written document, by id.
 */
export async function stagePageText(
  job,
  {documents, storedExhibits},
  openText,
) {
  const storedHashes = new Map(
    storedExhibits.map(row => [row.id, row.documentSha256]),
  );
  const changedDocuments = documents.filter(
    ({id, sha256}) => storedHashes.get(id) !== sha256,
  );
  const reportProgress = startStep(job, 'index', countPages(changedDocuments));
  const ocrStates = new Map();
  let batch = [];
  let batchTextLength = 0;
  let readPageCount = 0;
  let lastWrite = Promise.resolve();

  // SQLite writes one batch while the next one is read.
  async function writeBatch() {
    const statements = buildStagedPageTextInserts(batch);
    await lastWrite;
    lastWrite = job.workspace.database.executeBatch(statements);
    // The next `await lastWrite` reports a failure, which until then is not an unhandled rejection.
    lastWrite.catch(() => {});
    batch = [];
    batchTextLength = 0;
  }

  for (const document of changedDocuments) {
    const {id: exhibitId, sha256: documentSha256} = document;
    const readPage = await openText(document);
    ocrStates.set(exhibitId, 'done');
    for (let page = 1; page <= document.pageCount; page++) {
      const {text, needsOcr} = await readPage(page);
      if (needsOcr) {
        ocrStates.set(exhibitId, 'pending');
      }
      batch.push({exhibitId, documentSha256, page, text, needsOcr});
      batchTextLength += text.length;
      if (
        batchTextLength >= MAX_BATCH_TEXT_LENGTH ||
        batch.length >= MAX_BATCH_PAGE_COUNT
      ) {
        await writeBatch();
      }
      reportProgress(++readPageCount);
    }
  }
  await writeBatch();
  await lastWrite;
  return ocrStates;
}
