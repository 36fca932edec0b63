import {test as baseTest, expect} from '@playwright/test';
import {TABLET_OPTIONS} from './browser';
import {launchApp} from './launchApp';
import {watchForProblems} from './problems';
import {installRenderRecorder, recordRenders} from './renderRecorder';

export {expect};

const SERVER_BUILD_TIMEOUT = 300000;

async function launchTestApp(page, options) {
  await page.addInitScript(installRenderRecorder);
  return {
    ...(await launchApp(page, process.env.PREVIEW_URL, options)),
    recordRenders: action => recordRenders(page, action),
  };
}

export const test = baseTest.extend({
  /** Options of `launchApp`: `test.use({appOptions: {isOffline: true}})`. */
  appOptions: [{}, {option: true}],

  /** The paths `{editable, editableRevision2, encrypted}` of the demo bundles. */
  demoBundles: ({}, provide) => provide(JSON.parse(process.env.DEMO_BUNDLES)),

  /** `{url}` of the Go server on a temporary database, started once for each worker that uses it. */
  server: [
    async ({}, provide) => {
      const {startServer} = await import('../../dev/startServer.mjs');
      const server = await startServer(['-test', '-port=0']);
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: SERVER_BUILD_TIMEOUT},
  ],

  /** The app, freshly installed and started in `page`. */
  async app({page, appOptions}, provide) {
    const problems = watchForProblems(page.context());
    try {
      await provide(await launchTestApp(page, appOptions));
    } finally {
      expect(problems, 'errors, warnings and outside requests').toEqual([]);
    }
  },

  /** `launchTablet(appOptions)` starts the app on another tablet, with storage of its own. */
  async launchTablet({browser}, provide) {
    const tablets = [];
    await provide(async options => {
      const context = await browser.newContext(TABLET_OPTIONS);
      tablets.push({context, problems: watchForProblems(context)});
      return launchTestApp(await context.newPage(), options);
    });
    await Promise.all(tablets.map(({context}) => context.close()));
    expect(tablets.flatMap(({problems}) => problems)).toEqual([]);
  },
});
