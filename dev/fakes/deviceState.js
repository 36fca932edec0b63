import {createEmitter, createObservable} from 'services/observable';

export function createFakeBattery() {
  let level = 0.9;
  return {
    getLevel: async () => level,

    setLevel(nextLevel) {
      level = nextLevel;
    },
  };
}

export function createFakeNetwork() {
  const isConnected = createObservable(true);
  return {
    subscribe: isConnected.subscribe,

    getIsConnected: isConnected.getValue,
    setConnected: isConnected.setValue,
  };
}

export function createFakeAppState() {
  const state = createObservable('active');
  return {
    subscribe: state.subscribe,

    setState: state.setValue,
  };
}

export function createFakeLinks() {
  const emitter = createEmitter();
  let initialUrl = null;
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: emitter.subscribe,

    openUrl: emitter.emit,
    setInitialUrl(url) {
      initialUrl = url;
    },
  };
}

export function createFakeKeyCommands() {
  const emitter = createEmitter();
  return {
    subscribe: emitter.subscribe,

    pressKey(key, {hasCommandModifier = false} = {}) {
      emitter.emit({key, hasCommandModifier});
    },
  };
}

/** For `keepAwake` and `appSwitcherOverlay`. */
export function createFakeToggle() {
  const isEnabled = createObservable(false);
  return {
    setEnabled: isEnabled.setValue,

    getIsEnabled: isEnabled.getValue,
  };
}
