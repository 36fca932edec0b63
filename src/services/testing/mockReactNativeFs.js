// The part of @dr.pogodin/react-native-fs that the adapters use, over node:fs.
import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';

export const LibraryDirectoryPath = '/Library';
export const CachesDirectoryPath = '/Library/Caches';
export const MainBundlePath = 'src/assets/sample';

export const {copyFile, stat} = fs;
export const appendFile = jest.fn(fs.appendFile);
export const writeFile = jest.fn(fs.writeFile);
export const getFSInfo = jest.fn(async () => ({freeSpace: 64 * 1024 ** 3}));
export const exists = async path => existsSync(path);
export const mkdir = path => fs.mkdir(path, {recursive: true});
// Like the library, this rejects a missing path.
export const unlink = path => fs.rm(path, {recursive: true});
// Like the library on Android, this overwrites.
export const moveFile = fs.rename;

export async function hash(path, algorithm) {
  return createHash(algorithm)
    .update(await fs.readFile(path))
    .digest('hex');
}

// Like the library on iOS, a length of 0 reads to the end.
export async function read(path, length, position, encoding) {
  return (await fs.readFile(path)).toString(
    encoding,
    position,
    length ? position + length : undefined,
  );
}

export async function readDir(path) {
  return Promise.all(
    (await fs.readdir(path)).map(async name => {
      const stats = await fs.stat(`${path}/${name}`);
      return {name, size: stats.size, isDirectory: () => stats.isDirectory()};
    }),
  );
}
