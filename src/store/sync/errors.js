/** Why a matter does not sync, besides the codes of ApiError. Each is in `strings.sharing.problems`. */
export const SyncErrorCode = Object.freeze({
  KEY_MISSING: 'KEY_MISSING',
  RECORDS_REFUSED: 'RECORDS_REFUSED',
  REVISION_ENCRYPTED: 'REVISION_ENCRYPTED',
});

export class SyncError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'SyncError';
    this.code = code;
  }
}
