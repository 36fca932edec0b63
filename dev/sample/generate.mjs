import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {buildMatter} from './buildMatter.mjs';
import {SAMPLE_MATTER} from './matters.mjs';
import {createSeed} from './seed.mjs';

const outputDirectory = fileURLToPath(
  new URL('../../src/assets/sample', import.meta.url),
);

await mkdir(outputDirectory, {recursive: true});
const documents = await buildMatter(
  SAMPLE_MATTER,
  path.join(outputDirectory, 'sample.adduce'),
);
await writeFile(
  path.join(outputDirectory, 'seed.json'),
  JSON.stringify(createSeed(documents)),
);
console.log(`Wrote ${documents.length} documents to ${outputDirectory}`);
