export default {
  tabs: {
    exhibits: 'Exhibits',
    hearingList: 'Hearing list',
    chronology: 'Chronology',
    search: 'Search',
    notes: 'Notes',
  },
  matters: 'Matters',
  leaveSample: 'Leave',
  briefBadge: 'Brief',
  openFailed: 'The matter could not be opened.',
  refreshFailed: 'The list of exhibits could not be updated.',
  notOnTablet: 'Matter not on this tablet',
};
