import Files from 'lucide-react-native/icons/files';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {ClockSheet} from 'components/Clock/ClockSheet';
import {RehearsalPreview} from 'components/Presenter/RehearsalPreview';
import {useChangeEffect} from 'hooks/useChangeEffect';
import {useWindowLayout} from 'hooks/useWindowLayout';
import strings from 'localization/strings';
import {panelClosed, selectOpenSheet} from 'store/layout/slice';
import {selectExhibits} from 'store/matter/selectors';
import {
  selectGoToFocusCount,
  selectJumpCount,
  selectLocation,
  selectOpenExhibit,
} from 'store/viewer/selectors';
import {Canvas} from './Canvas/Canvas';
import styles from './styles';
import {ViewerFooter} from './ViewerFooter';
import {ViewerHeader} from './ViewerHeader';
import {ViewerBars, ViewerSheets} from './ViewerSlots';

const NARROW_VIEWER_WIDTH = 600;

/** An overlaid panel would hide the page that was just chosen, the Go to field or a sheet. */
function useOverlaidPanelDismissal() {
  const dispatch = useDispatch();
  const {isCompact} = useWindowLayout();
  const requestCount = useSelector(
    state => selectJumpCount(state) + selectGoToFocusCount(state),
  );
  const dismissPanel = () => isCompact && dispatch(panelClosed());
  useChangeEffect(requestCount, dismissPanel);
  useChangeEffect(useSelector(selectOpenSheet), dismissPanel);
}

function NoPage() {
  const hasExhibits = useSelector(state => selectExhibits(state).length > 0);
  return hasExhibits ? (
    <LoadingState message={strings.viewer.loadingPage} />
  ) : (
    <EmptyState
      icon={Files}
      message={strings.viewer.empty}
      title={strings.viewer.emptyTitle}
    />
  );
}

/** `onHeaderLayout` receives the layout event of the header together with its bars. */
export function Viewer({onHeaderLayout}) {
  const exhibit = useSelector(selectOpenExhibit);
  const page = useSelector(state => selectLocation(state)?.page);
  const isClockOpen = useSelector(selectOpenSheet) === 'clock';
  const windowWidth = useWindowLayout().width;
  const [measuredWidth, setMeasuredWidth] = useState(null);
  const width = measuredWidth ?? windowWidth;
  const isNarrow = width < NARROW_VIEWER_WIDTH;
  const clockSheet = isClockOpen && <ClockSheet />;
  useOverlaidPanelDismissal();

  return (
    <View
      aria-label={strings.viewer.title}
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
      role="region"
      style={styles.viewer}>
      {exhibit ? (
        <>
          <View onLayout={onHeaderLayout}>
            <ViewerHeader
              exhibit={exhibit}
              isNarrow={isNarrow}
              page={page}
              width={width}
            />
            <ViewerBars />
          </View>
          <View style={styles.stage}>
            <Canvas exhibit={exhibit} page={page} />
            <RehearsalPreview />
            <ViewerSheets />
            {clockSheet}
          </View>
          <ViewerFooter exhibit={exhibit} isNarrow={isNarrow} page={page} />
        </>
      ) : (
        <>
          <NoPage />
          {clockSheet}
        </>
      )}
    </View>
  );
}
