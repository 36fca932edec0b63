import {getNoteId} from 'domain/markup/content';
import {getSyncKeyName} from 'domain/secretNames';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {
  AMARA,
  createSyncTablet,
  createTeamServer,
  publishTestMatter,
  TOM,
} from '../../../dev/testing/syncTablet';
import {
  getTestExhibitId,
  MATTER_ID,
  writeTestBundle,
} from '../../../dev/testing/testBundles';
import {SyncErrorCode} from './errors';
import {createEncryptedCodec} from './payloadCodec';

describe('an encrypted payload', () => {
  const {crypto} = createTestServices();
  const syncKey = crypto.randomBytes(32);
  const codec = createEncryptedCodec(crypto, 'matter', syncKey);
  const record = {id: 'id', kind: 'note', authorId: 'author'};
  const content = {body: 'Écluse ⚓'};
  const payload = codec.encode(record, content);

  test('decrypts for its own record', () => {
    expect(codec.decode({...record, payload})).toEqual(content);
  });

  test('differs each time for the same content', () => {
    expect(codec.encode(record, content)).not.toBe(payload);
  });

  test.each(['id', 'kind', 'authorId'])('is bound to its %s', field => {
    expect(() => codec.decode({...record, [field]: 'other', payload})).toThrow(
      'failed authentication',
    );
  });

  test('is bound to its matter', () => {
    const otherCodec = createEncryptedCodec(crypto, 'other', syncKey);

    expect(() => otherCodec.decode({...record, payload})).toThrow(
      'failed authentication',
    );
  });
});

describe('an encrypted matter', () => {
  let encryptedPath;
  let server;
  let amara;

  const listSyncRequests = tablet =>
    tablet.services.backend.requests.filter(
      ({method}) => method === 'syncMatter',
    );
  const removeKey = ({services, workspace}) =>
    services.keychain.removeSecret(getSyncKeyName(workspace.id, MATTER_ID));

  beforeEach(async () => {
    encryptedPath ??= await writeTestBundle({isEncrypted: true, revision: 2});
    server = await createTeamServer({encrypted: true, revision: 2});
    amara = await createSyncTablet(server, AMARA, encryptedPath);
    await amara.writeNote('Ask');
  });

  test('sends nothing while its key is missing', async () => {
    await removeKey(amara);

    await expect(amara.sync()).rejects.toMatchObject({
      code: SyncErrorCode.KEY_MISSING,
    });
    expect(listSyncRequests(amara)).toEqual([]);
  });

  test('syncs again once the same bundle has restored its key', async () => {
    await removeKey(amara);

    await amara.importFile(encryptedPath);
    await amara.sync();

    expect(await amara.countPending()).toBe(0);
  });

  test('skips a plaintext record', async () => {
    const exhibitId = getTestExhibitId('C-2');
    await server.syncMatter(amara.session, MATTER_ID, {
      sinceRevision: 0,
      records: [
        {
          id: getNoteId(exhibitId, amara.userId),
          kind: 'note',
          updatedAt: 1,
          deleted: false,
          payload: JSON.stringify({exhibitId, body: 'Plaintext'}),
        },
      ],
    });

    await amara.sync();

    expect(await amara.readNotes()).toMatchObject([{body: 'Ask'}]);
  });

  test('gets no plaintext from a tablet with an earlier, unencrypted revision', async () => {
    const tom = await createSyncTablet(server, TOM, await writeTestBundle());
    await tom.writeNote('Privileged');

    await expect(tom.sync()).rejects.toMatchObject({
      code: SyncErrorCode.REVISION_ENCRYPTED,
    });
    expect(listSyncRequests(tom)).toEqual([]);
  });

  test('delivers the records that a tablet skipped before it had the key', async () => {
    const tom = await createSyncTablet(server, TOM, await writeTestBundle());
    await amara.sync();
    await tom.sync();

    await tom.importFile(encryptedPath);
    await tom.sync();

    expect(await tom.readNotes()).toMatchObject([{body: 'Ask'}]);
  });
});

describe('a shared matter that becomes encrypted', () => {
  let encryptedPath;
  let server;
  let amara;

  beforeEach(async () => {
    encryptedPath ??= await writeTestBundle({isEncrypted: true, revision: 2});
    server = await createTeamServer();
    amara = await createSyncTablet(server, AMARA, await writeTestBundle());
    await amara.writeNote('Privileged');
    await amara.writeMarkup();
    await amara.sync();
    await publishTestMatter(server, 'bundle', {encrypted: true, revision: 2});
    await amara.importFile(encryptedPath);
    await amara.sync();
  });

  test('delivers the earlier work to a tablet that has only the encrypted revision', async () => {
    const tom = await createSyncTablet(server, TOM, encryptedPath);

    await tom.sync();

    expect(await tom.readNotes()).toMatchObject([{body: 'Privileged'}]);
    expect(await tom.readMarkups()).toHaveLength(1);
  });

  test('replaces the plaintext on the server', async () => {
    const {records} = await server.syncMatter(amara.session, MATTER_ID, {
      sinceRevision: 0,
      records: [],
    });

    expect(records).toHaveLength(2);
    expect(JSON.stringify(records)).not.toMatch(/Privileged|exhibitId/);
  });
});
