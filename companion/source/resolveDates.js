import {parseDateReadings, selectDate} from '../../src/domain/documentDate.js';
import {formatCount} from '../report.js';

const ORDER_NAMES = {dmy: 'day first', mdy: 'month first'};

/** Returns the first entry that can be read only in `order`, such as 25/03/2019 for "dmy". */
function findProof(entries, order) {
  const otherOrder = order === 'dmy' ? 'mdy' : 'dmy';
  return entries.find(
    ({readings}) => readings?.[order] && readings[otherOrder] === null,
  );
}

function describeProof({location, dateText}, order) {
  return `${location} has "${dateText}", ${ORDER_NAMES[order]}`;
}

function describeInvalidDate({location, dateText}) {
  const advice = /^\d{5}(\.\d+)?$/.test(dateText)
    ? 'It looks like a date that Excel shows as a number: format the column as dates.'
    : 'Write it like 4 March 2019, March 2019 or "undated".';
  return `${location}: "${dateText}" is not a date. ${advice}`;
}

function reportAmbiguity(entries, proofs, report) {
  const [{location, dateText}] = entries;
  const others =
    entries.length > 1
      ? `, as could ${formatCount(entries.length - 1, 'other date')}`
      : '';
  const conflict =
    proofs.dmy && proofs.mdy
      ? ` The other dates disagree: ${describeProof(proofs.dmy, 'dmy')}; ${describeProof(proofs.mdy, 'mdy')}.`
      : '';
  report.errors.push(
    `${location}: "${dateText}" could be day first or month first${others}.${conflict} Add --date-order dmy or --date-order mdy.`,
  );
}

/**
 * Reads the dates of one column. An ambiguous date follows `dateOrder`, or else the order that
 * the other dates prove.
 * @param {{location: string, dateText: string}[]} sources
 * @returns {(string | null)[]} The date of each of `sources`.
 */
export function resolveDates(sources, dateOrder, report) {
  const entries = sources.map(({location, dateText}) => ({
    location,
    dateText,
    readings: parseDateReadings(dateText),
  }));
  const proofs = {
    dmy: findProof(entries, 'dmy'),
    mdy: findProof(entries, 'mdy'),
  };
  const provenOrders = Object.keys(proofs).filter(order => proofs[order]);
  const order =
    dateOrder ?? (provenOrders.length === 1 ? provenOrders[0] : undefined);
  const opposedOrder =
    dateOrder && provenOrders.find(proven => proven !== dateOrder);
  if (opposedOrder) {
    report.warnings.push(
      `${describeProof(proofs[opposedOrder], opposedOrder)}, although --date-order is ${dateOrder}.`,
    );
  }

  const ambiguousEntries = [];
  const dates = entries.map(entry => {
    if (!entry.readings) {
      report.errors.push(describeInvalidDate(entry));
      return null;
    }
    const {date, isAmbiguous} = selectDate(entry.readings, order);
    if (isAmbiguous) {
      ambiguousEntries.push(entry);
    }
    return date;
  });
  if (ambiguousEntries.length > 0) {
    reportAmbiguity(ambiguousEntries, proofs, report);
  }
  return dates;
}
