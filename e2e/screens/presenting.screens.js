import {pressButton} from '../support/buttons';
import {getPointIn} from '../support/input';
import {waitForDisplayedPage} from '../support/presenting';
import {test} from '../support/scenes';
import {
  chooseViewerAction,
  openBundle,
  openPage,
  waitForPage,
} from '../support/viewer';

test('presenting', async ({app, page, capture}) => {
  await app.openSample();
  const displayPage = await app.connectDisplay();
  await pressButton(page, 'Hearing list');
  await waitForPage(page, 'C-2, page 1');
  await capture('hearing-list');
  await pressButton(page, 'Present from here');
  await waitForDisplayedPage(app, displayPage, 'C-12', 4);
  await capture('presenting-hidden-marking');
  await pressButton(page, 'Next stop');
  await waitForDisplayedPage(app, displayPage, 'C-41', 3);
  await pressButton(page, 'Laser pointer');
  const pointerPosition = await getPointIn(page.getByTestId('display-outline'));
  await app.pen.down(pointerPosition);
  await capture('presenting');
  await capture('display', displayPage);
  await app.pen.up(pointerPosition);
  await pressButton(page, 'Notes');
  await capture('presenting-with-panel');
  await pressButton(page, 'Hearing list');
  await pressButton(page, 'Hold');
  await openPage(page, 'R-7', 1);
  await capture('presenting-hold');
  await pressButton(page, 'Blank');
  await capture('presenting-blank');
  await app.disconnectDisplay();
  await capture('presenting-disconnected');
  await app.connectDisplay();
  await capture('presenting-paused');
  await chooseViewerAction(page, 'Shown today');
  await capture('shown-today');
});

test('presenting with large text', async ({app, page, capture}) => {
  await app.setDeviceOptions({fontScale: 1.3});
  await app.openSample();
  const displayPage = await app.connectDisplay();
  await pressButton(page, 'Hearing list');
  await pressButton(page, 'Present from here');
  await pressButton(page, 'Next stop');
  await waitForDisplayedPage(app, displayPage, 'C-41', 3);
  await pressButton(page, 'Clock');
  await pressButton(page, 'Start Respondent');
  await capture('clock-large-text');
  await pressButton(page, 'Close');
  await capture('presenting-large-text');
  await pressButton(page, 'Previous stop');
  await waitForDisplayedPage(app, displayPage, 'C-12', 4);
  await chooseViewerAction(page, 'Shown today');
  await capture('shown-today-large-text');
});

test('rehearsal', async ({app, page, capture}) => {
  await app.openSample();
  await pressButton(page, 'Hearing list');
  await page.getByRole('button', {name: /^Stop 2:/}).click();
  await chooseViewerAction(page, 'Shown today');
  await capture('shown-today-empty');
  await pressButton(page, 'Close');
  await pressButton(page, 'Present');
  await capture('connect-display');
  await pressButton(page, 'Rehearse on this tablet');
  await capture('rehearsal');
});

test('hearing list editing', async ({app, page, capture, demoBundles}) => {
  await openBundle(app, demoBundles.editable);
  await pressButton(page, 'Hearing list');
  await capture('hearing-list-empty');
  await pressButton(page, 'Hearing lists');
  await capture('hearing-list-menu');
  await page.getByRole('menuitem', {name: 'New list'}).click();
  await page
    .getByRole('textbox', {name: 'Name'})
    .fill('Cross-examination of Ms Ingrid Talvik, day two');
  await capture('hearing-list-name');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add this page');
  await page
    .getByRole('alert')
    .getByRole('button', {name: 'Add a note'})
    .click();
  await page
    .getByRole('textbox', {name: 'Note'})
    .fill('Ask who decided to keep this from the charterers.');
  await capture('hearing-list-note');
  await pressButton(page, 'Done');
  await app.setDeviceOptions({fontScale: 1.3});
  await pressButton(page, 'Actions for stop 1');
  await capture('stop-menu-large-text');
});

test('clock', async ({app, page, capture}) => {
  await app.openSample();
  await pressButton(page, 'Clock');
  await pressButton(page, 'Time log');
  await capture('time-log-empty');
  await pressButton(page, 'Done');
  await pressButton(page, 'Start Respondent');
  await app.advanceTime(3_785_000);
  await capture('clock-overtime');
  await pressButton(page, 'Start Claimant');
  await app.advanceTime(2_538_000);
  await capture('clock');
  await pressButton(page, 'Time log');
  await capture('time-log');
  await page
    .getByRole('button', {name: /^Respondent, /})
    .last()
    .click();
  await capture('time-log-entry');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Done');
  await pressButton(page, 'Allotments');
  await pressButton(page, 'Add Tribunal time');
  await capture('allotments');

  await app.setDeviceOptions({fontScale: 1.3});
  await page
    .getByRole('textbox', {name: 'Party'})
    .first()
    .fill('Halvard Marine and Skarvik Bank');
  await page.getByRole('textbox', {name: 'Minutes'}).last().fill('1.5');
  await pressButton(page, 'Save');
  await capture('allotments-invalid-large-text');
  await page.getByRole('textbox', {name: 'Minutes'}).last().fill('0');
  await pressButton(page, 'Save');
  await capture('clock-three-parties-large-text');
  await pressButton(page, 'Time log');
  await capture('time-log-large-text');
});
