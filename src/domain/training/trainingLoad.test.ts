import {buildHistory, buildWeeklyHistory} from '../../../dev/testing/trainingRuns';
import {computeTrainingLoad} from './trainingLoad';

function buildRuns(...daysAgoValues: number[]) {
  return buildHistory(daysAgoValues.map(daysAgo => ({daysAgo})));
}

test('weeks of 20, 20, 20 and 36 give chronic 24, ratio 1.5 and a range of 19.2-26.4 km', () => {
  expect(computeTrainingLoad(buildWeeklyHistory([20, 20, 20, 36]))).toMatchObject({
    status: 'loadHigh',
    acuteLoad: 36,
    chronicLoad: 24,
    ratio: 1.5,
    range: {minM: expect.closeTo(19_200), maxM: expect.closeTo(26_400)},
  });
});

test('3 runs totalling 25 km in the first week give a range of 20-27.5 km', () => {
  const history = buildHistory([
    {daysAgo: 4, distanceKm: 8},
    {daysAgo: 2, distanceKm: 7},
    {distanceKm: 10},
  ]);
  expect(computeTrainingLoad(history).range).toEqual({
    minM: expect.closeTo(20_000),
    maxM: expect.closeTo(27_500),
  });
});

test('14 dates since the first run divide the total by 2', () => {
  expect(computeTrainingLoad(buildRuns(13, 5, 0)).chronicLoad).toBe(7.5);
});

test('2 runs in 28 days give no range and no ratio', () => {
  expect(computeTrainingLoad(buildRuns(28, 27, 0))).toMatchObject({
    status: 'needMoreRuns',
    range: null,
    ratio: null,
  });
});

test.each([
  [20, 'buildingBaseline'],
  [21, 'loadHigh'],
])('with a first run %i days ago, the status is %s', (daysAgo, status) => {
  expect(computeTrainingLoad(buildRuns(daysAgo, 2, 1, 0)).status).toBe(status);
});

test.each([
  [[18, 18, 18, 26], 1.3],
  [[16, 16, 16, 12], 0.8],
])('weeks of %j, a ratio of exactly %d, are balanced', (weeks, ratio) => {
  expect(computeTrainingLoad(buildWeeklyHistory(weeks))).toMatchObject({
    status: 'balanced',
    ratio: expect.closeTo(ratio),
  });
});

test('3 runs with no distance give no range', () => {
  const history = buildHistory([25, 2, 1].map(daysAgo => ({daysAgo, distanceKm: 0})));
  expect(computeTrainingLoad(history).range).toBeNull();
});
