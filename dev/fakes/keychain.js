import {ServiceError} from 'services/errorCodes';

export const AUTHENTICATION_SUCCESS = 'success';

/**
 * @param showPrompt `promptTitle` → AUTHENTICATION_SUCCESS or an `ErrorCode`. It is called when no
 *   result is queued.
 */
export function createFakeKeychain({
  storage,
  showPrompt = () => AUTHENTICATION_SUCCESS,
}) {
  const queuedResults = [];
  const promptTitles = [];
  let biometryType = 'face';

  const getPlainKey = name => `keychain:plain:${name}`;
  const getProtectedKey = name => `keychain:protected:${name}`;

  async function authenticate(promptTitle) {
    promptTitles.push(promptTitle);
    const result = queuedResults.shift() ?? (await showPrompt(promptTitle));
    if (result !== AUTHENTICATION_SUCCESS) {
      throw new ServiceError(result, `authentication failed: ${result}`);
    }
  }

  return {
    getSecret: async name => storage.getItem(getPlainKey(name)),
    async setSecret(name, value) {
      storage.setItem(getPlainKey(name), value);
    },
    async removeSecret(name) {
      storage.removeItem(getPlainKey(name));
      storage.removeItem(getProtectedKey(name));
    },
    getBiometryType: async () => biometryType,
    // Android prompts for a write as well as for a read.
    async setProtectedSecret(name, value, promptTitle) {
      await authenticate(promptTitle);
      storage.setItem(getProtectedKey(name), value);
    },
    async getProtectedSecret(name, promptTitle) {
      const value = storage.getItem(getProtectedKey(name));
      if (value !== null) {
        await authenticate(promptTitle);
      }
      return value;
    },

    /** The title of every prompt so far. */
    promptTitles,
    /** Each result answers one prompt: 'success' or an `ErrorCode`. */
    queueAuthenticationResults(...results) {
      queuedResults.push(...results);
    },
    setBiometryType(type) {
      biometryType = type;
    },
  };
}
