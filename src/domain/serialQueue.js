/** Runs asynchronous operations one at a time, in call order. A failure does not stop the next one. */
export function createSerialQueue() {
  let lastOperation = Promise.resolve();
  return {
    runInOrder(operation) {
      const result = lastOperation.then(operation);
      lastOperation = result.catch(() => {});
      return result;
    },
    waitUntilIdle: () => lastOperation,
  };
}
