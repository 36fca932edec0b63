import {BlobReader, BlobWriter, ZipReader} from '@zip.js/zip.js';

export async function openZipBlob(driver, path) {
  const reader = new ZipReader(new BlobReader(driver.getBlob(path)), {
    checkCrc32: true,
    filenameValidation: 'tolerant',
    useWebWorkers: false,
  });
  const entries = await reader.getEntries();
  return {
    entries: entries
      .filter(entry => !entry.directory)
      .map(entry => ({
        name: entry.filename,
        size: entry.uncompressedSize,
        writeTo: async (outputPath, signal) =>
          driver.writeFile(
            outputPath,
            await entry.getData(new BlobWriter(), {signal}),
          ),
      })),
    close: () => reader.close(),
  };
}
