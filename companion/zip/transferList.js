/**
 * Returns the ArrayBuffers of `buffers` that `postMessage` can move instead of copy. A small Buffer
 * is a slice of Node's shared pool, which cannot be transferred.
 */
export function getTransferList(buffers) {
  return buffers
    .filter(bytes => bytes.byteLength === bytes.buffer.byteLength)
    .map(bytes => bytes.buffer);
}
