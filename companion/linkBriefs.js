import {findPageLinks} from '../src/domain/citation/pageLinks.js';
import {groupBy} from '../src/domain/groupBy.js';
import {formatCount, formatPages} from './report.js';
import {createFileFinder} from './source/matchExhibits.js';

/** Returns a function from a file path to the label of the one exhibit that it names, or null. */
function createFileLabelFinder(exhibits) {
  const findFiles = createFileFinder(
    exhibits.map(({file, label}) => ({...file, label})),
  );
  return filePath => {
    const files = findFiles(filePath);
    return files.length === 1 ? files[0].label : null;
  };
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
  const pageCounts = new Map(
    exhibits.map(({label, analysis}) => [label, analysis?.pageCount]),
  );
  const matter = {
    matterId,
    prefixes,
    labels: new Set(pageCounts.keys()),
    findFileLabel: createFileLabelFinder(exhibits),
  };

  return briefs.flatMap(brief => {
    const name = `"${brief.file.relativePath}"`;
    const pages = readLayout(brief);
    const links = pages.flatMap((layout, pageIndex) => {
      const page = pageIndex + 1;
      const reportConflict = (textLabel, linkLabel) =>
        report.warnings.push(
          `${name}, page ${page}: the text cites ${textLabel}, but its hyperlink opens ${linkLabel}. On the tablet it opens ${textLabel}.`,
        );
      return findPageLinks(layout, matter, reportConflict).map(link => ({
        ...link,
        sourceDocId: brief.id,
        page,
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
