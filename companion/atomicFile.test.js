import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {open} from 'node:fs/promises';
import path from 'node:path';
import {createTemporaryDirectory} from '../dev/testing/cleanup';
import {writeFileAtomically} from './atomicFile.js';

let filePath;

async function failNextFlush() {
  const file = await open(filePath);
  await file.close();
  jest
    .spyOn(Object.getPrototypeOf(file), 'datasync')
    .mockRejectedValueOnce(new Error('ENOSPC'));
}

beforeEach(() => {
  filePath = path.join(createTemporaryDirectory(), 'matter.adduce');
  writeFileSync(filePath, 'previous');
});

afterEach(() => jest.restoreAllMocks());

test('replaces the file with all chunks in order', async () => {
  await writeFileAtomically(filePath, ['one ', Buffer.from('two '), 'three']);

  expect(readFileSync(filePath, 'utf8')).toBe('one two three');
});

test('keeps only the previous file if a background flush fails', async () => {
  await failNextFlush();

  await expect(
    writeFileAtomically(filePath, ['one', 'two', 'three']),
  ).rejects.toThrow('ENOSPC');

  expect(readFileSync(filePath, 'utf8')).toBe('previous');
  expect(readdirSync(path.dirname(filePath))).toEqual(['matter.adduce']);
});
