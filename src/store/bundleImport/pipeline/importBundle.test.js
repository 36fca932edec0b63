import {readFileSync} from 'node:fs';
import {findMatter, listMatters} from 'database/matterRepository';
import {BUNDLE_LIMITS} from 'domain/manifest';
import {getFileUri} from 'services/fileUri';
import {createTestWorkspace} from '../../../../dev/testing/createTestWorkspace';
import {
  getTestExhibitId,
  MATTER_ID,
  writeTestBundle,
  writeTestFile,
} from '../../../../dev/testing/testBundles';
import {describeFailure} from '../describeFailure';
import {importBundle} from './importBundle';

const OTHER_MATTER_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

let tablet;
beforeEach(async () => {
  tablet = await createTestWorkspace();
});

/** Returns what the user is told when `startImport` fails, after checking that nothing was written. */
async function getRefusal(startImport) {
  const initialState = await tablet.readState();
  const error = await startImport().then(
    () => null,
    reason => reason,
  );
  expect(error).not.toBeNull();
  expect(await tablet.readState()).toEqual(initialState);
  return {code: error.code, ...describeFailure(error)};
}

describe('a new matter', () => {
  test('ends with the counts of exhibits and pages', async () => {
    expect(await tablet.importFile(await writeTestBundle())).toMatchObject({
      outcome: 'imported',
      exhibitCount: 3,
      briefCount: 1,
      pageCount: 5,
    });
  });

  test('lists exhibits in natural order, then briefs', async () => {
    const exhibits = {'C-10a': ['a'], 'C-10': ['b'], 'C-2': ['c']};
    await tablet.importFile(await writeTestBundle({exhibits}));

    const labels = (await tablet.listExhibits()).map(({label}) => label);
    expect(labels).toEqual(['C-2', 'C-10', 'C-10a', null]);
  });

  test('stores each PDF at a path relative to the workspace', async () => {
    await tablet.importFile(await writeTestBundle());

    const {filePath, documentSha256} = await tablet.findExhibit('C-2');
    expect((await tablet.readState()).files[filePath]).toBe(documentSha256);
  });

  test('queues only the exhibits with a scan for text recognition', async () => {
    await tablet.importFile(await writeTestBundle());

    expect((await tablet.findExhibit('C-1')).ocrState).toBe('pending');
    expect((await tablet.findExhibit('C-2')).ocrState).toBe('done');
  });

  test('gives two exhibits with one PDF their own text', async () => {
    const exhibits = {'C-1': ['same'], 'R-1': ['same']};
    await tablet.importFile(await writeTestBundle({exhibits}));

    expect(await tablet.listPageTexts('C-1')).toEqual(['same']);
    expect(await tablet.listPageTexts('R-1')).toEqual(['same']);
  });

  test('links a citation of a missing exhibit to the id it would have', async () => {
    await tablet.importFile(await writeTestBundle({citedLabels: ['C-99']}));

    expect((await tablet.readState()).rows.CitationLink).toMatchObject([
      {label: 'C-99', exhibitId: getTestExhibitId('C-99')},
    ]);
  });

  test('shows no staged page before the last transaction', async () => {
    const pages = Array.from({length: 2500}, (_, index) => `page ${index}`);
    const visibleCounts = [];
    await tablet.importFile(await writeTestBundle({exhibits: {'C-1': pages}}), {
      onProgress: async () =>
        visibleCounts.push((await tablet.listPageTexts('C-1')).length),
    });

    expect(new Set(visibleCounts)).toEqual(new Set([0]));
    expect(await tablet.listPageTexts('C-1')).toEqual(pages);
  });

  test('reads no PDF into JavaScript', async () => {
    const {fileSystem} = tablet.services;
    const readBytes = jest.spyOn(fileSystem, 'readBytes');
    const readText = jest.spyOn(fileSystem, 'readText');

    await tablet.importFile(await writeTestBundle());

    expect(readBytes.mock.calls).toEqual([[expect.any(String), 0, 256]]);
    expect(readText).not.toHaveBeenCalledWith(expect.stringMatching(/pdf$/));
  });

  test('reads a file that has a path in place, and leaves it there', async () => {
    const {filePicker, fileSystem} = tablet.services;
    const copyFile = jest.spyOn(filePicker, 'copyFile');
    const path = await writeTestBundle();
    const file = await filePicker.describeFile(getFileUri(path));

    await importBundle(tablet.context, {source: 'file', file});

    expect(copyFile).not.toHaveBeenCalled();
    expect(await fileSystem.exists(path)).toBe(true);
  });

  test('runs simultaneous imports one after the other', async () => {
    const paths = [
      await writeTestBundle(),
      await writeTestBundle({matterId: OTHER_MATTER_ID}),
    ];
    await Promise.all(paths.map(path => tablet.importFile(path)));

    expect(await listMatters(tablet.database)).toMatchObject([
      {exhibitCount: 3, pageCount: 5},
      {exhibitCount: 3, pageCount: 5},
    ]);
  });

  test.each(['read', 'decrypt', 'unpack', 'verify', 'index'])(
    'leaves nothing when cancelled at the %s step',
    async cancelledStep => {
      const path = await writeTestBundle({isEncrypted: true});
      const controller = new AbortController();

      const refusal = await getRefusal(() =>
        tablet.importFile(path, {
          signal: controller.signal,
          onProgress: ({step}) => step === cancelledStep && controller.abort(),
        }),
      );

      expect(refusal.code).toBe('CANCELLED');
    },
  );
});

