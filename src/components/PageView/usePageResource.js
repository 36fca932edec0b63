import {useEffect, useEffectEvent, useState} from 'react';
import {getRequestKey, getSourceKey} from 'domain/pageImage';

/**
 * Returns the result of `acquire()` for `key`, and never a result for an earlier key.
 * `cachedValue` is returned until then. A change of `variant` acquires again.
 */
function useResource({key, variant, cachedValue, acquire}) {
  const [result, setResult] = useState(null);
  const acquireLease = useEffectEvent(acquire);
  const settle = useEffectEvent(outcome => {
    if (outcome.value !== cachedValue) {
      setResult({key, ...outcome});
    }
  });

  useEffect(() => {
    let isCurrent = true;
    const {promise, release} = acquireLease();
    promise.then(
      value => isCurrent && settle({value}),
      error => isCurrent && settle({error}),
    );
    return () => {
      isCurrent = false;
      release?.();
    };
  }, [key, variant]);

  const ownResult = result?.key === key ? result : {};
  const value = cachedValue ?? ownResult.value ?? null;
  return {value, error: value ? null : ownResult.error};
}

/** @returns {{pageSize: {width: number, height: number}|null, error?: Error}} */
export function usePageSize(pageCache, source, attemptCount = 0) {
  const {value, error} = useResource({
    key: `${getSourceKey(source)}/${attemptCount}`,
    cachedValue: pageCache.peekPageSize(source),
    acquire: () => ({promise: pageCache.getPageSize(source)}),
  });
  return {pageSize: value, error};
}

/** Leases the image for `request` while the component is mounted. */
export function useCachedImage(pageCache, request, priority) {
  const {value, error} = useResource({
    key: getRequestKey(request),
    variant: priority,
    cachedValue: pageCache.peekImage(request),
    acquire: () => pageCache.acquireImage(request, priority),
  });
  return {image: value, error};
}
