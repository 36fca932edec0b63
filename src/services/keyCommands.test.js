import NativeKeyCommands from '../../specs/NativeKeyCommands';
import {createKeyCommands} from './keyCommands';

jest.mock('../../specs/NativeKeyCommands', () => ({
  setEnabled: jest.fn(),
  onKeyCommand: () => ({remove() {}}),
}));

test('captures keys until the last subscriber unsubscribes', () => {
  const keyCommands = createKeyCommands();
  const unsubscribeFirst = keyCommands.subscribe(() => {});
  const unsubscribeSecond = keyCommands.subscribe(() => {});

  unsubscribeFirst();
  expect(NativeKeyCommands.setEnabled).toHaveBeenLastCalledWith(true);

  unsubscribeSecond();
  expect(NativeKeyCommands.setEnabled).toHaveBeenLastCalledWith(false);
});
