import FileX from 'lucide-react-native/icons/file-x';
import {useMemo, useState} from 'react';
import {PixelRatio, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';

import {EmptyState} from 'common/EmptyState/EmptyState';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {MarkupLayers} from 'components/MarkupShapes/MarkupLayers';
import {PageImage} from 'components/PageView/PageImage';
import {usePageSize} from 'components/PageView/usePageResource';
import {getMarkedRegion} from 'domain/markup/geometry';
import {createLayout, getRegionViewport} from 'domain/viewport';
import {usePageCache, usePageSource} from 'hooks/usePageCache';
import strings from 'localization/strings';
import {RenderPriority} from 'store/pageCache/imageCache';

import styles from './styles';

const MAX_PREVIEW_ZOOM = 3.5;
/** In PDF points. */
const CONTEXT_PADDING = 24;

function MarkedPage({
  pageSize,
  viewSize,
  markups,
  framedMarkups,
  ...imageProps
}) {
  const layout = useMemo(
    () =>
      createLayout({
        pageSize,
        viewSize,
        maxZoom: MAX_PREVIEW_ZOOM,
      }),
    [pageSize, viewSize],
  );
  const region = useMemo(
    () => getMarkedRegion(framedMarkups, CONTEXT_PADDING, pageSize),
    [framedMarkups, pageSize],
  );
  const viewport = useDerivedValue(() => getRegionViewport(layout, region));

  return (
    <>
      <PageImage
        layout={layout}
        pixelRatio={PixelRatio.get()}
        priority={RenderPriority.VISIBLE}
        region={region}
        viewport={viewport}
        {...imageProps}
      />
      <MarkupLayers layout={layout} markups={markups} viewport={viewport} />
    </>
  );
}

/** A `page` of `document` (an exhibit or an earlier version) under `markups`, zoomed to `framedMarkups`. */
export function MarkedPagePreview({
  document,
  page,
  markups,
  framedMarkups,
  label,
  style,
}) {
  const pageCache = usePageCache();
  const source = usePageSource(document, page);
  const {pageSize, error} = usePageSize(pageCache, source);
  const [viewSize, setViewSize] = useState(null);
  const [failedSource, setFailedSource] = useState(null);

  let content = <LoadingState message={strings.viewer.loadingPage} />;
  if (error || failedSource === source) {
    content = (
      <EmptyState
        icon={FileX}
        isError
        message={strings.viewer.renderFailedTitle}
      />
    );
  } else if (pageSize && viewSize) {
    content = (
      <MarkedPage
        framedMarkups={framedMarkups}
        markups={markups}
        onError={() => setFailedSource(source)}
        pageCache={pageCache}
        pageSize={pageSize}
        source={source}
        viewSize={viewSize}
      />
    );
  }

  return (
    <View
      accessible
      aria-label={label}
      onLayout={({nativeEvent: {layout}}) =>
        setViewSize({width: layout.width, height: layout.height})
      }
      role="img"
      style={[styles.preview, style]}>
      {content}
    </View>
  );
}
