import {createDistanceGoal, createPaceGoal} from './paceGoal';
import {formatGoal, formatSignedDifference, OUTCOME_LABELS} from './paceResultText';

test('a miss on the fast side reads "Faster than target"', () => {
  expect(OUTCOME_LABELS.tooFast).toBe('Faster than target');
});

test('a distance goal names its distance and time', () => {
  expect(formatGoal(createDistanceGoal(10_000, 3300), 'km')).toBe('10.0 km in 55:00');
});

test.each([
  [4, '+0:04'],
  [-72, '−1:12'],
  [-0.3, '0:00'],
])('a difference of %d s/km is %s', (differenceS, expected) => {
  expect(formatSignedDifference(createPaceGoal(330), differenceS, 'km')).toBe(expected);
});

test('a pace difference of 10 s/km is 16 s per mile', () => {
  expect(formatSignedDifference(createPaceGoal(330), 10, 'mi')).toBe('+0:16');
});

test('a finish time difference does not depend on the units', () => {
  expect(formatSignedDifference(createDistanceGoal(5000, 1500), 10, 'mi')).toBe('+0:10');
});
