import path from 'node:path';
import {
  createMatterDirectory,
  createTextPdf,
  writeFiles,
} from '../dev/testing/matterDirectory';
import {createBundle} from './createBundle.js';

const createMatter = files =>
  createMatterDirectory({'C-1.pdf': createTextPdf(['Contract']), ...files});

async function buildWithExternalIndex() {
  const paths = await createMatter();
  const {directory} = await createMatterDirectory({
    'Day 1.csv': 'Exhibit,Title\nC-1,Contract',
  });
  await createBundle({...paths, indexPath: path.join(directory, 'Day 1.csv')});
  return paths;
}

test('the next run reads dates in the same order', async () => {
  const paths = await createMatter({
    'Index.csv': 'Exhibit,Date\nC-1,04.03.2019',
  });
  await createBundle({...paths, dateOrder: 'mdy'});

  const {manifest} = await createBundle(paths);

  expect(manifest.exhibits[0].date).toBe('2019-04-03');
});

test('a run that omits the last --index-file is refused', async () => {
  const paths = await buildWithExternalIndex();

  const {errors} = await createBundle(paths);

  expect(errors).toEqual([expect.stringContaining('the index "Day 1.csv"')]);
});

test('an index in the directory replaces the last --index-file', async () => {
  const paths = await buildWithExternalIndex();
  await writeFiles(paths.directory, {'Index.csv': 'Exhibit,Title\nC-1,Deed'});

  const {manifest} = await createBundle(paths);

  expect(manifest.exhibits[0].title).toBe('Deed');
});
