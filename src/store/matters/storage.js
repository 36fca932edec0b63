/**
 * The files of a workspace:
 *
 *   matters/<matterId>/<sha256>.pdf   documents
 *   staging/files/                    temporary files of the running operation
 *   staging/matters/<matterId>/       marks a matter whose files may differ from its rows
 *
 * The database decides which files exist. `staging/` is removed last, so its presence at start-up
 * means that an operation was interrupted.
 */
import {listDocumentPaths} from 'database/exhibitRepository';
import {deleteMatterRows, findMatter} from 'database/matterRepository';
import {buildStagedPageTextDeletion} from 'database/pageTextRepository';
import {getMatterSecretNames} from 'domain/secretNames';

const lastOperationByWorkspace = new WeakMap();

const getStagingDirectory = workspace => `${workspace.directory}/staging`;

export const getMatterDirectory = (workspace, matterId) =>
  `${workspace.directory}/matters/${matterId}`;

/** Returns the `filePath` of an Exhibit row, which is relative to the workspace directory. */
export const getDocumentPath = (matterId, sha256) =>
  `matters/${matterId}/${sha256}.pdf`;

async function listFiles(fileSystem, directory) {
  return (await fileSystem.exists(directory))
    ? fileSystem.listDirectory(directory)
    : [];
}

/** Returns the size of each of the matter's files, by `filePath`. */
export async function getDocumentSizes({services, workspace}, matterId) {
  const files = await listFiles(
    services.fileSystem,
    getMatterDirectory(workspace, matterId),
  );
  return new Map(
    files.map(({name, size}) => [`matters/${matterId}/${name}`, size]),
  );
}

async function removeUnreferencedData(context, matterId) {
  const {backgroundPdfReader, fileSystem, keychain, pdfReader} =
    context.services;
  const {workspace} = context;
  if (!(await findMatter(workspace.database, matterId))) {
    for (const name of getMatterSecretNames(workspace.id, matterId)) {
      await keychain.removeSecret(name);
    }
    await pdfReader.closeDocuments();
    await backgroundPdfReader.closeDocuments();
    await fileSystem.remove(getMatterDirectory(workspace, matterId));
    return;
  }
  const referencedPaths = new Set(
    await listDocumentPaths(workspace.database, matterId),
  );
  for (const path of (await getDocumentSizes(context, matterId)).keys()) {
    if (!referencedPaths.has(path)) {
      await fileSystem.remove(`${workspace.directory}/${path}`);
    }
  }
}

async function clearStaging(context) {
  const {fileSystem} = context.services;
  const directory = getStagingDirectory(context.workspace);
  if (!(await fileSystem.exists(directory))) {
    return;
  }
  // Files go first: on a full disk, the DELETE needs the space that they free.
  await fileSystem.remove(`${directory}/files`);
  for (const {name} of await listFiles(fileSystem, `${directory}/matters`)) {
    await removeUnreferencedData(context, name);
  }
  await context.workspace.database.executeBatch(buildStagedPageTextDeletion());
  await fileSystem.remove(directory);
}

function runExclusively(workspace, operation) {
  const result = Promise.resolve(lastOperationByWorkspace.get(workspace)).then(
    operation,
  );
  lastOperationByWorkspace.set(workspace, Promise.allSettled([result]));
  return result;
}

/** Removes what an interrupted operation left behind. */
export function recoverStorage(context) {
  return runExclusively(context.workspace, () => clearStaging(context));
}

/**
 * Runs `operation({directory, markMatter})`, one at a time in each workspace. `directory` is for
 * temporary files. The operation awaits `markMatter(matterId)` before it changes a matter; whatever
 * its outcome, the files and secrets of that matter which no row refers to are then removed.
 */
export function runWithStaging(context, operation) {
  const {fileSystem} = context.services;
  const stagingDirectory = getStagingDirectory(context.workspace);
  const directory = `${stagingDirectory}/files`;
  const markMatter = matterId =>
    fileSystem.makeDirectory(`${stagingDirectory}/matters/${matterId}`);

  return runExclusively(context.workspace, async () => {
    await clearStaging(context);
    try {
      await fileSystem.makeDirectory(directory);
      return await operation({directory, markMatter});
    } finally {
      // A failed clean-up does not change the outcome. The next operation or start-up repeats it.
      await Promise.allSettled([clearStaging(context)]);
    }
  });
}

export function deleteMatter(context, matterId) {
  return runWithStaging(context, async ({markMatter}) => {
    await markMatter(matterId);
    await deleteMatterRows(context.workspace.database, matterId);
  });
}
