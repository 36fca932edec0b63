import {formatCount} from '../format';

export default {
  field: 'Search this matter',
  resultCount: count => formatCount(count, 'result'),
  searching: 'Searching…',
  introTitle: 'Find anything',
  intro:
    'Type a word to search every page, title and note. Put “an exact phrase” in quotation marks.',
  noResultsTitle: 'No results',
  noResults: query =>
    `Nothing matches ${query.trim()}. Check the spelling, or try fewer words.`,
  noResultsYet: query =>
    `Nothing matches ${query.trim()} so far. Some scanned pages have not been read yet.`,
  noFilteredResults: 'Nothing matches in the documents that you chose.',
  searchAll: 'Search all documents',
  failedTitle: 'Search did not finish',
  failed: 'The text of this matter could not be read.',
  retry: 'Try again',
  page: page => `page ${page}`,
  title: 'title',
  ownNote: 'your note',
  teamNote: 'colleague’s note',
  scan: 'Scan',
};
