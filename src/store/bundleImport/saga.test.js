import {selectExhibits, selectMatter} from 'store/matter/selectors';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {sampleOpenRequested} from './slice';

test('opens the sample after importing it', async () => {
  const {store, select, waitForState} = await createTestStore();

  store.dispatch(sampleOpenRequested());
  await waitForState(selectMatter);

  expect(select(selectMatter).source).toBe('sample');
  expect(select(selectExhibits).map(({label}) => label)).toContain('C-41');
});
