import {parseExhibitFileName} from '../fileName.js';
import {parseLabel} from '../label.js';
import {roundRect} from '../pageFraction.js';
import {getRangeRects, joinWords} from '../pageText.js';
import {findCitations} from './findCitations.js';
import {parseCitationLink} from './link.js';
import {joinWordsByLayout} from './pageLayout.js';

/** @typedef {{label: string, targetPage: number, rects: object[]}} PageLink One rect for each line. */

const RECT_DECIMAL_COUNT = 4;

/** Compares vertical centres, since the boxes of adjacent lines may touch. */
function isOverlapping(linkRect, textRect) {
  const centerY = textRect.y + textRect.height / 2;
  return (
    linkRect.x < textRect.x + textRect.width &&
    textRect.x < linkRect.x + linkRect.width &&
    linkRect.y <= centerY &&
    centerY <= linkRect.y + linkRect.height
  );
}

/** Reads "page=3", or an explicit PDF destination such as `[2,{"name":"Fit"}]`, which counts from 0. */
function parseTargetPage(fragment) {
  const pageIndex = /^\[(\d{1,6}),/.exec(fragment)?.[1];
  const page = pageIndex
    ? Number(pageIndex) + 1
    : Number(/\bpage=(\d{1,6})/i.exec(fragment)?.[1]);
  return page || 1;
}

/** A file name may contain a literal "%", which is not valid percent-encoding. */
function decodePath(location) {
  try {
    return decodeURIComponent(location);
  } catch {
    return location;
  }
}

/** Returns `{label, targetPage}` for the `uri` of a PDF link, or null if it leads to no exhibit. */
function resolveUri(uri, {matterId, prefixes, findFileLabel}) {
  const appLink = parseCitationLink(uri);
  if (appLink) {
    return appLink.matterId === matterId && appLink.label
      ? {label: appLink.label, targetPage: appLink.page}
      : null;
  }
  const [, location, fragment] =
    /^(.*?\.pdf)(?:\?[^#]*)?(?:#(.*))?$/i.exec(uri) ?? [];
  if (!location) {
    return null;
  }
  const filePath = decodePath(location);
  // A web address counts only if it names an exhibit's file: other cases have a C-41 too.
  const nameLabel = /^https?:/i.test(uri)
    ? null
    : parseExhibitFileName(filePath.split(/[\\/]/).at(-1), prefixes).label;
  const isOwnLabel =
    nameLabel && prefixes.includes(parseLabel(nameLabel).prefix);
  const label = findFileLabel?.(filePath) ?? (isOwnLabel && nameLabel);
  return label ? {label, targetPage: parseTargetPage(fragment ?? '')} : null;
}

function findTextLinks(words, matter) {
  const {offsets} = joinWords(words);
  return findCitations(joinWordsByLayout(words), matter).map(
    ({label, page, startIndex, endIndex}) => ({
      label,
      targetPage: page,
      rects: getRangeRects(words, offsets, {start: startIndex, end: endIndex}),
    }),
  );
}

/**
 * Merges a page's PDF links into the links found in its text. The text decides the exhibit,
 * because it is what the reader sees; a PDF link to a later page decides the page.
 */
function mergeLinks(textLinks, pdfLinks, onConflict) {
  const links = [...textLinks];
  for (const {rect, label, targetPage} of pdfLinks) {
    const coveredLinks = textLinks.filter(link =>
      link.rects.some(textRect => isOverlapping(rect, textRect)),
    );
    const sameLink = coveredLinks.find(link => link.label === label);
    if (coveredLinks.length === 0) {
      links.push({label, targetPage, rects: [rect]});
    } else if (!sameLink) {
      onConflict?.(coveredLinks[0].label, label);
    } else if (targetPage > 1) {
      sameLink.targetPage = targetPage;
    }
  }
  return links;
}

/**
 * Returns the links of one page: the citations in its `words`, and its PDF `links` to exhibits.
 *
 * @param {{words: object[], links: {rect: object, uri: string}[]}} content
 * @param {{matterId: string, prefixes: string[], labels: Set<string>,
 *   findFileLabel?: (filePath: string) => string|null}} matter
 * @param {(textLabel: string, linkLabel: string) => void} [onConflict]
 * @returns {PageLink[]}
 */
export function findPageLinks({words, links}, matter, onConflict) {
  const pdfLinks = links
    .map(({rect, uri}) => ({rect, ...resolveUri(uri, matter)}))
    .filter(link => link.label);
  return mergeLinks(findTextLinks(words, matter), pdfLinks, onConflict).map(
    link => ({
      ...link,
      rects: link.rects.map(rect => roundRect(rect, RECT_DECIMAL_COUNT)),
    }),
  );
}

/** Whether two links of a page lead from the same words to the same exhibit. */
export function isSameLink(first, second) {
  return (
    first.label === second.label &&
    first.rects.some(rect =>
      second.rects.some(otherRect => isOverlapping(rect, otherRect)),
    )
  );
}
