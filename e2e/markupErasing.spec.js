import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {
  CROSSING_LINE,
  drawLine,
  getMarkupShapes,
  getOnlyMarkup,
  getToolbarButton,
  openWithTool,
  selectTool,
} from './support/markup';

// A low battery pauses text recognition, which these tests do not need.
test.use({appOptions: {batteryLevel: 0.1}});

test.beforeEach(({app, demoBundles}) =>
  openWithTool(app, demoBundles.editable, 'Pen'),
);

test.describe('the eraser', () => {
  test.beforeEach(async ({app, page}) => {
    await drawLine(app);
    await drawLine(app, [
      {x: 0.2, y: 0.7},
      {x: 0.7, y: 0.7},
    ]);
    await selectTool(page, 'Eraser');
    await drawLine(app, CROSSING_LINE);
    await expect(getMarkupShapes(page)).toHaveCount(1);
  });

  test('deletes only the stroke that it touches', async ({app}) => {
    expect((await getOnlyMarkup(app)).path.points[0][1]).toBeCloseTo(0.7, 2);
  });

  test('can be undone and redone', async ({page}) => {
    await getToolbarButton(page, 'Undo').click();
    await expect(getMarkupShapes(page)).toHaveCount(2);

    await getToolbarButton(page, 'Redo').click();
    await expect(getMarkupShapes(page)).toHaveCount(1);
  });
});

test('Clear page offers Undo', async ({app, page}) => {
  await drawLine(app);
  await drawLine(app, CROSSING_LINE);
  await getToolbarButton(page, 'Colour and options').click();

  await pressButton(page, 'Clear page');
  await expect(getMarkupShapes(page)).toHaveCount(0);
  await page.getByText('Undo', {exact: true}).click();

  await expect(getMarkupShapes(page)).toHaveCount(2);
});
