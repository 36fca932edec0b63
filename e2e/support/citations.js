import {getPointIn} from './input';
import {chooseViewerAction, waitForPage} from './viewer';

/** Opens a brief from the Exhibits panel, which must be showing. */
export async function openBrief(page, title) {
  await page.getByRole('radio', {name: 'Briefs'}).click();
  await page.getByRole('button', {name: title}).click();
  await waitForPage(page, `${title}, page 1`);
}

/** Returns the centre of one line of the citations of `label` on the open page. */
export function getCitationPoint(page, label, lineIndex = 0) {
  const line = page.getByTestId(`citation-${label}`).nth(lineIndex);
  return getPointIn(line);
}

export async function tapCitation(app, label, lineIndex) {
  await app.touch.tap(await getCitationPoint(app.page, label, lineIndex));
}

export const recognizeCitations = page =>
  chooseViewerAction(page, 'Recognise citations');
