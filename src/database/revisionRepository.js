/**
 * Statement builders for the transaction that applies a revision. Whether a document carries work
 * is decided in SQL, so a marking saved while the import was running counts too.
 */
import {getExhibitId} from 'domain/label';
import {sortDocuments} from 'domain/revision';
import {
  buildStagedPageTextPublication,
  buildStalePageTextDeletion,
} from './pageTextRepository';
import {buildInserts, buildUpdates} from './statements';

function buildEarlierVersionInsert(exhibitId) {
  return [
    `INSERT OR IGNORE INTO EarlierVersion (exhibitId, documentSha256, matterId, pageCount, filePath)
     SELECT id, documentSha256, matterId, pageCount, filePath FROM Exhibit WHERE id = ?`,
    [exhibitId],
  ];
}

function buildUnusedVersionDeletion(matterId) {
  return [
    `DELETE FROM EarlierVersion WHERE matterId = ? AND exhibitId || documentSha256 NOT IN (
       SELECT exhibitId || documentSha256 FROM Markup WHERE matterId = ? AND NOT deleted
       UNION SELECT exhibitId || documentSha256 FROM HearingStop WHERE matterId = ?
       EXCEPT SELECT id || documentSha256 FROM Exhibit WHERE matterId = ?)`,
    Array(4).fill(matterId),
  ];
}

function buildUnusedWithdrawnExhibitDeletion(matterId) {
  return [
    `DELETE FROM Exhibit WHERE matterId = ? AND isWithdrawn AND id NOT IN (
       SELECT exhibitId FROM Markup WHERE matterId = ? AND NOT deleted
       UNION SELECT exhibitId FROM ExhibitNote WHERE matterId = ? AND body <> ''
       UNION SELECT exhibitId FROM HearingStop WHERE matterId = ?
       UNION SELECT exhibitId FROM ShownPage WHERE matterId = ?)`,
    Array(5).fill(matterId),
  ];
}

/**
 * Writes `documents` (complete or partial Exhibit rows) among the matter's `storedExhibits`,
 * renumbers `position`, and publishes the staged page text.
 */
export function buildDocumentWrites(matterId, storedExhibits, documents) {
  const storedById = new Map(storedExhibits.map(row => [row.id, row]));
  const valuesById = new Map(documents.map(values => [values.id, values]));
  // Briefs take the bundle's order, ahead of those that it does not list.
  const bundleDocuments = documents.filter(
    values => !values.isAddedOnTablet && !values.isWithdrawn,
  );
  const ids = new Set(
    [...bundleDocuments, ...storedExhibits, ...documents].map(({id}) => id),
  );
  const rows = sortDocuments(
    [...ids].map(id => ({...storedById.get(id), ...valuesById.get(id)})),
  ).map((row, position) => ({...row, position}));

  const existingRows = rows.filter(row => storedById.has(row.id));
  const replacedIds = existingRows
    .filter(row => row.documentSha256 !== storedById.get(row.id).documentSha256)
    .map(row => row.id);
  return [
    ...replacedIds.map(buildEarlierVersionInsert),
    ...existingRows.flatMap(row =>
      buildUpdates('Exhibit', storedById.get(row.id), row),
    ),
    ...buildInserts(
      'Exhibit',
      rows.filter(row => !storedById.has(row.id)),
    ),
    ...replacedIds.flatMap(id => [
      ...buildStalePageTextDeletion(id),
      ['DELETE FROM CitationLink WHERE sourceDocId = ?', [id]],
    ]),
    ...buildStagedPageTextPublication(matterId),
  ];
}

/** Deletes the withdrawn documents (`withdrawnIds`) and earlier versions that carry no work. */
export function buildUnusedDocumentDeletion(matterId, withdrawnIds) {
  return [
    buildUnusedWithdrawnExhibitDeletion(matterId),
    buildUnusedVersionDeletion(matterId),
    ...withdrawnIds.flatMap(id => [
      ...buildStalePageTextDeletion(id),
      [
        'DELETE FROM CitationLink WHERE sourceDocId = ? AND sourceDocId NOT IN (SELECT id FROM Exhibit)',
        [id],
      ],
    ]),
  ];
}

/** Replaces the links that came from a bundle with the manifest's `links`. */
export function buildBundleLinkWrites(matterId, links) {
  const labels = new Set(links.map(link => link.label));
  const idsByLabel = new Map(
    [...labels].map(label => [label, getExhibitId(matterId, label)]),
  );
  return [
    [
      `DELETE FROM CitationLink WHERE NOT isRecognisedOnTablet
       AND sourceDocId IN (SELECT id FROM Exhibit WHERE matterId = ? AND NOT isWithdrawn)`,
      [matterId],
    ],
    ...buildInserts(
      'CitationLink',
      links.map(({rects, ...link}) => ({
        ...link,
        matterId,
        rect: JSON.stringify(rects),
        exhibitId: idsByLabel.get(link.label),
      })),
    ),
  ];
}

/** Writes the result of `mergeParties`. A removed party stays if it has clock runs. */
export function buildPartyWrites(matterId, {parties, removedIds}) {
  return [
    ...parties.map(({id, name, prefixes, allottedSeconds}, position) => [
      `INSERT INTO Party (id, matterId, position, name, prefix, allottedSeconds)
       VALUES (?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET position = excluded.position, name = excluded.name,
         prefix = excluded.prefix, allottedSeconds = excluded.allottedSeconds`,
      [id, matterId, position, name, prefixes.join(' '), allottedSeconds],
    ]),
    ...removedIds.map(id => [
      'DELETE FROM Party WHERE id = ? AND id NOT IN (SELECT partyId FROM ClockRun)',
      [id],
    ]),
  ];
}

/** Inserts the matter, or updates `storedMatter` if there is one. */
export function buildMatterWrite(storedMatter, values) {
  return storedMatter
    ? buildUpdates('Matter', storedMatter, values)
    : buildInserts('Matter', [values]);
}
