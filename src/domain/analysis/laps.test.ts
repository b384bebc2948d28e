import {buildSteadySamples} from '../../../dev/testing/steadySamples';
import {computeLaps} from './laps';

const SAMPLES = buildSteadySamples({durationS: 100, speedMps: 4});

test('a run in which Lap was never pressed has no laps', () => {
  expect(computeLaps(SAMPLES, [])).toEqual([]);
});

test('the finish closes the last lap', () => {
  expect(computeLaps(SAMPLES, [40.5])).toEqual([
    {index: 1, distanceM: 162, durationS: 40.5, paceSPerKm: 250},
    {index: 2, distanceM: 238, durationS: 59.5, paceSPerKm: 250},
  ]);
});

test.each([[[0, 40]], [[40, 40]], [[40, 100]], [[40, 100.7]]])(
  'lap times %j give no empty lap',
  lapTimesS => {
    expect(computeLaps(SAMPLES, lapTimesS).map(lap => lap.durationS)).toEqual([40, 60]);
  },
);
