import {createHash} from 'node:crypto';
import {mkdirSync} from 'node:fs';
import fs from 'node:fs/promises';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {ErrorCode, ServiceError} from 'services/errorCodes';

const CHUNK_SIZE = 1024 * 1024;
const SAMPLE_BUNDLE_PATH = fileURLToPath(
  new URL('../../../src/assets/sample/sample.adduce', import.meta.url).href,
);
const ERROR_CODES = {ENOENT: ErrorCode.NOT_FOUND, ENOSPC: ErrorCode.DISK_FULL};

export function rethrowAsServiceError(error) {
  const code = ERROR_CODES[error.code];
  throw code ? new ServiceError(code, error.message, error) : error;
}

async function withFile(path, flags, operation) {
  const file = await fs.open(path, flags);
  try {
    return await operation(file);
  } finally {
    await file.close();
  }
}

// Allocating a buffer for each file would keep the garbage collector busy during an import.
const freeBuffers = [];

/** Passes a byte range to `onChunk` through one reused buffer, so memory use is constant. */
export async function readChunks(file, {start = 0, end}, onChunk) {
  const buffer = freeBuffers.pop() ?? Buffer.allocUnsafeSlow(CHUNK_SIZE);
  for (let position = start; position < end;) {
    const length = Math.min(buffer.length, end - position);
    const {bytesRead} = await file.read(buffer, 0, length, position);
    if (bytesRead === 0) {
      throw new RangeError(`file ends at ${position}, expected ${end} bytes`);
    }
    await onChunk(buffer.subarray(0, bytesRead));
    position += bytesRead;
  }
  freeBuffers.push(buffer);
}

const readAllChunks = (path, onChunk) =>
  withFile(path, 'r', async file =>
    readChunks(file, {end: (await file.stat()).size}, onChunk),
  );

async function readFile(path) {
  const {buffer, byteOffset, length} = await fs.readFile(path);
  return new Uint8Array(buffer, byteOffset, length);
}

const operations = {
  readFile,
  readSampleBundle: () => readFile(SAMPLE_BUNDLE_PATH),
  writeFile: (path, bytes) => fs.writeFile(path, bytes),
  appendBytes: (path, bytes) => fs.appendFile(path, bytes),
  copyFile: (from, to) => fs.copyFile(from, to),
  move: (from, to) => fs.rename(from, to),
  remove: path => fs.rm(path, {recursive: true, force: true}),
  makeDirectory: path => fs.mkdir(path, {recursive: true}),
  getFileSize: async path => (await fs.stat(path)).size,
  exists: path =>
    fs.access(path).then(
      () => true,
      () => false,
    ),
  listDirectory: async directory =>
    Promise.all(
      (await fs.readdir(directory)).map(async name => {
        const path = `${directory}/${name}`;
        const stats = await fs.stat(path);
        return {name, path, isDirectory: stats.isDirectory(), size: stats.size};
      }),
    ),
  readBytes: (path, position, length) =>
    withFile(path, 'r', async file => {
      const bytes = new Uint8Array(length);
      const {bytesRead} = await file.read(bytes, 0, length, position);
      return bytes.subarray(0, bytesRead);
    }),
  appendFile: (targetPath, sourcePath) =>
    withFile(targetPath, 'a', target =>
      readAllChunks(sourcePath, chunk => target.appendFile(chunk)),
    ),
  async hashFile(path) {
    const hash = createHash('sha256');
    await readAllChunks(path, chunk => hash.update(chunk));
    return hash.digest('hex');
  },
};

export function createDiskDriver(rootDirectory) {
  const driver = {
    dataDirectory: `${rootDirectory}/data`,
    cacheDirectory: `${rootDirectory}/cache`,
    getUri: path => pathToFileURL(path).href,
  };
  mkdirSync(driver.dataDirectory, {recursive: true});
  mkdirSync(driver.cacheDirectory, {recursive: true});
  for (const [name, operation] of Object.entries(operations)) {
    driver[name] = (...args) => operation(...args).catch(rethrowAsServiceError);
  }
  return driver;
}
