import {
  createSharedPdf,
  getSharedFileName,
  getSharedImageSize,
} from 'domain/markup/sharedPage';
import {WHOLE_PAGE} from 'domain/viewport';

/**
 * Writes the files of one share under `directory`. The page is rendered once, and each PDF gets a
 * path of its own, so a preview never shows an earlier choice.
 */
export function createSharedFiles(
  {fileSystem, pdfReader},
  {directory, source, subject},
) {
  const {exhibit, page, rotation} = subject;
  let image = null;
  let fileCount = 0;
  let lastWrite = Promise.resolve();

  async function renderImage() {
    const outputPath = `${directory}/page.jpg`;
    const pageSize = await pdfReader.getPageSize(source.path, page);
    await fileSystem.makeDirectory(directory);
    await pdfReader.renderPage({
      ...source,
      ...getSharedImageSize(pageSize),
      region: WHOLE_PAGE,
      outputPath,
    });
    const imageBytes = await fileSystem.readBytes(
      outputPath,
      0,
      await fileSystem.getFileSize(outputPath),
    );
    return {pageSize, imageBytes};
  }

  async function writeFile(markups) {
    image ??= await renderImage();
    fileCount += 1;
    const fileDirectory = `${directory}/${fileCount}`;
    const path = `${fileDirectory}/${getSharedFileName(exhibit, page)}`;
    await fileSystem.makeDirectory(fileDirectory);
    await fileSystem.writeBytes(
      path,
      await createSharedPdf({...image, rotation, markups}),
    );
    return path;
  }

  /** Runs `operation` after the earlier ones, whose failures their own callers receive. */
  function enqueue(operation) {
    lastWrite = lastWrite.then(operation, operation);
    return lastWrite;
  }

  return {
    writePdf: markups => enqueue(() => writeFile(markups)),
    remove: () => enqueue(() => fileSystem.remove(directory)),
  };
}
