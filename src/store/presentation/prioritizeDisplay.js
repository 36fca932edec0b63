import {getPageKey} from 'domain/markup/content';
import {selectShownPageCount} from 'store/shownPages/slice';
import {selectPresentationFrame} from './selectors';

/** Long enough for the display to load a prefetched image. */
export const MAX_TABLET_DELAY_MS = 100;

function getDisplayProgress(state) {
  const frame = selectPresentationFrame(state);
  return {
    pageKey: frame && getPageKey(frame),
    shownCount: selectShownPageCount(state),
  };
}

/**
 * Returns `store` for React. When the display gets a new page, subscribers are not notified until
 * it has drawn the page or MAX_TABLET_DELAY_MS has passed, because the display and the tablet share
 * one JavaScript thread and the tablet's render is much the longer.
 * `subscribeWithoutDelay` is the original `subscribe`.
 */
export function prioritizeDisplay(store) {
  function subscribe(listener) {
    let progress = getDisplayProgress(store.getState());
    let timer = null;

    function notify() {
      clearTimeout(timer);
      timer = null;
      listener();
    }

    const unsubscribe = store.subscribe(() => {
      const previous = progress;
      progress = getDisplayProgress(store.getState());
      if (progress.pageKey && progress.pageKey !== previous.pageKey) {
        timer ??= setTimeout(notify, MAX_TABLET_DELAY_MS);
      } else if (
        !timer ||
        !progress.pageKey ||
        progress.shownCount !== previous.shownCount
      ) {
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
