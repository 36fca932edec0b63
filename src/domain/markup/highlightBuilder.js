import {roundRect} from '../pageFraction.js';
import {getBoundingRect, getRangeRects, joinWords} from '../pageText.js';
import {MAX_HIGHLIGHT_RECT_COUNT} from './content.js';
import {
  getRectDistance,
  getRectOffset,
  scalePoint,
  scaleRect,
} from './geometry.js';
import {getMarkupShape} from './shape.js';
import {createStrokeBuilder} from './strokeBuilder.js';

/** A point is on a line of text up to this many line heights beside it. */
const LINE_MARGIN = 0.3;

/** Running past the end of a short line must not select from a longer line next to it. */
const CROSS_AXIS_WEIGHT = 40;

/** A stroke that spends less of its length on text, as on a drawing with labels, stays freehand. */
const MIN_TEXT_RATIO = 0.3;

/** Returns each line's words and rectangle in PDF points. A sideways page has vertical lines. */
function groupLines(words, pageSize) {
  const wordsByLine = new Map();
  words.forEach((word, index) => {
    const lineWords = wordsByLine.get(word.lineIndex) ?? [];
    lineWords.push({
      index,
      length: word.text.length,
      ...scaleRect(word, pageSize),
    });
    wordsByLine.set(word.lineIndex, lineWords);
  });
  return [...wordsByLine.values()].map(lineWords => {
    const rect = getBoundingRect(lineWords);
    const isVertical =
      rect.height > rect.width &&
      (lineWords.length > 1 || lineWords[0].length > 3);
    const margin = (isVertical ? rect.width : rect.height) * LINE_MARGIN;
    return {words: lineWords, rect, isVertical, margin};
  });
}

function findMinimum(items, getValue) {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

function getLineCost(point, {rect, isVertical, margin}) {
  const {x, y} = getRectOffset(point, rect);
  const [along, across] = isVertical ? [y, x] : [x, y];
  return along + across + Math.max(0, across - margin) * CROSS_AXIS_WEIGHT;
}

function findNearestWord(lines, point) {
  const line = findMinimum(lines, candidate => getLineCost(point, candidate));
  return {
    index: findMinimum(line.words, word => getRectDistance(point, word)).index,
    isOnText: getRectDistance(point, line.rect) <= line.margin,
  };
}

/** Selects `words` from the first one that the pointer touches to the one nearest to it. */
function createTextSelection(words, pageSize) {
  const lines = groupLines(words, pageSize);
  const {offsets} = joinWords(words);
  let previousPoint = null;
  let anchorIndex = null;
  let focusIndex = null;
  let totalLength = 0;
  let textLength = 0;

  return {
    addPoint(sample) {
      const point = scalePoint([sample.x, sample.y], pageSize);
      const {x, y} = previousPoint ?? point;
      const length = Math.hypot(point.x - x, point.y - y);
      const {index, isOnText} = findNearestWord(lines, point);
      if (isOnText) {
        anchorIndex ??= index;
        textLength += length;
      }
      totalLength += length;
      focusIndex = index;
      previousPoint = point;
    },
    /** Returns null while the stroke does not follow the text. */
    getPath() {
      if (anchorIndex === null || textLength < totalLength * MIN_TEXT_RATIO) {
        return null;
      }
      const start = offsets[Math.min(anchorIndex, focusIndex)];
      const end = offsets[Math.max(anchorIndex, focusIndex)] + 1;
      const rects = getRangeRects(words, offsets, {start, end});
      return {
        rects: rects
          .slice(0, MAX_HIGHLIGHT_RECT_COUNT)
          .map(rect => roundRect(rect)),
      };
    },
  };
}

/**
 * Snaps to the page's text, and draws freehand where there is none. `getWords` returns null while
 * the words load. The other options are those of `createStrokeBuilder`.
 * @returns {import('./strokeBuilder.js').Builder}
 */
export function createHighlightBuilder({getWords, ...options}) {
  const {pageSize} = options;
  const freehand = createStrokeBuilder({...options, kind: 'highlight'});
  const unreadSamples = [];
  let selection = null;

  return {
    addPoint(sample) {
      freehand.addPoint(sample);
      unreadSamples.push(sample);
      if (!selection && getWords()?.length > 0) {
        selection = createTextSelection(getWords(), pageSize);
      }
      if (selection) {
        unreadSamples.splice(0).forEach(selection.addPoint);
      }
    },
    straighten: () => !selection?.getPath() && freehand.straighten(),
    getPreview() {
      const path = selection?.getPath();
      if (!path) {
        return freehand.getPreview();
      }
      const {d, lineWidth} = getMarkupShape(
        {kind: 'highlight', path},
        pageSize,
      );
      return {headData: '', tailData: d, lineWidth};
    },
    getPaths() {
      const path = selection?.getPath();
      return path ? [path] : freehand.getPaths();
    },
  };
}
