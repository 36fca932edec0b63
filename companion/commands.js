// Each command imports its modules when it needs them, so that `create` starts its threads first.
import path from 'node:path';
import {formatCount, formatFindings} from './report.js';
import {
  readNewPassphrase,
  readPassphrase,
  runWithProgressBar,
} from './terminal.js';

/** npm runs a script in the project's root, and passes the user's directory as INIT_CWD. */
function resolveUserPath(userPath) {
  const isNpmScript = process.env.npm_lifecycle_event === 'bundle';
  return (
    userPath && path.resolve(isNpmScript ? process.env.INIT_CWD : '', userPath)
  );
}

function printParagraphs(paragraphs) {
  process.stdout.write(`${paragraphs.filter(Boolean).join('\n\n')}\n`);
}

export async function runCreateCommand(
  directory,
  {output, indexFile, ...options},
) {
  const {createBundle} = await import('./createBundle.js');
  const outputPath = resolveUserPath(output);
  const report = await runWithProgressBar(onProgress =>
    createBundle({
      ...options,
      directory: resolveUserPath(directory),
      outputPath,
      indexPath: resolveUserPath(indexFile),
      getPassphrase: readNewPassphrase,
      onProgress,
    }),
  );
  if (!report.manifest) {
    printParagraphs([...formatFindings(report), 'No bundle was written.']);
    process.exitCode = 1;
    return;
  }
  const {formatSummary} = await import('./formatManifest.js');
  printParagraphs([
    ...formatFindings(report),
    formatSummary(report.manifest),
    report.ocrPageCount > 0 &&
      `The tablet will recognise the text of ${formatCount(report.ocrPageCount, 'page')} with little or no searchable text.`,
    `Saved as ${outputPath}`,
  ]);
}

export async function runInspectCommand(file, {json}) {
  const {inspectBundle} = await import('./inspectBundle.js');
  const {formatContents, formatSummary} = await import('./formatManifest.js');
  const manifest = await runWithProgressBar(onProgress =>
    inspectBundle({
      bundlePath: resolveUserPath(file),
      getPassphrase: readPassphrase,
      onProgress,
    }),
  );
  // The sync key is a secret, which does not belong in a terminal's history or a log.
  const hideSyncKey = (key, value) => (key === 'syncKey' ? '(hidden)' : value);
  printParagraphs(
    json
      ? [JSON.stringify(manifest, hideSyncKey, 2)]
      : [
          formatSummary(manifest),
          ...formatContents(manifest),
          'The bundle is complete and undamaged.',
        ],
  );
}
