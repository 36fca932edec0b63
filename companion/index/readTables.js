import {readFile} from 'node:fs/promises';
import {parse as parseCsv} from 'csv-parse/sync';
import {InputError} from '../report.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW = 100;

/** A date cell is as precise as its number format: "mmm-yy" states no day. */
function formatDateCell(date, numberFormat = 'd') {
  const symbols = numberFormat.replace(/\[.*?\]|".*?"/g, '');
  const length = /d/i.test(symbols) ? 10 : /m/i.test(symbols) ? 7 : 4;
  return date.toISOString().slice(0, length);
}

function getValueText(value, numberFormat) {
  if (value instanceof Date) {
    return formatDateCell(value, numberFormat);
  }
  if (value === null || typeof value !== 'object') {
    return String(value ?? '');
  }
  // Rich text, a hyperlink, a formula or an error value.
  return (
    value.richText?.map(run => run.text).join('') ??
    getValueText(value.text ?? value.result ?? value.error, numberFormat)
  );
}

function readSheetRows(sheet) {
  const rows = [];
  sheet.eachRow((row, rowNumber) => {
    const cells = Array.from({length: row.cellCount}, (_, index) => {
      const cell = row.getCell(index + 1);
      // A merged cell counts once in each of its rows.
      const isRepeated = cell.master.col !== cell.col;
      return isRepeated ? '' : getValueText(cell.value, cell.master.numFmt);
    });
    rows.push({rowNumber, cells});
  });
  return rows;
}

async function readWorkbook(bytes, name) {
  // exceljs takes longer to load than a whole rebuild from a CSV index.
  const {default: ExcelJS} = await import('exceljs');
  const workbook = await new ExcelJS.Workbook().xlsx.load(bytes).catch(() => {
    throw new InputError(
      `"${name}" cannot be read: it is damaged or has a password. Save it again as an Excel workbook without a password.`,
    );
  });
  const sheets = workbook.worksheets.filter(({state}) => state === 'visible');
  return sheets.map(sheet => ({
    name: sheets.length > 1 ? `"${name}", sheet "${sheet.name}"` : `"${name}"`,
    rows: readSheetRows(sheet),
    hasFixedColumns: true,
  }));
}

function readDelimitedText(bytes, name, isHeader) {
  const parseRecords = options =>
    parseCsv(bytes, {
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      ...options,
    });
  // The delimiter is the one that splits a row into a header; a caption above it may contain any.
  const delimiter = DELIMITERS.find(candidate =>
    parseRecords({
      delimiter: candidate,
      skip_records_with_error: true,
      to: MAX_HEADER_ROW,
    }).some(isHeader),
  );
  try {
    const rows = parseRecords({delimiter}).map((cells, index) => ({
      rowNumber: index + 1,
      cells,
    }));
    return [{name: `"${name}"`, rows, hasFixedColumns: false}];
  } catch (error) {
    throw new InputError(
      `"${name}", row ${error.records + 1}: a quotation mark is not closed.`,
    );
  }
}

/**
 * Reads every visible sheet of a workbook, or the one table of a delimited text file.
 * @param {(cells: string[]) => boolean} isHeader
 * @returns {Promise<{name: string, hasFixedColumns: boolean, rows: {rowNumber: number, cells: string[]}[]}[]>}
 */
export async function readTables({path, name}, isHeader) {
  const isWorkbook = /\.xls[xm]$/i.test(name);
  if (!isWorkbook && !/\.(csv|tsv|txt)$/i.test(name)) {
    throw new InputError(
      `"${name}" cannot be read as an index. Save it as an Excel workbook (.xlsx) or as CSV.`,
    );
  }
  const bytes = await readFile(path).catch(error => {
    throw new InputError(
      `The index "${path}" cannot be opened (${error.code}).`,
    );
  });
  return isWorkbook
    ? readWorkbook(bytes, name)
    : readDelimitedText(bytes, name, isHeader);
}
