import {useEffect} from 'react';
import {PixelRatio} from 'react-native';
import {useSelector} from 'react-redux';
import {PAGE_INSETS} from 'components/Viewer/Canvas/styles';
import {createDisplayLayout, getDisplayRegion} from 'domain/presentation';
import {createLayout} from 'domain/viewport';
import {usePageCache} from 'hooks/usePageCache';
import {selectUpcomingPages} from 'store/presentation/upcomingPages';

function getViewerView(viewSize, {rotation, region}, pageSize) {
  const layout = createLayout({
    pageSize,
    viewSize,
    rotation,
    insets: PAGE_INSETS,
  });
  return {layout, region, pixelRatio: PixelRatio.get()};
}

export function getDisplayView(display, {rotation, region}, pageSize) {
  const layout = createDisplayLayout({pageSize, viewSize: display, rotation});
  return {
    layout,
    region: getDisplayRegion(layout, {region}),
    pixelRatio: display.scale,
  };
}

/** Renders the pages that the presenter is likely to show next for `surface`, unless it is null. */
function usePrefetch(surface, getView) {
  const pageCache = usePageCache();
  const pages = useSelector(selectUpcomingPages);

  useEffect(() => {
    const releases = (surface ? pages : []).map(page =>
      pageCache.prefetchPage(page.source, pageSize =>
        getView(surface, page, pageSize),
      ),
    );
    return () => releases.forEach(release => release());
  }, [pageCache, surface, getView, pages]);
}

export const useViewerPrefetch = viewSize =>
  usePrefetch(viewSize, getViewerView);
export const useDisplayPrefetch = display =>
  usePrefetch(display, getDisplayView);
