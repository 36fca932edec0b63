import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  createMatterDirectory,
  createTextPdf,
  writeFiles,
} from '../dev/testing/matterDirectory';
import {createBundle} from './createBundle.js';
import * as fileLister from './source/listFiles.js';

let paths;

function editCacheFile(name, text, replacement) {
  const filePath = path.join(paths.directory, '.adduce-cache', name);
  const content = readFileSync(filePath, 'utf8');
  expect(content).toContain(text);
  writeFileSync(filePath, content.replace(text, replacement));
}

afterEach(() => jest.restoreAllMocks());

describe('damage that leaves valid JSON', () => {
  beforeEach(async () => {
    paths = await createMatterDirectory({
      'C-1.pdf': createTextPdf(['Contract']),
      'Index.csv': 'Exhibit,Title\nC-1,Contract',
    });
    await createBundle(paths);
  });

  test('does not change a title', async () => {
    editCacheFile('rows-1.json', '"Contract"', '"Contrast"');

    const {manifest} = await createBundle(paths);

    expect(manifest.exhibits[0].title).toBe('Contract');
  });

  test('does not change a page count', async () => {
    editCacheFile('index-1.json', '"pageCount":1', '"pageCount":3');

    const {manifest} = await createBundle(paths);

    expect(manifest.exhibits[0].pageCount).toBe(1);
  });
});

describe.each([
  ['a PDF', ['Letter']],
  ['the duplicate of another PDF', ['Contract']],
])('when %s changes and keeps its fingerprint', (_, pageTexts) => {
  beforeEach(async () => {
    const {listFiles} = fileLister;
    jest
      .spyOn(fileLister, 'listFiles')
      .mockImplementation((...args) =>
        listFiles(...args).map(file => ({...file, fingerprint: 'constant'})),
      );
    paths = await createMatterDirectory({
      'C-1.pdf': createTextPdf(['Contract']),
      'C-2.pdf': createTextPdf(pageTexts),
    });
    await createBundle(paths);
    await writeFiles(paths.directory, {
      'C-2.pdf': createTextPdf(['Letter', 'Annex']),
    });
  });

  test('the next run names it', async () => {
    const {errors} = await createBundle(paths);

    expect(errors).toEqual([expect.stringContaining('C-2.pdf" changed')]);
  });

  test('a retry reads it again', async () => {
    await createBundle(paths);

    const {manifest} = await createBundle(paths);

    expect(manifest.exhibits[1].pageCount).toBe(2);
  });
});
