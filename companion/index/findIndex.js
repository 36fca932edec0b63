import {parseExhibitFileName} from '../../src/domain/fileName.js';
import {formatPaths, InputError} from '../report.js';

const TABLE_PATTERN = /\.(xlsx|xlsm|csv|tsv)$/i;
const OTHER_TABLE_PATTERN = /\.(xls|xlsb|ods|numbers)$/i;
const INDEX_NAME_PATTERN = /index|list|exhibits/i;

/**
 * Returns the spreadsheet among `files` that is the index, or null. One that is named like an
 * index is preferred; one with an exhibit's label in its name is an exhibit.
 */
export function findIndexFile(files) {
  const spreadsheets = files.filter(
    ({name, isBrief}) =>
      !isBrief &&
      (TABLE_PATTERN.test(name) || OTHER_TABLE_PATTERN.test(name)) &&
      (/^index/i.test(name) || parseExhibitFileName(name).label === null),
  );
  const isTopLevel = file => file.relativePath === file.name;
  const isNamedIndex = file => INDEX_NAME_PATTERN.test(file.name);
  const candidates = [
    spreadsheets.filter(file => isTopLevel(file) && isNamedIndex(file)),
    spreadsheets.filter(isTopLevel),
    spreadsheets.filter(isNamedIndex),
  ].find(group => group.length > 0);
  if (candidates?.length > 1) {
    throw new InputError(
      `${formatPaths(candidates)} could each be the index. Choose one with --index-file.`,
    );
  }
  return candidates?.[0] ?? null;
}
