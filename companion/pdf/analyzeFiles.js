import {BUNDLE_LIMITS} from '../../src/domain/manifest.js';

/** The `failure` of a file whose thread ran out of memory or did not reply before the timeout. */
export const INTERRUPTED = 'Interrupted';

// pdf.js never finishes some damaged files. A sound one takes a small fraction of this timeout.
const BASE_TIMEOUT_MS = 120_000;
const TIMEOUT_MS_PER_MEGABYTE = 60_000;
const MAX_TIMEOUT_MS = 3_600_000;

// pdf.js holds a whole file in memory, so larger ones are read one at a time.
const MAX_CONCURRENT_FILE_BYTES = 64e6;

function getTimeout({size}) {
  return Math.min(
    BASE_TIMEOUT_MS + (size / 1e6) * TIMEOUT_MS_PER_MEGABYTE,
    MAX_TIMEOUT_MS,
  );
}

function startTask(file, {pool, cache}) {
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
  return {file, result};
}

/** The timeout starts here, so that it does not include the time in the pool's queue. */
async function waitForTask({file, result}) {
  const interruption = {analysis: {failure: INTERRUPTED}};
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(resolve, getTimeout(file), interruption);
  });
  try {
    return {file, ...(await Promise.race([result, timeout]))};
  } catch (error) {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') {
      throw error;
    }
    return {file, ...interruption};
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Yields `{file, analysis, text}` for each of `files`: first those in `cache`, while `pool` reads
 * the others. `text` is the bytes or the path of the text file.
 */
export async function* analyzeFiles(files, {pool, cache}) {
  const tasks = [];
  const sequentialFiles = [];
  function scheduleFile(file) {
    if (file.size > MAX_CONCURRENT_FILE_BYTES) {
      sequentialFiles.push(file);
    } else {
      tasks.push(startTask(file, {pool, cache}));
    }
  }

  // Starting with the largest files keeps every thread busy until the end.
  files
    .filter(file => !cache.isCurrent(file))
    .sort((first, second) => second.size - first.size)
    .forEach(scheduleFile);
  for (const file of files.filter(item => cache.isCurrent(item))) {
    const entry = cache.readEntry(file);
    if (entry) {
      yield {file, ...entry};
    } else {
      scheduleFile(file);
    }
  }
  for (const task of tasks) {
    const result = await waitForTask(task);
    if (result.analysis.failure === INTERRUPTED) {
      // A thread reads several files at once, so each is read alone to find the one at fault.
      sequentialFiles.push(task.file);
    } else {
      yield result;
    }
  }
  for (const file of sequentialFiles) {
    yield await waitForTask(startTask(file, {pool, cache}));
  }
}
