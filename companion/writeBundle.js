import {createReadStream} from 'node:fs';
import {Readable} from 'node:stream';
import yazl from 'yazl';
import {
  getDocumentEntryName,
  getTextEntryName,
  MANIFEST_ENTRY_NAME,
  parseManifest,
} from '../src/domain/manifest.js';
import {writeFileAtomically} from './atomicFile.js';
import {hashBytes, verifyChunks} from './hash.js';
import {InputError} from './report.js';

// A constant timestamp makes the archive a function of its content alone.
const ENTRY_OPTIONS = {
  compress: false,
  mtime: new Date(2000, 0, 1),
  mode: 0o100644,
  forceDosTimestamp: true,
};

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

function openVerifiedStream({content: filePath, sha256}) {
  const createError = () =>
    new InputError(
      `"${filePath}" changed while the bundle was being made. Try again.`,
    );
  return Readable.from(
    verifyChunks(createReadStream(filePath), sha256, createError),
  );
}

function createZipStream(entries, onProgress) {
  const zipFile = new yazl.ZipFile();
  const abort = error => zipFile.outputStream.destroy(error);
  zipFile.on('error', abort);
  entries.forEach((entry, index) => {
    if (typeof entry.content === 'string') {
      zipFile.addReadStreamLazy(entry.name, ENTRY_OPTIONS, callback => {
        onProgress?.((index + 1) / entries.length);
        callback(null, openVerifiedStream(entry).on('error', abort));
      });
    } else {
      zipFile.addBuffer(Buffer.from(entry.content), entry.name, ENTRY_OPTIONS);
    }
  });
  zipFile.end();
  return zipFile.outputStream;
}

async function encryptStream(stream, passphrase, scryptWorkFactor) {
  const {Encrypter} = await import('age-encryption');
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  encrypter.setScryptWorkFactor(scryptWorkFactor);
  return encrypter.encrypt(Readable.toWeb(stream));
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
  const zipStream = createZipStream(entries, onProgress);
  await writeFileAtomically(
    outputPath,
    passphrase
      ? await encryptStream(zipStream, passphrase, scryptWorkFactor)
      : zipStream,
  );
}

/**
 * Validates `manifest`, writes the bundle and returns the manifest as written. Other options
 * are those of `writeArchive`.
 * @param {{sha256: string, textSha256: string, pdf: string | Uint8Array, text: string | Uint8Array}[]} options.documents
 */
export async function writeBundle({manifest, documents, ...archiveOptions}) {
  const validManifest = parseManifest(manifest);
  await writeArchive({
    entries: getBundleEntries(validManifest, documents),
    ...archiveOptions,
  });
  return validManifest;
}
