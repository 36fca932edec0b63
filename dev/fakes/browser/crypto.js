import {chacha20poly1305} from '@noble/ciphers/chacha.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {hmac} from '@noble/hashes/hmac.js';
import {scryptAsync} from '@noble/hashes/scrypt.js';
import {sha256} from '@noble/hashes/sha2.js';
import {randomBytes} from '@noble/hashes/utils.js';
import {ErrorCode, ServiceError} from 'services/errorCodes';

export function createFakeCrypto() {
  return {
    randomBytes,
    randomUUID: () => crypto.randomUUID(),
    scrypt: (passphrase, salt, {N, r, p, keyLength}) =>
      scryptAsync(passphrase, salt, {N, r, p, dkLen: keyLength}),
    hkdfSha256: (key, salt, info, length) =>
      hkdf(sha256, key, salt, info, length),
    hmacSha256: (key, data) => hmac(sha256, key, data),
    encrypt: (key, nonce, plaintext) =>
      chacha20poly1305(key, nonce).encrypt(plaintext),
    decrypt(key, nonce, ciphertext) {
      try {
        return chacha20poly1305(key, nonce).decrypt(ciphertext);
      } catch (error) {
        throw new ServiceError(
          ErrorCode.DECRYPTION_FAILED,
          error.message,
          error,
        );
      }
    },
    decodeUtf8: bytes =>
      new TextDecoder('utf-8', {ignoreBOM: true}).decode(bytes),
    encodeBase64: bytes =>
      btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join('')),
    decodeBase64: text =>
      Uint8Array.from(atob(text), character => character.charCodeAt(0)),
  };
}
