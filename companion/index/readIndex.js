import {formatLabel, parseLabel} from '../../src/domain/label.js';
import {formatCount, InputError} from '../report.js';
import {readTables} from './readTables.js';

/** Header spellings without case, spaces and punctuation, the most specific first. */
const HEADER_PATTERNS = {
  label: [
    /^(exhibit|exh|ex)s?(no|nr|n|num|number|ref|reference|id|label)?$/,
    /^(label|ref|refno|reference|no|nr|number|docno|documentno)$/,
  ],
  title: [
    /^(document|doc|exhibit)?(title|description)(of(the)?(document|exhibit))?$/,
    /^(document|doc|exhibit)?name$|^document$/,
  ],
  date: [/^(document|doc|exhibit)date|^dateof(the)?doc/, /^dated?$/],
  file: [/^(pdf|file|pdffile)(name|path)?$/],
  objection: [/objection/],
};
const OMITTED_WORDS =
  '(exhibit )?((intentionally|deliberately) (omitted|(left )?blank)|omitted|withdrawn|not used|reserved)';
const OMITTED_PATTERN = new RegExp(
  `^\\W*${OMITTED_WORDS}(\\W*$| (on|by|per) | ?[(:] ?| [-–] )|[[(]${OMITTED_WORDS}[\\])]$`,
  'i',
);
/** "Exh 41" and "Volume 2" have the shape of a label, but no party's prefix. */
const NON_PREFIX_PATTERN =
  /^(EXH?|NO|PART|VOL|VOLUME|BINDER|BUNDLE|FOLDER|PAGE|TOTAL)$/;
const LANGUAGE_TAG_PATTERN = /[\s_-]+\(?(?!bis|ter)[a-z]{2,3}\)?$/i;

function normalizeCell(text) {
  return text
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseLabelCell(text) {
  const label = parseLabel(
    text
      .replace(/^'?(exhibit|exh?)[. ]+(no[. ]+)?(?=[a-z])|^'|[.*]$/gi, '')
      .replace(/\u2212/g, '-')
      .replace(LANGUAGE_TAG_PATTERN, '')
      .replace(/ ?\(([a-z]+)\)$/i, '$1'),
  );
  return label && !NON_PREFIX_PATTERN.test(label.prefix)
    ? formatLabel(label)
    : null;
}

/** Returns the indexes of the `cells` that could head the column of `field`, best first. */
function findColumns(cells, field) {
  const headers = cells.map(cell =>
    cell.toLowerCase().replace(/\(.*\)|[^a-z]/g, ''),
  );
  return HEADER_PATTERNS[field].flatMap(pattern =>
    headers.flatMap((header, index) => (pattern.test(header) ? [index] : [])),
  );
}

function isHeader(cells) {
  const hasColumn = field => findColumns(cells, field).length > 0;
  return (
    hasColumn('label') &&
    ['title', 'date', 'file'].some(hasColumn) &&
    !cells.some(cell => /^[a-z]+-\d/i.test(cell))
  );
}

/** A "No." column may only count the rows, so the label column is the one with most labels. */
function selectColumns(headerCells, rows) {
  const countLabels = column =>
    rows.filter(({cells}) => parseLabelCell(cells[column] ?? '')).length;
  return {
    label: findColumns(headerCells, 'label').sort(
      (first, second) => countLabels(second) - countLabels(first),
    )[0],
    title: findColumns(headerCells, 'title')[0],
    date: findColumns(headerCells, 'date')[0],
    file: findColumns(headerCells, 'file')[0],
  };
}

/** Splits `rows` at each header, since a second list may order its columns differently. */
function splitAtHeaders(rows) {
  const sections = [{header: null, rows: []}];
  for (const row of rows) {
    if (isHeader(row.cells)) {
      sections.push({header: row, rows: []});
    } else {
      sections.at(-1).rows.push(row);
    }
  }
  return sections;
}

function readRow(
  {rowNumber, cells},
  {columns, objectionColumns, columnCount, tableName},
  report,
) {
  const location = `${tableName}, row ${rowNumber}`;
  // Excel's plain "CSV" on Windows is not UTF-8, and its accents and dashes decode to U+FFFD.
  const unreadableCell = Object.values(columns)
    .map(column => cells[column])
    .find(cell => cell?.includes('\ufffd'));
  if (unreadableCell) {
    throw new InputError(
      `${location}: "${unreadableCell}" has unreadable characters. Save the index as "CSV UTF-8" or as an Excel workbook (.xlsx).`,
    );
  }
  const labelText = cells[columns.label] ?? '';
  const label = parseLabelCell(labelText);
  if (!label) {
    const isSectionRow =
      cells.filter(Boolean).length === 1 || !/\d/.test(labelText);
    if (!isSectionRow) {
      report.errors.push(
        `${location}: "${labelText}" is not an exhibit number. Write it like C-41, CL-7 or C-41a.`,
      );
    }
    return null;
  }
  const title = cells[columns.title] ?? '';
  const fileName = cells[columns.file] ?? '';
  if (cells.slice(columnCount).some(Boolean)) {
    report.errors.push(
      `${location} has more cells than the header. Put a title that contains a comma or semicolon in quotation marks.`,
    );
  }
  return {
    location,
    label,
    title,
    fileName,
    dateText: columns.date === undefined ? null : (cells[columns.date] ?? ''),
    omissionText:
      cells.find(
        (cell, column) =>
          !objectionColumns.includes(column) && OMITTED_PATTERN.test(cell),
      ) ?? null,
  };
}

function readTable({name, rows, hasFixedColumns}, report) {
  const [caption, ...sections] = splitAtHeaders(
    rows
      .map(row => ({...row, cells: row.cells.map(normalizeCell)}))
      .filter(row => row.cells.some(Boolean)),
  );
  if (sections.length === 0 && caption.rows.length > 0) {
    report.warnings.push(
      `${name} has no row of column headings and was not read.`,
    );
  }
  return sections.flatMap(section => {
    const layout = {
      tableName: name,
      columns: selectColumns(section.header.cells, section.rows),
      // "Reserved" or "Withdrawn" in these columns describes the objection, not the exhibit.
      objectionColumns: findColumns(section.header.cells, 'objection'),
      columnCount: hasFixedColumns ? Infinity : section.header.cells.length,
    };
    return section.rows.map(row => readRow(row, layout, report));
  });
}

/**
 * Reads the rows of an index that name an exhibit. `dateText` is null if there is no date
 * column; `omissionText` is the cell that marks an exhibit as withdrawn or omitted.
 * @param {{path: string, name: string}} file
 * @returns {Promise<{location: string, label: string, title: string, fileName: string, dateText: string | null, omissionText: string | null}[]>}
 */
export async function readIndex(file, report) {
  const tables = await readTables(file, isHeader);
  if (!tables.some(({rows}) => rows.some(row => isHeader(row.cells)))) {
    throw new InputError(
      `"${file.name}" has no row of column headings. An index needs a column "Exhibit" and one of "Title", "Date" or "File".`,
    );
  }
  const results = tables.flatMap(table => readTable(table, report));
  const rows = results.filter(Boolean);
  report.notices.push(
    `The index "${file.name}" lists ${formatCount(rows.length, 'exhibit')}.`,
  );
  if (rows.length < results.length) {
    report.notices.push(
      `Skipped ${formatCount(results.length - rows.length, 'row')} without an exhibit number.`,
    );
  }
  return rows;
}
