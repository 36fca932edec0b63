import {setTimeout} from 'node:timers/promises';
import {DAY_MS} from 'domain/licence';
import {createEmail, expectErrorCode} from './context';

const changeCode = code => String((Number(code) + 1) % 1e6).padStart(6, '0');

export function describeSignInContract(getContext) {
  describe('sign-in', () => {
    test('starts a 14-day trial at the first sign-in', async () => {
      const {user} = await getContext().signIn();

      expect(user.licenceType).toBe('trial');
      expect(user.licenceExpiresAt - user.trialStartedAt).toBe(14 * DAY_MS);
    });

    test('keeps the account and its trial at the next sign-in', async () => {
      const {signIn} = getContext();
      const {user} = await signIn();

      expect((await signIn(user.email)).user).toEqual(user);
    });

    test('ignores letter case and surrounding spaces in an address', async () => {
      const {backend, serverUrl, requestCode} = getContext();
      const email = createEmail();
      const code = await requestCode(email);

      const {user} = await backend.verifyCode(serverUrl, {
        email: ` ${email.toUpperCase()} `,
        code,
      });

      expect(user.email).toBe(email);
    });

    test('refuses a malformed address', async () => {
      const {backend, serverUrl} = getContext();

      await expectErrorCode(
        backend.requestCode(serverUrl, {email: 'advocate'}),
        'invalid_email',
      );
    });

    test('accepts the correct code after an incorrect one', async () => {
      const {backend, serverUrl, requestCode} = getContext();
      const email = createEmail();
      const code = await requestCode(email);

      await expectErrorCode(
        backend.verifyCode(serverUrl, {email, code: changeCode(code)}),
        'invalid_code',
      );
      await expect(
        backend.verifyCode(serverUrl, {email, code}),
      ).resolves.toHaveProperty('token');
    });

    test('accepts a code only once', async () => {
      const {backend, serverUrl, requestCode} = getContext();
      const email = createEmail();
      const code = await requestCode(email);
      await backend.verifyCode(serverUrl, {email, code});

      await expectErrorCode(
        backend.verifyCode(serverUrl, {email, code}),
        'invalid_code',
      );
    });

    test('requires a new code after five incorrect attempts', async () => {
      const {backend, serverUrl, requestCode, signIn} = getContext();
      const email = createEmail();
      const code = await requestCode(email);
      for (let attempt = 0; attempt < 5; attempt++) {
        await expectErrorCode(
          backend.verifyCode(serverUrl, {email, code: changeCode(code)}),
          'invalid_code',
        );
      }

      await expectErrorCode(
        backend.verifyCode(serverUrl, {email, code}),
        'too_many_attempts',
      );
      expect((await signIn(email)).user.email).toBe(email);
    });

    test('revokes only the token that signs out', async () => {
      const {backend, signIn} = getContext();
      const first = await signIn();
      const second = await signIn(first.user.email);

      await backend.signOut(first.session);

      await expectErrorCode(backend.getLicence(first.session), 'unauthorized');
      await expect(backend.getLicence(second.session)).resolves.toBeDefined();
    });

    test('fails with NETWORK while offline', async () => {
      const {backend, network, signIn} = getContext();
      const {session} = await signIn();
      network.setConnected(false);

      await expectErrorCode(backend.getLicence(session), 'NETWORK');
    });
  });
}

export function describeLicenceContract(getContext) {
  describe('licence', () => {
    const expiresAt = Date.now() + 200 * DAY_MS;
    let context;
    let session;

    const createKey = terms =>
      context.createLicenceKey({seatCount: 1, expiresAt, ...terms});
    const redeemKey = key => context.backend.redeemLicenceKey(session, {key});

    beforeEach(async () => {
      context = getContext();
      ({session} = await context.signIn());
    });

    test('reports the firm licence after its key is redeemed', async () => {
      await redeemKey(await createKey());

      expect(await context.backend.getLicence(session)).toMatchObject({
        licenceType: 'firm',
        licenceExpiresAt: expiresAt,
      });
    });

    test('ignores letter case, spaces and hyphens in a key', async () => {
      const typedKey = (await createKey()).toLowerCase().replaceAll('-', ' ');

      expect((await redeemKey(typedKey)).licenceType).toBe('firm');
    });

    test('takes one seat however often a user redeems the key', async () => {
      const key = await createKey();
      await redeemKey(key);

      expect((await redeemKey(key)).licenceType).toBe('firm');
    });

    test('refuses a key whose seats are taken', async () => {
      const key = await createKey();
      const colleague = await context.signIn();
      await context.backend.redeemLicenceKey(colleague.session, {key});

      await expectErrorCode(redeemKey(key), 'no_seats_available');
    });

    test('refuses an expired key', async () => {
      // The server creates only licences that expire in the future.
      const lifetimeMs = 2000;
      const key = await createKey({expiresAt: Date.now() + lifetimeMs});
      await setTimeout(lifetimeMs);

      await expectErrorCode(redeemKey(key), 'licence_key_expired');
    });

    test('refuses an unknown key', async () => {
      await expectErrorCode(redeemKey('AAAAA-BBBBB'), 'invalid_licence_key');
    });
  });
}
