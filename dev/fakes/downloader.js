import {throwIfAborted} from 'services/abortSignal';
import {ErrorCode, ServiceError} from 'services/errorCodes';

export function createFakeDownloader({
  fileSystem,
  network,
  sendRequest = fetch,
}) {
  function throwIfOffline() {
    if (!network.getIsConnected()) {
      throw new Error('network is offline');
    }
  }

  async function fetchBody({url, headers, onProgress, signal}) {
    throwIfOffline();
    const response = await sendRequest(url, {
      headers,
      signal,
      cache: 'no-store',
    });
    const chunks = [];
    let receivedBytes = 0;
    for await (const chunk of response.body ?? []) {
      throwIfOffline();
      chunks.push(chunk);
      receivedBytes += chunk.length;
      onProgress?.(receivedBytes);
    }
    const body = new Uint8Array(await new Blob(chunks).arrayBuffer());
    return {response, body};
  }

  return {
    async downloadToFile(request) {
      const {response, body} = await fetchBody(request).catch(error => {
        throwIfAborted(request.signal);
        throw new ServiceError(
          ErrorCode.NETWORK,
          `cannot download ${request.url}: ${error.message}`,
          error,
        );
      });
      await fileSystem.writeBytes(request.path, body);
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
      };
    },
  };
}
