import {buildTrainingRun, HEIGHT_CM} from '../../../dev/testing/trainingRuns';
import {generateSamples} from '../../../dev/simulator/generateSamples';
import {clampValue} from '../arithmetic';
import type {Sample} from '../model/sample';
import {computeTechniqueAverages} from './averages';
import {computeExpectedCadenceSpm, computeExpectedStepLengthCm} from './expectedForm';
import {computeTechniqueTotals} from './totals';

const {samples: runningSamples} = generateSamples({
  seed: 1,
  heightCm: HEIGHT_CM,
  runType: 'indoor',
  segments: [{durationS: 120, paceSPerKm: 330}],
});

function averageSamples(samples: Sample[]) {
  const {distanceM, movingS} = samples[samples.length - 1];
  return computeTechniqueAverages(
    [{technique: computeTechniqueTotals(samples), distanceM, movingS}],
    HEIGHT_CM,
  );
}

test('the expected form at 175 cm and 3 m/s is 168 spm and 107 cm', () => {
  expect(computeExpectedCadenceSpm(3, 175)).toBe(168);
  expect(computeExpectedStepLengthCm(3, 175)).toBeCloseTo(107, 0);
});

test('every average is null with no runs', () => {
  expect(new Set(Object.values(computeTechniqueAverages([], HEIGHT_CM)))).toEqual(new Set([null]));
});

test('runs are weighted by their steps', () => {
  const runs = [
    buildTrainingRun({distanceKm: 9, leftPronationDeg: 10}),
    buildTrainingRun({distanceKm: 1, leftPronationDeg: 0}),
  ];
  expect(computeTechniqueAverages(runs, HEIGHT_CM).left?.pronationDeg).toBeCloseTo(9);
});

test.each([
  [134, 170],
  [135, (60 * 170 ** 2 + 60 * 135 ** 2) / (60 * 170 + 60 * 135)],
])('a minute at %i spm and a minute at 170 spm average %d spm', (cadenceSpm, expectedSpm) => {
  const samples = runningSamples.map(sample => ({
    ...sample,
    cadenceSpm: sample.t <= 60 ? 170 : cadenceSpm,
  }));
  expect(averageSamples(samples).cadenceSpm).toBeCloseTo(expectedSpm);
});

test('the seconds whose cadence window overlaps a walk break are left out', () => {
  const samples = runningSamples.map(sample => {
    const windowWalkingS = clampValue(Math.min(sample.t - 40, 90 - sample.t), 0, 10);
    return {...sample, cadenceSpm: 167 - 5.7 * windowWalkingS};
  });
  expect(averageSamples(samples).cadenceSpm).toBe(167);
});

test('a jog that hovers at 135 spm keeps its running seconds', () => {
  const samples = runningSamples.map(sample => ({...sample, cadenceSpm: 134 + 2 * (sample.t % 2)}));
  expect(averageSamples(samples).cadenceSpm).toBe(136);
});

test('timestamp rounding does not put a cadence of 155 spm under 155', () => {
  const samples = runningSamples.map(sample => ({...sample, cadenceSpm: 154.998}));
  expect(averageSamples(samples).cadenceSpm).toBe(155);
});

test('a run with one insole has no balance and no averages for the other foot', () => {
  const samples = runningSamples.map(sample => ({...sample, left: null, balanceLeftPct: null}));
  expect(averageSamples(samples)).toMatchObject({
    left: null,
    balanceLeftPct: null,
    pronationDeg: expect.any(Number),
  });
});

test('a treadmill correction scales step length and keeps cadence', () => {
  const run = buildTrainingRun({distanceKm: 5, paceSPerKm: 360, cadenceSpm: 1000 / 6});
  const averages = computeTechniqueAverages([{...run, distanceM: 5500}], HEIGHT_CM);
  expect(averages.stepLengthCm).toBeCloseTo(110);
  expect(averages.cadenceSpm).toBeCloseTo(1000 / 6);
});

test.each([149, 901])('a run at %i s/km is left out of step length', paceSPerKm => {
  expect(computeTechniqueAverages([buildTrainingRun({paceSPerKm})], HEIGHT_CM)).toMatchObject({
    stepLengthCm: null,
    stepLengthPctOfExpected: null,
  });
});

test('a fast runner at the expected cadence has 100% of the expected step length', () => {
  const run = buildTrainingRun({paceSPerKm: 200, cadenceSpm: 188});
  expect(computeTechniqueAverages([run], HEIGHT_CM).stepLengthPctOfExpected).toBeCloseTo(100);
});
