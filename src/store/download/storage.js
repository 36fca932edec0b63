/**
 * A matter has at most one download, in `downloads/<matterId>/` of the workspace:
 *
 *   matter.json   the server's listing of the revision that the other files belong to
 *   segment       the body of the last response, not yet validated
 *   partial       a prefix of the bundle
 *   bundle        the whole bundle, with its hash verified
 */
import * as v from 'valibot';
import {encodeText} from 'domain/encodeText';
import {serverMatterSchema} from 'http/responseSchemas';

const getDownloadsDirectory = workspace => `${workspace.directory}/downloads`;

export function getDownloadPaths(workspace, matterId) {
  const directory = `${getDownloadsDirectory(workspace)}/${matterId}`;
  return {
    directory,
    listing: `${directory}/matter.json`,
    segment: `${directory}/segment`,
    partial: `${directory}/partial`,
    bundle: `${directory}/bundle`,
  };
}

export function removeDownload({services, workspace}, matterId) {
  const {directory} = getDownloadPaths(workspace, matterId);
  return services.fileSystem.remove(directory);
}

/** Returns null if the file is missing or its write was interrupted. */
async function readListing(fileSystem, path) {
  if (!(await fileSystem.exists(path))) {
    return null;
  }
  const text = await fileSystem.readText(path);
  try {
    return v.parse(serverMatterSchema, JSON.parse(text));
  } catch {
    return null;
  }
}

/** @returns {Promise<{serverMatter: object, receivedBytes: number, isComplete: boolean}|null>} */
export async function findDownload({services, workspace}, matterId) {
  const {fileSystem} = services;
  const paths = getDownloadPaths(workspace, matterId);
  const serverMatter = await readListing(fileSystem, paths.listing);
  if (!serverMatter) {
    return null;
  }
  const isComplete = await fileSystem.exists(paths.bundle);
  const path = isComplete ? paths.bundle : paths.partial;
  const receivedBytes = (await fileSystem.exists(path))
    ? await fileSystem.getFileSize(path)
    : 0;
  return {serverMatter, receivedBytes, isComplete};
}

/** Returns the downloads that an earlier run left, and removes those that hold nothing to resume. */
export async function recoverDownloads(context) {
  const {fileSystem} = context.services;
  const directory = getDownloadsDirectory(context.workspace);
  if (!(await fileSystem.exists(directory))) {
    return [];
  }
  const downloads = [];
  for (const {name: matterId} of await fileSystem.listDirectory(directory)) {
    const download = await findDownload(context, matterId);
    if (download?.receivedBytes > 0) {
      downloads.push(download);
    } else {
      await removeDownload(context, matterId);
    }
  }
  return downloads;
}

/** Returns the stored download of this revision. That of any other revision is replaced by an empty one. */
export async function prepareDownload(context, serverMatter) {
  const stored = await findDownload(context, serverMatter.id);
  if (stored?.serverMatter.sha256 === serverMatter.sha256) {
    return stored;
  }
  const {fileSystem} = context.services;
  const paths = getDownloadPaths(context.workspace, serverMatter.id);
  await removeDownload(context, serverMatter.id);
  await fileSystem.makeDirectory(paths.directory);
  await fileSystem.writeBytes(
    paths.listing,
    encodeText(JSON.stringify(serverMatter)),
  );
  return {serverMatter, receivedBytes: 0, isComplete: false};
}
