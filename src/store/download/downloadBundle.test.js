import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {ApiErrorCode} from 'http/apiError';
import {ErrorCode} from 'services/errorCodes';
import {createInMemoryServer} from '../../../dev/fakes/backend/inMemoryServer';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {createTestWorkspace} from '../../../dev/testing/createTestWorkspace';
import {
  AMARA,
  createSession,
  publishTestMatter,
} from '../../../dev/testing/syncTablet';
import {MATTER_ID} from '../../../dev/testing/testBundles';
import {
  downloadBundle,
  DownloadErrorCode,
  SEGMENT_BYTES,
} from './downloadBundle';
import {findDownload, getDownloadPaths, removeDownload} from './storage';

const SEED = 20270111;
const BUNDLE_BYTES = randomBytes(2 * SEGMENT_BYTES + 12345);

let server;
let session;
let serverMatter;
let context;
/** Each function answers one request, in place of the server. It receives the server's response. */
let responders;
let requestedRanges;

const passResponse = response => response;
const respondWith = (body, init) => () => new Response(body, init);

async function editBody(response, edit) {
  const bytes = Buffer.from(await response.arrayBuffer());
  return new Response(edit(bytes), response);
}

/** Ends the body after `byteCount` bytes, with a connection error or as if it were complete. */
const cutBody = (byteCount, isSilent) => response =>
  editBody(response, bytes =>
    isSilent
      ? bytes.subarray(0, byteCount)
      : ReadableStream.from(
          (function* generateChunks() {
            yield bytes.subarray(0, byteCount);
            throw new Error('connection reset');
          })(),
        ),
  );

async function publishBytes(bytes, changes) {
  await publishTestMatter(server, bytes, changes);
  return (await server.listMatters(session)).matters[0];
}

const runDownload = options =>
  downloadBundle(context, {serverMatter, session, ...options});
const expectFailure = (code, options) =>
  expect(runDownload(options)).rejects.toMatchObject({code});
const getStoredBytes = async () =>
  (await findDownload(context, MATTER_ID))?.receivedBytes ?? null;

function expectBundle(expectedBytes) {
  const {bundle} = getDownloadPaths(context.workspace, MATTER_ID);
  expect(readFileSync(bundle).equals(expectedBytes)).toBe(true);
}

async function storeFirstSegment() {
  responders = [passResponse, cutBody(100)];
  await expectFailure(ErrorCode.NETWORK);
  requestedRanges = [];
}

beforeEach(async () => {
  server = createInMemoryServer();
  ({session} = await createSession(server, AMARA));
  serverMatter = await publishBytes(BUNDLE_BYTES);
  responders = [];
  requestedRanges = [];
  const {fetchBundle} = server;
  server.fetchBundle = async (url, request) => {
    requestedRanges.push(request.headers.Range);
    const respond = responders.shift() ?? passResponse;
    return respond(await fetchBundle(url, request));
  };
  ({context} = await createTestWorkspace(createTestServices({server})));
});

test('a download that is cut at random offsets ends byte-identical', async () => {
  const responderArbitrary = fc.option(
    fc.tuple(fc.nat(SEGMENT_BYTES - 1), fc.boolean()),
    {freq: 3},
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(responderArbitrary, {minLength: 2, maxLength: 6}),
      async cuts => {
        await removeDownload(context, MATTER_ID);
        responders = cuts.map(cut => (cut ? cutBody(...cut) : passResponse));
        for (let attempt = 0; attempt <= cuts.length; attempt++) {
          await runDownload().catch(error => {
            if (error.code !== ErrorCode.NETWORK) {
              throw error;
            }
          });
        }
        expectBundle(BUNDLE_BYTES);
      },
    ),
    {seed: SEED, numRuns: 15, endOnFailure: true},
  );
}, 60000);

test('resumes from a partial file that ends inside a segment', async () => {
  await storeFirstSegment();
  const {partial} = getDownloadPaths(context.workspace, MATTER_ID);
  await context.services.fileSystem.appendBytes(
    partial,
    BUNDLE_BYTES.subarray(SEGMENT_BYTES, SEGMENT_BYTES + 777),
  );

  await runDownload();

  expect(requestedRanges[0]).toMatch(`bytes=${SEGMENT_BYTES + 777}-`);
  expectBundle(BUNDLE_BYTES);
});

describe('on resume', () => {
  beforeEach(storeFirstSegment);

  test('status 200 with the whole bundle replaces the partial file', async () => {
    const headers = {etag: `"${serverMatter.sha256}"`};
    responders = [respondWith(BUNDLE_BYTES, {headers})];

    await runDownload();

    expectBundle(BUNDLE_BYTES);
  });

  test.each([
    ["a captive portal's 200", 200, ApiErrorCode.UNEXPECTED_RESPONSE],
    ['status 302', 302, ApiErrorCode.UNEXPECTED_RESPONSE],
    ['status 401', 401, ApiErrorCode.UNAUTHORIZED],
    ['status 404', 404, ApiErrorCode.MATTER_NOT_FOUND],
    ['status 503', 503, ApiErrorCode.INTERNAL_ERROR],
  ])('%s fails and adds nothing', async (_, status, code) => {
    responders = [respondWith('<html>', {status})];

    await expectFailure(code);
    expect(await getStoredBytes()).toBe(SEGMENT_BYTES);

    await runDownload();
    expectBundle(BUNDLE_BYTES);
  });

  test('a range from another offset fails and adds nothing', async () => {
    responders = [
      response => {
        response.headers.set(
          'Content-Range',
          `bytes 0-${SEGMENT_BYTES - 1}/${BUNDLE_BYTES.length}`,
        );
        return response;
      },
    ];

    await expectFailure(ApiErrorCode.UNEXPECTED_RESPONSE);
    expect(await getStoredBytes()).toBe(SEGMENT_BYTES);
  });

  test.each([
    ['of the same size', BUNDLE_BYTES.length],
    ['that is shorter than the offset (status 416)', 1000],
  ])('a new revision %s deletes the download', async (_, byteCount) => {
    await publishBytes(randomBytes(byteCount), {revision: 2});

    await expectFailure(DownloadErrorCode.REVISION_CHANGED);
    expect(await getStoredBytes()).toBeNull();
  });

  test('a request for a new revision starts from the first byte', async () => {
    const newBytes = randomBytes(BUNDLE_BYTES.length);
    serverMatter = await publishBytes(newBytes, {revision: 2});

    await runDownload();

    expectBundle(newBytes);
  });
});

test('deletes a corrupt download whole', async () => {
  responders = [response => editBody(response, bytes => bytes.fill(0, 5, 50))];

  await expectFailure(DownloadErrorCode.CORRUPT);

  const {directory} = getDownloadPaths(context.workspace, MATTER_ID);
  expect(await context.services.fileSystem.exists(directory)).toBe(false);
});

test('checks the storage before the first request', async () => {
  context.services.fileSystem.setFreeSpace(BUNDLE_BYTES.length);

  await expectFailure(ErrorCode.DISK_FULL);

  expect(requestedRanges).toEqual([]);
});

test('keeps the received segments when it is aborted', async () => {
  const controller = new AbortController();
  const onProgress = byteCount =>
    byteCount === SEGMENT_BYTES && controller.abort();

  await expectFailure(ErrorCode.CANCELLED, {
    signal: controller.signal,
    onProgress,
  });

  expect(await getStoredBytes()).toBe(SEGMENT_BYTES);
});
