const FIELDS = ['name', 'prefixes', 'allottedSeconds'];

const isFieldEqual = (first, second, field) =>
  String(first[field]) === String(second[field]);

/** Gives each of `parties` the id of the candidate with its name or, failing that, a prefix of its. */
function assignIds(parties, candidates, createId) {
  const names = new Set(parties.map(party => party.name));
  const assignedIds = new Set();
  return parties.map(party => {
    const available = candidates.filter(({id}) => !assignedIds.has(id));
    const match =
      available.find(({name}) => name === party.name) ??
      available.find(
        ({name, prefixes}) =>
          !names.has(name) &&
          prefixes.some(prefix => party.prefixes.includes(prefix)),
      );
    const id = match?.id ?? createId();
    assignedIds.add(id);
    return {...party, id};
  });
}

function mergeFields(stored, previous, next) {
  const merged = {...stored};
  for (const field of FIELDS) {
    if (isFieldEqual(stored, previous, field)) {
      merged[field] = next[field];
    }
  }
  return merged;
}

/**
 * Merges the parties of a new revision three ways: a field that the user edited keeps its value,
 * a party that the user added stays, and one that the user removed stays removed.
 *
 * @param {object[]} options.storedParties The parties on the tablet.
 * @param {object[]} options.previousParties The `bundleParties` of the previous merge.
 * @param {object[]} options.manifestParties
 * @returns {{parties: object[], removedIds: string[], bundleParties: object[]}} `removedIds` are the
 * unedited `parties` that the revision no longer lists.
 */
export function mergeParties({
  storedParties,
  previousParties,
  manifestParties,
  createId,
}) {
  const findById = (parties, {id}) => parties.find(party => party.id === id);
  const bundleParties = assignIds(
    manifestParties,
    [...previousParties, ...storedParties],
    createId,
  );
  const removedIds = [];
  const keptParties = storedParties.map(stored => {
    const previous = findById(previousParties, stored);
    const next = findById(bundleParties, stored);
    if (previous && next) {
      return mergeFields(stored, previous, next);
    }
    if (previous && FIELDS.every(key => isFieldEqual(stored, previous, key))) {
      removedIds.push(stored.id);
    }
    return next && stored.prefixes.length === 0
      ? {...stored, prefixes: next.prefixes}
      : stored;
  });
  const addedParties = bundleParties.filter(
    party =>
      !findById(previousParties, party) && !findById(storedParties, party),
  );
  return {
    parties: [...keptParties, ...addedParties],
    removedIds,
    bundleParties,
  };
}
