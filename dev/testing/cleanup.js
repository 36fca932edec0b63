import {mkdtempSync} from 'node:fs';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

const cleanups = [];

export function registerCleanup(cleanup) {
  cleanups.push(cleanup);
}

/** Runs after each Jest test file and each benchmark file, in reverse order of registration. */
export async function runCleanups() {
  while (cleanups.length > 0) {
    await cleanups.pop()();
  }
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'adduce-test-'));
  registerCleanup(() =>
    rm(directory, {recursive: true, force: true, maxRetries: 3}),
  );
  return directory;
}
