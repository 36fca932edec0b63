import {Linking} from 'react-native';
import {createLinks} from './links';

test('passes the URL of an event to the listener', () => {
  const listener = jest.fn();
  createLinks().subscribe(listener);
  const [eventName, handleEvent] = Linking.addEventListener.mock.lastCall;

  handleEvent({url: 'app://matter/1'});

  expect(eventName).toBe('url');
  expect(listener).toHaveBeenCalledWith('app://matter/1');
});
