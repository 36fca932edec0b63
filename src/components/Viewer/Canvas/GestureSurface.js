import {useCallback} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useDispatch} from 'react-redux';
import strings from 'localization/strings';
import {pageTurnRequested} from 'store/viewer/slice';
import {useViewer} from '../useViewer';
import styles from './styles';
import {usePageGesture} from './usePageGesture';
import {useTapHandler} from './useTapHandler';

/** The empty view above the pages that receives every touch. */
export function GestureSurface({toolName, tool, pager, onRegionChange}) {
  const dispatch = useDispatch();
  const viewer = useViewer();
  const {exhibit, page, layout, viewport} = viewer;
  const onTap = useTapHandler(viewer);
  const onPageTurn = useCallback(
    step => dispatch(pageTurnRequested(step)),
    [dispatch],
  );
  const gesture = usePageGesture({
    layout,
    viewport,
    pager,
    pageCount: exhibit.pageCount,
    toolName,
    tool,
    onTap,
    onPageTurn,
    onRegionChange,
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label={strings.viewer.pageImage(exhibit, page)}
        collapsable={false}
        role="img"
        style={styles.surface}
        testID="page-surface"
      />
    </GestureDetector>
  );
}
