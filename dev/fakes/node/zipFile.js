import fs from 'node:fs/promises';
import {crc32} from 'node:zlib';
import yauzl from 'yauzl';
import {throwIfAborted} from 'services/abortSignal';
import {readChunks, rethrowAsServiceError} from './diskDriver';

const STORED = 0;

// yauzl streams 16 KB at a time, so stored entries (the PDFs) are copied by byte range instead.
async function readEntryChunks({file, zipFile}, entry, onChunk) {
  if (entry.compressionMethod === STORED) {
    const {fileDataStart: start} = await zipFile.readLocalFileHeaderPromise(
      entry,
      {minimal: true},
    );
    await readChunks(file, {start, end: start + entry.compressedSize}, onChunk);
    return;
  }
  for await (const chunk of await zipFile.openReadStreamPromise(entry)) {
    await onChunk(chunk);
  }
}

async function writeEntry(archive, entry, outputPath, signal) {
  const output = await fs.open(outputPath, 'w');
  let checksum = 0;
  try {
    await readEntryChunks(archive, entry, async chunk => {
      throwIfAborted(signal);
      const write = output.writeFile(chunk);
      checksum = crc32(chunk, checksum);
      await write;
    });
  } finally {
    await output.close();
  }
  if (checksum !== entry.crc32) {
    throw new Error(`CRC-32 is ${checksum}, expected ${entry.crc32}`);
  }
}

export async function openZipFile(path) {
  const file = await fs.open(path).catch(rethrowAsServiceError);
  let zipFile;
  async function close() {
    zipFile?.close();
    await file.close();
  }
  try {
    // Without decodeStrings, yauzl leaves the validation of entry names to the caller.
    zipFile = await yauzl.openPromise(path, {
      autoClose: false,
      decodeStrings: false,
    });
    const entries = [];
    for await (const entry of zipFile.eachEntry()) {
      entries.push({
        name: entry.fileName.toString(),
        size: entry.uncompressedSize,
        writeTo: (outputPath, signal) =>
          writeEntry({file, zipFile}, entry, outputPath, signal).catch(
            rethrowAsServiceError,
          ),
      });
    }
    return {entries: entries.filter(({name}) => !name.endsWith('/')), close};
  } catch (error) {
    await close();
    throw error;
  }
}
