import {getAuthorizationHeaders, sendRequest} from './client';
import {subscribeToSocket} from './matterEvents';
import {
  licenceSchema,
  matterListSchema,
  noContentSchema,
  sessionSchema,
  syncResponseSchema,
} from './responseSchemas';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */
/** @typedef {{serverUrl: string, token: string}} Session */

const SYNC_TIMEOUT_MS = 120000;

/** The `backend` service: one function for each operation of server/openapi.yaml. Each rejects with an ApiError. */
export function createBackend({WebSocketClass = WebSocket} = {}) {
  return {
    /** @type {(serverUrl: string, data: Schemas['CodeRequest']) => Promise<void>} */
    requestCode: (serverUrl, data) =>
      sendRequest(
        {serverUrl},
        {method: 'POST', url: '/auth/code', data},
        noContentSchema,
      ),

    /** @type {(serverUrl: string, data: Schemas['VerifyRequest']) => Promise<Schemas['Session']>} */
    verifyCode: (serverUrl, data) =>
      sendRequest(
        {serverUrl},
        {method: 'POST', url: '/auth/verify', data},
        sessionSchema,
      ),

    /** @type {(session: Session) => Promise<void>} */
    signOut: session =>
      sendRequest(
        session,
        {method: 'POST', url: '/auth/sign-out'},
        noContentSchema,
      ),

    /** @type {(session: Session) => Promise<Schemas['Licence']>} */
    getLicence: session =>
      sendRequest(session, {method: 'GET', url: '/licence'}, licenceSchema),

    /** @type {(session: Session, data: Schemas['RedeemRequest']) => Promise<Schemas['Licence']>} */
    redeemLicenceKey: (session, data) =>
      sendRequest(
        session,
        {method: 'POST', url: '/licence/redeem', data},
        licenceSchema,
      ),

    /** @type {(session: Session) => Promise<Schemas['MatterList']>} */
    listMatters: session =>
      sendRequest(session, {method: 'GET', url: '/matters'}, matterListSchema),

    /**
     * Synchronous. The `downloader` service sends the request.
     * @type {(session: Session, matterId: string) => {url: string, headers: object}}
     */
    getBundleRequest: ({serverUrl, token}, matterId) => ({
      url: `${serverUrl}/matters/${matterId}/bundle`,
      headers: getAuthorizationHeaders(token),
    }),

    /** @type {(session: Session, matterId: string, data: Schemas['SyncRequest']) => Promise<Schemas['SyncResponse']>} */
    syncMatter: (session, matterId, data) =>
      sendRequest(
        session,
        {
          method: 'POST',
          url: `/matters/${matterId}/sync`,
          data,
          timeout: SYNC_TIMEOUT_MS,
        },
        syncResponseSchema,
      ),

    /**
     * Synchronous; returns the unsubscribe function. `onClose` gets an ApiError whose code is
     * UNAUTHORIZED, MATTER_NOT_FOUND or NETWORK. The caller reconnects.
     * @type {(session: Session, matterId: string, listeners: {onRevision: Function, onClose: Function}) => Function}
     */
    subscribeToMatter: ({serverUrl, token}, matterId, listeners) =>
      subscribeToSocket(
        new WebSocketClass(
          `${serverUrl.replace(/^http/, 'ws')}/matters/${matterId}/events`,
        ),
        token,
        listeners,
      ),
  };
}
