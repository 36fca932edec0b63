import {countPages} from '../src/domain/manifest.js';
import {formatList} from '../src/domain/formatList.js';
import {formatCount} from './report.js';

export function formatSummary({matter, exhibits, briefs, links}) {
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

export function formatContents({parties, exhibits, briefs}) {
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
