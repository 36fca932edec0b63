import {throwIfAborted} from 'services/abortSignal';
import {ErrorCode, ServiceError} from 'services/errorCodes';
import {getParentPath} from './fileSystem';

const isUnsafeName = name =>
  name.startsWith('/') || name.split(/[/\\]/).includes('..');

/**
 * @param openZip `path` → `{entries: [{name, size, writeTo(path, signal)}], close()}`, without
 *   directory entries. `writeTo` verifies the entry's size and CRC-32.
 */
export function createFakeArchive({fileSystem, openZip}) {
  async function readArchive(path, signal, readEntries) {
    let zip;
    try {
      zip = await openZip(path);
      return await readEntries(zip.entries);
    } catch (error) {
      throwIfAborted(signal);
      throw error instanceof ServiceError
        ? error
        : new ServiceError(
            ErrorCode.CORRUPT_ARCHIVE,
            `cannot read archive ${path}: ${error.message}`,
            error,
          );
    } finally {
      await zip?.close();
    }
  }

  async function extractEntry(entry, directory, signal) {
    throwIfAborted(signal);
    if (isUnsafeName(entry.name)) {
      throw new ServiceError(
        ErrorCode.UNSAFE_PATH,
        `entry ${entry.name} is outside the output directory`,
      );
    }
    const outputPath = `${directory}/${entry.name}`;
    fileSystem.allocateSpace(entry.size);
    await fileSystem.makeDirectory(getParentPath(outputPath));
    await entry.writeTo(outputPath, signal);
  }

  return {
    listEntries: path =>
      readArchive(path, undefined, entries =>
        entries.map(({name, size}) => ({name, size})),
      ),

    extract: (path, directory, {entryNames, onProgress, signal} = {}) =>
      readArchive(path, signal, async allEntries => {
        const entries = allEntries.filter(
          ({name}) =>
            entryNames?.some(selected =>
              `${name}/`.startsWith(`${selected}/`),
            ) ?? true,
        );
        const totalSize = entries.reduce((sum, {size}) => sum + size, 0);
        let extractedSize = 0;
        for (const entry of entries) {
          await extractEntry(entry, directory, signal);
          extractedSize += entry.size;
          onProgress?.(totalSize > 0 ? extractedSize / totalSize : 1);
        }
        throwIfAborted(signal);
      }),
  };
}
