import {buildAverages} from '../../../dev/testing/trainingRuns';
import {computeTechniqueAverages} from './averages';
import {buildGuidance} from './guidance';

test('pronation guidance names the foot that rolls in more', () => {
  const averages = buildAverages({leftPronationDeg: 12.06, rightPronationDeg: 8.94});
  expect(buildGuidance('pronation', averages)).toMatchObject({
    goal: 'steady your left foot',
    observation: 'Your left foot rolls in 3.2° more than your right.',
    drill: expect.stringContaining('calf raises on your left leg'),
  });
});

test('pronation guidance names no foot when the feet are alike', () => {
  const averages = buildAverages({leftPronationDeg: 10.8, rightPronationDeg: 10.2});
  expect(JSON.stringify(buildGuidance('pronation', averages))).not.toMatch(/left|right/);
});

test('balance guidance names the foot with the longer contact time', () => {
  expect(buildGuidance('balance', buildAverages({balanceLeftPct: 46}))?.observation).toBe(
    'Your right foot stays down 40 ms longer than your left.',
  );
});

test('the cadence drill asks for 5% more than the current cadence', () => {
  expect(buildGuidance('cadence', buildAverages({cadenceSpm: 152}))?.drill).toContain(
    '160 steps a minute',
  );
});

test('a metric with no data has no guidance', () => {
  expect(buildGuidance('balance', computeTechniqueAverages([], 175))).toBeNull();
});
