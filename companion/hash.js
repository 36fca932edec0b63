import {createHash} from 'node:crypto';

export function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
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
