import {on} from 'node:events';
import {Worker} from 'node:worker_threads';
import {getTransferList} from './transferList.js';

/** Runs `encodeZip` for one archive in a worker thread, which starts loading at once. */
export class ZipThread {
  constructor() {
    // The thread needs none of the parent's Node options, such as a module loader.
    this.worker = new Worker(new URL('./zipWorker.js', import.meta.url), {
      execArgv: [],
    });
    this.messages = on(this.worker, 'message');
  }

  /** Returns the next reply, or throws the error that ended the worker. */
  async receiveChunk() {
    const {value} = await this.messages.next();
    return value[0];
  }

  /**
   * Reads one batch ahead of the worker, so that both threads work and memory stays bounded.
   * Each entry's `content` is transferred, so the caller must not use it afterwards.
   */
  async *encodeZip(batches) {
    let hasPendingChunk = false;
    for await (const batch of batches) {
      this.worker.postMessage(
        batch,
        getTransferList(batch.map(entry => entry.content)),
      );
      if (hasPendingChunk) {
        yield await this.receiveChunk();
      }
      hasPendingChunk = true;
    }
    this.worker.postMessage(null);
    if (hasPendingChunk) {
      yield await this.receiveChunk();
    }
    yield await this.receiveChunk();
  }

  destroy() {
    return this.worker.terminate();
  }
}
