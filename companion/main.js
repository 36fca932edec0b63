import {constants} from 'node:os';
import {Option, program} from 'commander';
import {runCreateCommand, runInspectCommand} from './commands.js';
import {InputError} from './report.js';

const SYSTEM_ERROR_CAUSES = {
  EACCES: 'You do not have permission to use a file',
  EBUSY: 'A file is open in another program',
  ENOSPC: 'The disk is full',
  EPERM: 'A file is read-only or open in another program',
  EROFS: 'The disk is read-only',
};

program
  .name('npm run bundle --')
  .description('Prepares hearing bundles for the Adduce tablet app.')
  .showHelpAfterError();

program
  .command('create')
  .summary('make a bundle from a folder of PDFs')
  .description(
    'Makes a bundle from a folder of PDFs and, if it has one, its index. PDFs in "briefs" are briefs. ' +
      'The first run writes matter.json into the folder; each later run makes the next revision.',
  )
  .argument('<directory>', 'the folder of PDFs')
  .requiredOption(
    '-o, --output <file>',
    'the bundle to write, ending in .adduce',
  )
  .option(
    '--index-file <file>',
    'the index (.xlsx or .csv), if it is not the one in the folder',
  )
  .option('--title <text>', "the matter's title")
  .option('--case-number <text>', "the matter's case number")
  .addOption(
    new Option(
      '--date-order <order>',
      'whether 04/03/2019 is 4 March (dmy) or April 3 (mdy)',
    ).choices(['dmy', 'mdy']),
  )
  .option(
    '--encrypt',
    'encrypt with a passphrase, which is asked for or read from ADDUCE_PASSPHRASE',
  )
  .action(runCreateCommand);

program
  .command('inspect')
  .description('check a bundle and list its contents')
  .argument('<file>', 'the bundle')
  .option('--json', 'print the manifest as JSON')
  .action(runInspectCommand);

// Exiting, unlike the default reaction to a signal, runs the removal of temporary files.
// The listeners stay registered, so that a second Ctrl-C does not interrupt the removal.
for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit(128 + constants.signals[signal]));
}

program.parseAsync().catch(error => {
  const systemCause =
    error.syscall &&
    (SYSTEM_ERROR_CAUSES[error.code] ?? 'A file could not be used');
  if (!systemCause && !(error instanceof InputError)) {
    throw error;
  }
  process.stderr.write(
    `${systemCause ? `${systemCause} (${error.message}).` : error.message}\n`,
  );
  process.exitCode = 1;
});
