import FileX from 'lucide-react-native/icons/file-x';
import {useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import strings from 'localization/strings';
import {ErrorCode} from 'services/errorCodes';
import {selectActiveTool} from 'store/viewer/selectors';
import {regionChanged} from 'store/viewer/slice';
import {ViewerContext} from '../useViewer';
import {ViewerPageLayers, ViewerToolbar} from '../ViewerSlots';
import {FitButton} from './FitButton';
import {GestureSurface} from './GestureSurface';
import {Slide} from './Slide';
import styles from './styles';
import {usePageLayout} from './usePageLayout';
import {usePager} from './usePager';
import {useViewport} from './useViewport';

function PageFailure({error, onRetry}) {
  return (
    <View style={styles.failure}>
      <EmptyState
        icon={FileX}
        isError
        message={
          error.code === ErrorCode.DISK_FULL
            ? strings.common.diskFull
            : strings.viewer.renderFailed
        }
        title={strings.viewer.renderFailedTitle}>
        <Button label={strings.common.tryAgain} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

function useToolRegistry() {
  const [tools, setTools] = useState({});
  const registerTool = useCallback((name, handlers) => {
    setTools(previous => ({...previous, [name]: handlers}));
    return () => setTools(previous => ({...previous, [name]: null}));
  }, []);
  return {tools, registerTool};
}

function Pages({exhibit, page, viewSize}) {
  const dispatch = useDispatch();
  const [attemptCount, setAttemptCount] = useState(0);
  const [imageFailure, setImageFailure] = useState(null);
  const [tapListeners] = useState(() => new Set());
  const pageOptions = {exhibit, page, viewSize, attemptCount};
  const {source, layout, error: sizeError} = usePageLayout(pageOptions);
  const {viewport, region, commitRegion} = useViewport(layout);
  const pager = usePager(page);
  const toolName = useSelector(selectActiveTool);
  const {tools, registerTool} = useToolRegistry();
  const onError = useCallback(
    error => setImageFailure({source, error}),
    [source],
  );
  const failure =
    sizeError ?? (imageFailure?.source === source && imageFailure.error);

  const viewer = useMemo(
    () =>
      layout && {
        exhibit,
        page,
        source,
        layout,
        viewport,
        pageSize: layout.pageSize,
        rotation: layout.rotation,
        viewSize: layout.viewSize,
        zoomToRegion: target => dispatch(regionChanged(target)),
        registerTool,
        tapListeners,
      },
    [
      exhibit,
      page,
      source,
      layout,
      viewport,
      dispatch,
      registerTool,
      tapListeners,
    ],
  );

  const slidePages = [page - 1, page, page + 1].filter(
    slidePage => slidePage >= 1 && slidePage <= exhibit.pageCount,
  );
  return (
    <ViewerContext value={viewer}>
      {slidePages.map(slidePage => (
        <Slide
          {...pageOptions}
          key={`${exhibit.id}/${source.path}/${slidePage}/${attemptCount}`}
          open={slidePage === page ? {viewport, region, onError} : null}
          page={slidePage}
          pagerPosition={pager.position}>
          {slidePage === page && viewer && !failure && <ViewerPageLayers />}
        </Slide>
      ))}
      {viewer && !failure && (
        <GestureSurface
          onRegionChange={commitRegion}
          pager={pager}
          tool={tools[toolName]}
          toolName={toolName}
        />
      )}
      {failure && (
        <PageFailure
          error={failure}
          onRetry={() => {
            setImageFailure(null);
            setAttemptCount(attemptCount + 1);
          }}
        />
      )}
    </ViewerContext>
  );
}

export function Canvas({exhibit, page}) {
  const [viewSize, setViewSize] = useState(null);
  const measureView = ({nativeEvent: {layout}}) => {
    const {width, height} = layout;
    if (width !== viewSize?.width || height !== viewSize?.height) {
      setViewSize(width > 0 && height > 0 ? {width, height} : null);
    }
  };
  return (
    <View onLayout={measureView} style={styles.canvas} testID="page-canvas">
      {viewSize && <Pages exhibit={exhibit} page={page} viewSize={viewSize} />}
      <View style={styles.controls}>
        <ViewerToolbar />
        {viewSize && (
          <FitButton exhibit={exhibit} page={page} viewSize={viewSize} />
        )}
      </View>
    </View>
  );
}
