import {availableParallelism} from 'node:os';
import Tinypool from 'tinypool';

const WORKER_IDLE_TIMEOUT_MS = 60_000;
// pdf.js waits for Node's zlib thread on every page, during which a second PDF uses the core.
const TASKS_PER_WORKER = 2;
// pdf.js allocates for every glyph, so a larger young generation saves many collections.
const YOUNG_GENERATION_MB = 192;

/** Returns the pool that runs `analyzePdf`. A rebuild starts with one thread, and more on demand. */
export function createWorkerPool({isRebuild}) {
  return new Tinypool({
    filename: new URL('./analyzePdf.js', import.meta.url).href,
    // The threads need none of the parent's Node options, such as a module loader.
    execArgv: [],
    minThreads: isRebuild ? 1 : availableParallelism(),
    maxThreads: availableParallelism(),
    concurrentTasksPerWorker: TASKS_PER_WORKER,
    resourceLimits: {maxYoungGenerationSizeMb: YOUNG_GENERATION_MB},
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });
}
