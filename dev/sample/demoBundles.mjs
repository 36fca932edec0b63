import {execFile} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {
  EDITABLE_MATTER,
  EDITABLE_MATTER_REVISION_2,
  ENCRYPTED_MATTER,
} from './matters.mjs';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache', 'demo');
const SOURCE_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'sources.sha256');
const SOURCE_DIRECTORIES = ['dev/sample', 'companion', 'src/domain/citation'];

export const DEMO_BUNDLES = [
  ['editable', 'skarvik-bank.adduce', EDITABLE_MATTER],
  [
    'editableRevision2',
    'skarvik-bank-revision-2.adduce',
    EDITABLE_MATTER_REVISION_2,
  ],
  ['encrypted', 'brannock-encrypted.adduce', ENCRYPTED_MATTER],
].map(([name, fileName, matter]) => ({
  name,
  matter,
  outputPath: path.join(OUTPUT_DIRECTORY, fileName),
}));

async function hashSources() {
  const hash = createHash('sha256');
  for (const name of SOURCE_DIRECTORIES) {
    const directory = path.join(PROJECT_DIRECTORY, name);
    const fileNames = await readdir(directory, {recursive: true});
    for (const fileName of fileNames.sort()) {
      if (/\.(?:m?js|txt)$/.test(fileName)) {
        hash.update(await readFile(path.join(directory, fileName)));
      }
    }
  }
  return hash.digest('hex');
}

async function isCacheCurrent(sourceHash) {
  return (
    DEMO_BUNDLES.every(({outputPath}) => existsSync(outputPath)) &&
    existsSync(SOURCE_HASH_PATH) &&
    (await readFile(SOURCE_HASH_PATH, 'utf8')) === sourceHash
  );
}

/**
 * Builds the bundles for the preview and the tests, unless their sources are unchanged.
 * @returns {Promise<{editable: string, editableRevision2: string, encrypted: string}>} absolute paths
 */
export async function ensureDemoBundles() {
  const sourceHash = await hashSources();
  if (!(await isCacheCurrent(sourceHash))) {
    await mkdir(OUTPUT_DIRECTORY, {recursive: true});
    // A child process, because Jest cannot load the companion's worker pool.
    await promisify(execFile)(process.execPath, [
      path.join(PROJECT_DIRECTORY, 'dev/sample/generateDemo.mjs'),
    ]);
    await writeFile(SOURCE_HASH_PATH, sourceHash);
  }
  return Object.fromEntries(
    DEMO_BUNDLES.map(({name, outputPath}) => [name, outputPath]),
  );
}
