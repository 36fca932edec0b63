import {EventEmitter, once} from 'node:events';
import {DAY_MS} from 'domain/licence';
import {registerCleanup} from '../../cleanup';
import {expectErrorCode} from './context';

const NOTE = {
  id: 'note-1',
  kind: 'note',
  updatedAt: 2000,
  deleted: false,
  payload: 'b',
};

export function describeSyncContract(getContext) {
  let context;
  let author;
  let colleague;
  let matterId;

  const syncRecords = ({session}, records, sinceRevision = 0) =>
    context.backend.syncMatter(session, matterId, {sinceRevision, records});

  async function sendNote(changes, member = author) {
    const {results} = await syncRecords(member, [{...NOTE, ...changes}]);
    return results[0];
  }

  function subscribeToEvents({session}) {
    const events = new EventEmitter();
    registerCleanup(
      context.backend.subscribeToMatter(session, matterId, {
        onRevision: revision => events.emit('revision', revision),
        onClose: error => events.emit('close', error.code),
      }),
    );
    return events;
  }

  describe('sync', () => {
    beforeEach(async () => {
      context = getContext();
      author = await context.signIn();
      colleague = await context.signIn();
      matterId = (await context.publishMatter([author, colleague])).matter.id;
    });

    test('gives a colleague the record with its author', async () => {
      await sendNote();

      expect(await syncRecords(colleague, [])).toEqual({
        results: [],
        records: [
          {...NOTE, authorId: author.user.id, authorEmail: author.user.email},
        ],
        revision: 1,
        hasMore: false,
      });
    });

    test('sends only the changes after sinceRevision', async () => {
      await sendNote();
      await sendNote({id: 'note-2'});

      const {records} = await syncRecords(colleague, [], 1);

      expect(records.map(({id}) => id)).toEqual(['note-2']);
    });

    test('changes nothing when a request is repeated', async () => {
      const response = await syncRecords(author, [NOTE]);

      expect(await syncRecords(author, [NOTE])).toEqual(response);
    });

    test.each([
      ['a later edit', {updatedAt: 2001, payload: 'a'}, 'accepted'],
      ['an earlier edit', {updatedAt: 1999, payload: 'c'}, 'superseded'],
      ['a tie with a greater payload', {payload: 'c'}, 'accepted'],
      ['a tie with a lesser payload', {payload: 'a'}, 'superseded'],
      ['an earlier deletion', {updatedAt: 1, deleted: true}, 'accepted'],
    ])('applies last write wins to %s', async (_, changes, status) => {
      await sendNote();

      expect((await sendNote(changes)).status).toBe(status);
    });

    test('never revives a deleted record', async () => {
      await sendNote({deleted: true});

      expect(await sendNote({updatedAt: 3000})).toMatchObject({
        status: 'superseded',
        record: {deleted: true, payload: null},
      });
    });

    test('clamps a future timestamp, to the same value on a retry', async () => {
      const updatedAt = Date.now() + DAY_MS;

      const result = await sendNote({updatedAt});

      expect(result.updatedAt).toBeLessThanOrEqual(Date.now());
      expect(await sendNote({updatedAt})).toEqual(result);
    });

    test('lets only the author change a record', async () => {
      await sendNote();

      expect(await sendNote({updatedAt: 3000}, colleague)).toMatchObject({
        status: 'refused',
        code: 'not_author',
      });
    });

    test.each([
      ['a malformed id', {id: 'note 1'}, 'invalid_record'],
      ['an unknown kind', {kind: 'stop'}, 'invalid_record'],
      ['an empty payload', {payload: ''}, 'invalid_record'],
      [
        'a payload over 256 KiB',
        {payload: 'é'.repeat(2 ** 17 + 1)},
        'payload_too_large',
      ],
    ])('refuses only the record with %s', async (_, changes, code) => {
      const {results} = await syncRecords(author, [
        {...NOTE, ...changes},
        {...NOTE, id: 'note-2'},
      ]);

      expect(results).toMatchObject([
        {status: 'refused', code},
        {status: 'accepted'},
      ]);
    });

    test('refuses more than 200 records in a request', async () => {
      await expectErrorCode(
        syncRecords(author, Array(201).fill(NOTE)),
        'invalid_request',
      );
    });

    test('sends changes in pages of 500', async () => {
      const notes = Array.from({length: 600}, (_, index) => ({
        ...NOTE,
        id: `note-${index}`,
      }));
      for (let index = 0; index < notes.length; index += 200) {
        await syncRecords(author, notes.slice(index, index + 200));
      }

      const firstPage = await syncRecords(colleague, []);
      const lastPage = await syncRecords(colleague, [], firstPage.revision);

      expect([firstPage.records.length, firstPage.hasMore]).toEqual([
        500,
        true,
      ]);
      expect([lastPage.records.length, lastPage.hasMore]).toEqual([100, false]);
    });

    test('refuses a user who is not a member', async () => {
      await expectErrorCode(
        syncRecords(await context.signIn(), []),
        'matter_not_found',
      );
    });

    test('announces the revision at once and after a change', async () => {
      const events = subscribeToEvents(colleague);
      expect(await once(events, 'revision')).toEqual([0]);

      const [announcement] = await Promise.all([
        once(events, 'revision'),
        sendNote(),
      ]);

      expect(announcement).toEqual([1]);
    });

    test.each([
      ['unauthorized', () => context.backend.signOut(colleague.session)],
      [
        'matter_not_found',
        () =>
          context.removeAllMembers(matterId, [
            author.user.email,
            colleague.user.email,
          ]),
      ],
      ['NETWORK', () => context.network.setConnected(false)],
    ])('closes the subscription with %s', async (code, endAccess) => {
      const events = subscribeToEvents(colleague);
      await once(events, 'revision');

      const [closure] = await Promise.all([once(events, 'close'), endAccess()]);

      expect(closure).toEqual([code]);
    });
  });
}
