/** Values of `error.code` that every adapter and every fake uses for the same failure. */
export const ErrorCode = Object.freeze({
  AUTHENTICATION_LOCKED_OUT: 'AUTHENTICATION_LOCKED_OUT',
  AUTHENTICATION_REJECTED: 'AUTHENTICATION_REJECTED',
  BIOMETRY_NOT_ENROLLED: 'BIOMETRY_NOT_ENROLLED',
  CANCELLED: 'CANCELLED',
  CORRUPT_ARCHIVE: 'CORRUPT_ARCHIVE',
  DECRYPTION_FAILED: 'DECRYPTION_FAILED',
  DISK_FULL: 'DISK_FULL',
  NETWORK: 'NETWORK',
  NOT_FOUND: 'NOT_FOUND',
  PASSWORD_REQUIRED: 'PASSWORD_REQUIRED',
  SECRET_INVALIDATED: 'SECRET_INVALIDATED',
  UNREADABLE_PDF: 'UNREADABLE_PDF',
  UNSAFE_PATH: 'UNSAFE_PATH',
});

export class ServiceError extends Error {
  constructor(code, message, cause) {
    super(message, {cause});
    this.name = 'ServiceError';
    this.code = code;
  }
}
