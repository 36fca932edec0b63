import {readFile, writeFile} from 'node:fs/promises';
import {pick} from '@react-native-documents/picker';
import {createDiskDriver} from '../../dev/fakes/node/diskDriver';
import {createTemporaryDirectory} from '../../dev/testing/cleanup';
import {createFilePicker} from './filePicker';
import {getFileUri} from './fileUri';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./testing/mockReactNativeFs'),
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {pdf: 'com.adobe.pdf'},
}));
jest.mock('../../specs/NativeContentResolverAndroid', () => ({
  describeFile: async () => ({name: 'Day 2.adduce', size: null}),
}));

const FILE_NAME = 'Société #2 100%.adduce';

const fileSystem = createDiskDriver(createTemporaryDirectory());
const filePicker = createFilePicker({fileSystem});
const sourcePath = `${fileSystem.cacheDirectory}/${FILE_NAME}`;

beforeAll(() => writeFile(sourcePath, 'abc'));

test('returns the picked files, with null for an unknown size', async () => {
  pick.mockResolvedValue([{uri: 'content://1', name: 'C-1.pdf', type: 'pdf'}]);

  expect(await filePicker.pickPdfFiles()).toEqual([
    {uri: 'content://1', name: 'C-1.pdf', size: null},
  ]);
});

test('returns no file when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await filePicker.pickBundleFile()).toBeNull();
  expect(await filePicker.pickPdfFiles()).toEqual([]);
});

test('rethrows any other picker error', async () => {
  pick.mockRejectedValue(new Error('no presenter'));

  await expect(filePicker.pickBundleFile()).rejects.toThrow('no presenter');
});

test('describes a percent-encoded file URI', async () => {
  expect(await filePicker.describeFile(getFileUri(sourcePath))).toMatchObject({
    name: FILE_NAME,
    size: 3,
  });
});

test('describes a content URI through its provider', async () => {
  expect(await filePicker.describeFile('content://1')).toEqual({
    uri: 'content://1',
    name: 'Day 2.adduce',
    size: null,
  });
});

test('copies from a percent-encoded file URI', async () => {
  const destinationPath = `${fileSystem.dataDirectory}/copy`;
  await filePicker.copyFile(
    {uri: getFileUri(sourcePath), size: 3},
    destinationPath,
  );

  expect(await readFile(destinationPath, 'utf8')).toBe('abc');
});
