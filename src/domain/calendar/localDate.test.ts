import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  filterLastDays,
  formatLocalDate,
  formatRelativeDate,
  getLocalDate,
  getLocalHour,
  getWeekStart,
} from './localDate';

test.each([
  [60, '2027-01-25', 0],
  [0, '2027-01-24', 23],
  [-480, '2027-01-24', 15],
])('23:30 UTC at an offset of %i minutes is %s, hour %i', (utcOffsetMinutes, localDate, hour) => {
  const epochMs = Date.parse('2027-01-24T23:30:00Z');
  expect(getLocalDate(epochMs, utcOffsetMinutes)).toBe(localDate);
  expect(getLocalHour(epochMs, utcOffsetMinutes)).toBe(hour);
});

test.each([
  ['2027-01-18', '2027-01-18'],
  ['2027-01-24', '2027-01-18'],
  ['2027-01-01', '2026-12-28'],
  ['2027-03-28', '2027-03-22'],
])('the week of %s starts on Monday %s', (localDate, weekStart) => {
  expect(getWeekStart(localDate)).toBe(weekStart);
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.integer({min: -5000, max: 5000}), dayCount => {
      expect(countDaysBetween('2027-01-24', addDays('2027-01-24', dayCount))).toBe(dayCount);
    }),
    {seed: 1},
  );
});

test('the last 7 days are today and the 6 dates before it', () => {
  const items = ['2027-01-17', '2027-01-18', '2027-01-24', '2027-01-25'].map(localDate => ({
    localDate,
  }));
  expect(filterLastDays(items, '2027-01-24', 7)).toEqual([
    {localDate: '2027-01-18'},
    {localDate: '2027-01-24'},
  ]);
});

test('formatLocalDate applies a date-fns pattern', () => {
  expect(formatLocalDate('2027-01-24', 'EEEE d MMMM')).toBe('Sunday 24 January');
});

test.each([
  ['2027-01-24', 'Today'],
  ['2027-01-23', 'Yesterday'],
  ['2027-01-18', 'Monday'],
  ['2027-01-17', '17 Jan'],
  ['2027-01-25', '25 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('on 24 January 2027, %s is "%s"', (localDate, expected) => {
  expect(formatRelativeDate(localDate, '2027-01-24')).toBe(expected);
});
