import {buildHistory, buildWeeklyHistory} from '../../../dev/testing/trainingRuns';
import {describeDistanceGuide, formatCompactDistanceRange} from './distanceGuide';
import {computeInsights} from './insights';
import type {TrainingHistory} from './trainingHistory';

function describeGuide(history: TrainingHistory, units: 'km' | 'mi' = 'km') {
  return describeDistanceGuide(computeInsights(history).distanceGuide, units);
}

test('below the range, the guide stops at 110% of the longest run', () => {
  expect(describeGuide(buildWeeklyHistory([20, 20, 20, 4]))).toEqual({
    title: 'Up to 11.0 km today',
    reason:
      'You ran 4.0 km in the last 7 days, below your range of 12.8–17.6 km. Going past 11.0 km, 110% of your longest run in 30 days, is a big jump.',
  });
});

test('above the range without loadHigh, the guide allows the usual run', () => {
  expect(describeGuide(buildWeeklyHistory([20, 20, 20, 26]))).toEqual({
    title: 'Up to 10.0 km today',
    reason: expect.stringContaining('above your range'),
  });
});

test('with loadHigh, the guide suggests rest or a short easy run', () => {
  expect(describeGuide(buildWeeklyHistory([20, 20, 20, 36])).title).toBe(
    'Rest, or up to 6.0 km easy',
  );
});

test('after a week without running, the guide stops at the usual run', () => {
  const history = buildHistory([8, 8, 20].map(distanceKm => ({daysAgo: 20, distanceKm})));
  expect(describeGuide(history).title).toBe('Up to 8.0 km today');
});

test('with no range yet, the guide stops at the usual run', () => {
  expect(describeGuide(buildHistory([{distanceKm: 4}, {distanceKm: 12}])).title).toBe(
    'Up to 8.0 km today',
  );
});

test('a high-load week during the baseline does not suggest rest', () => {
  expect(describeGuide(buildWeeklyHistory([10, 10, 60])).title).not.toContain('Rest');
});

test('the guide is in the units of the runner', () => {
  expect(describeGuide(buildHistory([{distanceKm: 16.09344}]), 'mi').title).toBe(
    'Up to 10.0 mi today',
  );
});

test('a run of 300 m gives no distance guide', () => {
  expect(computeInsights(buildHistory([{distanceKm: 0.3}])).distanceGuide).toBeNull();
});

test.each([
  [{minM: 19_200, maxM: 26_400}, '19–26'],
  [{minM: 2400, maxM: 3300}, '2.4–3.3'],
])('the compact form of %j is %s', (range, expected) => {
  expect(formatCompactDistanceRange(range, 'km')).toBe(expected);
});
