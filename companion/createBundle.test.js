import {
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {
  addAnnotation,
  addLink,
  createMatterDirectory,
  createTextPdf,
  readJsonFile,
  writeFiles,
} from '../dev/testing/matterDirectory';
import {createBundle} from './createBundle.js';

const PROSE = 'The Contractor shall complete the Works.\n'.repeat(10).trim();

const createMatter = files =>
  createMatterDirectory({'C-1.pdf': createTextPdf(['Contract']), ...files});

async function buildMatter(files) {
  const paths = await createMatter(files);
  return {paths, ...(await createBundle(paths))};
}

function editMatterFile({directory}, changes) {
  const matter = {...readJsonFile(directory, 'matter.json'), ...changes};
  return writeFiles(directory, {'matter.json': JSON.stringify(matter)});
}

function getTextPath({directory}, {textSha256}) {
  return path.join(directory, '.adduce-cache', textSha256);
}

describe('the documents', () => {
  test("have each page's text and whether it needs OCR", async () => {
    const {paths} = await buildMatter({
      'C-1.pdf': createTextPdf([PROSE, 'Filed 4 March 2019']),
    });

    const pages = [
      {text: PROSE, needsOcr: false},
      {text: 'Filed 4 March 2019', needsOcr: true},
    ];
    expect(readFileSync(paths.outputPath, 'utf8')).toContain(
      JSON.stringify({pages}),
    );
  });

  test("are linked by a brief's citations and hyperlinks", async () => {
    const {manifest} = await buildMatter({
      'C-1.pdf': createTextPdf(['One', 'Two', 'Three']),
      'briefs/Reply.pdf': createTextPdf(
        ['the contract\nSee Exhibit C-1, p. 2'],
        page => addLink(page, {file: '../C-1.pdf', pageIndex: 2}),
      ),
    });

    const link = {sourceDocId: manifest.briefs[0].id, page: 1, label: 'C-1'};
    expect(manifest.links).toMatchObject([
      {...link, targetPage: 2},
      {...link, targetPage: 3},
    ]);
  });

  test('may have an owner password, or bytes before the PDF header', async () => {
    const {manifest} = await buildMatter({
      'C-1.pdf': createTextPdf(['Contract'], (_, pdf) =>
        pdf.encrypt({ownerPassword: 'owner'}),
      ),
      'C-2.pdf': Buffer.concat([
        Buffer.from('\r\n'),
        await createTextPdf(['Letter']),
      ]),
    });

    expect(manifest.exhibits).toHaveLength(2);
  });

  test('are reported if they have comments or are identical', async () => {
    const {warnings} = await buildMatter({
      'C-2.pdf': createTextPdf(['Letter'], page =>
        addAnnotation(page, {Subtype: 'Text'}),
      ),
      'C-3.pdf': createTextPdf(['Contract']),
    });

    expect(warnings).toEqual([
      expect.stringContaining(
        '"C-2.pdf" has somebody\'s comments or highlights on page 1',
      ),
      '"C-1.pdf" and "C-3.pdf" are the same document.',
    ]);
  });
});

describe('on an error', () => {
  test('every problem is reported and nothing is written', async () => {
    const {paths, errors} = await buildMatter({
      'Index.csv': 'Exhibit,Title\nC-1,A\nC-2,B\nC-3,C\nC-4,D\nC-5,E',
      'C-2.pdf': 'not a PDF',
      'C-3.pdf': createTextPdf(['Secret'], (_, pdf) =>
        pdf.encrypt({userPassword: 'user', ownerPassword: 'owner'}),
      ),
      'C-4.pdf': '',
    });

    expect(errors).toEqual(
      [
        'no PDF for C-5',
        '"C-2.pdf" is damaged',
        '"C-3.pdf" needs a password',
        '"C-4.pdf" is damaged',
      ].map(text => expect.stringContaining(text)),
    );
    expect(existsSync(paths.outputPath)).toBe(false);
  });

  test('the earlier bundle and its revision stay', async () => {
    const {paths} = await buildMatter();
    const earlierBundle = readFileSync(paths.outputPath);
    await writeFiles(paths.directory, {'C-2.pdf': 'not a PDF'});

    await createBundle(paths);

    expect(readFileSync(paths.outputPath).equals(earlierBundle)).toBe(true);
    expect(readJsonFile(paths.directory, 'matter.json').revision).toBe(1);
  });

  test('a partly written bundle is removed', async () => {
    const {paths} = await buildMatter({'C-2.pdf': 'not a PDF'});

    expect(readdirSync(path.dirname(paths.outputPath))).toEqual([]);
  });

  test('an output name that is not a bundle is refused', async () => {
    const {directory} = await createMatter();

    const {errors} = await createBundle({
      directory,
      outputPath: path.join(directory, 'C-1.pdf'),
    });

    expect(errors).toEqual([expect.stringContaining('must end in ".adduce"')]);
  });

  test('a misspelt key in matter.json is named', async () => {
    const {paths} = await buildMatter();
    await editMatterFile(paths, {encrypt: true});

    expect((await createBundle(paths)).errors).toEqual([
      expect.stringContaining('"encrypt"'),
    ]);
  });
});

describe('the first run', () => {
  test('writes matter.json with a party for each prefix', async () => {
    const {paths, manifest} = await buildMatter({
      'CL-1.pdf': createTextPdf(['Award']),
      'J-1.pdf': createTextPdf(['Report']),
    });

    expect(readJsonFile(paths.directory, 'matter.json')).toMatchObject({
      id: manifest.matter.id,
      title: 'Acme v Borealis',
      revision: 1,
      encrypted: false,
      parties: [
        {name: 'Claimant', prefixes: ['C', 'CL'], allottedSeconds: 3600},
        {name: 'Respondent', prefixes: ['R']},
        {name: 'Joint', prefixes: ['J']},
      ],
    });
  });
});

describe('the next run', () => {
  test('makes the next revision of the same matter', async () => {
    const {paths, manifest} = await buildMatter();

    const next = await createBundle(paths);

    expect(next.manifest).toEqual({
      ...manifest,
      matter: {...manifest.matter, revision: 2},
    });
  });

  test("keeps the user's edits of matter.json", async () => {
    const {paths} = await buildMatter();
    const parties = [{name: 'Acme', prefixes: ['C'], allottedSeconds: 5400}];
    await editMatterFile(paths, {parties, caseNumber: 'ARB/24/7'});

    const {manifest} = await createBundle(paths);

    expect(manifest).toMatchObject({parties, matter: {caseNumber: 'ARB/24/7'}});
  });

  test('stays encrypted, with the same sync key', async () => {
    const paths = {
      ...(await createMatter()),
      getPassphrase: async () => 'correct horse',
    };
    const first = await createBundle({...paths, encrypt: true});

    const {manifest} = await createBundle(paths);

    expect(readFileSync(paths.outputPath, 'latin1')).toMatch(
      /^age-encryption.org\/v1\n-> scrypt /,
    );
    expect(manifest.matter.syncKey).toHaveLength(44);
    expect(manifest.matter.syncKey).toBe(first.manifest.matter.syncKey);
  });

  test('reads only the PDFs that changed', async () => {
    const {paths, manifest} = await buildMatter({
      'C-2.pdf': createTextPdf(['Letter']),
    });
    const getModificationTime = () =>
      statSync(getTextPath(paths, manifest.exhibits[0])).mtimeMs;
    const modificationTime = getModificationTime();
    await writeFiles(paths.directory, {
      'C-2.pdf': createTextPdf(['Letter', 'Annex']),
    });

    const next = await createBundle(paths);

    expect(next.manifest.exhibits[1].pageCount).toBe(2);
    expect(getModificationTime()).toBe(modificationTime);
  });

  test("removes a replaced PDF's text from the cache", async () => {
    const {paths, manifest} = await buildMatter();
    await writeFiles(paths.directory, {'C-1.pdf': createTextPdf(['Redacted'])});

    await createBundle(paths);

    expect(existsSync(getTextPath(paths, manifest.exhibits[0]))).toBe(false);
  });

  test.each([/^index/, /^[0-9a-f]{64}$/])(
    'recovers if the cache file %s is damaged',
    async pattern => {
      const {paths, manifest} = await buildMatter();
      const cacheDirectory = path.join(paths.directory, '.adduce-cache');
      writeFileSync(
        path.join(
          cacheDirectory,
          readdirSync(cacheDirectory).find(name => pattern.test(name)),
        ),
        '{',
      );

      expect((await createBundle(paths)).manifest.exhibits).toEqual(
        manifest.exhibits,
      );
    },
  );

  test("keeps a brief's id when it is replaced, and when it is renamed", async () => {
    const {paths, manifest} = await buildMatter({
      'briefs/Reply.pdf': createTextPdf(['Draft']),
    });
    await writeFiles(paths.directory, {
      'briefs/Reply.pdf': createTextPdf(['Final']),
    });
    const replaced = await createBundle(paths);
    renameSync(
      path.join(paths.directory, 'briefs/Reply.pdf'),
      path.join(paths.directory, 'briefs/Rejoinder.pdf'),
    );

    const renamed = await createBundle(paths);

    expect(replaced.manifest.briefs[0].id).toBe(manifest.briefs[0].id);
    expect(renamed.manifest.briefs[0].id).toBe(manifest.briefs[0].id);
  });
});
