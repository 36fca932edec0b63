import {getWorkspaceId, parseServerUrl} from 'domain/account';

// The account is a setting and only its token is in the keychain, which on iPadOS outlives the
// app: a fresh install must start signed out.
const ACCOUNT_KEY = 'account';
const PREVIOUS_ACCOUNT_KEY = 'previousAccount';
const SERVER_URL_KEY = 'serverUrl';

const getTokenName = account => `sessionToken.${getWorkspaceId(account)}`;

export async function loadSignInDefaults({settings, config}) {
  const address =
    (await settings.get(SERVER_URL_KEY)) ?? config.defaultServerUrl;
  return {
    serverUrl: parseServerUrl(address ?? '', config).serverUrl ?? null,
    previousAccount: await settings.get(PREVIOUS_ACCOUNT_KEY),
  };
}

export function saveServerUrl({settings}, serverUrl) {
  return settings.set(SERVER_URL_KEY, serverUrl);
}

/** Returns `{account, token}`, or null when signed out. An unreadable token is null, so that the matters still open. */
export async function loadAccount({settings, keychain}) {
  const account = await settings.get(ACCOUNT_KEY);
  if (!account) {
    return null;
  }
  const token = await keychain
    .getSecret(getTokenName(account))
    .catch(() => null);
  return {account, token};
}

export async function saveAccount({settings, keychain}, account, token) {
  await keychain.setSecret(getTokenName(account), token);
  await settings.set(ACCOUNT_KEY, account);
}

export async function removeAccount({settings, keychain}, account, summary) {
  await keychain.removeSecret(getTokenName(account));
  await settings.remove(ACCOUNT_KEY);
  await settings.set(PREVIOUS_ACCOUNT_KEY, summary);
}
