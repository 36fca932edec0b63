import {createHash, hash as computeHash} from 'node:crypto';

export function hashBytes(bytes) {
  return computeHash('sha256', bytes);
}

/** Yields `chunks`, and throws `createError()` after the last if their hash is not `sha256`. */
export async function* verifyChunks(chunks, sha256, createError) {
  const hash = createHash('sha256');
  for await (const chunk of chunks) {
    hash.update(chunk);
    yield chunk;
  }
  if (hash.digest('hex') !== sha256) {
    throw createError();
  }
}
