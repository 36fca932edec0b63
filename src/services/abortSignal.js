import {ErrorCode, ServiceError} from './errorCodes';

export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new ServiceError(ErrorCode.CANCELLED, 'signal was aborted');
  }
}
