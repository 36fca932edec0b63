import {fileURLToPath} from 'node:url';
import {inspectBundle} from '../../companion/inspectBundle.js';
import seed from '../../src/assets/sample/seed.json';
import {SAMPLE_MATTER} from './matters.mjs';
import {readDocuments} from './readDocuments.mjs';
import {createSeed} from './seed.mjs';

const BUNDLE_PATH = fileURLToPath(
  new URL('../../src/assets/sample/sample.adduce', import.meta.url),
);

let manifest;

beforeAll(async () => {
  manifest = await inspectBundle({bundlePath: BUNDLE_PATH});
});

function hasPage(label, page) {
  return manifest.exhibits.some(
    exhibit => exhibit.label === label && page <= exhibit.pageCount,
  );
}

test('every link of the sample opens a page that exists', () => {
  expect(manifest.links).not.toHaveLength(0);
  expect(
    manifest.links.filter(({label, targetPage}) => !hasPage(label, targetPage)),
  ).toEqual([]);
});

test('every seed record belongs to a page of the sample', () => {
  const records = [...seed.markups, ...seed.notes, ...seed.stops];
  expect(records.filter(({label, page = 1}) => !hasPage(label, page))).toEqual(
    [],
  );
});

test('the committed seed matches the document sources', async () => {
  const documents = await Promise.all(SAMPLE_MATTER.sources.map(readDocuments));
  expect(createSeed(documents.flat())).toEqual(seed);
});
