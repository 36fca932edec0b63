import {ErrorCode, ServiceError} from 'services/errorCodes';

/** Why a bundle is refused. Each code has a message in `strings.bundleImport.failures`. */
export const ImportErrorCode = Object.freeze({
  DAMAGED_ENCRYPTION: 'DAMAGED_ENCRYPTION',
  DISK_FULL: ErrorCode.DISK_FULL,
  EMPTY_FILE: 'EMPTY_FILE',
  HASH_MISMATCH: 'HASH_MISMATCH',
  INVALID_JSON: 'INVALID_JSON',
  MISSING_ENTRY: 'MISSING_ENTRY',
  NOT_A_BUNDLE: 'NOT_A_BUNDLE',
  OLDER_REVISION: 'OLDER_REVISION',
  TOO_LARGE: 'TOO_LARGE',
  UNSUPPORTED_ENCRYPTION: 'UNSUPPORTED_ENCRYPTION',
  WRONG_MATTER: 'WRONG_MATTER',
});

export class ImportError extends Error {
  /** @param {object} [details] The values that the user's message names. */
  constructor(code, details = {}) {
    super(`Import failed with ${code}: ${JSON.stringify(details)}`);
    this.name = 'ImportError';
    this.code = code;
    this.details = details;
  }
}

/** Cancels the import if the user's `answer` to a question is null or false. */
export function throwIfDeclined(answer) {
  if (!answer) {
    throw new ServiceError(ErrorCode.CANCELLED, 'The import was cancelled');
  }
}
