import * as ZipArchive from 'react-native-zip-archive';
import {throwIfAborted} from './abortSignal';
import {ErrorCode, ServiceError} from './errorCodes';
import {isDiskFullError} from './fileErrors';

const LibraryCode = ZipArchive.ErrorCodes;

export function createArchive({fileSystem}) {
  async function throwArchiveError(error, path) {
    let code = ErrorCode.CORRUPT_ARCHIVE;
    if (error.code === LibraryCode.UNSAFE_PATH) {
      code = ErrorCode.UNSAFE_PATH;
    } else if (
      error.code === LibraryCode.UNZIP &&
      (await isDiskFullError(error))
    ) {
      code = ErrorCode.DISK_FULL;
    } else if (!(await fileSystem.exists(path))) {
      // The library's FILE_NOT_FOUND also means "not a ZIP" on iOS.
      code = ErrorCode.NOT_FOUND;
    }
    throw new ServiceError(
      code,
      `cannot read archive ${path}: ${error.message}`,
      error,
    );
  }

  async function listEntries(path) {
    const entries = await ZipArchive.listContents(path).catch(error =>
      throwArchiveError(error, path),
    );
    return entries
      .filter(entry => !entry.isDirectory)
      .map(entry => ({name: entry.path, size: entry.size}));
  }

  async function extract(
    path,
    directory,
    {entryNames, onProgress, signal} = {},
  ) {
    throwIfAborted(signal);
    // The library's own `signal` option rejects while native code is still writing to `directory`,
    // so files could appear after the caller's clean-up.
    const cancel = () => ZipArchive.cancel();
    signal?.addEventListener('abort', cancel);
    const subscription = ZipArchive.subscribe(({progress}) =>
      onProgress?.(progress),
    );
    try {
      await ZipArchive.unzip(path, directory, {entries: entryNames});
    } catch (error) {
      throwIfAborted(signal);
      // INVALID_ARGS means that `entryNames` selects no entry.
      if (error.code !== LibraryCode.INVALID_ARGS) {
        await throwArchiveError(error, path);
      }
    } finally {
      subscription.remove();
      signal?.removeEventListener('abort', cancel);
    }
    throwIfAborted(signal);
  }

  return {listEntries, extract};
}
