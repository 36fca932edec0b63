import {compareText} from './label.js';

/** The `year` of the exhibits that have no date. */
export const UNDATED = 'undated';

/** Dates are compared as text, so no time zone applies and "2020-04" precedes "2020-04-01". */
function compareDates(first, second) {
  if (!first.date || !second.date) {
    return Number(!first.date) - Number(!second.date);
  }
  return compareText(first.date, second.date);
}

/**
 * Lists `exhibits` by date, each year after a header row, with the undated ones last. Exhibits of
 * the same date keep their order.
 *
 * @returns {{rows: object[], headers: {year: string, count: number, rowIndex: number}[]}} A row is
 *   one of `headers` or `{exhibit}`.
 */
export function buildChronology(exhibits) {
  const rows = [];
  const headers = [];
  for (const exhibit of [...exhibits].sort(compareDates)) {
    const year = exhibit.date?.slice(0, 4) ?? UNDATED;
    if (year !== headers.at(-1)?.year) {
      headers.push({year, count: 0, rowIndex: rows.length});
      rows.push(headers.at(-1));
    }
    headers.at(-1).count += 1;
    rows.push({exhibit});
  }
  return {rows, headers};
}
