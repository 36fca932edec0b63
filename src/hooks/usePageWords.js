import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {pageWordsRequested, selectPageWords} from 'store/pageWords/slice';

/**
 * Returns the word boxes of the open page, or null while they load or `isEnabled` is false. They
 * update when the page is recognized. The store keeps one page, so all callers name the same one.
 */
export function usePageWords(exhibit, page, isEnabled = true) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (isEnabled) {
      dispatch(pageWordsRequested({exhibit, page}));
    }
  }, [dispatch, exhibit, page, isEnabled]);
  return useSelector(state =>
    isEnabled ? selectPageWords(state, exhibit, page) : null,
  );
}
