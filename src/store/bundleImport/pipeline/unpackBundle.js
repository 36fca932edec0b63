import {
  BUNDLE_LIMITS,
  getDocumentEntryName,
  getTextEntryName,
} from 'domain/manifest';
import {ImportError, ImportErrorCode} from './errors';
import {assertFreeSpace, assertSizeLimit} from './limits';
import {extractEntries, getEntryPath, removeStagedCopy} from './openBundle';
import {startStep} from './progress';

const HASH_CONCURRENCY = 4;
// The rows, their full-text index and the transaction's journal.
const DATABASE_BYTES_PER_TEXT_BYTE = 4;

/** Returns one document for each distinct PDF, with the entries that hold it and its text. */
function listStoredDocuments({documents, entrySizes}) {
  const documentsByHash = new Map(documents.map(item => [item.sha256, item]));
  return [...documentsByHash.values()].map(document => {
    const documentName = document.label ?? document.title;
    const describeEntry = (name, sha256) => {
      if (!entrySizes.has(name)) {
        throw new ImportError(ImportErrorCode.MISSING_ENTRY, {documentName});
      }
      return {name, sha256, size: entrySizes.get(name)};
    };
    const {sha256, textSha256} = document;
    return {
      documentName,
      pdf: describeEntry(getDocumentEntryName(sha256), sha256),
      text: describeEntry(getTextEntryName(sha256), textSha256),
    };
  });
}

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

/** After a failure it starts no further item, and rejects once the running ones have settled. */
async function runConcurrently(items, processItem) {
  const errors = [];
  let nextIndex = 0;
  async function runWorker() {
    while (errors.length === 0 && nextIndex < items.length) {
      await processItem(items[nextIndex++]).catch(error => errors.push(error));
    }
  }
  await Promise.all(Array.from({length: HASH_CONCURRENCY}, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}

async function verifyHashes(job, storedDocuments) {
  const {fileSystem} = job.services;
  const reportProgress = startStep(job, 'verify', storedDocuments.length);
  let verifiedCount = 0;
  await runConcurrently(storedDocuments, async ({documentName, pdf, text}) => {
    for (const {name, sha256} of [pdf, text]) {
      if ((await fileSystem.hashFile(getEntryPath(job, name))) !== sha256) {
        throw new ImportError(ImportErrorCode.HASH_MISMATCH, {documentName});
      }
    }
    reportProgress(++verifiedCount);
  });
}

/** Extracts the archive and verifies the manifest's hashes. No PDF is read in JavaScript. */
export async function unpackBundle(job, bundle) {
  const storedDocuments = listStoredDocuments(bundle);
  const textEntries = storedDocuments.map(({text}) => text);
  const byteCount = sumValues([...bundle.entrySizes.values()]);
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

  const reportProgress = startStep(job, 'unpack', byteCount);
  await extractEntries(job, bundle.archivePath, {
    // An event listener must not throw; `extract` observes the signal itself.
    onProgress: fraction =>
      job.signal?.aborted || reportProgress(fraction * byteCount),
  });
  await removeStagedCopy(job, bundle.archivePath);
  await verifyHashes(job, storedDocuments);
}
