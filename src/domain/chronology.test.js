import {buildChronology, UNDATED} from './chronology.js';

function listRows(dates) {
  const exhibits = dates.map((date, index) => ({
    label: `C-${index + 1}`,
    date,
  }));
  return buildChronology(exhibits).rows.map(
    row => row.exhibit?.label ?? row.year,
  );
}

test('lists exhibits by date under their year', () => {
  expect(listRows(['2022-01-01', '2021-12-31', '2021-02-03'])).toEqual([
    '2021',
    'C-3',
    'C-2',
    '2022',
    'C-1',
  ]);
});

test('puts a partial date at the start of its period', () => {
  expect(listRows(['2020-04-01', '2020-04', '2020-03-31', '2020'])).toEqual([
    '2020',
    'C-4',
    'C-3',
    'C-2',
    'C-1',
  ]);
});

test('lists undated exhibits last', () => {
  expect(listRows([null, '2021', null])).toEqual([
    '2021',
    'C-2',
    UNDATED,
    'C-1',
    'C-3',
  ]);
});

test('keeps the order of exhibits of the same date', () => {
  expect(listRows(['2021-05-05', '2021-05-05'])).toEqual([
    '2021',
    'C-1',
    'C-2',
  ]);
});

test('gives each header its count and its row index', () => {
  const exhibits = [{date: '2021'}, {date: '2021-06'}, {date: '2023'}];
  expect(buildChronology(exhibits).headers).toEqual([
    {year: '2021', count: 2, rowIndex: 0},
    {year: '2023', count: 1, rowIndex: 3},
  ]);
});
