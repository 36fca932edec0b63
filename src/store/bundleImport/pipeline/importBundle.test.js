import {findMatter, listMatters} from 'database/matterRepository';
import {getFileUri} from 'services/fileUri';
import {createTestWorkspace} from '../../../../dev/testing/createTestWorkspace';
import {getRefusal} from '../../../../dev/testing/getRefusal';
import {
  getTestExhibitId,
  MATTER_ID,
  writeTestBundle,
} from '../../../../dev/testing/testBundles';
import {importBundle} from './importBundle';

const OTHER_MATTER_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

let tablet;
beforeEach(async () => {
  tablet = await createTestWorkspace();
});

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

      const refusal = await getRefusal(tablet, () =>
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

    const {code} = await getRefusal(tablet, () =>
      importDownload(path, OTHER_MATTER_ID),
    );
    expect(code).toBe('WRONG_MATTER');
  });
});
