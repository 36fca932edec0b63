export default {
  starting: 'Opening Adduce',
  openFailedTitle: 'Your matters could not be opened',
  openFailed:
    'Nothing has been deleted. Check that the tablet has free storage, then try again.',
  newerDatabase:
    'They were saved by a newer version of Adduce. Nothing has been deleted. Update the app to open them.',
  download: 'Download',
  settings: 'Settings',
};
