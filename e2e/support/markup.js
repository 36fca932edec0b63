import {expect} from '@playwright/test';
import {getButton, pressButton} from './buttons';
import {interpolatePoints} from './input';
import {pickBundle} from './matters';
import {chooseViewerAction, getPageBox, openBundle, openPage} from './viewer';

/** A line in page fractions, below the text of C-41, page 3. */
const BLANK_LINE = [
  {x: 0.2, y: 0.9},
  {x: 0.7, y: 0.9},
];

/** A line that crosses `BLANK_LINE`. */
export const CROSSING_LINE = [
  {x: 0.45, y: 0.85},
  {x: 0.45, y: 0.95},
];

export const getToolbarButton = (page, name) =>
  page
    .getByRole('toolbar', {name: 'Markup tools'})
    .getByRole('button', {name, exact: true});

export const selectTool = (page, name) => getToolbarButton(page, name).click();

/** Opens the tool's options, clicks the control with `role` and `name`, and closes them. */
export async function chooseOption(page, role, name) {
  await getToolbarButton(page, 'Colour and options').click();
  await page.getByRole(role, {name}).click();
  await page.mouse.click(5, 5);
}

/** The finished markings of `kind` ('ink' or 'highlight') on the tablet's or the display's `page`. */
export const getMarkupShapes = (page, kind = 'ink') =>
  page.getByTestId(`markup-${kind}`);

/** Opens the editable demo matter at `label` and `pageNumber`, with `toolName` selected. */
export async function openWithTool(
  app,
  bundlePath,
  toolName,
  [label, pageNumber] = ['C-41', 3],
) {
  await openBundle(app, bundlePath);
  await openPage(app.page, label, pageNumber);
  await selectTool(app.page, toolName);
}

/** Converts `points` from fractions of the open page's box to window pixels. */
export async function convertToWindow(page, points) {
  await getPageBox(page);
  const box = await page.getByTestId('page-sheet').boundingBox();
  return points.map(point => ({
    ...point,
    x: box.x + point.x * box.width,
    y: box.y + point.y * box.height,
  }));
}

/** Returns window pixels along the line between two points in page fractions. */
export function getLinePoints(page, [from, to] = BLANK_LINE) {
  return convertToWindow(page, interpolatePoints(from, to));
}

export async function drawLine(app, line) {
  await app.pen.draw(await getLinePoints(app.page, line));
}

/** Returns the markings that the store holds for the open page. */
export async function getPageMarkups(app) {
  const {location} = await app.getState('viewer');
  const {markups} = await app.getState('markup');
  return markups[location.exhibitId]?.[location.page] ?? [];
}

export async function getOnlyMarkup(app) {
  await expect.poll(() => getPageMarkups(app)).toHaveLength(1);
  return (await getPageMarkups(app))[0];
}

/** Returns the box, in page fractions, of the open page's first word that starts with `text`. */
export async function findWord(app, text) {
  const {directory} = await app.getState('workspace');
  const {location} = await app.getState('viewer');
  const {exhibits} = await app.getState('matter');
  const {filePath} = exhibits.find(({id}) => id === location.exhibitId);
  const words = await app.callService(
    'pdfReader',
    'getPageWords',
    `${directory}/${filePath}`,
    location.page,
  );
  return words.find(word => word.text.startsWith(text));
}

export const getCenter = ({x, y, width, height}) => ({
  x: x + width / 2,
  y: y + height / 2,
});

/** Presses a header action, which is in a menu on a narrow window. */
export async function pressHeaderAction(page, name) {
  const button = getButton(page, name);
  if (await button.isVisible()) {
    await button.click();
  } else {
    await chooseViewerAction(page, name);
  }
}

/** Leaves the open matter, imports `bundlePath` as its next revision and opens it again. */
export async function importRevision(app, bundlePath) {
  const {page} = app;
  await pressButton(page, 'Matters');
  await pickBundle(app, bundlePath);
  await page.getByRole('button', {name: 'Open matter'}).click();
}
