import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {createTemporaryDirectory} from '../../dev/testing/cleanup';
import {Report} from '../report.js';
import {readCachedIndex} from './indexCache.js';
import * as indexReader from './readIndex.js';

let file;
let cacheDirectory;

async function readRows() {
  const report = new Report();
  const rows = await readCachedIndex(file, cacheDirectory, report);
  return {rows, ...report};
}

const getEntryPath = () =>
  path.join(cacheDirectory, readdirSync(cacheDirectory)[0]);

beforeEach(() => {
  const name = 'Index.csv';
  file = {name, path: path.join(createTemporaryDirectory(), name)};
  cacheDirectory = createTemporaryDirectory();
  writeFileSync(
    file.path,
    'Exhibit,Title,Comment\nC-1,Contract,Weak point\nC-2.5,Letter,',
  );
});

afterEach(() => jest.restoreAllMocks());

test('parses an unchanged index only once', async () => {
  const readIndex = jest.spyOn(indexReader, 'readIndex');

  await readRows();
  await readRows();

  expect(readIndex).toHaveBeenCalledTimes(1);
});

test('gives the same rows and findings from the cache', async () => {
  const firstResult = await readRows();

  expect(firstResult.errors).toHaveLength(1);
  expect(await readRows()).toEqual(firstResult);
});

test('reads an index again after an edit', async () => {
  await readRows();
  writeFileSync(file.path, 'Exhibit,Title\nC-1,Amended contract');

  const {rows} = await readRows();

  expect(rows).toMatchObject([{title: 'Amended contract'}]);
});

test('reads an index again if its cache entry is truncated', async () => {
  await readRows();
  writeFileSync(getEntryPath(), '{"key":');

  const {rows} = await readRows();

  expect(rows).toMatchObject([{title: 'Contract'}]);
});

test("does not copy the team's own columns into the cache", async () => {
  await readRows();

  expect(readFileSync(getEntryPath(), 'utf8')).not.toContain('Weak point');
});
