import {selectAccount, selectServerUrl} from 'store/account/selectors';
import {codeVerified} from 'store/account/slice';
import {selectLicence} from 'store/licence/selectors';
import {TEST_CODE, TEST_EMAIL} from '../fakes/backend/testCredentials';
import {createTestStore} from './createTestStore';

/** Signs `testStore` in to its in-memory server, and resolves with the account once its workspace is open. */
export async function signIn(testStore, email = TEST_EMAIL) {
  const {services, store, select, waitForState} = testStore;
  const serverUrl = select(selectServerUrl);
  await services.backend.requestCode(serverUrl, {email});
  const response = await services.backend.verifyCode(serverUrl, {
    email,
    code: TEST_CODE,
  });
  store.dispatch(codeVerified({serverUrl, ...response}));
  await waitForState(
    state =>
      state.account.session?.token === response.token &&
      state.workspace.userId === response.user.id &&
      selectLicence(state),
  );
  return select(selectAccount);
}

export async function createSignedInStore(services, email) {
  const testStore = await createTestStore(services);
  await signIn(testStore, email);
  return testStore;
}
