import {createTemporaryDirectory} from '../../dev/testing/cleanup';
import {AnalysisCache} from './analysisCache.js';
import {analyzeFiles, INTERRUPTED} from './analyzeFiles.js';

const FILE = {
  path: 'C-1.pdf',
  relativePath: 'C-1.pdf',
  fingerprint: '1',
  size: 1000,
};
const OUT_OF_MEMORY = Object.assign(new Error('out of memory'), {
  code: 'ERR_WORKER_OUT_OF_MEMORY',
});

async function getAnalyses(run) {
  const cache = new AnalysisCache(createTemporaryDirectory());
  const analyses = [];
  for await (const {analysis} of analyzeFiles([FILE], {pool: {run}, cache})) {
    analyses.push(analysis);
  }
  return analyses;
}

afterEach(() => jest.useRealTimers());

test('reads a file again if another file ended its thread', async () => {
  const run = jest
    .fn()
    .mockRejectedValueOnce(OUT_OF_MEMORY)
    .mockResolvedValueOnce({pageCount: 3, pages: []});

  expect(await getAnalyses(run)).toMatchObject([{pageCount: 3}]);
});

test('fails a file that runs out of memory on its own', async () => {
  const run = () => Promise.reject(OUT_OF_MEMORY);

  expect(await getAnalyses(run)).toEqual([{failure: INTERRUPTED}]);
});

test('fails a file that is never finished', async () => {
  jest.useFakeTimers();

  const analyses = getAnalyses(() => new Promise(() => {}));
  await jest.runAllTimersAsync();

  expect(await analyses).toEqual([{failure: INTERRUPTED}]);
});
