import {randomUUID} from 'node:crypto';
import {rmSync} from 'node:fs';
import {mkdir, open, rename} from 'node:fs/promises';
import path from 'node:path';

/** Runs `operation` and then removes `temporaryPath`, also if the process exits meanwhile. */
export async function runWithTemporaryPath(temporaryPath, operation) {
  const removePath = () =>
    rmSync(temporaryPath, {force: true, recursive: true});
  process.once('exit', removePath);
  try {
    return await operation();
  } finally {
    process.off('exit', removePath);
    removePath();
  }
}

/**
 * Writes `data` (text, bytes or an async iterable of bytes) to a temporary file and renames it,
 * so that `filePath` holds either its previous content or all of `data`.
 */
export async function writeFileAtomically(filePath, data) {
  const directory = path.dirname(filePath);
  const temporaryPath = path.join(directory, `.${randomUUID()}.tmp`);
  await mkdir(directory, {recursive: true});
  await runWithTemporaryPath(temporaryPath, async () => {
    const file = await open(temporaryPath, 'wx');
    try {
      await file.writeFile(data);
      await file.sync();
    } finally {
      await file.close();
    }
    await rename(temporaryPath, filePath);
  });
}

export function writeJsonFile(filePath, value) {
  return writeFileAtomically(filePath, `${JSON.stringify(value, null, 2)}\n`);
}
