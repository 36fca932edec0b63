import {
  memo,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
} from 'react';
import {View} from 'react-native';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {MarkupLayers} from 'components/MarkupShapes/MarkupLayers';
import {PageImage} from 'components/PageView/PageImage';
import {usePageSize} from 'components/PageView/usePageResource';
import {getPageKey} from 'domain/markup/content';
import {createDisplayLayout, getDisplayRegion} from 'domain/presentation';
import {getRegionViewport} from 'domain/viewport';
import {RenderPriority} from 'store/pageCache/imageCache';
import {LaserPointer} from './LaserPointer';
import styles from './styles';

/** Smooths the presenter's pinches and pans, which look abrupt on a large screen. */
const FOLLOW_TIMING = {duration: 150, easing: Easing.out(Easing.quad)};
const FIRST_STEP_FRACTION = 0.2;

function getFirstStep(viewport, target) {
  'worklet';
  const interpolate = name =>
    viewport[name] + (target[name] - viewport[name]) * FIRST_STEP_FRACTION;
  return {
    scale: interpolate('scale'),
    x: interpolate('x'),
    y: interpolate('y'),
  };
}

function SizedPage({
  frame,
  pageSize,
  display,
  pageCache,
  channel,
  isVisible,
  onReady,
  onError,
}) {
  const {source, rotation, markups} = frame;
  const {width, height, scale} = display;
  const pageKey = getPageKey(frame);
  const layout = useMemo(
    () => createDisplayLayout({pageSize, viewSize: {width, height}, rotation}),
    [pageSize, width, height, rotation],
  );
  const region = getDisplayRegion(layout, frame);
  const viewport = useSharedValue(getRegionViewport(layout, region));
  const {gestureView} = channel;
  // Mounted in a later render than the page, which they would delay.
  const hasGestureLayers = useDeferredValue(isVisible);

  useAnimatedReaction(
    () => {
      const view = gestureView.value;
      return getRegionViewport(
        layout,
        view?.pageKey === pageKey ? getDisplayRegion(layout, view) : region,
      );
    },
    target => {
      // A gesture restarts the timing in every frame, possibly before it has advanced.
      viewport.set(getFirstStep(viewport.value, target));
      viewport.set(withTiming(target, FOLLOW_TIMING));
    },
  );

  return (
    <>
      <PageImage
        layout={layout}
        onError={onError}
        onReady={() => onReady(frame)}
        pageCache={pageCache}
        pixelRatio={scale}
        priority={RenderPriority.DISPLAY}
        region={region}
        source={source}
        viewport={viewport}
      />
      <MarkupLayers
        layout={layout}
        markups={markups}
        pageKey={pageKey}
        stroke={hasGestureLayers ? channel.stroke : null}
        viewport={viewport}
      />
      {hasGestureLayers && (
        <LaserPointer
          layout={layout}
          pageKey={pageKey}
          pointer={channel.pointer}
          viewport={viewport}
        />
      )}
    </>
  );
}

/**
 * One page with its markings. It is mounted invisible, and calls `onReady(frame)` when its images are
 * decoded. It is memoised, so that the outgoing page's render does not delay the next one.
 */
export const DisplayPage = memo(function DisplayedPage(pageProps) {
  const {frame, isVisible, pageCache} = pageProps;
  const {pageSize, error} = usePageSize(pageCache, frame.source);
  const reportError = useEffectEvent(pageProps.onError);

  useEffect(() => {
    if (error) {
      reportError();
    }
  }, [error]);

  return (
    <View
      style={[styles.layer, !isVisible && styles.invisible]}
      testID={
        isVisible ? `display-page-${frame.exhibitId}-${frame.page}` : undefined
      }>
      {pageSize && <SizedPage pageSize={pageSize} {...pageProps} />}
    </View>
  );
});
