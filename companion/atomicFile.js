import {randomUUID} from 'node:crypto';
import {rmSync, writeFileSync} from 'node:fs';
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

/** Flushes to disk while later `chunks` are produced, so that the last flush has little to do. */
async function writeChunks(file, chunks) {
  let isFlushing = false;
  let flushResult;
  for await (const chunk of chunks) {
    writeFileSync(file.fd, chunk);
    if (!isFlushing) {
      await flushResult;
      isFlushing = true;
      flushResult = file.datasync();
      // A failure is thrown where `flushResult` is awaited.
      flushResult.catch(() => {}).then(() => (isFlushing = false));
    }
  }
  await flushResult;
  await file.sync();
}

/**
 * Writes `chunks` (an iterable or async iterable of text or bytes) to a temporary file and renames
 * it, so that `filePath` holds either its previous content or all of `chunks`.
 */
export async function writeFileAtomically(filePath, chunks) {
  const directory = path.dirname(filePath);
  const temporaryPath = path.join(directory, `.${randomUUID()}.tmp`);
  await mkdir(directory, {recursive: true});
  await runWithTemporaryPath(temporaryPath, async () => {
    const file = await open(temporaryPath, 'wx');
    try {
      await writeChunks(file, chunks);
    } finally {
      await file.close();
    }
    await rename(temporaryPath, filePath);
  });
}

export function writeJsonFile(filePath, value) {
  return writeFileAtomically(filePath, [`${JSON.stringify(value, null, 2)}\n`]);
}
