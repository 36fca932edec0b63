import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServerQuery} from 'hooks/useServerQuery';
import {selectIsLicenceLoaded} from 'store/licence/selectors';
import {licenceReceived} from 'store/licence/slice';

const CHECK_INTERVAL_MS = 60 * 60 * 1000;
const RETRY_INTERVAL_MS = 5 * 60 * 1000;

/** Rechecks the licence whenever the server can be asked, and hands each new answer to the store. */
export function LicenceCheck() {
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectIsLicenceLoaded);
  const {data, isFetchedAfterMount, isSuccess} = useServerQuery('getLicence', {
    enabled: isLoaded,
    refetchInterval: query =>
      query.state.error ? RETRY_INTERVAL_MS : CHECK_INTERVAL_MS,
  });
  // An answer that was cached before a sign-out is not a new check.
  const answer = isFetchedAfterMount && isSuccess ? data : null;

  useEffect(() => {
    if (answer) {
      dispatch(licenceReceived(answer));
    }
  }, [answer, dispatch]);

  return null;
}
