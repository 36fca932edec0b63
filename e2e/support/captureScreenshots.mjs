import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {program} from 'commander';

program
  .name('npm run screenshots --')
  .argument('[filter]', 'regular expression for file names and test titles')
  .requiredOption('--output <directory>', 'directory for the PNG files')
  .option('--size <size>', 'only 1180x820, 820x1180 or 507x820')
  .option('--workers <count>', 'number of browsers to run at once')
  .parse();

const [filter] = program.args;
const {output, size, workers} = program.opts();
const {status} = spawnSync(
  process.execPath,
  [
    path.join(
      import.meta.dirname,
      '../../node_modules/@playwright/test/cli.js',
    ),
    'test',
    `--config=${path.join(import.meta.dirname, 'screenshots.config.js')}`,
    filter && `--grep=${filter}`,
    size && `--project=${size}`,
    workers && `--workers=${workers}`,
  ].filter(Boolean),
  {
    stdio: 'inherit',
    env: {...process.env, SCREENSHOT_DIRECTORY: path.resolve(output)},
  },
);
process.exitCode = status ?? 1;
