import {encodeText} from 'domain/encodeText';
import {ErrorCode} from 'services/errorCodes';

const decodeHex = text => Uint8Array.from(Buffer.from(text, 'hex'));
const encodeHex = bytes => Buffer.from(bytes).toString('hex');

const KEY = new Uint8Array(32).fill(1);
const NONCE = new Uint8Array(12).fill(2);

export function describeCryptoContract(createCrypto) {
  describe('crypto contract', () => {
    const crypto = createCrypto();

    test('scrypt matches RFC 7914', async () => {
      const key = await crypto.scrypt(
        encodeText('password'),
        encodeText('NaCl'),
        {N: 1024, r: 8, p: 16, keyLength: 16},
      );

      expect(encodeHex(key)).toBe('fdbabe1c9d3472007856e7190d01e9fe');
    });

    test('scrypt accepts a cost above the default memory limit', async () => {
      const key = await crypto.scrypt(KEY, NONCE, {
        N: 2 ** 15,
        r: 8,
        p: 1,
        keyLength: 32,
      });

      expect(key).toHaveLength(32);
    });

    test('hkdfSha256 matches RFC 5869 with an empty salt', () => {
      const empty = new Uint8Array(0);
      const key = crypto.hkdfSha256(
        decodeHex('0b'.repeat(22)),
        empty,
        empty,
        16,
      );

      expect(encodeHex(key)).toBe('8da4e775a563c18f715f802a063c5a31');
    });

    test('hmacSha256 matches RFC 4231', () => {
      const digest = crypto.hmacSha256(
        decodeHex('0b'.repeat(20)),
        encodeText('Hi There'),
      );

      expect(encodeHex(digest)).toBe(
        'b0344c61d8db38535ca8afceaf0bf12b881dc200c9833da726e9376c2e32cff7',
      );
    });

    test('encrypt appends the tag to the ChaCha20-Poly1305 ciphertext', () => {
      expect(encodeHex(crypto.encrypt(KEY, NONCE, encodeText('note')))).toBe(
        '8873864bf9828dfb2e353d9c9fc78ba9e079d467',
      );
    });

    test.each(['', 'note'])('decrypt reverses encrypt for %j', text => {
      const ciphertext = crypto.encrypt(KEY, NONCE, encodeText(text));

      expect(crypto.decodeUtf8(crypto.decrypt(KEY, NONCE, ciphertext))).toBe(
        text,
      );
    });

    test.each([
      ['a changed ciphertext', bytes => bytes.with(0, bytes[0] + 1)],
      ['a ciphertext shorter than its tag', bytes => bytes.subarray(0, 8)],
    ])('decrypt rejects %s with DECRYPTION_FAILED', (_, corrupt) => {
      const ciphertext = corrupt(
        crypto.encrypt(KEY, NONCE, encodeText('note')),
      );

      expect(() => crypto.decrypt(KEY, NONCE, ciphertext)).toThrow(
        expect.objectContaining({code: ErrorCode.DECRYPTION_FAILED}),
      );
    });

    test('encodeBase64 encodes only the bytes of a subarray', () => {
      expect(
        crypto.encodeBase64(Uint8Array.of(0, 251, 255, 0).subarray(1, 3)),
      ).toBe('+/8=');
    });

    test.each(['+/8=', '+/8'])('decodeBase64 decodes %s', text => {
      expect([...crypto.decodeBase64(text)]).toEqual([251, 255]);
    });

    test('randomBytes returns different bytes on each call', () => {
      expect(crypto.randomBytes(16)).not.toEqual(crypto.randomBytes(16));
    });

    test('randomUUID returns a version 4 UUID', () => {
      expect(crypto.randomUUID()).toMatch(
        /^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/,
      );
    });
  });
}
