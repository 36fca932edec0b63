import {BUNDLE_LIMITS} from 'domain/manifest';
import {createTestWorkspace} from '../../../../dev/testing/createTestWorkspace';
import {getRefusal} from '../../../../dev/testing/getRefusal';
import {writeTestBundle} from '../../../../dev/testing/testBundles';
import {importBundle} from './importBundle';

let tablet;
beforeEach(async () => {
  tablet = await createTestWorkspace();
});

const importFileOfSize = size =>
  importBundle(tablet.context, {
    source: 'file',
    file: {uri: 'content://never-read', name: 'large.adduce', size},
  });

test('refuses a file over the size limit before copying it', async () => {
  const {message} = await getRefusal(tablet, () => importFileOfSize(101e9));

  expect(message).toContain('101.0 GB; the limit is 100.0 GB');
});

test('requires space for the staged copy before copying', async () => {
  tablet.services.fileSystem.setFreeSpace(1.5e9);

  const {message} = await getRefusal(tablet, () => importFileOfSize(1e9));

  expect(message).toMatch(/needs 2\.\d GB while it runs, and 1\.5 GB is free/);
});

test('requires space for the sizes that the archive declares', async () => {
  const {archive} = tablet.services;
  const path = await writeTestBundle();
  const entries = await archive.listEntries(path);
  jest
    .spyOn(archive, 'listEntries')
    .mockResolvedValue([...entries, {name: 'compressed', size: 90e9}]);

  const {title} = await getRefusal(tablet, () => tablet.importFile(path));

  expect(title).toBe('Not enough storage');
});

test('refuses too many pages before unpacking', async () => {
  const onProgress = jest.fn();
  const path = await writeTestBundle({
    editManifest: manifest =>
      (manifest.exhibits[0].pageCount = BUNDLE_LIMITS.pageCount),
  });

  const {title} = await getRefusal(tablet, () =>
    tablet.importFile(path, {onProgress}),
  );

  expect(title).toBe('This bundle is too large');
  expect(onProgress.mock.calls.map(([{step}]) => step)).toEqual(['read']);
});
