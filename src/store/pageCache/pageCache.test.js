import {createWholePageRequest} from 'domain/pageImage';
import {createLayout} from 'domain/viewport';
import {ErrorCode, ServiceError} from 'services/errorCodes';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {RenderPriority} from './imageCache';
import {createPageCache} from './pageCache';

const IMAGE_PIXEL_COUNT = 100 * 100;

const getSource = page => ({path: '/exhibit.pdf', page});
const getRequest = page => createWholePageRequest(getSource(page), 100);

function setUpCache(options) {
  const services = createTestServices();
  const {fileSystem} = services;
  const pdfReader = {
    getPageSize: async () => ({width: 500, height: 500}),
    getPageWords: jest.fn(async () => []),
    closeDocuments: async () => {},
    renderPage: jest.fn(async ({outputPath}) => {
      await fileSystem.writeBytes(outputPath, new Uint8Array(1));
      return {uri: outputPath};
    }),
  };
  const cache = createPageCache({...services, pdfReader}, options);
  return {
    cache,
    fileSystem,
    pdfReader,
    acquirePage: (page, priority = RenderPriority.VISIBLE) =>
      cache.acquireImage(getRequest(page), priority),
    getRenderedPages: () =>
      pdfReader.renderPage.mock.calls.map(([{page}]) => page),
  };
}

test('waiting images render in order of priority', async () => {
  const {acquirePage, getRenderedPages} = setUpCache();
  const {THUMBNAIL, PREFETCH, DISPLAY, VISIBLE} = RenderPriority;

  await Promise.all(
    [THUMBNAIL, PREFETCH, DISPLAY, VISIBLE].map(
      (priority, index) => acquirePage(index + 1, priority).promise,
    ),
  );

  expect(getRenderedPages()).toEqual([4, 3, 2, 1]);
});

test('a prefetched image that becomes visible renders first, and once', async () => {
  const {acquirePage, getRenderedPages} = setUpCache();
  const otherLease = acquirePage(1, RenderPriority.PREFETCH);
  acquirePage(2, RenderPriority.PREFETCH);

  acquirePage(2);
  await otherLease.promise;

  expect(getRenderedPages()).toEqual([2, 1]);
});

test('an image released before its turn is never rendered', async () => {
  const {acquirePage, getRenderedPages} = setUpCache();
  const staleLease = acquirePage(1);

  staleLease.release();
  await acquirePage(2).promise;

  await expect(staleLease.promise).rejects.toMatchObject({
    code: ErrorCode.CANCELLED,
  });
  expect(getRenderedPages()).toEqual([2]);
});

test('eviction removes a released image and keeps an older one in use', async () => {
  const {acquirePage, fileSystem} = setUpCache({
    maxPixelCount: IMAGE_PIXEL_COUNT,
  });
  const usedImage = await acquirePage(1).promise;
  const lease = acquirePage(2);
  const releasedImage = await lease.promise;
  lease.release();

  await acquirePage(3).promise;
  await acquirePage(4).promise;

  expect(await fileSystem.exists(usedImage.path)).toBe(true);
  expect(await fileSystem.exists(releasedImage.path)).toBe(false);
});

test('a failed render is tried again by the next lease', async () => {
  const {acquirePage, pdfReader} = setUpCache();
  pdfReader.renderPage.mockRejectedValueOnce(
    new ServiceError(ErrorCode.DISK_FULL, 'no space'),
  );
  await expect(acquirePage(1).promise).rejects.toThrow('no space');

  await expect(acquirePage(1).promise).resolves.toMatchObject({width: 100});
});

test('clear removes rendered images and drops waiting ones', async () => {
  const {acquirePage, cache, fileSystem} = setUpCache();
  await acquirePage(1).promise;
  acquirePage(2);

  await cache.clear();

  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
  expect(cache.peekImage(getRequest(1))).toBeNull();
});

test("a page's words are read once", async () => {
  const {cache, pdfReader} = setUpCache();

  await cache.getPageWords(getSource(1));
  await cache.getPageWords(getSource(1));

  expect(pdfReader.getPageWords).toHaveBeenCalledTimes(1);
});

test('a prefetched page is rendered ahead of a thumbnail', async () => {
  const {cache, getRenderedPages, acquirePage} = setUpCache();
  const getView = pageSize => ({
    layout: createLayout({pageSize, viewSize: {width: 256, height: 256}}),
    region: null,
    pixelRatio: 1,
  });
  cache.prefetchPage(getSource(1), getView);
  await cache.getPageSize(getSource(1));
  await acquirePage(2, RenderPriority.THUMBNAIL).promise;

  const request = createWholePageRequest(getSource(1), 256);

  expect(cache.peekImage(request)).toMatchObject({width: 256});
  expect(getRenderedPages()).toEqual([1, 2]);
});
