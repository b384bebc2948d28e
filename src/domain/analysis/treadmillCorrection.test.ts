import {buildSteadySamples} from '../../../dev/testing/steadySamples';
import {applyTreadmillCorrection} from './treadmillCorrection';

test('a correction rescales distance, pace and step length, and nothing else', () => {
  const samples = buildSteadySamples({durationS: 100, speedMps: 4, stepLengthCm: 120, hr: 150});
  expect(applyTreadmillCorrection(samples, 500)[99]).toEqual({
    ...samples[99],
    distanceM: 500,
    paceSPerKm: 200,
    stepLengthCm: 150,
  });
});

test('a missing pace stays missing', () => {
  const samples = buildSteadySamples({durationS: 10, speedMps: 4}, {durationS: 1, speedMps: 0});
  expect(applyTreadmillCorrection(samples, 500)[10].paceSPerKm).toBeNull();
});

test('a run that recorded no distance gets a constant pace', () => {
  const samples = buildSteadySamples({durationS: 300, speedMps: 0});
  expect(applyTreadmillCorrection(samples, 1000)[149]).toMatchObject({
    distanceM: 500,
    movingS: 150,
    paceSPerKm: 300,
    stepLengthCm: null,
  });
});
