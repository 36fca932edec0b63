import {createContext, use, useMemo} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useActiveStroke} from 'components/MarkupShapes/useActiveStroke';
import {getPageKey} from 'domain/markup/content';
import {useStoreListener} from 'hooks/useStoreListener';
import {
  selectIsFollowingViewer,
  selectOutputFrame,
} from 'store/presentation/selectors';

const DisplayChannelContext = createContext(null);

function selectFollowedPageKey(state) {
  return selectIsFollowingViewer(state)
    ? getPageKey(selectOutputFrame(state))
    : null;
}

/**
 * Holds the shared values through which gestures reach the display without a render. A worklet
 * writes to them only while `followedPageKey` is the key of its own page.
 */
export function DisplayChannelProvider({children}) {
  const followedPageKey = useSharedValue(null);
  /** Null, or `{pageKey, region}` while the Viewer is away from the region in the store. */
  const gestureView = useSharedValue(null);
  const pointer = useSharedValue(null);
  const stroke = useActiveStroke();

  useStoreListener(selectFollowedPageKey, pageKey => {
    followedPageKey.set(pageKey);
    gestureView.set(null);
    pointer.set(null);
  });

  const channel = useMemo(
    () => ({followedPageKey, gestureView, pointer, stroke}),
    [followedPageKey, gestureView, pointer, stroke],
  );
  return (
    <DisplayChannelContext value={channel}>{children}</DisplayChannelContext>
  );
}

export function useDisplayChannel() {
  return use(DisplayChannelContext);
}
