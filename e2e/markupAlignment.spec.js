import {degrees, PDFDocument, rgb, StandardFonts} from '@cantoo/pdf-lib';
import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {interpolatePoints} from './support/input';
import {getMarkupShapes, pressHeaderAction, selectTool} from './support/markup';
import {decodeImage, measureColoredArea} from './support/pixels';
import {getStableScreenshot, presentPage} from './support/presenting';
import {getPageBox, openBundle} from './support/viewer';
import {
  createNumberedDocument,
  writeNumberedBundle,
} from './support/viewerBundles';

const MAX_ERROR = 0.003;
const [RED, BLUE] = [0, 2];
const ZOOMED_REGION = {x: 0.3, y: 0.3, width: 0.4, height: 0.4};
const TOOLBAR_WIDTH = 76;

/** The pages of one document. `drawRegion` is the zoom at which the underline is drawn. */
const PAGES = [
  {name: 'an upright A4 page', size: [595, 842], drawRegion: null},
  {
    name: 'a page with /Rotate 90',
    size: [842, 595],
    rotation: 90,
    drawRegion: ZOOMED_REGION,
  },
  {
    name: 'an A3 landscape page with /Rotate 180',
    size: [1191, 842],
    rotation: 180,
    drawRegion: null,
  },
  {
    name: 'a Letter page with an offset crop box',
    size: [612, 792],
    cropBox: [110, 60, 430, 600],
    drawRegion: ZOOMED_REGION,
  },
  {
    name: 'a cropped page with /Rotate 270',
    size: [900, 700],
    cropBox: [40, 130, 760, 520],
    rotation: 270,
    drawRegion: null,
  },
];

/** Each page has one blue word, upright as displayed, so that the word can be found by its color. */
async function writeWordBundle(outputPath) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.HelveticaBold);
  for (const {size, cropBox = [0, 0, ...size], rotation = 0} of PAGES) {
    const pdfPage = document.addPage(size);
    const [x, y, width, height] = cropBox;
    pdfPage.setCropBox(...cropBox);
    pdfPage.setRotation(degrees(rotation));
    pdfPage.drawText('accrued', {
      x: x + width / 2,
      y: y + height / 2,
      size: 18,
      font,
      color: rgb(0, 0, 1),
      rotate: degrees(rotation),
    });
  }
  const pdf = Buffer.from(await document.save());
  return writeNumberedBundle(outputPath, [
    await createNumberedDocument(PAGES.length, pdf),
  ]);
}

/** Returns a picture of the canvas without the toolbar, and its position in the window. */
async function captureCanvas(page) {
  await getPageBox(page);
  const box = await page.getByTestId('page-canvas').boundingBox();
  const clip = {...box, width: box.width - TOOLBAR_WIDTH};
  return {clip, imageBytes: await page.screenshot({clip})};
}

const setRegion = (app, payload) =>
  app.dispatch({type: 'viewer/regionChanged', payload});

/** Underlines the word's pixels. Returns the intended offset and the word's spread, in page widths. */
async function underlineWord({page, pen}) {
  await getStableScreenshot(page);
  const {clip, imageBytes} = await captureCanvas(page);
  const word = measureColoredArea(await decodeImage(imageBytes), BLUE);
  const pageWidth = (await getPageBox(page)).width;
  const offsetY = word.spread * 0.7;
  const [from, to] = [-1.7, 1.7].map(factor => ({
    x: clip.x + word.x + factor * word.spread,
    y: clip.y + word.y + offsetY,
  }));
  await pen.draw(interpolatePoints(from, to));
  return {offsetY: offsetY / pageWidth, spread: word.spread / pageWidth};
}

/** Returns how far the underline in `imageBytes` is from where it was drawn, in page widths. */
async function measureError(imageBytes, expected) {
  const image = await decodeImage(imageBytes);
  const [underline, word] = [RED, BLUE].map(channelIndex =>
    measureColoredArea(image, channelIndex),
  );
  const pageWidth = word.spread / expected.spread;
  return Math.hypot(
    (underline.x - word.x) / pageWidth,
    (underline.y - word.y) / pageWidth - expected.offsetY,
  );
}

/** Shares the open page, and returns a JPEG of the file that was shared. */
async function renderSharedPdf(page) {
  await pressHeaderAction(page, 'Share page as PDF');
  await pressButton(page, 'Share');
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  const bytes = await page.evaluate(async () => {
    const {share, fileSystem, pdfReader} = window.preview.services;
    const path = `${fileSystem.cacheDirectory}/received.pdf`;
    const outputPath = `${path}.jpg`;
    await fileSystem.writeBytes(path, share.sharedFiles[0].bytes);
    const {width, height} = await pdfReader.getPageSize(path, 1);
    const region = {x: 0, y: 0, width: 1, height: 1};
    await pdfReader.renderPage({
      path,
      page: 1,
      region,
      width: width * 2,
      height: height * 2,
      outputPath,
    });
    return [
      ...(await fileSystem.readBytes(
        outputPath,
        0,
        await fileSystem.getFileSize(outputPath),
      )),
    ];
  });
  return Buffer.from(bytes);
}

test.use({appOptions: {batteryLevel: 0.1}});

PAGES.forEach(({name, drawRegion}, index) => {
  test(`an underline stays on its word on ${name}`, async ({
    app,
    page,
  }, testInfo) => {
    await openBundle(
      app,
      await writeWordBundle(testInfo.outputPath('words.adduce')),
    );
    const displayPage = await presentPage(app, 'C-1', index + 1);
    await selectTool(page, 'Pen');
    await setRegion(app, drawRegion);
    const expected = await underlineWord(app);
    await expect(getMarkupShapes(displayPage)).toHaveCount(1);
    const errors = {};

    async function measureScreens(stateName) {
      errors[`tablet, ${stateName}`] = await measureError(
        (await captureCanvas(page)).imageBytes,
        expected,
      );
      errors[`display, ${stateName}`] = await measureError(
        await getStableScreenshot(displayPage),
        expected,
      );
    }

    await setRegion(app, null);
    await measureScreens('fitted');
    await setRegion(app, ZOOMED_REGION);
    await measureScreens('zoomed');
    errors['shared PDF'] = await measureError(
      await renderSharedPdf(page),
      expected,
    );
    await pressButton(page, 'Exhibits');
    await page.setViewportSize({width: 820, height: 1180});
    await measureScreens('turned');

    await testInfo.attach('errors', {body: JSON.stringify(errors)});
    expect(
      Object.entries(errors).filter(([, error]) => !(error <= MAX_ERROR)),
    ).toEqual([]);
  });
});
