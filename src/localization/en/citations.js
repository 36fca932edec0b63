import {formatList} from 'domain/formatList';
import {formatCount, formatNumber} from 'localization/format';

const getDocumentName = ({label, title}) => label ?? title;

export default {
  link: ({label, targetPage}) => `Exhibit ${label}, page ${targetPage}`,
  missingLink: ({label}) => `Exhibit ${label}, not in this bundle`,
  loadFailed: 'The citations on this page could not be loaded.',
  copy: 'Copy citation',
  dragHint: 'Or hold the title and drag it into your draft',
  copied: citation => `Copied “${citation}”`,
  copyFailed: 'The citation could not be copied.',
  malformedLink: 'This link is incomplete. Copy the citation again.',
  linkFailed: 'The link could not be opened.',
  recognize: 'Recognise citations',
  recognizeHint: 'Make the citations in this document tappable',
  recognizeBusyHint: 'Already in progress',
  recognizing: source => `Recognising citations in ${getDocumentName(source)}`,
  recognized: (source, count) =>
    count > 0
      ? `${formatCount(count, 'citation')} linked in ${getDocumentName(source)}.`
      : `No citations found in ${getDocumentName(source)}.`,
  unreadPages: count => `${formatCount(count, 'page')} could not be read.`,
  recognitionCancelled: 'Stopped. The citations found so far stay linked.',
  recognitionFailed: 'The citations could not be saved.',
  citedIn: 'Cited in',
  citedInCount: count => `Cited in ${formatCount(count, 'place')}`,
  citingPage: page => `Page ${formatNumber(page)}`,
  citedPages: pages =>
    `cites ${pages.length > 1 ? 'pp.' : 'p.'} ${formatList(pages)}`,
};
