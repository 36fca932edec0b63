import {clamp} from './clamp.js';

/** Clamps the page fraction `value` to the page and rounds it for storage. */
export function roundFraction(value, decimalCount = 5) {
  const scale = 10 ** decimalCount;
  return Math.round(clamp(value, 0, 1) * scale) / scale;
}

export function roundRect({x, y, width, height}, decimalCount) {
  return {
    x: roundFraction(x, decimalCount),
    y: roundFraction(y, decimalCount),
    width: roundFraction(width, decimalCount),
    height: roundFraction(height, decimalCount),
  };
}
