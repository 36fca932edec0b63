import {getNoteId} from 'domain/markup/content';
import {buildInserts} from './statements';

const LIST_NAME = 'Hearing list';

/** Builds the inserts of the sample's markings, notes and stops, which name `exhibits` by label. */
export function buildSampleSeedInserts(
  {markups, notes, stops},
  {matterId, exhibits, authorId, createId},
) {
  const now = Date.now();
  const listId = createId();
  const recordColumns = {matterId, authorId, updatedAt: now, isPendingSync: 0};
  const findExhibit = label => exhibits.find(row => row.label === label);
  const getDocumentColumns = label => ({
    exhibitId: findExhibit(label).id,
    documentSha256: findExhibit(label).documentSha256,
  });

  const markupRows = markups.map(
    ({label, page, kind, colour, visibility, path}) => ({
      id: createId(),
      ...recordColumns,
      ...getDocumentColumns(label),
      page,
      kind,
      colour,
      visibility,
      pathJson: JSON.stringify(path),
      createdAt: now,
    }),
  );
  const noteRows = notes.map(({label, body}) => ({
    id: getNoteId(findExhibit(label).id, authorId),
    ...recordColumns,
    exhibitId: findExhibit(label).id,
    body,
  }));
  const stopRows = stops.map(({label, page, note, region}, position) => ({
    id: createId(),
    matterId,
    listId,
    position,
    ...getDocumentColumns(label),
    page,
    regionJson: region ? JSON.stringify(region) : null,
    note,
  }));
  return [
    ...buildInserts('Markup', markupRows),
    ...buildInserts('ExhibitNote', noteRows),
    ...buildInserts('HearingList', [
      {id: listId, matterId, position: 0, name: LIST_NAME},
    ]),
    ...buildInserts('HearingStop', stopRows),
  ];
}
