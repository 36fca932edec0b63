import {createTestStore} from '../../../dev/testing/createTestStore';
import {
  fingerDrawingChanged,
  selectHasUsedStylus,
  selectIsFingerDrawingEnabled,
  stylusDetected,
} from './slice';

test('the first use of a stylus turns finger drawing off', async () => {
  const {store, select} = await createTestStore();

  store.dispatch(stylusDetected());

  expect(select(selectIsFingerDrawingEnabled)).toBe(false);
});

test('finger drawing, once restored, outlasts a restart and the stylus', async () => {
  const app = await createTestStore();
  app.store.dispatch(stylusDetected());
  app.store.dispatch(fingerDrawingChanged(true));

  const {store, select, waitForState} = await app.restart();
  await waitForState(selectHasUsedStylus);
  store.dispatch(stylusDetected());

  expect(select(selectIsFingerDrawingEnabled)).toBe(true);
});
