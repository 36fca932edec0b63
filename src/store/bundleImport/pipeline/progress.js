import {throwIfAborted} from 'services/abortSignal';

/**
 * Starts `step` and returns `reportProgress(completed)`, which calls `job.onProgress` once for each
 * percent of `total`, and throws if `job.signal` was aborted.
 */
export function startStep({onProgress, signal}, step, total) {
  let lastPercentage = null;
  function reportProgress(completed) {
    throwIfAborted(signal);
    const percentage = total > 0 ? Math.floor((100 * completed) / total) : 0;
    if (percentage !== lastPercentage) {
      lastPercentage = percentage;
      onProgress?.({step, completed, total});
    }
  }
  reportProgress(0);
  return reportProgress;
}
