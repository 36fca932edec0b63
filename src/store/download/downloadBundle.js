import {ApiError, ApiErrorCode} from 'http/apiError';
import {throwIfAborted} from 'services/abortSignal';
import {assertFreeSpace} from 'store/bundleImport/pipeline/limits';
import {getDownloadPaths, prepareDownload, removeDownload} from './storage';

/** An interruption loses at most this much. */
export const SEGMENT_BYTES = 4 * 2 ** 20;

/** After either of these, the download's files are removed. */
export const DownloadErrorCode = Object.freeze({
  CORRUPT: 'CORRUPT',
  REVISION_CHANGED: 'REVISION_CHANGED',
});

class DownloadError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'DownloadError';
    this.code = code;
  }
}

const ERROR_CODES_BY_STATUS = {
  401: ApiErrorCode.UNAUTHORIZED,
  404: ApiErrorCode.MATTER_NOT_FOUND,
};
const ETAG_HASH_PATTERN = /"([0-9a-f]{64})/;

/** The import unpacks the bundle beside the download, and first decrypts an encrypted one. */
export function getRequiredBytes({sizeBytes, encrypted}, receivedBytes) {
  return sizeBytes - receivedBytes + (encrypted ? 2 : 1) * sizeBytes;
}

/** Throws unless the response holds bytes of the bundle whose hash is `sha256`. */
function validateResponse({status, headers}, sha256) {
  const servedSha256 = ETAG_HASH_PATTERN.exec(headers.etag)?.[1];
  if (status === 416 || (servedSha256 && servedSha256 !== sha256)) {
    throw new DownloadError(
      DownloadErrorCode.REVISION_CHANGED,
      `status ${status} with ETag ${headers.etag} is not of bundle ${sha256}`,
    );
  }
  if (status >= 500) {
    throw new ApiError(
      ApiErrorCode.INTERNAL_ERROR,
      `download got status ${status}`,
    );
  }
  if (!servedSha256 || ![200, 206].includes(status)) {
    throw new ApiError(
      ERROR_CODES_BY_STATUS[status] ?? ApiErrorCode.UNEXPECTED_RESPONSE,
      `download got status ${status} with ETag ${headers.etag}`,
    );
  }
}

/** Returns the length that the body must have, if the response starts at `startIndex`. */
function getRangeLength(headers, startIndex, sizeBytes) {
  const range = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(headers['content-range']);
  const [firstIndex, lastIndex, totalBytes] = range?.slice(1).map(Number) ?? [];
  if (firstIndex !== startIndex || totalBytes !== sizeBytes) {
    throw new ApiError(
      ApiErrorCode.UNEXPECTED_RESPONSE,
      `Content-Range ${headers['content-range']} is not from ${startIndex} of ${sizeBytes}`,
    );
  }
  return lastIndex - firstIndex + 1;
}

/**
 * Adds the next range to the partial file and returns that file's size. The request has no
 * If-Range, whose answer to a new revision is that whole revision; the ETag is checked instead.
 */
async function downloadSegment(job, startIndex) {
  const {services, paths, serverMatter, session, signal, onProgress} = job;
  const {backend, downloader, fileSystem} = services;
  const {id, sha256, sizeBytes} = serverMatter;
  const lastIndex = Math.min(startIndex + SEGMENT_BYTES, sizeBytes) - 1;
  const {url, headers} = backend.getBundleRequest(session, id);
  const response = await downloader.downloadToFile({
    url,
    headers: {...headers, Range: `bytes=${startIndex}-${lastIndex}`},
    path: paths.segment,
    signal,
    onProgress: byteCount =>
      onProgress(Math.min(startIndex + byteCount, sizeBytes)),
  });
  validateResponse(response, sha256);

  // A proxy that ignores Range answers 200 with the whole bundle.
  const isWholeBundle = response.status === 200;
  const expectedBytes = isWholeBundle
    ? sizeBytes
    : getRangeLength(response.headers, startIndex, sizeBytes);
  const segmentBytes = await fileSystem.getFileSize(paths.segment);
  if (segmentBytes !== expectedBytes || segmentBytes === 0) {
    throw new ApiError(
      ApiErrorCode.NETWORK,
      `body has ${segmentBytes} of ${expectedBytes} bytes`,
    );
  }
  if (isWholeBundle || startIndex === 0) {
    await fileSystem.remove(paths.partial);
    await fileSystem.move(paths.segment, paths.partial);
  } else {
    await fileSystem.appendFile(paths.partial, paths.segment);
  }
  return fileSystem.getFileSize(paths.partial);
}

async function completeDownload(job, storedBytes) {
  const {services, paths, serverMatter, signal, onProgress} = job;
  const {fileSystem} = services;
  let receivedBytes = storedBytes;
  while (receivedBytes < serverMatter.sizeBytes) {
    throwIfAborted(signal);
    receivedBytes = await downloadSegment(job, receivedBytes);
    onProgress(receivedBytes);
  }
  const sha256 = await fileSystem.hashFile(paths.partial);
  if (sha256 !== serverMatter.sha256) {
    throw new DownloadError(
      DownloadErrorCode.CORRUPT,
      `download has hash ${sha256}, expected ${serverMatter.sha256}`,
    );
  }
  await fileSystem.move(paths.partial, paths.bundle);
  // Hashing cannot be interrupted, and a cancellation during it must still prevent the import.
  throwIfAborted(signal);
}

/**
 * Downloads or resumes one revision, and resolves once `getDownloadPaths().bundle` is verified.
 *
 * @param {{services: object, workspace: object}} context
 * @param {object} options
 * @param {object} options.serverMatter An item of GET /matters.
 * @param {number} [options.reservedBytes] The storage that other running downloads still need.
 * @param {Function} [options.onProgress] Receives the number of bytes so far.
 */
export async function downloadBundle(
  context,
  {serverMatter, session, signal, reservedBytes = 0, onProgress = () => {}},
) {
  const {services, workspace} = context;
  const paths = getDownloadPaths(workspace, serverMatter.id);
  const stored = await prepareDownload(context, serverMatter);
  if (stored.isComplete) {
    return;
  }
  try {
    await assertFreeSpace(
      services.fileSystem,
      getRequiredBytes(serverMatter, stored.receivedBytes) + reservedBytes,
    );
    onProgress(stored.receivedBytes);
    await completeDownload(
      {services, paths, serverMatter, session, signal, onProgress},
      stored.receivedBytes,
    );
  } catch (error) {
    if (error instanceof DownloadError) {
      await removeDownload(context, serverMatter.id);
    }
    throw error;
  } finally {
    await services.fileSystem.remove(paths.segment);
  }
}
