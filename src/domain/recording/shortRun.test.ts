import {isShortRun} from './shortRun';

test.each([
  [59, 500, true],
  [600, 99.9, true],
  [60, 100, false],
])('isShortRun at %d s and %d m is %s', (t, distanceM, expected) => {
  expect(isShortRun({t, distanceM})).toBe(expected);
});

test('a run with no sample is short', () => {
  expect(isShortRun(null)).toBe(true);
});
