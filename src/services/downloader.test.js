import BlobUtil from 'react-native-blob-util';
import {createDownloader, IDLE_TIMEOUT_MS} from './downloader';
import {ErrorCode} from './errorCodes';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./testing/mockReactNativeFs'),
);
jest.mock('react-native-blob-util', () => ({config: jest.fn()}));

const STORED_SIZE = 5;

function createTask() {
  const controls = {};
  const task = new Promise((resolve, reject) => {
    controls.respond = (status, headers) =>
      resolve({info: () => ({status, headers})});
    controls.fail = reject;
  });
  task.cancel = () => controls.fail(new Error('canceled'));
  task.progress = listener => (controls.emitProgress = listener);
  return {task, controls};
}

/** `outcome` resolves to the response or to the error. */
async function startDownload(options) {
  const {task, controls} = createTask();
  BlobUtil.config.mockReturnValue({fetch: () => task});
  const fileSystem = {
    remove: async () => {},
    getFileSize: async () => STORED_SIZE,
  };
  const outcome = createDownloader({fileSystem})
    .downloadToFile({url: 'https://firm.example', path: '/part', ...options})
    .catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return {outcome, ...controls};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns any status, with lower-case header names', async () => {
  const {outcome, respond} = await startDownload();
  respond(416, {ETag: '"a"', 'Content-Length': '5'});

  expect(await outcome).toEqual({
    status: 416,
    headers: {etag: '"a"', 'content-length': '5'},
  });
});

test('follows no redirect', async () => {
  await startDownload();

  expect(BlobUtil.config).toHaveBeenLastCalledWith({
    path: '/part',
    followRedirect: false,
  });
});

test('rejects a body that was not fully stored with DISK_FULL', async () => {
  const {outcome, respond} = await startDownload();
  respond(206, {'Content-Length': '9'});

  expect(await outcome).toMatchObject({code: ErrorCode.DISK_FULL});
});

test('rejects a lost connection with NETWORK', async () => {
  const {outcome, fail} = await startDownload();
  fail(new Error('Download interrupted.'));

  expect(await outcome).toMatchObject({code: ErrorCode.NETWORK});
});

test('rejects an aborted signal with CANCELLED', async () => {
  const controller = new AbortController();
  const {outcome} = await startDownload({signal: controller.signal});
  controller.abort();

  expect(await outcome).toMatchObject({code: ErrorCode.CANCELLED});
});

test('rejects an idle connection with NETWORK', async () => {
  const {outcome} = await startDownload();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(await outcome).toMatchObject({code: ErrorCode.NETWORK});
});

test('restarts the idle timeout on progress', async () => {
  const {outcome, emitProgress, respond} = await startDownload();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  emitProgress(1);
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  respond(200, {});

  expect(await outcome).toMatchObject({status: 200});
});

test('reports no progress after the download has ended', async () => {
  const onProgress = jest.fn();
  const {outcome, emitProgress, respond} = await startDownload({onProgress});
  emitProgress(2);
  respond(200, {});
  await outcome;
  emitProgress(5);

  expect(onProgress.mock.calls).toEqual([[2]]);
});
