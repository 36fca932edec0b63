import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import {Image} from 'react-native';
import {getImageRequests, getRequestKey, getSourceKey} from 'domain/pageImage';
import {PageBox} from './PageBox';
import styles from './styles';
import {useCachedImage} from './usePageResource';

function RegionImage({
  pageCache,
  request,
  priority,
  layout,
  viewport,
  pixelRatio,
  onLoad,
  onError,
}) {
  // The key fixes the request's value. One identity keeps Image's callbacks stable.
  const [stableRequest] = useState(request);
  const {image, error} = useCachedImage(pageCache, stableRequest, priority);
  const [decodeError, setDecodeError] = useState(null);
  const failure = error ?? decodeError;
  const reportError = useEffectEvent(() => onError?.(failure));

  useEffect(() => {
    if (failure) {
      reportError();
    }
  }, [failure]);

  const handleLoad = useCallback(
    () => onLoad(stableRequest),
    [onLoad, stableRequest],
  );
  const handleError = useCallback(() => {
    pageCache.forgetImage(stableRequest);
    setDecodeError(new Error('the page image could not be decoded'));
  }, [pageCache, stableRequest]);

  return (
    image && (
      <PageBox
        layout={layout}
        region={stableRequest.region}
        size={{
          width: image.width / pixelRatio,
          height: image.height / pixelRatio,
        }}
        viewport={viewport}>
        <Image
          fadeDuration={0}
          onError={handleError}
          onLoad={handleLoad}
          // Android would otherwise reduce the file to 2,048 pixels.
          resizeMethod="none"
          resizeMode="stretch"
          source={{uri: image.uri}}
          style={styles.image}
        />
      </PageBox>
    )
  );
}

/** Keeps the last decoded image under its replacement until the replacement is decoded. */
function useDoubleBuffer(request) {
  const [loadedRequest, onLoad] = useState(null);
  if (!request && loadedRequest) {
    onLoad(null);
  }
  const isLoaded =
    !request ||
    (loadedRequest !== null &&
      getRequestKey(loadedRequest) === getRequestKey(request));
  const requests = isLoaded ? [request] : [loadedRequest, request];
  return {requests: requests.filter(Boolean), isLoaded, onLoad};
}

function BufferedImages({source, region, onReady, ...imageProps}) {
  const {layout, pixelRatio} = imageProps;
  const requests = getImageRequests({source, layout, region, pixelRatio});
  const buffers = [
    useDoubleBuffer(requests.whole),
    useDoubleBuffer(requests.sharp),
  ];
  const isReady = buffers.every(buffer => buffer.isLoaded);
  const reportReady = useEffectEvent(() => onReady?.());

  // A layout effect lets the parent reveal the page in the task in which it was decoded.
  useLayoutEffect(() => {
    if (isReady) {
      reportReady();
    }
  }, [isReady]);

  return buffers.map(buffer =>
    buffer.requests.map(request => (
      <RegionImage
        key={getRequestKey(request)}
        onLoad={buffer.onLoad}
        request={request}
        {...imageProps}
      />
    )),
  );
}

/**
 * Draws a page's whole image and, above it, a sharp image of the part that `region` shows. It uses
 * no context. Its parent has the size `layout.viewSize` and clips.
 *
 * @param {object} props
 * @param {object} props.pageCache
 * @param {object} props.source A PageSource. No image of an earlier source is ever kept.
 * @param {object} props.layout From `createLayout`.
 * @param {object} props.viewport A shared value, which the images follow without a render.
 * @param {object|null} props.region Where the viewport last came to rest.
 * @param {number} props.pixelRatio
 * @param {number} props.priority A RenderPriority.
 * @param {Function} [props.onReady] Called when both images are decoded.
 * @param {Function} [props.onError]
 */
export function PageImage(props) {
  return <BufferedImages key={getSourceKey(props.source)} {...props} />;
}
