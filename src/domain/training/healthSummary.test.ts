import {buildAverages, buildHistory, buildWeeklyHistory} from '../../../dev/testing/trainingRuns';
import {computeTechniqueAverages} from '../technique/averages';
import {
  describeBaselineWait,
  describeHealthTrend,
  describeMissingRuns,
  describeStrengths,
} from './healthSummary';
import {computeTrainingLoad} from './trainingLoad';

test.each([
  [4, 4, 'Up 4 in 4 weeks'],
  [-12, 1, 'Down 12 in 1 week'],
  [0, 2, 'Same as 2 weeks ago'],
])('a change of %i over %i weeks is "%s"', (change, weekCount, expected) => {
  expect(describeHealthTrend({scores: [], change, weekCount})).toBe(expected);
});

test('strengths list a balanced load and the metrics rated good', () => {
  const load = computeTrainingLoad(buildWeeklyHistory([20, 20, 20, 20]));
  const averages = buildAverages({cadenceSpm: 160, leftPronationDeg: 15, balanceLeftPct: 55});
  expect(describeStrengths(load, averages)).toBe('Training load, step length and foot strike');
});

test('missing data is not a strength', () => {
  const load = computeTrainingLoad(buildHistory([]));
  expect(describeStrengths(load, computeTechniqueAverages([], 175))).toBeNull();
});

test('a runner with 2 runs needs 1 more', () => {
  expect(describeMissingRuns(computeTrainingLoad(buildWeeklyHistory([10])))).toBe('1 more run');
});

test('the baseline completes 21 days after the first run', () => {
  expect(describeBaselineWait(computeTrainingLoad(buildHistory([{daysAgo: 20}])))).toContain(
    'In 1 day,',
  );
});
