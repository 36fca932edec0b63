import {WHOLE_PAGE} from 'domain/viewport';
import {ErrorCode} from 'services/errorCodes';
import {blockNextCall} from '../blockNextCall';
import {createTextPdf} from '../matterDirectory';

const READER_NAMES = ['pdfReader', 'backgroundPdfReader'];

/**
 * @param createServices Returns a new `{pdfReader, backgroundPdfReader, fileSystem}`. A render ends
 *   with a call of `fileSystem.writeBytes`.
 */
export function describePdfReaderContract(createServices) {
  describe('pdfReader contract', () => {
    let services;
    let path;

    const getOutputPath = readerName =>
      `${services.fileSystem.cacheDirectory}/${readerName}.jpg`;

    const renderPage = readerName =>
      services[readerName].renderPage({
        path,
        page: 1,
        region: WHOLE_PAGE,
        width: 60,
        height: 80,
        outputPath: getOutputPath(readerName),
      });

    function startBlockedBackgroundRender() {
      const writeStart = blockNextCall(services.fileSystem, 'writeBytes');
      renderPage('backgroundPdfReader');
      return writeStart;
    }

    beforeEach(async () => {
      services = await createServices();
      path = `${services.fileSystem.dataDirectory}/exhibit.pdf`;
      await services.fileSystem.writeBytes(
        path,
        await createTextPdf(['Notice']),
      );
    });

    test.each(['getPageCount', 'getPageSize', 'getPageWords', 'getPageLinks'])(
      '%s gives the same result in both readers, during a background render too',
      async methodName => {
        const expected = await services.backgroundPdfReader[methodName](
          path,
          1,
        );
        await startBlockedBackgroundRender();

        expect(await services.pdfReader[methodName](path, 1)).toEqual(expected);
      },
    );

    test('renders while a background render does not finish', async () => {
      await startBlockedBackgroundRender();

      await renderPage('pdfReader');

      expect(await services.fileSystem.exists(getOutputPath('pdfReader'))).toBe(
        true,
      );
    });

    test.each(READER_NAMES)('%s runs its calls in call order', async name => {
      const finishedCalls = [];

      await Promise.all([
        renderPage(name).then(() => finishedCalls.push('renderPage')),
        services[name]
          .getPageCount(path)
          .then(() => finishedCalls.push('getPageCount')),
      ]);

      expect(finishedCalls).toEqual(['renderPage', 'getPageCount']);
    });

    test.each(READER_NAMES)(
      '%s rejects a missing file with NOT_FOUND',
      async name => {
        await expect(
          services[name].getPageCount(`${path}.missing`),
        ).rejects.toMatchObject({code: ErrorCode.NOT_FOUND});
      },
    );
  });
}
