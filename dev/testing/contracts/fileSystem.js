import {encodeText} from 'domain/encodeText';
import {ErrorCode} from 'services/errorCodes';

const SHA256_OF_ABC =
  'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

/** @param createFileSystem Returns a new, empty `fileSystem` service. */
export function describeFileSystemContract(createFileSystem) {
  describe('fileSystem contract', () => {
    let fileSystem;
    const getPath = name => `${fileSystem.dataDirectory}/${name}`;
    const writeText = (name, text) =>
      fileSystem.writeBytes(getPath(name), encodeText(text));
    const readText = name => fileSystem.readText(getPath(name));

    beforeEach(async () => {
      fileSystem = await createFileSystem();
      await fileSystem.makeDirectory(fileSystem.dataDirectory);
    });

    test('reads text as UTF-8', async () => {
      await writeText('file', 'Société');

      expect(await readText('file')).toBe('Société');
    });

    test('replaces the content of an existing file', async () => {
      await writeText('file', 'a longer text');
      await writeText('file', 'short');

      expect(await readText('file')).toBe('short');
    });

    test.each([
      ['inside the file', 1, [2, 3]],
      ['across the end', 3, [255]],
      ['at the end', 4, []],
    ])('reads a byte range %s', async (_, position, expected) => {
      await fileSystem.writeBytes(getPath('file'), Uint8Array.of(1, 2, 3, 255));

      const bytes = await fileSystem.readBytes(getPath('file'), position, 2);

      expect([...bytes]).toEqual(expected);
    });

    test('appends bytes', async () => {
      await writeText('file', 'ab');
      await fileSystem.appendBytes(
        getPath('file'),
        encodeText('xcx').subarray(1, 2),
      );

      expect(await readText('file')).toBe('abc');
    });

    test('appends one file to another', async () => {
      await writeText('target', 'ab');
      await writeText('source', 'cd');
      await fileSystem.appendFile(getPath('target'), getPath('source'));

      expect(await readText('target')).toBe('abcd');
    });

    test('hashes a file with SHA-256', async () => {
      await writeText('file', 'abc');

      expect(await fileSystem.hashFile(getPath('file'))).toBe(SHA256_OF_ABC);
    });

    test('lists the direct children of a directory', async () => {
      await fileSystem.makeDirectory(getPath('parent/child/grandchild'));
      await writeText('parent/file', 'abc');

      const entries = await fileSystem.listDirectory(getPath('parent'));

      expect(
        entries.sort((left, right) => left.name.localeCompare(right.name)),
      ).toMatchObject([
        {name: 'child', path: getPath('parent/child'), isDirectory: true},
        {
          name: 'file',
          path: getPath('parent/file'),
          isDirectory: false,
          size: 3,
        },
      ]);
    });

    test('moves a directory with its files', async () => {
      await fileSystem.makeDirectory(getPath('from'));
      await writeText('from/file', 'abc');
      await fileSystem.move(getPath('from'), getPath('to'));

      expect(await readText('to/file')).toBe('abc');
      expect(await fileSystem.exists(getPath('from'))).toBe(false);
    });

    test('refuses to move onto an existing file', async () => {
      await writeText('from', 'new');
      await writeText('to', 'old');

      await expect(
        fileSystem.move(getPath('from'), getPath('to')),
      ).rejects.toThrow();
      expect(await readText('to')).toBe('old');
    });

    test('removes a directory but not a sibling with the same prefix', async () => {
      await fileSystem.makeDirectory(getPath('matter/child'));
      await writeText('matter-2', 'abc');
      await fileSystem.remove(getPath('matter'));

      expect(await fileSystem.exists(getPath('matter/child'))).toBe(false);
      expect(await fileSystem.exists(getPath('matter-2'))).toBe(true);
    });

    test('accepts the removal of a missing path', async () => {
      await expect(
        fileSystem.remove(getPath('missing')),
      ).resolves.toBeUndefined();
    });

    test.each([
      'getFileSize',
      'hashFile',
      'listDirectory',
      'readBytes',
      'readText',
    ])('%s rejects a missing path with NOT_FOUND', async method => {
      await expect(
        fileSystem[method](getPath('missing'), 0, 1),
      ).rejects.toMatchObject({code: ErrorCode.NOT_FOUND});
    });
  });
}
