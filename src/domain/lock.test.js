import {isRelockDue} from './lock.js';

const START = {wallTime: 0, monotonicTime: 0};

test.each([
  ['59 s', 59000, 59000, false],
  ['60 s', 60000, 60000, true],
  ['an hour of sleep, which the monotonic clock misses', 3600000, 1000, true],
  ['an hour, with the clock set back to hide it', 5000, 3600000, true],
  ['10 s, with the clock set back a day', -86400000, 10000, true],
  ['10 s, with a small network correction', 9500, 10000, false],
])('decides after %s', (_, wallTime, monotonicTime, expected) => {
  expect(isRelockDue(START, {wallTime, monotonicTime})).toBe(expected);
});
