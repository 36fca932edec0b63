import {existsSync} from 'node:fs';
import path from 'node:path';
import {createWorkerPool} from './pdf/workerPool.js';
import {ZipThread} from './zip/zipThread.js';

// The cache holds the documents' text, so it stays beside them.
const CACHE_DIRECTORY_NAME = '.adduce-cache';

/**
 * Builds the next revision of the matter in `options.directory`. If the report has `errors`,
 * no bundle was written.
 * @param {object} options
 * @param {string} options.directory
 * @param {string} options.outputPath
 * @param {string} [options.indexPath] By default, the index is searched for in `directory`.
 * @param {string} [options.title]
 * @param {string} [options.caseNumber]
 * @param {'dmy' | 'mdy'} [options.dateOrder]
 * @param {boolean} [options.encrypt]
 * @param {() => Promise<string>} [options.getPassphrase] Called if the matter is encrypted.
 * @param {string} [options.cacheDirectory]
 * @param {(step: 'building', fraction: number) => void} [options.onProgress]
 * @returns {Promise<import('./report.js').Report>}
 */
export async function createBundle(options) {
  const cacheDirectory =
    options.cacheDirectory ??
    path.join(options.directory, CACHE_DIRECTORY_NAME);
  // The threads load their libraries while this one loads the rest of the program and reads the index.
  const pool = createWorkerPool({isRebuild: existsSync(cacheDirectory)});
  const zipThread = new ZipThread();
  try {
    const {buildBundle} = await import('./buildBundle.js');
    return await buildBundle({...options, cacheDirectory}, {pool, zipThread});
  } finally {
    await Promise.all([pool.destroy(), zipThread.destroy()]);
  }
}
