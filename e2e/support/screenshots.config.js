const {defineConfig} = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const VIEWPORTS = [
  {width: 1180, height: 820},
  {width: 820, height: 1180},
  {width: 507, height: 820},
];

module.exports = defineConfig(baseConfig, {
  testDir: '../screens',
  testMatch: '**/*.screens.js',
  globalSetup: './globalSetup.mjs',
  projects: VIEWPORTS.map(viewport => ({
    name: `${viewport.width}x${viewport.height}`,
    use: {viewport},
  })),
});
