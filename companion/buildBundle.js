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
import {analyzeFiles} from './pdf/analyzeFiles.js';
import {reviewDocuments} from './pdf/reviewDocuments.js';
import {InputError, Report} from './report.js';
import {listFiles} from './source/listFiles.js';
import {readSource} from './source/readSource.js';
import {ChangedFileError, writeBundle} from './writeBundle.js';

/** Abandons the bundle that is being written. The report already has the errors. */
class ReportedError extends Error {}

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

async function readInput(options, report) {
  const {directory, outputPath, getPassphrase} = options;
  if (path.extname(outputPath) !== '.adduce') {
    throw new InputError(
      `The bundle's name must end in ".adduce", unlike "${outputPath}".`,
    );
  }
  const files = listFiles(directory, report);
  const savedMatter = await readMatterFile(directory);
  const matter = applyMatterOptions(savedMatter, options);
  const passphrase = matter.encrypted ? await getPassphrase() : undefined;
  if (matter.encrypted && !passphrase) {
    throw new InputError('This matter is encrypted and needs a passphrase.');
  }
  const sources = await readSource(
    {
      ...options,
      files,
      prefixes: getPrefixes(matter),
      dateOrder: matter.dateOrder,
      previousIndexName: savedMatter.indexFile,
    },
    report,
  );
  checkSize(sources, report);
  const hasNewIdentity =
    matter.revision === 0 || matter.syncKey !== savedMatter.syncKey;
  return {previousMatter: matter, hasNewIdentity, passphrase, sources};
}

/** Writes each document as soon as it is read, and the manifest last. */
async function writeRevision(input, options, {pool, zipThread}, report) {
  const {previousMatter, hasNewIdentity, passphrase, sources} = input;
  const {directory, outputPath, cacheDirectory, onProgress} = options;
  const cache = new AnalysisCache(cacheDirectory);
  const analyses = new Map();
  let matter;

  // After an error the other PDFs are only read, so that one report has every problem.
  async function* generateDocuments() {
    let hasErrors = report.errors.length > 0;
    for await (const {file, analysis, text} of analyzeFiles(
      sources.map(source => source.file),
      {pool, cache},
    )) {
      analyses.set(file, analysis);
      hasErrors ||= Boolean(analysis.failure);
      if (!hasErrors) {
        yield {...analysis, pdf: file.path, text};
      }
      onProgress?.('building', analyses.size / sources.length);
    }
  }

  async function completeManifest() {
    const documents = reviewDocuments(
      sources.map(source => ({...source, analysis: analyses.get(source.file)})),
      report,
    );
    cache.save(documents);
    const revision = assembleRevision(
      {previousMatter, documents, cache},
      report,
    );
    if (report.errors.length > 0) {
      throw new ReportedError();
    }
    matter = revision.matter;
    // A new id or key is saved first, so that no bundle exists whose successor lacks it.
    if (hasNewIdentity) {
      await writeMatterFile(directory, matter);
    }
    return revision.manifest;
  }

  const manifest = await writeBundle({
    outputPath,
    passphrase,
    zipThread,
    documents: generateDocuments(),
    manifest: completeManifest,
  }).catch(error => {
    // Some file systems let a file change and keep its fingerprint, so every retry would fail too.
    if (error instanceof ChangedFileError) {
      cache.invalidate();
    }
    throw error;
  });
  await writeMatterFile(directory, {
    ...matter,
    revision: manifest.matter.revision,
  });
  await writeMetadata(outputPath, manifest.matter);
  return manifest;
}

/** The work of `createBundle`, on the `threads` that it started. */
export async function buildBundle(options, threads) {
  const report = new Report();
  try {
    const input = await readInput(options, report);
    report.manifest = await writeRevision(input, options, threads, report);
    if (input.previousMatter.revision === 0) {
      report.notices.push(
        'This is a new matter. Keep matter.json in the folder: it makes the next bundle an update of this one.',
      );
    }
  } catch (error) {
    if (error instanceof InputError || error instanceof BundleFormatError) {
      report.errors.push(error.message);
    } else if (!(error instanceof ReportedError)) {
      throw error;
    }
  }
  return report;
}
