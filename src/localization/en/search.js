import {formatCount} from '../format';

export default {
  field: 'Search this matter',
  resultCount: count => formatCount(count, 'result'),
  searching: 'Searching',
  introTitle: 'Find anything',
  intro:
    'Type a word to search every page, title and note. Put “an exact phrase” in quotation marks.',
  noResultsTitle: 'No results',
  noResults: 'Check the spelling, or try fewer words.',
  noResultsYet:
    'There may be matches in the scanned pages that have not been read yet.',
  noFilteredResults: 'Nothing matches in the documents that you chose.',
  searchAll: 'Search all documents',
  failedTitle: 'Search did not finish',
  failed:
    'The text of this matter could not be read. Nothing has been deleted.',
  retry: 'Try again',
  page: page => `page ${page}`,
  title: 'title',
  ownNote: 'your note',
  teamNote: 'colleague’s note',
  scan: 'Scan',
};
