import {useQuery} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import {ApiError, ApiErrorCode} from 'http/apiError';
import {selectSession} from 'store/account/selectors';
import {sessionRejected} from 'store/account/slice';
import {selectAppState, selectIsOnline} from 'store/device/slice';
import {selectWorkspace} from 'store/workspace/slice';
import {useServices} from './useServices';

/** Returns a function that calls `backend[method]` with the current session, and reports a rejected token. */
export function useBackendMethod(method) {
  const dispatch = useDispatch();
  const {backend} = useServices();
  const session = useSelector(selectSession);
  return async (...requestArguments) => {
    if (!session) {
      throw new ApiError(
        ApiErrorCode.UNAUTHORIZED,
        `${method} needs a session`,
      );
    }
    try {
      return await backend[method](session, ...requestArguments);
    } catch (error) {
      if (error.code === ApiErrorCode.UNAUTHORIZED) {
        dispatch(sessionRejected(session));
      }
      throw error;
    }
  };
}

/**
 * Caches `backend[method]` for the open account, with the options of `useQuery`. It asks only while
 * the app is signed in, online and in the foreground, and again each time that it becomes so.
 */
export function useServerQuery(method, {enabled = true, ...options} = {}) {
  const callMethod = useBackendMethod(method);
  const workspaceId = useSelector(selectWorkspace).id;
  const canAsk = useSelector(
    state =>
      selectSession(state) !== null &&
      selectIsOnline(state) &&
      selectAppState(state) !== 'background',
  );
  return useQuery({
    queryKey: [workspaceId, method],
    queryFn: () => callMethod(),
    enabled: enabled && canAsk,
    networkMode: 'always',
    retry: false,
    gcTime: Infinity,
    ...options,
  });
}
