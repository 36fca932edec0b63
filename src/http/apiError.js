import {ErrorCode} from 'services/errorCodes';

/** The `code` values of server/openapi.yaml that the app handles, and two that only a client raises. */
export const ApiErrorCode = Object.freeze({
  INTERNAL_ERROR: 'internal_error',
  INVALID_CODE: 'invalid_code',
  INVALID_EMAIL: 'invalid_email',
  INVALID_LICENCE_KEY: 'invalid_licence_key',
  LICENCE_KEY_EXPIRED: 'licence_key_expired',
  MAIL_UNAVAILABLE: 'mail_unavailable',
  MATTER_NOT_FOUND: 'matter_not_found',
  NO_SEATS_AVAILABLE: 'no_seats_available',
  TOO_MANY_ATTEMPTS: 'too_many_attempts',
  TOO_MANY_REQUESTS: 'too_many_requests',
  UNAUTHORIZED: 'unauthorized',
  /** No reply arrived. */
  NETWORK: ErrorCode.NETWORK,
  /** The reply is not from an Adduce server, as from a hotel's captive portal or a proxy. */
  UNEXPECTED_RESPONSE: 'UNEXPECTED_RESPONSE',
});

/** It keeps no `cause`, because an axios error holds the request's token and body. */
export class ApiError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}
