import {availableParallelism} from 'node:os';
import Tinypool from 'tinypool';
import {BUNDLE_LIMITS} from '../../src/domain/manifest.js';
import {groupBy} from '../groupBy.js';
import {formatPages, formatPaths} from '../report.js';

const WORKER_IDLE_TIMEOUT_MS = 60_000;

function describeFailure(failure) {
  if (failure === 'PasswordException') {
    return 'needs a password to open. Save a copy without the password.';
  }
  if (failure === 'ERR_FS_FILE_TOO_LARGE') {
    return 'is larger than 2 GB. Split it into parts, such as C-41a and C-41b.';
  }
  if (failure === 'ENOSPC') {
    return 'cannot be prepared, because the disk is full.';
  }
  if (/^E[A-Z]+$/.test(failure)) {
    return `cannot be opened (${failure}). Close it in other programs and try again.`;
  }
  return 'is damaged or is not a PDF. Replace it with a copy that opens.';
}

/** Starts one thread at once, which loads pdf.js while the index is read, and more on demand. */
export function createWorkerPool() {
  return new Tinypool({
    filename: new URL('./analyzePdf.js', import.meta.url).href,
    // The threads need none of the parent's Node options, such as a module loader.
    execArgv: [],
    minThreads: 1,
    maxThreads: availableParallelism(),
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
    // pdf.js loads @napi-rs/canvas, which otherwise reads every installed font.
    env: {DISABLE_SYSTEM_FONTS_LOAD: '1'},
  });
}

async function analyzeFiles(files, {pool, cache, onProgress}) {
  const analyses = new Map();
  // Starting with the largest files keeps every thread busy until the end.
  await Promise.all(
    files
      .toSorted((first, second) => second.size - first.size)
      .map(async file => {
        const analysis = await pool.run({
          filePath: file.path,
          cacheDirectory: cache.directory,
          isBrief: file.isBrief,
          maxTextLength: BUNDLE_LIMITS.pageTextLength,
        });
        analyses.set(file, analysis);
        onProgress(analyses.size / files.length);
      }),
  );
  return analyses;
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

/** Returns the readable `documents`, each with the `analysis` of its PDF. */
export async function analyzeDocuments(
  {documents, pool, cache, onProgress},
  report,
) {
  const cachedAnalyses = new Map(
    documents.map(({file}) => [file, cache.getAnalysis(file)]),
  );
  const changedFiles = [...cachedAnalyses.keys()].filter(
    file => !cachedAnalyses.get(file),
  );
  const newAnalyses = await analyzeFiles(changedFiles, {
    pool,
    cache,
    onProgress,
  });
  const results = documents.map(document => ({
    ...document,
    analysis:
      cachedAnalyses.get(document.file) ?? newAnalyses.get(document.file),
  }));
  results.forEach(result => reportFindings(result, report));

  const readableDocuments = results.filter(({analysis}) => !analysis.failure);
  reportIdenticalFiles(readableDocuments, report);
  cache.save(readableDocuments);
  return readableDocuments;
}
