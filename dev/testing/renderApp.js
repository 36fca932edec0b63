import {render} from '@testing-library/react-native';
import {App} from '../../src/App';
import {createTestStore} from './createTestStore';

/** Renders the whole app, on a new test store or on one that the test has prepared. */
export async function renderApp(testStore) {
  const result = testStore ?? (await createTestStore());
  render(<App services={result.services} store={result.store} />);
  return result;
}
