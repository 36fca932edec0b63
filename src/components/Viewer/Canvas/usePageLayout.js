import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {usePageSize} from 'components/PageView/usePageResource';
import {createLayout} from 'domain/viewport';
import {usePageCache, usePageSource} from 'hooks/usePageCache';
import {selectPageFit} from 'store/pageFit/slice';
import {selectRotation} from 'store/viewer/selectors';
import {PAGE_INSETS} from './styles';

/** `layout` is null until the page's size is known. Each page has its own `layout` object. */
export function usePageLayout({exhibit, page, viewSize, attemptCount}) {
  const source = usePageSource(exhibit, page);
  const {pageSize, error} = usePageSize(usePageCache(), source, attemptCount);
  const rotation = useSelector(state =>
    selectRotation(state, exhibit.id, page),
  );
  const fit = useSelector(selectPageFit);
  const layout = useMemo(
    () =>
      pageSize &&
      createLayout({pageSize, viewSize, rotation, fit, insets: PAGE_INSETS}),
    [pageSize, viewSize, rotation, fit],
  );
  return {source, layout, error};
}
