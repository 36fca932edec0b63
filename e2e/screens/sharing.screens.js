import {EDITABLE_MATTER, ENCRYPTED_MATTER} from '../../dev/sample/matters.mjs';
import {pressButton} from '../support/buttons';
import {drawLine, selectTool} from '../support/markup';
import {chooseMatterAction, getMatterCard} from '../support/matters';
import {expect, test} from '../support/scenes';
import {
  downloadMatter,
  openMatter,
  publishInMemory,
  startSharing,
} from '../support/sharing';
import {openPage} from '../support/viewer';

const LONG_TITLE =
  'Consolidated Trans-Baltic Offshore Wind Transmission Holdings (No. 2) Limited and others v. The Republic of Teval and its Ministry of Energy';

const DOWNLOADS = [
  {title: 'Ostrava Lithium v. Republic of Teval', status: 'running'},
  {title: 'Brightwater Rail v. Anselm Signalling', status: 'ready'},
  {title: LONG_TITLE, status: 'stopped', failure: {code: 'NETWORK'}},
];

const waitForText = (page, text) =>
  expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();

async function showDownloads(app) {
  for (const [index, {title, ...download}] of DOWNLOADS.entries()) {
    const serverMatter = {
      id: `matter-${index}`,
      title,
      caseNumber: `PCA 2026-3${index}`,
      revision: 3,
      sizeBytes: 6.1e9,
      updatedAt: Date.UTC(2026, 0, 4),
    };
    await app.dispatch({
      type: 'download/downloadChanged',
      payload: {
        ...download,
        matterId: serverMatter.id,
        serverMatter,
        receivedBytes: 2.4e9,
      },
    });
  }
}

const publishRevision = (app, demoBundles) =>
  publishInMemory(app, demoBundles.editableRevision2, {
    ...EDITABLE_MATTER,
    revision: 2,
  });

test.use({appOptions: {batteryLevel: 0.1}});

test('download', async ({app, page, capture, demoBundles}) => {
  await app.signIn();
  await pressButton(page, 'Download');
  await waitForText(page, 'Nothing to download');
  await capture('download-empty');
  await app.setOffline(true);
  await capture('download-offline');

  await publishInMemory(app, demoBundles.editable, EDITABLE_MATTER);
  await publishInMemory(app, demoBundles.encrypted, ENCRYPTED_MATTER);
  await app.setOffline(false);
  await pressButton(page, `Download: ${EDITABLE_MATTER.title}`);
  await pressButton(page, 'Done');
  await capture('download');

  await publishRevision(app, demoBundles);
  await pressButton(page, 'Refresh');
  await showDownloads(app);
  await capture('download-states');

  await app.setOffline(true);
  await app.setDeviceOptions({fontScale: 1.3});
  await pressButton(page, `Discard: ${LONG_TITLE}`);
  await capture('download-discard');
  await pressButton(page, 'Cancel');
  await capture('download-failed-large-text');
});

test('download, refused', async ({app, page, capture}) => {
  await app.signIn();
  await page.evaluate(() => {
    const {backend} = window.preview.services;
    const {listMatters} = backend;
    backend.listMatters = () => {
      backend.listMatters = listMatters;
      return Promise.reject(new Error('injected failure of listMatters'));
    };
  });
  await pressButton(page, 'Download');
  await waitForText(page, 'The list could not be loaded');
  await capture('download-error');

  await app.callServer('revokeAllSessions');
  await pressButton(page, 'Try again');
  await waitForText(page, 'Sign in to see your firm’s matters');
  await capture('download-sign-in-needed');
});

test('sharing', async ({app, page, capture, demoBundles}) => {
  test.slow();
  await app.signIn();
  await publishInMemory(app, demoBundles.editable, EDITABLE_MATTER);
  await publishInMemory(app, demoBundles.encrypted, ENCRYPTED_MATTER);
  await downloadMatter(page, EDITABLE_MATTER);
  await downloadMatter(page, ENCRYPTED_MATTER);
  await startSharing(page, EDITABLE_MATTER);

  await openMatter(page, ENCRYPTED_MATTER);
  await openPage(page, 'C-41', 3);
  await selectTool(page, 'Pen');
  await drawLine(app);
  await publishRevision(app, demoBundles);
  await pressButton(page, 'Matters');
  await chooseMatterAction(page, ENCRYPTED_MATTER.title, 'Share with the team');
  await capture('sharing-confirmation');

  await app.callServer('setMembers', ENCRYPTED_MATTER.id, []);
  await pressButton(page, 'Start sharing');
  await expect(getMatterCard(page, ENCRYPTED_MATTER)).toContainText(
    '1 change not shared',
  );
  await showDownloads(app);
  await capture('sharing-cards');

  await pressButton(page, 'Settings');
  await capture('sharing-settings');

  await pressButton(page, 'Matters');
  await app.setOffline(true);
  await app.reload();
  await app.setDeviceOptions({fontScale: 1.3});
  await waitForText(page, '1 change waiting');
  await capture('sharing-offline-large-text');
});
