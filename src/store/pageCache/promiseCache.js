/** Memoises the `capacity` most recently used results of an asynchronous call. Failures are not kept. */
export function createPromiseCache({capacity, getKey, load}) {
  // Ordered from least to most recently used.
  const entries = new Map();

  function createEntry(key, argument) {
    const entry = {value: null};
    entry.promise = load(argument).then(
      value => {
        entry.value = value;
        return value;
      },
      error => {
        entries.delete(key);
        throw error;
      },
    );
    return entry;
  }

  return {
    get(argument) {
      const key = getKey(argument);
      const entry = entries.get(key) ?? createEntry(key, argument);
      entries.delete(key);
      entries.set(key, entry);
      if (entries.size > capacity) {
        entries.delete(entries.keys().next().value);
      }
      return entry.promise;
    },
    peek: argument => entries.get(getKey(argument))?.value ?? null,
    clear: () => entries.clear(),
  };
}
