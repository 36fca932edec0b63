export const DAY_MS = 24 * 60 * 60 * 1000;
export const TRIAL_DAYS = 14;
const OFFLINE_GRACE_DAYS = 30;
const WARNING_DAYS = 5;

/**
 * What the tablet knows about an account's licence.
 * @typedef {object} LicenceRecord
 * @property {'trial'|'firm'|'none'} licenceType As GET /licence last reported it.
 * @property {number} trialStartedAt
 * @property {number} licenceExpiresAt
 * @property {boolean} hasAddon As Billing last reported it.
 * @property {number} checkedAt The `licenceTime` of the server's last answer.
 * @property {number} licenceTime The time by which the licence is judged. See `advanceLicenceTime`.
 * @property {number} deviceTime The tablet's clock when `licenceTime` was last set.
 */

/**
 * @typedef {object} Licence
 * @property {'trial'|'addon'|'firm'|'none'} type
 * @property {'trial'|'firm'|'offlineGrace'|null} limit What ends the licence, or has ended it.
 * @property {number|null} endsAt
 * @property {number|null} daysLeft
 * @property {boolean} isEndingSoon
 */

/** Adds the time that the tablet's clock moved forward, so setting it back neither rewinds nor pauses a licence. */
export function advanceLicenceTime(record, deviceTime) {
  const elapsedMs = Math.max(0, deviceTime - record.deviceTime);
  return {...record, deviceTime, licenceTime: record.licenceTime + elapsedMs};
}

/** Returns the record after the server's answer, which also corrects `licenceTime` after a clock error. */
export function applyServerLicence(record, serverLicence, deviceTime) {
  const {licenceType, trialStartedAt, licenceExpiresAt} = serverLicence;
  const licenceTime = Math.max(serverLicence.serverTime, deviceTime);
  return {
    licenceType,
    trialStartedAt,
    licenceExpiresAt,
    hasAddon: record?.hasAddon ?? false,
    checkedAt: licenceTime,
    licenceTime,
    deviceTime,
  };
}

function findServerLimit({trialStartedAt, licenceExpiresAt, checkedAt}) {
  const graceEndsAt = checkedAt + OFFLINE_GRACE_DAYS * DAY_MS;
  if (graceEndsAt < licenceExpiresAt) {
    return {limit: 'offlineGrace', endsAt: graceEndsAt};
  }
  const isTrial = licenceExpiresAt <= trialStartedAt + TRIAL_DAYS * DAY_MS;
  return {limit: isTrial ? 'trial' : 'firm', endsAt: licenceExpiresAt};
}

/**
 * Returns the better of the server's licence and the add-on, which never ends.
 * @type {(record: LicenceRecord) => Licence}
 */
export function evaluateLicence(record) {
  if (record.hasAddon) {
    return {
      type: 'addon',
      limit: null,
      endsAt: null,
      daysLeft: null,
      isEndingSoon: false,
    };
  }
  const {limit, endsAt} = findServerLimit(record);
  const daysLeft = Math.ceil((endsAt - record.licenceTime) / DAY_MS);
  if (record.licenceType === 'none' || daysLeft <= 0) {
    return {type: 'none', limit, endsAt, daysLeft: 0, isEndingSoon: false};
  }
  return {
    type: record.licenceType,
    limit,
    endsAt,
    daysLeft,
    isEndingSoon: daysLeft <= WARNING_DAYS,
  };
}
