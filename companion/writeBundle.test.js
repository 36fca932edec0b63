import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {createMatterDirectory} from '../dev/testing/matterDirectory';
import {getExhibitId} from '../src/domain/label.js';
import {hashBytes} from './hash.js';
import {inspectBundle} from './inspectBundle.js';
import {getManifestEntry, writeArchive, writeBundle} from './writeBundle.js';
import {createDocument} from '../dev/testing/createDocument';
import {ZipThread} from './zip/zipThread.js';

const MATTER_ID = '3f2b8c1e-5d4a-4b6f-9a7c-1e2d3c4b5a69';
const DOCUMENT = createDocument(Buffer.alloc(200_000, '%PDF'), [
  {text: 'Contract', needsOcr: false},
]);
const {pdf, text, ...FILES} = DOCUMENT;
const MANIFEST = {
  formatVersion: 1,
  matter: {
    id: MATTER_ID,
    title: 'Acme v Borealis',
    caseNumber: '',
    revision: 1,
  },
  parties: [],
  exhibits: ['C-1', 'C-2'].map(label => ({
    id: getExhibitId(MATTER_ID, label),
    label,
    title: '',
    date: null,
    ...FILES,
  })),
  briefs: [],
  links: [],
};
const ENCRYPTION = {passphrase: 'correct horse', scryptWorkFactor: 4};

let outputPath;
let directory;

beforeEach(async () => {
  ({directory, outputPath} = await createMatterDirectory({
    'other.pdf': 'other content',
  }));
});

const write = options =>
  writeBundle({
    outputPath,
    manifest: MANIFEST,
    documents: [DOCUMENT, DOCUMENT],
    ...options,
  });
const inspect = (passphrase = ENCRYPTION.passphrase) =>
  inspectBundle({
    bundlePath: outputPath,
    getPassphrase: async () => passphrase,
  });
const editBundle = edit =>
  writeFileSync(outputPath, edit(readFileSync(outputPath)));

test.each([
  ['plain', {}],
  ['encrypted', ENCRYPTION],
])('writes a %s bundle that verifies', async (_, options) => {
  await write(options);

  expect(await inspect()).toEqual(MANIFEST);
});

test('stores identical PDFs once, uncompressed', async () => {
  await write();

  const bundle = readFileSync(outputPath);
  expect(bundle.includes(pdf)).toBe(true);
  expect(bundle.length).toBeLessThan(2 * pdf.length);
});

test('leaves no plaintext in an encrypted bundle', async () => {
  await write(ENCRYPTION);

  expect(readFileSync(outputPath, 'latin1')).not.toMatch(/Acme|Contract|%PDF/);
});

test.each([
  ['plain', {}],
  ['encrypted', ENCRYPTION],
])(
  'keeps the earlier bundle if a PDF changes during a %s write',
  async (_, options) => {
    await write();
    const documents = [{...DOCUMENT, pdf: path.join(directory, 'other.pdf')}];

    await expect(write({documents, ...options})).rejects.toThrow(
      'changed while the bundle was being made',
    );

    expect(await inspect()).toEqual(MANIFEST);
    expect(readdirSync(path.dirname(outputPath))).toEqual(['matter.adduce']);
  },
);

describe('with a ZipThread', () => {
  let zipThread;

  beforeEach(() => {
    zipThread = new ZipThread();
  });

  afterEach(() => zipThread.destroy());

  test.each([
    [0, 300_000],
    [1, 300_000],
    [20, 300_000],
    [2, 20e6],
  ])(
    'writes the same archive of %i entries of %i bytes as without one',
    async (entryCount, byteCount) => {
      const entries = Array.from({length: entryCount}, (_, index) => ({
        name: `${index}.pdf`,
        content: Buffer.alloc(byteCount, index),
      }));
      await writeArchive({outputPath, entries});
      const expectedHash = hashBytes(readFileSync(outputPath));

      await writeArchive({outputPath, entries, zipThread});

      expect(hashBytes(readFileSync(outputPath))).toBe(expectedHash);
    },
  );

  test('reads no batch ahead of a large one', async () => {
    let readCount = 0;
    function* generateBatches() {
      while (true) {
        yield [{name: `${++readCount}.pdf`, content: Buffer.alloc(20e6)}];
      }
    }

    await zipThread.encodeZip(generateBatches()).next();

    expect(readCount).toBe(1);
  });

  test('rejects and leaves no file if the worker throws', async () => {
    const entries = [{name: '', content: Buffer.from('%PDF')}];

    await expect(
      writeArchive({outputPath, entries, zipThread}),
    ).rejects.toMatchObject({message: expect.stringContaining('entry name')});

    expect(readdirSync(path.dirname(outputPath))).toEqual([]);
  });
});

describe('inspectBundle refuses', () => {
  test('a wrong passphrase', async () => {
    await write(ENCRYPTION);

    await expect(inspect('wrong')).rejects.toThrow('The passphrase is wrong');
  });

  test.each([
    ['plain', {}],
    ['encrypted', ENCRYPTION],
  ])('a truncated %s bundle', async (_, options) => {
    await write(options);
    editBundle(bytes => bytes.subarray(0, -100));

    await expect(inspect()).rejects.toThrow('incomplete');
  });

  test.each([
    ['PDF', '%PDF', 'its hash is wrong'],
    ['text file', 'Contract', 'its hash is wrong'],
    ['manifest', 'Acme', 'its checksum is wrong'],
  ])('a changed byte in a %s', async (_, marker, message) => {
    await write();
    editBundle(bytes =>
      bytes.fill('X', bytes.indexOf(marker), bytes.indexOf(marker) + 1),
    );

    await expect(inspect()).rejects.toThrow(message);
  });

  test('a missing entry', async () => {
    await writeArchive({outputPath, entries: [getManifestEntry(MANIFEST)]});

    await expect(inspect()).rejects.toThrow(`${FILES.sha256}.pdf is missing`);
  });
});
