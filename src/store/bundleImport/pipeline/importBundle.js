import {buildMatterWrite} from 'database/revisionRepository';
import {countPages, getDocumentEntryName} from 'domain/manifest';
import {compareDocuments} from 'domain/revision';
import {runWithStaging} from 'store/matters/storage';
import {
  commitRevision,
  getSourceColumns,
  readStoredMatter,
  storeSyncKey,
} from './commitRevision';
import {ImportError, ImportErrorCode, throwIfDeclined} from './errors';
import {getEntryPath, openBundle} from './openBundle';
import {storeDocumentFiles} from './storeDocuments';
import {unpackBundle} from './unpackBundle';

function summarizeBundle(bundle, stored) {
  const {manifest, documents, byteCount} = bundle;
  const {id: matterId, title, revision} = manifest.matter;
  return {
    matterId,
    title,
    revision,
    byteCount,
    exhibitCount: manifest.exhibits.length,
    briefCount: manifest.briefs.length,
    pageCount: countPages(documents),
    changes: stored && compareDocuments(stored.exhibits, documents),
  };
}

async function checkRevisionOrder(job, {revision, title}, storedRevision) {
  if (revision < storedRevision) {
    throw new ImportError(ImportErrorCode.OLDER_REVISION, {
      title,
      revision,
      storedRevision,
    });
  }
  if (revision === storedRevision) {
    throwIfDeclined(await job.confirmSameRevision());
  }
}

async function runImport(job, request) {
  const {database} = job.workspace;
  const bundle = await openBundle(job, request);
  const {matter} = bundle.manifest;
  if (request.serverMatterId && request.serverMatterId !== matter.id) {
    throw new ImportError(ImportErrorCode.WRONG_MATTER);
  }
  const stored = await readStoredMatter(database, matter.id);
  if (stored?.matter.locked) {
    throwIfDeclined(await job.authenticate(stored.matter));
  }
  const summary = summarizeBundle(bundle, stored);
  job.onSummary?.(summary);

  if (stored?.lastBundle?.manifestSha256 === bundle.manifestSha256) {
    // The keychain can lose a key, and the same bundle restores it.
    await storeSyncKey(job, matter);
    await database.executeBatch(
      buildMatterWrite(stored.matter, getSourceColumns(stored.matter, request)),
    );
    return {...summary, outcome: 'unchanged'};
  }
  if (stored) {
    await checkRevisionOrder(job, matter, stored.matter.revision);
  }

  const ocrStates = await unpackBundle(job, bundle, stored?.exhibits ?? []);
  await storeDocumentFiles(job, matter.id, bundle.documents, ({sha256}) =>
    getEntryPath(job, getDocumentEntryName(sha256)),
  );
  await commitRevision(job, {request, bundle, stored, ocrStates});
  return {...summary, outcome: stored ? 'updated' : 'imported'};
}

/**
 * Imports a bundle whole, or rejects and leaves the workspace as it was.
 *
 * @param {{services: object, workspace: object}} context
 * @param {object} request
 * @param {'file'|'server'|'sample'} request.source
 * @param {object} [request.file] A file from `filePicker`.
 * @param {string} [request.path] In place of `file`: a local file, which is read and not removed.
 * @param {string} [request.serverMatterId] The matter that a download must contain.
 * @param {object} [request.seed] The sample's markings, notes and stops.
 * @param {object} [callbacks] Returning null or false from a question cancels the import.
 * @param {AbortSignal} [callbacks.signal]
 * @param {Function} [callbacks.onProgress] Receives `{step, completed, total}`.
 * @param {Function} [callbacks.onSummary] Receives the result, without `outcome`, ahead of the work.
 * @param {Function} [callbacks.requestPassphrase] `{isRetry}` → passphrase.
 * @param {Function} [callbacks.authenticate] Locked matter → whether it may be updated.
 * @param {Function} [callbacks.confirmSameRevision] → whether other content may replace a revision.
 * @returns {Promise<{outcome: 'imported'|'updated'|'unchanged', matterId: string}>} With the
 *   bundle's counts and, for a stored matter, `changes`.
 */
export function importBundle(context, request, callbacks = {}) {
  return runWithStaging(context, staging =>
    runImport({...context, ...callbacks, ...staging}, request),
  );
}
