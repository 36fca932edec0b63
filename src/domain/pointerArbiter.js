/**
 * Decides what each pointer on the page does: use the tool, move the page, or nothing (a palm).
 * Every function is a worklet.
 *
 * @typedef {object} Pointer
 * @property {number} id
 * @property {'stylus'|'finger'|'mouse'} kind
 * @property {number} x In view points.
 * @property {number} y
 * @property {number} pressure
 * @property {number} time In milliseconds.
 *
 * The handlers change `state` in place and return a list of commands:
 * `toolStart`, `toolMove`, `toolEnd` and `tap` with `pointer`; `toolCancel`;
 * `transform` with `from`, `to`, `factor` and `canSwipe`; `navigationEnd` with `velocity` and `canSwipe`.
 */

const TAP_SLOP = 10;
/** A palm that settles before the stylus lands slides further than a tap does. */
const PALM_SLOP = 24;
const MAX_TAP_DURATION_MS = 350;
/** A pointer that paused for this long before lifting has no velocity. */
const MAX_VELOCITY_AGE_MS = 100;
const AT_REST = {x: 0, y: 0};

export function createArbiterState() {
  'worklet';
  return {
    /** @type {'idle'|'tool'|'pending'|'navigation'} */
    mode: 'idle',
    /** The one or two pointers that act. Any other pointer is ignored until it lifts. */
    pointers: [],
    hasPinched: false,
  };
}

export function getDistance(first, second) {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getCenter(pointers) {
  'worklet';
  const [first, second = first] = pointers;
  return {x: (first.x + second.x) / 2, y: (first.y + second.y) / 2};
}

function getSpan(pointers) {
  'worklet';
  return pointers.length === 2
    ? Math.max(1, getDistance(pointers[0], pointers[1]))
    : 1;
}

function trackPointer(pointer) {
  'worklet';
  const {x, y, time} = pointer;
  return {...pointer, start: {x, y, time}, velocity: AT_REST};
}

/** Ends whatever the acting pointers were doing, without a stroke, a tap or a page turn. */
export function interruptPointers(state) {
  'worklet';
  const {mode} = state;
  Object.assign(state, createArbiterState());
  if (mode === 'navigation') {
    return [{name: 'navigationEnd', velocity: AT_REST, canSwipe: false}];
  }
  return mode === 'tool' ? [{name: 'toolCancel'}] : [];
}

/** @param {{hasTool: boolean, isFingerDrawingEnabled: boolean}} options */
export function handlePointerDown(state, pointer, options) {
  'worklet';
  const [first] = state.pointers;
  if (first?.kind === 'stylus') {
    return [];
  }
  if (first && pointer.kind !== 'stylus') {
    if (state.pointers.length === 2) {
      return [];
    }
    const wasUsingTool = state.mode === 'tool';
    state.mode = wasUsingTool ? 'pending' : state.mode;
    state.pointers = [trackPointer(first), trackPointer(pointer)];
    state.hasPinched = true;
    return wasUsingTool ? [{name: 'toolCancel'}] : [];
  }
  const commands = interruptPointers(state);
  const usesTool =
    options.hasTool &&
    (pointer.kind !== 'finger' || options.isFingerDrawingEnabled);
  state.mode = usesTool ? 'tool' : 'pending';
  state.pointers = [trackPointer(pointer)];
  return usesTool ? [...commands, {name: 'toolStart', pointer}] : commands;
}

function movePointer(previous, pointer) {
  'worklet';
  const duration = Math.max(8, pointer.time - previous.time);
  const velocity = {
    x: (previous.velocity.x + (pointer.x - previous.x) / duration) / 2,
    y: (previous.velocity.y + (pointer.y - previous.y) / duration) / 2,
  };
  return {...previous, ...pointer, kind: previous.kind, velocity};
}

export function handlePointerMove(state, pointer, options) {
  'worklet';
  if (!state.pointers.some(({id}) => id === pointer.id)) {
    return [];
  }
  let previousPointers = state.pointers;
  state.pointers = previousPointers.map(previous =>
    previous.id === pointer.id ? movePointer(previous, pointer) : previous,
  );
  if (state.mode === 'tool') {
    return [{name: 'toolMove', pointer}];
  }
  if (state.mode === 'pending') {
    const mayBePalm =
      pointer.kind === 'finger' && !options.isFingerDrawingEnabled;
    const slop = mayBePalm ? PALM_SLOP : TAP_SLOP;
    if (state.pointers.every(item => getDistance(item, item.start) < slop)) {
      return [];
    }
    state.mode = 'navigation';
    previousPointers = state.pointers.map(({start}) => start);
  }
  return [
    {
      name: 'transform',
      from: getCenter(previousPointers),
      to: getCenter(state.pointers),
      factor: getSpan(state.pointers) / getSpan(previousPointers),
      canSwipe: !state.hasPinched,
    },
  ];
}

export function handlePointerUp(state, pointer) {
  'worklet';
  const tracked = state.pointers.find(({id}) => id === pointer.id);
  if (!tracked) {
    return [];
  }
  if (state.pointers.length === 2) {
    state.pointers = state.pointers
      .filter(item => item !== tracked)
      .map(item => trackPointer(item));
    return [];
  }
  const {mode, hasPinched} = state;
  Object.assign(state, createArbiterState());
  if (mode === 'tool') {
    // The pressure at lift-off is zero, so the last one is kept.
    const {kind, pressure} = tracked;
    return [{name: 'toolEnd', pointer: {...pointer, kind, pressure}}];
  }
  if (mode === 'navigation') {
    const isMoving =
      !hasPinched && pointer.time - tracked.time < MAX_VELOCITY_AGE_MS;
    const velocity = isMoving ? tracked.velocity : AT_REST;
    return [{name: 'navigationEnd', velocity, canSwipe: !hasPinched}];
  }
  const isTap =
    !hasPinched && pointer.time - tracked.start.time < MAX_TAP_DURATION_MS;
  return isTap ? [{name: 'tap', pointer}] : [];
}

/** The system cancels a finger that it takes for a palm. A cancelled stylus keeps its stroke. */
export function handlePointerCancel(state, pointer) {
  'worklet';
  const tracked = state.pointers.find(({id}) => id === pointer.id);
  if (!tracked) {
    return [];
  }
  return state.mode === 'tool' && tracked.kind === 'stylus'
    ? handlePointerUp(state, pointer)
    : interruptPointers(state);
}
