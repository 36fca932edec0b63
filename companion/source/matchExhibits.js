import {parseExhibitFileName} from '../../src/domain/fileName.js';
import {groupBy} from '../../src/domain/groupBy.js';
import {formatList} from '../../src/domain/formatList.js';
import {formatPaths} from '../report.js';

/** Returns a path without the differences of case, slashes, spacing and extension. */
function getPathKey(filePath) {
  return filePath
    .normalize('NFC')
    .toLowerCase()
    .replace(/\\/g, '/')
    .replace(/\s+/g, ' ')
    .replace(/^(\.{1,2}\/)+|\.pdf$/g, '');
}

/** Returns a function that finds the `files` to which a name or a partial or full path refers. */
export function createFileFinder(files) {
  const getNameKey = filePath => getPathKey(filePath).split('/').at(-1);
  const filesByName = groupBy(files, file => getNameKey(file.name));
  return filePath => {
    const key = `/${getPathKey(filePath)}`;
    const namesakes = filesByName.get(getNameKey(filePath)) ?? [];
    const getKey = file => `/${getPathKey(file.relativePath)}`;
    return (
      [
        namesakes.filter(file => getKey(file) === key),
        namesakes.filter(
          file => getKey(file).endsWith(key) || key.endsWith(getKey(file)),
        ),
      ].find(matches => matches.length > 0) ?? namesakes
    );
  };
}

function selectSingleFile(label, candidates, report) {
  if (candidates.length > 1) {
    report.errors.push(
      `${label} has more than one file: ${formatPaths(candidates)}. Keep one, or name it in a "File" column of the index.`,
    );
    return null;
  }
  return candidates[0];
}

function removeDuplicateRows(rows, report) {
  return [...groupBy(rows, row => row.label)].map(([label, labelRows]) => {
    if (labelRows.length > 1) {
      report.errors.push(
        `${label} is in the index more than once: ${formatList(labelRows.map(row => `(${row.location})`))}.`,
      );
    }
    return labelRows[0];
  });
}

function selectRowFile(row, candidates, report) {
  const {label, location, fileName, omissionText} = row;
  if (omissionText && candidates.length > 0) {
    report.warnings.push(
      `${label} is marked "${omissionText}" (${location}), so ${formatPaths(candidates)} was left out.`,
    );
    return null;
  }
  if (omissionText) {
    report.notices.push(`${label} is marked "${omissionText}" (${location}).`);
    return null;
  }
  if (candidates.length === 0) {
    report.errors.push(
      fileName
        ? `${location}: there is no PDF "${fileName}" for ${label}.`
        : `${location}: there is no PDF for ${label}. Add one with ${label} in its name, or mark the row "Withdrawn".`,
    );
    return null;
  }
  const file = selectSingleFile(label, candidates, report);
  if (file?.label && file.label !== label) {
    report.warnings.push(
      `${location}: ${label} uses "${file.relativePath}", whose name says ${file.label}.`,
    );
  }
  return file;
}

function matchRows(rows, files, report) {
  const findFiles = createFileFinder(files);
  const namedFiles = new Set(rows.flatMap(row => findFiles(row.fileName)));
  const filesByLabel = groupBy(
    files.filter(file => !namedFiles.has(file)),
    file => file.label,
  );
  const claimedFiles = new Set();
  const exhibits = rows.flatMap(row => {
    const candidates = row.fileName
      ? findFiles(row.fileName)
      : (filesByLabel.get(row.label) ?? []);
    candidates.forEach(candidate => claimedFiles.add(candidate));
    const file = selectRowFile(row, candidates, report);
    return file ? [{label: row.label, row, file}] : [];
  });
  return {exhibits, otherFiles: files.filter(file => !claimedFiles.has(file))};
}

function reportUnlabelledFile({relativePath}, hasIndex, report) {
  // With an index, a missing exhibit is an error of its row.
  if (hasIndex) {
    report.warnings.push(
      `"${relativePath}" is not in the index and has no exhibit number, so it was left out.`,
    );
  } else {
    report.errors.push(
      `"${relativePath}" has no exhibit number in its name. Rename it like "C-41 Title.pdf", move it into the "briefs" folder, or remove it.`,
    );
  }
}

/**
 * Pairs the PDFs outside `briefs/` with the rows of the index.
 * @param {object[] | null} options.rows The result of `readIndex`, or null if there is no index.
 * @returns {{label: string, row: object | null, file: object}[]} `file` has the fields of
 * `parseExhibitFileName` too.
 */
export function matchExhibits({rows, pdfFiles, prefixes}, report) {
  const files = pdfFiles.map(file => ({
    ...file,
    ...parseExhibitFileName(file.name, prefixes),
  }));
  const uniqueRows = removeDuplicateRows(rows ?? [], report);
  const indexedLabels = new Set(uniqueRows.map(row => row.label));
  const {exhibits, otherFiles} = matchRows(uniqueRows, files, report);

  for (const [label, candidates] of groupBy(otherFiles, file => file.label)) {
    if (label === null) {
      candidates.forEach(file =>
        reportUnlabelledFile(file, rows !== null, report),
      );
    } else if (indexedLabels.has(label)) {
      report.notices.push(
        `Left out ${formatPaths(candidates)}: the index names another file for ${label}.`,
      );
    } else if (selectSingleFile(label, candidates, report)) {
      exhibits.push({label, row: null, file: candidates[0]});
      if (rows) {
        report.warnings.push(
          `${formatPaths(candidates)} is not in the index. It is included as ${label}, with the title and date of its file name.`,
        );
      }
    }
  }
  return exhibits;
}
