import fc from 'fast-check';
import {convertPaceFromUnits, convertPaceToUnits} from './conversion';
import {formatCount, formatDistance, formatDuration, formatNumber, formatPace} from './format';
import {computePaceSPerKm} from './pace';

test.each([
  [359.6, '6:00'],
  [303, '5:03'],
])('a pace of %d s/km is %s', (paceSPerKm, expected) => {
  expect(formatPace(paceSPerKm, 'km')).toBe(expected);
});

test('a duration of 3,599.6 s is 1:00:00', () => {
  expect(formatDuration(3599.6)).toBe('1:00:00');
});

test('5:00 per kilometre is 8:03 per mile', () => {
  expect(formatPace(300, 'mi')).toBe('8:03');
});

test('1,609.344 m is one mile', () => {
  expect(formatDistance(1609.344, 'mi')).toBe('1.00');
});

test.each([0, 1e-12])('a speed of %d m/s has no pace', speedMps => {
  expect(computePaceSPerKm(10 * speedMps, 10)).toBeNull();
});

test.each([null, NaN, Infinity, 1e15])('a pace of %p is shown as a dash', paceSPerKm => {
  expect(formatPace(paceSPerKm, 'km')).toBe('—');
});

test('a negative value that rounds to zero has no sign', () => {
  expect(formatNumber(-0.04, 1)).toBe('0.0');
});

test('a count of one takes the singular', () => {
  expect([formatCount(1, 'run'), formatCount(2, 'run')]).toEqual(['1 run', '2 runs']);
});

test('minutes and seconds of a duration are always under 60', () => {
  fc.assert(
    fc.property(fc.double({min: 0, max: 1e6, noNaN: true}), durationS => {
      expect(formatDuration(durationS)).toMatch(/^(\d+:[0-5]\d|[1-5]?\d):[0-5]\d$/);
    }),
    {seed: 1},
  );
});

test('a pace converted to miles and back is unchanged', () => {
  fc.assert(
    fc.property(fc.double({min: 150, max: 900, noNaN: true}), paceSPerKm => {
      expect(convertPaceFromUnits(convertPaceToUnits(paceSPerKm, 'mi'), 'mi')).toBeCloseTo(
        paceSPerKm,
        9,
      );
    }),
    {seed: 1},
  );
});
