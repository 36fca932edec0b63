import {
  BUNDLE_LIMITS,
  MANIFEST_ENTRY_NAME,
  parseManifest,
} from 'domain/manifest';
import {getManifestDocuments} from 'domain/revision';
import {ErrorCode, ServiceError} from 'services/errorCodes';
import {getFilePath, isFileUri} from 'services/fileUri';
import {decryptBundle, isEncryptedFile} from './decryptBundle';
import {ImportError, ImportErrorCode} from './errors';
import {assertFreeSpace, assertSizeLimit} from './limits';
import {startStep} from './progress';

// At most two copies exist at once: encrypted and decrypted, or packed and unpacked.
const STAGED_COPY_COUNT = 2;

const isUnsafeEntryName = name =>
  /^([/\\]|[a-z]:)/i.test(name) || name.split(/[/\\]/).includes('..');

/** Returns the path at which the bundle can be read without a copy. Android's content URIs have none. */
function getLocalPath({path, file}) {
  return file && isFileUri(file.uri) ? getFilePath(file.uri) : path;
}

async function copyIntoStaging(job, {file, source}) {
  const {filePicker, fileSystem} = job.services;
  const size = file?.size ?? 0;
  assertSizeLimit(size, BUNDLE_LIMITS.bundleBytes);
  await assertFreeSpace(fileSystem, STAGED_COPY_COUNT * size);
  const path = `${job.directory}/bundle`;
  await (source === 'sample'
    ? fileSystem.copySampleBundle(path)
    : filePicker.copyFile(file, path));
  return path;
}

/** Removes `path` if it is a staged copy. A file that the request named belongs to the caller. */
export async function removeStagedCopy(job, path) {
  if (path.startsWith(`${job.directory}/`)) {
    await job.services.fileSystem.remove(path);
  }
}

async function prepareArchive(job, request) {
  const {fileSystem} = job.services;
  startStep(job, 'read', 0);
  const localPath = getLocalPath(request);
  const path = localPath ?? (await copyIntoStaging(job, request));
  const byteCount = await fileSystem.getFileSize(path);
  if (byteCount === 0) {
    throw new ImportError(ImportErrorCode.EMPTY_FILE);
  }
  assertSizeLimit(byteCount, BUNDLE_LIMITS.bundleBytes);
  if (!(await isEncryptedFile(fileSystem, path))) {
    return {archivePath: path, byteCount, isEncrypted: false};
  }
  await assertFreeSpace(
    fileSystem,
    localPath ? STAGED_COPY_COUNT * byteCount : byteCount,
  );
  const archivePath = `${job.directory}/decrypted`;
  await decryptBundle(job, path, archivePath);
  await removeStagedCopy(job, path);
  return {archivePath, byteCount, isEncrypted: true};
}

async function readEntrySizes(archive, archivePath) {
  const entries = await archive.listEntries(archivePath);
  const unsafeEntry = entries.find(({name}) => isUnsafeEntryName(name));
  if (unsafeEntry) {
    throw new ServiceError(
      ErrorCode.UNSAFE_PATH,
      `Entry ${unsafeEntry.name} is outside the archive`,
    );
  }
  return new Map(entries.map(({name, size}) => [name, size]));
}

export const getEntryPath = (job, entryName) =>
  `${job.directory}/entries/${entryName}`;

export function extractEntries(job, archivePath, options) {
  return job.services.archive.extract(archivePath, `${job.directory}/entries`, {
    signal: job.signal,
    ...options,
  });
}

export async function readJsonEntry(job, entryName) {
  const text = await job.services.fileSystem.readText(
    getEntryPath(job, entryName),
  );
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError(ImportErrorCode.INVALID_JSON, {entryName});
  }
}

/** Copies and decrypts the requested bundle as needed, and reads its manifest and nothing else. */
export async function openBundle(job, request) {
  const {archive, fileSystem} = job.services;
  const {archivePath, ...fileFacts} = await prepareArchive(job, request);
  const entrySizes = await readEntrySizes(archive, archivePath);
  if (!entrySizes.has(MANIFEST_ENTRY_NAME)) {
    throw new ImportError(ImportErrorCode.NOT_A_BUNDLE);
  }
  assertSizeLimit(
    entrySizes.get(MANIFEST_ENTRY_NAME),
    BUNDLE_LIMITS.manifestBytes,
    MANIFEST_ENTRY_NAME,
  );
  await extractEntries(job, archivePath, {entryNames: [MANIFEST_ENTRY_NAME]});
  const manifest = parseManifest(await readJsonEntry(job, MANIFEST_ENTRY_NAME));
  return {
    ...fileFacts,
    archivePath,
    entrySizes,
    manifest,
    manifestSha256: await fileSystem.hashFile(
      getEntryPath(job, MANIFEST_ENTRY_NAME),
    ),
    documents: getManifestDocuments(manifest),
  };
}
