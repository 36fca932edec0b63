import {v5 as createUuidV5} from 'uuid';
import {parseEmail} from 'domain/account';
import {DAY_MS, TRIAL_DAYS} from 'domain/licence';
import {ApiError, ApiErrorCode} from 'http/apiError';
import {TEST_CODE} from './testCredentials';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_CODE_ATTEMPTS = 5;

const normalizeKey = key => key.replace(/[\s-]/g, '').toUpperCase();

function requireEmail(text) {
  const email = parseEmail(text);
  if (!email) {
    throw new ApiError(ApiErrorCode.INVALID_EMAIL, 'email is not an address');
  }
  return email;
}

export function authenticate(state, {token}) {
  const user = state.users[state.emailsByToken[token]];
  if (!user) {
    throw new ApiError(ApiErrorCode.UNAUTHORIZED, 'token is not valid');
  }
  return user;
}

export function getLicence(state, {email, trialStartedAt}) {
  const serverTime = Date.now();
  const firmEndsAt = Math.max(
    0,
    ...Object.values(state.firmLicences)
      .filter(licence => licence.holderEmails.includes(email))
      .map(licence => licence.expiresAt),
  );
  const trialEndsAt = trialStartedAt + TRIAL_DAYS * DAY_MS;
  const typeWithoutFirm = serverTime < trialEndsAt ? 'trial' : 'none';
  return {
    licenceType: serverTime < firmEndsAt ? 'firm' : typeWithoutFirm,
    trialStartedAt,
    licenceExpiresAt: Math.max(firmEndsAt, trialEndsAt),
    serverTime,
  };
}

export function requestCode(state, request) {
  state.codes[requireEmail(request.email)] = {
    expiresAt: Date.now() + CODE_LIFETIME_MS,
    failureCount: 0,
  };
}

function consumeCode(state, email, code) {
  const issuedCode = state.codes[email];
  if (!issuedCode || issuedCode.expiresAt <= Date.now()) {
    throw new ApiError(ApiErrorCode.INVALID_CODE, 'email has no valid code');
  }
  if (issuedCode.failureCount >= MAX_CODE_ATTEMPTS) {
    throw new ApiError(ApiErrorCode.TOO_MANY_ATTEMPTS, 'code is blocked');
  }
  if (code !== TEST_CODE) {
    issuedCode.failureCount++;
    throw new ApiError(ApiErrorCode.INVALID_CODE, 'code is incorrect');
  }
  delete state.codes[email];
}

export function verifyCode(state, request) {
  const email = requireEmail(request.email);
  consumeCode(state, email, request.code);
  state.users[email] ??= {
    id: createUuidV5(`mailto:${email}`, createUuidV5.URL),
    email,
    trialStartedAt: Date.now(),
  };
  const user = state.users[email];
  const token = `test-token-${++state.sessionCount}`;
  state.emailsByToken[token] = email;
  const {serverTime, ...licence} = getLicence(state, user);
  return {token, user: {...user, ...licence}, serverTime};
}

export function addFirmLicence(state, {key, seatCount, expiresAt}) {
  state.firmLicences[normalizeKey(key)] = {
    seatCount,
    expiresAt,
    holderEmails: [],
  };
}

export function redeemLicenceKey(state, user, {key}) {
  const licence = state.firmLicences[normalizeKey(key)];
  if (!licence) {
    throw new ApiError(ApiErrorCode.INVALID_LICENCE_KEY, 'key is unknown');
  }
  if (licence.expiresAt <= Date.now()) {
    throw new ApiError(ApiErrorCode.LICENCE_KEY_EXPIRED, 'key has expired');
  }
  if (!licence.holderEmails.includes(user.email)) {
    if (licence.holderEmails.length >= licence.seatCount) {
      throw new ApiError(ApiErrorCode.NO_SEATS_AVAILABLE, 'no seat is free');
    }
    licence.holderEmails.push(user.email);
  }
  return getLicence(state, user);
}
