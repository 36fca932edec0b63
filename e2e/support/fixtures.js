import {test as baseTest, expect} from '@playwright/test';
import {TABLET_OPTIONS} from './browser';
import {launchApp} from './launchApp';
import {watchForProblems} from './problems';
import {installRenderRecorder, recordRenders} from './renderRecorder';

export {expect};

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

  /** The app, freshly installed and started in `page`. */
  async app({page, appOptions}, use) {
    const problems = watchForProblems(page.context());
    try {
      await use(await launchTestApp(page, appOptions));
    } finally {
      expect(problems, 'errors, warnings and outside requests').toEqual([]);
    }
  },

  /** `launchTablet(appOptions)` starts the app on another tablet, with storage of its own. */
  async launchTablet({browser}, use) {
    const tablets = [];
    await use(async options => {
      const context = await browser.newContext(TABLET_OPTIONS);
      tablets.push({context, problems: watchForProblems(context)});
      return launchTestApp(await context.newPage(), options);
    });
    await Promise.all(tablets.map(({context}) => context.close()));
    expect(tablets.flatMap(({problems}) => problems)).toEqual([]);
  },
});
