import {formatTotalsByDay} from './formatTotals';

const getTime = (day, hours, minutes) =>
  new Date(2027, 0, day, hours, minutes).getTime();

test('the totals have a line for each day and one for all days', () => {
  const text = formatTotalsByDay({
    matterTitle: 'Halvard v. Corvane',
    parties: [
      {id: 'C', name: 'Claimant'},
      {id: 'R', name: 'Respondent'},
    ],
    runs: [
      {
        partyId: 'C',
        startedAt: getTime(11, 10, 0),
        endedAt: getTime(11, 10, 45),
      },
      {partyId: 'R', startedAt: getTime(12, 10, 0), endedAt: null},
    ],
    now: getTime(12, 11, 5),
  });

  expect(text.split('\n')).toEqual([
    'Halvard v. Corvane: time used (minutes:seconds)',
    '11 January 2027: Claimant 45:00 · Respondent 0:00',
    '12 January 2027: Claimant 0:00 · Respondent 65:00',
    'All days: Claimant 45:00 · Respondent 65:00',
  ]);
});
