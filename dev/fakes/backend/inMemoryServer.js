import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {DAY_MS} from 'domain/licence';
import {ApiError, ApiErrorCode} from 'http/apiError';
import {createEmitter} from 'services/observable';
import {createMemoryStorage} from '../memoryStorage';
import * as accounts from './accounts';
import {
  createBundleResponse,
  createErrorResponse,
  readBundle,
} from './bundleResponse';
import {createLog, syncRecords} from './syncRecords';
import {TEST_LICENCE_KEY} from './testCredentials';

const STORAGE_KEY = 'backend:state';

function createInitialState() {
  const state = {
    codes: {},
    users: {},
    emailsByToken: {},
    sessionCount: 0,
    firmLicences: {},
    matters: {},
  };
  accounts.addFirmLicence(state, {
    key: TEST_LICENCE_KEY,
    seatCount: 10,
    expiresAt: Date.now() + 365 * DAY_MS,
  });
  return state;
}

/**
 * The server's API with the interface of the `backend` service, and no network. Several tablets
 * can share one. Its state is kept in `storage`, so it outlives a reload of the preview.
 */
export function createInMemoryServer({storage = createMemoryStorage()} = {}) {
  const state =
    JSON.parse(storage.getItem(STORAGE_KEY)) ?? createInitialState();
  const stateChanges = createEmitter();

  const getUser = session => accounts.authenticate(state, session);

  function getMatter(session, matterId) {
    const {email} = getUser(session);
    const matter = state.matters[matterId];
    if (!matter?.memberEmails.includes(email)) {
      throw new ApiError(ApiErrorCode.MATTER_NOT_FOUND, 'matter is unknown');
    }
    return matter;
  }

  /** Saves the state after `handler`, and copies its result as a JSON response would. */
  function createOperation(handler) {
    return async (...handlerArguments) => {
      try {
        const result = await handler(...handlerArguments);
        return result && JSON.parse(JSON.stringify(result));
      } finally {
        storage.setItem(STORAGE_KEY, JSON.stringify(state));
        stateChanges.emit();
      }
    };
  }

  function subscribeToMatter(session, matterId, {onRevision, onClose}) {
    let isOpen = true;
    let announcedRevision = null;
    const unsubscribe = stateChanges.subscribe(scheduleAnnouncement);

    function close() {
      isOpen = false;
      unsubscribe();
    }
    function announce() {
      let revision;
      try {
        revision = getMatter(session, matterId).log.revision;
      } catch (error) {
        close();
        onClose(error);
        return;
      }
      if (revision !== announcedRevision) {
        announcedRevision = revision;
        onRevision(revision);
      }
    }
    function scheduleAnnouncement() {
      Promise.resolve().then(() => isOpen && announce());
    }

    scheduleAnnouncement();
    return close;
  }

  /** Takes the place of `fetch` in the fake `downloader`. */
  async function fetchBundle(url, request) {
    const headers = new Headers(request.headers);
    const token = headers.get('Authorization')?.replace('Bearer ', '');
    try {
      const matter = getMatter({token}, url.split('/').at(-2));
      return createBundleResponse(matter, headers);
    } catch ({code}) {
      const status = code === ApiErrorCode.UNAUTHORIZED ? 401 : 404;
      return createErrorResponse(status, code);
    }
  }

  /** Adds a matter or replaces its bundle. `bundleUrl` is anything that `fetch` reads, such as a blob: URL. */
  async function publishMatter({bundleUrl, memberEmails, ...metadata}) {
    const bytes = await readBundle(bundleUrl);
    state.matters[metadata.id] = {
      bundleUrl,
      memberEmails,
      log: state.matters[metadata.id]?.log ?? createLog(),
      metadata: {
        encrypted: false,
        ...metadata,
        sizeBytes: bytes.length,
        sha256: bytesToHex(sha256(bytes)),
        updatedAt: Date.now(),
      },
    };
  }

  return {
    requestCode: createOperation((serverUrl, request) =>
      accounts.requestCode(state, request),
    ),
    verifyCode: createOperation((serverUrl, request) =>
      accounts.verifyCode(state, request),
    ),
    signOut: createOperation(session => {
      getUser(session);
      delete state.emailsByToken[session.token];
    }),
    getLicence: createOperation(session =>
      accounts.getLicence(state, getUser(session)),
    ),
    redeemLicenceKey: createOperation((session, request) =>
      accounts.redeemLicenceKey(state, getUser(session), request),
    ),
    listMatters: createOperation(session => {
      const {email} = getUser(session);
      const matters = Object.values(state.matters)
        .filter(matter => matter.memberEmails.includes(email))
        .map(matter => matter.metadata)
        .sort((first, second) => first.title.localeCompare(second.title));
      return {matters};
    }),
    getBundleRequest: ({serverUrl, token}, matterId) => ({
      url: `${serverUrl}/matters/${matterId}/bundle`,
      headers: {Authorization: `Bearer ${token}`},
    }),
    syncMatter: createOperation((session, matterId, request) =>
      syncRecords(getMatter(session, matterId).log, getUser(session), request),
    ),
    subscribeToMatter,

    fetchBundle,
    publishMatter: createOperation(publishMatter),
    setMembers: createOperation((matterId, memberEmails) => {
      state.matters[matterId].memberEmails = memberEmails;
    }),
    addFirmLicence: createOperation(licence =>
      accounts.addFirmLicence(state, licence),
    ),
    revokeAllSessions: createOperation(() => {
      state.emailsByToken = {};
    }),
  };
}
