import {createSerialQueue} from 'domain/serialQueue';
import {ErrorCode, ServiceError} from 'services/errorCodes';
import {getPageLinks, getPageWords} from '../../companion/pdf/pageContent';

const MAX_OPEN_DOCUMENTS = 4;
const MAX_PIXEL_COUNT = 4096 * 4096;

function toServiceError(error, path) {
  if (error instanceof ServiceError) {
    return error;
  }
  return new ServiceError(
    error.name === 'PasswordException'
      ? ErrorCode.PASSWORD_REQUIRED
      : ErrorCode.UNREADABLE_PDF,
    `cannot read ${path}: ${error.message}`,
    error,
  );
}

/** The transform from the page at scale 1 to an image of `region`. */
function getRegionTransform(viewport, {region, width, height}) {
  return [
    width / (region.width * viewport.width),
    0,
    0,
    height / (region.height * viewport.height),
    (-region.x * width) / region.width,
    (-region.y * height) / region.height,
  ];
}

/**
 * @param environment `{loadPdfjs(), documentOptions, createCanvas(width, height),
 *   encodeJpeg(canvas)}` for Node or the browser.
 */
export function createFakePdfReader({driver, fileSystem, environment}) {
  // Ordered from least to most recently used.
  const documents = new Map();
  let worker = null;
  const {runInOrder} = createSerialQueue();

  async function loadDocument(path) {
    const pdfjs = await environment.loadPdfjs();
    worker ??= new pdfjs.PDFWorker({verbosity: pdfjs.VerbosityLevel.ERRORS});
    const loadingTask = pdfjs.getDocument({
      ...environment.documentOptions,
      data: await driver.readFile(path),
      verbosity: pdfjs.VerbosityLevel.ERRORS,
      worker,
    });
    return loadingTask.promise.catch(async error => {
      await loadingTask.destroy();
      throw error;
    });
  }

  async function closeDocument(path) {
    await documents.get(path).destroy();
    documents.delete(path);
  }

  async function openDocument(path) {
    const pdfDocument = documents.get(path) ?? (await loadDocument(path));
    documents.delete(path);
    documents.set(path, pdfDocument);
    if (documents.size > MAX_OPEN_DOCUMENTS) {
      await closeDocument(documents.keys().next().value);
    }
    return pdfDocument;
  }

  const readDocument = (path, read) =>
    runInOrder(async () => read(await openDocument(path))).catch(error => {
      throw toServiceError(error, path);
    });

  const readPage = (path, pageNumber, read) =>
    readDocument(path, async pdfDocument => {
      const page = await pdfDocument.getPage(pageNumber);
      return read(page, page.getViewport({scale: 1}));
    });

  async function renderPage(request) {
    const {path, page: pageNumber, width, height, outputPath} = request;
    if (!(width >= 1 && height >= 1 && width * height <= MAX_PIXEL_COUNT)) {
      throw new RangeError(
        `width × height must be 1 to ${MAX_PIXEL_COUNT} pixels, got ${width} × ${height}`,
      );
    }
    await readPage(path, pageNumber, async (page, viewport) => {
      const canvas = await environment.createCanvas(width, height);
      await page.render({
        canvas,
        viewport,
        transform: getRegionTransform(viewport, request),
        background: '#ffffff',
      }).promise;
      const image = await environment.encodeJpeg(canvas);
      await fileSystem.writeBytes(outputPath, image);
    });
    return {uri: driver.getUri(outputPath)};
  }

  return {
    renderPage,
    getPageCount: path => readDocument(path, ({numPages}) => numPages),
    getPageSize: (path, pageNumber) =>
      readPage(path, pageNumber, (_, {width, height}) => ({width, height})),
    getPageWords: (path, pageNumber) =>
      readPage(path, pageNumber, async page =>
        getPageWords(page, (await environment.loadPdfjs()).OPS),
      ),
    getPageLinks: (path, pageNumber) =>
      readPage(path, pageNumber, page => getPageLinks(page)),
    closeDocuments: () =>
      runInOrder(async () => {
        await Promise.all([...documents.keys()].map(closeDocument));
      }),
  };
}
