import {v5 as createUuidV5} from 'uuid';
import {parseDateReadings, selectDate} from './documentDate.js';
import {parseBriefFileName, parseExhibitFileName} from './fileName.js';
import {formatLabel, getExhibitId, parseLabel} from './label.js';

/**
 * @typedef {object} DocumentDraft A PDF that is being added on the tablet, with the form's values.
 * @property {'exhibit'|'brief'} kind
 * @property {string} labelText
 * @property {string} title
 * @property {string} dateText
 * @property {string} sha256
 */

/** Proposes the form's values for a file. A name without a label is taken for a submission. */
export function proposeDraft(fileName, prefixes) {
  const exhibit = parseExhibitFileName(fileName, prefixes);
  const {title, dateText} = exhibit.label
    ? exhibit
    : parseBriefFileName(fileName);
  return {
    kind: exhibit.label ? 'exhibit' : 'brief',
    labelText: exhibit.label ?? '',
    title: title || (exhibit.label ? `Exhibit ${exhibit.label}` : fileName),
    dateText,
  };
}

function readDate(dateText) {
  const readings = parseDateReadings(dateText);
  if (!readings) {
    return {error: 'invalid'};
  }
  const {date, isAmbiguous} = selectDate(readings);
  return isAmbiguous ? {error: 'ambiguous'} : {date};
}

/** Both ids follow from the content, so that a colleague who adds the same document gets the same. */
function readIdentity(matterId, {kind, labelText, sha256}, otherDocuments) {
  if (kind === 'brief') {
    const isDuplicate = otherDocuments.some(
      other => !other.label && other.sha256 === sha256,
    );
    return isDuplicate
      ? {errors: {kind: 'duplicate'}}
      : {id: createUuidV5(sha256, matterId), label: null};
  }
  const labelParts = parseLabel(labelText);
  if (!labelParts) {
    return {errors: {labelText: 'invalid'}};
  }
  const label = formatLabel(labelParts);
  return otherDocuments.some(other => other.label === label)
    ? {errors: {labelText: 'duplicate'}}
    : {id: getExhibitId(matterId, label), label};
}

/**
 * Validates `drafts` against each other and the matter's `storedExhibits`. The label of a withdrawn
 * exhibit is free.
 * @returns {({document: object}|{errors: Object<string, string>})[]} For each draft, a document in
 * the manifest's shape, or an error code by field.
 */
export function parseDrafts(matterId, drafts, storedExhibits) {
  const otherDocuments = storedExhibits
    .filter(row => !row.isWithdrawn)
    .map(({label, documentSha256}) => ({label, sha256: documentSha256}));
  return drafts.map(draft => {
    const {path, pageCount, sha256} = draft;
    const identity = readIdentity(matterId, draft, otherDocuments);
    const {date, error: dateError} = readDate(draft.dateText);
    const title = draft.title.trim();
    if (identity.id) {
      otherDocuments.push({label: identity.label, sha256});
    }
    const errors = {
      ...identity.errors,
      ...(title === '' && {title: 'empty'}),
      ...(dateError && {dateText: dateError}),
    };
    return Object.keys(errors).length > 0
      ? {errors}
      : {document: {...identity, title, date, path, pageCount, sha256}};
  });
}
