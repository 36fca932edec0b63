const {defineConfig} = require('@playwright/test');
const {getLaunchOptions, TABLET_OPTIONS} = require('./e2e/support/browser');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.js',
  globalSetup: './e2e/support/globalSetup.mjs',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90000,
  expect: {timeout: 15000},
  use: {
    ...TABLET_OPTIONS,
    actionTimeout: 30000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
