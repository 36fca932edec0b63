import {ErrorCode} from 'services/errorCodes';

const KEY_BYTE_COUNT = 32;
const MAX_REJECTED_PROMPTS = 3;

export function createMatterKey({keychain, crypto}, name, promptTitle) {
  const key = crypto.encodeBase64(crypto.randomBytes(KEY_BYTE_COUNT));
  return keychain.setProtectedSecret(name, key, promptTitle);
}

async function readMatterKey({keychain}, name, promptTitle) {
  try {
    return await keychain.getProtectedSecret(name, promptTitle);
  } catch (error) {
    if (error.code === ErrorCode.SECRET_INVALIDATED) {
      return null;
    }
    throw error;
  }
}

/**
 * The system can discard a key when the enrolled fingerprints or the passcode change. It is then
 * replaced and read back, because on iPadOS only a read authenticates the user.
 */
async function unwrapMatterKeyOnce(services, name, promptTitle) {
  if ((await readMatterKey(services, name, promptTitle)) !== null) {
    return;
  }
  await services.keychain.removeSecret(name);
  await createMatterKey(services, name, promptTitle);
  if ((await readMatterKey(services, name, promptTitle)) === null) {
    throw new Error(`keychain did not keep secret ${name}`);
  }
}

/** Resolves only after the user has authenticated. Otherwise it rejects with the last prompt's error. */
export async function unwrapMatterKey(services, name, promptTitle) {
  for (let promptCount = 1; ; promptCount++) {
    try {
      return await unwrapMatterKeyOnce(services, name, promptTitle);
    } catch (error) {
      const isRejected = error.code === ErrorCode.AUTHENTICATION_REJECTED;
      if (!isRejected || promptCount === MAX_REJECTED_PROMPTS) {
        throw error;
      }
    }
  }
}
