import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {getPageKey} from 'domain/markup/content';
import {DisplayPage} from './DisplayPage';
import styles from './styles';

function getFrameKey(frame) {
  return `${getPageKey(frame)}:${frame.rotation}`;
}

/**
 * The tribunal's screen. It is rendered in a React root without context, so it can reach nothing
 * but its props. The previous page stays, with its own markings, until the next one is decoded.
 *
 * @param {object} props
 * @param {import('domain/presentation').PresentationFrame} props.frame
 * @param {{width: number, height: number, scale: number}} props.display
 * @param {object} props.pageCache
 * @param {object} props.channel From `useDisplayChannel`.
 * @param {Function} [props.onShown] Called with each new frame whose page has become visible.
 * @param {Function} [props.onCleared] Called on unmount.
 * @param {Function} props.onError
 */
export function Display({frame, onShown, onCleared, ...pageProps}) {
  const [visibleFrame, setVisibleFrame] = useState(null);
  const visibleKey = visibleFrame && getFrameKey(visibleFrame);
  const isCurrentPageVisible = visibleKey === getFrameKey(frame);
  if (isCurrentPageVisible && visibleFrame !== frame) {
    setVisibleFrame(frame);
  }

  const reportShown = useEffectEvent(() => onShown?.(visibleFrame));
  const visiblePageKey = visibleFrame && getPageKey(visibleFrame);
  useEffect(() => {
    if (!visiblePageKey) {
      return undefined;
    }
    // The report renders the tablet, which in this task would delay the mounting of the page.
    const timer = setTimeout(() => reportShown());
    return () => clearTimeout(timer);
  }, [visiblePageKey]);

  const reportCleared = useEffectEvent(() => onCleared?.());
  useEffect(() => () => reportCleared(), []);

  const frames =
    isCurrentPageVisible || !visibleFrame ? [frame] : [visibleFrame, frame];
  const {width, height} = pageProps.display;
  return (
    <View style={[styles.display, {width, height}]}>
      {frames.map(pageFrame => (
        <DisplayPage
          frame={pageFrame}
          isVisible={getFrameKey(pageFrame) === visibleKey}
          key={getFrameKey(pageFrame)}
          onReady={setVisibleFrame}
          {...pageProps}
        />
      ))}
    </View>
  );
}
