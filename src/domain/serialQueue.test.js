import {createSerialQueue} from './serialQueue';

const waitForTimer = () => new Promise(resolve => setTimeout(resolve));

test('starts an operation after the previous one has finished', async () => {
  const {runInOrder} = createSerialQueue();
  const events = [];

  runInOrder(() => waitForTimer().then(() => events.push('first')));
  await runInOrder(() => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

test('rejects only the operation that failed', async () => {
  const {runInOrder} = createSerialQueue();
  const error = new Error('operation failed');

  const results = await Promise.allSettled([
    runInOrder(() => Promise.reject(error)),
    runInOrder(() => 2),
  ]);

  expect(results).toMatchObject([{reason: error}, {value: 2}]);
});
