import {
  createArbiterState,
  handlePointerCancel,
  handlePointerDown,
  handlePointerMove,
  handlePointerUp,
} from './pointerArbiter.js';

const HANDLERS = {
  down: handlePointerDown,
  move: handlePointerMove,
  up: handlePointerUp,
  cancel: handlePointerCancel,
};
const POINTERS = {
  stylus: {id: 0, kind: 'stylus'},
  finger: {id: 1, kind: 'finger'},
  thumb: {id: 2, kind: 'finger'},
  palm: {id: 3, kind: 'finger'},
};
const FINGER_DRAWS = {hasTool: true, isFingerDrawingEnabled: true};
const STYLUS_DRAWS = {hasTool: true, isFingerDrawingEnabled: false};
const HAND_TOOL = {hasTool: false, isFingerDrawingEnabled: true};
const STROKE = ['toolStart', 'toolMove', 'toolEnd'];

/** `script` lists events as "pointer event x", 16 ms apart. */
function getCommands(options, script) {
  const state = createArbiterState();
  return script.split(', ').flatMap((step, index) => {
    const [name, event, x] = step.split(' ');
    const pointer = {
      ...POINTERS[name],
      x: Number(x),
      y: 0,
      pressure: 0.5,
      time: index * 16,
    };
    return HANDLERS[event](state, pointer, options);
  });
}

test.each([
  [
    'a finger draws while finger drawing is on',
    FINGER_DRAWS,
    'finger down 0, finger move 50, finger up 50',
    STROKE,
  ],
  [
    'a finger pans while finger drawing is off',
    STYLUS_DRAWS,
    'finger down 0, finger move 50, finger up 50',
    ['transform', 'navigationEnd'],
  ],
  [
    'a tap with a tool is a start and an end',
    STYLUS_DRAWS,
    'stylus down 0, stylus up 0',
    ['toolStart', 'toolEnd'],
  ],
  [
    'a stylus pans with the hand tool',
    HAND_TOOL,
    'stylus down 0, stylus move 50, stylus up 50',
    ['transform', 'navigationEnd'],
  ],
  [
    'a short touch with the hand tool is a tap',
    HAND_TOOL,
    'finger down 0, finger move 4, finger up 4',
    ['tap'],
  ],
  [
    'a palm before a stroke does nothing',
    STYLUS_DRAWS,
    'palm down 200, palm move 215, stylus down 0, palm move 300, stylus move 50, stylus up 50, palm move 400, palm up 400',
    STROKE,
  ],
  [
    'a palm during a stroke does nothing',
    FINGER_DRAWS,
    'stylus down 0, palm down 200, palm move 300, palm up 300, stylus move 50, stylus up 50',
    STROKE,
  ],
  [
    "the system's cancellation of a palm leaves the stroke",
    STYLUS_DRAWS,
    'palm down 200, stylus down 0, palm cancel 200, stylus move 50, stylus up 50',
    STROKE,
  ],
  [
    'a stylus cancels what a palm began to draw',
    FINGER_DRAWS,
    'palm down 200, stylus down 0, stylus move 50, palm up 200, stylus up 50',
    ['toolStart', 'toolCancel', ...STROKE],
  ],
  [
    'a cancelled stylus keeps its stroke',
    STYLUS_DRAWS,
    'stylus down 0, stylus move 50, stylus cancel 50',
    STROKE,
  ],
  [
    'a pinch cancels a finger stroke, and the last finger only pans',
    FINGER_DRAWS,
    'finger down 0, thumb down 100, thumb move 200, thumb up 200, finger move 50, finger up 50',
    ['toolStart', 'toolCancel', 'transform', 'transform', 'navigationEnd'],
  ],
  [
    'a two-finger touch is not a tap',
    HAND_TOOL,
    'finger down 0, thumb down 100, thumb up 100, finger up 0',
    [],
  ],
])('%s', (_, options, script, expectedNames) => {
  expect(getCommands(options, script).map(({name}) => name)).toEqual(
    expectedNames,
  );
});

test('two fingers zoom while a palm still rests', () => {
  const commands = getCommands(
    STYLUS_DRAWS,
    'stylus down 0, palm down 500, stylus up 0, finger down 0, thumb down 100, thumb move 200',
  );
  expect(commands.at(-1)).toMatchObject({
    name: 'transform',
    factor: 2,
    canSwipe: false,
  });
});

test('a stylus ends a swipe without turning the page', () => {
  const commands = getCommands(
    STYLUS_DRAWS,
    'palm down 500, palm move 100, stylus down 0',
  );
  expect(commands[1]).toMatchObject({name: 'navigationEnd', canSwipe: false});
});
