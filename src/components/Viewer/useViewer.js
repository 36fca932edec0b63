import {createContext, use, useEffect, useEffectEvent} from 'react';

export const ViewerContext = createContext(null);

/**
 * Describes the open page to the components in ViewerPageLayers.
 * @returns {{exhibit: object, page: number, source: object, pageSize: object, rotation: number,
 *   viewSize: object, layout: object, viewport: object, zoomToRegion: Function}}
 *   `viewport` is a shared value, replaced together with `layout`.
 */
export function useViewer() {
  return use(ViewerContext);
}

/**
 * Supplies the memoised worklets `{onStart, onMove, onEnd, onCancel}` of the tool `name`. The first
 * three receive `{x, y, pressure, isStylus}` in page fractions, outside 0 to 1 beside the page. Every
 * `onStart` is followed by one `onEnd` or one `onCancel`.
 */
export function useTool(name, handlers) {
  const {registerTool} = useViewer();
  useEffect(() => registerTool(name, handlers), [registerTool, name, handlers]);
}

/**
 * Calls `onTap({x, y})`, in page fractions, for a tap that no tool takes. It returns true if it
 * acted, and the tap is then not the first half of a double tap.
 */
export function usePageTap(onTap) {
  const {tapListeners} = useViewer();
  const handleTap = useEffectEvent(onTap);
  useEffect(() => {
    const listener = point => handleTap(point);
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  }, [tapListeners]);
}
