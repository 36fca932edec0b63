export const Routes = Object.freeze({
  STARTUP: 'Startup',
  WELCOME: 'Welcome',
  MATTERS: 'Matters',
  DOWNLOAD: 'Download',
  SETTINGS: 'Settings',
  NOTICES: 'Notices',
  MATTER_HOME: 'MatterHome',
});
