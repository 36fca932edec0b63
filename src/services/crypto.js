import {ErrorCode, ServiceError} from './errorCodes';

const CIPHER = 'chacha20-poly1305';
const TAG_LENGTH = 16;
const CIPHER_OPTIONS = {authTagLength: TAG_LENGTH};
const SCRYPT_BLOCK_SIZE = 128;

function concatenateBytes(chunks) {
  const result = new Uint8Array(
    chunks.reduce((length, chunk) => length + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}

/**
 * @param cryptoModule A module with the API of `node:crypto` and a `Buffer` property, such as the
 *   default export of react-native-quick-crypto.
 */
export function createCrypto(cryptoModule) {
  const toBuffer = bytes =>
    cryptoModule.Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

  return {
    randomUUID: () => cryptoModule.randomUUID(),

    randomBytes: length => new Uint8Array(cryptoModule.randomBytes(length)),

    scrypt: (passphrase, salt, {N, r, p, keyLength}) =>
      new Promise((resolve, reject) => {
        // The default `maxmem` is 32 MiB; this is the amount that OpenSSL needs for N, r and p.
        const maxmem = SCRYPT_BLOCK_SIZE * r * (N + p + 2);
        cryptoModule.scrypt(
          passphrase,
          salt,
          keyLength,
          {N, r, p, maxmem},
          (error, key) =>
            error ? reject(error) : resolve(new Uint8Array(key)),
        );
      }),

    hkdfSha256: (key, salt, info, length) =>
      new Uint8Array(cryptoModule.hkdfSync('sha256', key, salt, info, length)),

    hmacSha256: (key, data) =>
      new Uint8Array(
        cryptoModule.createHmac('sha256', key).update(data).digest(),
      ),

    encrypt(key, nonce, plaintext) {
      const cipher = cryptoModule.createCipheriv(
        CIPHER,
        key,
        nonce,
        CIPHER_OPTIONS,
      );
      return concatenateBytes([
        cipher.update(plaintext),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },

    decrypt(key, nonce, ciphertext) {
      try {
        const decipher = cryptoModule.createDecipheriv(
          CIPHER,
          key,
          nonce,
          CIPHER_OPTIONS,
        );
        if (ciphertext.length < TAG_LENGTH) {
          throw new RangeError(`ciphertext has ${ciphertext.length} bytes`);
        }
        decipher.setAuthTag(ciphertext.subarray(-TAG_LENGTH));
        return concatenateBytes([
          decipher.update(ciphertext.subarray(0, -TAG_LENGTH)),
          decipher.final(),
        ]);
      } catch (error) {
        throw new ServiceError(
          ErrorCode.DECRYPTION_FAILED,
          'ciphertext failed authentication',
          error,
        );
      }
    },

    decodeUtf8: bytes => toBuffer(bytes).toString('utf8'),

    encodeBase64: bytes => toBuffer(bytes).toString('base64'),

    decodeBase64: text =>
      new Uint8Array(cryptoModule.Buffer.from(text, 'base64')),
  };
}
