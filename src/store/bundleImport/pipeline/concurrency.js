import {throwIfAborted} from 'services/abortSignal';

/**
 * Runs each of `tasks` at once, with a copy of `job` whose `signal` the first failure aborts.
 * Rejects with that failure only when every task has settled, so none writes during the clean-up.
 * @param {((job: object) => Promise)[]} tasks
 * @returns {Promise<Array>} The result of each task.
 */
export async function runConcurrently(job, tasks) {
  throwIfAborted(job.signal);
  const controller = new AbortController();
  const abortTasks = () => controller.abort();
  const errors = [];
  job.signal?.addEventListener('abort', abortTasks);
  const results = await Promise.all(
    tasks.map(task =>
      task({...job, signal: controller.signal}).catch(error => {
        errors.push(error);
        abortTasks();
      }),
    ),
  );
  job.signal?.removeEventListener('abort', abortTasks);
  if (errors.length > 0) {
    throw errors[0];
  }
  return results;
}
