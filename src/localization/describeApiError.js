import strings from './strings';

/** Returns what happened and what to do, for an ApiError. */
export function describeApiError({code}) {
  return strings.account.errors[code] ?? strings.account.serverError;
}
