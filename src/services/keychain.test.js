import * as Keychain from 'react-native-keychain';
import {describeKeychainContract} from '../../dev/testing/contracts/keychain';
import {ErrorCode} from './errorCodes';
import {createKeychain} from './keychain';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
}));

const LIBRARY_CODES = {
  [ErrorCode.AUTHENTICATION_LOCKED_OUT]: 'E_BIOMETRIC_LOCKOUT',
  [ErrorCode.AUTHENTICATION_REJECTED]: 'E_AUTH_ERROR',
  [ErrorCode.BIOMETRY_NOT_ENROLLED]: 'E_BIOMETRIC_NOT_ENROLLED',
  [ErrorCode.CANCELLED]: 'E_AUTH_CANCELED',
  [ErrorCode.SECRET_INVALIDATED]: 'E_AUTH_INVALIDATED',
};

beforeEach(() => {
  const items = new Map();
  Keychain.getGenericPassword.mockImplementation(
    async ({service}) => items.get(service) ?? false,
  );
  Keychain.setGenericPassword.mockImplementation(
    async (username, password, {service}) =>
      items.set(service, {username, password}),
  );
  Keychain.resetGenericPassword.mockImplementation(async ({service}) =>
    items.delete(service),
  );
});

describeKeychainContract(() => ({
  keychain: createKeychain(),
  failNextPrompt: code =>
    Keychain.getGenericPassword.mockRejectedValueOnce({
      code: LIBRARY_CODES[code],
    }),
}));

test('protects a secret on this device only, for any enrolled biometric or the passcode', async () => {
  await createKeychain().setProtectedSecret('lock', 'value', 'Lock the matter');

  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessControl: 'BiometryAnyOrDevicePasscode',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM',
  });
});

test('does not return a plain secret as a protected one', async () => {
  const keychain = createKeychain();
  await keychain.setSecret('lock', 'value');

  expect(await keychain.getProtectedSecret('lock', 'Unlock')).toBeNull();
});

test('reports a protected secret that cannot be decrypted as invalidated', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce({code: 'E_INTERNAL_ERROR'});

  await expect(
    createKeychain().getProtectedSecret('lock', 'Unlock'),
  ).rejects.toMatchObject({code: ErrorCode.SECRET_INVALIDATED});
});

test.each([
  ['FaceID', 'face'],
  ['Face', 'face'],
  ['TouchID', 'fingerprint'],
  ['Fingerprint', 'fingerprint'],
  [null, null],
])('reports the biometry type %s as %s', async (libraryType, expected) => {
  Keychain.getSupportedBiometryType.mockResolvedValue(libraryType);

  expect(await createKeychain().getBiometryType()).toBe(expected);
});
