import fc from 'fast-check';
import {computeDistanceAxis, computeValueAxis, findNearestPoint} from './chartAxis';

test('cadence from 163 to 176 gets ticks at 160, 170 and 180', () => {
  expect(computeValueAxis([163, 170, 176]).ticks).toEqual([160, 170, 180]);
});

test('a constant value lies inside its axis', () => {
  expect(computeValueAxis([170, 170]).ticks).toEqual([165, 170, 175]);
});

test('a stop does not stretch the pace axis', () => {
  expect(computeValueAxis([325, 330, 335, 3000]).max).toBe(340);
});

test('the axis includes a target that the run never reached', () => {
  expect(computeValueAxis([400, 405], [330]).min).toBeLessThanOrEqual(330);
});

test('the axis spans every typical value with at most four ticks', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({min: 300, max: 500}), {minLength: 1}), values => {
      const {min, max, ticks} = computeValueAxis(values);
      expect(min < Math.min(...values) && max > Math.max(...values) && ticks.length <= 4).toBe(
        true,
      );
    }),
    {seed: 1},
  );
});

test.each([
  [8, [0, 2, 4, 6, 8]],
  [0.83, [0, 0.2, 0.4, 0.6, 0.8]],
  [42.2, [0, 10, 20, 30, 40]],
])('a distance of %d has the ticks %j', (distance, expectedTicks) => {
  expect(computeDistanceAxis(distance).ticks).toEqual(expectedTicks);
});

test('the cursor selects the point nearest in distance', () => {
  const points = [100, 200, 300].map(distanceM => ({distanceM, value: 1}));
  expect(findNearestPoint(points, 240).distanceM).toBe(200);
});
