import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'react-redux';

/** Calls `listener` with the value of `selector` on mount, and during each dispatch that changes it, before any render. */
export function useStoreListener(selector, listener) {
  const store = useStore();
  const notify = useEffectEvent(listener);

  useEffect(() => {
    let value = selector(store.getState());
    notify(value);
    return store.subscribeWithoutDelay(() => {
      const nextValue = selector(store.getState());
      if (nextValue !== value) {
        value = nextValue;
        notify(value);
      }
    });
  }, [store, selector]);
}
