import {getImageSize, getRequestKey} from 'domain/pageImage';
import {createSerialQueue} from 'domain/serialQueue';
import {ErrorCode, ServiceError} from 'services/errorCodes';

/** Waiting renders start in ascending order of priority. */
export const RenderPriority = Object.freeze({
  VISIBLE: 0,
  DISPLAY: 1,
  PREFETCH: 2,
  THUMBNAIL: 3,
});

function createEntry(request) {
  const entry = {request, leases: new Set(), image: null, isStarted: false};
  entry.promise = new Promise((resolve, reject) => {
    Object.assign(entry, {resolve, reject});
  });
  // A lease that only keeps an image in the cache does not await the promise.
  entry.promise.catch(() => {});
  return entry;
}

function getPriority({leases}) {
  return Math.min(...[...leases].map(lease => lease.priority));
}

function countPixels({image}) {
  return image ? image.width * image.height : 0;
}

/** Renders one image at a time and keeps the files of the most recently used ones. */
export function createImageCache({services, getPageSize, maxPixelCount}) {
  const {pdfReader, fileSystem, crypto} = services;
  const directory = `${fileSystem.cacheDirectory}/pageImages`;
  // Ordered from least to most recently used.
  const entries = new Map();
  const {runInOrder} = createSerialQueue();

  function removeEntry(entry) {
    const key = getRequestKey(entry.request);
    if (entries.get(key) === entry) {
      entries.delete(key);
    }
  }

  function cancelEntry(entry) {
    removeEntry(entry);
    entry.reject(
      new ServiceError(ErrorCode.CANCELLED, 'the image is no longer needed'),
    );
  }

  async function renderImage({path, page, region, longEdge}) {
    const pageSize = await getPageSize({path, page});
    const size = getImageSize(pageSize, {region, longEdge});
    // The name is never reused, because Image caches decoded files by URI.
    const outputPath = `${directory}/${crypto.randomUUID()}.jpg`;
    await fileSystem.makeDirectory(directory);
    const {uri} = await pdfReader.renderPage({
      path,
      page,
      region,
      ...size,
      outputPath,
    });
    return {uri, path: outputPath, ...size};
  }

  async function evictImages() {
    let pixelCount = [...entries.values()].reduce(
      (sum, entry) => sum + countPixels(entry),
      0,
    );
    const evictedPaths = [];
    for (const entry of entries.values()) {
      if (pixelCount > maxPixelCount && entry.image && !entry.leases.size) {
        pixelCount -= countPixels(entry);
        removeEntry(entry);
        evictedPaths.push(entry.image.path);
      }
    }
    await Promise.all(evictedPaths.map(path => fileSystem.remove(path)));
  }

  async function renderNext() {
    const [entry] = [...entries.values()]
      .filter(({isStarted}) => !isStarted)
      .sort((first, second) => getPriority(first) - getPriority(second));
    if (!entry) {
      return;
    }
    entry.isStarted = true;
    try {
      entry.image = await renderImage(entry.request);
      entry.resolve(entry.image);
    } catch (error) {
      removeEntry(entry);
      entry.reject(error);
    }
    await evictImages();
  }

  /**
   * Leases the image for `request`. Its file exists until `release()`. Releasing the last lease
   * before the render starts drops the request, and `promise` rejects with CANCELLED.
   * @returns {{promise: Promise<{uri: string, path: string, width: number, height: number}>, release: Function}}
   */
  function acquireImage(request, priority) {
    const key = getRequestKey(request);
    const entry = entries.get(key) ?? createEntry(request);
    const lease = {priority};
    entry.leases.add(lease);
    entries.delete(key);
    entries.set(key, entry);
    if (!entry.isStarted) {
      runInOrder(renderNext);
    }

    function release() {
      entry.leases.delete(lease);
      if (!entry.leases.size && !entry.isStarted) {
        cancelEntry(entry);
      }
    }

    return {promise: entry.promise, release};
  }

  return {
    acquireImage,
    peekImage: request => entries.get(getRequestKey(request))?.image ?? null,
    /** Makes the next lease render again, after the system purged or damaged the file. */
    forgetImage: request => entries.delete(getRequestKey(request)),
    clear() {
      [...entries.values()].forEach(cancelEntry);
      return runInOrder(() => fileSystem.remove(directory));
    },
  };
}
