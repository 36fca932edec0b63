import {fireEvent, render, screen} from '@testing-library/react-native';
import {openDemoMatter} from '../dev/testing/openDemoMatter';
import {createTestStore} from '../dev/testing/createTestStore';
import {createSignedInStore} from '../dev/testing/signIn';
import {App} from './App';

// These render React Native's own components, which the browser preview replaces.
function renderApp({services, store}) {
  render(<App services={services} store={store} />);
}

test('a fresh install opens on Welcome', async () => {
  renderApp(await createTestStore());

  expect(await screen.findByText('Try the sample matter')).toBeOnTheScreen();
});

test('an account without matters sees the empty state', async () => {
  renderApp(await createSignedInStore());

  expect(await screen.findByText(/^No matters yet/)).toBeOnTheScreen();
});

test('Go to opens the typed page', async () => {
  renderApp(await openDemoMatter());
  const field = await screen.findByLabelText('Go to');

  fireEvent.changeText(field, 'C-41, 3');
  fireEvent(field, 'submitEditing');

  expect(await screen.findByText(/page 3 of 5/)).toBeOnTheScreen();
});
