export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      [...listeners].forEach(listener => listener(value));
    },
  };
}

/** A value whose subscribers are called at once and on every change. */
export function createObservable(initialValue) {
  const emitter = createEmitter();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      if (nextValue !== value) {
        value = nextValue;
        emitter.emit(value);
      }
    },
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      listener(value);
      return unsubscribe;
    },
  };
}
