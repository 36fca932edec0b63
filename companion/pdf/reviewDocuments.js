import {groupBy} from '../../src/domain/groupBy.js';
import {formatPages, formatPaths} from '../report.js';
import {INTERRUPTED} from './analyzeFiles.js';

function describeFailure(failure) {
  if (failure === 'PasswordException') {
    return 'needs a password to open. Save a copy without the password.';
  }
  if (failure === 'ERR_FS_FILE_TOO_LARGE') {
    return 'is larger than 2 GB. Split it into parts, such as C-41a and C-41b.';
  }
  if (failure === INTERRUPTED) {
    return 'takes too long or too much memory to read, and may be damaged. Print it to a new PDF, or split it.';
  }
  if (/^E[A-Z]+$/.test(failure)) {
    return `cannot be opened (${failure}). Close it in other programs and try again.`;
  }
  return 'is damaged or is not a PDF. Replace it with a copy that opens.';
}

function reportFindings({file, analysis}, report) {
  const name = `"${file.relativePath}"`;
  if (analysis.failure) {
    report.errors.push(`${name} ${describeFailure(analysis.failure)}`);
    return;
  }
  report.ocrPageCount += analysis.ocrPages.length;
  if (analysis.commentPages.length > 0) {
    report.warnings.push(
      `${name} has somebody's comments or highlights on ${formatPages(analysis.commentPages)}. Make sure that the tribunal may see them.`,
    );
  }
  if (analysis.truncatedPages.length > 0) {
    report.warnings.push(
      `${name} has so much text on ${formatPages(analysis.truncatedPages)} that only the start can be searched.`,
    );
  }
}

function reportIdenticalFiles(documents, report) {
  for (const copies of groupBy(
    documents,
    ({analysis}) => analysis.sha256,
  ).values()) {
    if (copies.length > 1) {
      report.warnings.push(
        `${formatPaths(copies.map(({file}) => file))} are the same document.`,
      );
    }
  }
}

/** Reports on the `analysis` of each of `documents`, and returns those that are readable. */
export function reviewDocuments(documents, report) {
  documents.forEach(document => reportFindings(document, report));
  const readableDocuments = documents.filter(({analysis}) => !analysis.failure);
  reportIdenticalFiles(readableDocuments, report);
  return readableDocuments;
}
