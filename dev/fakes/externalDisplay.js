import {createObservable} from 'services/observable';

export const DISPLAYS = {
  '16:9': {name: 'HDMI display', width: 1280, height: 720, scale: 1},
  '4:3': {name: 'Projector', width: 1024, height: 768, scale: 1},
};

export function createFakeExternalDisplay() {
  const display = createObservable(null);
  const element = createObservable(null);
  return {
    subscribe: display.subscribe,
    render: element.setValue,

    getElement: element.getValue,
    subscribeToElement: element.subscribe,
    connect(description = DISPLAYS['16:9']) {
      display.setValue(description);
    },
    disconnect() {
      element.setValue(null);
      display.setValue(null);
    },
  };
}
