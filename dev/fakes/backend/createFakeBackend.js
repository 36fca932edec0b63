import {ApiError, ApiErrorCode} from 'http/apiError';

const REQUEST_METHODS = [
  'requestCode',
  'verifyCode',
  'signOut',
  'getLicence',
  'redeemLicenceKey',
  'listMatters',
  'syncMatter',
];

const createOfflineError = () =>
  new ApiError(ApiErrorCode.NETWORK, 'network is offline');

/**
 * One tablet's connection to `server`, which is an in-memory server or the real `backend` adapter.
 * It fails as the adapter does while the fake `network` is offline.
 */
export function createFakeBackend({server, network}) {
  const requests = [];

  function throwIfOffline() {
    if (!network.getIsConnected()) {
      throw createOfflineError();
    }
  }

  async function sendRequest(method, ...requestArguments) {
    requests.push({method, requestArguments});
    throwIfOffline();
    const response = await server[method](...requestArguments);
    throwIfOffline();
    return response;
  }

  function subscribeToMatter(session, matterId, {onRevision, onClose}) {
    let isOpen = true;
    const unsubscribeFunctions = [];
    function close() {
      isOpen = false;
      unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
    }
    function closeWithError(error) {
      if (isOpen) {
        close();
        onClose(error);
      }
    }

    if (network.getIsConnected()) {
      unsubscribeFunctions.push(
        server.subscribeToMatter(session, matterId, {
          onRevision,
          onClose: closeWithError,
        }),
        network.subscribe(
          isConnected => isConnected || closeWithError(createOfflineError()),
        ),
      );
    } else {
      Promise.resolve(createOfflineError()).then(closeWithError);
    }
    return close;
  }

  return {
    ...Object.fromEntries(
      REQUEST_METHODS.map(method => [method, sendRequest.bind(null, method)]),
    ),
    getBundleRequest: server.getBundleRequest,
    subscribeToMatter,

    server,
    /** Every request attempted so far, as `{method, requestArguments}`. */
    requests,
  };
}
