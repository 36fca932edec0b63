import BlobUtil from 'react-native-blob-util';
import {throwIfAborted} from './abortSignal';
import {ErrorCode, ServiceError} from './errorCodes';
import {isDiskFullError, verifyWrittenSize} from './fileErrors';

export const IDLE_TIMEOUT_MS = 60_000;

async function fetchToFile({url, headers, path, onProgress, signal}) {
  // A redirect could carry the session token to another host.
  const task = BlobUtil.config({path, followRedirect: false}).fetch(
    'GET',
    url,
    {
      ...headers,
      // Byte ranges and Content-Length must refer to the bytes that are stored.
      'Accept-Encoding': 'identity',
    },
  );
  const cancel = () => task.cancel();
  // The library sets no read timeout for a file download on Android.
  let idleTimer = setTimeout(cancel, IDLE_TIMEOUT_MS);
  task.progress(receivedBytes => {
    if (idleTimer !== null) {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(cancel, IDLE_TIMEOUT_MS);
      onProgress?.(receivedBytes);
    }
  });
  signal?.addEventListener('abort', cancel);
  try {
    return (await task).info();
  } finally {
    clearTimeout(idleTimer);
    // Progress events can still arrive after the task has settled.
    idleTimer = null;
    signal?.removeEventListener('abort', cancel);
  }
}

export function createDownloader({fileSystem}) {
  async function downloadToFile(request) {
    const {url, path, signal} = request;
    // A cancelled task can still be writing to the previous file at `path`.
    await fileSystem.remove(path);
    throwIfAborted(signal);

    const response = await fetchToFile(request).catch(async error => {
      throwIfAborted(signal);
      const code = (await isDiskFullError(error))
        ? ErrorCode.DISK_FULL
        : ErrorCode.NETWORK;
      throw new ServiceError(
        code,
        `cannot download ${url}: ${error.message}`,
        error,
      );
    });
    const headers = Object.fromEntries(
      Object.entries(response.headers).map(([name, value]) => [
        name.toLowerCase(),
        value,
      ]),
    );
    if ('content-length' in headers) {
      verifyWrittenSize(
        path,
        await fileSystem.getFileSize(path),
        Number(headers['content-length']),
      );
    }
    return {status: response.status, headers};
  }

  return {downloadToFile};
}
