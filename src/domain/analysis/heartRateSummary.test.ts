import {buildSteadySamples} from '../../../dev/testing/steadySamples';
import {computeHeartRateHistogram, summarizeHeartRate} from './heartRateSummary';

function summarizeReadings(readings, maxHr = 200) {
  const samples = buildSteadySamples(...readings.map(hr => ({durationS: 1, speedMps: 3, hr})));
  return summarizeHeartRate(computeHeartRateHistogram(samples), maxHr);
}

test('150, two missing readings and 152 average 151', () => {
  expect(summarizeReadings([150, null, null, 152])).toMatchObject({averageBpm: 151, maxBpm: 152});
});

test('each second counts in its zone, and under 50% in none', () => {
  const {zones} = summarizeReadings([99, 100, 160, 179, 210]);
  expect(zones.map(zone => zone.durationS)).toEqual([1, 0, 0, 2, 1]);
});

test('a run without readings has no summary', () => {
  expect(summarizeReadings([null])).toBeNull();
});
