import {finished} from 'node:stream/promises';
import {promisify} from 'node:util';
import ZipStream from 'zip-stream';

// A constant timestamp makes the same entries give the same archive.
const ENTRY_OPTIONS = {
  store: true,
  date: new Date(Date.UTC(2000, 0, 1)),
  mode: 0o644,
};

/**
 * Yields the bytes of a ZIP: one chunk for each of `batches`, and a last one that ends the archive.
 * Entries are appended whole, so each header states its size and checksum.
 * @param {AsyncIterable<{name: string, content: Uint8Array}[]>} batches
 */
export async function* encodeZip(batches) {
  const zipStream = new ZipStream();
  const appendEntry = promisify(zipStream.entry.bind(zipStream));
  const chunks = [];
  zipStream.on('data', chunk => chunks.push(chunk));
  for await (const batch of batches) {
    for (const {name, content} of batch) {
      await appendEntry(
        Buffer.from(content.buffer, content.byteOffset, content.length),
        {...ENTRY_OPTIONS, name},
      );
    }
    yield Buffer.concat(chunks.splice(0));
  }
  zipStream.finalize();
  await finished(zipStream);
  yield Buffer.concat(chunks);
}
