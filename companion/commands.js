import path from 'node:path';
import {countPages} from '../src/domain/manifest.js';
import {formatCount, formatFindings, formatList} from './report.js';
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

function formatSummary({matter, exhibits, briefs, links}) {
  const heading = [
    matter.title,
    matter.caseNumber,
    `revision ${matter.revision}`,
    matter.syncKey && 'encrypted',
  ];
  const counts = formatList([
    formatCount(exhibits.length, 'exhibit'),
    formatCount(briefs.length, 'brief'),
    formatCount(countPages([...exhibits, ...briefs]), 'page'),
    formatCount(links.length, 'linked citation'),
  ]);
  return `${heading.filter(Boolean).join(', ')}\n${counts}.`;
}

function formatContents({parties, exhibits, briefs}) {
  const partyLines = parties.map(
    ({name, prefixes, allottedSeconds}) =>
      `${name} (${prefixes.join(', ')}): ${formatCount(Math.round(allottedSeconds / 60), 'minute')}`,
  );
  const documentLines = [...exhibits, ...briefs].map(
    ({label = 'Brief', date, pageCount, title}) =>
      `${label.padEnd(11)} ${(date ?? 'undated').padEnd(10)} ${String(pageCount).padStart(5)} p.  ${title}`,
  );
  return [partyLines.join('\n'), documentLines.join('\n')];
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
