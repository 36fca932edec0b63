import {expect} from '@playwright/test';
import {EDITABLE_MATTER} from '../../dev/sample/matters.mjs';
import {pickBundle} from './matters';

export const getLockToggle = page =>
  page.getByRole('switch', {name: `Lock ${EDITABLE_MATTER.title}`});

/** Signs in and imports the bundle at `bundlePath`, staying on Matters. */
export async function importMatter(app, bundlePath) {
  await app.signIn();
  await pickBundle(app, bundlePath);
  await app.page.getByRole('button', {name: 'Done'}).click();
}

export async function importLockedMatter(app, bundlePath) {
  await importMatter(app, bundlePath);
  await getLockToggle(app.page).click();
  await expect(getLockToggle(app.page)).toBeChecked();
}

export async function spendTimeInBackground(app, milliseconds) {
  await app.callService('appState', 'setState', 'background');
  await app.advanceTime(milliseconds);
  await app.callService('appState', 'setState', 'active');
}
