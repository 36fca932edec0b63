import {getSyncKeyName} from 'domain/secretNames';
import {createTestWorkspace} from '../../../dev/testing/createTestWorkspace';

async function importFixture(name) {
  const tablet = await createTestWorkspace();
  const {matterId} = await tablet.importFile(`${__dirname}/fixtures/${name}`, {
    requestPassphrase: ({isRetry}) => (isRetry ? null : 'format one fixture'),
  });
  return {tablet, matterId};
}

test.each(['format1.adduce', 'format1-encrypted.adduce', 'format1-age.adduce'])(
  'imports and opens %s',
  async name => {
    const {tablet, matterId} = await importFixture(name);

    const exhibits = await tablet.listExhibits(matterId);
    expect(exhibits).toMatchObject([
      {label: 'C-1', title: 'Contract', date: null, pageCount: 2},
      {label: 'R-1', title: 'Letter', date: '2022-03-09', pageCount: 1},
      {kind: 'brief', title: 'Memorial', pageCount: 1},
    ]);
    const {PageText, CitationLink} = (await tablet.readState()).rows;
    expect(PageText.map(({text}) => text)).toContain('Delivery is refused.');
    expect(CitationLink).toMatchObject([
      {exhibitId: exhibits[0].id, targetPage: 2},
    ]);
    const path = `${tablet.workspace.directory}/${exhibits[0].filePath}`;
    expect(await tablet.services.pdfReader.getPageCount(path)).toBe(2);
  },
);

test("keeps an encrypted matter's sync key in the keychain and out of the database", async () => {
  const {tablet, matterId} = await importFixture('format1-encrypted.adduce');

  const syncKey = await tablet.services.keychain.getSecret(
    getSyncKeyName(tablet.workspace.id, matterId),
  );
  const {rows} = await tablet.readState();
  expect(Buffer.from(syncKey, 'base64')).toHaveLength(32);
  expect(rows.Matter).toMatchObject([{encrypted: 1}]);
  expect(JSON.stringify(rows)).not.toContain(syncKey);
});
