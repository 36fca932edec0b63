import {useCallback, useEffect} from 'react';
import {PixelRatio} from 'react-native';
import {useSelector} from 'react-redux';
import {PAGE_INSETS} from 'components/Viewer/Canvas/styles';
import {createDisplayLayout, getDisplayRegion} from 'domain/presentation';
import {createLayout} from 'domain/viewport';
import {usePageCache} from 'hooks/usePageCache';
import {selectPageFit} from 'store/pageFit/slice';
import {selectUpcomingPages} from 'store/presentation/upcomingPages';

function getViewerView(viewSize, {rotation, region, fit}, pageSize) {
  const layout = createLayout({
    pageSize,
    viewSize,
    rotation,
    fit,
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

export function useViewerPrefetch(viewSize) {
  const fit = useSelector(selectPageFit);
  const getView = useCallback(
    (surface, page, pageSize) =>
      getViewerView(surface, {...page, fit}, pageSize),
    [fit],
  );
  usePrefetch(viewSize, getView);
}

export const useDisplayPrefetch = display =>
  usePrefetch(display, getDisplayView);
