import {formatPace} from '../units/format';
import {
  createDistanceGoal,
  createGoalAtPace,
  createPaceGoal,
  getTargetBandSPerKm,
  stepGoal,
} from './paceGoal';

test.each([
  [330, 1, 'km', '5:35'],
  [330, -1, 'km', '5:25'],
  [312, 1, 'km', '5:15'],
  [312, -1, 'km', '5:10'],
  [300, 1, 'mi', '8:05'],
  [150, -1, 'km', '2:30'],
  [900, 1, 'mi', '24:08'],
])('%i s/km stepped by %i in %s is %s', (paceSPerKm, direction, units, expected) => {
  const goal = stepGoal(createPaceGoal(paceSPerKm), direction, units);
  expect(formatPace(goal.targetPaceS, units)).toBe(expected);
});

test('stepping a finish time updates the target pace', () => {
  expect(stepGoal(createDistanceGoal(5000, 1500), 1, 'km')).toMatchObject({
    targetTimeS: 1530,
    targetPaceS: 306,
  });
});

test('a finish time stays within 2:30-15:00 per kilometre', () => {
  expect(createDistanceGoal(42_195, 60).targetTimeS).toBe(6330);
});

test('the slowest finish time for 4.1 km is exactly 15:00 per kilometre', () => {
  expect(createDistanceGoal(4100, 9999).targetTimeS).toBe(3690);
});

test('a goal for another distance keeps the pace', () => {
  expect(createGoalAtPace(300, 10_000, 'km').targetTimeS).toBe(3000);
});

test('the target band of 5:00 per km is 4:51 to 5:09', () => {
  expect(getTargetBandSPerKm(createPaceGoal(300))).toEqual([291, 309]);
});
