import {buildHistory, buildWeeklyHistory} from '../../../dev/testing/trainingRuns';
import {computeHealthScore, computeHealthTrend, getRiskLevel} from './healthScore';

test('steady training with good form scores 100', () => {
  expect(computeHealthScore(buildWeeklyHistory([20, 20, 20, 20]))).toEqual({
    date: '2027-01-24',
    score: 100,
    risk: 'low',
    factors: [],
  });
});

test('a ratio of 1.5 costs 12 points', () => {
  expect(computeHealthScore(buildWeeklyHistory([20, 20, 20, 36]))).toMatchObject({
    score: 88,
    factors: [{code: 'loadHigh', severity: 12, measurement: '1.50× your usual week'}],
  });
});

test('a ratio of 0.6 costs 12 points, with advice that allows for a taper, illness or rest', () => {
  expect(computeHealthScore(buildWeeklyHistory([34, 34, 34, 18]))?.factors).toMatchObject([
    {
      code: 'loadLow',
      severity: 12,
      advice: expect.stringMatching(/taper, illness or planned rest/),
    },
  ]);
});

test('the full load penalty alone scores 70, which is low risk', () => {
  expect(computeHealthScore(buildWeeklyHistory([10, 10, 10, 60]))).toMatchObject({
    score: 70,
    risk: 'low',
  });
});

test('the ratio costs nothing while the baseline is being built', () => {
  expect(computeHealthScore(buildWeeklyHistory([10, 10, 60]))?.score).toBe(100);
});

test('factors are listed in descending severity', () => {
  const form = {cadenceSpm: 150, leftPronationDeg: 13, rightPronationDeg: 13, balanceLeftPct: 54};
  expect(computeHealthScore(buildWeeklyHistory([20, 20, 20, 36], form))?.factors).toMatchObject([
    {code: 'pronation', severity: 20},
    {code: 'loadHigh', severity: 12},
    {code: 'balance', severity: 10},
    {code: 'cadence', severity: 5},
  ]);
});

test('form penalties read 30 days', () => {
  const history = buildHistory([
    {daysAgo: 30, balanceLeftPct: 40},
    {daysAgo: 29, balanceLeftPct: 58},
    {},
  ]);
  expect(computeHealthScore(history)?.factors).toMatchObject([{code: 'balance', severity: 10}]);
});

test('there is no score with no run in 28 days', () => {
  expect(computeHealthScore(buildHistory([{daysAgo: 28}]))).toBeNull();
});

test.each([
  [70, 'low'],
  [69, 'moderate'],
  [50, 'moderate'],
  [49, 'high'],
])('a score of %i is %s risk', (score, risk) => {
  expect(getRiskLevel(score)).toBe(risk);
});

test('the trend compares the score with 4 weeks ago', () => {
  expect(computeHealthTrend(buildWeeklyHistory([20, 20, 20, 20, 36]), 88)).toEqual({
    scores: [100, 100, 100, 100, 88],
    change: -12,
    weekCount: 4,
  });
});

test('there is no trend in the first week', () => {
  expect(computeHealthTrend(buildWeeklyHistory([20]), 100)).toBeNull();
});
