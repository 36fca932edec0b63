import * as RNFS from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {ErrorCode, ServiceError} from './errorCodes';
import {
  awaitWrite,
  getFreeSpace,
  throwReadError,
  verifyWrittenSize,
} from './fileErrors';

const SAMPLE_FILE_NAME = 'sample.adduce';

async function getFileSize(path) {
  return (await RNFS.stat(path).catch(throwReadError)).size;
}

async function listDirectory(path) {
  // Android gives this error no code.
  if (!(await RNFS.exists(path))) {
    throw new ServiceError(ErrorCode.NOT_FOUND, `no directory at ${path}`);
  }
  const entries = await RNFS.readDir(path);
  return entries.map(entry => ({
    name: entry.name,
    // On iOS `entry.path` can resolve /var to /private/var, and then differs from the caller's paths.
    path: `${path}/${entry.name}`,
    isDirectory: entry.isDirectory(),
    size: entry.isDirectory() ? 0 : entry.size,
  }));
}

async function remove(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

async function move(from, to) {
  // Android would overwrite the destination.
  if (await RNFS.exists(to)) {
    throw new Error(`cannot move ${from}: destination ${to} exists`);
  }
  await awaitWrite(RNFS.moveFile(from, to));
}

// react-native-fs would decode in JavaScript. On iOS, invalid UTF-8 resolves to null.
async function readText(path) {
  return (await BlobUtil.fs.readFile(path, 'utf8').catch(throwReadError)) ?? '';
}

async function readBytes(path, position, length) {
  // On iOS a length of 0 reads to the end of the file.
  if (length === 0) {
    return new Uint8Array(0);
  }
  return toByteArray(
    await RNFS.read(path, length, position, 'base64').catch(throwReadError),
  );
}

async function appendFile(targetPath, sourcePath) {
  const sourceSize = await getFileSize(sourcePath);
  const initialSize = (await RNFS.exists(targetPath))
    ? await getFileSize(targetPath)
    : 0;
  await awaitWrite(BlobUtil.fs.appendFile(targetPath, sourcePath, 'uri'));
  verifyWrittenSize(
    targetPath,
    await getFileSize(targetPath),
    initialSize + sourceSize,
  );
}

async function copySampleBundle(path) {
  await remove(path);
  await awaitWrite(
    Platform.OS === 'ios'
      ? RNFS.copyFile(`${RNFS.MainBundlePath}/${SAMPLE_FILE_NAME}`, path)
      : RNFS.copyFileAssets(`sample/${SAMPLE_FILE_NAME}`, path),
  );
}

export function createFileSystem() {
  return {
    // AppDirectories.swift creates the iOS directory and excludes it from backups.
    dataDirectory:
      Platform.OS === 'ios'
        ? `${RNFS.LibraryDirectoryPath}/Adduce`
        : RNFS.DocumentDirectoryPath,
    cacheDirectory: RNFS.CachesDirectoryPath,
    exists: path => RNFS.exists(path),
    getFileSize,
    listDirectory,
    makeDirectory: path => awaitWrite(RNFS.mkdir(path)),
    remove,
    move,
    readText,
    readBytes,
    writeBytes: (path, bytes) =>
      awaitWrite(
        RNFS.writeFile(path, fromByteArray(bytes), 'base64'),
        bytes.length,
      ),
    appendBytes: (path, bytes) =>
      awaitWrite(
        RNFS.appendFile(path, fromByteArray(bytes), 'base64'),
        bytes.length,
      ),
    appendFile,
    hashFile: path => RNFS.hash(path, 'sha256').catch(throwReadError),
    getFreeSpace,
    copySampleBundle,
  };
}
