import {compareLabels, parseLabel} from './label.js';

/** Returns exhibits in natural label order, followed by the briefs in their given order. */
export function sortDocuments(documents) {
  const exhibits = documents
    .filter(document => document.label)
    .map(document => ({document, label: parseLabel(document.label)}))
    .sort((first, second) => compareLabels(first.label, second.label))
    .map(({document}) => document);
  return [...exhibits, ...documents.filter(document => !document.label)];
}

export function getManifestDocuments({exhibits, briefs}) {
  return sortDocuments([...exhibits, ...briefs]);
}

/** Returns the stored documents that came from a bundle and that `documents` does not list. */
export function findUnlistedDocuments(storedExhibits, documents) {
  const listedIds = new Set(documents.map(document => document.id));
  return storedExhibits.filter(
    stored => !stored.isAddedOnTablet && !listedIds.has(stored.id),
  );
}

function classifyChange(stored, document) {
  if (stored && stored.documentSha256 !== document.sha256) {
    return 'replaced';
  }
  if (!stored || stored.isWithdrawn) {
    return 'added';
  }
  return stored.title === document.title && stored.date === document.date
    ? null
    : 'retitled';
}

/**
 * Compares a manifest's `documents` with the matter's Exhibit rows.
 * @returns {{added: string[], replaced: string[], retitled: string[], withdrawn: string[]}} Labels,
 * and titles for briefs. `retitled` documents have the same PDF with another title or date.
 */
export function compareDocuments(storedExhibits, documents) {
  const getName = document => document.label ?? document.title;
  const storedById = new Map(storedExhibits.map(row => [row.id, row]));
  const changes = {
    added: [],
    replaced: [],
    retitled: [],
    withdrawn: findUnlistedDocuments(storedExhibits, documents)
      .filter(stored => !stored.isWithdrawn)
      .map(getName),
  };
  for (const document of documents) {
    const change = classifyChange(storedById.get(document.id), document);
    if (change) {
      changes[change].push(getName(document));
    }
  }
  return changes;
}
