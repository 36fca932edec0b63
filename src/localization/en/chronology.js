import {formatCount} from 'localization/format';

export default {
  undated: 'Undated',
  jumpToYear: 'Jump to year',
  exhibitCount: count => formatCount(count, 'exhibit'),
  monthOnly: 'Day not known',
  yearOnly: 'Month not known',
  emptyTitle: 'No exhibits yet',
  empty: 'Exhibits appear here by date. Import a newer bundle to add them.',
};
