import {selectLicence} from 'store/licence/selectors';

export const selectServerUrl = state => state.account.serverUrl;
export const selectAccount = state => state.account.account;
export const selectPreviousAccount = state => state.account.previousAccount;
export const selectAccountDialog = state => state.account.openDialog;

/** The first argument of every authenticated `backend` function, or null without a valid token. */
export const selectSession = state => state.account.session;

/** The server rejected the token. The workspace stays open; only the server needs a new sign-in. */
export const selectNeedsSignIn = state =>
  selectAccount(state) !== null && selectSession(state) === null;

/** False once the licence is known to have ended. */
export const selectIsLicensed = state => selectLicence(state)?.type !== 'none';
