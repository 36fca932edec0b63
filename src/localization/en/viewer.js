import {formatCount, formatNumber} from 'localization/format';

const getExhibitName = exhibit => exhibit.label ?? exhibit.title;

const MAX_SHORT_NAME_LENGTH = 24;

/** Shortens a brief's title, so that the page number after it stays visible on a button. */
function getShortName(exhibit) {
  const name = getExhibitName(exhibit);
  return name.length > MAX_SHORT_NAME_LENGTH
    ? `${name.slice(0, MAX_SHORT_NAME_LENGTH - 1).trimEnd()}…`
    : name;
}

export default {
  title: 'Viewer',
  exhibitTitle: ({label, title}) => [label, title].filter(Boolean).join(' · '),
  pagePosition: (page, pageCount) =>
    `page ${formatNumber(page)} of ${formatNumber(pageCount)}`,
  pageImage: (exhibit, page) => `${getExhibitName(exhibit)}, page ${page}`,
  thumbnail: page => `Page ${page}`,
  pages: 'Pages',
  backTo: (exhibit, page) => `Back to ${getShortName(exhibit)}, p. ${page}`,
  moreActions: 'More actions',
  rotate: 'Rotate page',
  fitPage: 'Fit page',
  fitWidth: 'Fit width',
  resetZoom: 'Reset zoom',
  withdrawn: 'Withdrawn',
  addedOnTablet: 'Added on this tablet',
  loadingPage: 'Opening page',
  emptyTitle: 'No exhibits yet',
  empty: 'This matter has no documents. Import a newer bundle to add them.',
  renderFailedTitle: 'This page could not be shown',
  renderFailed:
    'The other pages may still open. If this keeps happening, import the bundle again.',
  notInBundle: 'Not in this bundle',
  clamped: (exhibit, page) =>
    `${getExhibitName(exhibit)} has no page ${page}. Showing its last page, ${exhibit.pageCount}.`,
  restoreFailed: 'Your last page could not be reopened.',
  savePositionFailed: 'Your place in this matter could not be saved.',
  saveRotationFailed: 'The rotation of this page could not be saved.',
  clearImagesFailed: 'Temporary page images could not be removed.',
  loadFitFailed: 'Your choice of page size could not be read.',
  saveFitFailed: 'Your choice of page size could not be saved.',
  loadStylusFailed: 'Your pen setting could not be read.',
  saveStylusFailed: 'Your pen setting could not be saved.',
  goTo: {
    label: 'Go to',
    placeholder: 'Go to C-41, 3',
    suggestions: 'Matching exhibits',
    destination: (page, pageCount) =>
      page > pageCount
        ? `Ends at page ${formatNumber(pageCount)}`
        : `Page ${formatNumber(page)} of ${formatNumber(pageCount)}`,
    hint: 'Type an exhibit and page, such as C-41, 3, or a page number alone.',
  },
  exhibits: {
    filter: 'Filter by number or title',
    partyFilter: 'Filter by party',
    all: 'All',
    briefs: 'Briefs',
    pageCount: pageCount => formatCount(pageCount, 'page'),
    filteredCount: (count, totalCount) =>
      `${formatNumber(count)} of ${formatNumber(totalCount)}`,
    noMatchTitle: 'No matching exhibits',
    noMatch: 'No number or title matches this filter.',
    clearFilter: 'Clear filter',
  },
};
