/**
 * Returns the index at which the row at `fromIndex` lands after moving by `distance`. It passes a
 * neighbour when it covers half of it. `heights` are the rows' heights in order.
 */
export function getDropIndex(heights, fromIndex, distance) {
  const step = Math.sign(distance);
  let index = fromIndex;
  let remainingDistance = Math.abs(distance);
  while (remainingDistance > heights[index + step] / 2) {
    index += step;
    remainingDistance -= heights[index];
  }
  return index;
}

/** Returns how far the row at `index` moves to make space for a dragged row. */
export function getRowShift(index, {fromIndex, toIndex, rowHeight}) {
  if (index > fromIndex && index <= toIndex) {
    return -rowHeight;
  }
  return index < fromIndex && index >= toIndex ? rowHeight : 0;
}
