import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Resolves once `path` does not exist. The test's own timeout bounds the wait. */
export async function waitForRemoval(fileSystem, path) {
  while (await fileSystem.exists(path)) {
    await delay(POLL_INTERVAL_MS);
  }
}
