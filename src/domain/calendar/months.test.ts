import {getMonthEnd, listMonthWeeks, shiftMonth} from './months';

test('the month before January is December of the previous year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test('February ends on the 29th in a leap year', () => {
  expect(getMonthEnd('2028-02')).toBe('2028-02-29');
});

test('January 2027 starts on a Friday', () => {
  expect(listMonthWeeks('2027-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test.each([
  ['2027-02', 4],
  ['2027-01', 5],
  ['2027-05', 6],
])('%s has %d rows', (month, expectedRowCount) => {
  expect(listMonthWeeks(month)).toHaveLength(expectedRowCount);
});
