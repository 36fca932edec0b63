import {randomUUID} from 'node:crypto';
import {mkdir, open, rename, rm} from 'node:fs/promises';
import path from 'node:path';

/**
 * Writes `data` (text, bytes or an async iterable of bytes) to a temporary file and renames it,
 * so that `filePath` holds either its previous content or all of `data`.
 */
export async function writeFileAtomically(filePath, data) {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), {recursive: true});
  try {
    const file = await open(temporaryPath, 'wx');
    try {
      await file.writeFile(data);
      await file.sync();
    } finally {
      await file.close();
    }
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, {force: true});
  }
}

export function writeJsonFile(filePath, value) {
  return writeFileAtomically(filePath, `${JSON.stringify(value, null, 2)}\n`);
}
