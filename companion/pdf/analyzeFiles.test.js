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

async function getAnalyses(run, files = [FILE]) {
  const cache = new AnalysisCache(createTemporaryDirectory());
  const analyses = [];
  for await (const {analysis} of analyzeFiles(files, {pool: {run}, cache})) {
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

test.each([
  [1e6, 3],
  [500e6, 1],
])('reads files of %i bytes %i at a time', async (size, expectedCount) => {
  const concurrentCounts = [];
  let runningCount = 0;
  async function run() {
    concurrentCounts.push(++runningCount);
    await new Promise(setImmediate);
    runningCount--;
    return {pageCount: 1, pages: []};
  }

  await getAnalyses(run, Array(3).fill({...FILE, size}));

  expect(Math.max(...concurrentCounts)).toBe(expectedCount);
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
