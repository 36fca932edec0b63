import {groupBy} from '../../src/domain/groupBy.js';
import {BUNDLE_LIMITS} from '../../src/domain/manifest.js';
import {formatPages, formatPaths} from '../report.js';

function describeFailure(failure) {
  if (failure === 'PasswordException') {
    return 'needs a password to open. Save a copy without the password.';
  }
  if (failure === 'ERR_FS_FILE_TOO_LARGE') {
    return 'is larger than 2 GB. Split it into parts, such as C-41a and C-41b.';
  }
  if (/^E[A-Z]+$/.test(failure)) {
    return `cannot be opened (${failure}). Close it in other programs and try again.`;
  }
  return 'is damaged or is not a PDF. Replace it with a copy that opens.';
}

function startAnalysis(file, {pool, cache}) {
  const result = pool
    .run({
      filePath: file.path,
      isBrief: file.isBrief,
      maxTextLength: BUNDLE_LIMITS.pageTextLength,
    })
    .then(analysis =>
      analysis.failure ? {analysis} : cache.writeEntry(analysis),
    );
  // Results are awaited in turn, so a later one may reject before it has a handler, or never get one.
  result.catch(() => {});
  return result;
}

/**
 * Yields `{file, analysis, text}` for each of `files`: first those in `cache`, while `pool` reads
 * the others. `text` is the bytes or the path of the text file.
 */
export async function* analyzeFiles(files, {pool, cache}) {
  // Starting with the largest files keeps every thread busy until the end.
  const pendingResults = new Map(
    files
      .filter(file => !cache.isCurrent(file))
      .sort((first, second) => second.size - first.size)
      .map(file => [file, startAnalysis(file, {pool, cache})]),
  );
  for (const file of files.filter(item => cache.isCurrent(item))) {
    const entry = cache.readEntry(file);
    if (entry) {
      yield {file, ...entry};
    } else {
      pendingResults.set(file, startAnalysis(file, {pool, cache}));
    }
  }
  for (const [file, result] of pendingResults) {
    yield {file, ...(await result)};
  }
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
