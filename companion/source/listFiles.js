import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {InputError} from '../report.js';

const IGNORED_NAME_PATTERN =
  /^(\.|~\$)|^(__MACOSX|Thumbs\.db|desktop\.ini|matter\.json|Icon\r)$|\.adduce(\.metadata\.json)?$/i;

function listDirectory(directory, relativeDirectory, report) {
  return readdirSync(directory)
    .filter(name => !IGNORED_NAME_PATTERN.test(name))
    .sort()
    .flatMap(entryName => {
      const filePath = path.join(directory, entryName);
      const name = entryName.normalize('NFC');
      const relativePath = path.posix.join(relativeDirectory, name);
      try {
        const stats = statSync(filePath);
        if (stats.isDirectory()) {
          return listDirectory(filePath, relativePath, report);
        }
        return {
          path: filePath,
          relativePath,
          name,
          size: stats.size,
          fingerprint: [stats.size, stats.mtimeMs, stats.ctimeMs].join(':'),
          isPdf: /\.pdf$/i.test(name),
          isBrief: /(^|\/)briefs\//i.test(relativePath),
        };
      } catch (error) {
        report.errors.push(
          `"${relativePath}" cannot be opened (${error.code}).`,
        );
        return [];
      }
    });
}

/**
 * Lists the files under `directory`, without those of the operating system, Office and the
 * companion. `relativePath` has forward slashes and NFC accents on every platform.
 */
export function listFiles(directory, report) {
  if (!statSync(directory, {throwIfNoEntry: false})?.isDirectory()) {
    throw new InputError(`There is no folder "${directory}".`);
  }
  return listDirectory(directory, '', report);
}
