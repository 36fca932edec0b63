import {useEffect, useMemo, useState} from 'react';
import {ActivityIndicator, PixelRatio} from 'react-native';
import Animated, {makeMutable, useAnimatedStyle} from 'react-native-reanimated';
import {Appear} from 'common/Appear/Appear';
import {PageBox} from 'components/PageView/PageBox';
import {PageImage} from 'components/PageView/PageImage';
import {getRegionViewport, WHOLE_PAGE} from 'domain/viewport';
import {usePageCache} from 'hooks/usePageCache';
import strings from 'localization/strings';
import {RenderPriority} from 'store/pageCache/imageCache';
import {colors} from 'theme/colors';
import styles from './styles';
import {usePageLayout} from './usePageLayout';

/**
 * The open page, or an unzoomed neighbour. A neighbour stays mounted when it becomes the open
 * page, so a page turn shows an image that is already decoded.
 *
 * @param {{viewport: object, region: object|null, onError: Function}|null} props.open Null for a neighbour.
 */
export function Slide({pagerPosition, open, children, ...pageOptions}) {
  const {page, viewSize} = pageOptions;
  const pageCache = usePageCache();
  const {source, layout} = usePageLayout(pageOptions);
  const [isReady, setIsReady] = useState(false);
  const [error, setError] = useState(null);
  const fitViewport = useMemo(
    () => layout && makeMutable(getRegionViewport(layout, null)),
    [layout],
  );
  const viewport = open?.viewport ?? fitViewport;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (page - pagerPosition.value) * viewSize.width}],
  }));
  const onError = open?.onError;

  // A neighbour's failure is reported once it is the open page.
  useEffect(() => {
    if (error) {
      onError?.(error);
    }
  }, [error, onError]);

  return (
    <Animated.View
      aria-busy={!isReady}
      aria-hidden={!open}
      style={[styles.slide, animatedStyle]}
      testID={open ? 'open-page' : undefined}>
      {layout && (
        <>
          <PageBox
            layout={layout}
            region={WHOLE_PAGE}
            size={layout.pageSize}
            style={styles.sheet}
            testID={open ? 'page-sheet' : undefined}
            viewport={viewport}
          />
          <PageImage
            layout={layout}
            onError={setError}
            onReady={() => setIsReady(true)}
            pageCache={pageCache}
            pixelRatio={PixelRatio.get()}
            priority={open ? RenderPriority.VISIBLE : RenderPriority.PREFETCH}
            region={open?.region ?? null}
            source={source}
            viewport={viewport}
          />
        </>
      )}
      {children}
      {open && !isReady && !error && (
        <Appear style={styles.spinner}>
          <ActivityIndicator
            aria-label={strings.viewer.loadingPage}
            color={colors.secondaryText}
          />
        </Appear>
      )}
    </Animated.View>
  );
}
