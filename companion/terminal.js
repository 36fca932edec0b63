import cliProgress from 'cli-progress';
import {InputError} from './report.js';

const MIN_PASSPHRASE_LENGTH = 8;
const STEP_NAMES = {
  building: 'Making the bundle',
  verifying: 'Checking the bundle',
};

/** Runs `operation(onProgress)` with a progress bar, which only a terminal shows. */
export async function runWithProgressBar(operation) {
  const bar = new cliProgress.SingleBar(
    {
      format: '{step} {bar} {percentage}%',
      clearOnComplete: true,
      // The default turns the terminal's line wrapping off, and Ctrl-C would leave it off.
      linewrap: true,
    },
    cliProgress.Presets.shades_classic,
  );
  try {
    return await operation((step, fraction) => {
      if (!bar.isActive) {
        bar.start(1, fraction, {step: STEP_NAMES[step]});
      }
      bar.update(fraction, {step: STEP_NAMES[step]});
    });
  } finally {
    bar.stop();
  }
}

async function promptForPassphrase(message) {
  if (!process.stdin.isTTY) {
    throw new InputError(
      'A passphrase is needed. Run the command in a terminal, or set ADDUCE_PASSPHRASE.',
    );
  }
  const {default: promptForPassword} = await import('@inquirer/password');
  return promptForPassword(
    {message, mask: true},
    {output: process.stderr},
  ).catch(() => {
    throw new InputError('No passphrase was entered.');
  });
}

export async function readPassphrase() {
  return process.env.ADDUCE_PASSPHRASE || promptForPassphrase('Passphrase:');
}

/** Reads a passphrase to encrypt with. A typed one is asked for twice. */
export async function readNewPassphrase() {
  const passphrase = await readPassphrase();
  if (passphrase.length < MIN_PASSPHRASE_LENGTH) {
    throw new InputError(
      `The passphrase needs at least ${MIN_PASSPHRASE_LENGTH} characters.`,
    );
  }
  const repetition =
    process.env.ADDUCE_PASSPHRASE ||
    (await promptForPassphrase('Passphrase again:'));
  if (repetition !== passphrase) {
    throw new InputError('The two passphrases differ.');
  }
  return passphrase;
}
