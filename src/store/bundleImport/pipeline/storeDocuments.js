import {parseLabel} from 'domain/label';
import {throwIfAborted} from 'services/abortSignal';
import {
  getDocumentPath,
  getDocumentSizes,
  getMatterDirectory,
} from 'store/matters/storage';

/**
 * Moves the PDF of each of `documents` from `getStagedPath(document)` into the matter's directory,
 * unless the same content is already there. No row refers to a new file until the commit.
 */
export async function storeDocumentFiles(
  job,
  matterId,
  documents,
  getStagedPath,
) {
  const {fileSystem} = job.services;
  await job.markMatter(matterId);
  await fileSystem.makeDirectory(getMatterDirectory(job.workspace, matterId));
  const storedPaths = new Set((await getDocumentSizes(job, matterId)).keys());
  for (const document of documents) {
    throwIfAborted(job.signal);
    const filePath = getDocumentPath(matterId, document.sha256);
    if (!storedPaths.has(filePath)) {
      await fileSystem.move(
        await getStagedPath(document),
        `${job.workspace.directory}/${filePath}`,
      );
      storedPaths.add(filePath);
    }
  }
}

/** Returns the total size of the distinct files of the Exhibit `rows`. */
export function sumDocumentSizes(rows, sizesByPath) {
  const filePaths = new Set(rows.map(row => row.filePath));
  return [...filePaths].reduce(
    (sum, filePath) => sum + (sizesByPath.get(filePath) ?? 0),
    0,
  );
}

/** Returns the Exhibit row of a manifest's `document`. Without `ocrState`, the stored one is kept. */
export function createExhibitRow(matterId, document, ocrState) {
  const {id, label = null, title, date, pageCount, sha256} = document;
  const labelParts = label && parseLabel(label);
  return {
    id,
    matterId,
    kind: label ? 'exhibit' : 'brief',
    prefix: labelParts?.prefix ?? null,
    number: labelParts?.number ?? null,
    label,
    title,
    date,
    pageCount,
    filePath: getDocumentPath(matterId, sha256),
    documentSha256: sha256,
    isAddedOnTablet: false,
    isWithdrawn: false,
    ...(ocrState && {ocrState}),
  };
}
