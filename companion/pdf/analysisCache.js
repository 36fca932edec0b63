import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {readCacheFile, writeCacheFile} from '../cacheFile.js';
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
    this.entries = new Map(readCacheFile(this.getPath(INDEX_NAME)));
  }

  getPath(name) {
    return path.join(this.directory, name);
  }

  /** Returns the bytes stored under `sha256`, or null if they are missing or damaged. */
  readContent(sha256) {
    try {
      const bytes = readFileSync(this.getPath(sha256));
      return hashBytes(bytes) === sha256 ? bytes : null;
    } catch {
      return null;
    }
  }

  /** Stores `value` as JSON under its hash, which it returns. */
  writeContent(value) {
    const bytes = Buffer.from(JSON.stringify(value));
    const sha256 = hashBytes(bytes);
    writeFileSync(this.getPath(sha256), bytes);
    return sha256;
  }

  isCurrent({relativePath, fingerprint}) {
    return this.entries.get(relativePath)?.fingerprint === fingerprint;
  }

  /** Returns the `analysis` of a current `file` and the bytes of its `text` file, or null. */
  readEntry({relativePath}) {
    const {analysis} = this.entries.get(relativePath);
    const contents = getContentHashes(analysis).map(sha256 =>
      this.readContent(sha256),
    );
    return contents.every(Boolean) ? {analysis, text: contents[0]} : null;
  }

  /** Stores a result of `analyzePdf`, and returns its `analysis` and the path of its `text` file. */
  writeEntry({pages, layout, ...summary}) {
    const analysis = {
      ...summary,
      textSha256: this.writeContent({pages}),
      layoutSha256: layout && this.writeContent(layout),
    };
    return {analysis, text: this.getPath(analysis.textSha256)};
  }

  readLayout({layoutSha256}) {
    return JSON.parse(readFileSync(this.getPath(layoutSha256), 'utf8'));
  }

  /** Makes the next run read every PDF. */
  invalidate() {
    rmSync(this.getPath(INDEX_NAME), {force: true});
  }

  /** Replaces the cache with the `analysis` of each of `documents`. */
  save(documents) {
    const entries = documents.map(({file, analysis}) => [
      file.relativePath,
      {fingerprint: file.fingerprint, analysis},
    ]);
    writeCacheFile(this.getPath(INDEX_NAME), entries);
    const usedNames = new Set([
      INDEX_NAME,
      ...documents.flatMap(({analysis}) => getContentHashes(analysis)),
    ]);
    readdirSync(this.directory)
      .filter(name => CACHE_FILE_PATTERN.test(name) && !usedNames.has(name))
      .forEach(name => rmSync(this.getPath(name)));
  }
}
