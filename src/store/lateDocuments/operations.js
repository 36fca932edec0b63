import {listExhibits} from 'database/exhibitRepository';
import {findMatter} from 'database/matterRepository';
import {
  buildDocumentWrites,
  buildMatterWrite,
  buildUnusedDocumentDeletion,
} from 'database/revisionRepository';
import {BUNDLE_LIMITS} from 'domain/manifest';
import {joinWords, needsOcr} from 'domain/pageText';
import {throwIfAborted} from 'services/abortSignal';
import {ErrorCode} from 'services/errorCodes';
import {assertFreeSpace} from 'store/bundleImport/pipeline/limits';
import {stagePageText} from 'store/bundleImport/pipeline/stagePageText';
import {
  createExhibitRow,
  storeDocumentFiles,
  sumDocumentSizes,
} from 'store/bundleImport/pipeline/storeDocuments';
import {getDocumentSizes, runWithStaging} from 'store/matters/storage';

const PDF_ERROR_CODES = [ErrorCode.PASSWORD_REQUIRED, ErrorCode.UNREADABLE_PDF];
// The copy that the form previews, and the one that the matter keeps.
const COPY_COUNT = 2;

const getDraftDirectory = ({fileSystem}) =>
  `${fileSystem.cacheDirectory}/drafts`;

export async function removeDraftFiles(services) {
  const directory = getDraftDirectory(services);
  if (await services.fileSystem.exists(directory)) {
    await services.pdfReader.closeDocuments();
    await services.fileSystem.remove(directory);
  }
}

/**
 * Copies the picked `files` for the form.
 * @returns {Promise<{readableFiles: {fileName, path, pageCount, sha256}[],
 *   rejectedFiles: {fileName, code}[]}>}
 */
export async function readDraftFiles(services, files, signal) {
  const {crypto, filePicker, fileSystem, pdfReader} = services;
  const directory = getDraftDirectory(services);
  const byteCount = files.reduce((sum, {size}) => sum + (size ?? 0), 0);
  await assertFreeSpace(fileSystem, COPY_COUNT * byteCount);
  await fileSystem.makeDirectory(directory);
  const readableFiles = [];
  const rejectedFiles = [];
  for (const file of files) {
    const path = `${directory}/${crypto.randomUUID()}.pdf`;
    await filePicker.copyFile(file, path);
    try {
      readableFiles.push({
        fileName: file.name,
        path,
        pageCount: await pdfReader.getPageCount(path),
        sha256: await fileSystem.hashFile(path),
      });
    } catch (error) {
      if (!PDF_ERROR_CODES.includes(error.code)) {
        throw error;
      }
      rejectedFiles.push({fileName: file.name, code: error.code});
    }
    throwIfAborted(signal);
  }
  return {readableFiles, rejectedFiles};
}

/** A page whose text cannot be extracted is left to text recognition. */
async function readPageText(pdfReader, path, page) {
  const words = await pdfReader.getPageWords(path, page).catch(error => {
    if (error.code !== ErrorCode.UNREADABLE_PDF) {
      throw error;
    }
    return [];
  });
  const text = joinWords(words).text.slice(0, BUNDLE_LIMITS.pageTextLength);
  return {text, needsOcr: needsOcr(text)};
}

async function buildMatterUpdate(job, matterId, rows) {
  return buildMatterWrite(await findMatter(job.workspace.database, matterId), {
    sizeBytes: sumDocumentSizes(rows, await getDocumentSizes(job, matterId)),
    updatedAt: Date.now(),
  });
}

async function runAddition(job, matterId, documents) {
  const {fileSystem, pdfReader} = job.services;
  const {database} = job.workspace;
  const storedExhibits = await listExhibits(database, matterId);
  const ocrStates = await stagePageText(
    job,
    {documents, storedExhibits},
    ({path}) =>
      page =>
        readPageText(pdfReader, path, page),
  );
  // The draft's file is copied, not moved, so that the form can be submitted again after a failure.
  await storeDocumentFiles(job, matterId, documents, async ({path, sha256}) => {
    const stagedPath = `${job.directory}/${sha256}.pdf`;
    await fileSystem.appendFile(stagedPath, path);
    return stagedPath;
  });
  const rows = documents.map(document => ({
    ...createExhibitRow(matterId, document, ocrStates.get(document.id)),
    isAddedOnTablet: true,
  }));
  await database.executeBatch([
    ...(await buildMatterUpdate(job, matterId, [...storedExhibits, ...rows])),
    ...buildDocumentWrites(matterId, storedExhibits, rows),
    ...buildUnusedDocumentDeletion(matterId, []),
  ]);
}

/**
 * Adds the `documents` of `parseDrafts` to a matter, all or none.
 * @param {{signal?: AbortSignal, onProgress?: Function}} [callbacks]
 */
export function addDocuments(context, matterId, documents, callbacks = {}) {
  return runWithStaging(context, staging =>
    runAddition({...context, ...callbacks, ...staging}, matterId, documents),
  );
}

/** Removes a document that was added on the tablet. With work on it, it stays as withdrawn. */
export function removeAddedDocument(context, {id, matterId}) {
  const {database} = context.workspace;
  return runWithStaging(context, async ({markMatter}) => {
    await markMatter(matterId);
    const storedExhibits = await listExhibits(database, matterId);
    const otherExhibits = storedExhibits.filter(row => row.id !== id);
    await database.executeBatch([
      ...(await buildMatterUpdate(context, matterId, otherExhibits)),
      ...buildDocumentWrites(matterId, storedExhibits, [
        {id, isAddedOnTablet: false, isWithdrawn: true},
      ]),
      ...buildUnusedDocumentDeletion(matterId, [id]),
    ]);
  });
}
