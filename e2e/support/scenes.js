import path from 'node:path';
import {AxeBuilder} from '@axe-core/playwright';
import {expect, test as appTest} from './fixtures';

export {expect};

const FAILING_IMPACTS = ['serious', 'critical'];
// Longer than any of the app's transitions.
const SETTLE_TIME = 400;

async function findSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    // A ScrollView on a tablet is not a keyboard stop, as this rule requires of a web page.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({impact}) => FAILING_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`,
      ),
    );
}

/** Saves `page` as `<name>-<tablet size>.png` and checks it with axe. */
async function captureScene(page, name, testInfo) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_TIME);
  await page.screenshot({
    path: path.join(
      process.env.SCREENSHOT_DIRECTORY,
      `${name}-${testInfo.project.name}.png`,
    ),
  });
  expect.soft(await findSeriousViolations(page), `axe: ${name}`).toEqual([]);
}

export const test = appTest.extend({
  /** `capture(name)` captures the app; `capture(name, displayPage)` captures the display. */
  capture: ({app}, provide, testInfo) =>
    provide((name, page = app.page) => captureScene(page, name, testInfo)),
});
