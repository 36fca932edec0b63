import {formatList} from '../src/domain/formatList.js';

/** An error that the user can fix; its `message` is printed without a stack trace. */
export class InputError extends Error {}

/** Collects everything that one run finds, so that the user can fix it all at once. */
export class Report {
  /** Problems that prevent the bundle from being written. */
  errors = [];
  /** Findings that the user should check. */
  warnings = [];
  notices = [];
  /** The manifest of the bundle, or null if none was written. */
  manifest = null;
  ocrPageCount = 0;

  addFindings({errors, warnings, notices}) {
    this.errors.push(...errors);
    this.warnings.push(...warnings);
    this.notices.push(...notices);
  }
}

// This avoids `Intl`, whose first use loads locale data and delays every run.
export function formatCount(count, noun) {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatPaths(files) {
  return formatList(files.map(file => `"${file.relativePath}"`));
}

/** Formats ascending `numbers` with consecutive ones as a range: "2, 5 to 9 and 12". */
export function formatRanges(numbers, formatNumber = String) {
  const ranges = [];
  for (const number of numbers) {
    if (ranges.at(-1)?.last === number - 1) {
      ranges.at(-1).last = number;
    } else {
      ranges.push({first: number, last: number});
    }
  }
  return formatList(
    ranges.map(({first, last}) =>
      [...new Set([first, last])]
        .map(number => formatNumber(number))
        .join(' to '),
    ),
  );
}

export function formatPages(pages) {
  const uniquePages = [...new Set(pages)];
  return `${uniquePages.length === 1 ? 'page' : 'pages'} ${formatRanges(uniquePages)}`;
}

function formatSection(heading, messages) {
  const lines = messages.map(message => `  - ${message}`);
  return messages.length > 0 ? [[heading, ...lines].join('\n')] : [];
}

export function formatFindings({errors, warnings, notices}) {
  return [
    ...formatSection('For your information:', notices),
    ...formatSection('Please check:', warnings),
    ...formatSection('Must be fixed:', errors),
  ];
}
