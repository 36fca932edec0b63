import {call, delay, put, select} from 'redux-saga/effects';
import {findMatter} from 'database/matterRepository';
import {
  findSyncCursor,
  listPendingRecords,
  requeueRecords,
  saveSyncPage,
} from 'database/syncRepository';
import {callBackend} from 'store/account/callBackend';
import {callRepository} from 'store/effects';
import {selectMatterId} from 'store/matter/selectors';
import {getStorageContext} from 'store/matters/saga';
import {teamChangesReceived} from './actions';
import {SyncError, SyncErrorCode} from './errors';
import {parseRecord} from './parseRecord';
import {loadPayloadCodec} from './payloadCodec';

const MAX_REQUEST_RECORDS = 200;
// A request ends with the record that passes this length. In UTF-8 it is then under the server's 4 MiB.
const MAX_REQUEST_LENGTH = 2 ** 19;
// Received records are parsed in slices, between which touches and rendering can run.
const PARSE_SLICE_LENGTH = 25;

/** Returns the queued records after `afterId` that fit in one request, and whether others may follow. */
function* readChanges({matterId, authorId, codec}, afterId) {
  const pendingRecords = yield call(
    callRepository,
    listPendingRecords,
    matterId,
    {afterId, limit: MAX_REQUEST_RECORDS},
  );
  const changes = [];
  let requestLength = 0;
  for (const {content, ...record} of pendingRecords) {
    const payload = record.deleted
      ? null
      : codec.encode({...record, authorId}, content);
    changes.push({...record, payload});
    requestLength += JSON.stringify(payload).length;
    if (requestLength > MAX_REQUEST_LENGTH) {
      return {changes, isFull: true};
    }
  }
  return {changes, isFull: changes.length === MAX_REQUEST_RECORDS};
}

/** Returns the changes that the server has settled, each with the record that superseded it, if any. */
function getAcknowledgements(changes, results, codec) {
  return changes.flatMap(({id, kind, updatedAt: sentUpdatedAt}, index) => {
    const result = results[index];
    const winner = result?.record && parseRecord(result.record, codec);
    const storedUpdatedAt = (winner ?? result)?.updatedAt;
    const isSettled = result?.status === 'accepted' || Boolean(winner);
    return isSettled && result.id === id && Number.isInteger(storedUpdatedAt)
      ? [{id, kind, sentUpdatedAt, storedUpdatedAt, winner}]
      : [];
  });
}

/** Returns the well-formed `values`, without the echoes of the `changes` that were just sent. */
function* parseRecords(values, changes, codec) {
  const changesById = new Map(changes.map(change => [change.id, change]));
  const isEcho = value =>
    Boolean(value?.payload) &&
    value.payload === changesById.get(value.id)?.payload;
  const records = [];
  for (const [index, value] of values.entries()) {
    if (index > 0 && index % PARSE_SLICE_LENGTH === 0) {
      yield delay(0);
    }
    records.push(!isEcho(value) && parseRecord(value, codec));
  }
  return records.filter(Boolean);
}

/** A tablet with an earlier, unencrypted revision must not send plaintext to a matter that is now encrypted. */
function* assertPlaintextAllowed(matterId) {
  const {matters} = yield call(callBackend, 'listMatters');
  if (matters.some(({id, encrypted}) => id === matterId && encrypted)) {
    throw new SyncError(
      SyncErrorCode.REVISION_ENCRYPTED,
      `matter ${matterId} is encrypted on the server and not on the tablet`,
    );
  }
}

function* savePage(matterId, page) {
  try {
    yield call(callRepository, saveSyncPage, matterId, page);
  } finally {
    // Cancelling the sync does not cancel the write, and a note left stale could be typed over.
    if (
      page.records.length > 0 &&
      matterId === (yield select(selectMatterId))
    ) {
      yield put(teamChangesReceived());
    }
  }
}

/**
 * Returns the revision to sync from. After a change of key it is 0, because skipped records may now
 * be readable, and the author's records are queued to replace those that the new key cannot read.
 */
function* prepareCursor({matterId, authorId, codec: {keyId}}) {
  const cursor = yield call(callRepository, findSyncCursor, matterId);
  if (cursor?.keyId === keyId) {
    return cursor.revision;
  }
  // Without a key, queueing would send in plaintext what was sent encrypted.
  if (cursor && keyId !== null) {
    yield call(callRepository, requeueRecords, matterId, {authorId, keyId});
  }
  return 0;
}

function* exchangePage({matterId, codec}, sinceRevision, changes, requestedAt) {
  if (codec.keyId === null && changes.length > 0) {
    yield call(assertPlaintextAllowed, matterId);
  }
  const response = yield call(callBackend, 'syncMatter', matterId, {
    sinceRevision,
    records: changes,
  });
  const {results, revision, hasMore} = response;
  const acknowledgements = getAcknowledgements(changes, results, codec);
  const records = [
    ...acknowledgements.flatMap(({winner}) => winner ?? []),
    ...(yield call(parseRecords, response.records, changes, codec)),
  ];
  yield call(savePage, matterId, {
    acknowledgements,
    records,
    cursor: {revision, keyId: codec.keyId},
    requestedAt,
  });
  const refusedCount = changes.length - acknowledgements.length;
  return {revision, hasMore, refusedCount};
}

/**
 * Sends the matter's queue once and receives every change since its cursor, a page at a time.
 * A refused record stays queued. Only one exchange of a matter may run at a time.
 * @returns {{revision: number, refusedCount: number}}
 */
export function* exchangeRecords(matterId) {
  const context = yield call(getStorageContext);
  const matter = yield call(callRepository, findMatter, matterId);
  const codec = yield call(loadPayloadCodec, context, matter);
  const job = {matterId, codec, authorId: context.workspace.userId};
  let revision = yield call(prepareCursor, job);
  let afterId = '';
  let refusedCount = 0;
  let isComplete = false;
  while (!isComplete) {
    const requestedAt = Date.now();
    const {changes, isFull} = yield call(readChanges, job, afterId);
    const page = yield call(exchangePage, job, revision, changes, requestedAt);
    revision = page.revision;
    refusedCount += page.refusedCount;
    afterId = changes.at(-1)?.id ?? afterId;
    isComplete = !isFull && !page.hasMore;
  }
  return {revision, refusedCount};
}
