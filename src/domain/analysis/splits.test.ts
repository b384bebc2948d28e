import fc from 'fast-check';
import {buildSteadySamples} from '../../../dev/testing/steadySamples';
import {computeSum} from '../arithmetic';
import {formatDuration} from '../units/format';
import {computeSplits, findSplitBoundaries} from './splits';

test('997 m at 299 s and 1,001 m at 300 s put the boundary at 299.75 s', () => {
  const before = {t: 299, distanceM: 997, movingS: 299};
  const after = {t: 300, distanceM: 1001, movingS: 300};
  expect(findSplitBoundaries(before, after, 'km')).toEqual([
    {index: 1, t: 299.75, distanceM: 1000, movingS: 299.75},
  ]);
});

test('a split of 299.75 s is shown as 5:00', () => {
  const samples = buildSteadySamples(
    {durationS: 299, speedMps: 997 / 299},
    {durationS: 1, speedMps: 4},
  );
  const [split] = computeSplits(samples, 'km');
  expect(split.durationS).toBeCloseTo(299.75);
  expect(formatDuration(split.paceS)).toBe('5:00');
});

test('the remainder is a last, partial split with a pace per whole unit', () => {
  expect(computeSplits(buildSteadySamples({durationS: 300, speedMps: 4}), 'km')).toMatchObject([
    {index: 1, distanceM: 1000, durationS: 250, paceS: 250},
    {index: 2, distanceM: 200, durationS: 50, paceS: 250},
  ]);
});

test('a run that ends on a boundary has no partial split', () => {
  expect(computeSplits(buildSteadySamples({durationS: 500, speedMps: 4}), 'km')).toHaveLength(2);
});

test('5:00 per kilometre gives mile splits of 1,609.344 m at 8:03', () => {
  const [split] = computeSplits(buildSteadySamples({durationS: 600, speedMps: 1000 / 300}), 'mi');
  expect(split.distanceM).toBe(1609.344);
  expect(formatDuration(split.paceS)).toBe('8:03');
});

test('standing counts in the duration of a split and not in its pace', () => {
  const samples = buildSteadySamples(
    {durationS: 100, speedMps: 4},
    {durationS: 30, speedMps: 0},
    {durationS: 150, speedMps: 4},
  );
  expect(computeSplits(samples, 'km')).toMatchObject([{durationS: 280, paceS: 250}]);
});

test('the heart rate of a split skips missing readings', () => {
  const samples = buildSteadySamples(
    {durationS: 1, speedMps: 4, hr: 150},
    {durationS: 2, speedMps: 4, hr: null},
    {durationS: 1, speedMps: 4, hr: 152},
  );
  expect(computeSplits(samples, 'km')[0].hr).toBe(151);
});

test('one second can cross several boundaries', () => {
  const splits = computeSplits(buildSteadySamples({durationS: 1, speedMps: 2500}), 'km');
  expect(splits.map(split => split.distanceM)).toEqual([1000, 1000, 500]);
});

test('a run with no distance has no splits', () => {
  expect(computeSplits(buildSteadySamples({durationS: 60, speedMps: 0}), 'km')).toEqual([]);
});

test('the splits add up to the distance of the run', () => {
  const segment = fc.record({
    durationS: fc.integer({min: 1, max: 200}),
    speedMps: fc.double({min: 0, max: 12, noNaN: true}),
  });
  fc.assert(
    fc.property(
      fc.array(segment, {minLength: 1}),
      fc.constantFrom('km', 'mi'),
      (segments, unit) => {
        const samples = buildSteadySamples(...segments);
        const totalM = computeSum(computeSplits(samples, unit).map(split => split.distanceM));
        expect(totalM).toBeCloseTo(samples[samples.length - 1].distanceM, 0);
      },
    ),
    {seed: 1},
  );
});
