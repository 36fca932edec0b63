import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createArchive} from './archive';
import {ErrorCode} from './errorCodes';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./testing/mockReactNativeFs'),
);

// The library's own JavaScript runs over this native module.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancel: jest.fn(async () => {}),
  listContents: jest.fn(),
  unzip: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

const archive = createArchive({
  fileSystem: {exists: async path => path !== '/missing'},
});
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

test('lists files and omits directories', async () => {
  nativeModule.listContents.mockResolvedValue([
    {path: 'text/', size: 0, isDirectory: true},
    {path: 'text/a.json', size: 7, isDirectory: false},
  ]);

  expect(await archive.listEntries('/a')).toEqual([
    {name: 'text/a.json', size: 7},
  ]);
});

test('extracts only entryNames', async () => {
  nativeModule.unzip.mockResolvedValue('/out');
  await archive.extract('/a', '/out', {entryNames: ['manifest.json']});

  expect(nativeModule.unzip).toHaveBeenLastCalledWith('/a', '/out', 'UTF-8', [
    'manifest.json',
  ]);
});

test('extracts nothing for empty entryNames', async () => {
  nativeModule.unzip.mockClear();
  await archive.extract('/a', '/out', {entryNames: []});

  expect(nativeModule.unzip).not.toHaveBeenCalled();
});

test('reports progress only while it extracts', async () => {
  const emitProgress = progress =>
    DeviceEventEmitter.emit('zipArchiveProgressEvent', {progress});
  const onProgress = jest.fn();
  nativeModule.unzip.mockImplementation(async () => emitProgress(0.5));

  await archive.extract('/a', '/out', {onProgress});
  emitProgress(0.9);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test.each([
  ['ERR_UNSAFE_PATH', 'traversal', '/a', ErrorCode.UNSAFE_PATH],
  ['ERR_UNZIP', 'write failed: ENOSPC', '/a', ErrorCode.DISK_FULL],
  ['ERR_UNZIP', 'crc check failed', '/a', ErrorCode.CORRUPT_ARCHIVE],
  ['ERR_FILE_NOT_FOUND', 'cannot open', '/a', ErrorCode.CORRUPT_ARCHIVE],
  ['ERR_FILE_NOT_FOUND', 'cannot open', '/missing', ErrorCode.NOT_FOUND],
])('maps %s (%s) for %s to %s', async (libraryCode, message, path, code) => {
  nativeModule.unzip.mockRejectedValue({code: libraryCode, message});

  await expect(archive.extract(path, '/out')).rejects.toMatchObject({code});
});

test('rejects with CANCELLED only after native code has stopped', async () => {
  let rejectUnzip;
  nativeModule.unzip.mockReturnValue(
    new Promise((_, reject) => (rejectUnzip = reject)),
  );
  const controller = new AbortController();
  const onError = jest.fn();
  const extraction = archive
    .extract('/a', '/out', {signal: controller.signal})
    .catch(onError);
  await flushPromises();

  controller.abort();
  await flushPromises();
  expect(nativeModule.cancel).toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();

  rejectUnzip({code: 'ERR_CANCELLED'});
  await extraction;
  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({code: ErrorCode.CANCELLED}),
  );
});
