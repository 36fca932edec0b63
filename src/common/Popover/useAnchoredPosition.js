import {useLayoutEffect, useState} from 'react';
import {useWindowLayout} from 'hooks/useWindowLayout';

const GAP = 6;
const WINDOW_MARGIN = 8;

/** Returns the style that puts a floating view beside `anchorRef`, on the side with more space, or null until measured. */
export function useAnchoredPosition(anchorRef) {
  const {width, height, rootRef} = useWindowLayout();
  const [anchor, setAnchor] = useState(null);

  useLayoutEffect(() => {
    rootRef.current.measureInWindow((rootX, rootY) =>
      anchorRef.current?.measureInWindow((x, y, anchorWidth, anchorHeight) =>
        setAnchor({
          left: x - rootX,
          top: y - rootY,
          right: x - rootX + anchorWidth,
          bottom: y - rootY + anchorHeight,
        }),
      ),
    );
  }, [anchorRef, rootRef, width, height]);

  if (!anchor) {
    return null;
  }
  const spaceBelow = height - anchor.bottom;
  const spaceToRight = width - anchor.left;
  return {
    position: 'absolute',
    maxHeight: Math.max(spaceBelow, anchor.top) - GAP - WINDOW_MARGIN,
    maxWidth: Math.max(spaceToRight, anchor.right) - WINDOW_MARGIN,
    ...(spaceBelow >= anchor.top
      ? {top: anchor.bottom + GAP}
      : {bottom: height - anchor.top + GAP}),
    ...(spaceToRight >= anchor.right
      ? {left: anchor.left}
      : {right: width - anchor.right}),
  };
}
