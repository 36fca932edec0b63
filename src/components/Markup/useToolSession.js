import {useEffect, useMemo, useRef} from 'react';
import {useStore} from 'react-redux';
import {scheduleOnRN} from 'react-native-worklets';

import {useTool} from 'components/Viewer/useViewer';
import {markupEditAttempted} from 'store/markup/slice';
import {selectReadOnlyReason} from 'store/matter/selectors';

/** Draws nothing. The attempt is reported when the pointer lifts, so a pinch raises no notice. */
function createRefusedSession(store) {
  return {
    move() {},
    cancel() {},
    end: () => store.dispatch(markupEditAttempted()),
  };
}

/**
 * Registers the editing tool `name`, which runs on the JavaScript thread because a worklet cannot
 * call perfect-freehand. `startSession(point)` returns `{move(point), end(point), cancel()}`.
 */
export function useToolSession(name, startSession) {
  const store = useStore();
  const startSessionRef = useRef(startSession);
  useEffect(() => {
    startSessionRef.current = startSession;
  });

  const handlers = useMemo(() => {
    let session = null;

    function handleEvent(eventName, point) {
      if (eventName === 'start') {
        session = selectReadOnlyReason(store.getState())
          ? createRefusedSession(store)
          : startSessionRef.current(point);
      } else {
        session?.[eventName](point);
      }
    }

    const createHandler = eventName => point => {
      'worklet';
      scheduleOnRN(handleEvent, eventName, point);
    };

    return {
      onStart: createHandler('start'),
      onMove: createHandler('move'),
      onEnd: createHandler('end'),
      onCancel: createHandler('cancel'),
    };
  }, [store]);

  useTool(name, handlers);
}
