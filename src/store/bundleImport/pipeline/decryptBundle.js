/** Decrypts the age v1 format (https://c2sp.org/age) with a passphrase, a block at a time. */
import {encodeText} from 'domain/encodeText';
import {ErrorCode} from 'services/errorCodes';
import {ImportError, ImportErrorCode, throwIfDeclined} from './errors';
import {startStep} from './progress';

const VERSION_LINE = 'age-encryption.org/v1\n';
const ARMOR_LINE = '-----BEGIN AGE';
const HEADER_PATTERN =
  /^(age-encryption\.org\/v1\n-> scrypt ([A-Za-z0-9+/]{22}) ([1-9]\d?)\n([A-Za-z0-9+/]{43})\n---) ([A-Za-z0-9+/]{43})\n/;
const SCRYPT_LABEL = 'age-encryption.org/v1/scrypt';
const MAX_HEADER_LENGTH = 256;
// The value that age and the companion write. It needs 256 MiB, and each increment doubles that.
const MAX_WORK_FACTOR = 18;

const KEY_LENGTH = 32;
const NONCE_LENGTH = 12;
const PAYLOAD_SALT_LENGTH = 16;
const TAG_LENGTH = 16;
const CHUNK_LENGTH = 64 * 1024 + TAG_LENGTH;
const CHUNKS_PER_BLOCK = 32;

async function readHeaderText(fileSystem, path) {
  const bytes = await fileSystem.readBytes(path, 0, MAX_HEADER_LENGTH);
  return String.fromCharCode(...bytes);
}

export async function isEncryptedFile(fileSystem, path) {
  const text = await readHeaderText(fileSystem, path);
  return text.startsWith(VERSION_LINE) || text.startsWith(ARMOR_LINE);
}

function parseHeader(crypto, text) {
  const match = HEADER_PATTERN.exec(text);
  if (!match) {
    const isOtherKind = /^(-----|.*\n-> (?!scrypt )\S+ )/.test(text);
    throw new ImportError(
      isOtherKind
        ? ImportErrorCode.UNSUPPORTED_ENCRYPTION
        : ImportErrorCode.DAMAGED_ENCRYPTION,
    );
  }
  const [header, authenticatedText, salt, workFactor, wrappedKey, mac] = match;
  if (Number(workFactor) > MAX_WORK_FACTOR) {
    throw new ImportError(ImportErrorCode.UNSUPPORTED_ENCRYPTION, {workFactor});
  }
  return {
    length: header.length,
    authenticatedText,
    workFactor: Number(workFactor),
    // age omits the base64 padding.
    salt: crypto.decodeBase64(`${salt}==`),
    wrappedKey: crypto.decodeBase64(`${wrappedKey}=`),
    mac: `${mac}=`,
  };
}

/** Returns null if `ciphertext` fails authentication. */
function tryDecrypt(crypto, key, nonce, ciphertext) {
  try {
    return crypto.decrypt(key, nonce, ciphertext);
  } catch (error) {
    if (error.code === ErrorCode.DECRYPTION_FAILED) {
      return null;
    }
    throw error;
  }
}

async function requestFileKey({services: {crypto}, requestPassphrase}, header) {
  const salt = Uint8Array.from([...encodeText(SCRYPT_LABEL), ...header.salt]);
  const options = {
    N: 2 ** header.workFactor,
    r: 8,
    p: 1,
    keyLength: KEY_LENGTH,
  };
  const nonce = new Uint8Array(NONCE_LENGTH);
  let fileKey = null;
  for (let isRetry = false; !fileKey; isRetry = true) {
    const passphrase = await requestPassphrase({isRetry});
    throwIfDeclined(passphrase);
    const key = await crypto.scrypt(encodeText(passphrase), salt, options);
    fileKey = tryDecrypt(crypto, key, nonce, header.wrappedKey);
  }
  return fileKey;
}

function deriveKey(crypto, fileKey, salt, purpose) {
  return crypto.hkdfSha256(fileKey, salt, encodeText(purpose), KEY_LENGTH);
}

function verifyHeader(crypto, header, fileKey) {
  const key = deriveKey(crypto, fileKey, new Uint8Array(0), 'header');
  const mac = crypto.hmacSha256(key, encodeText(header.authenticatedText));
  if (crypto.encodeBase64(mac) !== header.mac) {
    throw new ImportError(ImportErrorCode.DAMAGED_ENCRYPTION);
  }
}

/** The nonce holds the chunk's index and marks the last chunk, which exposes truncation. */
function createChunkNonce(chunkIndex, isLastChunk) {
  const nonce = new Uint8Array(NONCE_LENGTH);
  new DataView(nonce.buffer).setUint32(NONCE_LENGTH - 5, chunkIndex);
  nonce[NONCE_LENGTH - 1] = Number(isLastChunk);
  return nonce;
}

/** Decrypts `block`, which starts `offset` bytes into a payload of `payloadLength` bytes. */
function decryptBlock(crypto, key, block, {offset, payloadLength}) {
  const plaintext = new Uint8Array(block.length);
  let plaintextLength = 0;
  for (let start = 0; start < block.length; start += CHUNK_LENGTH) {
    const nonce = createChunkNonce(
      (offset + start) / CHUNK_LENGTH,
      offset + start + CHUNK_LENGTH >= payloadLength,
    );
    const ciphertext = block.subarray(start, start + CHUNK_LENGTH);
    const chunk = tryDecrypt(crypto, key, nonce, ciphertext);
    if (!chunk) {
      throw new ImportError(ImportErrorCode.DAMAGED_ENCRYPTION);
    }
    plaintext.set(chunk, plaintextLength);
    plaintextLength += chunk.length;
  }
  return plaintext.subarray(0, plaintextLength);
}

/**
 * Writes the plaintext of `inputPath` to `outputPath`, each chunk only after it is authenticated.
 * `job.requestPassphrase({isRetry})` is called until it returns the right passphrase, or null.
 */
export async function decryptBundle(job, inputPath, outputPath) {
  const {crypto, fileSystem} = job.services;
  const header = parseHeader(
    crypto,
    await readHeaderText(fileSystem, inputPath),
  );
  const payloadStart = header.length + PAYLOAD_SALT_LENGTH;
  const payloadLength =
    (await fileSystem.getFileSize(inputPath)) - payloadStart;
  if (payloadLength < TAG_LENGTH) {
    throw new ImportError(ImportErrorCode.DAMAGED_ENCRYPTION);
  }

  const fileKey = await requestFileKey(job, header);
  verifyHeader(crypto, header, fileKey);
  const salt = await fileSystem.readBytes(
    inputPath,
    header.length,
    PAYLOAD_SALT_LENGTH,
  );
  const key = deriveKey(crypto, fileKey, salt, 'payload');

  const reportProgress = startStep(job, 'decrypt', payloadLength);
  const blockLength = CHUNKS_PER_BLOCK * CHUNK_LENGTH;
  await fileSystem.writeBytes(outputPath, new Uint8Array(0));
  for (let offset = 0; offset < payloadLength; offset += blockLength) {
    const block = await fileSystem.readBytes(
      inputPath,
      payloadStart + offset,
      blockLength,
    );
    await fileSystem.appendBytes(
      outputPath,
      decryptBlock(crypto, key, block, {offset, payloadLength}),
    );
    reportProgress(offset + block.length);
  }
}
