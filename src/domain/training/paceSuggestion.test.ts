import {buildHistory, buildTrainingRun, HEIGHT_CM} from '../../../dev/testing/trainingRuns';
import {computeFormTargets, computePaceSuggestion} from './paceSuggestion';

const TEN_KM = {distanceKm: 10, paceSPerKm: 300};

test('10 km at 5:00 suggests 287.8 s/km', () => {
  expect(computePaceSuggestion(buildHistory([TEN_KM]), null)).toMatchObject({
    paceSPerKm: expect.closeTo(287.8, 1),
    isEasedForCadence: false,
  });
});

test('a cadence under 165 spm makes the suggestion 2% slower', () => {
  expect(computePaceSuggestion(buildHistory([{...TEN_KM, cadenceSpm: 164}]), null)).toMatchObject({
    paceSPerKm: expect.closeTo(293.5, 1),
    isEasedForCadence: true,
  });
});

test('a target distance converts the suggestion to that distance', () => {
  expect(computePaceSuggestion(buildHistory([TEN_KM]), 10_000)?.paceSPerKm).toBeCloseTo(300);
});

test('the source is the run with the best equivalent pace, not the fastest run', () => {
  const history = buildHistory([{distanceKm: 2, paceSPerKm: 285}, TEN_KM]);
  expect(computePaceSuggestion(history, null)?.sourceRun.distanceM).toBe(10_000);
});

test.each([{distanceKm: 0.99}, {paceSPerKm: 149}, {paceSPerKm: 901}, {daysAgo: 28}])(
  'a run with %j gives no suggestion',
  run => {
    expect(computePaceSuggestion(buildHistory([run]), null)).toBeNull();
  },
);

test('the suggestion is always a valid target pace', () => {
  expect(computePaceSuggestion(buildHistory([{paceSPerKm: 890}]), 42_195)?.paceSPerKm).toBe(900);
});

test('with no history, the form targets are the expected form', () => {
  expect(computeFormTargets(1000 / 3, [], HEIGHT_CM)).toEqual({
    cadenceSpm: expect.closeTo(168),
    stepLengthCm: expect.closeTo(107.1, 1),
  });
});

test('the cadence target comes from the runs near the target pace', () => {
  const runs = [
    {paceSPerKm: 300, cadenceSpm: 178},
    {paceSPerKm: 400, cadenceSpm: 150},
  ].map(buildTrainingRun);
  expect(computeFormTargets(300, runs, HEIGHT_CM).cadenceSpm).toBeCloseTo(178);
});

test('with no run near the target pace, the cadence target rises 10 spm per m/s', () => {
  const runs = [buildTrainingRun({paceSPerKm: 400, cadenceSpm: 170})];
  expect(computeFormTargets(250, runs, HEIGHT_CM).cadenceSpm).toBeCloseTo(185);
});

test('a cadence under 165 spm is raised by 5%', () => {
  const runs = [buildTrainingRun({paceSPerKm: 300, cadenceSpm: 160})];
  expect(computeFormTargets(300, runs, HEIGHT_CM).cadenceSpm).toBeCloseTo(168);
});
