import {listMarkups} from 'database/markupRepository';
import {getExhibitId} from 'domain/label';
import {getNoteId, MAX_STROKE_POINT_COUNT} from 'domain/markup/content';
import {ErrorCode} from 'services/errorCodes';
import {
  AMARA,
  createMarkupContent,
  createSyncTablet,
  createTeamServer,
  TOM,
} from '../../../dev/testing/syncTablet';
import {
  getTestExhibitId,
  MATTER_ID,
  writeTestBundle,
} from '../../../dev/testing/testBundles';
import {teamChangesReceived} from './actions';

const HOUR_MS = 3600000;
const EXHIBIT_ID = getTestExhibitId('C-1');

let bundlePath;
let server;
let amara;
let tom;

const createTablet = email => createSyncTablet(server, email, bundlePath);
const readBodies = async tablet =>
  (await tablet.readNotes()).map(note => note.body);

/** Stores a record of Tom's on the server, as a faulty client could. */
function sendRawRecord({content, ...record}) {
  return server.syncMatter(tom.session, MATTER_ID, {
    sinceRevision: 0,
    records: [
      {
        id: crypto.randomUUID(),
        kind: 'markup',
        updatedAt: Date.now(),
        deleted: false,
        payload: JSON.stringify(content),
        ...record,
      },
    ],
  });
}

beforeEach(async () => {
  bundlePath ??= await writeTestBundle();
  server = await createTeamServer();
  amara = await createTablet(AMARA);
  tom = await createTablet(TOM);
});

test('delivers a marking and a note with their author', async () => {
  await amara.writeMarkup();
  await amara.writeNote('Ask about the trials');

  await amara.sync();
  await tom.sync();

  expect(await tom.readMarkups()).toEqual(await amara.readMarkups());
  expect(await tom.readNotes()).toMatchObject([
    {authorId: amara.userId, body: 'Ask about the trials'},
  ]);
  expect(
    await tom.workspace.database.query('SELECT id, email FROM User'),
  ).toEqual([{id: amara.userId, email: AMARA}]);
});

test('delivers a deletion', async () => {
  const id = await amara.writeMarkup();
  await amara.sync();
  await tom.sync();

  await amara.writeMarkup({id, deleted: true});
  await amara.sync();
  await tom.sync();

  expect(await tom.readMarkups()).toEqual([]);
});

test('stores a record for an exhibit that the tablet lacks', async () => {
  await amara.writeMarkup({exhibitId: getTestExhibitId('C-99')});
  await amara.writeNote('Late exhibit', {label: 'C-99'});

  await amara.sync();
  await tom.sync();

  expect(await tom.readMarkups()).toHaveLength(1);
  expect(await readBodies(tom)).toEqual(['Late exhibit']);
});

test('does not list a marking under an exhibit of another matter', async () => {
  const otherMatterId = crypto.randomUUID();
  const exhibitId = getExhibitId(otherMatterId, 'C-1');
  await sendRawRecord({content: createMarkupContent({exhibitId})});

  await amara.sync();

  const {database} = amara.workspace;
  expect(await listMarkups(database, otherMatterId, exhibitId)).toEqual([]);
});

test('sends and receives more records than one request or page holds', async () => {
  for (let index = 0; index < 520; index++) {
    await amara.writeMarkup();
  }

  await amara.sync();
  await tom.sync();

  expect(await amara.countPending()).toBe(0);
  expect(await tom.readMarkups()).toHaveLength(520);
});

test('splits long strokes that together exceed the request size limit', async () => {
  const points = Array(MAX_STROKE_POINT_COUNT).fill([0.12345, 0.12345, 0.55]);
  for (let index = 0; index < 36; index++) {
    await amara.writeMarkup({kind: 'ink', path: {width: 0.01, points}});
  }

  await amara.sync();

  expect(await amara.countPending()).toBe(0);
});

test('keeps a note that is edited while its earlier text is in flight', async () => {
  await amara.writeNote('Ask');
  amara.interceptNextReply(() => amara.writeNote('Ask about the trials'));

  await amara.sync();

  expect(await readBodies(amara)).toEqual(['Ask about the trials']);
  expect(await amara.countPending()).toBe(1);
});

test('keeps a deletion that is made while the marking is in flight', async () => {
  const id = await amara.writeMarkup();
  amara.interceptNextReply(() => amara.writeMarkup({id, deleted: true}));

  await amara.sync();
  await amara.sync();
  await tom.sync();

  expect(await tom.readMarkups()).toEqual([]);
});

