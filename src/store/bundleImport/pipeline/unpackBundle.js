import {
  BUNDLE_LIMITS,
  DOCUMENT_DIRECTORY_NAME,
  getDocumentEntryName,
  getTextEntryName,
  parseTextFile,
  TEXT_DIRECTORY_NAME,
} from 'domain/manifest';
import {throwIfAborted} from 'services/abortSignal';
import {runConcurrently} from './concurrency';
import {ImportError, ImportErrorCode} from './errors';
import {assertFreeSpace, assertSizeLimit} from './limits';
import {
  extractEntries,
  getEntryPath,
  readJsonEntry,
  removeStagedCopy,
} from './openBundle';
import {startStep} from './progress';
import {stagePageText} from './stagePageText';

const HASH_CONCURRENCY = 4;
// The rows, their full-text index and the transaction's journal.
const DATABASE_BYTES_PER_TEXT_BYTE = 4;

/** Returns the archive entries of each distinct PDF and of its text. */
function listRequiredEntries({documents, entrySizes}) {
  const distinctDocuments = [
    ...new Map(documents.map(item => [item.sha256, item])).values(),
  ];
  const describeEntry = (document, name, sha256) => {
    const documentName = document.label ?? document.title;
    if (!entrySizes.has(name)) {
      throw new ImportError(ImportErrorCode.MISSING_ENTRY, {documentName});
    }
    return {documentName, name, sha256, size: entrySizes.get(name)};
  };
  return {
    pdfEntries: distinctDocuments.map(item =>
      describeEntry(item, getDocumentEntryName(item.sha256), item.sha256),
    ),
    textEntries: distinctDocuments.map(item =>
      describeEntry(item, getTextEntryName(item.sha256), item.textSha256),
    ),
  };
}

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

async function checkSizes(job, byteCount, textEntries) {
  assertSizeLimit(byteCount, BUNDLE_LIMITS.bundleBytes);
  for (const {name, size} of textEntries) {
    assertSizeLimit(size, BUNDLE_LIMITS.textFileBytes, name);
  }
  await assertFreeSpace(
    job.services.fileSystem,
    byteCount +
      DATABASE_BYTES_PER_TEXT_BYTE *
        sumValues(textEntries.map(({size}) => size)),
  );
}

async function verifyHashes(job, entries, reportProgress) {
  const {fileSystem} = job.services;
  let nextIndex = 0;
  let verifiedCount = 0;
  async function verifyRemainingEntries({signal}) {
    while (nextIndex < entries.length) {
      throwIfAborted(signal);
      const {documentName, name, sha256} = entries[nextIndex++];
      if ((await fileSystem.hashFile(getEntryPath(job, name))) !== sha256) {
        throw new ImportError(ImportErrorCode.HASH_MISMATCH, {documentName});
      }
      reportProgress?.(++verifiedCount);
    }
  }
  await runConcurrently(
    job,
    Array(HASH_CONCURRENCY).fill(verifyRemainingEntries),
  );
}

async function unpackPdfs(job, {archivePath}, entries, reportFraction) {
  await extractEntries(job, archivePath, {
    entryNames: [DOCUMENT_DIRECTORY_NAME],
    // An event listener must not throw; `extract` observes the signal itself.
    onProgress: fraction => job.signal.aborted || reportFraction(fraction),
  });
  reportFraction(1);
  await removeStagedCopy(job, archivePath);
  await verifyHashes(job, entries, startStep(job, 'verify', entries.length));
}

async function indexText(job, {documents}, entries, storedExhibits) {
  await verifyHashes(job, entries);
  return stagePageText(
    job,
    {documents, storedExhibits},
    async ({sha256, pageCount}) => {
      const textFile = await readJsonEntry(job, getTextEntryName(sha256));
      const {pages} = parseTextFile(textFile, pageCount);
      return page => pages[page - 1];
    },
  );
}

/**
 * Extracts the archive, verifies the manifest's hashes and stages the page text. The text comes
 * out first, so that SQLite indexes it while other native threads extract and hash the PDFs. No PDF
 * is read in JavaScript.
 * @returns The result of `stagePageText`.
 */
export async function unpackBundle(job, bundle, storedExhibits) {
  const {pdfEntries, textEntries} = listRequiredEntries(bundle);
  const byteCount = sumValues([...bundle.entrySizes.values()]);
  await checkSizes(job, byteCount, textEntries);

  const reportProgress = startStep(job, 'unpack', byteCount);
  await extractEntries(job, bundle.archivePath, {
    entryNames: [TEXT_DIRECTORY_NAME],
  });
  const [, ocrStates] = await runConcurrently(job, [
    taskJob =>
      unpackPdfs(taskJob, bundle, pdfEntries, fraction =>
        reportProgress(fraction * byteCount),
      ),
    taskJob => indexText(taskJob, bundle, textEntries, storedExhibits),
  ]);
  return ocrStates;
}
