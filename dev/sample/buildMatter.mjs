import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createBundle} from '../../companion/createBundle.js';
import {PARTIES} from './matters.mjs';
import {readDocuments} from './readDocuments.mjs';
import {renderPdf} from './typesetter/renderPdf.mjs';

async function readMatterDocuments({sources, withdrawnLabels = []}) {
  const documents = (await Promise.all(sources.map(readDocuments))).flat();
  const latestDocuments = new Map(
    documents.map(document => [document.label ?? document.title, document]),
  );
  withdrawnLabels.forEach(label => latestDocuments.delete(label));
  return [...latestDocuments.values()];
}

function getRelativePath({label, title, date}) {
  return label
    ? `${label}.pdf`
    : path.join('briefs', `${date.replaceAll('-', '.')} ${title}.pdf`);
}

function formatIndex(documents) {
  const rows = documents
    .filter(({label}) => label)
    .map(({label, title, date}) => `${label},"${title}",${date}`);
  return ['Exhibit,Title,Date', ...rows].join('\n');
}

function formatMatterFile({id, title, caseNumber, revision, passphrase}) {
  return JSON.stringify({
    id,
    title,
    caseNumber,
    // The companion builds the revision after the one in matter.json.
    revision: revision - 1,
    encrypted: Boolean(passphrase),
    parties: PARTIES,
  });
}

async function writeSourceDirectory(directory, matter, documents) {
  await mkdir(path.join(directory, 'briefs'));
  await writeFile(path.join(directory, 'index.csv'), formatIndex(documents));
  await writeFile(
    path.join(directory, 'matter.json'),
    formatMatterFile(matter),
  );
  for (const document of documents) {
    await writeFile(
      path.join(directory, getRelativePath(document)),
      await renderPdf(document.layouts),
    );
  }
}

/** Typesets `matter`, bundles it with the companion, and returns its documents. */
export async function buildMatter(matter, outputPath) {
  const documents = await readMatterDocuments(matter);
  const directory = await mkdtemp(path.join(tmpdir(), 'adduce-sample-'));
  try {
    await writeSourceDirectory(directory, matter, documents);
    const {errors} = await createBundle({
      directory,
      outputPath,
      getPassphrase: async () => matter.passphrase,
    });
    if (errors.length > 0) {
      throw new Error(`Cannot build "${matter.title}": ${errors.join(' ')}`);
    }
    return documents;
  } finally {
    await rm(directory, {recursive: true, force: true});
  }
}
