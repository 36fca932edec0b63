import {
  formatDuration,
  getUsedSeconds,
  groupRunsByDay,
  parseDuration,
  parseTimeOfDay,
} from './clock.js';

const getTime = (day, hours, minutes = 0) =>
  new Date(2027, 0, day, hours, minutes).getTime();
const createRun = (partyId, startedAt, endedAt) => ({
  partyId,
  startedAt,
  endedAt,
});

test('used time is the sum of the party’s own runs', () => {
  const runs = [
    createRun('C', 0, 60_000),
    createRun('R', 60_000, 90_000),
    createRun('C', 90_000, 150_000),
  ];

  expect(getUsedSeconds(runs, 'C', 999_000)).toBe(120);
});

test('an open run counts up to now', () => {
  expect(getUsedSeconds([createRun('C', 1000, null)], 'C', 31_000)).toBe(30);
});

test('setting the system clock back subtracts nothing from earlier runs', () => {
  const runs = [createRun('C', 0, 60_000), createRun('C', 500_000, null)];

  expect(getUsedSeconds(runs, 'C', 100_000)).toBe(60);
});

test('a run that passes midnight counts on both days', () => {
  const run = createRun('C', getTime(11, 23, 50), getTime(12, 0, 20));

  const days = groupRunsByDay([run], getTime(13, 0));

  expect(days.map(({parts}) => getUsedSeconds(parts, 'C'))).toEqual([
    600, 1200,
  ]);
});

test.each([
  [0, '0:00'],
  [120, '2:00'],
  [3785, '63:05'],
])('%i seconds read %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  ['45', 2700],
  [' 45:30 ', 2730],
  ['45:75', null],
  ['-5', null],
  ['', null],
])('duration "%s" parses to %s', (text, expected) => {
  expect(parseDuration(text)).toBe(expected);
});

test.each([
  ['9:30', getTime(11, 9, 30)],
  ['14.05', getTime(11, 14, 5)],
  ['24:00', null],
])('time of day "%s" parses on the day given', (text, expected) => {
  expect(parseTimeOfDay(text, getTime(11, 12))).toBe(expected);
});
