import {createAction, createSlice} from '@reduxjs/toolkit';

/** Payload: `{serverUrl}` and the response of POST /auth/verify. */
export const codeVerified = createAction('account/codeVerified');
export const signOutRequested = createAction('account/signOutRequested');
export const guestSampleRemovalRequested = createAction(
  'account/guestSampleRemovalRequested',
);
export const guestSampleRemovalEnded = createAction(
  'account/guestSampleRemovalEnded',
);

/** @typedef {{serverUrl: string, userId: string, email: string}} Account */

const slice = createSlice({
  name: 'account',
  initialState: {
    /** The address for the next sign-in, or null while none is set. */
    serverUrl: null,
    /** @type {Account|null} */
    account: null,
    /** @type {{serverUrl: string, token: string}|null} Null when signed out or rejected by the server. */
    session: null,
    /** `{email, licenceRecord}` of the account that signed out last. */
    previousAccount: null,
    /** @type {'signInAgain'|'sampleOffer'|null} */
    openDialog: null,
  },
  reducers: {
    signInDefaultsLoaded(state, {payload: {serverUrl, previousAccount}}) {
      state.serverUrl = serverUrl;
      state.previousAccount = previousAccount;
    },
    serverUrlChanged(state, {payload: serverUrl}) {
      state.serverUrl = serverUrl;
    },
    signedIn(state, {payload: {account, token}}) {
      state.account = account;
      state.session = token ? {serverUrl: account.serverUrl, token} : null;
      state.openDialog = null;
    },
    /** The payload is the session that got status 401. A late answer to an older session changes nothing. */
    sessionRejected(state, {payload: session}) {
      if (state.session?.token === session.token) {
        state.session = null;
      }
    },
    signedOut(state, {payload: previousAccount}) {
      state.account = null;
      state.session = null;
      state.previousAccount = previousAccount;
      state.openDialog = null;
    },
    accountDialogOpened(state, {payload: dialog}) {
      state.openDialog = dialog;
    },
    accountDialogClosed(state) {
      state.openDialog = null;
    },
  },
});

export const {
  signInDefaultsLoaded,
  serverUrlChanged,
  signedIn,
  sessionRejected,
  signedOut,
  accountDialogOpened,
  accountDialogClosed,
} = slice.actions;
export default slice.reducer;
