import {v5 as createUuidV5} from 'uuid';

export const CODE_LENGTH = 6;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?)(?::(\d{1,5}))?((?:\/[\w.~-]+)*)\/*$/i;
const DEFAULT_PORTS = {http: '80', https: '443'};
const MAX_PORT = 65535;

/** Returns the address in lower case, or null if `text` is not an e-mail address. */
export function parseEmail(text) {
  const email = text.trim().toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}

/** Returns the code in typed or pasted `text`, which may be a whole sentence of the mail. */
export function extractCode(text) {
  const wholeCode = text.match(new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`));
  return wholeCode?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/**
 * Gives every spelling of one server's address the same form. The scheme defaults to https.
 * @returns {{serverUrl: string}|{error: 'invalid'|'insecure'}}
 */
export function parseServerUrl(text, {allowsInsecureServer}) {
  const match = SERVER_URL_PATTERN.exec(text.trim());
  if (!match || Number(match[3]) > MAX_PORT) {
    return {error: 'invalid'};
  }
  const [, typedScheme = 'https', host, port, path] = match;
  const scheme = typedScheme.toLowerCase();
  if (scheme === 'http' && !allowsInsecureServer) {
    return {error: 'insecure'};
  }
  const portSuffix = port && port !== DEFAULT_PORTS[scheme] ? `:${port}` : '';
  return {serverUrl: `${scheme}://${host.toLowerCase()}${portSuffix}${path}`};
}

/** The id includes `serverUrl`, so another server that claims the same `userId` gets another workspace. */
export function getWorkspaceId({serverUrl, userId}) {
  return createUuidV5(`${serverUrl} ${userId}`, createUuidV5.URL);
}
