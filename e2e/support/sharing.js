import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';
import {TEST_EMAIL} from '../../dev/fakes/backend/testCredentials';
import {pressButton} from './buttons';
import {chooseMatterAction, getMatterCard} from './matters';
import {getGoToField} from './viewer';

export const COLLEAGUE_EMAILS = [
  'amara.okafor@example.com',
  'tom.lindqvist@example.com',
];

/** Publishes the bundle at `path` on the Go server for both colleagues. */
export async function publishOnServer(request, server, path) {
  const response = await request.post(`${server.url}/dev/matters`, {
    data: {path, members: COLLEAGUE_EMAILS},
  });
  await expect(response).toBeOK();
}

/** Publishes the bundle at `path` on the app's in-memory server. Its bytes last until a reload. */
export async function publishInMemory(app, path, matter) {
  const bundleUrl = await app.page.evaluate(
    base64 =>
      URL.createObjectURL(
        new Blob([Uint8Array.from(atob(base64), char => char.charCodeAt(0))]),
      ),
    await readFile(path, 'base64'),
  );
  const {id, title, caseNumber, revision = 1, passphrase} = matter;
  await app.callServer('publishMatter', {
    id,
    title,
    caseNumber,
    revision,
    bundleUrl,
    encrypted: Boolean(passphrase),
    memberEmails: [TEST_EMAIL],
  });
}

/** Downloads and imports `matter`, and returns to Matters. */
export async function downloadMatter(page, {title, passphrase}) {
  await pressButton(page, 'Download');
  await pressButton(page, `Download: ${title}`);
  if (passphrase) {
    await page.getByLabel('Passphrase', {exact: true}).fill(passphrase);
    await pressButton(page, 'Unlock');
  }
  await pressButton(page, 'Done');
  await pressButton(page, 'Matters');
}

export async function startSharing(page, {title}) {
  await chooseMatterAction(page, title, 'Share with the team');
  await pressButton(page, 'Start sharing');
}

export async function openMatter(page, matter) {
  await getMatterCard(page, matter).click();
  await getGoToField(page).waitFor();
}

/** Signs in, downloads `matter`, turns its sharing on and opens it. */
export async function joinMatter(app, email, matter) {
  await app.signIn(email);
  await downloadMatter(app.page, matter);
  await startSharing(app.page, matter);
  await expect(getMatterCard(app.page, matter)).toContainText('Synced');
  await openMatter(app.page, matter);
}

export async function writeNote(page, text) {
  await pressButton(page, 'Note');
  await page.getByRole('textbox', {name: 'Your note'}).pressSequentially(text);
}
