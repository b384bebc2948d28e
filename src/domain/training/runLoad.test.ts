import {buildTrainingRun} from '../../../dev/testing/trainingRuns';
import {computeRunLoad} from './runLoad';

const RUN = buildTrainingRun({distanceKm: 10, paceSPerKm: 300});

test('10 km at 5:00 against a median of 6:00 has load 12', () => {
  const earlierRuns = [330, 360, 480].map(paceSPerKm => buildTrainingRun({daysAgo: 3, paceSPerKm}));
  expect(computeRunLoad(RUN, earlierRuns)).toBeCloseTo(12);
});

test.each([
  [180, 7],
  [600, 15],
])('the intensity factor is clamped against a median of %i s/km', (paceSPerKm, load) => {
  expect(computeRunLoad(RUN, [buildTrainingRun({daysAgo: 30, paceSPerKm})])).toBeCloseTo(load);
});

test.each([
  ['is 31 days earlier', {daysAgo: 31, paceSPerKm: 360}],
  ['is later', {daysAgo: -1, paceSPerKm: 360}],
  ['is slower than 15:00/km', {daysAgo: 1, paceSPerKm: 901}],
  ['is faster than 2:30/km', {daysAgo: 1, paceSPerKm: 149}],
])('the intensity factor is 1 when the only other run %s', (_, otherRun) => {
  expect(computeRunLoad(RUN, [buildTrainingRun(otherRun)])).toBe(10);
});

test('a run with no distance has load 0', () => {
  expect(computeRunLoad(buildTrainingRun({distanceKm: 0}), [buildTrainingRun({daysAgo: 1})])).toBe(
    0,
  );
});
