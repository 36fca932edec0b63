import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdirSync, readdirSync, watch} from 'node:fs';
import path from 'node:path';
import {
  createMatterDirectory,
  createTextPdf,
  readJsonFile,
  writeFiles,
} from '../dev/testing/matterDirectory';

const PASSPHRASE = {ADDUCE_PASSPHRASE: 'correct horse'};

let directory;
let outputPath;

beforeEach(async () => {
  ({directory, outputPath} = await createMatterDirectory({
    'C-1 Contract.pdf': createTextPdf(['One', 'Two']),
    'Index.csv': 'Exhibit,Title,Date\nC-1,Supply contract,04/03/2019',
  }));
});

function runCompanion(args, env = {}) {
  return spawnSync(
    process.execPath,
    [path.resolve('companion/main.js'), ...args],
    {encoding: 'utf8', env},
  );
}

function runCreate(args, env) {
  return runCompanion(
    [
      'create',
      directory,
      '--output',
      outputPath,
      '--date-order',
      'dmy',
      ...args,
    ],
    env,
  );
}

test('--help lists the commands', () => {
  expect(runCompanion(['--help'])).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/create.*inspect/s),
  });
});

test('create prints the counts', () => {
  expect(runCreate([])).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('1 exhibit, 0 briefs, 2 pages'),
  });
});

test('create exits with 1 and the report on an error', () => {
  expect(
    runCompanion(['create', directory, '--output', outputPath]),
  ).toMatchObject({
    status: 1,
    stdout: expect.stringMatching(
      /Must be fixed:.*--date-order.*No bundle was written/s,
    ),
  });
});

test.each([
  ['SIGHUP', 129],
  ['SIGINT', 130],
  ['SIGTERM', 143],
])('%s removes the partly written bundle', async (signal, expectedStatus) => {
  // Reading these pages leaves time for the signal to arrive.
  await writeFiles(directory, {
    'C-2.pdf': createTextPdf(Array(500).fill('Page')),
  });
  const outputDirectory = path.join(directory, 'output');
  mkdirSync(outputDirectory);
  const watcher = watch(outputDirectory);
  const companion = spawn(process.execPath, [
    path.resolve('companion/main.js'),
    ...['create', directory, '--date-order', 'dmy'],
    ...['--output', path.join(outputDirectory, 'a.adduce')],
  ]);
  await once(watcher, 'change');
  watcher.close();

  companion.kill(signal);

  expect(await once(companion, 'exit')).toEqual([expectedStatus, null]);
  expect(readdirSync(outputDirectory)).toEqual([]);
});

test('paths are relative to the directory in which npm was started', () => {
  runCompanion(
    [
      'create',
      '.',
      '--output',
      'a.adduce',
      '--index-file',
      'Index.csv',
      '--date-order',
      'dmy',
    ],
    {
      npm_lifecycle_event: 'bundle',
      INIT_CWD: directory,
    },
  );

  expect(existsSync(path.join(directory, 'a.adduce'))).toBe(true);
});

test('inspect --json prints the manifest', () => {
  runCreate(['--title', 'Harbour', '--case-number', 'ARB/24/7']);

  expect(
    JSON.parse(runCompanion(['inspect', outputPath, '--json']).stdout),
  ).toMatchObject({
    matter: {title: 'Harbour', caseNumber: 'ARB/24/7', revision: 1},
    exhibits: [{label: 'C-1', title: 'Supply contract', date: '2019-03-04'}],
  });
});

test('inspect exits with 1 for a file that is no bundle', () => {
  expect(
    runCompanion(['inspect', path.join(directory, 'Index.csv')]),
  ).toMatchObject({
    status: 1,
    stderr:
      '"Index.csv" could not be read. It is incomplete or is not a bundle.\n',
  });
});

test('--encrypt writes the metadata for the server, without the sync key', () => {
  runCreate(['--encrypt'], PASSPHRASE);

  expect(readJsonFile(`${outputPath}.metadata.json`)).toEqual({
    id: readJsonFile(directory, 'matter.json').id,
    title: 'Acme v Borealis',
    caseNumber: '',
    revision: 1,
  });
});

test('inspect opens an encrypted bundle and hides its sync key', () => {
  runCreate(['--encrypt'], PASSPHRASE);

  const {stdout} = runCompanion(['inspect', outputPath, '--json'], PASSPHRASE);

  expect(JSON.parse(stdout).matter.syncKey).toBe('(hidden)');
});

test.each([
  ['no passphrase', {}, 'set ADDUCE_PASSPHRASE'],
  ['a short passphrase', {ADDUCE_PASSPHRASE: 'short'}, 'at least 8 characters'],
])('--encrypt with %s writes no bundle', (_, env, message) => {
  expect(runCreate(['--encrypt'], env)).toMatchObject({
    status: 1,
    stdout: expect.stringContaining(message),
  });
  expect(existsSync(outputPath)).toBe(false);
});
