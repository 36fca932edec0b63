import {useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {WindowLayoutContext} from 'hooks/useWindowLayout';
import {sizes} from 'theme/metrics';
import styles from './styles';

const SIZE_BEFORE_LAYOUT = {width: 1180, height: 820};

/** The app's root view. It provides its own size to `useWindowLayout`. */
export function WindowLayoutProvider({children}) {
  const rootRef = useRef(null);
  const [{width, height}, setSize] = useState(SIZE_BEFORE_LAYOUT);

  const windowLayout = useMemo(
    () => ({
      width,
      height,
      isCompact: width < sizes.compactWidth,
      isNarrow: width < sizes.narrowWidth,
      rootRef,
    }),
    [width, height],
  );

  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      ref={rootRef}
      style={styles.root}>
      <WindowLayoutContext value={windowLayout}>{children}</WindowLayoutContext>
    </View>
  );
}
