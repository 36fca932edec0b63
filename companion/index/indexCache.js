import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {readCacheFile, writeCacheFile} from '../cacheFile.js';
import {hashBytes} from '../hash.js';
import {Report} from '../report.js';
import {readIndex} from './readIndex.js';

/** The number changes with the output of `readIndex`, which discards older caches. */
const FILE_NAME = 'rows-1.json';

/** Returns null if the index cannot be opened, which `readIndex` then reports. */
function getCacheKey(file) {
  try {
    return `${file.name}:${hashBytes(readFileSync(file.path))}`;
  } catch {
    return null;
  }
}

/**
 * Returns the result of `readIndex`, from `cacheDirectory` if `file` has not changed since the last
 * run. Loading the XLSX library takes about as long as all the rest of a rebuild.
 */
export async function readCachedIndex(file, cacheDirectory, report) {
  const entryPath = path.join(cacheDirectory, FILE_NAME);
  const key = getCacheKey(file);
  const entry = readCacheFile(entryPath);
  if (key && entry?.key === key) {
    report.addFindings(entry.findings);
    return entry.rows;
  }
  const findings = new Report();
  try {
    const rows = await readIndex(file, findings);
    mkdirSync(cacheDirectory, {recursive: true});
    writeCacheFile(entryPath, {key, rows, findings});
    return rows;
  } finally {
    report.addFindings(findings);
  }
}
