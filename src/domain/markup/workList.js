import {filterExhibits, matchesWords} from '../exhibitFilter.js';
import {groupBy} from '../groupBy.js';

const groupByExhibit = records => groupBy(records, record => record.exhibitId);

/** Merges the counts of all authors into one item for each page and version. */
function createPageItems(exhibit, markedPages) {
  const items = new Map();
  markedPages.forEach(({page, documentSha256, authorId, markupCount}) => {
    const isEarlierVersion = documentSha256 !== exhibit.documentSha256;
    const key = `${exhibit.id}:${page}:${isEarlierVersion}`;
    const previous = items.get(key) ?? {markupCount: 0, authorIds: []};
    items.set(key, {
      type: 'page',
      key,
      exhibit,
      page,
      isEarlierVersion,
      markupCount: previous.markupCount + markupCount,
      authorIds: [...new Set([...previous.authorIds, authorId])],
    });
  });
  return [...items.values()].sort((first, second) => first.page - second.page);
}

/**
 * Returns the rows of the Notes tab: each exhibit that carries work, then its notes and marked pages.
 * `query` matches an exhibit's label or title, or the text of a note.
 *
 * @param {'all'|'notes'|'markings'|'own'|'colleagues'} options.filter
 */
export function listWorkItems({
  exhibits,
  notes,
  markedPages,
  userId,
  query,
  filter,
}) {
  const matchesAuthor = ({authorId}) =>
    filter !== (authorId === userId ? 'colleagues' : 'own');
  const notesByExhibit = groupByExhibit(
    filter === 'markings' ? [] : notes.filter(matchesAuthor),
  );
  const pagesByExhibit = groupByExhibit(
    filter === 'notes' ? [] : markedPages.filter(matchesAuthor),
  );
  const candidates = exhibits.filter(
    ({id}) => notesByExhibit.has(id) || pagesByExhibit.has(id),
  );
  const matchingExhibits = new Set(filterExhibits(candidates, query));

  return candidates.flatMap(exhibit => {
    const isMatch = matchingExhibits.has(exhibit);
    const items = [
      ...(notesByExhibit.get(exhibit.id) ?? [])
        .filter(note => isMatch || matchesWords(note.body, query))
        .map(note => ({type: 'note', key: note.id, exhibit, note})),
      ...(isMatch
        ? createPageItems(exhibit, pagesByExhibit.get(exhibit.id) ?? [])
        : []),
    ];
    return items.length > 0
      ? [{type: 'exhibit', key: exhibit.id, exhibit}, ...items]
      : [];
  });
}
