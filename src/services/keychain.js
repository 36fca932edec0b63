import * as Keychain from 'react-native-keychain';
import {ErrorCode, ServiceError} from './errorCodes';

const {ACCESS_CONTROL, ACCESSIBLE, BIOMETRY_TYPE, ERROR_CODE, STORAGE_TYPE} =
  Keychain;

// The library requires a user name with every secret.
const USER_NAME = 'adduce';

const ERROR_CODES = {
  [ERROR_CODE.AUTH_CANCELED]: ErrorCode.CANCELLED,
  [ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED]: ErrorCode.CANCELLED,
  [ERROR_CODE.BIOMETRIC_TIMEOUT]: ErrorCode.CANCELLED,
  [ERROR_CODE.AUTH_ERROR]: ErrorCode.AUTHENTICATION_REJECTED,
  [ERROR_CODE.BIOMETRIC_LOCKOUT]: ErrorCode.AUTHENTICATION_LOCKED_OUT,
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT]: ErrorCode.AUTHENTICATION_LOCKED_OUT,
  [ERROR_CODE.BIOMETRIC_NOT_ENROLLED]: ErrorCode.BIOMETRY_NOT_ENROLLED,
  [ERROR_CODE.PASSCODE_NOT_SET]: ErrorCode.BIOMETRY_NOT_ENROLLED,
  [ERROR_CODE.AUTH_INVALIDATED]: ErrorCode.SECRET_INVALIDATED,
};

// Android deletes a protected secret's Keystore key with the screen lock. The library then generates
// another key, cannot decrypt the stored value with it, and reports only an internal error.
const PROTECTED_READ_ERROR_CODES = {
  ...ERROR_CODES,
  [ERROR_CODE.INTERNAL_ERROR]: ErrorCode.SECRET_INVALIDATED,
};

const FACE_TYPES = [
  BIOMETRY_TYPE.FACE_ID,
  BIOMETRY_TYPE.FACE,
  BIOMETRY_TYPE.IRIS,
];

const getPlainOptions = name => ({
  service: `plain.${name}`,
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
});

const getProtectedOptions = (name, promptTitle) => ({
  service: `protected.${name}`,
  // BIOMETRY_ANY keeps the secret when the enrolled fingerprints change.
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM,
  authenticationPrompt: {title: promptTitle},
});

function throwKeychainError(error, errorCodes = ERROR_CODES) {
  const code = errorCodes[error.code];
  throw code ? new ServiceError(code, error.message, error) : error;
}

async function readSecret(options, errorCodes) {
  const credentials = await Keychain.getGenericPassword(options).catch(error =>
    throwKeychainError(error, errorCodes),
  );
  return credentials ? credentials.password : null;
}

async function writeSecret(value, options) {
  await Keychain.setGenericPassword(USER_NAME, value, options).catch(
    throwKeychainError,
  );
}

export function createKeychain() {
  return {
    getSecret: name => readSecret(getPlainOptions(name)),
    setSecret: (name, value) => writeSecret(value, getPlainOptions(name)),
    getProtectedSecret: (name, promptTitle) =>
      readSecret(
        getProtectedOptions(name, promptTitle),
        PROTECTED_READ_ERROR_CODES,
      ),
    // Android prompts for this write and iOS does not, so it is no proof of authentication.
    setProtectedSecret: (name, value, promptTitle) =>
      writeSecret(value, getProtectedOptions(name, promptTitle)),
    async removeSecret(name) {
      for (const {service} of [
        getPlainOptions(name),
        getProtectedOptions(name),
      ]) {
        await Keychain.resetGenericPassword({service});
      }
    },
    async getBiometryType() {
      const type = await Keychain.getSupportedBiometryType();
      if (!type) {
        return null;
      }
      return FACE_TYPES.includes(type) ? 'face' : 'fingerprint';
    },
  };
}
