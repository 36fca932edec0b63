import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {Encrypter, generateIdentity, identityToRecipient} from 'age-encryption';
import {createTestServices} from '../../../../dev/testing/createTestServices';
import {PASSPHRASE, writeTestFile} from '../../../../dev/testing/testBundles';
import {decryptBundle} from './decryptBundle';

const CHUNK_LENGTH = 64 * 1024;
const ENCRYPTED_CHUNK_LENGTH = CHUNK_LENGTH + 16;
const BLOCK_LENGTH = 32 * CHUNK_LENGTH;

const services = createTestServices();
const outputPath = `${services.fileSystem.cacheDirectory}/plaintext`;

async function encryptBytes(plaintext) {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(PASSPHRASE);
  encrypter.setScryptWorkFactor(2);
  return Buffer.from(await encrypter.encrypt(plaintext));
}

async function decryptBytes(ciphertext, requestPassphrase = () => PASSPHRASE) {
  const inputPath = writeTestFile(ciphertext);
  await decryptBundle({services, requestPassphrase}, inputPath, outputPath);
  return readFileSync(outputPath);
}

function replaceText(bytes, pattern, replacement) {
  const text = bytes.toString('latin1').replace(pattern, replacement);
  return Buffer.from(text, 'latin1');
}

test.each([
  0,
  1,
  CHUNK_LENGTH,
  CHUNK_LENGTH + 1,
  BLOCK_LENGTH,
  BLOCK_LENGTH + 1,
])('decrypts %i bytes', async length => {
  const plaintext = randomBytes(length);

  const result = await decryptBytes(await encryptBytes(plaintext));

  expect(result.equals(plaintext)).toBe(true);
});

test('asks again after a wrong passphrase', async () => {
  const requestPassphrase = jest.fn(({isRetry}) =>
    isRetry ? PASSPHRASE : 'wrong',
  );

  await decryptBytes(await encryptBytes('text'), requestPassphrase);

  expect(requestPassphrase.mock.calls).toEqual([
    [{isRetry: false}],
    [{isRetry: true}],
  ]);
});

test('detects truncation at a chunk boundary', async () => {
  const ciphertext = await encryptBytes(randomBytes(2 * CHUNK_LENGTH));

  await expect(
    decryptBytes(ciphertext.subarray(0, -ENCRYPTED_CHUNK_LENGTH)),
  ).rejects.toMatchObject({code: 'DAMAGED_ENCRYPTION'});
});

test('detects data after the last chunk', async () => {
  const ciphertext = await encryptBytes(randomBytes(CHUNK_LENGTH));

  await expect(
    decryptBytes(Buffer.concat([ciphertext, Buffer.alloc(20)])),
  ).rejects.toMatchObject({code: 'DAMAGED_ENCRYPTION'});
});

test('detects an altered header MAC', async () => {
  const ciphertext = await encryptBytes('text');

  await expect(
    decryptBytes(replaceText(ciphertext, /--- .{8}/, '--- AAAAAAAA')),
  ).rejects.toMatchObject({code: 'DAMAGED_ENCRYPTION'});
});

test('writes nothing of a chunk that fails authentication', async () => {
  const ciphertext = await encryptBytes(randomBytes(BLOCK_LENGTH + 100));
  ciphertext[ciphertext.length - 50] ^= 1;

  await expect(decryptBytes(ciphertext)).rejects.toThrow();
  expect(readFileSync(outputPath).length).toBe(BLOCK_LENGTH);
});

test('refuses a work factor that would exhaust memory', async () => {
  const ciphertext = replaceText(await encryptBytes('text'), ' 2\n', ' 30\n');

  await expect(decryptBytes(ciphertext)).rejects.toMatchObject({
    code: 'UNSUPPORTED_ENCRYPTION',
  });
});

test('refuses a file encrypted to a public key', async () => {
  const encrypter = new Encrypter();
  encrypter.addRecipient(await identityToRecipient(await generateIdentity()));

  await expect(
    decryptBytes(await encrypter.encrypt('text')),
  ).rejects.toMatchObject({code: 'UNSUPPORTED_ENCRYPTION'});
});
