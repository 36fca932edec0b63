import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {waitForPage} from './support/viewer';

const getRows = page => page.getByTestId('chronology-list').getByRole('button');
const getRow = (page, name) =>
  page.getByTestId('chronology-list').getByRole('button', {name});

async function jumpToYear(page, name) {
  await pressButton(page, 'Jump to year');
  await page.getByRole('menuitem', {name}).click();
}

/** Replaces the open matter's exhibits with 1,000 for each year from 2001 to 2020. */
function showLargeMatter() {
  const {store} = window.preview;
  const contents = store.getState().matter;
  const exhibits = Array.from({length: 20000}, (_, index) => ({
    ...contents.exhibits[0],
    id: `exhibit-${index}`,
    label: `C-${index + 1}`,
    date: `${2001 + Math.floor(index / 1000)}-06-15`,
  }));
  store.dispatch({
    type: 'matter/matterRefreshed',
    payload: {...contents, exhibits},
  });
}

test.beforeEach(async ({app, page}) => {
  await app.openSample();
  await page.getByText('Chronology').click();
});

test('shows partial dates as such', async ({page}) => {
  await expect(getRow(page, /^2014, CL-1/)).toContainText('Month not known');
  await expect(getRow(page, /^April 2020, C-10a/)).toContainText(
    'Day not known',
  );
});

test('lists undated exhibits under the last header', async ({page}) => {
  await pressButton(page, 'Jump to year');
  await expect(page.getByRole('menuitem').last()).toContainText('Undated');
  await page.getByRole('menuitem').last().click();

  await expect(getRow(page, /^Undated, C-45/)).toBeInViewport();
});

test('filters by party', async ({page}) => {
  await page.getByRole('radio', {name: 'R', exact: true}).click();

  await expect(getRows(page).first()).toContainText('R-');
  await expect(getRow(page, /, CL?-/)).toHaveCount(0);
});

test('a row opens its exhibit', async ({page}) => {
  await getRow(page, /C-10a/).click();

  await waitForPage(page, 'C-10a, page 1');
});

test('jumps to a year among 20,000 exhibits, and renders only nearby rows', async ({
  page,
}) => {
  await page.evaluate(showLargeMatter);

  await jumpToYear(page, '2015');

  await expect(getRow(page, /C-14001 /)).toBeInViewport();
  await expect.poll(() => getRows(page).count()).toBeLessThan(60);
});

test('the year stays at the top while its exhibits scroll', async ({page}) => {
  await page.evaluate(showLargeMatter);
  await jumpToYear(page, '2015');
  await expect(getRow(page, /C-14001 /)).toBeInViewport();
  await page.getByTestId('chronology-list').hover();

  await page.mouse.wheel(0, 2000);

  await expect(getRow(page, /C-14001 /)).not.toBeInViewport();
  await expect(page.getByTestId('sticky-year')).toContainText('2015');
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({timezoneId});

    test('shows the same date', async ({page}) => {
      await jumpToYear(page, '2022');

      await expect(getRow(page, /^9 March 2022, C-41/)).toContainText('9Mar');
    });
  });
}
