import * as Sentry from '@sentry/react-native';
import Config from 'react-native-config';
import {createCrashReporter} from './crashReporter';

// The real SDK runs in these tests, from the global error handler to the request body.
jest.mock('react-native-config', () => ({}));

const EXHIBIT_TEXT = 'thruster';
const device = {platform: 'ios', systemMajorVersion: 18, appVersion: '1.0.0'};

let globalHandler;

function createError(message) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at renderPage (address at /var/Adduce.app/main.jsbundle:1:4711)`;
  return error;
}

/** Resolves to the request bodies sent after `error` reaches the global handler. */
async function reportError(error, {isFatal = true} = {}) {
  await globalHandler(error, isFatal);
  await new Promise(resolve => setImmediate(resolve));
  await Sentry.getClient().flush();
  return global.fetch.mock.calls.map(([, {body}]) =>
    Buffer.from(body).toString(),
  );
}

beforeAll(() => {
  global.ErrorUtils = {
    getGlobalHandler: () => () => {},
    setGlobalHandler: handler => (globalHandler = handler),
  };
  global.fetch = jest.fn();
});

beforeEach(() => {
  global.fetch.mockReset().mockResolvedValue(new Response(null, {status: 200}));
});

test('does not start without a DSN', () => {
  createCrashReporter({device}).start();

  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  beforeAll(() => {
    Config.SENTRY_DSN = 'https://key@sentry.example/1';
    createCrashReporter({device}).start();
  });

  test('reports the type and the stack of a crash', async () => {
    const [body] = await reportError(createError('failed'));

    expect(JSON.parse(body.split('\n')[2]).exception.values).toMatchObject([
      {
        type: 'TypeError',
        stacktrace: {
          frames: [{filename: 'app:///main.jsbundle', function: 'renderPage'}],
        },
      },
    ]);
  });

  test.each([
    ['its message', createError(`The port ${EXHIBIT_TEXT} failed`)],
    [
      'a message line that resembles a frame',
      createError(`Page\n    at ${EXHIBIT_TEXT} (${EXHIBIT_TEXT}.pdf:3:1)`),
    ],
    [
      'its name',
      Object.assign(createError('failed'), {name: `port ${EXHIBIT_TEXT}`}),
    ],
    [
      'its cause',
      Object.assign(createError('failed'), {cause: createError(EXHIBIT_TEXT)}),
    ],
    ['a thrown string', `The port ${EXHIBIT_TEXT} failed`],
    ['a thrown object', {[EXHIBIT_TEXT]: EXHIBIT_TEXT}],
  ])('reports a crash without the exhibit text in %s', async (_, error) => {
    const bodies = await reportError(error);

    expect(bodies).toHaveLength(1);
    expect(bodies[0]).not.toContain(EXHIBIT_TEXT);
  });

  test('does not report an error that is not a crash', async () => {
    expect(await reportError(createError('failed'), {isFatal: false})).toEqual(
      [],
    );
  });

  test('drops a report that cannot be delivered', async () => {
    global.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    await reportError(createError('first'));

    const bodies = await reportError(createError('second'));

    expect(bodies).toHaveLength(2);
    expect(bodies[1]).not.toBe(bodies[0]);
  });
});
