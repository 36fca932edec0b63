import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';

const numberFormat = new Intl.NumberFormat('en-GB');

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** Returns "1 page" or "2,340 pages". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatByteSize(byteCount) {
  if (byteCount >= 1e9) {
    return `${(byteCount / 1e9).toFixed(1)} GB`;
  }
  if (byteCount >= 1e6) {
    return `${Math.round(byteCount / 1e6)} MB`;
  }
  return `${Math.ceil(byteCount / 1e3)} KB`;
}

/** Splits `date` (YYYY-MM-DD, YYYY-MM or YYYY) into the parts that it has, the same in every time zone. */
export function getDateParts(date, {isShort = false} = {}) {
  const [year, month, day] = date.split('-').map(Number);
  const monthName =
    month && format(new Date(2000, month - 1, 15), isShort ? 'MMM' : 'MMMM');
  return {year, monthName, day};
}

/** Formats `date`, which may be null, to its own precision. `options` are those of `getDateParts`. */
export function formatExhibitDate(date, options) {
  if (!date) {
    return 'Undated';
  }
  const {year, monthName, day} = getDateParts(date, options);
  return [day, monthName, year].filter(Boolean).join(' ');
}

/** Returns the local date of `timestamp`, as "9 March 2022". */
export function formatDate(timestamp) {
  return format(timestamp, 'd MMMM yyyy');
}

/** Returns the local time of `timestamp`, as "08:42". */
export function formatTime(timestamp) {
  return format(timestamp, 'HH:mm');
}

/** Returns "Today, 08:42", "Yesterday", "4 Jan" or "4 Jan 2025". */
export function formatRecentDate(timestamp) {
  if (isToday(timestamp)) {
    return `Today, ${formatTime(timestamp)}`;
  }
  if (isYesterday(timestamp)) {
    return 'Yesterday';
  }
  return format(
    timestamp,
    isSameYear(timestamp, Date.now()) ? 'd MMM' : 'd MMM yyyy',
  );
}
