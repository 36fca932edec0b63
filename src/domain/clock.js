import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import {groupBy} from './groupBy.js';

/** @typedef {{id: string, partyId: string, startedAt: number, endedAt: number|null}} ClockRun */

/** A run never ends before it starts, even if the system clock was set back. */
function getRunEnd(run, now) {
  return Math.max(run.startedAt, run.endedAt ?? now);
}

function convertToSeconds(milliseconds) {
  return Math.floor(milliseconds / 1000);
}

export function getRunSeconds(run, now) {
  return convertToSeconds(getRunEnd(run, now) - run.startedAt);
}

export function getUsedSeconds(runs, partyId, now) {
  return convertToSeconds(
    runs
      .filter(run => run.partyId === partyId)
      .reduce((sum, run) => sum + getRunEnd(run, now) - run.startedAt, 0),
  );
}

function splitAtMidnight(run, now) {
  const end = getRunEnd(run, now);
  const parts = [];
  let startedAt = run.startedAt;
  do {
    const nextMidnight = startOfDay(addDays(startedAt, 1)).getTime();
    parts.push({...run, startedAt, endedAt: Math.min(end, nextMidnight)});
    startedAt = nextMidnight;
  } while (startedAt < end);
  return parts;
}

/**
 * Groups `runs` by local day, earliest first. A run that passes midnight is divided.
 * @returns {{dayStart: number, parts: ClockRun[]}[]}
 */
export function groupRunsByDay(runs, now) {
  const partsByDay = groupBy(
    runs.flatMap(run => splitAtMidnight(run, now)),
    part => startOfDay(part.startedAt).getTime(),
  );
  return [...partsByDay]
    .map(([dayStart, parts]) => ({dayStart, parts}))
    .sort((first, second) => first.dayStart - second.dayStart);
}

/** Returns minutes and seconds, as "2:00" or "63:05", since allotments are set in minutes. */
export function formatDuration(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Reads "45" or "45:30" as seconds, or returns null. */
export function parseDuration(text) {
  const match = /^(\d{1,5})(?::([0-5]\d))?$/.exec(text.trim());
  return match ? Number(match[1]) * 60 + Number(match[2] ?? 0) : null;
}

/** Returns the time `text` ("9:30", "09.30") on the local day of `timestamp`, or null. */
export function parseTimeOfDay(text, timestamp) {
  const match = /^([01]?\d|2[0-3])[:.]([0-5]\d)$/.exec(text.trim());
  return match
    ? new Date(timestamp).setHours(Number(match[1]), Number(match[2]), 0, 0)
    : null;
}
