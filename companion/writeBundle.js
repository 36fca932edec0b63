import {createHash} from 'node:crypto';
import {Readable} from 'node:stream';
import {Encrypter} from 'age-encryption';
import yazl from 'yazl';
import {
  getDocumentEntryName,
  getTextEntryName,
  MANIFEST_ENTRY_NAME,
  parseManifest,
} from '../src/domain/manifest.js';
import {writeFileAtomically} from './atomicFile.js';

// A constant timestamp makes the archive a function of its content alone.
const ENTRY_OPTIONS = {
  compress: false,
  mtime: new Date(2000, 0, 1),
  mode: 0o100644,
  forceDosTimestamp: true,
};

export function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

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

/** Returns the `{name, content}` entries of a bundle. Identical PDFs are stored once. */
export function getBundleEntries(manifest, documents) {
  const uniqueDocuments = new Map(
    documents.map(entry => [entry.sha256, entry]),
  );
  return [
    {name: MANIFEST_ENTRY_NAME, content: Buffer.from(JSON.stringify(manifest))},
    ...[...uniqueDocuments.values()].flatMap(({sha256, pdf, text}) => [
      {name: getDocumentEntryName(sha256), content: pdf},
      {name: getTextEntryName(sha256), content: text},
    ]),
  ];
}

function createZipStream(entries) {
  const zipFile = new yazl.ZipFile();
  zipFile.on('error', error => zipFile.outputStream.destroy(error));
  for (const {name, content} of entries) {
    if (typeof content === 'string') {
      zipFile.addFile(content, name, ENTRY_OPTIONS);
    } else {
      zipFile.addBuffer(Buffer.from(content), name, ENTRY_OPTIONS);
    }
  }
  zipFile.end();
  return zipFile.outputStream;
}

function encryptStream(stream, passphrase, scryptWorkFactor) {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  encrypter.setScryptWorkFactor(scryptWorkFactor);
  return encrypter.encrypt(Readable.toWeb(stream));
}

/**
 * Writes `entries` atomically as a ZIP (ZIP64 where needed), in the age format if there is a
 * `passphrase`. An entry's `content` is bytes, or the path of a file to stream.
 */
export async function writeArchive({
  outputPath,
  entries,
  passphrase,
  scryptWorkFactor = 18,
}) {
  const zipStream = createZipStream(entries);
  await writeFileAtomically(
    outputPath,
    passphrase
      ? await encryptStream(zipStream, passphrase, scryptWorkFactor)
      : zipStream,
  );
}

/**
 * Validates `manifest` and writes the bundle. Other options are those of `writeArchive`.
 * @param {{sha256: string, pdf: string | Uint8Array, text: string | Uint8Array}[]} options.documents
 */
export async function writeBundle({manifest, documents, ...archiveOptions}) {
  const entries = getBundleEntries(parseManifest(manifest), documents);
  await writeArchive({entries, ...archiveOptions});
}
