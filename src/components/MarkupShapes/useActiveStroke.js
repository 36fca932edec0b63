import {useMemo} from 'react';
import {useSharedValue} from 'react-native-reanimated';

/**
 * Returns the stroke in progress of one surface, as a plain object that MarkupLayers draws without
 * a render. `head` is the part that no longer changes, and `tail` the last few points. Each holds
 * null or `{pageKey, kind, color, d, lineWidth}`.
 */
export function useActiveStroke() {
  const head = useSharedValue(null);
  const tail = useSharedValue(null);

  return useMemo(() => {
    let markupId = null;
    let headData = null;

    function clear() {
      markupId = null;
      headData = null;
      head.set(null);
      tail.set(null);
    }

    return {
      head,
      tail,
      clear,
      /** Shows a builder's `preview` of the marking `id`, on the page `pageKey` only. */
      draw({id, pageKey, kind, color}, preview) {
        const style = {pageKey, kind, color, lineWidth: preview.lineWidth};
        if (id !== markupId || preview.headData !== headData) {
          head.set({...style, d: preview.headData});
        }
        tail.set({...style, d: preview.tailData});
        markupId = id;
        headData = preview.headData;
      },
      /** Clears the stroke once it is among the finished `markups` of the same surface. */
      clearIfFinished(markups) {
        if (markups.some(markup => markup.id === markupId)) {
          clear();
        }
      },
    };
  }, [head, tail]);
}
