import {use, useId, useLayoutEffect} from 'react';
import {OverlayContext} from './OverlayHost';

/** Renders `children` in a window-sized layer. They see the contexts above OverlayHost only. */
export function Overlay({isModal = false, children}) {
  const setOverlay = use(OverlayContext);
  const id = useId();

  useLayoutEffect(() => {
    setOverlay(id, {element: children, isModal});
  }, [setOverlay, id, children, isModal]);

  useLayoutEffect(() => () => setOverlay(id, null), [setOverlay, id]);

  return null;
}
