import {formatCount} from 'localization/format';

export default {
  title: 'Share page as PDF',
  share: 'Share',
  scope: 'Markings to include',
  scopes: {
    own: 'Mine',
    tribunal: 'Only mine for the tribunal',
    team: 'Mine and the team’s',
    none: 'None',
  },
  preview: 'Preview of the PDF',
  preparing: 'Preparing the PDF',
  contents: 'The file holds this page only, and no notes.',
  teamOnlyWarning: count =>
    `Includes ${formatCount(count, 'team-only marking')}.`,
  prepareFailedTitle: 'The PDF could not be made',
  prepareFailed: 'Check that this tablet has free storage.',
  sendFailed: 'The page could not be shared.',
  removeFailed: 'A temporary copy of a shared page could not be removed.',
};
