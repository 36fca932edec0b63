import {useEffect, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {getDropIndex} from 'domain/reorder';

const AUTO_SCROLL_EDGE = 64;
const AUTO_SCROLL_STEP = 10;

function getAutoScrollStep({pointerY, top, height}) {
  if (pointerY < top + AUTO_SCROLL_EDGE) {
    return -AUTO_SCROLL_STEP;
  }
  return pointerY > top + height - AUTO_SCROLL_EDGE ? AUTO_SCROLL_STEP : 0;
}

/**
 * Drags one of the rows `ids` in a ScrollView, which scrolls when the pointer nears an edge.
 * Pointer positions are window coordinates. `onDrop` receives the row's id and its new index.
 */
export function useDragReorder(ids, onDrop) {
  const frameRef = useRef(null);
  const scrollRef = useRef(null);
  const heightsById = useRef(new Map()).current;
  const metrics = useRef({scrollY: 0, contentHeight: 0}).current;
  const dragOffset = useSharedValue(0);
  const [drag, setDrag] = useState(null);
  const fromIndex = drag?.fromIndex;

  useEffect(() => {
    if (fromIndex === undefined) {
      return undefined;
    }
    let frameRequest = requestAnimationFrame(function followPointer() {
      const {scrollY, contentHeight, height, pointerY, startY} = metrics;
      const step = getAutoScrollStep(metrics);
      if (step !== 0 && pointerY !== metrics.startPointerY) {
        metrics.scrollY = Math.max(
          0,
          Math.min(scrollY + step, contentHeight - height),
        );
        scrollRef.current.scrollTo({y: metrics.scrollY, animated: false});
      }
      dragOffset.set(pointerY + metrics.scrollY - startY);
      const toIndex = getDropIndex(
        metrics.heights,
        fromIndex,
        pointerY + metrics.scrollY - startY,
      );
      setDrag(current =>
        current && current.toIndex !== toIndex
          ? {...current, toIndex}
          : current,
      );
      frameRequest = requestAnimationFrame(followPointer);
    });
    return () => cancelAnimationFrame(frameRequest);
  }, [fromIndex, metrics, dragOffset]);

  function startDrag(index, pointerY) {
    const heights = ids.map(id => heightsById.get(id));
    const startY = pointerY + metrics.scrollY;
    Object.assign(metrics, {
      heights,
      pointerY,
      startY,
      startPointerY: pointerY,
      index,
    });
    frameRef.current.measureInWindow((x, top) => Object.assign(metrics, {top}));
    dragOffset.set(0);
    setDrag({fromIndex: index, toIndex: index, rowHeight: heights[index]});
  }

  function endDrag(wasCancelled) {
    const {heights, index, pointerY, scrollY, startY} = metrics;
    setDrag(null);
    if (!wasCancelled) {
      onDrop(
        ids[index],
        getDropIndex(heights, index, pointerY + scrollY - startY),
      );
    }
  }

  /** Scrolls the least distance that brings the row `id` into view. */
  function revealRow(id) {
    const index = ids.indexOf(id);
    const heights = ids
      .slice(0, index + 1)
      .map(rowId => heightsById.get(rowId));
    const bottom = heights.reduce((sum, height) => sum + height, 0);
    const y = Math.min(
      bottom - heights[index],
      Math.max(metrics.scrollY, bottom - metrics.height),
    );
    // `y` is NaN for an unknown `id`, and until the list and its rows are measured.
    if (Number.isFinite(y) && y !== metrics.scrollY) {
      scrollRef.current.scrollTo({y, animated: false});
    }
  }

  return {
    drag,
    dragOffset,
    frameRef,
    scrollViewProps: {
      ref: scrollRef,
      scrollEnabled: !drag,
      onLayout: ({nativeEvent: {layout}}) =>
        Object.assign(metrics, {height: layout.height}),
      scrollEventThrottle: 16,
      onContentSizeChange: (width, contentHeight) =>
        Object.assign(metrics, {contentHeight}),
      onScroll: event => {
        if (!drag) {
          metrics.scrollY = event.nativeEvent.contentOffset.y;
        }
      },
    },
    setRowHeight: (id, height) => heightsById.set(id, height),
    revealRow,
    startDrag,
    moveDrag: pointerY => Object.assign(metrics, {pointerY}),
    endDrag,
  };
}
