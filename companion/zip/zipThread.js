import {on} from 'node:events';
import {Readable} from 'node:stream';
import {Worker} from 'node:worker_threads';
import {getTransferList} from './transferList.js';

const MAX_PENDING_BATCH_COUNT = 4;
const LARGE_BATCH_BYTES = 16e6;

function isLargeBatch(batch) {
  const byteCount = batch.reduce((sum, {content}) => sum + content.length, 0);
  return byteCount > LARGE_BATCH_BYTES;
}

/** Splits `batches` after each large one into groups, which must be read in turn. */
function* splitAfterLargeBatches(batches) {
  let isDone = false;
  async function* generateGroup() {
    let isLarge = false;
    while (!isLarge) {
      const {done, value: batch} = await batches.next();
      if (done) {
        isDone = true;
        return;
      }
      // A transferred buffer has no length, so this precedes the `yield`.
      isLarge = isLargeBatch(batch);
      yield batch;
    }
  }
  while (!isDone) {
    yield generateGroup();
  }
}

/** Runs `encodeZip` for one archive in a worker thread, which starts loading at once. */
export class ZipThread {
  constructor() {
    // The thread needs none of the parent's Node options, such as a module loader.
    this.worker = new Worker(new URL('./zipWorker.js', import.meta.url), {
      execArgv: [],
    });
    this.replies = on(this.worker, 'message');
  }

  /** Returns the worker's reply to `message`, or throws the error that ended the worker. */
  async requestChunk(message, transferList) {
    this.worker.postMessage(message, transferList);
    const {value} = await this.replies.next();
    return value[0];
  }

  /**
   * Reads a few batches ahead of the worker, so that both threads work, but none ahead of a large
   * one, so that only one large PDF is in memory.
   * Each entry's `content` is transferred, so the caller must not use it afterwards.
   */
  async *encodeZip(batches) {
    for (const group of splitAfterLargeBatches(batches)) {
      yield* Readable.from(group, {highWaterMark: 1}).map(
        batch =>
          this.requestChunk(
            batch,
            getTransferList(batch.map(entry => entry.content)),
          ),
        {concurrency: MAX_PENDING_BATCH_COUNT},
      );
    }
    yield await this.requestChunk(null);
  }

  destroy() {
    return this.worker.terminate();
  }
}
