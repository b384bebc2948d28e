import {isFixUsable} from './fixQuality';

const FIX = {lat: 45, lon: 7, accM: 20, speedMps: null, ageMs: 0};

test('a fresh fix with an accuracy of 20 m is usable', () => {
  expect(isFixUsable(FIX)).toBe(true);
});

test.each([
  {accM: 21},
  {accM: 0},
  {accM: -1},
  {accM: null},
  {ageMs: 600_000},
  {lat: 91},
  {lon: NaN},
])('a fix with %j is not usable', fields => {
  expect(isFixUsable({...FIX, ...fields})).toBe(false);
});
