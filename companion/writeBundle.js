import {readFileSync} from 'node:fs';
import {ReadableStream} from 'node:stream/web';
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

const BATCH_BYTES = 2 * 1024 * 1024;

/** A file's content does not have the hash that was computed for it earlier. */
export class ChangedFileError extends InputError {}

export function getManifestEntry(manifest) {
  return {
    name: MANIFEST_ENTRY_NAME,
    content: Buffer.from(JSON.stringify(manifest)),
  };
}

export function getDocumentEntries({sha256, textSha256, pdf, text}) {
  return [
    {name: getDocumentEntryName(sha256), content: pdf, sha256},
    {name: getTextEntryName(sha256), content: text, sha256: textSha256},
  ];
}

function readEntryContent({content, sha256}) {
  if (typeof content !== 'string') {
    return content;
  }
  const bytes = readFileSync(content);
  if (hashBytes(bytes) !== sha256) {
    throw new ChangedFileError(
      `"${content}" changed while the bundle was being made. Try again.`,
    );
  }
  return bytes;
}

/** The tablet refuses a JSON entry that is too large for its memory. */
function validateEntrySize(name, byteCount) {
  const limit =
    name === MANIFEST_ENTRY_NAME
      ? BUNDLE_LIMITS.manifestBytes
      : BUNDLE_LIMITS.textFileBytes;
  if (name.endsWith('.json') && byteCount > limit) {
    throw new InputError(
      `${name} would exceed ${limit / 1e6} MB. Split the largest document, or the matter.`,
    );
  }
}

/** Reads `entries` and yields them in arrays of about `BATCH_BYTES`. */
async function* readBatches(entries) {
  let batch = [];
  let byteCount = 0;
  for await (const entry of entries) {
    const content = readEntryContent(entry);
    validateEntrySize(entry.name, content.length);
    batch.push({name: entry.name, content});
    byteCount += content.length;
    if (byteCount >= BATCH_BYTES) {
      yield batch;
      batch = [];
      byteCount = 0;
    }
  }
  yield batch;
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
 * @param {import('./zip/zipThread.js').ZipThread} [options.zipThread] Encodes the ZIP, and takes
 *   ownership of the entries' bytes. Without it, the calling thread encodes the ZIP.
 */
export async function writeArchive({
  outputPath,
  entries,
  passphrase,
  scryptWorkFactor = 18,
  zipThread,
}) {
  const encoder = zipThread ?? (await import('./zip/encodeZip.js'));
  const chunks = encoder.encodeZip(readBatches(entries));
  await writeFileAtomically(
    outputPath,
    passphrase
      ? await encryptChunks(chunks, passphrase, scryptWorkFactor)
      : chunks,
  );
}

/**
 * Writes a bundle and returns its validated manifest. Identical PDFs are stored once. Other
 * options are those of `writeArchive`.
 * @param {Iterable | AsyncIterable} options.documents `{sha256, textSha256, pdf, text}`, where
 *   `pdf` and `text` are bytes or paths.
 * @param {object | (() => Promise<object>)} options.manifest A function is called after the last
 *   document, so that the bundle can be written while PDFs are still being read.
 */
export async function writeBundle({manifest, documents, ...archiveOptions}) {
  let validManifest;
  async function* generateEntries() {
    const storedHashes = new Set();
    for await (const document of documents) {
      if (storedHashes.has(document.sha256)) {
        // This throws if the duplicate has changed, when it is a duplicate no longer.
        readEntryContent({content: document.pdf, sha256: document.sha256});
      } else {
        storedHashes.add(document.sha256);
        yield* getDocumentEntries(document);
      }
    }
    validManifest = parseManifest(
      typeof manifest === 'function' ? await manifest() : manifest,
    );
    yield getManifestEntry(validManifest);
  }
  await writeArchive({entries: generateEntries(), ...archiveOptions});
  return validManifest;
}
