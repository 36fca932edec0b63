import {readFileSync} from 'node:fs';
import {createTestWorkspace} from '../../../../dev/testing/createTestWorkspace';
import {getRefusal} from '../../../../dev/testing/getRefusal';
import {
  writeTestBundle,
  writeTestFile,
} from '../../../../dev/testing/testBundles';

let tablet;
beforeEach(async () => {
  tablet = await createTestWorkspace();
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

    expect(
      await getRefusal(tablet, () => tablet.importFile(path)),
    ).toMatchObject({
      title: 'Bundle could not be read',
      message: expect.stringContaining(cause),
      isBundleCorrupt: true,
    });
  });

  test('asks for an update of the app if the format is newer', async () => {
    const path = await writeTestBundle({
      editManifest: manifest => (manifest.formatVersion = 2),
    });

    expect(
      await getRefusal(tablet, () => tablet.importFile(path)),
    ).toMatchObject({
      title: 'Update Adduce to open this bundle',
      isBundleCorrupt: false,
    });
  });
});
