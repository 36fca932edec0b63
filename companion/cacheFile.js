// A cache file is a checksum, a newline and JSON. Damage that leaves valid JSON would otherwise
// put a wrong title or page count into a bundle.
import {readFileSync, writeFileSync} from 'node:fs';
import {hashBytes} from './hash.js';

// It names the release and pins the libraries, so an update of either invalidates every checksum.
const PACKAGE_JSON = readFileSync(
  new URL('../package.json', import.meta.url),
  'utf8',
);

function computeChecksum(json) {
  return hashBytes(PACKAGE_JSON + json);
}

/** Returns the stored value, or null if the file is missing, damaged or from another release. */
export function readCacheFile(filePath) {
  try {
    const [checksum, json] = readFileSync(filePath, 'utf8').split('\n');
    return checksum === computeChecksum(json) ? JSON.parse(json) : null;
  } catch {
    return null;
  }
}

export function writeCacheFile(filePath, value) {
  const json = JSON.stringify(value);
  writeFileSync(filePath, `${computeChecksum(json)}\n${json}`);
}
