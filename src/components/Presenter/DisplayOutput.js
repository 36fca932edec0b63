import {createSelector} from '@reduxjs/toolkit';
import {useCallback, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Display} from 'components/Display/Display';
import {useDisplayChannel} from 'components/Display/DisplayChannel';
import {usePageCache} from 'hooks/usePageCache';
import {useServices} from 'hooks/useServices';
import {useStoreListener} from 'hooks/useStoreListener';
import {selectDisplay} from 'store/display/slice';
import {selectPresentationFrame} from 'store/presentation/selectors';
import {displayRenderFailed} from 'store/presentation/slice';
import {displayCleared, pageShown} from 'store/shownPages/slice';
import {ImagePreloader} from './ImagePreloader';
import {useDisplayPrefetch} from './usePrefetch';

const selectOutput = createSelector(
  selectPresentationFrame,
  selectDisplay,
  (frame, display) => frame && {frame, display},
);

/** The only code that gives the external display content. The display is black while it is unmounted. */
export function DisplayOutput() {
  const dispatch = useDispatch();
  const {externalDisplay} = useServices();
  const pageCache = usePageCache();
  const channel = useDisplayChannel();
  const display = useSelector(selectDisplay);
  useDisplayPrefetch(display);
  const handleError = useCallback(
    () => dispatch(displayRenderFailed()),
    [dispatch],
  );

  useStoreListener(selectOutput, output =>
    externalDisplay.render(
      output && (
        <Display
          channel={channel}
          display={output.display}
          frame={output.frame}
          onCleared={() => dispatch(displayCleared())}
          onError={handleError}
          onShown={frame => dispatch(pageShown(frame))}
          pageCache={pageCache}
        />
      ),
    ),
  );
  useEffect(() => () => externalDisplay.render(null), [externalDisplay]);

  return display && <ImagePreloader display={display} />;
}