describe('a download', () => {
  const importDownload = (path, serverMatterId = MATTER_ID) =>
    importBundle(tablet.context, {source: 'server', path, serverMatterId});

  test('is left for the caller to remove', async () => {
    const path = await writeTestBundle();
    await importDownload(path);

    expect(await tablet.services.fileSystem.exists(path)).toBe(true);
  });

  test('links a matter that came from a file to the server', async () => {
    const path = await writeTestBundle();
    await tablet.importFile(path);
    await importDownload(path);

    expect(await findMatter(tablet.database, MATTER_ID)).toMatchObject({
      source: 'server',
      serverMatterId: MATTER_ID,
    });
  });

  test('stays linked to the server after an update from a file', async () => {
    await importDownload(await writeTestBundle());
    await tablet.importFile(await writeTestBundle({revision: 2}));

    const {source} = await findMatter(tablet.database, MATTER_ID);
    expect(source).toBe('server');
  });

  test('is refused if it holds another matter', async () => {
    const path = await writeTestBundle();

    const {code} = await getRefusal(() =>
      importDownload(path, OTHER_MATTER_ID),
    );
    expect(code).toBe('WRONG_MATTER');
  });
});

describe('a bundle that cannot be read', () => {
  const editEntry = (index, changes) =>
    writeTestBundle({
      editEntries: entries =>
        entries.with(index, {...entries[index], ...changes}),
    });

  // The ZIP writer refuses an unsafe name, so a safe one of the same length is overwritten.
  async function writeUnsafeBundle() {
    const path = await writeTestBundle({
      editEntries: entries => [
        ...entries,
        {name: 'xx/escape', content: Buffer.from('x')},
      ],
    });
    const archive = readFileSync(path, 'latin1').replaceAll('xx/e', '../e');
    return writeTestFile(Buffer.from(archive, 'latin1'));
  }

  test.each([
    ['an empty file', () => writeTestFile(''), 'is empty'],
    ['a PDF', () => writeTestFile('%PDF-1.7'), 'not a bundle'],
    [
      'a ZIP without a manifest',
      () => editEntry(0, {name: 'notes.txt'}),
      'a ZIP file, but not a bundle',
    ],
    [
      'a manifest that is not JSON',
      () => editEntry(0, {content: Buffer.from('{')}),
      'manifest.json is damaged',
    ],
    [
      'an invalid manifest',
      () => writeTestBundle({revision: 0}),
      'matter.revision',
    ],
    [
      'a PDF with the wrong hash',
      () => editEntry(1, {content: Buffer.from('other')}),
      'C-1 has been damaged or altered',
    ],
    [
      'a text file with the wrong hash',
      () => editEntry(4, {content: Buffer.from('{"pages":[]}')}),
      'C-2 has been damaged or altered',
    ],
    [
      'a text file with too few pages',
      () =>
        writeTestBundle({
          editManifest: manifest => (manifest.exhibits[0].pageCount = 3),
        }),
      'has 2 pages, but its document has 3',
    ],
    [
      'a missing entry',
      () => editEntry(1, {name: 'other.pdf'}),
      'C-1 is listed but missing',
    ],
    ['a path outside the archive', writeUnsafeBundle, 'outside the bundle'],
  ])('names the cause for %s', async (_, writeFile, cause) => {
    const path = await writeFile();

    expect(await getRefusal(() => tablet.importFile(path))).toMatchObject({
      title: 'Bundle could not be read',
      message: expect.stringContaining(cause),
      isBundleCorrupt: true,
    });
  });

  test('asks for an update of the app if the format is newer', async () => {
    const path = await writeTestBundle({
      editManifest: manifest => (manifest.formatVersion = 2),
    });

    expect(await getRefusal(() => tablet.importFile(path))).toMatchObject({
      title: 'Update Adduce to open this bundle',
      isBundleCorrupt: false,
    });
  });
});

describe('limits', () => {
  const importFileOfSize = size =>
    importBundle(tablet.context, {
      source: 'file',
      file: {uri: 'content://never-read', name: 'large.adduce', size},
    });

  test('refuses a file over the size limit before copying it', async () => {
    const {message} = await getRefusal(() => importFileOfSize(101e9));

    expect(message).toContain('101.0 GB; the limit is 100.0 GB');
  });

  test('requires space for the staged copy before copying', async () => {
    tablet.services.fileSystem.setFreeSpace(1.5e9);

    const {message} = await getRefusal(() => importFileOfSize(1e9));

    expect(message).toMatch(
      /needs 2\.\d GB while it runs, and 1\.5 GB is free/,
    );
  });

  test('requires space for the sizes that the archive declares', async () => {
    const {archive} = tablet.services;
    const path = await writeTestBundle();
    const entries = await archive.listEntries(path);
    jest
      .spyOn(archive, 'listEntries')
      .mockResolvedValue([...entries, {name: 'compressed', size: 90e9}]);

    const {title} = await getRefusal(() => tablet.importFile(path));

    expect(title).toBe('Not enough storage');
  });

  test('refuses too many pages before unpacking', async () => {
    const onProgress = jest.fn();
    const path = await writeTestBundle({
      editManifest: manifest =>
        (manifest.exhibits[0].pageCount = BUNDLE_LIMITS.pageCount),
    });

    const {title} = await getRefusal(() =>
      tablet.importFile(path, {onProgress}),
    );

    expect(title).toBe('This bundle is too large');
    expect(onProgress.mock.calls.map(([{step}]) => step)).toEqual(['read']);
  });
});
