import fc from 'fast-check';
import {buildSteadySamples} from '../../../dev/testing/steadySamples';
import {computeChartSeries} from './chartSeries';

function listHeartRates(samples) {
  return computeChartSeries(samples, 'hr').map(point => point.value);
}

test('a four-hour run keeps each one-second peak', () => {
  const hour = {durationS: 3600, speedMps: 3, hr: 140};
  const peaks = [170, 185, 100].map(hr => ({durationS: 1, speedMps: 3, hr}));
  const samples = buildSteadySamples(hour, peaks[0], hour, peaks[1], hour, peaks[2], hour);
  expect(listHeartRates(samples).filter(hr => hr !== 140)).toEqual([170, 185, 100]);
});

test('noise is averaged, apart from the extremes of the run', () => {
  const samples = buildSteadySamples({durationS: 3000, speedMps: 3}).map(sample => ({
    ...sample,
    hr: sample.t % 2 === 0 ? 149 : 151,
  }));
  expect(listHeartRates(samples).filter(hr => Math.round(hr) !== 150)).toHaveLength(2);
});

test('a strap drop-out breaks the line', () => {
  const samples = buildSteadySamples(
    {durationS: 600, speedMps: 3, hr: 140},
    {durationS: 300, speedMps: 3, hr: null},
    {durationS: 600, speedMps: 3, hr: 150},
  );
  expect([...new Set(listHeartRates(samples))]).toEqual([140, null, 150]);
});

test('a run without a strap has no heart-rate points', () => {
  expect(listHeartRates(buildSteadySamples({durationS: 60, speedMps: 3}))).toEqual([]);
});

test('a run with no distance has no points', () => {
  expect(listHeartRates(buildSteadySamples({durationS: 60, speedMps: 0, hr: 90}))).toEqual([]);
});

test('any series has at most 300 ascending points, with both extremes', () => {
  const segment = fc.record({
    durationS: fc.integer({min: 1, max: 5}),
    speedMps: fc.integer({min: 1, max: 6}),
    hr: fc.integer({min: 60, max: 200}),
  });
  fc.assert(
    fc.property(fc.array(segment, {minLength: 1, maxLength: 1000, size: 'max'}), segments => {
      const points = computeChartSeries(buildSteadySamples(...segments), 'hr');
      const distancesM = points.map(point => point.distanceM);
      const values = points.map(point => point.value);
      const readings = segments.map(({hr}) => hr);
      expect(points.length).toBeLessThanOrEqual(300);
      expect(distancesM).toEqual([...distancesM].sort((left, right) => left - right));
      expect(Math.min(...values)).toBe(Math.min(...readings));
      expect(Math.max(...values)).toBe(Math.max(...readings));
    }),
    {seed: 1, numRuns: 30},
  );
});
