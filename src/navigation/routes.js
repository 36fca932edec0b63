export const Routes = Object.freeze({
  STARTUP: 'Startup',
  WELCOME: 'Welcome',
  MATTERS: 'Matters',
  DOWNLOAD: 'Download',
  SETTINGS: 'Settings',
  MATTER_HOME: 'MatterHome',
});