test('does not report the echo of a note as a change', async () => {
  await amara.writeNote('Ask');

  await amara.sync();

  expect(amara.actions).toEqual([]);
});

test('reports a page whose write had started when the sync was cancelled', async () => {
  await tom.writeNote('From Tom');
  await tom.sync();
  const {database} = amara.workspace;
  const {executeBatch} = database;
  const task = amara.startSync();
  jest.spyOn(database, 'executeBatch').mockImplementationOnce(statements => {
    queueMicrotask(() => task.cancel());
    return executeBatch(statements);
  });

  await task.toPromise();

  expect(await readBodies(amara)).toEqual(['From Tom']);
  expect(amara.actions).toEqual([teamChangesReceived()]);
});

test('adopts the clamped timestamp of a fast clock, so that a later edit elsewhere wins', async () => {
  const secondTablet = await createTablet(AMARA);
  await amara.writeNote('First', {updatedAt: Date.now() + HOUR_MS});
  await amara.sync();
  await secondTablet.sync();

  await secondTablet.writeNote('Second');
  await secondTablet.sync();
  await amara.sync();

  expect(await readBodies(amara)).toEqual(['Second']);
});

test('replaces a queued note with a later version from another tablet of the author', async () => {
  const secondTablet = await createTablet(AMARA);
  await amara.writeNote('Earlier', {updatedAt: Date.now() - HOUR_MS});
  await secondTablet.writeNote('Later');
  await secondTablet.sync();

  await amara.sync();

  expect(await readBodies(amara)).toEqual(['Later']);
  expect(await amara.countPending()).toBe(0);
});

test('keeps the queue when the server refuses the user', async () => {
  await amara.writeNote('Ask');
  await server.setMembers(MATTER_ID, [TOM]);

  await expect(amara.sync()).rejects.toMatchObject({code: 'matter_not_found'});

  expect(await amara.countPending()).toBe(1);
});

test('keeps a refused record queued and sends the others', async () => {
  const id = await amara.writeMarkup();
  await amara.writeNote('Ask');
  await sendRawRecord({id, content: createMarkupContent()});

  expect(await amara.sync()).toMatchObject({refusedCount: 1});
  expect(await amara.countPending()).toBe(1);
});

test('receives a page again after its write failed', async () => {
  await amara.writeNote('Ask');
  await amara.sync();
  tom.services.database.failNextWrite(ErrorCode.DISK_FULL);
  await expect(tom.sync()).rejects.toMatchObject({code: ErrorCode.DISK_FULL});

  await tom.sync();

  expect(await readBodies(tom)).toEqual(['Ask']);
});

test.each([
  ['a changed marking', {content: createMarkupContent({page: 2})}],
  ['a tombstone', {deleted: true}],
])(
  "%s of a colleague does not replace the user's marking",
  async (_, record) => {
    const id = await amara.writeMarkup();
    await sendRawRecord({id, ...record});

    await amara.sync();

    expect(await amara.readMarkups()).toMatchObject([
      {authorId: amara.userId, page: 1},
    ]);
  },
);

test("a colleague's note does not take the id of the user's", async () => {
  await sendRawRecord({
    id: getNoteId(EXHIBIT_ID, amara.userId),
    kind: 'note',
    content: {exhibitId: EXHIBIT_ID, body: 'Not hers'},
  });

  await amara.sync();

  expect(await amara.readNotes()).toEqual([]);
});

test.each([
  ['a payload that is not JSON', {payload: '{"exhibitId'}],
  ['a null content', {content: null}],
  ['a path without points', {content: createMarkupContent({path: {}})}],
  ['page 0', {content: createMarkupContent({page: 0})}],
  ['an invalid color', {content: createMarkupContent({colour: 'url(x)'})}],
  ['an impossible date', {content: createMarkupContent({createdAt: 9e15})}],
  ['a note without a body', {kind: 'note', content: {exhibitId: EXHIBIT_ID}}],
  ['the tombstone of a note', {kind: 'note', deleted: true}],
])('skips %s and stores the next record', async (_, record) => {
  await sendRawRecord(record);
  const id = await tom.writeMarkup();
  await tom.sync();

  await amara.sync();

  expect(await amara.readMarkups()).toMatchObject([{id}]);
  expect(await amara.readNotes()).toEqual([]);
});

test('skips items of a page that are not records', async () => {
  await tom.writeNote('Ask');
  await tom.sync();
  amara.interceptNextReply(({records}) => records.unshift(null, 7, {id: {}}));

  await amara.sync();

  expect(await readBodies(amara)).toEqual(['Ask']);
});
