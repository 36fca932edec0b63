import {once} from 'node:events';
import {readFileSync, statSync} from 'node:fs';
import {ReadableStream} from 'node:stream/web';
import {promisify} from 'node:util';
import ZipStream from 'zip-stream';
import {
  BUNDLE_LIMITS,
  getDocumentEntryName,
  getTextEntryName,
  MANIFEST_ENTRY_NAME,
  parseManifest,
} from '../src/domain/manifest.js';
import {writeFileAtomically} from './atomicFile.js';
import {hashBytes} from './hash.js';
import {InputError} from './report.js';

// A constant timestamp makes the archive a function of its content alone.
const ENTRY_OPTIONS = {
  store: true,
  date: new Date(Date.UTC(2000, 0, 1)),
  mode: 0o644,
};
const STREAM_BUFFER_BYTES = 4 * 1024 * 1024;

/**
 * Builds an element of `writeBundle`'s `documents` from a PDF's bytes and its pages' text.
 * @param {{text: string, needsOcr: boolean}[]} pages
 */
export function createDocument(pdf, pages) {
  const text = Buffer.from(JSON.stringify({pages}));
  return {
    sha256: hashBytes(pdf),
    textSha256: hashBytes(text),
    pageCount: pages.length,
    pdf,
    text,
  };
}

/** Returns the `{name, content, sha256}` entries of a bundle. Identical PDFs are stored once. */
export function getBundleEntries(manifest, documents) {
  const uniqueDocuments = new Map(
    documents.map(entry => [entry.sha256, entry]),
  );
  return [
    {name: MANIFEST_ENTRY_NAME, content: Buffer.from(JSON.stringify(manifest))},
    ...[...uniqueDocuments.values()].flatMap(
      ({sha256, textSha256, pdf, text}) => [
        {name: getDocumentEntryName(sha256), content: pdf, sha256},
        {name: getTextEntryName(sha256), content: text, sha256: textSha256},
      ],
    ),
  ];
}

function readEntryContent({content, sha256}) {
  if (typeof content !== 'string') {
    return Buffer.from(content);
  }
  const bytes = readFileSync(content);
  if (hashBytes(bytes) !== sha256) {
    throw new InputError(
      `"${content}" changed while the bundle was being made. Try again.`,
    );
  }
  return bytes;
}

/** Appends one whole entry at a time, so each header states its size and checksum. */
async function appendEntries(zipStream, entries, onProgress) {
  const appendEntry = promisify(zipStream.entry.bind(zipStream));
  for (const [index, entry] of entries.entries()) {
    await appendEntry(readEntryContent(entry), {
      ...ENTRY_OPTIONS,
      name: entry.name,
    });
    if (zipStream.writableNeedDrain) {
      await once(zipStream, 'drain');
    }
    onProgress?.((index + 1) / entries.length);
  }
  zipStream.finalize();
}

async function* generateZip(entries, onProgress) {
  const zipStream = new ZipStream({highWaterMark: STREAM_BUFFER_BYTES});
  appendEntries(zipStream, entries, onProgress).catch(error =>
    zipStream.destroy(error),
  );
  yield* zipStream;
}

async function encryptChunks(chunks, passphrase, scryptWorkFactor) {
  const {Encrypter} = await import('age-encryption');
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  encrypter.setScryptWorkFactor(scryptWorkFactor);
  return encrypter.encrypt(ReadableStream.from(chunks));
}

/**
 * Writes `entries` atomically as a ZIP (ZIP64 where needed), in the age format if there is a
 * `passphrase`. An entry's `content` is bytes, or the path of a file with the hash `sha256`.
 */
export async function writeArchive({
  outputPath,
  entries,
  passphrase,
  scryptWorkFactor = 18,
  onProgress,
}) {
  const chunks = generateZip(entries, onProgress);
  await writeFileAtomically(
    outputPath,
    passphrase
      ? await encryptChunks(chunks, passphrase, scryptWorkFactor)
      : chunks,
  );
}

/** The tablet refuses a JSON entry that is too large for its memory. */
function validateEntrySize({name, content}) {
  const limit =
    name === MANIFEST_ENTRY_NAME
      ? BUNDLE_LIMITS.manifestBytes
      : BUNDLE_LIMITS.textFileBytes;
  const size =
    typeof content === 'string' ? statSync(content).size : content.length;
  if (size > limit) {
    throw new InputError(
      `${name} would exceed ${limit / 1e6} MB. Split the largest document, or the matter.`,
    );
  }
}

/**
 * Validates `manifest`, writes the bundle and returns the manifest as written. Other options
 * are those of `writeArchive`.
 * @param {{sha256: string, textSha256: string, pdf: string | Uint8Array, text: string | Uint8Array}[]} options.documents
 */
export async function writeBundle({manifest, documents, ...archiveOptions}) {
  const validManifest = parseManifest(manifest);
  const entries = getBundleEntries(validManifest, documents);
  entries.filter(({name}) => name.endsWith('.json')).forEach(validateEntrySize);
  await writeArchive({entries, ...archiveOptions});
  return validManifest;
}
