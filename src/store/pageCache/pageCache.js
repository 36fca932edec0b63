import {getImageRequests, getSourceKey} from 'domain/pageImage';
import {createImageCache, RenderPriority} from './imageCache';
import {createPromiseCache} from './promiseCache';

const MAX_CACHED_PIXELS = 400e6;
const MAX_CACHED_SIZES = 5000;
const MAX_CACHED_WORD_LISTS = 24;

/**
 * Sizes, words and images of pages, each named by a PageSource. It is a plain object, because the
 * external display has no React context. Sagas get it from their context, components from
 * `usePageCache`.
 */
export function createPageCache(
  services,
  {maxPixelCount = MAX_CACHED_PIXELS} = {},
) {
  const {pdfReader} = services;
  const sizes = createPromiseCache({
    capacity: MAX_CACHED_SIZES,
    getKey: getSourceKey,
    load: ({path, page}) => pdfReader.getPageSize(path, page),
  });
  const words = createPromiseCache({
    capacity: MAX_CACHED_WORD_LISTS,
    getKey: getSourceKey,
    load: ({path, page}) => pdfReader.getPageWords(path, page),
  });
  const images = createImageCache({
    services,
    getPageSize: sizes.get,
    maxPixelCount,
  });

  /**
   * Renders ahead the images that PageImage will request, and keeps them until the returned function
   * is called. `getView(pageSize)` returns PageImage's `{layout, region, pixelRatio}`. A failure is
   * reported when the page is opened.
   */
  function prefetchPage(source, getView) {
    let leases = [];
    let isReleased = false;
    sizes.get(source).then(
      pageSize => {
        const requests = getImageRequests({source, ...getView(pageSize)});
        leases = Object.values(requests)
          .filter(request => request && !isReleased)
          .map(request =>
            images.acquireImage(request, RenderPriority.PREFETCH),
          );
      },
      () => {},
    );
    return () => {
      isReleased = true;
      leases.forEach(lease => lease.release());
    };
  }

  return {
    getPageSize: sizes.get,
    peekPageSize: sizes.peek,
    getPageWords: words.get,
    acquireImage: images.acquireImage,
    peekImage: images.peekImage,
    forgetImage: images.forgetImage,
    prefetchPage,
    async clear() {
      sizes.clear();
      words.clear();
      await images.clear();
      await pdfReader.closeDocuments();
    },
  };
}
