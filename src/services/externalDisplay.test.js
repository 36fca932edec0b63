import {act, render, screen} from '@testing-library/react-native';
import {AppRegistry, Text} from 'react-native';
import NativeExternalDisplay from '../../specs/NativeExternalDisplay';
import {createExternalDisplay} from './externalDisplay';

jest.mock('../../specs/NativeExternalDisplay', () => ({
  start: jest.fn(),
  onDisplayChange: jest.fn(),
  onDisplayDisconnect: jest.fn(),
}));

const DISPLAY = {name: 'Projector', width: 1920, height: 1080, scale: 1};

const connectDisplay = () =>
  NativeExternalDisplay.onDisplayChange.mock.lastCall[0](DISPLAY);
const disconnectDisplay = () =>
  NativeExternalDisplay.onDisplayDisconnect.mock.lastCall[0]();

/** Mounts the component whose name the adapter gave to native code. */
function mountSurface() {
  const [componentName] = NativeExternalDisplay.start.mock.lastCall;
  const [, getComponent] = AppRegistry.registerComponent.mock.calls.findLast(
    ([name]) => name === componentName,
  );
  const Root = getComponent();
  render(<Root />);
}

let externalDisplay;

beforeEach(() => {
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation(() => {});
  externalDisplay = createExternalDisplay();
});

test('reports the display at once and on every change', () => {
  const listener = jest.fn();
  externalDisplay.subscribe(listener);
  connectDisplay();
  disconnectDisplay();

  expect(listener.mock.calls).toEqual([[null], [DISPLAY], [null]]);
});

test('is black before an element is rendered', () => {
  mountSurface();

  expect(screen.toJSON()).toMatchObject({
    props: {style: {backgroundColor: 'black'}},
    children: null,
  });
});

test('shows the rendered element on the second surface', () => {
  connectDisplay();
  mountSurface();
  act(() => externalDisplay.render(<Text>C-41</Text>));

  expect(screen.getByText('C-41')).toBeOnTheScreen();
});

test('does not show the previous element after a reconnection', () => {
  connectDisplay();
  externalDisplay.render(<Text>C-41</Text>);
  disconnectDisplay();
  connectDisplay();
  mountSurface();

  expect(screen.queryByText('C-41')).toBeNull();
});
