import {ErrorCode} from 'services/errorCodes';

const PROMPT_TITLE = 'Unlock the matter';

/** @param createKeychain Returns `{keychain, failNextPrompt(errorCode)}`; other prompts succeed. */
export function describeKeychainContract(createKeychain) {
  describe('keychain contract', () => {
    let keychain;
    let failNextPrompt;

    beforeEach(async () => {
      ({keychain, failNextPrompt} = await createKeychain());
    });

    test('returns null for a missing secret of either kind', async () => {
      expect(await keychain.getSecret('token')).toBeNull();
      expect(
        await keychain.getProtectedSecret('lock', PROMPT_TITLE),
      ).toBeNull();
    });

    test('returns the latest value of each secret', async () => {
      await keychain.setSecret('token', 'old');
      await keychain.setSecret('token', 'new');
      await keychain.setSecret('other', 'unrelated');

      expect(await keychain.getSecret('token')).toBe('new');
    });

    test('returns a protected secret after authentication', async () => {
      await keychain.setProtectedSecret('lock', 'value', PROMPT_TITLE);

      expect(await keychain.getProtectedSecret('lock', PROMPT_TITLE)).toBe(
        'value',
      );
    });

    test('removes a secret of either kind', async () => {
      await keychain.setSecret('token', 'value');
      await keychain.setProtectedSecret('lock', 'value', PROMPT_TITLE);
      await keychain.removeSecret('token');
      await keychain.removeSecret('lock');

      expect(await keychain.getSecret('token')).toBeNull();
      expect(
        await keychain.getProtectedSecret('lock', PROMPT_TITLE),
      ).toBeNull();
    });

    test.each([
      ErrorCode.AUTHENTICATION_LOCKED_OUT,
      ErrorCode.AUTHENTICATION_REJECTED,
      ErrorCode.BIOMETRY_NOT_ENROLLED,
      ErrorCode.CANCELLED,
      ErrorCode.SECRET_INVALIDATED,
    ])('rejects a failed prompt with %s', async code => {
      await keychain.setProtectedSecret('lock', 'value', PROMPT_TITLE);
      failNextPrompt(code);

      await expect(
        keychain.getProtectedSecret('lock', PROMPT_TITLE),
      ).rejects.toMatchObject({code});
    });
  });
}
