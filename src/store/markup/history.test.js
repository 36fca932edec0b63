import {selectToast} from 'store/toast/slice';
import {
  addStroke,
  BLUE,
  deleteMarkups,
  listColors,
  openMarkedPage,
  RED,
  redoEdit,
  restartAt,
  undoEdit,
} from '../../../dev/testing/markups';
import {openDemoMatter} from '../../../dev/testing/openDemoMatter';
import {selectCurrentMarkups} from './selectors';

let app;

beforeEach(async () => {
  app = await openDemoMatter();
  await openMarkedPage(app, 'C-41', 3);
});

test('undoing a deletion creates a new id', () => {
  const markup = addStroke(app);
  deleteMarkups(app, [markup]);

  undoEdit(app);

  const [restored] = app.select(selectCurrentMarkups);
  expect(restored.path).toEqual(markup.path);
  expect(restored.id).not.toBe(markup.id);
});

test('steps back and forth through strokes and Clear page', () => {
  deleteMarkups(app, [addStroke(app), addStroke(app, {colour: BLUE})]);

  const steps = [
    undoEdit,
    undoEdit,
    undoEdit,
    redoEdit,
    redoEdit,
    redoEdit,
  ].map(step => {
    step(app);
    return listColors(app);
  });

  expect(steps).toEqual([[RED, BLUE], [RED], [], [RED], [RED, BLUE], []]);
});

test('an undo is saved', async () => {
  addStroke(app);
  addStroke(app, {colour: BLUE});
  undoEdit(app);

  app = await restartAt(app, 'C-41', 3);

  expect(listColors(app)).toEqual([RED]);
});

test('a new stroke ends redo', () => {
  addStroke(app);
  undoEdit(app);
  addStroke(app, {colour: BLUE});

  redoEdit(app);

  expect(listColors(app)).toEqual([BLUE]);
});

test('the toast of Clear page undoes it', () => {
  deleteMarkups(app, [addStroke(app)]);

  app.dispatch(app.select(selectToast).button.action);

  expect(listColors(app)).toEqual([RED]);
});

test('a new stroke dismisses the toast whose Undo would now delete it', () => {
  deleteMarkups(app, [addStroke(app)]);

  addStroke(app, {colour: BLUE});

  expect(app.select(selectToast)).toBeNull();
});

test('undo never changes another page', () => {
  addStroke(app);
  app.openPage('C-41', 4);

  undoEdit(app);

  app.openPage('C-41', 3);
  expect(listColors(app)).toEqual([RED]);
});
