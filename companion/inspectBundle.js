import {createReadStream} from 'node:fs';
import {mkdtemp, stat, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Readable} from 'node:stream';
import {buffer, json, text} from 'node:stream/consumers';
import {finished} from 'node:stream/promises';
import {crc32} from 'node:zlib';
import {Decrypter} from 'age-encryption';
import yauzl from 'yauzl';
import {
  BUNDLE_LIMITS,
  getDocumentEntryName,
  getTextEntryName,
  MANIFEST_ENTRY_NAME,
  parseManifest,
  parseTextFile,
} from '../src/domain/manifest.js';
import {runWithTemporaryPath} from './atomicFile.js';
import {verifyChunks} from './hash.js';
import {InputError} from './report.js';

const AGE_SIGNATURE = 'age-encryption.org/';

async function verifyEntries(zipFile, onProgress) {
  const entries = new Map();
  for await (const entry of zipFile.eachEntry()) {
    entries.set(entry.fileName, entry);
  }
  const openEntry = (name, maxBytes) => {
    if (!entries.has(name)) {
      throw new Error(`${name} is missing.`);
    }
    if (entries.get(name).uncompressedSize > maxBytes) {
      throw new Error(`${name} is larger than ${maxBytes} bytes.`);
    }
    return zipFile.openReadStreamPromise(entries.get(name));
  };
  const openVerifiedEntry = async (name, sha256, maxBytes) =>
    Readable.from(
      verifyChunks(
        await openEntry(name, maxBytes),
        sha256,
        () => new Error(`${name} is damaged: its hash is wrong.`),
      ),
    );

  const manifestBytes = await buffer(
    await openEntry(MANIFEST_ENTRY_NAME, BUNDLE_LIMITS.manifestBytes),
  );
  // Only the ZIP's checksum covers the manifest, and yauzl does not verify it.
  if (crc32(manifestBytes) !== entries.get(MANIFEST_ENTRY_NAME).crc32) {
    throw new Error(
      `${MANIFEST_ENTRY_NAME} is damaged: its checksum is wrong.`,
    );
  }
  const manifest = parseManifest(JSON.parse(manifestBytes));
  const documents = [...manifest.exhibits, ...manifest.briefs];
  for (const [index, {sha256, textSha256, pageCount}] of documents.entries()) {
    const pdfStream = await openVerifiedEntry(
      getDocumentEntryName(sha256),
      sha256,
      BUNDLE_LIMITS.bundleBytes,
    );
    await finished(pdfStream.resume());
    const textStream = await openVerifiedEntry(
      getTextEntryName(sha256),
      textSha256,
      BUNDLE_LIMITS.textFileBytes,
    );
    parseTextFile(await json(textStream), pageCount);
    onProgress?.('verifying', (index + 1) / documents.length);
  }
  return manifest;
}

async function verifyArchive(zipPath, onProgress) {
  const zipFile = await yauzl
    .openPromise(zipPath, {autoClose: false})
    .catch(() => {
      throw new Error('It is incomplete or is not a bundle.');
    });
  try {
    return await verifyEntries(zipFile, onProgress);
  } finally {
    zipFile.close();
  }
}

async function decryptFile(bundlePath, zipPath, passphrase) {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(passphrase);
  const plaintext = await decrypter
    .decrypt(Readable.toWeb(createReadStream(bundlePath)))
    .catch(error => {
      throw new Error(
        /no identity matched/.test(error.message)
          ? 'The passphrase is wrong.'
          : 'Its encryption header is damaged.',
      );
    });
  await writeFile(zipPath, plaintext).catch(error => {
    throw error.syscall ? error : new Error('It is damaged or incomplete.');
  });
}

async function verifyEncryptedArchive(bundlePath, passphrase, onProgress) {
  // A ZIP is read from its end, so it is decrypted to a directory that only this user can read.
  const directory = await mkdtemp(path.join(tmpdir(), 'adduce-'));
  return runWithTemporaryPath(directory, async () => {
    const zipPath = path.join(directory, 'bundle.zip');
    await decryptFile(bundlePath, zipPath, passphrase);
    return verifyArchive(zipPath, onProgress);
  });
}

/**
 * Verifies the manifest and every hash of a bundle, and returns the manifest.
 * @param {() => Promise<string>} [options.getPassphrase] Called if the bundle is encrypted.
 * @throws {InputError}
 */
export async function inspectBundle({bundlePath, getPassphrase, onProgress}) {
  if (!(await stat(bundlePath).catch(() => null))?.isFile()) {
    throw new InputError(`There is no file "${bundlePath}".`);
  }
  const signature = await text(
    createReadStream(bundlePath, {end: AGE_SIGNATURE.length - 1}),
  );
  const verification =
    signature === AGE_SIGNATURE
      ? verifyEncryptedArchive(bundlePath, await getPassphrase(), onProgress)
      : verifyArchive(bundlePath, onProgress);
  return verification.catch(error => {
    throw new InputError(
      `"${path.basename(bundlePath)}" could not be read. ${error.message}`,
      {cause: error},
    );
  });
}
