import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {openBundle, openPage, waitForPage} from './support/viewer';

const getNoteField = page => page.getByRole('textbox', {name: 'Your note'});
const getNotesPanel = page => page.getByRole('region', {name: 'Notes'});

// A low battery pauses text recognition, whose writes would use up `failNextWrite`.
test.use({appOptions: {batteryLevel: 0.1}});

test.describe('a note', () => {
  test.beforeEach(async ({app, page, demoBundles}) => {
    await openBundle(app, demoBundles.editable);
    await openPage(page, 'C-41', 3);
    await pressButton(page, 'Note');
  });

  test('survives a reload while it is typed', async ({app, page}) => {
    await getNoteField(page).pressSequentially('Ask about the storm');

    await app.reload();

    await pressButton(page, 'Note');
    await expect(getNoteField(page)).toHaveValue('Ask about the storm');
  });

  test('belongs to its exhibit', async ({page}) => {
    await getNoteField(page).fill('Ask about the storm');

    await openPage(page, 'C-44', 1);

    await expect(getNoteField(page)).toHaveValue('');
    await expect(
      page
        .getByRole('button', {name: /^C-41/})
        .getByRole('img', {name: 'Has a note'}),
    ).toBeVisible();
  });

  test('stays in its field and says so when it cannot be saved', async ({
    app,
    page,
  }) => {
    await app.callService('database', 'failNextWrite');

    await getNoteField(page).fill('Ask about the storm');

    await expect(page.getByText('Not saved', {exact: true})).toBeVisible();
    await expect(getNoteField(page)).toHaveValue('Ask about the storm');
  });
});

test.describe('the Notes tab', () => {
  test.beforeEach(async ({app, page}) => {
    await app.openSample();
    await pressButton(page, 'Notes');
  });

  test('jumps to a marked page', async ({page}) => {
    await getNotesPanel(page)
      .getByRole('button', {name: /^Page 4/})
      .click();

    await waitForPage(page, 'C-12, page 4');
    await expect(page.getByRole('img', {name: 'Has markings'})).toHaveCount(2);
  });

  test('filters by the text of a note and opens it', async ({page}) => {
    await page.getByRole('textbox', {name: 'Filter notes'}).fill('visser');
    await expect(
      getNotesPanel(page).getByRole('button', {name: /You/}),
    ).toHaveCount(1);

    await getNotesPanel(page)
      .getByRole('button', {name: /Dr Visser/})
      .click();

    await waitForPage(page, 'C-44, page 1');
    await expect(getNoteField(page)).toHaveValue(/^Dr Visser/);
  });
});
