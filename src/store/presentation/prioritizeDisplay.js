import {call, delay, race, select} from 'redux-saga/effects';
import {waitUntil} from 'store/effects';
import {selectIsDisplayLoading} from './selectors';

/** Long enough for the display to load a prefetched image. */
export const MAX_TABLET_DELAY_MS = 100;

/** Postpones a saga's work until the display has drawn its page, by MAX_TABLET_DELAY_MS at most. */
export function* waitForDisplay() {
  if (yield select(selectIsDisplayLoading)) {
    yield race([
      call(waitUntil, state => !selectIsDisplayLoading(state)),
      delay(MAX_TABLET_DELAY_MS),
    ]);
  }
}

/**
 * Returns `store` for React. When the display gets a new page, subscribers are not notified until
 * it has drawn the page or MAX_TABLET_DELAY_MS has passed, because the display and the tablet share
 * one JavaScript thread and the tablet's render is much the longer.
 * `subscribeWithoutDelay` is the original `subscribe`.
 */
export function prioritizeDisplay(store) {
  function subscribe(listener) {
    let isLoading = selectIsDisplayLoading(store.getState());
    let timer = null;

    function notify() {
      clearTimeout(timer);
      timer = null;
      listener();
    }

    const unsubscribe = store.subscribe(() => {
      const wasLoading = isLoading;
      isLoading = selectIsDisplayLoading(store.getState());
      if (isLoading && !wasLoading) {
        timer = setTimeout(notify, MAX_TABLET_DELAY_MS);
      } else if (!isLoading || !timer) {
        notify();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }
  return {...store, subscribe, subscribeWithoutDelay: store.subscribe};
}
