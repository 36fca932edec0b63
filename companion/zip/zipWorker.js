// The program of `ZipThread`'s worker. It replies to each message with one chunk.
import {on} from 'node:events';
import {parentPort} from 'node:worker_threads';
import {encodeZip} from './encodeZip.js';
import {getTransferList} from './transferList.js';

async function* receiveBatches() {
  for await (const [batch] of on(parentPort, 'message')) {
    if (batch === null) {
      return;
    }
    yield batch;
  }
}

for await (const chunk of encodeZip(receiveBatches())) {
  parentPort.postMessage(chunk, getTransferList([chunk]));
}
