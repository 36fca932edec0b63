import {bytesToHex} from '@noble/hashes/utils.js';
import {openDB} from 'idb';
import {ErrorCode, ServiceError} from 'services/errorCodes';
import {getParentPath} from '../fileSystem';

const DATA_DIRECTORY = '/data';
const CACHE_DIRECTORY = '/cache';
const DIRECTORY = 'directory';
const STORE_NAME = 'entries';

const isWithin = (path, directory) =>
  path === directory || path.startsWith(`${directory}/`);

const readBlob = async blob => new Uint8Array(await blob.arrayBuffer());

/**
 * Maps each path to a Blob or DIRECTORY. The data directory is also stored in IndexedDB, where
 * moving a directory is one transaction, as on a tablet; OPFS cannot move a directory at all.
 */
export async function createBlobDriver() {
  const storage = await openDB('files', 1, {
    upgrade: database => database.createObjectStore(STORE_NAME),
  });
  const [paths, values] = await Promise.all([
    storage.getAllKeys(STORE_NAME),
    storage.getAll(STORE_NAME),
  ]);
  const entries = new Map([
    [DATA_DIRECTORY, DIRECTORY],
    [CACHE_DIRECTORY, DIRECTORY],
    ...paths.map((path, index) => [path, values[index]]),
  ]);
  const objectUrls = new Map();

  /** Applies `[path, value]` pairs; a null value removes the path. */
  async function applyChanges(changes) {
    for (const [path, value] of changes) {
      URL.revokeObjectURL(objectUrls.get(path));
      objectUrls.delete(path);
      if (value) {
        entries.set(path, value);
      } else {
        entries.delete(path);
      }
    }
    const persistentChanges = changes.filter(([path]) =>
      isWithin(path, DATA_DIRECTORY),
    );
    if (persistentChanges.length > 0) {
      const {store, done} = storage.transaction(STORE_NAME, 'readwrite');
      await Promise.all([
        ...persistentChanges.map(([path, value]) =>
          value ? store.put(value, path) : store.delete(path),
        ),
        done,
      ]);
    }
  }

  function getEntry(path, isExpectedType = Boolean) {
    if (!isExpectedType(entries.get(path))) {
      throw new ServiceError(ErrorCode.NOT_FOUND, `${path} does not exist`);
    }
    return entries.get(path);
  }

  const getBlob = path => getEntry(path, entry => entry instanceof Blob);
  const requireDirectory = path => getEntry(path, entry => entry === DIRECTORY);
  const getSubtree = root =>
    [...entries].filter(([path]) => isWithin(path, root));

  async function writeParts(path, ...parts) {
    requireDirectory(getParentPath(path));
    await applyChanges([[path, new Blob(parts)]]);
  }

  const appendPart = (path, part) =>
    writeParts(path, entries.get(path) ?? '', part);

  return {
    dataDirectory: DATA_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getBlob,
    getUri(path) {
      if (!objectUrls.has(path)) {
        objectUrls.set(path, URL.createObjectURL(getBlob(path)));
      }
      return objectUrls.get(path);
    },
    writeFile: writeParts,
    appendBytes: appendPart,
    appendFile: async (targetPath, sourcePath) =>
      appendPart(targetPath, getBlob(sourcePath)),
    copyFile: async (from, to) => writeParts(to, getBlob(from)),
    exists: async path => entries.has(path),
    getFileSize: async path => getBlob(path).size,
    readFile: async path => readBlob(getBlob(path)),
    readBytes: async (path, position, length) =>
      readBlob(getBlob(path).slice(position, position + length)),
    async readSampleBundle() {
      const response = await fetch('/sample/sample.adduce');
      if (!response.ok) {
        throw new ServiceError(ErrorCode.NOT_FOUND, 'sample bundle is missing');
      }
      return readBlob(response);
    },
    async hashFile(path) {
      const bytes = await readBlob(getBlob(path));
      return bytesToHex(
        new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
      );
    },
    async listDirectory(directory) {
      requireDirectory(directory);
      return [...entries]
        .filter(([path]) => getParentPath(path) === directory)
        .map(([path, entry]) => ({
          name: path.slice(directory.length + 1),
          path,
          isDirectory: entry === DIRECTORY,
          size: entry.size ?? 0,
        }));
    },
    async makeDirectory(directory) {
      const changes = [];
      for (let path = directory; path; path = getParentPath(path)) {
        if (!entries.has(path)) {
          changes.push([path, DIRECTORY]);
        }
      }
      await applyChanges(changes);
    },
    remove: root =>
      applyChanges(getSubtree(root).map(([path]) => [path, null])),
    async move(from, to) {
      getEntry(from);
      requireDirectory(getParentPath(to));
      await applyChanges(
        getSubtree(from).flatMap(([path, entry]) => [
          [path, null],
          [to + path.slice(from.length), entry],
        ]),
      );
    },
  };
}
