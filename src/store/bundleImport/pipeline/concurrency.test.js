import {runConcurrently} from './concurrency';

const waitForAbort = ({signal}) =>
  new Promise(resolve => signal.addEventListener('abort', resolve));

test('rejects with the first failure after the aborted tasks have settled', async () => {
  const events = [];

  await runConcurrently({}, [
    async job => {
      await waitForAbort(job);
      events.push('aborted task settled');
      throw new Error('cancelled');
    },
    async () => {
      throw new Error('disk full');
    },
  ]).catch(error => events.push(error.message));

  expect(events).toEqual(['aborted task settled', 'disk full']);
});

test("passes an abort of the job's signal to the tasks", async () => {
  const controller = new AbortController();
  const results = runConcurrently({signal: controller.signal}, [
    job => waitForAbort(job).then(() => 'aborted'),
  ]);

  controller.abort();

  expect(await results).toEqual(['aborted']);
});
