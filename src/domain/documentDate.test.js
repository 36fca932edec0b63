import {parseDateReadings, selectDate} from './documentDate.js';

const readDate = (text, dateOrder) =>
  selectDate(parseDateReadings(text), dateOrder);

test.each([
  '4 March 2019',
  'March 4, 2019',
  '4 Mar. 2019',
  '4th of March 2019',
  'Monday, 4 March 2019',
  '4-Mar-19',
  '2019-03-04',
  '2019/3/4',
  '20190304',
  '2019-03-04T23:30:00Z',
  '04.03.2019',
  '[4 MARCH 2019]',
  '4-6 March 2019',
  'March 4–6, 2019',
  '4 March to 2 April 2019',
  '4 March 2019 - 2 April 2020',
  '4 and 5 March 2019',
])('reads "%s" as 4 March 2019', text => {
  expect(readDate(text)).toEqual({date: '2019-03-04', isAmbiguous: false});
});

test.each([
  ['March 2019', '2019-03'],
  ['Sept. 2019', '2019-09'],
  ['Mar-19', '2019-03'],
  ['00/03/2019', '2019-03'],
  ['03/2019', '2019-03'],
  ['2019-03', '2019-03'],
  ['2019', '2019'],
  ['00/00/2019', '2019'],
  ['2019-2021', '2019'],
])('reads "%s" as the partial date %s', (text, date) => {
  expect(readDate(text).date).toBe(date);
});

test.each(['', ' ', 'undated', 'Undated', 'n.d.', 'various', 'N/A', '–'])(
  'reads "%s" as undated',
  text => {
    expect(readDate(text)).toEqual({date: null, isAmbiguous: false});
  },
);

test.each([
  '31/02/2019',
  '29 February 2019',
  '2019-13-04',
  '4 Marsh 2019',
  'March 19',
  '43528',
  'soon',
])('does not read "%s" as a date', text => {
  expect(parseDateReadings(text)).toBeNull();
});

test('does not guess the order of day and month', () => {
  expect(readDate('04/03/2019')).toEqual({date: null, isAmbiguous: true});
});

test.each([
  ['dmy', '2019-03-04'],
  ['mdy', '2019-04-03'],
])('follows the order %s', (dateOrder, date) => {
  expect(readDate('04/03/2019', dateOrder).date).toBe(date);
});

test('reads a two-digit year as one in the past', () => {
  expect(readDate('25/03/98').date).toBe('1998-03-25');
});
