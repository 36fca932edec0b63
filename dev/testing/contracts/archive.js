import {buffer} from 'node:stream/consumers';
import {ZipFile} from 'yazl';
import {ErrorCode} from 'services/errorCodes';

function createZip() {
  const zipFile = new ZipFile();
  zipFile.addBuffer(Buffer.from('deflated'), 'manifest.json');
  zipFile.addEmptyDirectory('ab');
  zipFile.addBuffer(Buffer.from('stored text'), 'ab/a.pdf', {compress: false});
  zipFile.end();
  return buffer(zipFile.outputStream);
}

const replaceText = (bytes, from, to) =>
  Buffer.from(bytes.toString('latin1').replaceAll(from, to), 'latin1');

/** @param createServices Returns `{archive, fileSystem}` on the same files. */
export function describeArchiveContract(createServices) {
  describe('archive contract', () => {
    let archive;
    let fileSystem;
    let zipPath;
    let directory;

    const rewriteZip = async transform =>
      fileSystem.writeBytes(zipPath, transform(await createZip()));
    const expectFailure = (code, options) =>
      expect(
        archive.extract(zipPath, directory, options),
      ).rejects.toMatchObject({code});

    beforeEach(async () => {
      ({archive, fileSystem} = await createServices());
      zipPath = `${fileSystem.cacheDirectory}/bundle.adduce`;
      directory = `${fileSystem.cacheDirectory}/output`;
      await fileSystem.writeBytes(zipPath, await createZip());
    });

    test('lists files with their uncompressed sizes', async () => {
      expect(await archive.listEntries(zipPath)).toEqual([
        {name: 'manifest.json', size: 8},
        {name: 'ab/a.pdf', size: 11},
      ]);
    });

    test('extracts stored and deflated entries', async () => {
      await archive.extract(zipPath, directory);

      expect(await fileSystem.readText(`${directory}/manifest.json`)).toBe(
        'deflated',
      );
      expect(await fileSystem.readText(`${directory}/ab/a.pdf`)).toBe(
        'stored text',
      );
    });

    test('extracts only entryNames', async () => {
      await archive.extract(zipPath, directory, {
        entryNames: ['manifest.json'],
      });

      expect(await fileSystem.listDirectory(directory)).toMatchObject([
        {name: 'manifest.json'},
      ]);
    });

    test('extracts the files of a directory in entryNames', async () => {
      await archive.extract(zipPath, directory, {entryNames: ['ab']});

      expect(await fileSystem.listDirectory(directory)).toMatchObject([
        {name: 'ab'},
      ]);
      expect(await fileSystem.exists(`${directory}/ab/a.pdf`)).toBe(true);
    });

    test('reports progress up to 1', async () => {
      const onProgress = jest.fn();
      await archive.extract(zipPath, directory, {onProgress});

      expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    test('rejects a truncated archive with CORRUPT_ARCHIVE', async () => {
      await rewriteZip(bytes => bytes.subarray(0, 100));

      await expectFailure(ErrorCode.CORRUPT_ARCHIVE);
    });

    test('rejects a changed entry with CORRUPT_ARCHIVE', async () => {
      await rewriteZip(bytes =>
        replaceText(bytes, 'stored text', 'stored test'),
      );

      await expectFailure(ErrorCode.CORRUPT_ARCHIVE);
    });

    test('rejects an entry outside the directory with UNSAFE_PATH', async () => {
      await rewriteZip(bytes => replaceText(bytes, 'ab/a.pdf', '../a.pdf'));

      await expectFailure(ErrorCode.UNSAFE_PATH);
      expect(
        await fileSystem.exists(`${fileSystem.cacheDirectory}/a.pdf`),
      ).toBe(false);
    });

    test('rejects an aborted signal with CANCELLED', async () => {
      const controller = new AbortController();
      controller.abort();

      await expectFailure(ErrorCode.CANCELLED, {signal: controller.signal});
    });
  });
}
