import {
  advanceLicenceTime,
  applyServerLicence,
  DAY_MS,
  evaluateLicence,
} from './licence.js';

const START = Date.UTC(2026, 0, 1);
const getTime = day => START + day * DAY_MS;

/** The record after the server answered on `checkDay`. */
function createRecord(licenceType, expiryDay, checkDay = 0, previous = null) {
  return applyServerLicence(
    previous,
    {
      licenceType,
      trialStartedAt: START,
      licenceExpiresAt: getTime(expiryDay),
      serverTime: getTime(checkDay),
    },
    getTime(checkDay),
  );
}

/** Evaluates `record` after the tablet's clock has shown each of `days` in turn. */
const evaluateOnDays = (record, ...days) =>
  evaluateLicence(
    days.reduce(
      (current, day) => advanceLicenceTime(current, getTime(day)),
      record,
    ),
  );

const TRIAL = createRecord('trial', 14);
const FIRM = createRecord('firm', 365);

test.each([
  [0, {type: 'trial', daysLeft: 14, isEndingSoon: false}],
  [8.9, {type: 'trial', daysLeft: 6, isEndingSoon: false}],
  [9, {type: 'trial', daysLeft: 5, isEndingSoon: true}],
  [13.99, {type: 'trial', daysLeft: 1, isEndingSoon: true}],
  [14, {type: 'none', limit: 'trial', isEndingSoon: false}],
])('evaluates a trial after %d days', (day, expected) => {
  expect(evaluateOnDays(TRIAL, day)).toMatchObject(expected);
});

test.each([
  [24, {type: 'firm', isEndingSoon: false}],
  [25, {type: 'firm', limit: 'offlineGrace', isEndingSoon: true}],
  [30, {type: 'none', limit: 'offlineGrace'}],
])('evaluates a firm licence after %d days offline', (day, expected) => {
  expect(evaluateOnDays(FIRM, day)).toMatchObject(expected);
});

test('starts the offline grace again at each check', () => {
  expect(evaluateOnDays(createRecord('firm', 365, 40, FIRM), 69).type).toBe(
    'firm',
  );
});

test('ends a firm licence at its expiry, within the offline grace', () => {
  expect(evaluateOnDays(createRecord('firm', 20), 20)).toMatchObject({
    type: 'none',
    limit: 'firm',
  });
});

test('prefers the add-on to an ended server licence', () => {
  const record = createRecord('none', 14, 100, {hasAddon: true});

  expect(evaluateOnDays(record, 1000).type).toBe('addon');
});

test('does not revive a trial when the clock is set back', () => {
  expect(evaluateOnDays(TRIAL, 15, 1).type).toBe('none');
});

test('goes on counting after the clock is set back', () => {
  expect(evaluateOnDays(TRIAL, 10, -100, -97).daysLeft).toBe(1);
});

test('uses the time of the server when the clock is behind it', () => {
  const serverLicence = {...TRIAL, serverTime: getTime(13)};

  const record = applyServerLicence(null, serverLicence, getTime(-100));

  expect(evaluateLicence(record).daysLeft).toBe(1);
});

test('recovers at the next check from a clock that was briefly ahead', () => {
  const ended = advanceLicenceTime(TRIAL, getTime(400));

  expect(evaluateLicence(createRecord('trial', 14, 2, ended)).daysLeft).toBe(
    12,
  );
});
