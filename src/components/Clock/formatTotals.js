import {formatDuration, getUsedSeconds, groupRunsByDay} from 'domain/clock';
import {formatDate} from 'localization/format';
import strings from 'localization/strings';

/** Returns "Claimant 42:18 · Respondent 63:05". */
export function formatPartyTotals(parties, runs, now) {
  return parties
    .map(
      ({id, name}) =>
        `${name} ${formatDuration(getUsedSeconds(runs, id, now))}`,
    )
    .join(' · ');
}

/** Returns a line for each day and one for all days, for the tribunal's secretary. */
export function formatTotalsByDay({matterTitle, parties, runs, now}) {
  return [
    strings.clock.totalsHeading(matterTitle),
    ...groupRunsByDay(runs, now).map(
      ({dayStart, parts}) =>
        `${formatDate(dayStart)}: ${formatPartyTotals(parties, parts, now)}`,
    ),
    `${strings.clock.allDays}: ${formatPartyTotals(parties, runs, now)}`,
  ].join('\n');
}
