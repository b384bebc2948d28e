import {buildAverages} from '../../../dev/testing/trainingRuns';
import {computeFormPenalty} from './formPenalties';
import {formatMetric} from './metricFormat';
import {rateMetric} from './ratings';

const GOOD_FORM = buildAverages();

test.each([
  ['cadence', {cadenceSpm: 165}, 'good'],
  ['cadence', {cadenceSpm: 164.9}, 'fair'],
  ['cadence', {cadenceSpm: 155}, 'fair'],
  ['cadence', {cadenceSpm: 154.9}, 'poor'],
  ['cadence', {cadenceSpm: null}, null],
  ['stepLength', {stepLengthPctOfExpected: 108}, 'good'],
  ['stepLength', {stepLengthPctOfExpected: 115}, 'fair'],
  ['stepLength', {stepLengthPctOfExpected: 115.1}, 'poor'],
  ['footStrike', {heelStrikePct: 70, stepLengthPctOfExpected: 120}, 'good'],
  ['footStrike', {heelStrikePct: 71, stepLengthPctOfExpected: 115}, 'fair'],
  ['footStrike', {heelStrikePct: 71, stepLengthPctOfExpected: 116}, 'poor'],
  ['pronation', {pronationDeg: 8}, 'good'],
  ['pronation', {pronationDeg: 8 + 1e-12}, 'good'],
  ['pronation', {pronationDeg: 12}, 'fair'],
  ['pronation', {pronationDeg: 12.1}, 'poor'],
  ['balance', {balanceLeftPct: 48}, 'good'],
  ['balance', {balanceLeftPct: 54}, 'fair'],
  ['balance', {balanceLeftPct: 45.9}, 'poor'],
] as const)('%s with %j is rated %s', (metric, values, rating) => {
  expect(rateMetric(metric, {...GOOD_FORM, ...values})).toBe(rating);
});

test.each([
  ['balance', {balanceLeftPct: 52}, 0],
  ['balance', {balanceLeftPct: 54}, 10],
  ['balance', {balanceLeftPct: 46}, 10],
  ['balance', {balanceLeftPct: 60}, 20],
  ['balance', {balanceLeftPct: null}, 0],
  ['pronation', {pronationDeg: 8}, 0],
  ['pronation', {pronationDeg: 8.01}, 1],
  ['pronation', {pronationDeg: 10.5}, 10],
  ['overstride', {heelStrikePct: 71, stepLengthPctOfExpected: 120}, 10],
  ['overstride', {heelStrikePct: 70, stepLengthPctOfExpected: 120}, 0],
  ['cadence', {cadenceSpm: 155}, 0],
  ['cadence', {cadenceSpm: 150}, 5],
  ['cadence', {cadenceSpm: 140}, 10],
] as const)('the %s penalty with %j is %i points', (code, values, points) => {
  expect(computeFormPenalty(code, {...GOOD_FORM, ...values})).toBe(points);
});

test.each([
  ['cadence', {cadenceSpm: 167.6}, '168'],
  ['cadence', {cadenceSpm: 164.6}, '164.6'],
  ['cadence', {cadenceSpm: null}, '—'],
  ['pronation', {pronationDeg: 8.03}, '8.03°'],
  ['balance', {balanceLeftPct: 49.5}, '50 / 50'],
  ['balance', {balanceLeftPct: 52.3}, '52.3 / 47.7'],
] as const)('%s with %j is shown as %s, in agreement with its rating', (metric, values, text) => {
  expect(formatMetric(metric, {...GOOD_FORM, ...values}).value).toBe(text);
});
