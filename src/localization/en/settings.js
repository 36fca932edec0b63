export default {
  subtitle: 'Account, matters and privacy',
  account: 'Account and licence',
  server: serverUrl => `Firm server: ${serverUrl.replace('https://', '')}`,
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Adduce?',
  signOutHelp:
    'Your matters and your work stay on this tablet, hidden from other accounts. To open them you must sign in again, which needs a connection.',
  licence: 'Licence',
  licenceUnknown: 'It will be checked when this tablet is next online.',
  lastChecked: date => `Last checked ${date}.`,

  matters: 'Matters on this tablet',
  used: size => `${size} used`,
  free: size => `${size} free`,
  noMatters: 'No matters yet',
  noMattersHelp:
    'Import or download a matter, and its sharing, lock and storage appear here.',
  loadFailedHelp: 'Nothing has been deleted. Go to Matters to try again.',
  storage: 'Storage',
  matterSize: size => `Its documents take ${size}.`,

  privacy: {
    title: 'Privacy',
    tablet: {
      title: 'No ads, analytics or tracking',
      description:
        'Exhibits, searches and recognised text stay on this tablet, and are left out of its backups.',
    },
    server: {
      title: 'Your firm’s server',
      description:
        'It signs you in, checks your licence and sends you matters. It receives notes and markings only for matters that you share.',
    },
    crashes: {
      title: 'Crash reports',
      description:
        'After a crash, Adduce may send a technical report. It holds no exhibit text, note or e-mail address.',
    },
  },

  about: 'About',
  version: version => `Version ${version}`,
  notices: 'Open-source notices',
  noticesSummary: 'The software that Adduce is built with',
  noticesHelp: 'Tap a name to read its licence.',
  noLicenceText: licence =>
    `Its authors publish it under the ${licence} licence, and include no separate text.`,
  backToSettings: 'Back to Settings',
};
