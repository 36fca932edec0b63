import {useMemo} from 'react';
import {useSelector, useStore} from 'react-redux';
import {getPageSource} from 'domain/pageImage';
import {selectWorkspace} from 'store/workspace/slice';

export function usePageCache() {
  return useStore().pageCache;
}

/** Returns the PageSource that names `page` of `exhibit` to the page cache. */
export function usePageSource({filePath}, page) {
  const directory = useSelector(state => selectWorkspace(state).directory);
  return useMemo(
    () => getPageSource(directory, {filePath}, page),
    [directory, filePath, page],
  );
}
