import {ErrorCode, ServiceError} from 'services/errorCodes';
import {createWriteFailure} from './errors';

const DEFAULT_FREE_SPACE = 64 * 1024 ** 3;

export const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

/**
 * The rules of the file system service, over a driver that stores the bytes: on disk in Node
 * (node/diskDriver.js) or in IndexedDB in the browser (browser/blobDriver.js).
 */
export function createFakeFileSystem(driver) {
  const writeFailure = createWriteFailure();
  let freeSpace = DEFAULT_FREE_SPACE;

  function allocateSpace(byteCount) {
    writeFailure.throwIfSet();
    if (byteCount > freeSpace) {
      throw new ServiceError(
        ErrorCode.DISK_FULL,
        `cannot write ${byteCount} bytes: ${freeSpace} bytes are free`,
      );
    }
    freeSpace -= byteCount;
  }

  return {
    dataDirectory: driver.dataDirectory,
    cacheDirectory: driver.cacheDirectory,
    exists: driver.exists,
    getFileSize: driver.getFileSize,
    listDirectory: driver.listDirectory,
    readBytes: driver.readBytes,
    hashFile: driver.hashFile,
    remove: driver.remove,
    getFreeSpace: async () => freeSpace,
    readText: async path =>
      new TextDecoder('utf-8', {ignoreBOM: true}).decode(
        await driver.readFile(path),
      ),
    async makeDirectory(path) {
      allocateSpace(0);
      await driver.makeDirectory(path);
    },
    async move(from, to) {
      allocateSpace(0);
      if (await driver.exists(to)) {
        throw new Error(`cannot move ${from}: destination ${to} exists`);
      }
      await driver.move(from, to);
    },
    async writeBytes(path, bytes) {
      allocateSpace(bytes.length);
      await driver.writeFile(path, bytes);
    },
    async appendBytes(path, bytes) {
      allocateSpace(bytes.length);
      await driver.appendBytes(path, bytes);
    },
    async appendFile(targetPath, sourcePath) {
      allocateSpace(await driver.getFileSize(sourcePath));
      await driver.appendFile(targetPath, sourcePath);
    },
    async copySampleBundle(path) {
      const bytes = await driver.readSampleBundle();
      allocateSpace(bytes.length);
      await driver.writeFile(path, bytes);
    },

    ...writeFailure.controls,
    /** Writes consume this space. Removing a file does not return it. */
    setFreeSpace(byteCount) {
      freeSpace = byteCount;
    },
    /** Called by the other fakes before they write through the driver. */
    allocateSpace,
  };
}
