import {createLayout} from './viewport.js';

/**
 * Everything that the external display is given.
 * @typedef {object} PresentationFrame
 * @property {string} exhibitId
 * @property {string} documentSha256
 * @property {number} page
 * @property {{path: string, page: number}} source
 * @property {number} rotation
 * @property {object|null} region The Viewer's region, or null at fit-to-page.
 * @property {object|null} callOutRegion
 * @property {{id: string, kind: string, path: object, colour: string}[]} markups
 */

/** The display is wider than the Viewer and fills itself with a part of the Viewer's region. */
const MAX_DISPLAY_ZOOM = 32;

export function createDisplayLayout({pageSize, viewSize, rotation}) {
  'worklet';
  return createLayout({
    pageSize,
    viewSize,
    rotation,
    maxZoom: MAX_DISPLAY_ZOOM,
  });
}

/** Shortens a span of the page to `newLength`, keeping the same fraction of its possible travel. */
function getCroppedOffset(offset, length, newLength) {
  'worklet';
  const travelFraction = length < 0.999 ? offset / (1 - length) : 0.5;
  return travelFraction * (1 - newLength);
}

/**
 * Returns the region that the display fits: null for the whole page, a call-out as it is, and
 * otherwise the largest part of `region` that has the display's shape. That part slides to the edge
 * of `region` as `region` nears the edge of the page, so the first and last lines can be shown.
 */
export function getDisplayRegion(
  {pageSize, viewSize, rotation},
  {region, callOutRegion},
) {
  'worklet';
  if (callOutRegion || !region) {
    return callOutRegion ?? null;
  }
  const viewRatio = viewSize.width / viewSize.height;
  const ratio =
    ((rotation % 180 === 0 ? viewRatio : 1 / viewRatio) * pageSize.height) /
    pageSize.width;
  const width = Math.min(region.width, region.height * ratio);
  const height = width / ratio;
  return {
    x: getCroppedOffset(region.x, region.width, width),
    y: getCroppedOffset(region.y, region.height, height),
    width,
    height,
  };
}

/** A reveal names a marking as it was, so a later change to it is hidden again. */
export function getRevealKey(markup) {
  return `${markup.id}@${markup.updatedAt}`;
}

/**
 * Divides a page's markings by whether the tribunal may see them. Markings made on an earlier
 * version of the document are in no group: they cannot be revealed.
 */
export function groupMarkupsByVisibility(
  markups,
  {userId, documentSha256, revealedKeys},
) {
  const revealedKeySet = new Set(revealedKeys);
  const groups = {shown: [], own: [], colleagues: []};
  for (const markup of markups) {
    if (markup.documentSha256 !== documentSha256) {
      continue;
    }
    const isOwn = markup.authorId === userId;
    if (
      (isOwn && markup.visibility === 'tribunal') ||
      revealedKeySet.has(getRevealKey(markup))
    ) {
      groups.shown.push(markup);
    } else {
      groups[isOwn ? 'own' : 'colleagues'].push(markup);
    }
  }
  return groups;
}
