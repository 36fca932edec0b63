import {encodeText} from 'domain/encodeText';
import {getSyncKeyName} from 'domain/secretNames';
import {SyncError, SyncErrorCode} from './errors';

/**
 * @typedef {object} PayloadCodec Converts between a record's content and its payload.
 * @property {string|null} keyId Identifies the key without revealing it.
 * @property {(record: object, content: object) => string} encode
 * @property {(record: object) => unknown} decode Throws if `record.payload` cannot be read.
 */

const KEY_LENGTH = 32;
const KEY_ID_LENGTH = 8;
const NONCE_LENGTH = 12;

const plainCodec = {
  keyId: null,
  encode: (record, content) => JSON.stringify(content),
  decode: ({payload}) => JSON.parse(payload),
};

/**
 * A payload is the base64 of a random nonce and the ChaCha20-Poly1305 ciphertext. Each record has
 * its own key, so a payload does not decrypt under another id, kind, author or matter.
 */
export function createEncryptedCodec(crypto, matterId, syncKey) {
  const deriveKey = (info, length) =>
    crypto.hkdfSha256(
      syncKey,
      encodeText(matterId),
      encodeText(`adduce/sync/v1/${info}`),
      length,
    );
  const getRecordKey = ({kind, authorId, id}) =>
    deriveKey(`${kind}/${authorId}/${id}`, KEY_LENGTH);

  return {
    keyId: crypto.encodeBase64(deriveKey('keyId', KEY_ID_LENGTH)),
    encode(record, content) {
      const nonce = crypto.randomBytes(NONCE_LENGTH);
      const plaintext = encodeText(JSON.stringify(content));
      const ciphertext = crypto.encrypt(getRecordKey(record), nonce, plaintext);
      const bytes = new Uint8Array(NONCE_LENGTH + ciphertext.length);
      bytes.set(nonce);
      bytes.set(ciphertext, NONCE_LENGTH);
      return crypto.encodeBase64(bytes);
    },
    decode(record) {
      const bytes = crypto.decodeBase64(record.payload);
      const plaintext = crypto.decrypt(
        getRecordKey(record),
        bytes.slice(0, NONCE_LENGTH),
        bytes.slice(NONCE_LENGTH),
      );
      return JSON.parse(crypto.decodeUtf8(plaintext));
    },
  };
}

/** @returns {Promise<PayloadCodec>} It rejects for an encrypted `matter` whose key is missing. */
export async function loadPayloadCodec({services, workspace}, matter) {
  if (!matter.encrypted) {
    return plainCodec;
  }
  const {crypto, keychain} = services;
  const keyName = getSyncKeyName(workspace.id, matter.id);
  const syncKey = await keychain.getSecret(keyName);
  if (!syncKey) {
    throw new SyncError(
      SyncErrorCode.KEY_MISSING,
      `keychain has no secret ${keyName}`,
    );
  }
  return createEncryptedCodec(crypto, matter.id, crypto.decodeBase64(syncKey));
}
