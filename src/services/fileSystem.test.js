import * as RNFS from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import {createTemporaryDirectory} from '../../dev/testing/cleanup';
import {describeFileSystemContract} from '../../dev/testing/contracts/fileSystem';
import {ErrorCode} from './errorCodes';
import {createFileSystem} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./testing/mockReactNativeFs'),
);
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
  toByteArray: text => new Uint8Array(Buffer.from(text, 'base64')),
}));
jest.mock('react-native-blob-util', () => {
  const fs = require('node:fs/promises');
  const appendFile = jest.fn(async (target, source) =>
    fs.appendFile(target, await fs.readFile(source)),
  );
  return {fs: {readFile: fs.readFile, appendFile}};
});

describeFileSystemContract(() => ({
  ...createFileSystem(),
  dataDirectory: createTemporaryDirectory(),
}));

describe('fileSystem adapter', () => {
  const fileSystem = createFileSystem();
  const BYTES = Uint8Array.of(1, 2, 3);
  let path;

  beforeEach(() => {
    path = `${createTemporaryDirectory()}/file`;
  });

  test('reads no bytes for a length of 0', async () => {
    await fileSystem.writeBytes(path, BYTES);

    expect(await fileSystem.readBytes(path, 0, 0)).toHaveLength(0);
  });

  test('maps the ENOSPC message of Android to DISK_FULL', async () => {
    RNFS.appendFile.mockRejectedValueOnce({
      code: 'RNFS',
      message: 'write failed: ENOSPC (No space left on device)',
    });

    await expect(fileSystem.appendBytes(path, BYTES)).rejects.toMatchObject({
      code: ErrorCode.DISK_FULL,
    });
  });

  test('maps the ENOENT of iOS to DISK_FULL when no space is free', async () => {
    RNFS.writeFile.mockRejectedValueOnce({code: 'ENOENT', message: 'open'});
    RNFS.getFSInfo.mockResolvedValueOnce({freeSpace: 4096});

    await expect(fileSystem.writeBytes(path, BYTES)).rejects.toMatchObject({
      code: ErrorCode.DISK_FULL,
    });
  });

  test('rejects a write to a missing directory with NOT_FOUND', async () => {
    await expect(
      fileSystem.writeBytes(`${path}/child`, BYTES),
    ).rejects.toMatchObject({code: ErrorCode.NOT_FOUND});
  });

  test('detects an append whose write error the library ignored', async () => {
    await fileSystem.writeBytes(path, BYTES);
    await fileSystem.writeBytes(`${path}.part`, BYTES);
    BlobUtil.fs.appendFile.mockResolvedValueOnce(BYTES.length);

    await expect(
      fileSystem.appendFile(path, `${path}.part`),
    ).rejects.toMatchObject({code: ErrorCode.DISK_FULL});
  });

  test('copies the packaged sample bundle', async () => {
    await fileSystem.copySampleBundle(path);

    expect(await fileSystem.hashFile(path)).toBe(
      await fileSystem.hashFile('src/assets/sample/sample.adduce'),
    );
  });
});
