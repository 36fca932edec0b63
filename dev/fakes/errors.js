import {ErrorCode, ServiceError} from 'services/errorCodes';

/** Lets a test make the next write, or every write, fail with an `ErrorCode`. */
export function createWriteFailure() {
  let nextCode = null;
  let persistentCode = null;
  return {
    controls: {
      failNextWrite(code = ErrorCode.DISK_FULL) {
        nextCode = code;
      },
      /** Every write fails with `code` until this is called with null. */
      setWriteError(code) {
        persistentCode = code;
      },
    },
    throwIfSet() {
      const code = nextCode ?? persistentCode;
      nextCode = null;
      if (code) {
        throw new ServiceError(code, `simulated write failure: ${code}`);
      }
    },
  };
}
