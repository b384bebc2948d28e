import {createDefaultTitle} from './runTitle';

test.each([
  ['03:59', 'outdoor', 'Night run'],
  ['07:12', 'outdoor', 'Morning run'],
  ['12:30', 'outdoor', 'Lunch run'],
  ['15:00', 'outdoor', 'Afternoon run'],
  ['18:00', 'indoor', 'Evening treadmill'],
  ['22:00', 'outdoor', 'Night run'],
])('a run at local time %s of type %s is titled %s', (time, type, expected) => {
  const run = {type, startedAt: `2027-01-24T${time}:00+09:00`, utcOffsetMinutes: 540};
  expect(createDefaultTitle(run)).toBe(expected);
});
