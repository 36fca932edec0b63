import {useMutation} from '@tanstack/react-query';

/** A mutation that fails at once while offline, and whose result (such as a token) is not cached. */
export function useRequest(sendRequest, options) {
  return useMutation({
    mutationFn: variables => sendRequest(variables),
    networkMode: 'always',
    gcTime: 0,
    ...options,
  });
}
