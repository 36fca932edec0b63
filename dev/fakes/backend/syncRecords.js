import {encodeText} from 'domain/encodeText';
import {ApiError} from 'http/apiError';

const MAX_REQUEST_RECORDS = 200;
const MAX_REQUEST_BYTES = 4 * 2 ** 20;
const MAX_PAYLOAD_BYTES = 256 * 2 ** 10;
const MAX_PAGE_RECORDS = 500;
const MAX_PAGE_BYTES = 2 * 2 ** 20;

const countBytes = text => encodeText(text ?? '').length;

/**
 * Returns whether `candidate` replaces `stored`, two versions of one sync record. The rules are
 * those of POST /matters/{id}/sync: a deletion is final, then the later edit, then the greater payload.
 */
function isWinningVersion(candidate, stored) {
  if (candidate.deleted !== stored.deleted) {
    return candidate.deleted;
  }
  if (candidate.updatedAt !== stored.updatedAt) {
    return candidate.updatedAt > stored.updatedAt;
  }
  return !candidate.deleted && candidate.payload > stored.payload;
}

function findRefusalCode(change, stored, user) {
  const isValid =
    /^[\w:-]{1,128}$/.test(change.id) &&
    ['markup', 'note'].includes(change.kind) &&
    change.updatedAt >= 0 &&
    (change.deleted || change.payload);
  if (!isValid) {
    return 'invalid_record';
  }
  if (!change.deleted && countBytes(change.payload) > MAX_PAYLOAD_BYTES) {
    return 'payload_too_large';
  }
  if (stored && stored.authorId !== user.id) {
    return 'not_author';
  }
  return stored && stored.kind !== change.kind ? 'invalid_record' : null;
}

/** A retry gets the same value as its first attempt, so that it cannot overwrite a later edit. */
function clampTimestamp(log, {id, updatedAt}, stored) {
  const key = `${id} ${updatedAt}`;
  const limit = Math.max(Date.now(), (stored?.updatedAt ?? 0) + 1);
  if (updatedAt > limit) {
    log.clampedTimestamps[key] ??= limit;
  }
  return log.clampedTimestamps[key] ?? updatedAt;
}

export const createLog = () => ({
  revision: 0,
  entries: [],
  clampedTimestamps: {},
});

/** `log.entries` holds the current version of each record, in the order of its last change. */
function applyChange(log, user, change) {
  const {id, kind, deleted} = change;
  const stored = log.entries.find(entry => entry.record.id === id)?.record;
  const code = findRefusalCode(change, stored, user);
  if (code) {
    return {id, status: 'refused', code};
  }
  const record = {
    id,
    kind,
    authorId: user.id,
    authorEmail: user.email,
    updatedAt: clampTimestamp(log, change, stored),
    deleted,
    payload: deleted ? null : change.payload,
  };
  if (stored && isWinningVersion(stored, record)) {
    return {id, status: 'superseded', record: stored};
  }
  if (stored && !isWinningVersion(record, stored)) {
    return {id, status: 'accepted', updatedAt: stored.updatedAt};
  }
  log.entries = log.entries.filter(entry => entry.record.id !== id);
  log.entries.push({record, revision: ++log.revision});
  return {id, status: 'accepted', updatedAt: record.updatedAt};
}

function readPage(log, sinceRevision) {
  const entries = log.entries.filter(entry => entry.revision > sinceRevision);
  const page = [];
  let byteCount = 0;
  for (const entry of entries) {
    page.push(entry);
    byteCount += countBytes(entry.record.payload);
    if (page.length === MAX_PAGE_RECORDS || byteCount > MAX_PAGE_BYTES) {
      break;
    }
  }
  const hasMore = page.length < entries.length;
  return {
    records: page.map(entry => entry.record),
    revision: hasMore ? page.at(-1).revision : log.revision,
    hasMore,
  };
}

export function syncRecords(log, user, request) {
  if (countBytes(JSON.stringify(request)) > MAX_REQUEST_BYTES) {
    throw new ApiError('request_too_large', 'body exceeds 4 MiB');
  }
  if (request.records.length > MAX_REQUEST_RECORDS) {
    throw new ApiError('invalid_request', 'records exceeds 200 items');
  }
  const results = request.records.map(change => applyChange(log, user, change));
  return {results, ...readPage(log, request.sinceRevision)};
}
