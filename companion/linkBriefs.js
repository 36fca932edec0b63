import {unescape as unescapeUri} from 'node:querystring';
import {findCitations, parseCitationLink} from '../src/domain/citation.js';
import {parseExhibitFileName} from '../src/domain/fileName.js';
import {parseLabel} from '../src/domain/label.js';
import {getRangeRects, joinWords} from '../src/domain/pageText.js';
import {groupBy} from './groupBy.js';
import {formatCount, formatPages} from './report.js';
import {createFileFinder} from './source/matchExhibits.js';

const RECT_PRECISION = 10_000;

function roundRect(rect) {
  return Object.fromEntries(
    Object.entries(rect).map(([key, value]) => [
      key,
      Math.round(value * RECT_PRECISION) / RECT_PRECISION,
    ]),
  );
}

/** Compares vertical centres, since the boxes of adjacent lines may touch. */
function isOverlapping(linkRect, textRect) {
  const centreY = textRect.y + textRect.height / 2;
  return (
    linkRect.x < textRect.x + textRect.width &&
    textRect.x < linkRect.x + linkRect.width &&
    linkRect.y <= centreY &&
    centreY <= linkRect.y + linkRect.height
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

/** Returns a function from the `uri` of a PDF link to `{label, targetPage}` or null. */
function createLinkResolver({matterId, exhibits, prefixes}) {
  const findFiles = createFileFinder(
    exhibits.map(({file, label}) => ({...file, label})),
  );
  return uri => {
    const appLink = parseCitationLink(uri);
    if (appLink) {
      return appLink.matterId === matterId
        ? {label: appLink.label, targetPage: appLink.page}
        : null;
    }
    const [, location, fragment] =
      /^(.*?\.pdf)(?:\?[^#]*)?(?:#(.*))?$/i.exec(uri) ?? [];
    if (!location) {
      return null;
    }
    const filePath = unescapeUri(location);
    const files = findFiles(filePath);
    // A web address counts only if it names an exhibit's file: other cases have a C-41 too.
    const nameLabel = /^https?:/i.test(uri)
      ? null
      : parseExhibitFileName(filePath.split(/[\\/]/).at(-1), prefixes).label;
    const isOwnLabel =
      nameLabel && prefixes.includes(parseLabel(nameLabel).prefix);
    const label = files.length === 1 ? files[0].label : isOwnLabel && nameLabel;
    return label ? {label, targetPage: parseTargetPage(fragment ?? '')} : null;
  };
}

function findTextLinks(words, matter) {
  const {text, offsets} = joinWords(words);
  return findCitations(text, matter).map(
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
      onConflict(coveredLinks[0].label, label);
    } else if (targetPage > 1) {
      sameLink.targetPage = targetPage;
    }
  }
  return links;
}

function reportBrokenLinks(name, links, pageCounts, report) {
  for (const [label, labelLinks] of groupBy(links, link => link.label)) {
    if (!pageCounts.has(label)) {
      report.warnings.push(
        `${name} cites ${label} on ${formatPages(labelLinks.map(link => link.page))}, but ${label} is not in the bundle.`,
      );
    }
    for (const {page, targetPage} of labelLinks) {
      if (targetPage > pageCounts.get(label)) {
        report.warnings.push(
          `${name} cites page ${targetPage} of ${label} on page ${page}, but ${label} has ${formatCount(pageCounts.get(label), 'page')}.`,
        );
      }
    }
  }
}

/**
 * Returns the manifest's `links` from `briefs` to `exhibits`.
 * @param {(brief: object) => {words: object[], links: object[]}[]} options.readLayout
 */
export function linkBriefs(
  {matterId, briefs, exhibits, prefixes, readLayout},
  report,
) {
  const resolveLink = createLinkResolver({matterId, exhibits, prefixes});
  const pageCounts = new Map(
    exhibits.map(({label, analysis}) => [label, analysis?.pageCount]),
  );
  const matter = {prefixes, labels: new Set(pageCounts.keys())};

  return briefs.flatMap(brief => {
    const name = `"${brief.file.relativePath}"`;
    const pages = readLayout(brief);
    const links = pages.flatMap((layout, pageIndex) => {
      const page = pageIndex + 1;
      const pdfLinks = layout.links
        .map(({rect, uri}) => ({rect, ...resolveLink(uri)}))
        .filter(link => link.label);
      const reportConflict = (textLabel, linkLabel) =>
        report.warnings.push(
          `${name}, page ${page}: the text cites ${textLabel}, but its hyperlink opens ${linkLabel}. On the tablet it opens ${textLabel}.`,
        );
      return mergeLinks(
        findTextLinks(layout.words, matter),
        pdfLinks,
        reportConflict,
      ).map(link => ({
        ...link,
        sourceDocId: brief.id,
        page,
        rects: link.rects.map(roundRect),
      }));
    });
    if (pages.every(layout => layout.words.length === 0)) {
      report.warnings.push(
        `${name} is a scan without text, so its citations were not linked.`,
      );
    }
    reportBrokenLinks(name, links, pageCounts, report);
    return links;
  });
}
