import {Image, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useCachedImage, usePageSize} from 'components/PageView/usePageResource';
import {getImageRequests, getRequestKey} from 'domain/pageImage';
import {usePageCache} from 'hooks/usePageCache';
import {RenderPriority} from 'store/pageCache/imageCache';
import {selectUpcomingPages} from 'store/presentation/upcomingPages';
import styles from './styles';
import {getDisplayView} from './usePrefetch';

/** The next stop, the open page and the next page. A decoded 4K image takes up to 33 MB. */
const PRELOADED_PAGE_COUNT = 3;

function PreloadedImage({request}) {
  const {image} = useCachedImage(
    usePageCache(),
    request,
    RenderPriority.PREFETCH,
  );
  // Android's cache key includes `resizeMethod`, so it is the same as in PageImage.
  return (
    image && (
      <Image
        resizeMethod="none"
        source={{uri: image.uri}}
        style={styles.preloadedImage}
      />
    )
  );
}

function PreloadedPage({display, page}) {
  const {source} = page;
  const {pageSize} = usePageSize(usePageCache(), source);
  const requests = pageSize
    ? getImageRequests({source, ...getDisplayView(display, page, pageSize)})
    : {};
  return Object.values(requests)
    .filter(Boolean)
    .map(request => (
      <PreloadedImage key={getRequestKey(request)} request={request} />
    ));
}

/**
 * Mounts the display's next images invisibly on the tablet's surface, never on the display's. The
 * surfaces share the platform's image cache, so the display then finds them decoded.
 */
export function ImagePreloader({display}) {
  const pages = useSelector(selectUpcomingPages);
  return (
    <View aria-hidden style={styles.preloader} testID="image-preloader">
      {pages.slice(0, PRELOADED_PAGE_COUNT).map((page, index) => (
        <PreloadedPage display={display} key={index} page={page} />
      ))}
    </View>
  );
}
