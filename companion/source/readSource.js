import path from 'node:path';
import {parseBriefFileName} from '../../src/domain/fileName.js';
import {groupBy} from '../../src/domain/groupBy.js';
import {
  compareLabels,
  formatLabel,
  parseLabel,
} from '../../src/domain/label.js';
import {BUNDLE_LIMITS} from '../../src/domain/manifest.js';
import {findIndexFile} from '../index/findIndex.js';
import {readCachedIndex} from '../index/indexCache.js';
import {formatRanges, InputError} from '../report.js';
import {matchExhibits} from './matchExhibits.js';
import {resolveDates} from './resolveDates.js';

function reportGaps(labels, report) {
  const labelsByPrefix = groupBy(labels.map(parseLabel), label => label.prefix);
  for (const [prefix, prefixLabels] of labelsByPrefix) {
    const numbers = new Set(prefixLabels.map(label => label.number));
    const missingNumbers = Array.from(
      {length: Math.max(...numbers)},
      (_, index) => index + 1,
    ).filter(number => !numbers.has(number));
    if (missingNumbers.length > 0) {
      const ranges = formatRanges(missingNumbers, number =>
        formatLabel({prefix, number}),
      );
      report.warnings.push(`The numbering skips ${ranges}.`);
    }
  }
}

/** The index's date column and the file names each have a date order of their own. */
function resolveDocumentDates(documents, {rows, dateOrder}, report) {
  const dates = new Map();
  const resolveColumn = sources =>
    resolveDates(
      sources.map(source => source.cell),
      dateOrder,
      report,
    ).forEach((date, index) => dates.set(sources[index].key, date));

  resolveColumn(
    rows
      .filter(row => row.dateText !== null && !row.omissionText)
      .map(row => ({key: row, cell: row})),
  );
  resolveColumn(
    documents
      .filter(({row}) => !dates.has(row))
      .map(({file}) => ({
        key: file,
        cell: {location: `"${file.relativePath}"`, dateText: file.dateText},
      })),
  );
  return documents.map(({row, file}) => dates.get(dates.has(row) ? row : file));
}

function getTitle({label, row, file}, report) {
  const title =
    row?.title ||
    file.title ||
    (label ? `Exhibit ${label}` : path.parse(file.name).name);
  if (title.length > BUNDLE_LIMITS.titleLength) {
    report.errors.push(
      `${row.location}: the title of ${label} is longer than ${BUNDLE_LIMITS.titleLength} characters.`,
    );
  }
  return title;
}

/**
 * Decides from the index and the file names which documents the bundle has.
 * @param {object[]} options.files The result of `listFiles`.
 * @returns {Promise<{label?: string, title: string, date: string | null, file: object}[]>} The
 * exhibits in label order, then the briefs, which have no `label`.
 */
export async function readSource(
  {files, indexPath, previousIndexName, dateOrder, prefixes, cacheDirectory},
  report,
) {
  const indexFile = indexPath
    ? {path: indexPath, name: path.basename(indexPath)}
    : findIndexFile(files);
  // Without its index, a revision would lose its titles and restore withdrawn exhibits.
  if (!indexFile && previousIndexName) {
    throw new InputError(
      `The last revision was made with the index "${previousIndexName}". Add --index-file again, or set "indexFile" to "" in matter.json to do without an index.`,
    );
  }
  const rows =
    indexFile && (await readCachedIndex(indexFile, cacheDirectory, report));
  if (!indexFile) {
    report.notices.push(
      'There is no index, so titles and dates come from the file names.',
    );
  }
  for (const file of files) {
    if (
      !file.isPdf &&
      path.relative(file.path, indexFile?.path ?? '.') !== ''
    ) {
      report.warnings.push(
        `"${file.relativePath}" is not a PDF, so it was left out.`,
      );
    }
  }

  const rowLabels = (rows ?? []).map(row => row.label);
  const knownPrefixes = [
    ...new Set([
      ...prefixes,
      ...rowLabels.map(label => parseLabel(label).prefix),
    ]),
  ];
  const pdfFiles = files.filter(file => file.isPdf && !file.isBrief);
  const exhibits = matchExhibits(
    {rows, pdfFiles, prefixes: knownPrefixes},
    report,
  ).sort((first, second) =>
    compareLabels(parseLabel(first.label), parseLabel(second.label)),
  );
  const fileLabels = exhibits.map(exhibit => exhibit.label);
  reportGaps([...rowLabels, ...fileLabels], report);

  const briefs = files
    .filter(file => file.isPdf && file.isBrief)
    .map(file => ({
      row: null,
      file: {...file, ...parseBriefFileName(file.name)},
    }));
  const documents = [...exhibits, ...briefs];
  const dates = resolveDocumentDates(
    documents,
    {rows: rows ?? [], dateOrder},
    report,
  );
  return documents.map((document, index) => ({
    label: document.label,
    title: getTitle(document, report),
    date: dates[index],
    file: document.file,
  }));
}
