import {rm} from 'node:fs/promises';
import path from 'node:path';
import {getExhibitId, parseLabel} from '../src/domain/label.js';
import {
  BUNDLE_LIMITS,
  BundleFormatError,
  FORMAT_VERSION,
} from '../src/domain/manifest.js';
import {writeJsonFile} from './atomicFile.js';
import {linkBriefs} from './linkBriefs.js';
import {
  applyMatterOptions,
  assignBriefIds,
  assignPrefixes,
  readMatterFile,
  writeMatterFile,
} from './matterFile.js';
import {AnalysisCache} from './pdf/analysisCache.js';
import {analyzeDocuments, createWorkerPool} from './pdf/analyzeDocuments.js';
import {InputError, Report} from './report.js';
import {listFiles} from './source/listFiles.js';
import {readSource} from './source/readSource.js';
import {writeBundle} from './writeBundle.js';

// The cache holds the documents' text, so it stays beside them.
const CACHE_DIRECTORY_NAME = '.adduce-cache';

function getPrefixes({parties}) {
  return parties.flatMap(party => party.prefixes);
}

function checkSize(documents, report) {
  const byteCount = documents.reduce((total, {file}) => total + file.size, 0);
  if (documents.length === 0 && report.errors.length === 0) {
    throw new InputError('The folder has no exhibits and no briefs.');
  }
  if (
    documents.filter(({label}) => label).length > BUNDLE_LIMITS.exhibitCount
  ) {
    throw new InputError(
      `A bundle holds at most ${BUNDLE_LIMITS.exhibitCount} exhibits.`,
    );
  }
  if (byteCount > BUNDLE_LIMITS.bundleBytes) {
    throw new InputError(
      `A bundle holds at most ${BUNDLE_LIMITS.bundleBytes / 1e9} GB.`,
    );
  }
}

function createManifest({matter, exhibits, briefs, links}) {
  const {id, title, caseNumber, revision, encrypted, syncKey, parties} = matter;
  const describeDocument = ({analysis, ...document}) => ({
    ...document,
    ...analysis,
  });
  return {
    formatVersion: FORMAT_VERSION,
    matter: {
      id,
      title,
      caseNumber,
      revision: revision + 1,
      ...(encrypted && {syncKey}),
    },
    parties,
    exhibits: exhibits.map(exhibit => ({
      ...describeDocument(exhibit),
      id: getExhibitId(id, exhibit.label),
    })),
    briefs: briefs.map(describeDocument),
    links,
  };
}

/** Writes what the server may know of an encrypted bundle. It reads a plain one's manifest. */
async function writeMetadata(
  outputPath,
  {id, title, caseNumber, revision, syncKey},
) {
  const metadataPath = `${outputPath}.metadata.json`;
  if (syncKey) {
    await writeJsonFile(metadataPath, {id, title, caseNumber, revision});
  } else {
    await rm(metadataPath, {force: true});
  }
}

/** Returns the matter with its new prefixes and briefs, and the manifest of its next revision. */
function assembleRevision({previousMatter, documents, cache}, report) {
  const exhibits = documents.filter(({label}) => label);
  const briefDocuments = documents.filter(({label}) => !label);
  const matter = {
    ...previousMatter,
    parties: assignPrefixes(
      previousMatter.parties,
      exhibits.map(({label}) => parseLabel(label).prefix),
      report,
    ),
    briefs: assignBriefIds(
      previousMatter,
      briefDocuments.map(({file, analysis}) => ({
        file: file.relativePath,
        sha256: analysis.sha256,
      })),
    ),
  };
  const briefs = briefDocuments.map((brief, index) => ({
    ...brief,
    id: matter.briefs[index].id,
  }));
  const links = linkBriefs(
    {
      matterId: matter.id,
      briefs,
      exhibits,
      prefixes: getPrefixes(matter),
      readLayout: ({analysis}) => cache.readLayout(analysis),
    },
    report,
  );
  return {matter, manifest: createManifest({matter, exhibits, briefs, links})};
}

async function readRevision(options, pool, report) {
  const {directory, indexPath, dateOrder, getPassphrase, onProgress} = options;
  const files = listFiles(directory, report);
  const matter = applyMatterOptions(await readMatterFile(directory), options);
  const passphrase = matter.encrypted ? await getPassphrase() : undefined;
  if (matter.encrypted && !passphrase) {
    throw new InputError('This matter is encrypted and needs a passphrase.');
  }
  const sources = await readSource(
    {files, indexPath, dateOrder, prefixes: getPrefixes(matter)},
    report,
  );
  checkSize(sources, report);

  const cache = new AnalysisCache(
    options.cacheDirectory ?? path.join(directory, CACHE_DIRECTORY_NAME),
  );
  const documents = await analyzeDocuments(
    {
      documents: sources,
      pool,
      cache,
      onProgress: fraction => onProgress?.('reading', fraction),
    },
    report,
  );
  return {
    ...assembleRevision({previousMatter: matter, documents, cache}, report),
    passphrase,
    documents: documents.map(({file, analysis}) => ({
      ...analysis,
      pdf: file.path,
      text: cache.getPath(analysis.textSha256),
    })),
  };
}

async function writeRevision(
  {matter, ...bundle},
  {directory, outputPath, onProgress},
  report,
) {
  // The matter's id and key are saved first, so that no bundle exists whose successor lacks them.
  await writeMatterFile(directory, matter);
  const manifest = await writeBundle({
    ...bundle,
    outputPath,
    onProgress: fraction => onProgress?.('writing', fraction),
  });
  await writeMatterFile(directory, {
    ...matter,
    revision: manifest.matter.revision,
  });
  await writeMetadata(outputPath, manifest.matter);
  report.manifest = manifest;
  if (matter.revision === 0) {
    report.notices.push(
      'This is a new matter. Keep matter.json in the folder: it makes the next bundle an update of this one.',
    );
  }
}

async function buildBundle(options, pool, report) {
  if (path.extname(options.outputPath) !== '.adduce') {
    throw new InputError(
      `The bundle's name must end in ".adduce", unlike "${options.outputPath}".`,
    );
  }
  const revision = await readRevision(options, pool, report);
  if (report.errors.length === 0) {
    // The threads end, and release their memory, while the bundle is written.
    await Promise.all([
      pool.destroy(),
      writeRevision(revision, options, report),
    ]);
  }
}

/**
 * Builds the next revision of the matter in `options.directory`. If the report has `errors`,
 * no bundle was written.
 * @param {object} options
 * @param {string} options.directory
 * @param {string} options.outputPath
 * @param {string} [options.indexPath] By default, the index is searched for in `directory`.
 * @param {string} [options.title]
 * @param {string} [options.caseNumber]
 * @param {'dmy' | 'mdy'} [options.dateOrder]
 * @param {boolean} [options.encrypt]
 * @param {() => Promise<string>} [options.getPassphrase] Called if the matter is encrypted.
 * @param {string} [options.cacheDirectory]
 * @param {(step: 'reading' | 'writing', fraction: number) => void} [options.onProgress]
 * @returns {Promise<Report>}
 */
export async function createBundle(options) {
  const report = new Report();
  const pool = createWorkerPool();
  try {
    await buildBundle(options, pool, report);
  } catch (error) {
    if (!(error instanceof InputError || error instanceof BundleFormatError)) {
      throw error;
    }
    report.errors.push(error.message);
  } finally {
    await pool.destroy();
  }
  return report;
}
