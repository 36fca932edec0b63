import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {hashBytes} from '../hash.js';

/** The number changes with the output of `analyzePdf`, which discards older caches. */
const INDEX_NAME = 'index-1.json';
const CACHE_FILE_PATTERN = /^([0-9a-f]{64}|index-\d+\.json)$/;

function getContentHashes({textSha256, layoutSha256}) {
  return [textSha256, layoutSha256].filter(Boolean);
}

/** Keeps the results of `analyzePdf` between runs. A damaged entry counts as missing. */
export class AnalysisCache {
  constructor(directory) {
    mkdirSync(directory, {recursive: true});
    this.directory = directory;
    try {
      this.entries = new Map(
        JSON.parse(readFileSync(this.getPath(INDEX_NAME), 'utf8')),
      );
    } catch {
      this.entries = new Map();
    }
  }

  getPath(name) {
    return path.join(this.directory, name);
  }

  isIntact(sha256) {
    try {
      return hashBytes(readFileSync(this.getPath(sha256))) === sha256;
    } catch {
      return false;
    }
  }

  /** Returns the analysis of `file`, or null if the file has changed since. */
  getAnalysis({relativePath, fingerprint}) {
    const entry = this.entries.get(relativePath);
    const isValid =
      entry?.fingerprint === fingerprint &&
      getContentHashes(entry.analysis).every(sha256 => this.isIntact(sha256));
    return isValid ? entry.analysis : null;
  }

  readLayout({layoutSha256}) {
    return JSON.parse(readFileSync(this.getPath(layoutSha256), 'utf8'));
  }

  /** Replaces the cache with the `analysis` of each of `documents`. */
  save(documents) {
    const entries = documents.map(({file, analysis}) => [
      file.relativePath,
      {fingerprint: file.fingerprint, analysis},
    ]);
    writeFileSync(this.getPath(INDEX_NAME), JSON.stringify(entries));
    const usedNames = new Set([
      INDEX_NAME,
      ...documents.flatMap(({analysis}) => getContentHashes(analysis)),
    ]);
    readdirSync(this.directory)
      .filter(name => CACHE_FILE_PATTERN.test(name) && !usedNames.has(name))
      .forEach(name => rmSync(this.getPath(name)));
  }
}
